import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { createPermissions, type DeviceState } from './deviceState';
import { FakePhone } from './FakePhone';
import { resetPhone } from './phoneSetup';

/** A development build shares its storage with the production bundle, so the keys are kept apart. */
const KEY_PREFIX = 'dev.';
const DEVICE_KEY = 'device';

const disk: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(KEY_PREFIX + key),
  setItem: (key, value) => AsyncStorage.setItem(KEY_PREFIX + key, value),
  removeItem: (key) => AsyncStorage.removeItem(KEY_PREFIX + key),
};

/** Puts `phone` into the state of a first launch, at the real current time. */
export function reinstallApp(phone: FakePhone): Promise<void> {
  return resetPhone(phone, {
    startAt: new Date().toISOString(),
    onboardingDone: false,
    device: { isAppOpen: true, permissions: createPermissions('undetermined') },
  });
}

/** Resolves to a running phone whose device state and stored data survive a reload. */
export async function loadPersistentPhone(): Promise<FakePhone> {
  const phone = new FakePhone(disk);
  const storedText = await disk.getItem(DEVICE_KEY);
  phone.device.subscribe((state) => void disk.setItem(DEVICE_KEY, JSON.stringify(state)));
  if (storedText === null) {
    await reinstallApp(phone);
  } else {
    phone.device.setState({
      ...(JSON.parse(storedText) as DeviceState),
      timePickerTime: null,
      isFastForwarding: false,
    });
    await phone.startProcess();
  }
  return phone;
}
