import * as Battery from 'expo-battery';
import { AppRegistry, AppState, type AppStateStatus } from 'react-native';

import type { HostState } from '@/services/PowerSystem';

import { mockAppStateEvents } from '../testing/appStateEvents';
import {
  createMemoryStorage,
  DEFAULT_SNAPSHOT,
  mockPowerSystem,
  mockSystemAccess,
  type PhoneOptions,
} from '../testing/nativeMocks';
import { AndroidPowerSystem } from './AndroidPowerSystem';

jest.mock('expo-battery', () => ({
  addBatteryStateListener: jest.fn(),
  addLowPowerModeListener: jest.fn(),
}));

const HOST_STATE: HostState = {
  isServiceNeeded: true,
  isForegroundAppNeeded: false,
  isWifiNetworkNameNeeded: false,
  observedComponents: ['wifi'],
  hasUnsavedEngineState: false,
  statusText: 'Monitoring',
  profileName: 'Default',
  widget: { size: 'medium', showBattery: true, showProfile: true, showSwitch: true },
};
const LTE_MASK = 1 << 12;

function createSystem(options?: PhoneOptions) {
  const native = mockPowerSystem(options);
  native.runShizukuCommand.mockResolvedValue({ exitCode: 0, output: 'LTE' });
  const access = mockSystemAccess();
  const storage = createMemoryStorage();
  return { access, native, storage, system: new AndroidPowerSystem(native, access, storage) };
}

afterEach(() => jest.restoreAllMocks());

describe('snapshots', () => {
  function createSystemWithQueue() {
    const context = createSystem({ privilege: 'shizuku' });
    context.native.readSnapshots.mockResolvedValue({
      queuedSnapshots: [1, 2].map((uptimeMs) => ({ ...DEFAULT_SNAPSHOT, uptimeMs })),
      currentSnapshot: DEFAULT_SNAPSHOT,
      lastSequenceNumber: 42,
    });
    return context;
  }

  test('only the current snapshot carries the shell-read states', async () => {
    const batch = await createSystemWithQueue().system.readSnapshots();
    expect(batch.currentSnapshot.components).toMatchObject({ network2g3g: LTE_MASK, cpu: 100 });
    expect(batch.queuedSnapshots).toMatchObject([
      { capturedAt: { uptimeMs: 1 }, components: { network2g3g: null, cpu: null } },
      { capturedAt: { uptimeMs: 2 }, components: { network2g3g: null, cpu: null } },
    ]);
  });

  test('queued snapshots carry the settled privilege', async () => {
    const batch = await createSystemWithQueue().system.readSnapshots();
    expect(batch.queuedSnapshots[0]?.capabilities.wifi.needsPanel).toBe(false);
  });

  test('acknowledging removes only the snapshots of that batch', async () => {
    const { native, system } = createSystemWithQueue();
    await (await system.readSnapshots()).acknowledge();
    expect(native.acknowledgeSnapshots).toHaveBeenCalledWith(42);
  });

  test('a background pass runs no command for unobserved components', async () => {
    const { native, system } = createSystem({ privilege: 'rootShizuku' });
    await system.publishHostState(HOST_STATE);
    const { currentSnapshot } = await system.readSnapshots();
    expect(native.runShizukuCommand).not.toHaveBeenCalled();
    expect(currentSnapshot.capabilities.network2g3g.supported).toBe(true);
  });

  test('a foreground pass reads unobserved components too', async () => {
    const snapshot = { isAppInForeground: true };
    const { system } = createSystem({ privilege: 'shizuku', snapshot });
    await system.publishHostState(HOST_STATE);
    expect((await system.readSnapshots()).currentSnapshot.components.network2g3g).toBe(LTE_MASK);
  });

  test('a storage failure leaves the shell-read states unknown', async () => {
    const { storage, system } = createSystem({ privilege: 'root' });
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('database locked'));
    const { components } = (await system.readSnapshots()).currentSnapshot;
    expect(components).toMatchObject({ wifi: 'on', network2g3g: null, cpu: null });
  });

  test('brightness is unsupported without the permission to write settings', async () => {
    const { system } = createSystem({ snapshot: { canWriteSettings: false } });
    const { capabilities } = (await system.readSnapshots()).currentSnapshot;
    expect(capabilities.brightness.supported).toBe(false);
  });
});

