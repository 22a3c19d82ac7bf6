import { unionBy } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';
import { z } from 'zod';

import type { NativeSnapshot } from '@/modules/power-system/src/NativeSnapshot';
import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { isSuccessful, type PrivilegedShell } from '../shell/PrivilegedShell';
import { createCpuReadCommand, createCpuWriteCommand } from '../shell/shellCommands';
import { parseCpuPolicies, type CpuPolicy } from '../shell/shellParsers';
import {
  NEEDS_PANEL,
  SWITCHABLE,
  UNSUPPORTED,
  type ShellControl,
  type Support,
} from './ShellControl';
import { StoredRecord } from './StoredRecord';

const UNCAPPED_PCT = 100;

const capSchema = z.object({
  bootCount: z.int(),
  capPct: z.int(),
  policies: z.array(z.object({ index: z.int(), originalKhz: z.int(), cappedKhz: z.int() })),
});
type Cap = z.infer<typeof capSchema>;
type CappedPolicy = Cap['policies'][number];

function capPolicy(policy: CpuPolicy, capPct: number, previousCap: Cap | null): CappedPolicy {
  const { index, hardwareMinKhz, hardwareMaxKhz, limitKhz } = policy;
  const previous = previousCap?.policies.find((candidate) => candidate.index === index);
  const originalKhz = previous?.originalKhz ?? limitKhz;
  const requestedKhz = Math.floor((hardwareMaxKhz * capPct) / 100);
  return { index, originalKhz, cappedKhz: clamp(requestedKhz, hardwareMinKhz, originalKhz) };
}

/**
 * A limit below the cap is thermal throttling, or the kernel rounding down to a supported frequency.
 * The cap counts as in force while any policy holds it, so that none is left without a restore.
 */
function isCapInForce(cap: Cap, policies: CpuPolicy[]): boolean {
  const loweredPolicies = cap.policies.filter((policy) => policy.cappedKhz < policy.originalKhz);
  const isHeld = ({ index, cappedKhz }: CappedPolicy): boolean =>
    (policies.find((policy) => policy.index === index)?.limitKhz ?? cappedKhz) <= cappedKhz;
  return loweredPolicies.length === 0 || loweredPolicies.some(isHeld);
}

/** The CPU frequency cap, which needs root. Only a cap that Voltnap wrote is reported. */
export class CpuControl implements ShellControl {
  private readonly cap: StoredRecord<Cap>;
  /** Null until the frequency files have been read. */
  private hasPolicies: boolean | null = null;

  constructor(storage: KeyValueStorage) {
    this.cap = new StoredRecord(storage, 'android.cpuCap', capSchema);
  }

  getSupport(shell: PrivilegedShell | null): Support {
    if (shell?.isRoot && this.hasPolicies !== false) return SWITCHABLE;
    return this.cap.hasValue ? NEEDS_PANEL : UNSUPPORTED;
  }

  async readState(shell: PrivilegedShell | null, snapshot: NativeSnapshot): Promise<number | null> {
    const cap = await this.readCap(snapshot);
    if (cap === null) {
      if (shell?.isRoot && this.hasPolicies === null) await this.readPolicies(shell);
      return UNCAPPED_PCT;
    }
    const policies = shell?.isRoot ? await this.readPolicies(shell) : [];
    if (policies.length === 0) return null;
    if (isCapInForce(cap, policies)) return cap.capPct;
    await this.cap.remove();
    return UNCAPPED_PCT;
  }

  async writeState(
    shell: PrivilegedShell,
    snapshot: NativeSnapshot,
    capPct: number,
  ): Promise<boolean> {
    if (!shell.isRoot) return false;
    const previousCap = await this.readCap(snapshot);
    if (capPct >= UNCAPPED_PCT) return previousCap === null || this.restore(shell, previousCap);

    const policies = await this.readPolicies(shell);
    if (policies.length === 0) return false;
    const onlinePolicies = policies.map((policy) => capPolicy(policy, capPct, previousCap));
    const cap: Cap = {
      bootCount: snapshot.bootCount,
      capPct,
      policies: unionBy(onlinePolicies, previousCap?.policies ?? [], ({ index }) => index),
    };
    // Stored first, so that a kill between the writes cannot lose the original frequencies.
    await this.cap.write(cap);
    const isWritten = await this.writeLimits(shell, onlinePolicies, 'cappedKhz');
    if (isWritten && isCapInForce(cap, await this.readPolicies(shell))) return true;
    await this.restore(shell, cap);
    return false;
  }

  private async restore(shell: PrivilegedShell, cap: Cap): Promise<boolean> {
    const isWritten = await this.writeLimits(shell, cap.policies, 'originalKhz');
    if (isWritten || !isCapInForce(cap, await this.readPolicies(shell))) await this.cap.remove();
    return !this.cap.hasValue;
  }

  private async writeLimits(
    shell: PrivilegedShell,
    policies: CappedPolicy[],
    field: 'originalKhz' | 'cappedKhz',
  ): Promise<boolean> {
    const results = await Promise.all(
      policies.map((policy) => shell.run(createCpuWriteCommand(policy.index, policy[field]))),
    );
    return results.every(isSuccessful);
  }

  /** A reboot resets the frequencies, so a cap from an earlier boot is discarded. */
  private async readCap({ bootCount }: NativeSnapshot): Promise<Cap | null> {
    const cap = await this.cap.read();
    if (cap === null || cap.bootCount === bootCount) return cap;
    await this.cap.remove();
    return null;
  }

  private async readPolicies(shell: PrivilegedShell): Promise<CpuPolicy[]> {
    // `grep` exits with 2 if any file is unreadable, and still prints the others.
    const { output } = await shell.run(createCpuReadCommand());
    const policies = parseCpuPolicies(output);
    if (output !== '') this.hasPolicies = policies.length > 0;
    return policies;
  }
}
