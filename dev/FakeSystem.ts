import type { HostState, PowerSystem, PreviousRun, SnapshotBatch } from '@/services/PowerSystem';
import type { Command, Component } from '@/types/component';
import type { DeviceSnapshot } from '@/types/device';

import { captureSnapshot, getCapability, isAppInForeground } from './deviceSnapshot';
import type { DeviceStore } from './deviceState';
import type { FakeProcess } from './FakeProcess';

/** The Android module of one process. Its snapshot queue dies with that process. */
export class FakeSystem implements PowerSystem {
  /** Every command that this process has sent, oldest first. */
  readonly commands: Command[] = [];
  private queuedSnapshots: DeviceSnapshot[] = [];
  private listener: (() => Promise<void>) | null = null;

  constructor(
    private readonly device: DeviceStore,
    private readonly process: FakeProcess,
  ) {}

  /** Delivers a system event, as a broadcast or an alarm would. */
  emitChange(): void {
    const state = this.device.getState();
    const isListening =
      this.process.isAlive && (!state.isServiceKilled || isAppInForeground(state));
    if (!isListening || !this.listener) return;
    this.queuedSnapshots.push(captureSnapshot(state));
    this.process.trackTask(this.listener());
  }

  /** Sets a component on the phone, whoever asked for it. */
  applyChange({ component, state }: Command): void {
    this.device.setState(({ components }) => ({
      components: { ...components, [component]: state },
    }));
    this.emitChange();
  }

  setChangeListener(listener: () => Promise<void>): void {
    this.listener = listener;
  }

  async readSnapshots(): Promise<SnapshotBatch> {
    this.device.setState(({ passCount }) => ({ passCount: passCount + 1 }));
    const queuedSnapshots = [...this.queuedSnapshots];
    return {
      queuedSnapshots,
      currentSnapshot: captureSnapshot(this.device.getState()),
      acknowledge: async () => {
        this.queuedSnapshots = this.queuedSnapshots.slice(queuedSnapshots.length);
      },
    };
  }

  async sendCommand(command: Command): Promise<boolean> {
    const state = this.device.getState();
    this.commands.push(command);
    this.device.setState({ commandCount: state.commandCount + 1 });
    const mode = state.commandModes[command.component];
    const { supported, needsPanel } = getCapability(state, command.component);
    if (!supported || needsPanel || mode === 'refused') return false;
    if (mode === 'ignored') return true;

    if (state.commandLatencyMs === 0) {
      this.applyChange(command);
    } else {
      const dueAt = state.uptimeMs + state.commandLatencyMs;
      this.device.setState({ delayedChanges: [...state.delayedChanges, { dueAt, command }] });
    }
    return true;
  }

  async setAlarm(uptimeMs: number | null): Promise<void> {
    this.device.setState({ alarmAt: uptimeMs });
  }

  async setEngineEnabled(isEngineEnabled: boolean): Promise<void> {
    this.device.setState({ isEngineEnabled, isServiceKilled: false });
  }

  async publishHostState(hostState: HostState): Promise<void> {
    this.device.setState({ hostState });
  }

  async readPreviousRun(): Promise<PreviousRun | null> {
    return this.device.getState().hostState;
  }

  async restartService(): Promise<void> {
    this.device.setState({ isServiceKilled: false });
  }

  async openPanel(component: Component): Promise<void> {
    this.device.setState({ openedSystemScreen: `${component} panel` });
  }

  async reconnectBluetoothDevice(): Promise<void> {
    this.device.setState(({ bluetoothReconnectCount, inhibitors }) => ({
      bluetoothReconnectCount: bluetoothReconnectCount + 1,
      inhibitors: { ...inhibitors, bluetoothDevice: true },
    }));
    this.emitChange();
  }
}
