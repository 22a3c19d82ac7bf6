import type { PrivilegedShell } from '../shell/PrivilegedShell';
import { createMemoryStorage, DEFAULT_SNAPSHOT } from '../testing/nativeMocks';
import { NetworkTypeControl } from './NetworkTypeControl';
import { NEEDS_PANEL, SWITCHABLE, UNSUPPORTED } from './ShellControl';

const NAMES_5G = 'GPRS|EDGE|UMTS|HSDPA|HSUPA|HSPA|LTE|HSPA+|GSM|LTE_CA|NR\n';
const NAMES_4G = 'GPRS|EDGE|UMTS|HSDPA|HSUPA|HSPA|LTE|HSPA+|GSM|LTE_CA\n';
const MASK_5G = 0b1100_1101_0011_1000_0111;
const MASK_4G = 0b0100_1101_0011_1000_0111;
const SECOND_SIM_SNAPSHOT = { ...DEFAULT_SNAPSHOT, dataSlotIndex: 1 };

function createPhone(apiLevel = 31) {
  const outputsBySlot: Record<string, string> = { 0: NAMES_5G, 1: NAMES_5G };
  const run = jest.fn(async ([, , subcommand = '', , slot = '', mask = '']: string[]) => {
    const output = outputsBySlot[slot];
    if (output === undefined) return { exitCode: 255, output: 'No valid subscription found.' };
    if (subcommand.startsWith('get')) return { exitCode: 0, output };
    outputsBySlot[slot] = parseInt(mask, 2) === MASK_5G ? NAMES_5G : NAMES_4G;
    return { exitCode: 0, output: `${subcommand} completed` };
  });
  const shell: PrivilegedShell = { isRoot: false, run };
  const storage = createMemoryStorage();
  return { control: new NetworkTypeControl(storage, apiLevel), outputsBySlot, run, shell, storage };
}

test('reads the exact mask of the default data SIM', async () => {
  const { control, outputsBySlot, shell } = createPhone();
  outputsBySlot[1] = NAMES_4G;
  await expect(control.readState(shell, SECOND_SIM_SNAPSHOT)).resolves.toBe(MASK_4G);
});

test('writes the mask in base 2', async () => {
  const { control, run, shell } = createPhone();
  await expect(control.writeState(shell, SECOND_SIM_SNAPSHOT, MASK_4G)).resolves.toBe(true);
  expect(run).toHaveBeenLastCalledWith(
    'cmd phone set-allowed-network-types-for-users -s 1 1001101001110000111'.split(' '),
  );
});

test('restores the lowered SIM after the data SIM has changed and the process has died', async () => {
  const { control, outputsBySlot, shell, storage } = createPhone();
  await control.writeState(shell, DEFAULT_SNAPSHOT, MASK_4G);

  const restartedControl = new NetworkTypeControl(storage, 31);
  await expect(restartedControl.readState(shell, SECOND_SIM_SNAPSHOT)).resolves.toBe(MASK_4G);
  await restartedControl.writeState(shell, SECOND_SIM_SNAPSHOT, MASK_5G);
  expect(outputsBySlot[0]).toBe(NAMES_5G);
});

test('follows the data SIM again once the lowered SIM is removed', async () => {
  const { control, outputsBySlot, shell } = createPhone();
  await control.writeState(shell, DEFAULT_SNAPSHOT, MASK_4G);
  delete outputsBySlot[0];
  await control.readState(shell, SECOND_SIM_SNAPSHOT);
  await expect(control.readState(shell, SECOND_SIM_SNAPSHOT)).resolves.toBe(MASK_5G);
});

test.each(['LTE|NR|NR_NTN', 'UNKNOWN', '840583', ''])(
  'the unknown output "%s" makes the component unsupported',
  async (output) => {
    const { control, outputsBySlot, shell } = createPhone();
    outputsBySlot[0] = output;
    await expect(control.readState(shell, DEFAULT_SNAPSHOT)).resolves.toBeNull();
    expect(control.getSupport(shell, DEFAULT_SNAPSHOT)).toEqual(UNSUPPORTED);
  },
);

test('never overwrites a mask that it cannot read', async () => {
  const { control, outputsBySlot, shell } = createPhone();
  outputsBySlot[0] = 'LTE|NR|NR_NTN';
  await expect(control.writeState(shell, DEFAULT_SNAPSHOT, MASK_4G)).resolves.toBe(false);
  expect(outputsBySlot[0]).toBe('LTE|NR|NR_NTN');
});

test('a timeout leaves the state unknown and the component supported', async () => {
  const { control, run, shell } = createPhone();
  run.mockResolvedValue({ exitCode: -1, output: '' });
  await expect(control.readState(shell, DEFAULT_SNAPSHOT)).resolves.toBeNull();
  expect(control.getSupport(shell, DEFAULT_SNAPSHOT)).toEqual(SWITCHABLE);
});

test('is unsupported before Android 12, and runs no command there', async () => {
  const { control, run, shell } = createPhone(30);
  await control.readState(shell, DEFAULT_SNAPSHOT);
  expect(control.getSupport(shell, DEFAULT_SNAPSHOT)).toEqual(UNSUPPORTED);
  expect(run).not.toHaveBeenCalled();
});

test('is unsupported without a privilege', () => {
  expect(createPhone().control.getSupport(null, DEFAULT_SNAPSHOT)).toEqual(UNSUPPORTED);
});

test('needs the user when the privilege is lost while the mask is lowered', async () => {
  const { control, shell } = createPhone();
  await control.writeState(shell, DEFAULT_SNAPSHOT, MASK_4G);
  expect(control.getSupport(null, DEFAULT_SNAPSHOT)).toEqual(NEEDS_PANEL);
});

test.each([0, -1, 1.5])('never runs a write with the mask %d', async (mask) => {
  const { control, run, shell } = createPhone();
  await control.writeState(shell, DEFAULT_SNAPSHOT, mask).catch(() => false);
  expect(run).not.toHaveBeenCalled();
});
