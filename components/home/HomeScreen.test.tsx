import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { NETWORK_MASK_UP_TO_4G } from '@/dev/deviceState';
import { renderApp } from '@/dev/testing/renderApp';
import { pressButton } from '@/dev/testing/userEvents';

describe('the summary', () => {
  it('shows the battery level, and no estimate before there is data', async () => {
    await renderApp('/', { batteryPct: 68 });

    expect(screen.getByRole('img', { name: 'Battery 68%' })).toBeOnTheScreen();
    expect(screen.getByText('Estimating…')).toBeOnTheScreen();
  });

  it('estimates the time left from the recorded drain', async () => {
    const phone = await renderApp('/', { batteryPct: 80 });

    await act(async () => {
      await phone.advanceSeconds(3600);
      await phone.update({ batteryPct: 66, screen: 'off' });
      await phone.advanceSeconds(3 * 3600);
      await phone.update({ batteryPct: 60, screen: 'unlocked' });
    });

    expect(screen.getByText('12 h left')).toBeOnTheScreen();
  });

  it('shows the charging state in place of the estimate', async () => {
    await renderApp('/', { device: { isPluggedIn: true } });

    expect(screen.getByText('Charging')).toBeOnTheScreen();
    expect(screen.queryByText('Estimating…')).not.toBeOnTheScreen();
  });

  it('stops the engine with the master switch', async () => {
    const phone = await renderApp('/');

    await act(async () =>
      fireEvent.press(screen.getByRole('switch', { name: 'Automatic saving' })),
    );

    expect(screen.getByRole('switch', { name: 'Automatic saving' })).not.toBeChecked();
    expect(screen.getByText('Stopped')).toBeOnTheScreen();
    expect(phone.device.getState().isEngineEnabled).toBe(false);
  });

  it('opens Profiles from the active profile', async () => {
    await renderApp('/', { profileId: 'balanced' });

    await pressButton('Profile: Balanced');

    expect(screen).toHavePathname('/profiles');
  });
});

describe('the component tiles', () => {
  it('give the reason beside the state', async () => {
    await renderApp('/', { batteryPct: 10 });

    expect(screen.getByRole('button', { name: 'WiFi: Off · low battery' })).toBeOnTheScreen();
  });

  it('name what keeps a component on', async () => {
    const phone = await renderApp('/', { batteryPct: 10 });

    await act(() => phone.setInhibitors({ call: true }));

    expect(screen.getByRole('button', { name: 'WiFi: On · in a call' })).toBeOnTheScreen();
  });

  it('name the fastest allowed network generation', async () => {
    await renderApp('/', { components: { network2g3g: NETWORK_MASK_UP_TO_4G } });

    expect(screen.getByRole('button', { name: '2G/3G: Up to 4G' })).toBeOnTheScreen();
  });

  it.each([
    ['bluetooth', 'Bluetooth'],
    ['writeSettings', 'Brightness'],
  ] as const)('say "Unavailable" without the %s permission', async (permission, name) => {
    const phone = await renderApp('/', { tier: 'plus' });

    await act(() => phone.setPermissions({ [permission]: 'denied' }));

    expect(await screen.findByRole('button', { name: `${name}: Unavailable` })).toBeOnTheScreen();
  });

  it('say "Not supported" when no permission is missing', async () => {
    const phone = await renderApp('/');

    await act(() => phone.setCommandModes({ bluetooth: 'unsupported' }));

    expect(
      await screen.findByRole('button', { name: 'Bluetooth: Not supported' }),
    ).toBeOnTheScreen();
  });

  it('open the Rule Editor at their component', async () => {
    await renderApp('/');

    await pressButton('WiFi: On');

    expect(screen).toHavePathnameWithParams('/rules?component=wifi');
  });

  it('open Upgrade for brightness on the free tier', async () => {
    await renderApp('/');

    await pressButton('Brightness: Needs Plus');

    expect(screen).toHavePathnameWithParams('/upgrade?feature=brightness');
  });
});

describe('the schedule and history', () => {
  it('counts down to the next sync', async () => {
    const startAt = new Date(2027, 2, 1, 14, 5).toISOString();
    await renderApp('/', { startAt, batteryPct: 10 });

    expect(screen.getByText('Sync at 14:20')).toBeOnTheScreen();
    expect(screen.getByText('Next scheduled event · in 15 min')).toBeOnTheScreen();
  });

  it('says why no sync is due while the screen is on', async () => {
    await renderApp('/', { profileId: 'aggressive' });

    expect(screen.getByText('Syncs run only while saving')).toBeOnTheScreen();
  });

  it('has no chart and no events after installation', async () => {
    await renderApp('/');

    expect(screen.getByText('No battery history yet')).toBeOnTheScreen();
    expect(screen.getByText('No events yet')).toBeOnTheScreen();
  });

  it('totals the time that mobile data was off', async () => {
    const phone = await renderApp('/', { components: { mobileData: 'off' } });

    await act(async () => {
      await phone.advanceSeconds(90 * 60);
      await phone.setBatteryPct(70);
    });

    expect(screen.getByText('Data off for 1 h 30 min')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /between 70% and 80%/ })).toBeOnTheScreen();
  });

  it('lists the three latest events, newest first', async () => {
    const phone = await renderApp('/', { logEventCount: 10 });

    await act(() => phone.applyManualChange({ wifi: 'off' }));

    const rows = within(screen.getByLabelText('Recent activity')).getAllByRole('listitem');
    expect(rows).toHaveLength(3);
    expect(rows[0]).toHaveAccessibleName(/^WiFi set by you, skipped: manual/);
  });
});
