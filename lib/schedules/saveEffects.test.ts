import { DEFAULT_INTERVAL, INITIAL_CUSTOM_PROFILE, PRESETS } from '@/constants/presets';
import type { Schedule } from '@/types/schedule';

import { getSaveEffects } from './saveEffects';

const INTERVAL: Schedule = { ...DEFAULT_INTERVAL, id: 'own' };
const NIGHT: Schedule = { ...INTERVAL, type: 'night', startTime: '23:00', endTime: '07:00' };

describe('getSaveEffects', () => {
  it('says that a preset is copied', () => {
    expect(getSaveEffects(PRESETS.balanced, NIGHT, ['wifi'], [])).toEqual({
      isPresetCopied: true,
      descriptions: ['Balanced is copied into Custom, which becomes active.'],
    });
  });

  it('leaves a preset alone for a schedule without components', () => {
    expect(getSaveEffects(PRESETS.balanced, NIGHT, [], [])).toEqual({
      isPresetCopied: false,
      descriptions: [],
    });
  });

  it('names a rule that is enabled, with its threshold', () => {
    expect(getSaveEffects(INITIAL_CUSTOM_PROFILE, NIGHT, ['bluetooth'], []).descriptions).toEqual([
      'The Bluetooth rule is switched on. It also acts at 15% battery.',
    ]);
  });

  it('names only the components whose screen-off action changes', () => {
    const { descriptions } = getSaveEffects(PRESETS.balanced, INTERVAL, ['mobileData', 'wifi'], []);

    expect(descriptions).toContain('“When screen off” changes to “Turn off” for WiFi.');
  });

  it('says that a whole-week interval replaces the built-in one', () => {
    const { descriptions } = getSaveEffects(PRESETS.extreme, INTERVAL, ['wifi'], []);

    expect(descriptions).toContain('This replaces the built-in sync every 2 h.');
  });

  it('says that a shorter interval schedule runs beside the built-in one', () => {
    const { descriptions } = getSaveEffects(
      PRESETS.extreme,
      { ...INTERVAL, days: [1] },
      ['wifi'],
      [],
    );

    expect(descriptions).toContain('The built-in sync every 2 h keeps running too.');
  });

  it('says that a rule without its last interval gets the built-in one', () => {
    const rules = INITIAL_CUSTOM_PROFILE.rules.map((rule) =>
      rule.component === 'wifi' ? { ...rule, scheduleIds: [INTERVAL.id] } : rule,
    );

    const { descriptions } = getSaveEffects(
      { ...INITIAL_CUSTOM_PROFILE, rules },
      INTERVAL,
      [],
      [INTERVAL],
    );

    expect(descriptions).toEqual(['The built-in sync every 15 min starts for WiFi.']);
  });
});
