import type { AppCatalog } from './AppCatalog';
import type { Billing } from './Billing';
import type { Clock } from './Clock';
import type { DeviceUi } from './DeviceUi';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LocationService } from './LocationService';
import type { Notifier } from './Notifier';
import type { PermissionService } from './PermissionService';
import type { PowerSystem } from './PowerSystem';

/** Every dependency outside the app. The entry point creates them and hands them in. */
export interface Services {
  appCatalog: AppCatalog;
  billing: Billing;
  clock: Clock;
  deviceUi: DeviceUi;
  location: LocationService;
  notifier: Notifier;
  permissions: PermissionService;
  storage: KeyValueStorage;
  system: PowerSystem;
}
