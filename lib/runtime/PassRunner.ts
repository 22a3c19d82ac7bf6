import { arePlacesInUse, type EngineConfig } from '@/lib/engine/config';
import type { EngineEvent } from '@/lib/engine/engineEvents';
import { replaySnapshot, runEnginePass, type PassResult } from '@/lib/engine/runEnginePass';
import type { Database } from '@/lib/store/Database';
import type { SnapshotBatch } from '@/services/PowerSystem';
import type { Services } from '@/services/Services';
import type { Command } from '@/types/component';
import type { DeviceSnapshot } from '@/types/device';

import { createEngineConfigSelector } from './engineConfig';
import { GeofenceRegistry } from './GeofenceRegistry';
import { createHostState } from './hostState';
import { createNotices } from './notices';
import { OutputCache } from './OutputCache';

/** Performs the I/O around the pure engine. The caller runs one pass at a time. */
export class PassRunner {
  readonly geofences: GeofenceRegistry;
  private readonly outputs = new OutputCache();
  private readonly selectConfig = createEngineConfigSelector();
  private previousConfig: EngineConfig | null = null;
  private previousObservedComponents = '';
  private pendingEvents: EngineEvent[] = [];

  constructor(
    private readonly services: Services,
    private readonly database: Database,
  ) {
    this.geofences = new GeofenceRegistry(services.location);
  }

  addEvents(events: EngineEvent[]): void {
    this.pendingEvents.push(...events);
  }

  /** Resolves to true when the pass changed something that another pass must look at. */
  async runPass(): Promise<boolean> {
    const { database, services } = this;
    await database.load();
    if (this.previousConfig === null) await this.addStartEvents();
    const batch = await services.system.readSnapshots();
    const snapshot = batch.currentSnapshot;
    await this.checkPosition(snapshot);

    // No await comes between reading the config and recording the result, so no edit does either.
    const config = this.readConfig(snapshot);
    const result = this.evaluate(config, batch);
    await database.save();
    await batch.acknowledge();

    const hasNewObservedComponents = await this.publishHostOutputs(config, result);
    await Promise.all(result.commands.map((command) => this.sendCommand(command)));
    if (result.shouldReconnectBluetooth) await services.system.reconnectBluetoothDevice();
    await this.notifyUser(snapshot, result);
    // Android drops every geofence when location is switched off, however briefly.
    if (batch.queuedSnapshots.some(({ isLocationAvailable }) => !isLocationAvailable)) {
      await this.geofences.update(config, false);
    }
    const hasLocationChanged = await this.geofences.update(config, snapshot.isLocationAvailable);
    await database.saveHistory();
    return result.commands.length > 0 || hasNewObservedComponents || hasLocationChanged;
  }

  private async addStartEvents(): Promise<void> {
    const previousRun = await this.services.system.readPreviousRun();
    const hasStoredState = this.database.getEngineState().bootCount !== null;
    const isStateLost =
      previousRun !== null && (previousRun.hasUnsavedEngineState || !hasStoredState);
    this.addEvents([{ type: 'processStarted' }]);
    if (isStateLost) this.addEvents([{ type: 'stateLost' }]);
  }

  /** A geofence can miss an entry while WiFi is off, so each unlock checks the cached fix. */
  private async checkPosition(snapshot: DeviceSnapshot): Promise<void> {
    const config = this.selectConfig(this.database.store.getState());
    if (!arePlacesInUse(config) || !snapshot.isLocationAvailable) return;
    const hasUnlocked =
      snapshot.screen === 'unlocked' && !this.database.getEngineState().wasUnlocked;
    if (hasUnlocked) this.geofences.allowRetry();
    if (!hasUnlocked && this.geofences.isRegistered(config.places)) return;
    const fix = await this.services.location.getLastKnownFix();
    if (fix) this.addEvents([{ type: 'locationFix', fix }]);
  }

  private readConfig({ isEngineEnabled }: DeviceSnapshot): EngineConfig {
    const { store } = this.database;
    const { settings } = store.getState();
    if (settings.engineEnabled !== isEngineEnabled) {
      store.setState({ settings: { ...settings, engineEnabled: isEngineEnabled } });
    }
    const config = this.selectConfig(store.getState());
    if (config !== (this.previousConfig ?? config)) this.addEvents([{ type: 'configChanged' }]);
    this.previousConfig = config;
    return config;
  }

  private evaluate(config: EngineConfig, batch: SnapshotBatch): PassResult {
    const { database } = this;
    let shouldReconnectBluetooth = false;
    for (const queuedSnapshot of batch.queuedSnapshots) {
      if (database.isSnapshotOutdated(queuedSnapshot)) continue;
      const observation = replaySnapshot(config, database.getEngineState(), queuedSnapshot);
      database.recordPass(queuedSnapshot, observation.engineState, observation.logEntries);
      shouldReconnectBluetooth ||= observation.shouldReconnectBluetooth;
    }

    const snapshot = this.geofences.hasFailed
      ? { ...batch.currentSnapshot, isLocationAvailable: false }
      : batch.currentSnapshot;
    const result = runEnginePass(config, database.getEngineState(), snapshot, this.pendingEvents);
    this.pendingEvents = [];
    database.recordPass(snapshot, result.engineState, result.logEntries);
    database.store.setState({ snapshot, engine: result.summary });
    result.shouldReconnectBluetooth ||= shouldReconnectBluetooth;
    return result;
  }

  /** Resolves to true when the host must now read components that the snapshot may have left out. */
  private async publishHostOutputs(config: EngineConfig, result: PassResult): Promise<boolean> {
    const { database, outputs } = this;
    const { system } = this.services;
    const { nextWakeAt } = result;
    const hostState = createHostState(
      database.store.getState(),
      config,
      result,
      database.isEngineStateSaved(),
    );
    await outputs.sendIfChanged('alarm', nextWakeAt, () => system.setAlarm(nextWakeAt));
    await outputs.sendIfChanged('hostState', hostState, () => system.publishHostState(hostState));
    const observedComponents = hostState.observedComponents.join();
    const hasChanged = observedComponents !== this.previousObservedComponents;
    this.previousObservedComponents = observedComponents;
    return hasChanged;
  }

  private async sendCommand(command: Command): Promise<void> {
    const isAccepted = await this.services.system.sendCommand(command);
    if (!isAccepted) this.addEvents([{ type: 'commandRefused', component: command.component }]);
  }

  private async notifyUser(snapshot: DeviceSnapshot, result: PassResult): Promise<void> {
    const { notifier, system } = this.services;
    for (const [kind, notice] of createNotices(result.summary)) {
      await this.outputs.sendIfChanged(kind, notice, () =>
        notice ? notifier.postNotice(notice) : notifier.withdrawNotice(kind),
      );
    }
    const requestedComponent = result.requestedComponents.find(
      (component) => result.summary.components[component].userRequest !== null,
    );
    if (requestedComponent && snapshot.isAppInForeground) {
      await system.openPanel(requestedComponent);
    }
  }
}
