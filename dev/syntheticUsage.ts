import seedrandom from 'seedrandom';

import { MINUTES_PER_DAY } from '@/lib/engine/timeWindows';

import type { Step } from './simulate/scenarioSchema';

/** Chances per idle waking minute, which give about 80 unlocks, 3 calls and 40 notifications a day. */
const CHANCES = { unlock: 0.108, call: 0.004, notification: 0.06 };
const BATTERY_PCT_PER_HOUR = { screenOn: -11, screenOff: -1.3, charging: 40 };

interface Routine {
  isAwake: boolean;
  isCharging: boolean;
  isCommuting: boolean;
  networkName: string | null;
}

function getRoutine(epochMs: number): Routine {
  const date = new Date(epochMs);
  const hour = date.getHours() + date.getMinutes() / 60;
  const isWorkday = date.getDay() >= 1 && date.getDay() <= 5;
  const isCommuting = isWorkday && ((hour >= 8 && hour < 8.75) || (hour >= 17.5 && hour < 18.25));
  const isAtWork = isWorkday && hour >= 8.75 && hour < 17.5;
  const networkName = isAtWork ? 'Office' : 'Home';
  return {
    isAwake: hour >= 7 && hour < 23,
    isCharging: hour >= 23.25 || hour < 6.75,
    isCommuting,
    networkName: isCommuting ? null : networkName,
  };
}

function listRoutineChanges(previous: Routine | null, routine: Routine): Step[] {
  const steps: Step[] = [];
  if (routine.isCharging !== previous?.isCharging) steps.push({ setCharging: routine.isCharging });
  if (routine.networkName !== previous?.networkName)
    steps.push({ setWifiNetwork: routine.networkName });
  if (routine.isCommuting !== previous?.isCommuting) {
    steps.push({
      setInhibitors: { audio: routine.isCommuting, bluetoothDevice: routine.isCommuting },
    });
  }
  return steps;
}

interface Activity {
  startStep: Step;
  endStep: Step;
  seconds: number;
  isScreenOn: boolean;
}

/** Returns what the user starts in one idle waking minute, or null. */
function chooseActivity(random: () => number): Activity | null {
  const screenOff: Step = { setScreenState: 'off' };
  if (random() < CHANCES.unlock) {
    const seconds = 15 + Math.floor(random() ** 2 * 420);
    return {
      startStep: { setScreenState: 'unlocked' },
      endStep: screenOff,
      seconds,
      isScreenOn: true,
    };
  }
  if (random() < CHANCES.call) {
    return {
      startStep: { setInhibitors: { call: true } },
      endStep: { setInhibitors: { call: false } },
      seconds: 60 + Math.floor(random() * 540),
      isScreenOn: false,
    };
  }
  if (random() < CHANCES.notification) {
    return {
      startStep: { setScreenState: 'locked' },
      endStep: screenOff,
      seconds: 6,
      isScreenOn: true,
    };
  }
  return null;
}

export interface UsageOptions {
  seed: string;
  startEpochMs: number;
  startBatteryPct: number;
  dayCount: number;
}

/**
 * Returns the steps of invented days in local time: unlocks, calls, a commute and nightly charging.
 * The battery follows a script, so it says nothing about what a profile saves.
 */
export function createUsageSteps({
  seed,
  startEpochMs,
  startBatteryPct,
  dayCount,
}: UsageOptions): Step[] {
  const random = seedrandom(seed);
  const steps: Step[] = [{ setScreenState: 'off' }];
  let routine: Routine | null = null;
  let activity: Activity | null = null;
  let batteryLevel = startBatteryPct;

  for (let minute = 0; minute < dayCount * MINUTES_PER_DAY; minute += 1) {
    const nextRoutine = getRoutine(startEpochMs + minute * 60_000);
    steps.push(...listRoutineChanges(routine, nextRoutine));
    routine = nextRoutine;
    if (activity === null && routine.isAwake) {
      activity = chooseActivity(random);
      if (activity) steps.push(activity.startStep);
    }

    const activeSeconds = Math.min(60, activity?.seconds ?? 0);
    const screenOnShare = activity?.isScreenOn ? activeSeconds / 60 : 0;
    if (activity) {
      steps.push({ advanceSeconds: activeSeconds });
      activity.seconds -= activeSeconds;
      if (activity.seconds === 0) {
        steps.push(activity.endStep);
        activity = null;
      }
    }
    if (activeSeconds < 60) steps.push({ advanceSeconds: 60 - activeSeconds });

    const { screenOn, screenOff, charging } = BATTERY_PCT_PER_HOUR;
    const pctPerHour = routine.isCharging
      ? charging
      : screenOn * screenOnShare + screenOff * (1 - screenOnShare);
    const previousPct = Math.round(batteryLevel);
    batteryLevel = Math.min(100, Math.max(1, batteryLevel + pctPerHour / 60));
    if (Math.round(batteryLevel) !== previousPct)
      steps.push({ setBatteryPct: Math.round(batteryLevel) });
  }
  if (activity) steps.push(activity.endStep);
  return steps;
}
