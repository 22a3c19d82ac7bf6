import { startPhone } from '@/dev/phoneSetup';
import { readLog } from '@/dev/readLog';
import { runStep } from '@/dev/simulate/runStep';
import { createUsageSteps } from '@/dev/syntheticUsage';
import {
  getComponents,
  getDevice,
  getSummary,
  startSavingPhone,
  turnScreenOff,
} from '@/dev/testing/phoneHelpers';
import { RADIOS } from '@/types/component';

const KILL_POINTS = ['setItem', 'sendCommand'];
/** Long enough for a restarted process to repeat a command that was never sent. */
const RECOVERY_SECONDS = 61;

/** Kills the process just before its `killIndex`th write or command from now on, counted from 0. */
function scheduleKill(phone, killIndex) {
  let callIndex = 0;
  phone.onServiceCall = (methodName) => {
    if (KILL_POINTS.includes(methodName) && callIndex++ === killIndex) phone.killProcess();
  };
}

/** Restarts a killed process, and resolves to whether there was a kill. */
async function recoverFromKill(phone) {
  phone.onServiceCall = null;
  if (getDevice(phone).isProcessRunning) return false;
  await phone.startProcess();
  await phone.advanceSeconds(RECOVERY_SECONDS);
  return true;
}

/** Runs `act` on a new phone once for each of its writes and commands, with a kill at that call. */
async function checkEveryKill({ arrange, act, assert }) {
  for (let killIndex = 0; ; killIndex += 1) {
    const phone = await arrange();
    scheduleKill(phone, killIndex);
    await act(phone);
    const wasKilled = await recoverFromKill(phone);
    await assert(phone, killIndex);
    if (!wasKilled) return expect(killIndex).toBeGreaterThan(1);
  }
}

describe('a kill at each write and command of a simulated day', () => {
  const failures = { radiosLeftOff: [], wrongLogs: [], forgottenOverrides: [] };
  let killCount = 0;

  /** Counts the real switches of each radio, which the log must match one to one. */
  function countSwitches(phone, switchCounts) {
    return phone.device.subscribe((device, previous) => {
      for (const radio of RADIOS)
        switchCounts[radio] += Number(device.components[radio] !== previous.components[radio]);
    });
  }

  async function checkAfterKill(phone, switchCounts, label) {
    const hasOverride = getSummary(phone).components.wifi.hasOverride;
    if (label.expectsOverride && !hasOverride) failures.forgottenOverrides.push(label);

    await phone.setCharging(true);
    await phone.advanceSeconds(RECOVERY_SECONDS);
    if (RADIOS.some((radio) => getComponents(phone)[radio] === 'off'))
      failures.radiosLeftOff.push(label);

    phone.killProcess();
    const switchEvents = (await readLog(phone)).filter(
      ({ action, reason }) => action !== 'skipped' || reason === 'manual',
    );
    const isLogExact = RADIOS.every(
      (radio) =>
        switchEvents.filter(({ component }) => component === radio).length === switchCounts[radio],
    );
    if (!isLogExact) failures.wrongLogs.push(label);
  }

  /** Copies the device and the disk at the moment of a kill, so that the day itself can go on. */
  async function startCopy({ device, storedValues }) {
    const phone = await startPhone();
    phone.killProcess();
    phone.device.setState({ ...device, isProcessRunning: false });
    phone.disk.values.clear();
    for (const [key, value] of storedValues) phone.disk.values.set(key, value);
    return phone;
  }

  beforeAll(async () => {
    const startAt = '2027-03-01T00:00:00Z';
    const phone = await startPhone({ profileId: 'aggressive', startAt });
    const steps = createUsageSteps({
      seed: 'kills',
      startEpochMs: Date.parse(startAt),
      startBatteryPct: 80,
      dayCount: 1,
    });
    const switchCounts = { mobileData: 0, wifi: 0, bluetooth: 0 };
    const killStates = [];
    let expectsOverride = false;
    countSwitches(phone, switchCounts);
    phone.onServiceCall = (methodName) => {
      if (!KILL_POINTS.includes(methodName)) return;
      killStates.push({
        device: getDevice(phone),
        storedValues: new Map(phone.disk.values),
        switchCounts: { ...switchCounts },
        expectsOverride,
      });
    };
    for (const [stepIndex, step] of steps.entries()) {
      if (step.setScreenState === 'unlocked') expectsOverride = false;
      await runStep(phone, step);
      if (
        stepIndex % 100 === 0 &&
        getComponents(phone).wifi === 'off' &&
        getDevice(phone).screen === 'off'
      ) {
        expectsOverride = true;
        await phone.applyManualChange({ wifi: 'on' });
      }
    }

    for (const [killIndex, killState] of killStates.entries()) {
      const copy = await startCopy(killState);
      countSwitches(copy, killState.switchCounts);
      await recoverFromKill(copy);
      await checkAfterKill(copy, killState.switchCounts, {
        killIndex,
        expectsOverride: killState.expectsOverride,
      });
    }
    killCount = killStates.length;
    expect(killStates.some((killState) => killState.expectsOverride)).toBe(true);
  }, 600_000);

  it('is tried more than a thousand times', () => expect(killCount).toBeGreaterThan(1000));
  it('leaves no radio off', () => expect(failures.radiosLeftOff).toEqual([]));
  it('forgets no override', () => expect(failures.forgottenOverrides).toEqual([]));
  it('loses and doubles no log event', () => expect(failures.wrongLogs).toEqual([]));
});

it('logs a manual change once, wherever a kill interrupts its pass', () =>
  checkEveryKill({
    arrange: () => startSavingPhone(),
    act: (phone) => phone.applyManualChange({ wifi: 'on' }),
    assert: async (phone) =>
      expect((await readLog(phone)).filter((event) => event.reason === 'manual')).toHaveLength(1),
  }));

it('keeps a cleared log cleared, once the first write of the clear is made', () =>
  checkEveryKill({
    arrange: async () => {
      const phone = await startPhone({ profileId: 'balanced', logEventCount: 100 });
      await turnScreenOff(phone);
      return phone;
    },
    act: (phone) => phone.runAction((actions) => actions.clearLog()),
    assert: async (phone, killIndex) =>
      expect(await readLog(phone)).toHaveLength(killIndex === 0 ? 101 : 0),
  }));
