import { createPermissions } from '@/dev/deviceState';
import type { PrivilegeStatus } from '@/services/PermissionService';

import { expect, test } from '../fixtures';

const FULL_PAGE = { height: 1500 };

const NO_PRIVILEGE: PrivilegeStatus = {
  shizuku: 'notInstalled',
  root: 'notRequested',
  hasWirelessDebugging: true,
};

test('everything allowed', async ({ app, openApp, capture }) => {
  await openApp('/permissions');
  await expect(app.getByText('Allowed')).toHaveCount(7);
  await capture('permissions-allowed');
});

test('permissions missing', async ({ app, openApp, capture }) => {
  await openApp('/permissions', {
    device: {
      permissions: { ...createPermissions('undetermined'), notifications: 'denied' },
      privilege: NO_PRIVILEGE,
    },
  });
  await expect(app.getByText('Unavailable:')).toHaveCount(7);
  await capture('permissions-missing', FULL_PAGE);
});

const GUIDE_STATES: [string, Partial<PrivilegeStatus>, string][] = [
  ['not-installed', {}, 'Get Shizuku'],
  ['not-running', { shizuku: 'notRunning' }, 'Pair Shizuku with your phone'],
  ['computer', { shizuku: 'notRunning', hasWirelessDebugging: false }, 'Connect a computer'],
  ['not-authorized', { shizuku: 'notAuthorized' }, 'Waiting for your approval'],
  ['ready', { shizuku: 'ready' }, 'On, through Shizuku'],
  ['root-denied', { root: 'denied' }, 'Ask for root again'],
  ['root', { root: 'granted' }, 'On, through root'],
];

for (const [stateName, privilege, expectedText] of GUIDE_STATES) {
  test(`the guide: ${stateName}`, async ({ app, openApp, capture }) => {
    await openApp('/automatic-switching', {
      device: { privilege: { ...NO_PRIVILEGE, ...privilege } },
    });
    await expect(app.getByText(expectedText)).toBeVisible();
    await capture(`switching-${stateName}`, FULL_PAGE);
  });
}

test('WiFi off has stopped Shizuku', async ({ app, openApp, capture }) => {
  await openApp(
    '/permissions',
    { profileId: 'aggressive', device: { privilege: { ...NO_PRIVILEGE, shizuku: 'ready' } } },
    async () => {
      const { phone } = voltnapDev;
      const { privilege } = phone.device.getState();
      await phone.setScreenState('off');
      await phone.advanceSeconds(31);
      await phone.update({ privilege: { ...privilege, shizuku: 'notRunning' } });
      await phone.setScreenState('unlocked');
    },
  );
  await expect(app.getByText('Turning WiFi off stops Shizuku', { exact: true })).toBeVisible();
  await capture('permissions-wifi-stops-shizuku');
});
