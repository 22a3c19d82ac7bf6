import type { KeyValueStorage } from '@/services/KeyValueStorage';

import type { DeviceStore } from './deviceState';

export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();

  async getItem(key: string): Promise<string | null> {
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.values.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.values.delete(key);
  }
}

/** Adds the device's storage failures and its count of written bytes to `disk`. */
export class FakeStorage implements KeyValueStorage {
  constructor(
    private readonly device: DeviceStore,
    private readonly disk: KeyValueStorage,
  ) {}

  async getItem(key: string): Promise<string | null> {
    if (this.device.getState().storageMode === 'readsFail') {
      throw new Error(`Simulated read failure for key "${key}"`);
    }
    return this.disk.getItem(key);
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.device.getState().storageMode === 'writesFail') {
      throw new Error(`Simulated write failure for key "${key}"`);
    }
    const byteCount = new TextEncoder().encode(value).length;
    this.device.setState(({ writtenByteCount }) => ({
      writtenByteCount: writtenByteCount + byteCount,
    }));
    await this.disk.setItem(key, value);
  }

  removeItem(key: string): Promise<void> {
    return this.disk.removeItem(key);
  }
}
