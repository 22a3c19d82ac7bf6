import { AppRegistry } from 'react-native';
import { z } from 'zod';

import {
  ENGINE_TASK_NAME,
  type NativePowerSystem,
} from '@/modules/power-system/src/NativePowerSystem';
import type { NativeSnapshot } from '@/modules/power-system/src/NativeSnapshot';
import type { NativeSystemAccess } from '@/modules/power-system/src/NativeSystemAccess';
import type { KeyValueStorage } from '@/services/KeyValueStorage';
import type { HostState, PowerSystem, PreviousRun, SnapshotBatch } from '@/services/PowerSystem';
import { COMPONENTS, isRadio, type Command, type Component } from '@/types/component';

import { findShell, type PrivilegedShell } from '../shell/PrivilegedShell';
import { openFirstScreen, PANEL_INTENTS } from '../systemScreens';
import { CpuControl } from './CpuControl';
import { subscribeToForegroundEvents } from './foregroundEvents';
import { NetworkTypeControl } from './NetworkTypeControl';
import { getRadioSupport, switchRadio } from './radios';
import { SWITCHABLE, UNSUPPORTED, type ShellControl, type Support } from './ShellControl';
import { toDeviceSnapshot, type ShellStates } from './toDeviceSnapshot';

/** A shell command reads the present, so it says nothing about a queued snapshot's moment. */
const UNKNOWN_SHELL_STATES: ShellStates = { network2g3g: null, cpu: null };

const previousRunSchema = z.object({ hasUnsavedEngineState: z.boolean().catch(false) });

export class AndroidPowerSystem implements PowerSystem {
  private readonly shellControls: Record<keyof ShellStates, ShellControl>;
  private changeListener: (() => Promise<void>) | null = null;
  private observedComponents: readonly Component[] = COMPONENTS;
  private latestSnapshot: NativeSnapshot | null = null;

  constructor(
    private readonly native: NativePowerSystem,
    private readonly access: NativeSystemAccess,
    storage: KeyValueStorage,
  ) {
    this.shellControls = {
      network2g3g: new NetworkTypeControl(storage, native.apiLevel),
      cpu: new CpuControl(storage),
    };
  }

  /** Routes the service's events, and the app's own while it is open, to the change listener. */
  registerEngineTask(): void {
    AppRegistry.registerHeadlessTask(ENGINE_TASK_NAME, () => () => this.notifyListener());
    subscribeToForegroundEvents(this.native, () => this.notifyListener());
  }

  setChangeListener(listener: () => Promise<void>): void {
    this.changeListener = listener;
  }

  async readSnapshots(): Promise<SnapshotBatch> {
    // The settled privilege applies to the whole batch, so a late binder never reads as a loss.
    const shell = await findShell(this.native);
    const { queuedSnapshots, currentSnapshot, lastSequenceNumber } =
      await this.native.readSnapshots();
    this.latestSnapshot = currentSnapshot;
    const [network2g3g, cpu] = await Promise.all([
      this.readShellState('network2g3g', shell, currentSnapshot),
      this.readShellState('cpu', shell, currentSnapshot),
    ]);

    const getSupport = (component: Component, snapshot: NativeSnapshot): Support =>
      this.getSupport(component, shell, snapshot);
    return {
      queuedSnapshots: queuedSnapshots.map((snapshot) =>
        toDeviceSnapshot(snapshot, UNKNOWN_SHELL_STATES, getSupport),
      ),
      currentSnapshot: toDeviceSnapshot(currentSnapshot, { network2g3g, cpu }, getSupport),
      acknowledge: () => this.native.acknowledgeSnapshots(lastSequenceNumber),
    };
  }

  sendCommand(command: Command): Promise<boolean> {
    return this.executeCommand(command).catch((error: unknown) => {
      console.warn(`Cannot set ${command.component}`, error);
      return false;
    });
  }

  setAlarm(uptimeMs: number | null): Promise<void> {
    return this.native.setAlarm(uptimeMs);
  }

  setEngineEnabled(isEnabled: boolean): Promise<void> {
    return this.native.setEngineEnabled(isEnabled);
  }

  publishHostState(hostState: HostState): Promise<void> {
    this.observedComponents = hostState.observedComponents;
    return this.native.publishHostState(JSON.stringify(hostState));
  }

  async readPreviousRun(): Promise<PreviousRun | null> {
    const json = await this.native.readHostState();
    return json === null ? null : previousRunSchema.parse(JSON.parse(json));
  }

  restartService(): Promise<void> {
    return this.native.restartService();
  }

  async openPanel(component: Component): Promise<void> {
    await openFirstScreen(this.access, PANEL_INTENTS[component]);
  }

  reconnectBluetoothDevice(): Promise<void> {
    return this.native.reconnectBluetoothDevice().catch((error: unknown) => {
      console.warn('Cannot reconnect the Bluetooth device', error);
    });
  }

  /** Never rejects: React Native does not report a rejected headless task as finished. */
  private async notifyListener(): Promise<void> {
    try {
      await this.changeListener?.();
    } catch (error) {
      console.error('The change listener failed', error);
    }
  }

  private getSupport(
    component: Component,
    shell: PrivilegedShell | null,
    snapshot: NativeSnapshot,
  ): Support {
    if (isRadio(component)) {
      return getRadioSupport(component, snapshot, shell, this.native.apiLevel);
    }
    if (component === 'brightness') return snapshot.canWriteSettings ? SWITCHABLE : UNSUPPORTED;
    return this.shellControls[component].getSupport(shell, snapshot);
  }

  private async readShellState(
    component: keyof ShellStates,
    shell: PrivilegedShell | null,
    snapshot: NativeSnapshot,
  ): Promise<number | null> {
    if (!snapshot.isAppInForeground && !this.observedComponents.includes(component)) return null;
    return this.shellControls[component].readState(shell, snapshot).catch((error: unknown) => {
      console.warn(`Cannot read ${component}`, error);
      return null;
    });
  }

  private async executeCommand(command: Command): Promise<boolean> {
    switch (command.component) {
      case 'brightness':
        return this.native.setBrightness(command.state.level, command.state.isAdaptive);
      case 'network2g3g':
      case 'cpu': {
        const shell = await findShell(this.native);
        if (shell === null || this.latestSnapshot === null) return false;
        const control = this.shellControls[command.component];
        return control.writeState(shell, this.latestSnapshot, command.state);
      }
      default:
        return switchRadio(this.native, command.component, command.state === 'on');
    }
  }
}
