import { act, screen } from 'expo-router/testing-library';

import { renderApp } from '@/dev/testing/renderApp';
import { pressControl } from '@/dev/testing/userEvents';

const START_AT = new Date(2027, 2, 1, 0, 7).toISOString();

describe('Log', () => {
  it('has nothing to clear while it is empty', async () => {
    await renderApp('/log');

    expect(screen.getByText('No events yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Clear log' })).not.toBeOnTheScreen();
  });

  it('shows a new event with its reason, time and battery level', async () => {
    const phone = await renderApp('/log', { startAt: START_AT });

    await act(() => phone.setBatteryPct(12));

    const name = 'Mobile data off, low battery, 00:07, battery 12%';
    expect(screen.getByRole('listitem', { name })).toBeOnTheScreen();
  });

  it('follows the 12-hour setting', async () => {
    const device = { is24HourFormat: false };
    await renderApp('/log', { startAt: START_AT, logEventCount: 1, device });

    expect(screen.getByText('12:02 AM')).toBeOnTheScreen();
  });

  it('groups events by day', async () => {
    await renderApp('/log', { startAt: START_AT, logEventCount: 2 });

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  });

  it('filters by component', async () => {
    await renderApp('/log', { batteryPct: 12 });

    await pressControl('radio', 'WiFi');

    expect(screen.getByRole('listitem')).toHaveAccessibleName(/^WiFi off/);
  });

  it('offers all events again when a filter matches none', async () => {
    await renderApp('/log', { logEventCount: 2 });
    await pressControl('radio', 'CPU');
    expect(screen.getByText('No CPU events')).toBeOnTheScreen();

    await pressControl('button', 'Show all events');

    expect(screen.getAllByRole('listitem')).toHaveLength(2);
  });

  it('keeps the events when clearing is cancelled', async () => {
    await renderApp('/log', { logEventCount: 2 });
    await pressControl('button', 'Clear log');

    await pressControl('button', 'Cancel');

    expect(screen.getAllByRole('listitem')).toHaveLength(2);
  });

  it('clears the events once confirmed', async () => {
    await renderApp('/log', { logEventCount: 2 });
    await pressControl('button', 'Clear log');

    await pressControl('button', 'Clear');

    expect(screen.getByText('No events yet')).toBeOnTheScreen();
  });
});
