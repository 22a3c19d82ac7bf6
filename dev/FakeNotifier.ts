import type { Notice, NoticeAction, NoticeKind, Notifier } from '@/services/Notifier';

import type { DeviceStore } from './deviceState';
import type { FakeProcess } from './FakeProcess';

export class FakeNotifier implements Notifier {
  private listener: ((action: NoticeAction) => Promise<void>) | null = null;

  constructor(
    private readonly device: DeviceStore,
    private readonly process: FakeProcess,
  ) {}

  emitAction(action: NoticeAction): void {
    if (this.listener) this.process.trackTask(this.listener(action));
  }

  setActionListener(listener: (action: NoticeAction) => Promise<void>): void {
    this.listener = listener;
  }

  async postNotice(notice: Notice): Promise<void> {
    const { permissions, notices } = this.device.getState();
    if (permissions.notifications !== 'granted') return;
    this.device.setState({ notices: { ...notices, [notice.kind]: notice } });
  }

  async withdrawNotice(kind: NoticeKind): Promise<void> {
    const { [kind]: _withdrawnNotice, ...notices } = this.device.getState().notices;
    this.device.setState({ notices });
  }
}
