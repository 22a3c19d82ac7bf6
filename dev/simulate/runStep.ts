import { CONNECTIVITY_COMPONENTS } from '@/constants/presets';

import type { FakePhone } from '../FakePhone';
import type { Step, StepValues } from './scenarioSchema';

type StepRunners = {
  [Name in keyof StepValues]: (phone: FakePhone, value: StepValues[Name]) => Promise<void> | void;
};

const STEP_RUNNERS: StepRunners = {
  advanceSeconds: (phone, seconds) => phone.advanceSeconds(seconds),
  setScreenState: (phone, screen) => phone.setScreenState(screen),
  setBatteryPct: (phone, batteryPct) => phone.setBatteryPct(batteryPct),
  setCharging: (phone, isPluggedIn) => phone.setCharging(isPluggedIn),
  applyManualChange: (phone, changes) => phone.applyManualChange(changes),
  setInhibitors: (phone, changes) => phone.setInhibitors(changes),
  setAirplaneMode: (phone, isOn) => phone.setAirplaneMode(isOn),
  setWifiNetwork: (phone, wifiNetworkInRange) => phone.update({ wifiNetworkInRange }),
  enterPlace: (phone, placeId) => phone.setPlacePosition(placeId, true),
  exitPlace: (phone, placeId) => phone.setPlacePosition(placeId, false),
  setLocationPermission: (phone, isGranted) => {
    const status = isGranted ? 'granted' : 'denied';
    return phone.setPermissions({ location: status, backgroundLocation: status });
  },
  setForegroundApp: (phone, packageId) => phone.setForegroundApp(packageId),
  answerPrompt: (phone, answer) => {
    const packageId = phone.device.getState().foregroundPackageId ?? '';
    return phone.pressNoticeAction({ type: 'answerPrompt', packageId, answer });
  },
  setEngineEnabled: (phone, isEngineEnabled) =>
    phone.app.process.isAlive
      ? phone.runAction((actions) => actions.setEngineEnabled(isEngineEnabled))
      : phone.update({ isEngineEnabled }),
  applyProfile: (phone, profileId) => phone.runAction((actions) => actions.applyProfile(profileId)),
  setTier: (phone, tier) => {
    phone.device.setState({ ownedTier: tier });
    return phone.runAction((actions) => actions.setTier(tier));
  },
  saveSchedule: (phone, schedule) =>
    phone.runAction((actions) => actions.saveSchedule(schedule, CONNECTIVITY_COMPONENTS)),
  setCommandMode: (phone, changes) => phone.setCommandModes(changes),
  setCommandLatencySeconds: (phone, seconds) =>
    phone.device.setState({ commandLatencyMs: seconds * 1000 }),
  setAlarmDelaySeconds: (phone, seconds) => phone.device.setState({ alarmDelayMs: seconds * 1000 }),
  setProcessRunning: (phone, isRunning) => (isRunning ? phone.startProcess() : phone.killProcess()),
  setClock: (phone, time) => phone.update({ epochMs: Date.parse(time) }),
  // The scenario runner takes the snapshot; the phone is left as it is.
  takeSnapshot: () => undefined,
};

async function runNamedStep<Name extends keyof StepValues>(
  phone: FakePhone,
  name: Name,
  step: Partial<StepValues>,
): Promise<void> {
  await STEP_RUNNERS[name](phone, step[name] as StepValues[Name]);
}

export async function runStep(phone: FakePhone, step: Step): Promise<void> {
  for (const name of Object.keys(step) as (keyof StepValues)[])
    await runNamedStep(phone, name, step);
}

export async function runSteps(phone: FakePhone, steps: Step[]): Promise<void> {
  for (const step of steps) await runStep(phone, step);
}
