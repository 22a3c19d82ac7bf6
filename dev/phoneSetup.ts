import { INITIAL_CUSTOM_PROFILE } from '@/constants/presets';
import type { UserData } from '@/lib/store/appState';
import { ENGINE_FORMAT, OVERRIDES_FORMAT } from '@/lib/store/engineFormats';
import { BATTERY_HISTORY_FORMAT, createLogEvent, LOG_FORMAT } from '@/lib/store/historyFormats';
import { selectProfile } from '@/lib/store/selectors';
import { serializeDocument, type DocumentFormat } from '@/lib/store/StoredDocument';
import { INITIAL_USER_DATA, USER_DATA_FORMATS, USER_DATA_KEYS } from '@/lib/store/userDataFormats';
import type { KeyValueStorage } from '@/services/KeyValueStorage';
import type { Component, ComponentStates } from '@/types/component';
import type { Extras } from '@/types/extras';
import type { LogEvent } from '@/types/log';
import type { ComponentRule, ProfileId } from '@/types/profile';
import type { Tier } from '@/types/settings';

import { INITIAL_DEVICE_STATE, type DeviceState } from './deviceState';
import { FakePhone } from './FakePhone';

/** What is on a phone before the app starts. */
export interface PhoneSetup extends Partial<Pick<UserData, 'schedules' | 'places' | 'appRules'>> {
  /** An ISO time. */
  startAt?: string;
  batteryPct?: number;
  components?: Partial<ComponentStates>;
  /** Any other device state. */
  device?: Partial<DeviceState>;
  tier?: Tier;
  profileId?: ProfileId;
  trainingMode?: boolean;
  /** Defaults to true. */
  onboardingDone?: boolean;
  /** Merged over the rules of `profileId`, and stored as the active Custom profile. */
  rules?: Partial<Record<Component, Partial<ComponentRule>>>;
  extras?: Partial<Extras>;
  /** The number of old events in the log. */
  logEventCount?: number;
}

const OLD_EVENT_SPACING_MS = 5 * 60 * 1000;

function createUserData(setup: PhoneSetup): UserData {
  const { rules, profileId = 'default' } = setup;
  const customRules = selectProfile(INITIAL_USER_DATA, profileId).rules.map((rule) => ({
    ...rule,
    ...rules?.[rule.component],
  }));
  return {
    ...INITIAL_USER_DATA,
    settings: {
      ...INITIAL_USER_DATA.settings,
      activeProfileId: rules ? 'custom' : profileId,
      tier: setup.tier ?? 'free',
      trainingMode: setup.trainingMode ?? false,
      onboardingDone: setup.onboardingDone ?? true,
    },
    profiles: rules ? [{ ...INITIAL_CUSTOM_PROFILE, rules: customRules }] : [],
    schedules: setup.schedules ?? [],
    places: setup.places ?? [],
    appRules: setup.appRules ?? [],
    extras: { ...INITIAL_USER_DATA.extras, ...setup.extras },
  };
}

/** Their reasons are rare ones, so that a scenario can tell its own events from them. */
function createOldLogEvents(eventCount: number, endEpochMs: number): LogEvent[] {
  return Array.from({ length: eventCount }, (_, index) => {
    const at = new Date(endEpochMs - (eventCount - index) * OLD_EVENT_SPACING_MS).toISOString();
    const change =
      index % 2 === 0
        ? ({ action: 'off', reason: 'device disconnected' } as const)
        : ({ action: 'restored', reason: 'device connected' } as const);
    return createLogEvent({ at, component: 'bluetooth', ...change, batteryPct: 50 }, index);
  });
}

function writeDocument<Value>(
  disk: KeyValueStorage,
  format: DocumentFormat<Value>,
  value: Value,
): Promise<void> {
  return disk.setItem(format.key, serializeDocument(format, value));
}

function writeUserDocument<Key extends keyof UserData>(
  disk: KeyValueStorage,
  data: UserData,
  key: Key,
): Promise<void> {
  return writeDocument<UserData[Key]>(disk, USER_DATA_FORMATS[key], data[key]);
}

/** Replaces everything on `phone` with `setup`, and starts the app. */
export async function resetPhone(phone: FakePhone, setup: PhoneSetup): Promise<void> {
  const { disk, device } = phone;
  const epochMs = setup.startAt ? Date.parse(setup.startAt) : INITIAL_DEVICE_STATE.epochMs;
  phone.killProcess();
  device.setState({
    ...INITIAL_DEVICE_STATE,
    epochMs,
    batteryPct: setup.batteryPct ?? INITIAL_DEVICE_STATE.batteryPct,
    components: { ...INITIAL_DEVICE_STATE.components, ...setup.components },
    ownedTier: setup.tier ?? 'free',
    ...setup.device,
  });

  const userData = createUserData(setup);
  await Promise.all([
    ...USER_DATA_KEYS.map((key) => writeUserDocument(disk, userData, key)),
    writeDocument(disk, LOG_FORMAT, createOldLogEvents(setup.logEventCount ?? 0, epochMs)),
    ...[ENGINE_FORMAT, OVERRIDES_FORMAT, BATTERY_HISTORY_FORMAT].map(({ key }) =>
      disk.removeItem(key),
    ),
  ]);
  await phone.startProcess();
}

/** Returns a new phone with in-memory storage, on which the app has run its first pass. */
export async function startPhone(setup: PhoneSetup = {}): Promise<FakePhone> {
  const phone = new FakePhone();
  await resetPhone(phone, setup);
  return phone;
}
