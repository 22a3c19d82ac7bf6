import { useRouter } from 'expo-router';

import { INLINE_COMPONENT_NAMES } from '@/constants/labels';
import { getRule, selectActiveProfile } from '@/lib/store/selectors';
import type { Radio } from '@/types/component';

import { useActions } from './useActions';
import { useAppState } from './useAppState';

export interface InactiveRuleNotice {
  title: string;
  message: string;
  action: { label: string; onPress: () => void };
}

/** Explains why a place or an app rule cannot switch `radio` now. Returns null when it can. */
export function useInactiveRuleNotice(radio: Radio): InactiveRuleNotice | null {
  const router = useRouter();
  const actions = useActions();
  const isEngineEnabled = useAppState((state) => state.settings.engineEnabled);
  const isRuleEnabled = useAppState(
    (state) => getRule(selectActiveProfile(state).rules, radio).enabled,
  );
  const name = INLINE_COMPONENT_NAMES[radio];

  if (!isEngineEnabled) {
    return {
      title: 'Automatic saving is off',
      message: 'Nothing on this screen applies until it is on.',
      action: { label: 'Turn it on', onPress: () => void actions.setEngineEnabled(true) },
    };
  }
  if (!isRuleEnabled) {
    return {
      title: `Your ${name} rule is off`,
      message: `Nothing on this screen switches ${name} until it is on.`,
      action: {
        label: 'Open the rule',
        onPress: () => router.navigate({ pathname: '/rules', params: { component: radio } }),
      },
    };
  }
  return null;
}
