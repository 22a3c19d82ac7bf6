import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { z } from 'zod';

import type { Notice, NoticeAction, NoticeKind, Notifier } from '@/services/Notifier';
import { promptAnswerSchema } from '@/types/appRule';
import { componentSchema, type Component } from '@/types/component';

import { prepareNoticeKind, STAY_CONNECTED_ACTION } from './notificationSetup';

const RESPONSE_TASK_NAME = 'VoltnapNotificationResponses';

const noticeDataSchema = z.object({
  component: componentSchema.optional(),
  packageId: z.string().optional(),
});
type NoticeData = z.infer<typeof noticeDataSchema>;

function createNoticeData(notice: Notice): NoticeData {
  if (notice.kind === 'lowBattery') return {};
  if (notice.kind === 'trainingPrompt') return { packageId: notice.packageId };
  return { component: notice.components[0] };
}

/** A listener receives `data` as an object, and a background task as the JSON in `dataString`. */
function readNoticeData(content: Notifications.NotificationContent): NoticeData {
  const data: unknown =
    content.data ?? ('dataString' in content ? JSON.parse(String(content.dataString)) : {});
  return noticeDataSchema.safeParse(data).data ?? {};
}

function parseAction(actionIdentifier: string, { packageId }: NoticeData): NoticeAction | null {
  if (actionIdentifier === STAY_CONNECTED_ACTION) return { type: 'stayConnected' };
  const answer = promptAnswerSchema.safeParse(actionIdentifier).data;
  return answer && packageId ? { type: 'answerPrompt', packageId, answer } : null;
}

function logFailure(error: unknown): void {
  console.error('Cannot handle notification responses', error);
}

export class AndroidNotifier implements Notifier {
  private actionListener: ((action: NoticeAction) => Promise<void>) | null = null;
  private lastResponse: { key: string; handling: Promise<void> } | null = null;

  constructor(private readonly openPanel: (component: Component) => Promise<void>) {}

  /** Receives taps and buttons, whether the app is open, in the background or closed. */
  registerResponseTask(): void {
    // Without a handler, a notice posted while the app is open is dropped. Its channel sets the sound.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    TaskManager.defineTask<Notifications.NotificationTaskPayload>(
      RESPONSE_TASK_NAME,
      async ({ data }) => {
        if ('actionIdentifier' in data) await this.handleResponseOnce(data);
      },
    );
    Notifications.registerTaskAsync(RESPONSE_TASK_NAME).catch(logFailure);
    Notifications.addNotificationResponseReceivedListener((response) => {
      void this.handleResponseOnce(response);
    });
    // The tap that launched the app came before the listener.
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) void this.handleResponseOnce(launchResponse);
  }

  async postNotice(notice: Notice): Promise<void> {
    const { granted } = await Notifications.getPermissionsAsync();
    if (!granted) return;
    const { kind, title, body } = notice;
    const categoryIdentifier = await prepareNoticeKind(kind);
    await Notifications.scheduleNotificationAsync({
      identifier: kind,
      content: { title, body, categoryIdentifier, data: createNoticeData(notice) },
      trigger: { channelId: kind },
    });
  }

  withdrawNotice(kind: NoticeKind): Promise<void> {
    return Notifications.dismissNotificationAsync(kind);
  }

  setActionListener(listener: (action: NoticeAction) => Promise<void>): void {
    this.actionListener = listener;
  }

  /** A button pressed with the app in the background reaches both the task and the listener. */
  private handleResponseOnce(response: Notifications.NotificationResponse): Promise<void> {
    const { date, request } = response.notification;
    const key = [request.identifier, date, response.actionIdentifier].join();
    if (this.lastResponse?.key !== key) {
      this.lastResponse = { key, handling: this.handleResponse(response).catch(logFailure) };
    }
    return this.lastResponse.handling;
  }

  private async handleResponse(response: Notifications.NotificationResponse): Promise<void> {
    Notifications.clearLastNotificationResponse();
    const { identifier, content } = response.notification.request;
    const data = readNoticeData(content);
    const action = parseAction(response.actionIdentifier, data);
    if (action) {
      // Android leaves a notification in place after one of its buttons is pressed.
      await Notifications.dismissNotificationAsync(identifier);
      await this.actionListener?.(action);
    } else if (data.component) {
      await this.openPanel(data.component);
    }
  }
}
