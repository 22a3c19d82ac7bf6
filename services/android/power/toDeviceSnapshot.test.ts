import type { NativeSnapshot } from '@/modules/power-system/src/NativeSnapshot';

import { DEFAULT_SNAPSHOT } from '../testing/nativeMocks';
import { SWITCHABLE } from './ShellControl';
import { toDeviceSnapshot } from './toDeviceSnapshot';

function convert(changes: Partial<NativeSnapshot>) {
  const shellStates = { network2g3g: null, cpu: null };
  return toDeviceSnapshot({ ...DEFAULT_SNAPSHOT, ...changes }, shellStates, () => SWITCHABLE);
}

describe('radios', () => {
  test.each([
    ['enabled', 3, 1, 'on'],
    ['disabled', 1, 0, 'off'],
    ['disabled by airplane mode', 1, 3, 'off'],
    ['disabling', 0, 0, null],
    ['enabling', 2, 1, null],
    ['unknown', 4, 1, null],
    ['not yet started after boot', 1, 1, null],
  ])('WiFi that is %s', (_name, wifiState, wifiSetting, expected) => {
    expect(convert({ wifiState, wifiSetting }).components.wifi).toBe(expected);
  });

  test.each([
    ['on', 12, 1, 'on'],
    ['off', 10, 0, 'off'],
    ['off for airplane mode', 10, 2, 'off'],
    ['turning on', 11, 1, null],
    ['turning off', 13, 0, null],
    ['restarting after a crash', 10, 1, null],
  ])('Bluetooth that is %s', (_name, bluetoothState, bluetoothSetting, expected) => {
    expect(convert({ bluetoothState, bluetoothSetting }).components.bluetooth).toBe(expected);
  });

  test('mobile data follows the setting of a ready SIM', () => {
    expect(convert({ isMobileDataEnabled: false }).components.mobileData).toBe('off');
  });

  test('mobile data is unknown, not off, until the SIM is ready', () => {
    const snapshot = convert({ isSimReady: false, isMobileDataEnabled: false });
    expect(snapshot.components.mobileData).toBeNull();
  });
});

describe('brightness', () => {
  test('a level that Android rounded by one step reads as the written level', () => {
    const snapshot = convert({ brightnessLevel: 61, writtenBrightnessLevel: 60 });
    expect(snapshot.components.brightness).toEqual({ level: 60, isAdaptive: false });
  });

  test('a level that the user moved reads as it is', () => {
    const snapshot = convert({ brightnessLevel: 62, writtenBrightnessLevel: 60 });
    expect(snapshot.components.brightness?.level).toBe(62);
  });

  test('is unknown during a write', () => {
    expect(convert({ brightnessLevel: null }).components.brightness).toBeNull();
  });

  test('the maximum is never below the level', () => {
    expect(convert({ brightnessLevel: 2047 }).maxBrightnessLevel).toBe(2047);
  });
});

test.each([
  [false, true, 'off'],
  [true, true, 'locked'],
  [true, false, 'unlocked'],
])('screen on %s with keyguard %s is %s', (isScreenOn, isKeyguardLocked, expected) => {
  expect(convert({ isScreenOn, isKeyguardLocked }).screen).toBe(expected);
});

test.each([
  ['"Home"', 'Home'],
  ['"Say "hi""', 'Say "hi"'],
  ['<unknown ssid>', null],
  ['""', null],
])('the SSID %s is the name %s', (wifiSsid, expected) => {
  expect(convert({ wifiSsid }).wifiNetworkName).toBe(expected);
});

test.each([
  ['normal', 0, false],
  ['ringing', 1, true],
  ['cellular call', 2, true],
  ['VoIP call', 3, true],
])('audio mode %s', (_name, audioMode, expected) => {
  expect(convert({ audioMode }).isInCall).toBe(expected);
});

test.each([
  ['a SIM without service', { hasCellService: false }, true],
  ['airplane mode', { hasCellService: false, isAirplaneModeOn: true }, false],
  ['no SIM', { hasCellService: false, isSimReady: false }, false],
  ['an unknown service state', { hasCellService: null }, false],
])('lost cell service with %s', (_name, changes, expected) => {
  expect(convert(changes).isCellServiceLost).toBe(expected);
});

test('a Bluetooth device without a name is shown by its address', () => {
  const address = '00:11:22:33:44:55';
  expect(convert({ lastBluetoothAddress: address }).lastBluetoothDevice?.name).toBe(address);
});
