import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/design';
import { PRESETS } from '@/constants/presets';
import { useAppState } from '@/hooks/useAppState';

import { ProfileCard } from './ProfileCard';
import { listProfileFacts } from './profileFacts';
import { MAX_SAVING_LEVEL } from './SavingMeter';
import { useApplyProfile } from './useApplyProfile';

const PRESET_ENTRIES = [
  { profile: PRESETS.default, savingLevel: 1, description: 'Saves when the battery is low' },
  { profile: PRESETS.balanced, savingLevel: 2, description: 'Mobile data rests with the screen' },
  { profile: PRESETS.aggressive, savingLevel: 3, description: 'Data, WiFi and Bluetooth all rest' },
  { profile: PRESETS.extreme, savingLevel: 4, description: 'For days away from a charger' },
];

export function PresetList(): ReactElement {
  const router = useRouter();
  const applyProfile = useApplyProfile();
  const activeProfileId = useAppState((state) => state.settings.activeProfileId);

  return (
    <View role="radiogroup" aria-label="Presets" style={styles.list}>
      {PRESET_ENTRIES.map(({ profile, savingLevel, description }) => {
        const facts = listProfileFacts(profile, []);
        const levelText = `Saving level ${savingLevel} of ${MAX_SAVING_LEVEL}`;
        const isActive = profile.id === activeProfileId;
        return (
          <ProfileCard
            key={profile.id}
            role="radio"
            aria-label={[profile.name, description, levelText, ...facts].join('. ')}
            aria-checked={isActive}
            profile={profile}
            description={description}
            facts={facts}
            isActive={isActive}
            savingLevel={savingLevel}
            onPress={() => applyProfile(profile)}
            secondaryAction={{
              label: 'Rules',
              'aria-label': `Rules of ${profile.name}`,
              onPress: () =>
                router.navigate({ pathname: '/rules', params: { profile: profile.id } }),
            }}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
});
