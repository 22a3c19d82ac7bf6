import { z } from 'zod';

import type { NativeSnapshot } from '@/modules/power-system/src/NativeSnapshot';
import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { ApiLevel } from '../apiLevels';
import { isSuccessful, type PrivilegedShell } from '../shell/PrivilegedShell';
import {
  createNetworkTypesReadCommand,
  createNetworkTypesWriteCommand,
} from '../shell/shellCommands';
import { parseNetworkTypes } from '../shell/shellParsers';
import {
  NEEDS_PANEL,
  SWITCHABLE,
  UNSUPPORTED,
  type ShellControl,
  type Support,
} from './ShellControl';
import { StoredRecord } from './StoredRecord';

const loweredSimSchema = z.object({ slotIndex: z.int().min(0), loweredMask: z.int().min(0) });

/**
 * The allowed network types of the default data SIM. A SIM that Voltnap has lowered stays the one
 * that is read and set until its mask changes, so a switch of data SIM cannot leave it on 2G.
 */
export class NetworkTypeControl implements ShellControl {
  private readonly loweredSim: StoredRecord<z.infer<typeof loweredSimSchema>>;
  private hasUnknownOutput = false;

  constructor(
    storage: KeyValueStorage,
    private readonly apiLevel: number,
  ) {
    this.loweredSim = new StoredRecord(storage, 'android.loweredSim', loweredSimSchema);
  }

  getSupport(shell: PrivilegedShell | null, snapshot: NativeSnapshot): Support {
    if (!this.hasCommands(snapshot)) return UNSUPPORTED;
    if (shell !== null && !this.hasUnknownOutput) return SWITCHABLE;
    // The mask survives the loss of the privilege, so the user must be asked to restore it.
    return this.loweredSim.hasValue ? NEEDS_PANEL : UNSUPPORTED;
  }

  async readState(shell: PrivilegedShell | null, snapshot: NativeSnapshot): Promise<number | null> {
    const loweredSim = await this.loweredSim.read();
    if (shell === null || !this.hasCommands(snapshot) || !snapshot.isSimReady) return null;
    const slotIndex = loweredSim?.slotIndex ?? snapshot.dataSlotIndex;
    if (slotIndex === null) return null;

    const mask = await this.readMask(shell, slotIndex);
    const hasMaskChanged = mask !== null && mask !== loweredSim?.loweredMask;
    const isSimRemoved = mask === null && slotIndex !== snapshot.dataSlotIndex;
    if (loweredSim !== null && (hasMaskChanged || isSimRemoved)) await this.loweredSim.remove();
    return mask;
  }

  async writeState(
    shell: PrivilegedShell,
    snapshot: NativeSnapshot,
    mask: number,
  ): Promise<boolean> {
    const slotIndex = (await this.loweredSim.read())?.slotIndex ?? snapshot.dataSlotIndex;
    if (!this.hasCommands(snapshot) || slotIndex === null || mask === 0) return false;
    const command = createNetworkTypesWriteCommand(slotIndex, mask);
    const currentMask = await this.readMask(shell, slotIndex);
    if (currentMask === null) return false;

    const isLowering = (currentMask & ~mask) !== 0;
    if (isLowering) await this.loweredSim.write({ slotIndex, loweredMask: mask });
    return isSuccessful(await shell.run(command));
  }

  private hasCommands(snapshot: NativeSnapshot): boolean {
    return snapshot.hasTelephony && this.apiLevel >= ApiLevel.android12;
  }

  private async readMask(shell: PrivilegedShell, slotIndex: number): Promise<number | null> {
    const { exitCode, output } = await shell.run(createNetworkTypesReadCommand(slotIndex));
    // Any other failure, such as a timeout or an empty slot, says nothing about support.
    if (exitCode !== 0 && !/unknown command/i.test(output)) return null;
    const mask = parseNetworkTypes(output);
    this.hasUnknownOutput = mask === null;
    return mask;
  }
}
