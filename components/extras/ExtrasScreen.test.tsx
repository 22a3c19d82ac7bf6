import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createPermissions } from '@/dev/deviceState';
import type { FakePhone } from '@/dev/FakePhone';
import { getAppState } from '@/dev/testing/phoneHelpers';
import { renderApp } from '@/dev/testing/renderApp';
import { pressControl } from '@/dev/testing/userEvents';
import type { Extras } from '@/types/extras';

import { PREVIEW_DURATION_MS } from './BrightnessPreviewButton';

function getExtras(phone: FakePhone): Extras {
  return getAppState(phone).extras;
}

describe('locks and permissions', () => {
  it.each([
    ['free', 'Smart brightness. Locked, needs Plus', 'brightness'],
    ['plus', 'Bluetooth. Locked, needs Ultimate', 'bluetoothAutoOff'],
  ] as const)('on %s, "%s" opens Upgrade', async (tier, name, feature) => {
    await renderApp('/extras', { tier });

    await pressControl('button', name);

    expect(screen).toHavePathnameWithParams(`/upgrade?feature=${feature}`);
  });

  it('shows the brightness modes only after the permission is granted', async () => {
    await renderApp('/extras', {
      tier: 'plus',
      device: { permissions: createPermissions('undetermined') },
    });
    expect(screen.getByText('Unavailable')).toBeOnTheScreen();

    await pressControl('button', 'Allow Modify system settings');

    expect(await screen.findByRole('radio', { name: 'By time' })).toBeOnTheScreen();
  });

  it('says that a phone without Bluetooth is not supported', async () => {
    const phone = await renderApp('/extras', { tier: 'ultimate' });

    await act(() => phone.setCommandModes({ bluetooth: 'unsupported' }));

    expect(await screen.findByText('Not supported by this system')).toBeOnTheScreen();
  });
});

describe('brightness', () => {
  it('dims the device by battery level', async () => {
    const phone = await renderApp('/extras', { tier: 'plus', batteryPct: 30 });

    await pressControl('radio', 'By battery');

    expect(phone.device.getState().components.brightness.level).toBe(40);
  });

  it('saves a picked start time', async () => {
    const phone = await renderApp('/extras', { tier: 'plus', extras: { brightnessMode: 'time' } });
    jest.spyOn(phone.app.services.deviceUi, 'pickTime').mockResolvedValue('20:30');

    await pressControl('button', 'From, 22:00');

    expect(screen.getByText('Dims from 20:30 to 07:00')).toBeOnTheScreen();
  });

  it('dims again after "Resume now" ends a manual change', async () => {
    const phone = await renderApp('/extras', {
      tier: 'plus',
      batteryPct: 30,
      extras: { brightnessMode: 'batteryLevel' },
    });
    await act(() => phone.applyManualChange({ brightness: { level: 100, isAdaptive: false } }));

    await pressControl('button', 'Resume now: brightness');

    expect(phone.device.getState().components.brightness.level).toBe(50);
  });
});

describe('the brightness preview', () => {
  const END_EVENTS: [string, () => unknown][] = [
    ['after the timeout', () => act(() => jest.advanceTimersByTime(PREVIEW_DURATION_MS))],
    ['on a second press', () => pressControl('button', 'End preview')],
    ['when the screen loses focus', () => act(() => router.navigate('/profiles'))],
    ['when the mode is turned off', () => pressControl('radio', 'Off')],
  ];

  it.each(END_EVENTS)('ends %s', async (_description, triggerEnd) => {
    const phone = await renderApp('/extras', { tier: 'plus', extras: { brightnessMode: 'time' } });
    await pressControl('button', 'Preview 50%');
    expect(phone.device.getState().previewBrightnessScale).toBe(0.5);

    await triggerEnd();

    expect(phone.device.getState().previewBrightnessScale).toBeNull();
  });
});

describe('the CPU idle cap', () => {
  it('is hidden when unsupported', async () => {
    const phone = await renderApp('/extras');
    expect(screen.getByText('CPU idle cap')).toBeOnTheScreen();

    await act(() => phone.setCommandModes({ cpu: 'unsupported' }));

    expect(screen.queryByText('CPU idle cap')).toBeNull();
  });

  it('saves the slider on release', async () => {
    const phone = await renderApp('/extras', { extras: { cpuIdleCapPct: 60 } });
    const slider = screen.getByLabelText('Top speed when idle');
    fireEvent(slider, 'valueChange', 75);
    expect(getExtras(phone).cpuIdleCapPct).toBe(60);

    await act(async () => fireEvent(slider, 'slidingComplete', 75));

    expect(getExtras(phone).cpuIdleCapPct).toBe(75);
  });

  it('saves a TalkBack adjustment, which has no release', async () => {
    const phone = await renderApp('/extras', { extras: { cpuIdleCapPct: 60 } });

    fireEvent(screen.getByLabelText('Top speed when idle'), 'valueChange', 65);
    await act(() => jest.runOnlyPendingTimersAsync());

    expect(getExtras(phone).cpuIdleCapPct).toBe(65);
  });
});

describe('Bluetooth', () => {
  it('turns the radio off 5 minutes after the last device disconnects', async () => {
    const phone = await renderApp('/extras', { tier: 'ultimate' });
    await pressControl('switch', 'Auto-off');

    await act(async () => {
      await phone.setInhibitors({ bluetoothDevice: true });
      await phone.setInhibitors({ bluetoothDevice: false });
      await phone.advanceSeconds(300);
    });

    expect(phone.device.getState().components.bluetooth).toBe('off');
  });

  it('saves the reconnect switch', async () => {
    const phone = await renderApp('/extras', { tier: 'ultimate' });

    await pressControl('switch', 'Reconnect');

    expect(getExtras(phone).bluetoothReconnect).toBe(false);
  });

  it('names the last device', async () => {
    await renderApp('/extras', {
      tier: 'ultimate',
      device: { lastBluetoothDevice: { address: '00:11:22:33:44:55', name: 'Car stereo' } },
    });

    expect(screen.getByText('Last device: Car stereo')).toBeOnTheScreen();
  });
});
