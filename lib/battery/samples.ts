import type { BatterySample } from '@/types/battery';
import type { RadioState } from '@/types/component';
import type { DeviceSnapshot } from '@/types/device';

const RETENTION_MS = 48 * 60 * 60 * 1000;

const SAMPLED_FIELDS = [
  'batteryPct',
  'isPluggedIn',
  'isScreenOn',
  'isMobileDataOff',
  'isWifiOff',
  'isMonitored',
] as const;

function isRadioOff(state: RadioState | null, wasOff = false): boolean {
  return state === null ? wasOff : state === 'off';
}

/** Returns the sample for `snapshot`, or null when `previous` still describes the phone. */
export function createSample(
  snapshot: DeviceSnapshot,
  previous: BatterySample | undefined,
): BatterySample | null {
  const sample: BatterySample = {
    epochMs: snapshot.capturedAt.epochMs,
    batteryPct: snapshot.batteryPct,
    isPluggedIn: snapshot.isPluggedIn,
    isScreenOn: snapshot.screen !== 'off',
    isMobileDataOff: isRadioOff(snapshot.components.mobileData, previous?.isMobileDataOff),
    isWifiOff: isRadioOff(snapshot.components.wifi, previous?.isWifiOff),
    isMonitored: snapshot.isEngineEnabled && !snapshot.isPaused && !snapshot.isShuttingDown,
  };
  const isUnchanged =
    previous !== undefined &&
    previous.epochMs <= sample.epochMs &&
    SAMPLED_FIELDS.every((field) => previous[field] === sample[field]);
  return isUnchanged ? null : sample;
}

/**
 * Appends `newerSamples`, and keeps the last 48 hours and the sample that reaches into them. An
 * older sample that is not earlier is a duplicate or predates a clock change, and is dropped.
 */
export function mergeSamples(
  olderSamples: BatterySample[],
  newerSamples: BatterySample[],
): BatterySample[] {
  const firstNewMs = newerSamples[0]?.epochMs ?? Infinity;
  const samples = olderSamples.filter((sample) => sample.epochMs < firstNewMs).concat(newerSamples);
  const cutoffMs = (samples.at(-1)?.epochMs ?? 0) - RETENTION_MS;
  return samples.slice(Math.max(0, samples.findIndex((sample) => sample.epochMs > cutoffMs) - 1));
}
