import { appRuleSchema } from '@/types/appRule';
import { extrasSchema } from '@/types/extras';
import { placeSchema } from '@/types/place';
import { profileSchema } from '@/types/profile';
import { scheduleSchema } from '@/types/schedule';
import { settingsSchema } from '@/types/settings';
import { widgetConfigSchema } from '@/types/widget';

import type { UserData } from './appState';
import { createListFormat, createObjectFormat } from './formatBuilders';
import type { DocumentFormat } from './StoredDocument';

/** In write order: a kill between two writes never leaves a reference to an unwritten new record. */
export const USER_DATA_KEYS = [
  'schedules',
  'profiles',
  'places',
  'appRules',
  'extras',
  'widget',
  'settings',
] as const satisfies (keyof UserData)[];

export const USER_DATA_FORMATS: { [Key in keyof UserData]: DocumentFormat<UserData[Key]> } = {
  schedules: createListFormat('schedules', scheduleSchema, (schedule) => schedule.id),
  profiles: createListFormat('profiles', profileSchema, (profile) => profile.id),
  places: createListFormat('places', placeSchema, (place) => place.id),
  appRules: createListFormat('appRules', appRuleSchema, (rule) => rule.packageId),
  extras: createObjectFormat('extras', extrasSchema, {
    brightnessMode: 'off',
    brightnessStartTime: '22:00',
    brightnessEndTime: '07:00',
    cpuIdleCapPct: null,
    bluetoothAutoOffMinutes: null,
    bluetoothReconnect: true,
  }),
  widget: createObjectFormat('widget', widgetConfigSchema, {
    size: 'medium',
    showBattery: true,
    showProfile: true,
    showSwitch: true,
  }),
  settings: createObjectFormat('settings', settingsSchema, {
    engineEnabled: true,
    activeProfileId: 'default',
    tier: 'free',
    onboardingDone: false,
    trainingMode: false,
  }),
};

export const INITIAL_USER_DATA: UserData = {
  schedules: USER_DATA_FORMATS.schedules.initialValue,
  profiles: USER_DATA_FORMATS.profiles.initialValue,
  places: USER_DATA_FORMATS.places.initialValue,
  appRules: USER_DATA_FORMATS.appRules.initialValue,
  extras: USER_DATA_FORMATS.extras.initialValue,
  widget: USER_DATA_FORMATS.widget.initialValue,
  settings: USER_DATA_FORMATS.settings.initialValue,
};
