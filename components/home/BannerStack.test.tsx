import { act, screen } from 'expo-router/testing-library';

import { startPhone } from '@/dev/phoneSetup';
import { renderApp, renderAppOnPhone } from '@/dev/testing/renderApp';
import { pressButton } from '@/dev/testing/userEvents';
import { ENGINE_FORMAT } from '@/lib/store/engineFormats';

describe('the banners on Home', () => {
  it('restart the service after Android has killed it', async () => {
    const phone = await renderApp('/', { device: { isServiceKilled: true } });
    expect(screen.getByText('Paused')).toBeOnTheScreen();

    await pressButton('Restart');

    expect(screen.getByText('Monitoring')).toBeOnTheScreen();
    expect(phone.device.getState().isServiceKilled).toBe(false);
  });

  it('end a manual override with "Resume now"', async () => {
    const phone = await renderApp('/', { batteryPct: 10 });
    await act(() => phone.applyManualChange({ wifi: 'on' }));
    expect(screen.getByText('You turned WiFi on')).toBeOnTheScreen();

    await pressButton('Resume now: WiFi');

    expect(screen.queryByText('You turned WiFi on')).not.toBeOnTheScreen();
    expect(phone.device.getState().components.wifi).toBe('off');
  });

  it('reconnect at low battery with "Stay connected"', async () => {
    const phone = await renderApp('/', { batteryPct: 10 });
    expect(screen.getByText('Mobile data and WiFi are off between syncs.')).toBeOnTheScreen();

    await pressButton('Stay connected');

    expect(phone.device.getState().components).toMatchObject({ mobileData: 'on', wifi: 'on' });
  });

  it('lead to the set-up while a managed component needs the panel', async () => {
    const phone = await renderApp('/');
    await act(() => phone.setCommandModes({ wifi: 'blocked' }));

    await pressButton('Set up automatic switching');

    expect(screen).toHavePathname('/automatic-switching');
  });

  it('do not ask for the set-up for a component that is not managed', async () => {
    const phone = await renderApp('/');

    await act(() => phone.setCommandModes({ bluetooth: 'blocked' }));

    expect(screen.queryByText('Set up automatic switching')).not.toBeOnTheScreen();
  });

  it('open the system panel for a switch that needs the user', async () => {
    const phone = await renderApp('/');
    await act(async () => {
      await phone.setCommandModes({ wifi: 'blocked' });
      await phone.setBatteryPct(10);
    });
    phone.device.setState({ openedSystemScreen: null });
    expect(screen.getByText('Turn off WiFi')).toBeOnTheScreen();

    await pressButton('Open settings for WiFi');

    expect(phone.device.getState().openedSystemScreen).toBe('wifi panel');
  });

  it('ask the user to finish a restore that failed', async () => {
    const phone = await renderApp('/', { batteryPct: 10 });

    await act(async () => {
      await phone.setCommandModes({ mobileData: 'refused' });
      await phone.setCharging(true);
    });

    expect(screen.getByText('Turn on mobile data')).toBeOnTheScreen();
  });

  it('report radios that were off when the engine state was lost, until dismissed', async () => {
    const phone = await startPhone({ batteryPct: 10 });
    phone.killProcess();
    await phone.disk.setItem(ENGINE_FORMAT.key, 'damaged');
    await phone.startProcess();
    await renderAppOnPhone(phone, '/');
    expect(screen.getByText('Mobile data and WiFi are off')).toBeOnTheScreen();

    await pressButton('Got it');

    expect(screen.queryByText('Mobile data and WiFi are off')).not.toBeOnTheScreen();
  });

  it('explain airplane mode', async () => {
    const phone = await renderApp('/');

    await act(() => phone.setAirplaneMode(true));

    expect(screen.getByText('Airplane mode is on')).toBeOnTheScreen();
  });

  it('keep all but two behind a button', async () => {
    const phone = await renderApp('/', { profileId: 'aggressive' });
    await act(() => phone.applyManualChange({ mobileData: 'off', wifi: 'off', bluetooth: 'off' }));
    expect(screen.getAllByText('Resume now')).toHaveLength(2);

    await pressButton('Show 1 more');

    expect(screen.getAllByText('Resume now')).toHaveLength(3);
  });
});
