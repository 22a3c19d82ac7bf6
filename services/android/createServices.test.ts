import { AppRegistry } from 'react-native';

import { createRuntime } from '@/lib/runtime/createRuntime';
import { nativePowerSystem } from '@/modules/power-system';
import type { NativeSnapshot } from '@/modules/power-system/src/NativeSnapshot';

import { createServices, registerBackgroundTasks } from './createServices';
import { DEFAULT_SNAPSHOT } from './testing/nativeMocks';

jest.mock('@/modules/power-system', () => {
  const { mockPowerSystem, mockSystemAccess } = jest.requireActual('./testing/nativeMocks');
  return {
    nativePowerSystem: mockPowerSystem({ privilege: 'shizuku' }),
    nativeSystemAccess: mockSystemAccess(),
  };
});
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('./testing/nativeMocks').createMemoryStorage(),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({}));
jest.mock('expo-notifications', () => ({ AndroidImportance: {} }));
jest.mock('./AndroidLocationService');
jest.mock('./AndroidNotifier');

const native = jest.mocked(nativePowerSystem);

test('the real services run the engine from the headless task to a shell command', async () => {
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  const services = createServices();
  const runtime = createRuntime(services);
  registerBackgroundTasks(services);
  await runtime.actions.applyProfile('aggressive');
  const runTask = async (changes: Partial<NativeSnapshot>) => {
    const currentSnapshot = { ...DEFAULT_SNAPSHOT, ...changes };
    native.readSnapshots.mockResolvedValue({
      queuedSnapshots: [],
      currentSnapshot,
      lastSequenceNumber: 0,
    });
    await registerTask.mock.lastCall![1]()(null);
  };

  await runTask({ isScreenOn: false });
  const [alarmUptimeMs] = native.setAlarm.mock.lastCall!;
  await runTask({ isScreenOn: false, uptimeMs: alarmUptimeMs! });

  expect(native.runShizukuCommand).toHaveBeenCalledWith(['cmd', 'phone', 'data', 'disable']);
});
