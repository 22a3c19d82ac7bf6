import { useRouter } from 'expo-router';
import CirclePause from 'lucide-react-native/icons/circle-pause';

import type { BannerProps } from '@/components/ui';
import { INLINE_COMPONENT_NAMES } from '@/constants/labels';
import { useActions } from '@/hooks/useActions';
import { useAppState } from '@/hooks/useAppState';
import { getRule, selectActiveProfile } from '@/lib/store/selectors';
import type { Radio } from '@/types/component';

import { createStoppedBanner } from './engineBanners';

/** Explains why a place or an app rule cannot switch `radio` now. Returns null when it can. */
export function useInactiveRuleBanner(radio: Radio): BannerProps | null {
  const router = useRouter();
  const actions = useActions();
  const isEngineEnabled = useAppState((state) => state.settings.engineEnabled);
  const isRuleEnabled = useAppState(
    (state) => getRule(selectActiveProfile(state).rules, radio).enabled,
  );
  const name = INLINE_COMPONENT_NAMES[radio];

  if (!isEngineEnabled) return createStoppedBanner(actions);
  if (isRuleEnabled) return null;
  return {
    tone: 'warning',
    icon: CirclePause,
    title: `Your ${name} rule is off`,
    message: `Nothing on this screen switches ${name} until it is on.`,
    action: {
      label: 'Open the rule',
      onPress: () => router.navigate({ pathname: '/rules', params: { component: radio } }),
    },
  };
}
