import { startPhone } from '@/dev/phoneSetup';
import { readLog } from '@/dev/readLog';
import { checkEveryKill, recordKillsOfDay } from '@/dev/testing/processKills';
import { startSavingPhone, turnScreenOff } from '@/dev/testing/phoneHelpers';

describe('a kill at each write and command of a simulated day', () => {
  let outcomes;
  beforeAll(async () => {
    outcomes = await recordKillsOfDay();
  }, 600_000);

  it('is tried more than a thousand times', () => {
    expect(outcomes.length).toBeGreaterThan(1000);
  });

  it('leaves no radio off once the phone charges', () => {
    expect(outcomes.filter((outcome) => outcome.offRadios.length > 0)).toEqual([]);
  });

  it('forgets no override', () => {
    const overriddenOutcomes = outcomes.filter((outcome) => outcome.hadOverride);
    expect(new Set(overriddenOutcomes.map((outcome) => outcome.hasOverride))).toEqual(
      new Set([true]),
    );
  });

  it('loses and doubles no log event', () => {
    expect(outcomes.map((outcome) => outcome.loggedSwitchCounts)).toEqual(
      outcomes.map((outcome) => outcome.switchCounts),
    );
  });
});

it('logs a manual change once, wherever a kill interrupts its pass', () =>
  checkEveryKill({
    arrange: () => startSavingPhone(),
    act: (phone) => phone.applyManualChange({ wifi: 'on' }),
    assert: async (phone) =>
      expect((await readLog(phone)).filter((event) => event.reason === 'manual')).toHaveLength(1),
  }));

it('keeps a cleared log cleared, once the first write of the clear is made', () =>
  checkEveryKill({
    arrange: async () => {
      const phone = await startPhone({ profileId: 'balanced', logEventCount: 100 });
      await turnScreenOff(phone);
      return phone;
    },
    act: (phone) => phone.runAction((actions) => actions.clearLog()),
    assert: async (phone, killIndex) =>
      expect(await readLog(phone)).toHaveLength(killIndex === 0 ? 101 : 0),
  }));
