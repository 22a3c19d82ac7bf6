import { createRuntime } from '@/lib/runtime/createRuntime';
import type { Runtime } from '@/lib/runtime/Runtime';
import type { KeyValueStorage } from '@/services/KeyValueStorage';
import type { Services } from '@/services/Services';

import type { DeviceStore } from './deviceState';
import { FakeAppCatalog } from './FakeAppCatalog';
import { FakeBilling } from './FakeBilling';
import { FakeDeviceUi } from './FakeDeviceUi';
import { FakeLocation } from './FakeLocation';
import { FakeNotifier } from './FakeNotifier';
import { FakePermissions } from './FakePermissions';
import type { FakeProcess } from './FakeProcess';
import { FakeStorage } from './FakeStorage';
import { FakeSystem } from './FakeSystem';

/** One run of the app: the production runtime on a fresh set of stand-ins. */
export interface AppInstance {
  process: FakeProcess;
  system: FakeSystem;
  location: FakeLocation;
  notifier: FakeNotifier;
  deviceUi: FakeDeviceUi;
  services: Services;
  runtime: Runtime;
}

export function startAppInstance(
  device: DeviceStore,
  disk: KeyValueStorage,
  process: FakeProcess,
): AppInstance {
  const system = new FakeSystem(device, process);
  const location = new FakeLocation(device, process);
  const notifier = new FakeNotifier(device, process);
  const deviceUi = new FakeDeviceUi(device);
  const services: Services = {
    appCatalog: new FakeAppCatalog(device),
    billing: new FakeBilling(device),
    clock: {
      getEpochMs: () => device.getState().epochMs,
      is24HourFormat: () => device.getState().is24HourFormat,
    },
    deviceUi,
    location: process.guardService(location),
    notifier: process.guardService(notifier),
    permissions: new FakePermissions(device),
    storage: process.guardService(new FakeStorage(device, disk)),
    system: process.guardService(system),
  };
  const runtime = createRuntime(services);
  // This request shares the runtime's first pass, which gives the process a task to wait for.
  process.trackTask(runtime.actions.refreshEngine());
  return { process, system, location, notifier, deviceUi, services, runtime };
}
