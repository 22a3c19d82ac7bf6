import { createStore } from 'zustand/vanilla';

import type { Actions } from '@/lib/runtime/Runtime';
import type { KeyValueStorage } from '@/services/KeyValueStorage';
import type { NoticeAction } from '@/services/Notifier';
import type { PermissionName, PermissionStatus } from '@/services/PermissionService';
import { RADIOS, type Command, type Component, type ComponentStates } from '@/types/component';
import type { ScreenState } from '@/types/device';

import { startAppInstance, type AppInstance } from './AppInstance';
import {
  INITIAL_DEVICE_STATE,
  type CommandMode,
  type DeviceState,
  type DeviceStore,
} from './deviceState';
import { FakeProcess } from './FakeProcess';
import { MemoryStorage } from './FakeStorage';

const AIRPLANE_MODE_RECOVERY_MS = 2000;
const TRANSFER_BYTES_PER_MS = 1000;
const SAMPLE_BLUETOOTH_DEVICE = { address: '00:11:22:33:44:55', name: 'Headphones' };

/**
 * A phone to run the app on, for the dev entry, the simulator, the tests and the benchmark. Its
 * clock moves only in `advanceSeconds`. Each method resolves after the app has finished reacting.
 */
export class FakePhone {
  readonly device: DeviceStore = createStore(() => INITIAL_DEVICE_STATE);
  /** Runs before each call from the app to storage, the system, location or notifications. */
  onServiceCall: ((methodName: string) => void) | null = null;
  private instance: AppInstance | null = null;

  constructor(readonly disk: KeyValueStorage = new MemoryStorage()) {}

  /** The running app, or the last one after `killProcess`. */
  get app(): AppInstance {
    if (!this.instance) throw new Error('startProcess has not been called');
    return this.instance;
  }

  async startProcess(): Promise<void> {
    if (this.instance?.process.isAlive) return;
    const process = new FakeProcess((methodName) => this.onServiceCall?.(methodName));
    this.instance = startAppInstance(this.device, this.disk, process);
    this.device.setState({ isProcessRunning: true });
    await this.waitUntilIdle();
  }

  /** Drops the app's memory with no chance to flush. Events and alarms are then not delivered. */
  killProcess(): void {
    this.instance?.process.kill();
    this.device.setState({ isProcessRunning: false });
  }

  async restartProcess(): Promise<void> {
    this.killProcess();
    await this.startProcess();
  }

  /** Keeps the radios and resets the CPU cap, as Android does. A power loss sends no warning. */
  async reboot(cause: 'shutdown' | 'powerLoss'): Promise<void> {
    if (cause === 'shutdown') await this.update({ isShuttingDown: true });
    this.killProcess();
    this.device.setState(({ bootCount, components }) => ({
      bootCount: bootCount + 1,
      uptimeMs: 0,
      screen: 'locked',
      isShuttingDown: false,
      isServiceKilled: false,
      components: { ...components, cpu: 100 },
      delayedChanges: [],
      alarmAt: null,
      transferredByteCount: 0,
      notices: {},
    }));
    await this.startProcess();
  }

  waitUntilIdle(): Promise<void> {
    return this.app.process.waitUntilIdle();
  }

  /** Calls an action as a screen would. */
  async runAction(run: (actions: Actions) => Promise<unknown>): Promise<void> {
    this.app.process.trackTask(run(this.app.runtime.actions));
    await this.waitUntilIdle();
  }

  /** Changes the device and sends a system event. */
  async update(changes: Partial<DeviceState>): Promise<void> {
    this.device.setState(changes);
    this.app.system.emitChange();
    await this.waitUntilIdle();
  }

  setScreenState(screen: ScreenState): Promise<void> {
    return this.update({ screen });
  }

  setBatteryPct(batteryPct: number): Promise<void> {
    return this.update({ batteryPct });
  }

  setCharging(isPluggedIn: boolean): Promise<void> {
    return this.update({ isPluggedIn });
  }

  /** Changes components outside the app. */
  applyManualChange(changes: Partial<ComponentStates>): Promise<void> {
    return this.update({ components: { ...this.device.getState().components, ...changes } });
  }

