import { z } from 'zod';

import type { KeyValueStorage } from '@/services/KeyValueStorage';

export const FORMAT_VERSION = 1;

export interface Decoded<Value> {
  value: Value;
  /** False when `value` lacks an invalid part of the stored data. */
  isComplete: boolean;
}

export interface DocumentFormat<Value> {
  key: string;
  initialValue: Value;
  decode(data: unknown): Decoded<Value>;
  /** Defaults to the value itself. */
  encode?(value: Value): unknown;
  /** Combines the stored value with the one that was built in memory while it was unreadable. */
  merge(storedValue: Value, currentValue: Value): Value;
}

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

export function serializeDocument<Value>(format: DocumentFormat<Value>, value: Value): string {
  return JSON.stringify({ version: FORMAT_VERSION, data: format.encode?.(value) ?? value });
}

function parseDocument<Value>(format: DocumentFormat<Value>, text: string): Decoded<Value> {
  try {
    return format.decode(envelopeSchema.parse(JSON.parse(text)).data);
  } catch {
    return { value: format.initialValue, isComplete: false };
  }
}

function retryOnce<Result>(operation: () => Promise<Result>): Promise<Result> {
  return operation().catch(operation);
}

/**
 * One storage key and its in-memory value. It never writes over a stored value that it has not
 * read, nor over an invalid one that it has not backed up. Calls must not overlap.
 */
export class StoredDocument<Value> {
  /** Replace it to edit the document; `save` compares by identity. */
  value: Value;
  isLoaded = false;
  error: 'read' | 'write' | null = null;
  wasCorrupt = false;
  private savedValue: Value | undefined;
  private textToBackUp: string | null = null;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly format: DocumentFormat<Value>,
    private readonly onLoad?: (value: Value) => void,
  ) {
    this.value = format.initialValue;
    this.savedValue = format.initialValue;
  }

  /** Reads the stored value unless it is already loaded. A failure sets `error`. */
  async load(): Promise<void> {
    if (this.isLoaded) return;
    let text: string | null;
    try {
      text = await retryOnce(() => this.storage.getItem(this.format.key));
    } catch {
      this.error = 'read';
      return;
    }
    this.isLoaded = true;
    this.error = null;
    if (text === null) return;

    const { value: storedValue, isComplete } = parseDocument(this.format, text);
    const wasEdited = this.value !== this.format.initialValue;
    this.value = wasEdited ? this.format.merge(storedValue, this.value) : storedValue;
    this.savedValue = isComplete ? storedValue : undefined;
    this.textToBackUp = isComplete ? null : text;
    this.wasCorrupt = !isComplete;
    this.onLoad?.(this.value);
  }

  /** Writes `value` if it has changed. Resolves to whether storage now holds it. */
  async save(): Promise<boolean> {
    if (!this.isLoaded) return false;
    const { value } = this;
    try {
      if (this.textToBackUp !== null) await this.backUp(this.textToBackUp);
      if (value !== this.savedValue) {
        await this.write(this.format.key, serializeDocument(this.format, value));
      }
    } catch {
      this.error = 'write';
      return false;
    }
    this.savedValue = value;
    this.error = null;
    return true;
  }

  private write(key: string, text: string): Promise<void> {
    return retryOnce(() => this.storage.setItem(key, text));
  }

  /** Copies `text` to the first backup key that is free or already holds it. */
  private async backUp(text: string): Promise<void> {
    for (let backupNumber = 1; this.textToBackUp !== null; backupNumber += 1) {
      const backupKey = `${this.format.key}.backup.${backupNumber}`;
      const existingText = await retryOnce(() => this.storage.getItem(backupKey));
      if (existingText === null) await this.write(backupKey, text);
      if (existingText === null || existingText === text) this.textToBackUp = null;
    }
  }
}
