import { act, screen, within } from 'expo-router/testing-library';

import { createPermissions } from '@/dev/deviceState';
import { startPhone } from '@/dev/phoneSetup';
import { renderApp, renderAppOnPhone } from '@/dev/testing/renderApp';
import { pressButton } from '@/dev/testing/userEvents';
import { PERMISSION_NAMES, type PermissionName } from '@/services/PermissionService';

const NOTHING_GRANTED = { permissions: createPermissions('undetermined') };

async function findRow(name: PermissionName) {
  return within(await screen.findByTestId(`permission-${name}`));
}

describe('Permissions', () => {
  it('lists every permission', async () => {
    await renderApp('/permissions');

    expect(await screen.findAllByText('Allowed')).toHaveLength(PERMISSION_NAMES.length);
  });

  it('marks the features of a missing permission as unavailable', async () => {
    await renderApp('/permissions', { device: NOTHING_GRANTED });

    const row = await findRow('usageAccess');

    expect(row.getByText('Unavailable: App Controls and training')).toBeOnTheScreen();
  });

  it('grants the battery-optimisation exemption', async () => {
    await renderApp('/permissions', { device: NOTHING_GRANTED });

    await pressButton('Allow Run in background');

    expect(await (await findRow('batteryExemption')).findByText('Allowed')).toBeOnTheScreen();
  });

  it('follows a permission that is revoked outside the app', async () => {
    const phone = await renderApp('/permissions');
    const row = await findRow('notifications');

    await act(() => phone.setPermissions({ notifications: 'denied' }));

    expect(await row.findByText('Denied')).toBeOnTheScreen();
  });

  it('does not request background location after foreground location is denied', async () => {
    const phone = await renderApp('/permissions', {
      tier: 'plus',
      device: { ...NOTHING_GRANTED, permissionAnswer: 'denied' },
    });

    await pressButton('Allow Location all the time');

    expect(phone.device.getState().permissions).toMatchObject({
      location: 'denied',
      backgroundLocation: 'undetermined',
    });
  });

  it('opens Upgrade instead of requesting location while Places is locked', async () => {
    await renderApp('/permissions', { device: NOTHING_GRANTED });

    await pressButton('Upgrade to use Precise location');

    expect(screen).toHavePathnameWithParams('/upgrade?feature=places');
  });

  it('reads the permissions again after a failure', async () => {
    const phone = await startPhone();
    jest
      .spyOn(phone.app.services.permissions, 'getStatuses')
      .mockRejectedValueOnce(new Error('getStatuses failed'));
    await renderAppOnPhone(phone, '/permissions');

    await pressButton('Try again');

    expect(await screen.findByText('Usage access')).toBeOnTheScreen();
  });

  it('opens the guide while automatic switching is not set up', async () => {
    await renderApp('/permissions', {
      device: {
        privilege: { shizuku: 'notInstalled', root: 'notRequested', hasWirelessDebugging: true },
      },
    });

    await pressButton('Set it up');

    expect(screen).toHavePathname('/automatic-switching');
  });
});
