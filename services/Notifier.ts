import type { PromptAnswer } from '@/types/appRule';
import type { Component } from '@/types/component';

interface NoticeText {
  title: string;
  body: string;
}

/** A notification. At most one of each `kind` is posted at a time. */
export type Notice = NoticeText &
  (
    | {
        /** `switchRequest` is silent; the other two alert. A tap opens the first component's panel. */
        kind: 'switchRequest' | 'failedRestore' | 'stateLost';
        components: Component[];
      }
    | {
        /** Has the action "Stay connected". */
        kind: 'lowBattery';
      }
    | {
        /** Has the actions "Always allow", "Never" and "Just now". */
        kind: 'trainingPrompt';
        packageId: string;
      }
  );
export type NoticeKind = Notice['kind'];

export type NoticeAction =
  { type: 'stayConnected' } | { type: 'answerPrompt'; packageId: string; answer: PromptAnswer };

export interface Notifier {
  /** Posts `notice`, replacing the one of the same kind. Does nothing without the permission. */
  postNotice(notice: Notice): Promise<void>;
  withdrawNotice(kind: NoticeKind): Promise<void>;
  /** Sets the receiver of action buttons. The background task lasts until its promise settles. */
  setActionListener(listener: (action: NoticeAction) => Promise<void>): void;
}
