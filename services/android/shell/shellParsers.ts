/** The names that `cmd phone` prints. A name's index is its bit in the mask. */
const NETWORK_TYPE_NAMES = [
  'GPRS',
  'EDGE',
  'UMTS',
  'CDMA',
  'CDMA - EvDo rev. 0',
  'CDMA - EvDo rev. A',
  'CDMA - 1xRTT',
  'HSDPA',
  'HSUPA',
  'HSPA',
  'iDEN',
  'CDMA - EvDo rev. B',
  'LTE',
  'CDMA - eHRPD',
  'HSPA+',
  'GSM',
  'TD_SCDMA',
  'IWLAN',
  'LTE_CA',
  'NR',
];

/**
 * Returns null unless every name is known, because writing back a partly understood mask would
 * remove network types. A bare number is unknown too: builds that print one differ in its base.
 */
export function parseNetworkTypes(output: string): number | null {
  const bitIndexes = output.split('|').map((name) => NETWORK_TYPE_NAMES.indexOf(name.trim()));
  if (bitIndexes.includes(-1)) return null;
  return bitIndexes.reduce((mask, bitIndex) => mask | (1 << bitIndex), 0);
}

/** A group of cores that share one frequency. */
export interface CpuPolicy {
  index: number;
  hardwareMinKhz: number;
  hardwareMaxKhz: number;
  /** The limit now in force, from any source. */
  limitKhz: number;
}

/** Leaves out a policy with an unreadable file, which is how offline cores appear. */
export function parseCpuPolicies(output: string): CpuPolicy[] {
  const filesByIndex = new Map<number, Record<string, number>>();
  for (const [, index, file = '', khz] of output.matchAll(/policy(\d+)\/(\w+):(\d+)\s*$/gm)) {
    filesByIndex.set(Number(index), { ...filesByIndex.get(Number(index)), [file]: Number(khz) });
  }
  return [...filesByIndex].flatMap(([index, files]) => {
    const hardwareMinKhz = files.cpuinfo_min_freq;
    const hardwareMaxKhz = files.cpuinfo_max_freq;
    const limitKhz = files.scaling_max_freq;
    const isComplete = hardwareMinKhz && hardwareMaxKhz && limitKhz;
    return isComplete ? [{ index, hardwareMinKhz, hardwareMaxKhz, limitKhz }] : [];
  });
}
