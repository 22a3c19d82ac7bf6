import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { useAppState } from '@/hooks/useAppState';
import { selectHasSavedCustomRules, selectProfile } from '@/lib/store/selectors';

import { ProfileCard } from './ProfileCard';
import { listProfileFacts } from './profileFacts';
import { useApplyProfile } from './useApplyProfile';

/** Opens the Rule Editor. Saved rules can also be applied again without editing them. */
export function CustomProfileCard(): ReactElement {
  const router = useRouter();
  const applyProfile = useApplyProfile();
  const profile = useAppState((state) => selectProfile(state, 'custom'));
  const schedules = useAppState((state) => state.schedules);
  const hasSavedRules = useAppState(selectHasSavedCustomRules);
  const isActive = useAppState((state) => state.settings.activeProfileId === 'custom');

  const description = hasSavedRules ? 'Your own rules' : 'Set your own rules';
  const facts = hasSavedRules ? listProfileFacts(profile, schedules) : [];
  const applyAction = {
    label: 'Apply',
    'aria-label': `Apply ${profile.name}`,
    onPress: () => applyProfile(profile),
  };

  return (
    <ProfileCard
      aria-label={[profile.name, ...(isActive ? ['Active'] : []), description, ...facts].join('. ')}
      profile={profile}
      description={description}
      facts={facts}
      isActive={isActive}
      onPress={() => router.navigate({ pathname: '/rules', params: { profile: 'custom' } })}
      secondaryAction={hasSavedRules && !isActive ? applyAction : undefined}
    />
  );
}
