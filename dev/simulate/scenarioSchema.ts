import { z } from 'zod';

import { appRuleSchema, promptAnswerSchema } from '@/types/appRule';
import { componentSchema, radioStateSchema } from '@/types/component';
import { extrasSchema } from '@/types/extras';
import { placeSchema } from '@/types/place';
import { componentRuleSchema, profileIdSchema } from '@/types/profile';
import { scheduleSchema } from '@/types/schedule';
import { tierSchema } from '@/types/settings';

import {
  COMMAND_MODES,
  INHIBITOR_NAMES,
  NETWORK_MASK_UP_TO_4G,
  NETWORK_MASK_UP_TO_5G,
} from '../deviceState';

const MAX_SECONDS = 366 * 24 * 60 * 60;
const MAX_INITIAL_LOG_EVENT_COUNT = 100_000;

const percentSchema = z.int().min(0).max(100);
const secondsSchema = z.number().min(0).max(MAX_SECONDS);
const timeSchema = z.iso.datetime({ offset: true });
const levelSchema = z.enum(['normal', 'lowered']);

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const componentStatesSchema = z
  .strictObject({
    mobileData: radioStateSchema,
    wifi: radioStateSchema,
    bluetooth: radioStateSchema,
    network2g3g: levelSchema.transform((level) =>
      level === 'normal' ? NETWORK_MASK_UP_TO_5G : NETWORK_MASK_UP_TO_4G,
    ),
    cpu: levelSchema.transform((level): number => (level === 'normal' ? 100 : 60)),
    brightness: percentSchema.transform((level) => ({ level, isAdaptive: false })),
  })
  .partial();

const givenSchema = z
  .strictObject({
    startAt: timeSchema,
    timeZone: z.string().refine(isTimeZone, 'Expected an IANA time zone such as Europe/Berlin'),
    batteryPct: percentSchema,
    components: componentStatesSchema,
    tier: tierSchema,
    profileId: profileIdSchema,
    trainingMode: z.boolean(),
    rules: z.partialRecord(componentSchema, componentRuleSchema.partial().strict()),
    schedules: z.array(scheduleSchema),
    places: z.array(placeSchema),
    appRules: z.array(appRuleSchema),
    extras: extrasSchema.partial().strict(),
    logEventCount: z.int().min(0).max(MAX_INITIAL_LOG_EVENT_COUNT),
  })
  .partial();

const stepValuesSchema = z.strictObject({
  advanceSeconds: secondsSchema,
  setScreenState: z.enum(['off', 'locked', 'unlocked']),
  setBatteryPct: percentSchema,
  setCharging: z.boolean(),
  applyManualChange: componentStatesSchema,
  setInhibitors: z.partialRecord(z.enum(INHIBITOR_NAMES), z.boolean()),
  setAirplaneMode: z.boolean(),
  setWifiNetwork: z.string().nullable(),
  enterPlace: z.string(),
  exitPlace: z.string(),
  setLocationPermission: z.boolean(),
  setForegroundApp: z.string().min(1).nullable(),
  answerPrompt: promptAnswerSchema,
  setEngineEnabled: z.boolean(),
  applyProfile: profileIdSchema,
  setTier: tierSchema,
  saveSchedule: scheduleSchema,
  setCommandMode: z.partialRecord(componentSchema, z.enum(COMMAND_MODES)),
  setCommandLatencySeconds: secondsSchema,
  setAlarmDelaySeconds: secondsSchema,
  setProcessRunning: z.boolean(),
  setClock: timeSchema,
  takeSnapshot: z.literal(true),
});
export type StepValues = z.infer<typeof stepValuesSchema>;

const stepSchema = stepValuesSchema
  .partial()
  .refine((step) => Object.keys(step).length === 1, 'A step must have exactly one key');
export type Step = z.infer<typeof stepSchema>;

const scenarioSchema = z.strictObject({
  name: z.string(),
  given: givenSchema.default({}),
  steps: z.array(stepSchema),
});
export type Scenario = z.infer<typeof scenarioSchema>;

/** A fault in the scenario file, as opposed to one in the app. */
export class ScenarioError extends Error {}

function describePath(path: PropertyKey[]): string {
  const [field, index, ...rest] = path.map(String);
  const parts = field === 'steps' && index ? [`step ${index}`, rest.join('.')] : [path.join('.')];
  return parts
    .filter(Boolean)
    .map((part) => `, ${part}`)
    .join('');
}

/** Throws a `ScenarioError` that names the scenario and the step, counted from 0. */
export function parseScenarios(data: unknown): Scenario[] {
  if (!Array.isArray(data)) throw new ScenarioError('The file must hold a JSON array of scenarios');
  return data.map((item: unknown, index) => {
    const result = scenarioSchema.safeParse(item);
    if (result.success) return result.data;
    const name = z.object({ name: z.string() }).safeParse(item).data?.name;
    const label = name === undefined ? `Scenario ${index}` : `Scenario "${name}"`;
    const lines = result.error.issues.map(
      ({ path, message }) => `${label}${describePath(path)}: ${message}`,
    );
    throw new ScenarioError(lines.join('\n'));
  });
}
