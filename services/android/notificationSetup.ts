import * as Notifications from 'expo-notifications';

import type { NoticeKind } from '@/services/Notifier';
import type { PromptAnswer } from '@/types/appRule';

export const STAY_CONNECTED_ACTION = 'stayConnected';

const { HIGH, LOW } = Notifications.AndroidImportance;

/** Each kind has a channel with the kind as its ID, so that the user can mute them separately. */
const CHANNELS: Record<NoticeKind, Notifications.NotificationChannelInput> = {
  switchRequest: { name: 'Switches that need you', importance: LOW, showBadge: false },
  failedRestore: { name: 'Could not switch back on', importance: HIGH },
  stateLost: { name: 'Check your connections', importance: HIGH },
  lowBattery: { name: 'Disconnected at low battery', importance: HIGH },
  trainingPrompt: { name: 'Training prompts', importance: HIGH, sound: null, showBadge: false },
};

const PROMPT_BUTTON_TITLES: Record<PromptAnswer, string> = {
  alwaysAllow: 'Always allow',
  never: 'Never',
  justNow: 'Just now',
};

/** Button titles by action identifier. A kind with buttons is also the ID of its category. */
const BUTTON_TITLES: Partial<Record<NoticeKind, Record<string, string>>> = {
  lowBattery: { [STAY_CONNECTED_ACTION]: 'Stay connected' },
  trainingPrompt: PROMPT_BUTTON_TITLES,
};

/** Creates or updates the channel and buttons of `kind`. Resolves to its category ID, if any. */
export async function prepareNoticeKind(kind: NoticeKind): Promise<string | undefined> {
  await Notifications.setNotificationChannelAsync(kind, CHANNELS[kind]);
  const buttonTitles = BUTTON_TITLES[kind];
  if (buttonTitles === undefined) return undefined;
  await Notifications.setNotificationCategoryAsync(
    kind,
    Object.entries(buttonTitles).map(([identifier, buttonTitle]) => ({
      identifier,
      buttonTitle,
      options: { opensAppToForeground: false },
    })),
  );
  return kind;
}
