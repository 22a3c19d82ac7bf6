import CirclePause from 'lucide-react-native/icons/circle-pause';
import Hand from 'lucide-react-native/icons/hand';
import Power from 'lucide-react-native/icons/power';

import type { BannerProps } from '@/components/ui';
import { INLINE_COMPONENT_NAMES } from '@/constants/labels';
import type { Actions } from '@/lib/runtime/Runtime';
import type { ComponentSummary } from '@/types/engineSummary';
import type { ComponentRule } from '@/types/profile';

export function createStoppedBanner(actions: Actions): BannerProps {
  return {
    tone: 'warning',
    icon: Power,
    title: 'Automatic saving is off',
    message: 'Nothing on this screen applies until it is on.',
    action: { label: 'Turn it on', onPress: () => actions.setEngineEnabled(true) },
  };
}

export function createPausedBanner(actions: Actions): BannerProps {
  return {
    tone: 'warning',
    icon: CirclePause,
    title: 'Paused by Android',
    message: 'Nothing is switched in the background until you restart Voltnap.',
    action: { label: 'Restart', onPress: () => actions.restartEngine() },
  };
}

export function createOverrideBanner(
  actions: Actions,
  { component, respectManual }: ComponentRule,
  { state }: ComponentSummary,
): BannerProps {
  const name = INLINE_COMPONENT_NAMES[component];
  return {
    tone: 'manual',
    icon: Hand,
    title: typeof state === 'string' ? `You turned ${name} ${state}` : `You changed ${name}`,
    message: respectManual
      ? 'Voltnap leaves it alone until the screen has been off and on again.'
      : 'Voltnap leaves it alone for now, then follows your rule again.',
    action: {
      label: 'Resume now',
      'aria-label': `Resume now: ${name}`,
      onPress: () => actions.resumeComponent(component),
    },
  };
}
