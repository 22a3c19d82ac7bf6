import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import * as Brightness from 'expo-brightness';
import { BackHandler } from 'react-native';

import { AndroidDeviceUi } from './AndroidDeviceUi';
import { mockSystemAccess } from './testing/nativeMocks';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-brightness', () => ({
  restoreSystemBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
}));

const deviceUi = new AndroidDeviceUi(mockSystemAccess());
const getPicker = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];

beforeEach(() => jest.clearAllMocks());

test('the time picker starts at the initial time and returns the chosen one', async () => {
  const time = deviceUi.pickTime('23:05');
  const { value, onValueChange } = getPicker();
  expect([value.getHours(), value.getMinutes()]).toEqual([23, 5]);
  onValueChange?.({} as never, new Date(2027, 0, 1, 7, 0));
  await expect(time).resolves.toBe('07:00');
});

test('a dismissed time picker returns null', async () => {
  const time = deviceUi.pickTime('23:05');
  getPicker().onDismiss?.();
  await expect(time).resolves.toBeNull();
});

test('the preview scales the system brightness', async () => {
  await deviceUi.previewBrightness(0.5);
  expect(Brightness.setBrightnessAsync).toHaveBeenCalledWith(0.4);
});

test('a preview that ends before it is applied leaves the window undimmed', async () => {
  await Promise.all([deviceUi.previewBrightness(0.5), deviceUi.previewBrightness(null)]);
  expect(Brightness.setBrightnessAsync).not.toHaveBeenCalled();
});

test('an intercepted back press does not reach navigation', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onPress = jest.fn();
  deviceUi.interceptBackButton(onPress);
  const isHandled = addEventListener.mock.lastCall![1]();
  expect([onPress.mock.calls.length, isHandled]).toEqual([1, true]);
});
