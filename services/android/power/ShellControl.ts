import type { NativeSnapshot } from '@/modules/power-system/src/NativeSnapshot';

import type { PrivilegedShell } from '../shell/PrivilegedShell';

export interface Support {
  supported: boolean;
  needsPanel: boolean;
}

export const SWITCHABLE: Support = { supported: true, needsPanel: false };
export const NEEDS_PANEL: Support = { supported: true, needsPanel: true };
export const UNSUPPORTED: Support = { supported: false, needsPanel: false };

/** A component that only a privileged shell can read and set. Its methods reject if storage fails. */
export interface ShellControl {
  /** Runs no command: it answers from the privilege and from what `readState` has found. */
  getSupport(shell: PrivilegedShell | null, snapshot: NativeSnapshot): Support;
  readState(shell: PrivilegedShell | null, snapshot: NativeSnapshot): Promise<number | null>;
  writeState(shell: PrivilegedShell, snapshot: NativeSnapshot, state: number): Promise<boolean>;
}
