import { createSample, mergeSamples } from '@/lib/battery/samples';
import type { LogEntry } from '@/lib/engine/pass';
import type { KeyValueStorage } from '@/services/KeyValueStorage';
import type { BatterySample } from '@/types/battery';
import type { DeviceSnapshot } from '@/types/device';
import { MAX_LOG_EVENT_COUNT, type LogEvent } from '@/types/log';

import type { AppStore } from './appState';
import type { EngineRecord } from './engineFormats';
import {
  BATTERY_HISTORY_FORMAT,
  createLogEvent,
  LOG_FORMAT,
  mergeLogEvents,
} from './historyFormats';
import { StoredDocument } from './StoredDocument';

/** These sizes balance the bytes added to each engine write against the rewrites of a whole key. */
const LOG_BATCH_SIZE = 80;
const SAMPLE_BATCH_SIZE = 40;

/**
 * The log and the battery history. New entries are stored in the engine record, in the same write
 * as the state that caused them, and move to their own keys in batches.
 */
export class History {
  readonly logDocument: StoredDocument<LogEvent[]>;
  readonly samplesDocument: StoredDocument<BatterySample[]>;
  private isShown = false;

  constructor(
    storage: KeyValueStorage,
    private readonly store: AppStore,
    private readonly engineDocument: StoredDocument<EngineRecord>,
  ) {
    this.logDocument = new StoredDocument(storage, LOG_FORMAT, () => this.publishLog());
    this.samplesDocument = new StoredDocument(storage, BATTERY_HISTORY_FORMAT, () =>
      this.publishSamples(),
    );
  }

  /** Reads both keys, and keeps the store's `log` and `batterySamples` current from then on. */
  async show(): Promise<void> {
    if (this.isShown) return;
    await Promise.all([this.logDocument.load(), this.samplesDocument.load()]);
    this.isShown = true;
    this.publish();
  }

  publish(): void {
    this.publishLog();
    this.publishSamples();
  }

  record(snapshot: DeviceSnapshot, logEntries: LogEntry[]): void {
    const { recentLogEvents, recentSamples, nextLogSequence } = this.engineDocument.value;
    if (logEntries.length > 0) {
      const events = logEntries.map((entry, index) =>
        createLogEvent(entry, nextLogSequence + index),
      );
      this.updateRecord({
        recentLogEvents: recentLogEvents.concat(events).slice(-MAX_LOG_EVENT_COUNT),
        nextLogSequence: nextLogSequence + events.length,
      });
      this.publishLog();
    }
    const sample = createSample(snapshot, recentSamples.at(-1));
    if (sample) {
      this.updateRecord({ recentSamples: mergeSamples(recentSamples, [sample]) });
      this.publishSamples();
    }
  }

  /** Takes effect with the next engine write, so a kill cannot leave half of the log. */
  clearLog(): void {
    this.updateRecord({ recentLogEvents: [], isLogCleared: true });
    this.publishLog();
  }

  /** Moves each full batch to its key. The caller then saves the engine record without it. */
  async archiveBatches(): Promise<void> {
    const { recentLogEvents, recentSamples, isLogCleared } = this.engineDocument.value;
    if (isLogCleared || recentLogEvents.length >= LOG_BATCH_SIZE) {
      if (await this.rewrite(this.logDocument, () => this.listLogEvents())) {
        this.updateRecord({ recentLogEvents: [], isLogCleared: false });
      }
    }
    if (recentSamples.length >= SAMPLE_BATCH_SIZE) {
      // The latest sample stays, for the next snapshot to be compared with.
      if (await this.rewrite(this.samplesDocument, () => this.listSamples())) {
        this.updateRecord({ recentSamples: recentSamples.slice(-1) });
      }
    }
  }

  private async rewrite<Value>(
    document: StoredDocument<Value>,
    createValue: () => Value,
  ): Promise<boolean> {
    await document.load();
    if (!document.isLoaded) return false;
    document.value = createValue();
    return document.save();
  }

  private updateRecord(changes: Partial<EngineRecord>): void {
    this.engineDocument.value = { ...this.engineDocument.value, ...changes };
  }

  private listLogEvents(): LogEvent[] {
    const { recentLogEvents, isLogCleared } = this.engineDocument.value;
    return isLogCleared ? recentLogEvents : mergeLogEvents(this.logDocument.value, recentLogEvents);
  }

  private listSamples(): BatterySample[] {
    return mergeSamples(this.samplesDocument.value, this.engineDocument.value.recentSamples);
  }

  private publishLog(): void {
    if (this.isShown) this.store.setState({ log: this.listLogEvents() });
  }

  private publishSamples(): void {
    if (this.isShown) this.store.setState({ batterySamples: this.listSamples() });
  }
}
