import AsyncStorage from '@react-native-async-storage/async-storage';

import { nativePlayBilling, nativePowerSystem, nativeSystemAccess } from '@/modules/power-system';
import type { Services } from '@/services/Services';

import { AndroidAppCatalog } from './AndroidAppCatalog';
import { AndroidDeviceUi } from './AndroidDeviceUi';
import { AndroidLocationService } from './AndroidLocationService';
import { AndroidNotifier } from './AndroidNotifier';
import { AndroidPermissionService } from './AndroidPermissionService';
import { PlayBilling } from './PlayBilling';
import { AndroidPowerSystem } from './power/AndroidPowerSystem';

export interface AndroidServices extends Services {
  location: AndroidLocationService;
  notifier: AndroidNotifier;
  system: AndroidPowerSystem;
}

export function createServices(): AndroidServices {
  const system = new AndroidPowerSystem(nativePowerSystem, nativeSystemAccess, AsyncStorage);
  return {
    appCatalog: new AndroidAppCatalog(nativeSystemAccess),
    billing: new PlayBilling(nativePlayBilling),
    clock: {
      getEpochMs: () => Date.now(),
      is24HourFormat: () => nativeSystemAccess.is24HourFormat(),
    },
    deviceUi: new AndroidDeviceUi(nativeSystemAccess),
    location: new AndroidLocationService(),
    notifier: new AndroidNotifier((component) => system.openPanel(component)),
    permissions: new AndroidPermissionService(nativePowerSystem, nativeSystemAccess),
    storage: AsyncStorage,
    system,
  };
}

/** Call it while the entry file is evaluated, after the runtime has set its listeners. */
export function registerBackgroundTasks({ location, notifier, system }: AndroidServices): void {
  system.registerEngineTask();
  location.registerGeofenceTask();
  notifier.registerResponseTask();
}
