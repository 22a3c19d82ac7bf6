import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { KeyValueStorage } from '@/services/KeyValueStorage';

import type { PrivilegedShell } from '../shell/PrivilegedShell';
import { createMemoryStorage, DEFAULT_SNAPSHOT } from '../testing/nativeMocks';
import { CpuControl } from './CpuControl';
import { NEEDS_PANEL, UNSUPPORTED } from './ShellControl';

const ORIGINAL_LIMITS = [1_800_000, 2_200_000];

let cpufreqDirectory: string;
let storage: KeyValueStorage;
let control: CpuControl;

/** Runs the real command lines on a temporary copy of the kernel's frequency files. */
const shell: PrivilegedShell = {
  isRoot: true,
  async run(argumentVector) {
    const [command = '', ...commandArguments] = argumentVector.map((argument) =>
      argument.replaceAll('/sys/devices/system/cpu/cpufreq', cpufreqDirectory),
    );
    const { status, stdout, stderr } = spawnSync(command, commandArguments, { encoding: 'utf8' });
    return { exitCode: status ?? -1, output: stdout + stderr };
  },
};

function writeFrequency(policyIndex: number, file: string, khz: number): void {
  const directory = path.join(cpufreqDirectory, `policy${policyIndex}`);
  mkdirSync(directory, { recursive: true });
  writeFileSync(path.join(directory, file), `${khz}\n`);
}

function setLimits([littleKhz = 0, bigKhz = 0]: number[]): void {
  writeFrequency(0, 'scaling_max_freq', littleKhz);
  writeFrequency(4, 'scaling_max_freq', bigKhz);
}

function readLimits(): number[] {
  return [0, 4].map((index) =>
    Number(readFileSync(path.join(cpufreqDirectory, `policy${index}/scaling_max_freq`), 'utf8')),
  );
}

const setCap = (capPct: number) => control.writeState(shell, DEFAULT_SNAPSHOT, capPct);
const readCap = () => control.readState(shell, DEFAULT_SNAPSHOT);

beforeEach(() => {
  cpufreqDirectory = mkdtempSync(path.join(tmpdir(), 'cpufreq-'));
  writeFrequency(0, 'cpuinfo_min_freq', 300_000);
  writeFrequency(0, 'cpuinfo_max_freq', 1_800_000);
  writeFrequency(4, 'cpuinfo_min_freq', 800_000);
  writeFrequency(4, 'cpuinfo_max_freq', 2_400_000);
  setLimits(ORIGINAL_LIMITS);
  storage = createMemoryStorage();
  control = new CpuControl(storage);
});

afterEach(() => rmSync(cpufreqDirectory, { recursive: true }));

test("caps each policy at a share of that policy's maximum", async () => {
  await expect(setCap(60)).resolves.toBe(true);
  expect(readLimits()).toEqual([1_080_000, 1_440_000]);
  await expect(readCap()).resolves.toBe(60);
});

test('never caps below the hardware minimum', async () => {
  await setCap(20);
  expect(readLimits()).toEqual([360_000, 800_000]);
});

test('never raises a limit that is already lower than the cap', async () => {
  setLimits([900_000, 2_200_000]);
  await setCap(60);
  expect(readLimits()).toEqual([900_000, 1_440_000]);
});

test('restores the exact earlier limits after two caps and a process death', async () => {
  await setCap(60);
  await setCap(40);
  control = new CpuControl(storage);
  await expect(setCap(100)).resolves.toBe(true);
  expect(readLimits()).toEqual(ORIGINAL_LIMITS);
});

test('thermal throttling without a cap reads as uncapped', async () => {
  setLimits([600_000, 900_000]);
  await expect(readCap()).resolves.toBe(100);
});

test('thermal throttling under the cap reads as the cap', async () => {
  await setCap(60);
  setLimits([600_000, 900_000]);
  await expect(readCap()).resolves.toBe(60);
});

test('the cap still counts while one policy holds it', async () => {
  await setCap(60);
  setLimits([1_800_000, 1_440_000]);
  await expect(readCap()).resolves.toBe(60);
});

test('a cap that another tool has lifted does not return with later throttling', async () => {
  await setCap(60);
  setLimits(ORIGINAL_LIMITS);
  await readCap();
  setLimits([600_000, 900_000]);
  await expect(readCap()).resolves.toBe(100);
});

test('a cap from before a reboot is forgotten', async () => {
  await setCap(60);
  const rebootedSnapshot = { ...DEFAULT_SNAPSHOT, bootCount: DEFAULT_SNAPSHOT.bootCount + 1 };
  await expect(control.readState(shell, rebootedSnapshot)).resolves.toBe(100);
});

test('nothing is capped if the earlier limits cannot be stored', async () => {
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk full'));
  await expect(setCap(60)).rejects.toThrow('disk full');
  expect(readLimits()).toEqual(ORIGINAL_LIMITS);
});

test('a cap that one policy refuses is undone on the others', async () => {
  const refusingShell: PrivilegedShell = {
    isRoot: true,
    run: async (argumentVector) =>
      argumentVector.includes('1440000')
        ? { exitCode: 1, output: 'Invalid argument' }
        : shell.run(argumentVector),
  };
  await expect(control.writeState(refusingShell, DEFAULT_SNAPSHOT, 60)).resolves.toBe(false);
  expect(readLimits()).toEqual(ORIGINAL_LIMITS);
});

test('is unsupported on a kernel without frequency policies', async () => {
  for (const policy of ['policy0', 'policy4']) {
    rmSync(path.join(cpufreqDirectory, policy), { recursive: true });
  }
  await readCap();
  expect(control.getSupport(shell)).toEqual(UNSUPPORTED);
});

test('is unsupported with a shell that is not root', () => {
  expect(control.getSupport({ ...shell, isRoot: false })).toEqual(UNSUPPORTED);
});

test('losing root under a cap leaves the state unknown and needs the user', async () => {
  await setCap(60);
  await expect(control.readState(null, DEFAULT_SNAPSHOT)).resolves.toBeNull();
  expect(control.getSupport(null)).toEqual(NEEDS_PANEL);
});
