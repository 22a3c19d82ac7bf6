import { isEqual } from 'es-toolkit/predicate';
import * as fc from 'fast-check';

import { isRadio, COMPONENTS, type Component, type ComponentStates } from '@/types/component';

import { INHIBITOR_NAMES, NETWORK_MASK_UP_TO_4G, NETWORK_MASK_UP_TO_5G } from '../deviceState';
import type { FakePhone } from '../FakePhone';
import { startPhone, type PhoneSetup } from '../phoneSetup';
import { runStep } from '../simulate/runStep';
import type { Step } from '../simulate/scenarioSchema';
import {
  createPlace,
  createSchedule,
  getComponents,
  getDevice,
  getSummary,
  MAPS_APP,
} from './phoneHelpers';

const SCHEDULES = [
  createSchedule('interval', { intervalMinutes: 5, startTime: '12:10', endTime: '15:00' }),
  createSchedule('night', { startTime: '12:30', endTime: '13:30' }),
  createSchedule('peak', { startTime: '13:00', endTime: '14:00' }),
];
const AIRPLANE_MODE_SETTLE_MS = 15_000;

const ruleArbitrary = fc.record({
  enabled: fc.constantFrom(true, true, false),
  screenOffAction: fc.constantFrom('disable' as const, 'none' as const),
  scheduleIds: fc.subarray(['built-in-15', 'interval', 'night', 'peak']),
});

const setupArbitrary: fc.Arbitrary<PhoneSetup> = fc.record({
  profileId: fc.constantFrom('balanced' as const, 'aggressive' as const),
  tier: fc.constant('ultimate' as const),
  schedules: fc.constant(SCHEDULES),
  // Entering an "on" place is the user's request to turn WiFi on, so this one is an "off" place.
  places: fc.constant([createPlace('gym', { wifiInside: 'off' })]),
  appRules: fc.constant([
    { ...MAPS_APP, mode: 'allow' as const },
    { packageId: 'com.example.puzzle', label: 'Puzzle', mode: 'block' as const },
  ]),
  rules: fc.record(Object.fromEntries(COMPONENTS.map((component) => [component, ruleArbitrary]))),
  extras: fc.record({
    brightnessMode: fc.constantFrom('off' as const, 'batteryLevel' as const),
    cpuIdleCapPct: fc.constantFrom(null, 70),
    bluetoothAutoOffMinutes: fc.constantFrom(null, 1),
  }),
  components: fc.record({ wifi: fc.constantFrom('on' as const, 'off' as const) }),
  device: fc.record({ commandLatencyMs: fc.constantFrom(0, 3000, 45_000) }),
});

const radioStateArbitrary = fc.constantFrom('on' as const, 'off' as const);
const manualChangeArbitrary = fc.oneof(
  fc.record({ mobileData: radioStateArbitrary }),
  fc.record({ wifi: radioStateArbitrary }),
  fc.record({ bluetooth: radioStateArbitrary }),
  fc.record({ network2g3g: fc.constantFrom(NETWORK_MASK_UP_TO_5G, NETWORK_MASK_UP_TO_4G) }),
  fc.record({ cpu: fc.constantFrom(100, 80) }),
  fc.record({
    brightness: fc.record({ level: fc.constantFrom(90, 55, 12), isAdaptive: fc.constant(false) }),
  }),
);

const stepArbitrary: fc.Arbitrary<Step> = fc.oneof(
  {
    weight: 8,
    arbitrary: fc.record({ advanceSeconds: fc.constantFrom(2, 29, 31, 61, 290, 905, 2000) }),
  },
  {
    weight: 6,
    arbitrary: fc.record({ setScreenState: fc.constantFrom('off', 'off', 'locked', 'unlocked') }),
  },
  { weight: 4, arbitrary: fc.record({ applyManualChange: manualChangeArbitrary }) },
  { weight: 2, arbitrary: fc.record({ setBatteryPct: fc.constantFrom(10, 22, 28, 45, 90) }) },
  { weight: 2, arbitrary: fc.record({ setProcessRunning: fc.constantFrom(true, true, false) }) },
  fc.record({ setCharging: fc.constantFrom(false, false, true) }),
  fc.record({ setEngineEnabled: fc.constantFrom(true, true, false) }),
  fc.record({ setAirplaneMode: fc.constantFrom(false, false, true) }),
  fc.record({ setWifiNetwork: fc.constantFrom('Home', null) }),
  fc.record({ setForegroundApp: fc.constantFrom(null, MAPS_APP.packageId, 'com.example.puzzle') }),
  fc.record({ applyProfile: fc.constantFrom('default', 'extreme', 'custom') }),
  fc.constantFrom<Step>({ enterPlace: 'gym' }, { exitPlace: 'gym' }),
  fc
    .tuple(fc.constantFrom(...INHIBITOR_NAMES), fc.boolean())
    .map(([name, isOn]) => ({ setInhibitors: { [name]: isOn } })),
);

