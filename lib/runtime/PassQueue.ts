import { Mutex } from 'es-toolkit/promise';

import type { EngineEvent } from '@/lib/engine/engineEvents';
import type { Database } from '@/lib/store/Database';

import type { PassRunner } from './PassRunner';

/** Runs passes and other storage work one at a time. */
export class PassQueue {
  private readonly mutex = new Mutex();
  private waitingPass: Promise<boolean> | null = null;

  constructor(
    private readonly runner: PassRunner,
    private readonly database: Database,
  ) {}

  /**
   * Resolves after a pass that starts after this call, and its follow-up passes. Requests that
   * arrive before that pass starts share it. Never rejects: a background task must finish.
   */
  async requestPass(...events: EngineEvent[]): Promise<void> {
    this.runner.addEvents(events);
    this.waitingPass ??= this.runExclusively(() => {
      this.waitingPass = null;
      return this.runPass();
    });
    const needsFollowUp = await this.waitingPass;
    if (needsFollowUp) await this.requestPass();
  }

  async runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    await this.mutex.acquire();
    try {
      return await task();
    } finally {
      this.mutex.release();
    }
  }

  private async runPass(): Promise<boolean> {
    try {
      // A failed pass sets no alarm, so without a retry nothing may follow it for hours.
      return await this.runner.runPass().catch(() => this.runner.runPass());
    } catch (error) {
      console.error('Engine pass failed', error);
      // The user's edits must reach storage even when the phone cannot be read.
      await this.database.save();
      return false;
    }
  }
}
