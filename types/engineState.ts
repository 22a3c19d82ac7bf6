import { z } from 'zod';

import { installedAppSchema } from './appRule';
import { componentSchema, componentStateSchema, RADIOS } from './component';
import { inhibitorSchema, logActionSchema, reasonSchema } from './log';

/** A time on the clock of `Instant.uptimeMs`. A reboot invalidates it. */
const uptimeSchema = z.number();

export const manualOverrideSchema = z.object({
  component: componentSchema,
  setAt: z.iso.datetime(),
  /** Null while the override waits for the screen to go off and be unlocked. */
  until: z.iso.datetime().nullable(),
  /** `until` as an uptime, so that a clock change does not move it. */
  expiresAt: uptimeSchema.nullable(),
  hasScreenBeenOff: z.boolean(),
  /** Set by "Stay connected": the user asked the engine to make the change. */
  isRestoreRequested: z.boolean(),
});
export type ManualOverride = z.infer<typeof manualOverrideSchema>;

/** A component's target state, with the action and reason to log once it is reached. */
const targetSchema = z.object({
  state: componentStateSchema,
  action: logActionSchema,
  reason: reasonSchema,
});
export type Target = z.infer<typeof targetSchema>;

const componentRecordSchema = z.object({
  /** What the user last chose. Null, like `observedState`, until the component has been read. */
  baselineState: componentStateSchema.nullable(),
  /** The last stable state that a snapshot reported. */
  observedState: componentStateSchema.nullable(),
  wasManaged: z.boolean(),
  /** The one command that was sent and that no snapshot has confirmed. */
  pendingCommand: targetSchema
    .extend({
      sentAt: uptimeSchema,
      /** A kill or airplane mode intervened, so a timeout leads to a retry and not to a request. */
      wasInterrupted: z.boolean(),
    })
    .nullable(),
  /** The open "needs user" request. */
  userRequest: targetSchema.extend({ wasBlocked: z.boolean() }).nullable(),
  /** The reason of the rule that decided the previous pass, before inhibitors. */
  ruleReason: reasonSchema.nullable(),
  loggedInhibitor: inhibitorSchema.nullable(),
  isOnForSync: z.boolean(),
  /** The latest switch was a command, not the user's answer to a request. */
  wasSwitchedByCommand: z.boolean(),
  /** The threshold at which low battery began. Null while the battery is not low. */
  activeLowBatteryThreshold: z.int().nullable(),
});
export type ComponentRecord = z.infer<typeof componentRecordSchema>;

/** The part of the state that a reboot resets. Each null is a condition that does not hold. */
const timersSchema = z.object({
  screenOffAt: uptimeSchema.nullable(),
  savingStartedAt: uptimeSchema.nullable(),
  airplaneModeEndedAt: uptimeSchema.nullable(),
  wifiDisconnectedAt: uptimeSchema.nullable(),
  wifiOffCommandAt: uptimeSchema.nullable(),
  bluetoothDisconnectedAt: uptimeSchema.nullable(),
  cellServiceLostAt: uptimeSchema.nullable(),
  /** Start of each sync that an alarm is waiting for, by schedule ID. */
  plannedSyncStarts: z.record(z.string(), uptimeSchema),
  /** End of each planned sync that has opened, by schedule ID. */
  openSyncEnds: z.record(z.string(), uptimeSchema),
});
export type Timers = z.infer<typeof timersSchema>;

export const engineStateSchema = z.object({
  bootCount: z.int().nullable(),
  components: z.record(componentSchema, componentRecordSchema),
  overrides: z.array(manualOverrideSchema),
  timers: timersSchema,
  transferSample: z
    .object({ sampledAt: uptimeSchema, byteCount: z.number(), isActive: z.boolean() })
    .nullable(),
  wasUnlocked: z.boolean(),
  wasAirplaneModeOn: z.boolean(),
  wasBluetoothDeviceConnected: z.boolean(),
  insidePlaceIds: z.array(z.string()),
  /** Wall-clock time at which `insidePlaceIds` was established. Null without a position. */
  positionEpochMs: z.number().nullable(),
  /** One opening of an app, which ends when another app opens or the screen locks. */
  appSession: z
    .object({
      app: installedAppSchema,
      prompt: z.enum(['notShown', 'open', 'closed']),
      isConnectionGranted: z.boolean(),
    })
    .nullable(),
  isNetworkLoweringSuspended: z.boolean(),
  doesWifiOffEndPrivilege: z.boolean(),
  isLowBatteryNoticeOpen: z.boolean(),
  unexplainedOffRadios: z.array(z.enum(RADIOS)),
});
export type EngineState = z.infer<typeof engineStateSchema>;
