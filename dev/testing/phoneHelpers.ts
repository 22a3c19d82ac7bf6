import { ALL_DAYS } from '@/constants/presets';
import type { Component } from '@/types/component';
import type { Place } from '@/types/place';
import type { Schedule } from '@/types/schedule';

import type { FakePhone } from '../FakePhone';
import { startPhone, type PhoneSetup } from '../phoneSetup';
import { readLog } from '../readLog';

export const MAPS_APP = { packageId: 'com.example.maps', label: 'Maps' };

export function getDevice(phone: FakePhone) {
  return phone.device.getState();
}

export function getComponents(phone: FakePhone) {
  return getDevice(phone).components;
}

export function getAppState(phone: FakePhone) {
  return phone.app.runtime.store.getState();
}

export function getSummary(phone: FakePhone) {
  return getAppState(phone).engine!;
}

/** Returns the log of `component` as "action/reason" strings, oldest first. */
export async function readLogLines(phone: FakePhone, component: Component) {
  const events = (await readLog(phone)).filter((event) => event.component === component);
  return events.map(({ action, reason }) => `${action}/${reason}`);
}

/** Turns the screen off for longer than the screen-off delay. */
export async function turnScreenOff(phone: FakePhone, seconds = 120) {
  await phone.setScreenState('off');
  await phone.advanceSeconds(seconds);
}

/** Starts a phone on Aggressive, or as `setup` says, whose screen has been off for 2 minutes. */
export async function startSavingPhone(setup: PhoneSetup = {}) {
  const phone = await startPhone({ profileId: 'aggressive', ...setup });
  await turnScreenOff(phone);
  return phone;
}

/** An all-week schedule whose ID is its type. */
export function createSchedule(type: Schedule['type'], changes: Partial<Schedule> = {}): Schedule {
  const hours = {
    interval: { startTime: '00:00', endTime: '00:00' },
    night: { startTime: '23:00', endTime: '07:00' },
    peak: { startTime: '09:00', endTime: '13:00' },
  }[type];
  return {
    id: type,
    type,
    ...hours,
    intervalMinutes: 15,
    syncSeconds: 60,
    days: ALL_DAYS,
    ...changes,
  };
}

export function createPlace(id: string, changes: Partial<Place> = {}): Place {
  const position = { lat: 48.2, lng: 16.37, radiusM: 150 };
  return { id, name: id, ...position, wifiInside: 'on', keepEnabledNetworks: [], ...changes };
}

/** A setup in which mobile data turns off with the screen and is linked to `schedules` only. */
export function linkDataTo(...schedules: Schedule[]): PhoneSetup {
  const scheduleIds = schedules.map((schedule) => schedule.id);
  return { schedules, rules: { mobileData: { screenOffAction: 'disable', scheduleIds } } };
}
