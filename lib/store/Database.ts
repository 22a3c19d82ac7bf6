import { createStore } from 'zustand/vanilla';

import type { LogEntry } from '@/lib/engine/pass';
import type { KeyValueStorage } from '@/services/KeyValueStorage';
import type { DeviceSnapshot } from '@/types/device';
import type { EngineState, ManualOverride } from '@/types/engineState';

import type { AppState, AppStore, StorageError, UserData } from './appState';
import { ENGINE_FORMAT, OVERRIDES_FORMAT, type EngineRecord } from './engineFormats';
import { History } from './History';
import { StoredDocument } from './StoredDocument';
import { INITIAL_USER_DATA, USER_DATA_FORMATS, USER_DATA_KEYS } from './userDataFormats';

type AnyDocument = Pick<StoredDocument<unknown>, 'load' | 'save' | 'error' | 'wasCorrupt'>;

/** The transfer sample changes with every pass, so it is stored only along with another change. */
function serializeForComparison(state: EngineRecord['state']): string {
  return JSON.stringify({ ...state, transferSample: null });
}

/** The store and every stored key. The caller runs one asynchronous method at a time. */
export class Database {
  readonly store: AppStore = createStore<AppState>(() => ({
    ...INITIAL_USER_DATA,
    isReady: false,
    storageError: null,
    snapshot: null,
    engine: null,
    log: null,
    batterySamples: null,
  }));
  readonly history: History;
  private readonly overridesDocument: StoredDocument<ManualOverride[]>;
  private readonly engineDocument: StoredDocument<EngineRecord>;
  /** What a pass needs, in write order. */
  private readonly coreDocuments: AnyDocument[];
  private readonly historyDocuments: AnyDocument[];
  private transferSample: EngineState['transferSample'] = null;

  constructor(storage: KeyValueStorage) {
    this.overridesDocument = new StoredDocument(storage, OVERRIDES_FORMAT);
    this.engineDocument = new StoredDocument(storage, ENGINE_FORMAT, (record) => {
      this.transferSample = record.state.transferSample;
      this.history.publish();
    });
    this.history = new History(storage, this.store, this.engineDocument);
    // Overrides are written before the engine record. After a kill between the two writes, the
    // next pass finds the manual change again; in the other order it would be forgotten.
    this.coreDocuments = [
      ...USER_DATA_KEYS.map((key) => this.bindUserDocument(storage, key)),
      this.overridesDocument,
      this.engineDocument,
    ];
    this.historyDocuments = [this.history.logDocument, this.history.samplesDocument];
  }

  /** Reads each core key that is not loaded yet, and retries each history key that failed. */
  async load(): Promise<void> {
    const failedDocuments = this.historyDocuments.filter((document) => document.error === 'read');
    await Promise.all(
      [...this.coreDocuments, ...failedDocuments].map((document) => document.load()),
    );
  }

  /** Writes each core key that has changed. */
  async save(): Promise<void> {
    const allDocuments = [...this.coreDocuments, ...this.historyDocuments];
    for (const document of allDocuments.filter((candidate) => candidate.wasCorrupt)) {
      document.wasCorrupt = false;
      this.setCorruptionFlag(true);
    }
    for (const document of this.coreDocuments) await document.save();
    const storageError: StorageError | null =
      allDocuments.find((document) => document.error)?.error ??
      (this.engineDocument.value.hasUnreportedCorruption ? 'corrupt' : null);
    if (storageError !== this.store.getState().storageError) this.store.setState({ storageError });
  }

  /** Moves full batches of history to their keys. It can take long, so it follows the commands. */
  async saveHistory(): Promise<void> {
    // A batch that the engine record does not hold yet would be stored twice after a kill.
    if (this.isEngineStateSaved()) await this.history.archiveBatches();
    for (const document of this.historyDocuments) await document.save();
    await this.save();
  }

  getEngineState(): EngineState {
    const { state } = this.engineDocument.value;
    return {
      ...state,
      overrides: this.overridesDocument.value,
      transferSample: this.transferSample,
    };
  }

  /** Takes the result of a pass into memory. It marks a key as changed only if its content is. */
  recordPass(snapshot: DeviceSnapshot, engineState: EngineState, logEntries: LogEntry[]): void {
    const { overrides, ...state } = engineState;
    const record = this.engineDocument.value;
    this.transferSample = state.transferSample;
    if (JSON.stringify(overrides) !== JSON.stringify(this.overridesDocument.value)) {
      this.overridesDocument.value = overrides;
    }
    if (serializeForComparison(state) !== serializeForComparison(record.state)) {
      this.engineDocument.value = { ...record, state, changedAt: snapshot.capturedAt.uptimeMs };
    }
    this.history.record(snapshot, logEntries);
  }

  /** True for a snapshot that is delivered again because a kill prevented its acknowledgement. */
  isSnapshotOutdated({ bootCount, capturedAt }: DeviceSnapshot): boolean {
    const { state, changedAt } = this.engineDocument.value;
    return bootCount === state.bootCount && capturedAt.uptimeMs < changedAt;
  }

  isEngineStateSaved(): boolean {
    return this.engineDocument.error === null;
  }

  setCorruptionFlag(hasUnreportedCorruption: boolean): void {
    const record = this.engineDocument.value;
    if (record.hasUnreportedCorruption === hasUnreportedCorruption) return;
    this.engineDocument.value = { ...record, hasUnreportedCorruption };
  }

  /** Mirrors one field of the store in a document, in both directions and without delay. */
  private bindUserDocument<Key extends keyof UserData>(
    storage: KeyValueStorage,
    key: Key,
  ): AnyDocument {
    const document = new StoredDocument<UserData[Key]>(storage, USER_DATA_FORMATS[key], (value) =>
      this.store.setState({ [key]: value }),
    );
    this.store.subscribe((state: UserData, previousState: UserData) => {
      if (state[key] !== previousState[key]) document.value = state[key];
    });
    return document;
  }
}
