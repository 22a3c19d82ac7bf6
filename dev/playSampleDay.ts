import type { FakePhone } from './FakePhone';
import { runSteps } from './simulate/runStep';
import { createUsageSteps } from './syntheticUsage';

/** Runs 24 hours of synthetic use from the phone's current time, and ends with an unlock. */
export async function playSampleDay(phone: FakePhone): Promise<void> {
  const { epochMs, batteryPct } = phone.device.getState();
  const options = {
    seed: 'sample day',
    startEpochMs: epochMs,
    startBatteryPct: batteryPct,
    dayCount: 1,
  };
  phone.device.setState({ isFastForwarding: true });
  await runSteps(phone, [...createUsageSteps(options), { setScreenState: 'unlocked' }]);
  phone.device.setState({ isFastForwarding: false });
}
