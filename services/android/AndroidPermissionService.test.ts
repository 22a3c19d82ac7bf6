import { delay } from 'es-toolkit/promise';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';

import { AndroidPermissionService } from './AndroidPermissionService';
import { mockAppStateEvents } from './testing/appStateEvents';
import { mockPowerSystem, mockSystemAccess, PRIVILEGES } from './testing/nativeMocks';

jest.mock('expo-brightness', () => ({
  getPermissionsAsync: async () => ({ status: 'undetermined', canAskAgain: true }),
}));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

const createResponse = (status: string, details: object = {}) =>
  ({ status, canAskAgain: true, ...details }) as never;

function createService(apiLevel = 36) {
  const native = mockPowerSystem({ apiLevel });
  const access = mockSystemAccess();
  access.getBluetoothPermission.mockResolvedValue(createResponse('undetermined'));
  const sendAppState = mockAppStateEvents();
  const returnToApp = async () => {
    await delay(0);
    await sendAppState('change', 'active');
  };
  return { access, native, returnToApp, service: new AndroidPermissionService(native, access) };
}

beforeEach(() => {
  jest.clearAllMocks();
  const undetermined = createResponse('undetermined');
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(undetermined);
  jest.mocked(Location.getBackgroundPermissionsAsync).mockResolvedValue(undetermined);
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(createResponse('denied'));
});

describe('statuses', () => {
  test('a new installation has not been asked for anything', async () => {
    const statuses = await createService().service.getStatuses();
    expect(new Set(Object.values(statuses))).toEqual(new Set(['undetermined']));
  });

  test.each([
    ['backgroundLocation', 28],
    ['bluetooth', 30],
  ] as const)('%s is granted on API %i, which does not have it', async (name, apiLevel) => {
    expect((await createService(apiLevel).service.getStatuses())[name]).toBe('granted');
  });

  test('approximate location counts as denied', async () => {
    const response = createResponse('granted', { android: { accuracy: 'coarse' } });
    jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(response);
    expect((await createService().service.getStatuses()).location).toBe('denied');
  });
});

describe('requests', () => {
  test('a refused dialog gives denied, and opens no settings', async () => {
    const { access, service } = createService();
    await expect(service.requestPermission('notifications')).resolves.toBe('denied');
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
    expect(access.openActivity).not.toHaveBeenCalled();
  });

  test.each([
    ['a permanent denial', 'location', 36],
    ['notifications before Android 13', 'notifications', 32],
  ] as const)("%s opens the app's settings page", async (_name, name, apiLevel) => {
    const { access, returnToApp, service } = createService(apiLevel);
    const denial = createResponse('denied', { canAskAgain: false });
    jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(denial);
    await Promise.all([service.requestPermission(name), returnToApp()]);
    expect(access.openActivity.mock.calls).toEqual([
      ['android.settings.APPLICATION_DETAILS_SETTINGS', 'package:app.voltnap'],
    ]);
  });

  test('a settings permission is read after the user returns', async () => {
    const { access, returnToApp, service } = createService();
    const request = service.requestPermission('usageAccess');
    await delay(0);
    access.hasUsageAccess.mockResolvedValue(true);
    await returnToApp();
    await expect(request).resolves.toBe('granted');
  });

  test('resolves at once when no settings screen opens', async () => {
    const { access, service } = createService();
    access.openActivity.mockResolvedValue(false);
    await expect(service.requestPermission('batteryExemption')).resolves.toBe('denied');
  });
});

describe('privileges', () => {
  test.each([
    [PRIVILEGES.none, { shizuku: 'notInstalled', root: 'notRequested' }],
    [{ ...PRIVILEGES.none, isShizukuInstalled: true }, { shizuku: 'notRunning' }],
    [{ ...PRIVILEGES.shizuku, shizukuUid: null }, { shizuku: 'notAuthorized' }],
    [PRIVILEGES.rootShizuku, { shizuku: 'ready' }],
    [{ ...PRIVILEGES.none, wasRootRequested: true }, { root: 'denied' }],
    [PRIVILEGES.root, { root: 'granted' }],
  ])('status %#', async (privileges, expected) => {
    const { native, service } = createService();
    native.readPrivileges.mockResolvedValue(privileges);
    await expect(service.getPrivilegeStatus()).resolves.toMatchObject(expected);
  });

  test.each([
    [29, false],
    [30, true],
  ])('API %i has wireless debugging: %s', async (apiLevel, expected) => {
    const status = await createService(apiLevel).service.getPrivilegeStatus();
    expect(status.hasWirelessDebugging).toBe(expected);
  });

  test('reading the status never asks for root', async () => {
    const { native, service } = createService();
    await service.getPrivilegeStatus();
    expect(native.requestRootAccess).not.toHaveBeenCalled();
  });

  test('the Shizuku app opens when its dialog cannot', async () => {
    const { access, native, returnToApp, service } = createService();
    native.requestShizukuAccess.mockResolvedValue(false);
    await Promise.all([service.requestPrivilege('shizuku'), returnToApp()]);
    expect(access.openApp).toHaveBeenCalledWith('moe.shizuku.privileged.api');
  });

  test("Shizuku's store page opens when it is not installed", async () => {
    const { access, service } = createService();
    access.openApp.mockResolvedValue(false);
    await service.openSystemScreen('shizuku');
    expect(access.openActivity.mock.calls).toEqual([
      ['android.intent.action.VIEW', 'market://details?id=moe.shizuku.privileged.api'],
    ]);
  });
});