  async setInhibitors(changes: Partial<DeviceState['inhibitors']>): Promise<void> {
    const inhibitors = { ...this.device.getState().inhibitors, ...changes };
    if (changes.bluetoothDevice)
      this.device.setState({ lastBluetoothDevice: SAMPLE_BLUETOOTH_DEVICE });
    // Android sends no event when a transfer starts or ends.
    const hasEvent = Object.keys(changes).some((name) => name !== 'transfer');
    if (hasEvent) await this.update({ inhibitors });
    else this.device.setState({ inhibitors });
  }

  setCommandModes(changes: Partial<Record<Component, CommandMode>>): Promise<void> {
    return this.update({ commandModes: { ...this.device.getState().commandModes, ...changes } });
  }

  setPermissions(changes: Partial<Record<PermissionName, PermissionStatus>>): Promise<void> {
    return this.update({ permissions: { ...this.device.getState().permissions, ...changes } });
  }

  setForegroundApp(foregroundPackageId: string | null): Promise<void> {
    return this.update({ foregroundPackageId });
  }

  async setAirplaneMode(isOn: boolean): Promise<void> {
    const { components, radiosBeforeAirplaneMode, delayedChanges, uptimeMs } =
      this.device.getState();
    if (isOn && radiosBeforeAirplaneMode === null) {
      await this.update({
        radiosBeforeAirplaneMode: RADIOS.filter((radio) => components[radio] === 'on'),
        components: { ...components, mobileData: 'off', wifi: 'off', bluetooth: 'off' },
      });
    } else if (!isOn && radiosBeforeAirplaneMode !== null) {
      const recoveries = radiosBeforeAirplaneMode.map((component) => {
        const command: Command = { component, state: 'on' };
        return { dueAt: uptimeMs + AIRPLANE_MODE_RECOVERY_MS, command };
      });
      await this.update({
        radiosBeforeAirplaneMode: null,
        delayedChanges: [...delayedChanges, ...recoveries],
      });
    }
  }

  /** Crosses the edge of a place, which its geofence reports if it is registered. */
  async setPlacePosition(placeId: string, isInside: boolean): Promise<void> {
    this.device.setState(({ placePositions }) => ({
      placePositions: { ...placePositions, [placeId]: isInside },
    }));
    this.app.location.emitGeofenceEvent(placeId);
    await this.waitUntilIdle();
  }

  /** Presses a notification's button, which starts the process if it is not running. */
  async pressNoticeAction(action: NoticeAction): Promise<void> {
    const processStart = this.startProcess();
    this.app.notifier.emitAction(action);
    await processStart;
    await this.waitUntilIdle();
  }

  /** Fires delayed changes and the alarm at their own times, those due at the end included. */
  async advanceSeconds(seconds: number): Promise<void> {
    const endAt = this.device.getState().uptimeMs + Math.round(seconds * 1000);
    for (;;) {
      const { delayedChanges, alarmAt, alarmDelayMs } = this.device.getState();
      const alarmDueAt = alarmAt === null ? Infinity : alarmAt + alarmDelayMs;
      const dueAt = Math.min(alarmDueAt, ...delayedChanges.map((change) => change.dueAt));
      this.moveClockTo(Math.min(dueAt, endAt));
      if (dueAt > endAt) return;

      const dueChanges = delayedChanges.filter((change) => change.dueAt === dueAt);
      this.device.setState({
        delayedChanges: delayedChanges.filter((change) => change.dueAt > dueAt),
      });
      for (const { command } of dueChanges) this.app.system.applyChange(command);
      if (dueChanges.length === 0) this.fireAlarm();
      await this.waitUntilIdle();
    }
  }

  private fireAlarm(): void {
    const { alarmCount, isProcessRunning } = this.device.getState();
    this.device.setState({ alarmAt: null, alarmCount: alarmCount + Number(isProcessRunning) });
    this.app.system.emitChange();
  }

  private moveClockTo(uptimeMs: number): void {
    this.device.setState((state) => {
      const elapsedMs = Math.max(0, uptimeMs - state.uptimeMs);
      const byteCount = state.inhibitors.transfer ? elapsedMs * TRANSFER_BYTES_PER_MS : 0;
      return {
        uptimeMs: state.uptimeMs + elapsedMs,
        epochMs: state.epochMs + elapsedMs,
        transferredByteCount: state.transferredByteCount + byteCount,
      };
    });
  }
}