describe('commands', () => {
  test('brightness sends its level and mode in one call', async () => {
    const { native, system } = createSystem();
    await system.sendCommand({ component: 'brightness', state: { level: 900, isAdaptive: true } });
    expect(native.setBrightness.mock.calls).toEqual([[900, true]]);
  });

  test('a native error resolves to false', async () => {
    const { native, system } = createSystem({ apiLevel: 28 });
    jest.spyOn(console, 'warn').mockImplementation();
    native.setWifiEnabled.mockRejectedValue(new Error('context lost'));
    await expect(system.sendCommand({ component: 'wifi', state: 'off' })).resolves.toBe(false);
  });

  test('a CPU cap is refused through Shizuku without root', async () => {
    const { system } = createSystem({ privilege: 'shizuku' });
    await system.readSnapshots();
    await expect(system.sendCommand({ component: 'cpu', state: 60 })).resolves.toBe(false);
  });

  test('a phone without the WiFi panel gets the WiFi settings', async () => {
    const { access, system } = createSystem();
    access.openActivity.mockResolvedValueOnce(false);
    await system.openPanel('wifi');
    expect(access.openActivity.mock.calls).toEqual([
      ['android.settings.panel.action.WIFI', null],
      ['android.settings.WIFI_SETTINGS', null],
    ]);
  });
});

test.each([
  [null, null],
  [JSON.stringify(HOST_STATE), { hasUnsavedEngineState: false }],
  [JSON.stringify({ ...HOST_STATE, hasUnsavedEngineState: true }), { hasUnsavedEngineState: true }],
])('the previous run comes from the stored host state (%#)', async (json, expected) => {
  const { native, system } = createSystem();
  native.readHostState.mockResolvedValue(json);
  await expect(system.readPreviousRun()).resolves.toEqual(expected);
});

describe('the change listener', () => {
  function registerListener(isServiceRunning: boolean) {
    const sendAppState = mockAppStateEvents();
    const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
    const { native, system } = createSystem();
    native.isServiceRunning.mockResolvedValue(isServiceRunning);
    const listener = jest.fn(async () => {});
    system.setChangeListener(listener);
    system.registerEngineTask();
    const runTask = () => registerTask.mock.lastCall![1]()(null);
    const sendBatteryEvent = (appState: AppStateStatus) => {
      AppState.currentState = appState;
      return jest.mocked(Battery.addBatteryStateListener).mock.lastCall![0]({ batteryState: 1 });
    };
    return { listener, runTask, sendAppState, sendBatteryEvent };
  }

  test('runs in the headless task', async () => {
    const { listener, runTask } = registerListener(true);
    await runTask();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('cannot leave the headless task unfinished by rejecting', async () => {
    const { listener, runTask } = registerListener(true);
    jest.spyOn(console, 'error').mockImplementation();
    listener.mockRejectedValue(new Error('pass failed'));
    await expect(runTask()).resolves.toBeUndefined();
  });

  test.each([
    [true, 0],
    [false, 1],
  ])('with the service running %s, a battery event calls it %i times', async (isRunning, count) => {
    const { listener, sendBatteryEvent } = registerListener(isRunning);
    await sendBatteryEvent('active');
    expect(listener).toHaveBeenCalledTimes(count);
  });

  test('does not run for a battery event in the background', async () => {
    const { listener, sendBatteryEvent } = registerListener(false);
    await sendBatteryEvent('background');
    expect(listener).not.toHaveBeenCalled();
  });

  test('runs once when the app returns to the foreground', async () => {
    const { listener, sendAppState } = registerListener(false);
    await sendAppState('change', 'background');
    await sendAppState('blur', 'background');
    await sendAppState('change', 'active');
    await sendAppState('focus', 'active');
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('runs when Quick Settings closes while the service is stopped', async () => {
    const { listener, sendAppState } = registerListener(false);
    await sendAppState('blur', 'active');
    await sendAppState('focus', 'active');
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
