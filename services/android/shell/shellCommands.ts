/** Every privileged command. The only variable arguments are validated integers. */
import type { Radio } from '@/types/component';

import { ApiLevel } from '../apiLevels';

const CPU_POLICY_PATH = '/sys/devices/system/cpu/cpufreq/policy';
const CPU_FREQUENCY_FILES = ['cpuinfo_min_freq', 'cpuinfo_max_freq', 'scaling_max_freq'];

function formatInteger(value: number, radix = 10): string {
  if (!Number.isSafeInteger(value) || value < 0) {
    throw new RangeError(`A command argument must be a non-negative integer, not ${value}`);
  }
  return value.toString(radix);
}

/** Returns the commands that can switch `radio`, in the order in which to try them. */
export function createRadioCommands(
  radio: Radio,
  isEnabled: boolean,
  apiLevel: number,
): string[][] {
  const verb = isEnabled ? 'enable' : 'disable';
  const { svc, cmd } = {
    wifi: { svc: ['wifi', verb], cmd: ['wifi', 'set-wifi-enabled', `${verb}d`] },
    mobileData: { svc: ['data', verb], cmd: ['phone', 'data', verb] },
    bluetooth: { svc: ['bluetooth', verb], cmd: ['bluetooth_manager', verb] },
  }[radio];
  const svcCommand = ['svc', ...svc];
  const hasCmd = apiLevel >= (radio === 'bluetooth' ? ApiLevel.android13 : ApiLevel.android11);
  // `cmd` has a reliable exit code, and does not start a Java process as `svc` can.
  return hasCmd ? [['cmd', ...cmd], svcCommand] : [svcCommand];
}

export function createNetworkTypesReadCommand(slotIndex: number): string[] {
  return ['cmd', 'phone', 'get-allowed-network-types-for-users', '-s', formatInteger(slotIndex)];
}

export function createNetworkTypesWriteCommand(slotIndex: number, mask: number): string[] {
  const slot = formatInteger(slotIndex);
  return [
    'cmd',
    'phone',
    'set-allowed-network-types-for-users',
    '-s',
    slot,
    formatInteger(mask, 2),
  ];
}

/** Prints one `path:kHz` line per frequency file. The shell is there to expand the wildcard. */
export function createCpuReadCommand(): string[] {
  const paths = CPU_FREQUENCY_FILES.map((file) => `${CPU_POLICY_PATH}*/${file}`);
  return ['sh', '-c', `grep -H . ${paths.join(' ')}`];
}

export function createCpuWriteCommand(policyIndex: number, frequencyKhz: number): string[] {
  const path = `${CPU_POLICY_PATH}${formatInteger(policyIndex)}/scaling_max_freq`;
  return ['sh', '-c', 'echo "$1" > "$2"', 'sh', formatInteger(frequencyKhz), path];
}
