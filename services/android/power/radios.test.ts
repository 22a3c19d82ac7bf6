import { RADIOS } from '@/types/component';

import { findShell } from '../shell/PrivilegedShell';
import { DEFAULT_SNAPSHOT, mockPowerSystem, type Privilege } from '../testing/nativeMocks';
import { getRadioSupport, switchRadio } from './radios';

describe('capabilities', () => {
  test.each<[number, Privilege, string[]]>([
    [24, 'none', ['mobileData']],
    [25, 'shizuku', ['mobileData']],
    [25, 'root', []],
    [26, 'shizuku', []],
    [28, 'none', ['mobileData']],
    [29, 'none', ['mobileData', 'wifi']],
    [32, 'none', ['mobileData', 'wifi']],
    [33, 'none', ['mobileData', 'wifi', 'bluetooth']],
    [36, 'shizuku', []],
    [36, 'root', []],
  ])('API %i with privilege %s needs the panel for %j', async (apiLevel, privilege, expected) => {
    const shell = await findShell(mockPowerSystem({ apiLevel, privilege }));
    const panelRadios = RADIOS.filter(
      (radio) => getRadioSupport(radio, DEFAULT_SNAPSHOT, shell, apiLevel).needsPanel,
    );
    expect(panelRadios).toEqual(expected);
  });

  test.each([
    ['mobileData', { hasTelephony: false }],
    ['wifi', { hasWifi: false }],
    ['bluetooth', { hasBluetooth: false }],
    ['bluetooth', { hasBluetoothPermission: false }],
  ] as const)('%s is unsupported with %j', async (radio, changes) => {
    const shell = await findShell(mockPowerSystem({ privilege: 'root' }));
    const support = getRadioSupport(radio, { ...DEFAULT_SNAPSHOT, ...changes }, shell, 36);
    expect(support.supported).toBe(false);
  });
});

describe('switching', () => {
  test.each([
    ['wifi', 28, 'setWifiEnabled'],
    ['bluetooth', 32, 'setBluetoothEnabled'],
  ] as const)('%s on API %i uses the public API', async (radio, apiLevel, functionName) => {
    const native = mockPowerSystem({ apiLevel, privilege: 'shizuku' });
    await expect(switchRadio(native, radio, false)).resolves.toBe(true);
    expect(native[functionName]).toHaveBeenCalledWith(false);
    expect(native.runShizukuCommand).not.toHaveBeenCalled();
  });

  test.each([
    ['wifi', 29, false, 'svc wifi disable'],
    ['wifi', 30, false, 'cmd wifi set-wifi-enabled disabled'],
    ['wifi', 36, true, 'cmd wifi set-wifi-enabled enabled'],
    ['mobileData', 26, true, 'svc data enable'],
    ['mobileData', 30, false, 'cmd phone data disable'],
    ['bluetooth', 33, true, 'cmd bluetooth_manager enable'],
  ] as const)('%s on API %i to %s runs "%s"', async (radio, apiLevel, isEnabled, expected) => {
    const native = mockPowerSystem({ apiLevel, privilege: 'shizuku' });
    await switchRadio(native, radio, isEnabled);
    expect(native.runShizukuCommand.mock.calls).toEqual([[expected.split(' ')]]);
  });

  test('a refusal by the public API falls back to the shell', async () => {
    const native = mockPowerSystem({ apiLevel: 31, privilege: 'shizuku' });
    native.setBluetoothEnabled.mockResolvedValue(false);
    await switchRadio(native, 'bluetooth', true);
    expect(native.runShizukuCommand).toHaveBeenCalledWith(['svc', 'bluetooth', 'enable']);
  });

  test('an unknown `cmd` command falls back to `svc`', async () => {
    const native = mockPowerSystem({ privilege: 'root' });
    native.runRootCommand.mockResolvedValueOnce({ exitCode: 255, output: 'Unknown command: data' });
    await expect(switchRadio(native, 'mobileData', false)).resolves.toBe(true);
    expect(native.runRootCommand).toHaveBeenLastCalledWith(['svc', 'data', 'disable']);
  });

  test('an exception in the output is a refusal, even with exit code 0', async () => {
    const native = mockPowerSystem({ privilege: 'shizuku' });
    const output = 'java.lang.SecurityException: uid 2000 does not have permission';
    native.runShizukuCommand.mockResolvedValue({ exitCode: 0, output });
    await expect(switchRadio(native, 'wifi', false)).resolves.toBe(false);
  });

  test('a shell that dies before it answers is not a refusal', async () => {
    const native = mockPowerSystem({ privilege: 'shizuku' });
    native.runShizukuCommand.mockResolvedValue({ exitCode: -1, output: '' });
    await expect(switchRadio(native, 'wifi', false)).resolves.toBe(true);
  });

  test('without a privilege the switch is refused', async () => {
    await expect(switchRadio(mockPowerSystem(), 'wifi', false)).resolves.toBe(false);
  });
});
