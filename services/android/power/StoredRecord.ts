import type { ZodType } from 'zod';

import type { KeyValueStorage } from '@/services/KeyValueStorage';

/** One optional JSON value that outlives the process. It is read from storage once. */
export class StoredRecord<Value> {
  /** Undefined until the first successful read or write. */
  private cachedValue: Value | null | undefined;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly key: string,
    private readonly schema: ZodType<Value>,
  ) {}

  /** Whether the last read or write left a value. */
  get hasValue(): boolean {
    return this.cachedValue !== undefined && this.cachedValue !== null;
  }

  /** Resolves to null when there is no valid value, and rejects when storage fails. */
  async read(): Promise<Value | null> {
    if (this.cachedValue === undefined) {
      this.cachedValue = this.parse(await this.storage.getItem(this.key));
    }
    return this.cachedValue;
  }

  async write(value: Value): Promise<void> {
    await this.storage.setItem(this.key, JSON.stringify(value));
    this.cachedValue = value;
  }

  async remove(): Promise<void> {
    this.cachedValue = null;
    await this.storage.removeItem(this.key);
  }

  private parse(json: string | null): Value | null {
    try {
      return json === null ? null : this.schema.parse(JSON.parse(json));
    } catch {
      return null;
    }
  }
}
