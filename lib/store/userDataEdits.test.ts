import { PRESETS } from '@/constants/presets';
import { createPlace, createSchedule, MAPS_APP } from '@/dev/testing/phoneHelpers';

import { getRule, selectActiveProfile } from './selectors';
import {
  deleteSchedule,
  restoreSchedule,
  savePlace,
  saveRules,
  saveSchedule,
  setAppMode,
} from './userDataEdits';
import { INITIAL_USER_DATA } from './userDataFormats';

const INTERVAL = createSchedule('interval');
const DAYTIME_INTERVAL = createSchedule('interval', { startTime: '07:00', endTime: '23:00' });

function withSchedule(schedule, data = INITIAL_USER_DATA, components = ['wifi']) {
  return { ...data, ...saveSchedule(data, schedule, components) };
}

function withoutSchedule(data, scheduleId) {
  return { ...data, ...deleteSchedule(data, scheduleId) };
}

function getActiveRule(data, component = 'wifi') {
  return getRule(selectActiveProfile(data).rules, component);
}

describe('saveSchedule', () => {
  it('copies the active preset into Custom', () => {
    const settings = { ...INITIAL_USER_DATA.settings, activeProfileId: 'extreme' };
    const data = withSchedule(createSchedule('night'), { ...INITIAL_USER_DATA, settings });
    expect(data.settings.activeProfileId).toBe('custom');
    expect(getActiveRule(data, 'cpu')).toEqual(getRule(PRESETS.extreme.rules, 'cpu'));
  });

  it('keeps the preset active when no link changes', () => {
    expect(withSchedule(INTERVAL, INITIAL_USER_DATA, []).settings.activeProfileId).toBe('default');
  });

  it('makes a new interval turn its components off with the screen', () => {
    expect(getActiveRule(withSchedule(INTERVAL)).screenOffAction).toBe('disable');
  });

  it('enables the rule of a component that it links', () => {
    const data = withSchedule(createSchedule('night'), INITIAL_USER_DATA, ['bluetooth']);
    expect(getActiveRule(data, 'bluetooth').enabled).toBe(true);
  });

  it('replaces the built-in interval with one that covers the whole week', () => {
    expect(getActiveRule(withSchedule(INTERVAL)).scheduleIds).toEqual(['interval']);
  });

  it('keeps the built-in interval beside one that does not', () => {
    expect(getActiveRule(withSchedule(DAYTIME_INTERVAL)).scheduleIds).toEqual([
      'built-in-15',
      'interval',
    ]);
  });

  it.each([
    ['is shortened to part of the day', DAYTIME_INTERVAL, ['wifi']],
    ['becomes a night window', createSchedule('night', { id: 'interval' }), ['wifi']],
    ['no longer applies to the component', INTERVAL, ['mobileData']],
  ])(
    'links the built-in interval again when a whole-week interval %s',
    (_name, schedule, components) => {
      const data = withSchedule(schedule, withSchedule(INTERVAL), components);
      expect(getActiveRule(data).scheduleIds).toContain('built-in-15');
    },
  );

  it('keeps the syncs of an inactive Custom profile whose interval becomes a night window', () => {
    const presetData = { ...withSchedule(INTERVAL), settings: INITIAL_USER_DATA.settings };
    const data = withSchedule(createSchedule('night', { id: 'interval' }), presetData, []);
    expect(getRule(data.profiles[0].rules, 'wifi').scheduleIds).toContain('built-in-15');
  });

  it('refuses an interval shorter than its sync', () => {
    const schedule = createSchedule('interval', { intervalMinutes: 5, syncSeconds: 600 });
    expect(() => withSchedule(schedule)).toThrow("can't be shorter than the sync");
  });

  it('refuses a 51st schedule', () => {
    const schedules = Array.from({ length: 50 }, (_, index) =>
      createSchedule('peak', { id: `peak-${index}` }),
    );
    expect(() => withSchedule(INTERVAL, { ...INITIAL_USER_DATA, schedules })).toThrow('up to 50');
  });
});

describe('a second night window', () => {
  function addSecondNight(firstDays, startTime, endTime, days) {
    const data = withSchedule(createSchedule('night', { days: firstDays }));
    return withSchedule(createSchedule('night', { id: 'second', startTime, endTime, days }), data);
  }

  it.each([
    ['on the same evening', [1], '22:00', '23:30', [1]],
    ['across midnight', [1], '06:00', '08:00', [2]],
    ["across the week's end", [6], '06:00', '08:00', [0]],
  ])('is refused when it overlaps %s', (_name, ...parameters) => {
    expect(() => addSecondNight(...parameters)).toThrow(
      'overlaps your night schedule 23:00 – 07:00',
    );
  });

  it.each([
    ['only touches the first', [1], '07:00', '23:00', [1, 2]],
    ['has the same hours on another day', [1], '23:00', '07:00', [2]],
  ])('is accepted when it %s', (_name, ...parameters) => {
    expect(addSecondNight(...parameters).schedules).toHaveLength(2);
  });
});

describe('deleteSchedule', () => {
  it('gives a rule that loses its last interval the built-in one', () => {
    expect(getActiveRule(withoutSchedule(withSchedule(INTERVAL), 'interval')).scheduleIds).toEqual([
      'built-in-15',
    ]);
  });

  it('is undone exactly by restoreSchedule', () => {
    const dataBefore = withSchedule(createSchedule('night'), withSchedule(INTERVAL));
    const data = withoutSchedule(dataBefore, 'interval');
    expect({ ...data, ...restoreSchedule(data, dataBefore, 'interval') }).toEqual(dataBefore);
  });

  it('is undone without losing a schedule that was added since', () => {
    const dataBefore = withSchedule(INTERVAL);
    const data = withSchedule(createSchedule('night'), withoutSchedule(dataBefore, 'interval'));
    const restoredData = { ...data, ...restoreSchedule(data, dataBefore, 'interval') };
    expect(getActiveRule(restoredData).scheduleIds).toEqual(
      expect.arrayContaining(['night', 'interval']),
    );
  });
});

it('refuses rules with a threshold outside 5 to 50', () => {
  const rules = PRESETS.default.rules.map((rule) => ({ ...rule, lowBatteryThreshold: 51 }));
  expect(() => saveRules(INITIAL_USER_DATA, rules)).toThrow('from 5 to 50');
});

it('trims the name of a place', () => {
  expect(savePlace(INITIAL_USER_DATA, createPlace('home', { name: ' Home ' })).places[0].name).toBe(
    'Home',
  );
});

it('refuses a 101st place', () => {
  const places = Array.from({ length: 100 }, (_, index) => createPlace(`place-${index}`));
  expect(() => savePlace({ ...INITIAL_USER_DATA, places }, createPlace('home'))).toThrow(
    'more than 100',
  );
});

it('removes the rule of an app that follows the profile again', () => {
  const data = { ...INITIAL_USER_DATA, appRules: [{ ...MAPS_APP, mode: 'block' }] };
  expect(setAppMode(data, MAPS_APP, 'ask').appRules).toEqual([]);
});