export const usageArbitrary = fc.record({
  setup: setupArbitrary,
  steps: fc.array(stepArbitrary, { minLength: 20, maxLength: 80, size: 'max' }),
});

/** Runs steps on a phone, and keeps its own account of what the user chose, apart from the engine. */
export class UserModel {
  readonly lastChoices: ComponentStates;
  /** The components under an override, each with whether the screen has been off since. */
  readonly overrides = new Map<Component, boolean>();
  readonly manualChangeCounts = new Map<Component, number>();
  /** Components that changed while no process ran. */
  private readonly unseenComponents = new Set<Component>();
  private airplaneModeEndsAt = 0;

  private constructor(
    readonly phone: FakePhone,
    initialStates: ComponentStates,
  ) {
    this.lastChoices = { ...initialStates };
  }

  static async start(setup: PhoneSetup) {
    const phone = await startPhone(setup);
    return new UserModel(phone, getComponents(phone));
  }

  async run(step: Step) {
    if (this.isAmbiguous(step)) return;
    const before = getDevice(this.phone);
    if (step.applyManualChange) this.recordManualChange(step.applyManualChange);
    if (step.setScreenState === 'unlocked') this.endCompletedOverrides();
    await runStep(this.phone, step);

    const device = getDevice(this.phone);
    if (device.screen === 'off')
      for (const component of this.overrides.keys()) this.overrides.set(component, true);
    if (device.radiosBeforeAirplaneMode) {
      this.airplaneModeEndsAt = Infinity;
    } else if (before.radiosBeforeAirplaneMode) {
      this.airplaneModeEndsAt = device.uptimeMs + AIRPLANE_MODE_SETTLE_MS;
    }
    if (device.isProcessRunning) this.unseenComponents.clear();
    else
      for (const { command } of before.delayedChanges) this.unseenComponents.add(command.component);
  }

  /** True for a step whose author no observer of snapshots could tell, or that needs a process. */
  private isAmbiguous(step: Step) {
    const { isProcessRunning, delayedChanges, uptimeMs, components } = getDevice(this.phone);
    const isInAirplaneMode = uptimeMs <= this.airplaneModeEndsAt;
    if (step.setAirplaneMode !== undefined) return !isProcessRunning || delayedChanges.length > 0;
    if (step.setProcessRunning === false) return isInAirplaneMode;
    if (step.applyProfile || step.setEngineEnabled !== undefined) return !isProcessRunning;
    return (Object.entries(step.applyManualChange ?? {}) as [Component, unknown][]).some(
      ([component, state]) =>
        isEqual(components[component], state) ||
        this.unseenComponents.has(component) ||
        delayedChanges.some(({ command }) => command.component === component) ||
        (isInAirplaneMode && (isRadio(component) || component === 'network2g3g')),
    );
  }

  private recordManualChange(changes: Partial<ComponentStates>) {
    Object.assign(this.lastChoices, changes);
    for (const component of Object.keys(changes) as Component[]) {
      this.manualChangeCounts.set(component, (this.manualChangeCounts.get(component) ?? 0) + 1);
      if (getSummary(this.phone).components[component].isManaged)
        this.overrides.set(component, false);
      if (!getDevice(this.phone).isProcessRunning) this.unseenComponents.add(component);
    }
  }

  private endCompletedOverrides() {
    for (const [component, hasScreenBeenOff] of this.overrides) {
      if (hasScreenBeenOff) this.overrides.delete(component);
    }
  }
}
