import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createPermissions } from '@/dev/deviceState';
import { startPhone, type PhoneSetup } from '@/dev/phoneSetup';
import { getAppState, getComponents, getDevice, MAPS_APP } from '@/dev/testing/phoneHelpers';
import { renderApp, renderAppOnPhone } from '@/dev/testing/renderApp';
import { advanceTime, pressControl } from '@/dev/testing/userEvents';

const MAPS_SWITCH = 'Allow connectivity for Maps';

async function openAppControls(setup: PhoneSetup = {}) {
  const phone = await renderApp('/apps', { tier: 'ultimate', ...setup });
  await advanceTime(10);
  return phone;
}

describe('App Controls', () => {
  it('allows an app when its switch is turned on', async () => {
    const phone = await openAppControls();

    await pressControl('switch', MAPS_SWITCH);

    expect(getAppState(phone).appRules).toEqual([{ ...MAPS_APP, mode: 'allow' }]);
  });

  it('blocks an app when its switch is turned off, and says what that does', async () => {
    const phone = await openAppControls({ appRules: [{ ...MAPS_APP, mode: 'allow' }] });

    await pressControl('switch', MAPS_SWITCH);

    expect(getAppState(phone).appRules).toEqual([{ ...MAPS_APP, mode: 'block' }]);
    expect(screen.getByText('Your phone goes offline while Maps is open')).toBeOnTheScreen();
  });

  it('lets an app follow the profile again', async () => {
    const phone = await openAppControls({ appRules: [{ ...MAPS_APP, mode: 'block' }] });

    await pressControl('button', 'Maps: Offline while open');
    await pressControl('radio', 'Follows your profile');

    expect(getAppState(phone).appRules).toEqual([]);
  });

  it('filters the list by the search text', async () => {
    await openAppControls();

    fireEvent.changeText(await screen.findByLabelText('Search apps'), ' CAFE');

    expect(screen.getByRole('switch')).toHaveAccessibleName(/Café Finder$/);
  });

  it('leads back to all apps from a search with no match', async () => {
    await openAppControls();
    fireEvent.changeText(await screen.findByLabelText('Search apps'), 'zebra');

    await pressControl('button', 'Show all apps');

    expect(screen.getByRole('switch', { name: MAPS_SWITCH })).toBeOnTheScreen();
  });

  it('shows the icon that the catalog provides', async () => {
    const phone = await startPhone({ tier: 'ultimate', device: { installedAppCount: 1 } });
    jest.spyOn(phone.app.services.appCatalog, 'loadIconUri').mockResolvedValue('file:///maps.png');

    await renderAppOnPhone(phone, '/apps');

    const icon = await screen.findByTestId('app-icon', { includeHiddenElements: true });
    expect(icon).toHaveProp('source', { uri: 'file:///maps.png' });
  });

  it('loads the apps on retry after a failure', async () => {
    const phone = await startPhone({ tier: 'ultimate' });
    jest
      .spyOn(phone.app.services.appCatalog, 'listInstalledApps')
      .mockRejectedValueOnce(new Error('Simulated package manager failure'));
    await renderAppOnPhone(phone, '/apps');

    await pressControl('button', 'Try again');

    expect(screen.getByRole('switch', { name: MAPS_SWITCH })).toBeOnTheScreen();
  });

  it('is unavailable until usage access is granted', async () => {
    await openAppControls({ device: { permissions: createPermissions('denied') } });
    expect(screen.getByText('Unavailable')).toBeOnTheScreen();

    await pressControl('button', 'Allow usage access');

    expect(screen.getByRole('switch', { name: MAPS_SWITCH })).toBeOnTheScreen();
  });

  it('offers the notification permission once training is on', async () => {
    const permissions = { ...createPermissions('granted'), notifications: 'denied' } as const;
    const phone = await openAppControls({ device: { permissions } });

    await pressControl('switch', 'Training');
    await pressControl('button', 'Allow notifications');

    expect(getDevice(phone).permissions.notifications).toBe('granted');
  });
});

describe('the training sheet', () => {
  it.each([
    ['Always allow', ['allow'], 'on'],
    ['Never', ['block'], 'off'],
    ['Just now', [], 'on'],
    ['Dismiss', [], 'off'],
  ])('"%s" stores the modes %j and leaves mobile data %s', async (answer, modes, dataState) => {
    const phone = await openAppControls({ trainingMode: true, batteryPct: 10 });
    await act(() => phone.setForegroundApp(MAPS_APP.packageId));

    await pressControl('button', answer);

    expect(getAppState(phone).appRules.map(({ mode }) => mode)).toEqual(modes);
    expect(getComponents(phone).mobileData).toBe(dataState);
    expect(screen.queryByText('Connect for Maps?')).not.toBeOnTheScreen();
  });
});
