import { act, fireEvent, screen } from 'expo-router/testing-library';

import { DEFAULT_INTERVAL } from '@/constants/presets';
import { renderApp } from '@/dev/testing/renderApp';
import { pressButton } from '@/dev/testing/userEvents';
import type { Schedule } from '@/types/schedule';

const NIGHT: Schedule = {
  ...DEFAULT_INTERVAL,
  id: 'night',
  type: 'night',
  startTime: '22:00',
  endTime: '06:00',
  days: [2],
};
const LINKED_NIGHT = { schedules: [NIGHT], rules: { wifi: { scheduleIds: [NIGHT.id] } } };

async function deleteNightWithTalkBack() {
  const row = screen.getByRole('button', { name: /^Night/ });
  await act(async () =>
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } }),
  );
  await screen.findByText('Schedule deleted');
}

describe('Schedules', () => {
  it('says what to add when there are none', async () => {
    await renderApp('/schedules');

    expect(screen.getByRole('heading', { name: 'No schedules yet' })).toBeOnTheScreen();
  });

  it('shows the built-in interval in use as read-only', async () => {
    await renderApp('/schedules', { profileId: 'extreme' });

    expect(screen.getByText('Every 2 h for 60 s')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Every 2 h/ })).toBeNull();
  });

  it('marks a schedule that the active profile does not use', async () => {
    await renderApp('/schedules', { schedules: [NIGHT], profileId: 'balanced' });

    expect(screen.getByText('Not used by Balanced')).toBeOnTheScreen();
  });

  it('opens the form of a schedule', async () => {
    await renderApp('/schedules', LINKED_NIGHT);

    await pressButton(/^Night/);

    expect(screen).toHavePathnameWithParams('/schedule?id=night');
  });

  it("describes the chosen day's strip for TalkBack", async () => {
    await renderApp('/schedules', LINKED_NIGHT);

    await pressButton('Next day');

    expect(
      screen.getByRole('img', { name: 'Tuesday: Every 15 min for 60 s, Night 22:00 – 06:00' }),
    ).toBeOnTheScreen();
  });

  it('brings a deleted schedule back with its links', async () => {
    await renderApp('/schedules', LINKED_NIGHT);
    await deleteNightWithTalkBack();
    expect(screen.getByText('No schedules yet')).toBeOnTheScreen();

    await pressButton('Undo');

    expect(screen.getByText('Tue · WiFi')).toBeOnTheScreen();
  });

  it('says why a deleted schedule no longer fits', async () => {
    const phone = await renderApp('/schedules', LINKED_NIGHT);
    await deleteNightWithTalkBack();
    await act(() =>
      phone.runAction((actions) => actions.saveSchedule({ ...NIGHT, id: 'other' }, [])),
    );

    await pressButton('Undo');

    expect(await screen.findByText(/^Couldn't bring it back\. This overlaps/)).toBeOnTheScreen();
  });

  it('disables Add at 50 schedules, and says why', async () => {
    const schedules = Array.from({ length: 50 }, (_, index) => ({
      ...DEFAULT_INTERVAL,
      id: `interval-${index}`,
    }));
    await renderApp('/schedules', { schedules });

    expect(screen.getByRole('button', { name: 'Add schedule' })).toBeDisabled();
    expect(screen.getByText(/^You can have up to 50 schedules/)).toBeOnTheScreen();
  });
});
