import type { LucideIcon } from 'lucide-react-native';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Ban from 'lucide-react-native/icons/ban';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';

import type { Tone } from '@/constants/design';
import type { AppState } from '@/lib/store/appState';
import type { AppRule } from '@/types/appRule';

export type AppMode = AppRule['mode'];

interface AppModeDetails {
  name: string;
  description: string;
  icon: LucideIcon;
  tone: Tone;
}

export const APP_MODES: AppMode[] = ['allow', 'block', 'ask'];

export const APP_MODE_DETAILS: Record<AppMode, AppModeDetails> = {
  allow: {
    name: 'Always connects',
    description: 'Brings back the data and WiFi that Voltnap turned off, even on low battery.',
    icon: ArrowDownUp,
    tone: 'primary',
  },
  block: {
    name: 'Offline while open',
    description: 'Turns data and WiFi off for every app until you leave this one.',
    icon: Ban,
    tone: 'success',
  },
  ask: {
    name: 'Follows your profile',
    description: 'No rule of its own. Training can ask about it.',
    icon: SlidersHorizontal,
    tone: 'neutral',
  },
};

export function selectAppMode({ appRules }: AppState, packageId: string): AppMode {
  return appRules.find((rule) => rule.packageId === packageId)?.mode ?? 'ask';
}
