import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
  PrivilegeStatus,
  SystemScreen,
} from '@/services/PermissionService';

import type { DeviceStore } from './deviceState';

/** Answers each dialog at once with `DeviceState.permissionAnswer`. */
export class FakePermissions implements PermissionService {
  constructor(private readonly device: DeviceStore) {}

  async getStatuses(): Promise<Record<PermissionName, PermissionStatus>> {
    return this.device.getState().permissions;
  }

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    const { permissions, permissionAnswer } = this.device.getState();
    this.device.setState({ permissions: { ...permissions, [name]: permissionAnswer } });
    return permissionAnswer;
  }

  async getPrivilegeStatus(): Promise<PrivilegeStatus> {
    return this.device.getState().privilege;
  }

  async requestPrivilege(source: 'shizuku' | 'root'): Promise<PrivilegeStatus> {
    const { privilege, permissionAnswer } = this.device.getState();
    if (source === 'root') {
      this.device.setState({ privilege: { ...privilege, root: permissionAnswer } });
    } else if (privilege.shizuku === 'notAuthorized' && permissionAnswer === 'granted') {
      this.device.setState({ privilege: { ...privilege, shizuku: 'ready' } });
    }
    return this.getPrivilegeStatus();
  }

  async openSystemScreen(screen: SystemScreen): Promise<void> {
    this.device.setState({ openedSystemScreen: screen });
  }
}
