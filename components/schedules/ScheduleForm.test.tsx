import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { DEFAULT_INTERVAL } from '@/constants/presets';
import { getAppState } from '@/dev/testing/phoneHelpers';
import { renderApp } from '@/dev/testing/renderApp';
import { pressControl, typeText } from '@/dev/testing/userEvents';
import { listLinkedComponents } from '@/lib/schedules/scheduleUsage';
import { selectActiveProfile } from '@/lib/store/selectors';
import type { Schedule } from '@/types/schedule';

const NIGHT: Schedule = {
  ...DEFAULT_INTERVAL,
  id: 'night',
  type: 'night',
  startTime: '22:00',
  endTime: '06:00',
  days: [1, 2, 3, 4, 5],
};

describe('a new schedule', () => {
  it('is saved with its numbers read as meant', async () => {
    const phone = await renderApp('/schedule');

    await typeText('Every', ' 045 ');
    await typeText('Stay on for', '९०');
    await pressControl('button', 'Save');

    expect(getAppState(phone).schedules).toMatchObject([{ intervalMinutes: 45, syncSeconds: 90 }]);
  });

  it('is linked to the components under "Applies to"', async () => {
    const phone = await renderApp('/schedule');

    await pressControl('checkbox', 'WiFi');
    await pressControl('checkbox', 'Bluetooth');
    await pressControl('button', 'Save');

    const state = getAppState(phone);
    expect(listLinkedComponents(selectActiveProfile(state).rules, state.schedules[0]!.id)).toEqual([
      'mobileData',
      'bluetooth',
    ]);
  });

  it('gets its own ID while the clock stands still', async () => {
    const phone = await renderApp('/schedule');
    await pressControl('button', 'Save');

    await act(async () => router.navigate('/schedule'));
    await pressControl('button', 'Save');

    expect(getAppState(phone).schedules).toHaveLength(2);
  });

  it('keeps a picked time when the type changes', async () => {
    const phone = await renderApp('/schedule');
    fireEvent.press(screen.getByRole('button', { name: 'From, 00:00' }));
    await act(async () => phone.app.deviceUi.answerTimePicker('06:30'));

    await pressControl('radio', 'Peak');

    expect(screen.getByRole('button', { name: 'From, 06:30' })).toBeOnTheScreen();
  });

  it('says what the save does to the rules', async () => {
    await renderApp('/schedule');

    expect(
      screen.getByText('“When screen off” changes to “Turn off” for mobile data and WiFi.'),
    ).toBeOnTheScreen();
  });

  it('waits for a confirmation before it replaces saved Custom rules', async () => {
    const phone = await renderApp('/', { rules: { wifi: { lowBatteryThreshold: 30 } } });
    await act(() => phone.runAction((actions) => actions.applyProfile('extreme')));
    await act(async () => router.navigate('/schedule'));

    await pressControl('button', 'Save');
    expect(getAppState(phone).schedules).toEqual([]);

    await pressControl('button', 'Replace');
    expect(getAppState(phone).schedules).toHaveLength(1);
  });

  it('asks before Close discards edits', async () => {
    await renderApp('/schedule');

    await typeText('Every', '20');
    await pressControl('button', 'Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a refused schedule', () => {
  it.each(['1.5', '-3', 'abc', '', '4', '721'])(
    'names the range for an interval of "%s"',
    async (text) => {
      await renderApp('/schedule');

      await typeText('Every', text);
      await pressControl('button', 'Save');

      expect(screen.getByRole('alert')).toHaveTextContent(
        'Enter a whole number from 5 to 720 minutes.',
      );
    },
  );

  it("loses the interval's error when the sync is shortened", async () => {
    await renderApp('/schedule');
    await typeText('Every', '5');
    await typeText('Stay on for', '600');
    await pressControl('button', 'Save');
    expect(screen.getByRole('alert')).toHaveTextContent(
      "The interval can't be shorter than the sync.",
    );

    await typeText('Stay on for', '300');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('is saved once its type hides the invalid number', async () => {
    const phone = await renderApp('/schedule');
    await typeText('Every', 'abc');
    await pressControl('button', 'Save');

    await pressControl('radio', 'Night');
    await pressControl('button', 'Save');

    expect(getAppState(phone).schedules).toMatchObject([{ type: 'night', startTime: '23:00' }]);
  });

  it('asks for a day', async () => {
    await renderApp('/schedule');
    await pressControl('radio', 'Weekends');

    await pressControl('checkbox', 'Saturday');
    await pressControl('checkbox', 'Sunday');
    await pressControl('button', 'Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one day.');
  });

  it("names the overlapping night in the phone's time format", async () => {
    await renderApp('/schedule', { schedules: [NIGHT], device: { is24HourFormat: false } });

    await pressControl('radio', 'Night');
    await pressControl('button', 'Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'This overlaps your night schedule 10:00 PM – 6:00 AM (Weekdays).',
    );
  });

  it('names the limit of 50', async () => {
    const schedules = Array.from({ length: 50 }, (_, index) => ({
      ...DEFAULT_INTERVAL,
      id: `interval-${index}`,
    }));
    await renderApp('/schedule', { schedules });

    await pressControl('button', 'Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/^You can have up to 50 schedules/);
  });
});

describe('an existing schedule', () => {
  it('is replaced by its edit, and leaves a preset that does not use it active', async () => {
    const phone = await renderApp('/schedule?id=night', { schedules: [NIGHT] });

    await pressControl('checkbox', 'Sunday');
    await pressControl('button', 'Save');

    expect(getAppState(phone)).toMatchObject({
      schedules: [{ ...NIGHT, days: [0, 1, 2, 3, 4, 5] }],
      settings: { activeProfileId: 'default' },
    });
  });

  it('changes no rule when it is saved without an edit', async () => {
    const phone = await renderApp('/schedule?id=own', {
      schedules: [{ ...DEFAULT_INTERVAL, id: 'own' }],
      rules: { wifi: { scheduleIds: ['own', 'built-in-30'] } },
    });
    const { profiles } = getAppState(phone);

    await pressControl('button', 'Save');

    expect(getAppState(phone).profiles).toEqual(profiles);
  });

  it('is deleted by the button in the form, with undo', async () => {
    const phone = await renderApp('/schedule?id=night', { schedules: [NIGHT] });

    await pressControl('button', 'Delete schedule');

    expect(getAppState(phone).schedules).toEqual([]);
    expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  it.each(['unknown', 'built-in-15', 'a&id=b'])('is not found for id=%s', async (id) => {
    await renderApp(`/schedule?id=${id}`);

    await pressControl('button', 'See your schedules');

    expect(screen).toHavePathname('/schedules');
  });
});
