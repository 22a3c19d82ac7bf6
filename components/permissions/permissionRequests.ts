import type { Permissions } from '@/hooks/usePermissions';
import type { PermissionName, PermissionStatus } from '@/services/PermissionService';

/** Android grants background location only after foreground location. */
function listRequiredNames(name: PermissionName): PermissionName[] {
  return name === 'backgroundLocation' ? ['location', name] : [name];
}

/** Returns the status of the first missing permission among `name` and its prerequisite. */
export function getEffectiveStatus(
  statuses: Permissions['statuses'],
  name: PermissionName,
): PermissionStatus {
  const requiredStatuses = listRequiredNames(name).map(
    (requiredName) => statuses?.[requiredName] ?? 'undetermined',
  );
  return requiredStatuses.find((status) => status !== 'granted') ?? 'granted';
}

/** Requests the prerequisite of `name`, then `name`. Stops at the first one that is not granted. */
export async function requestWithPrerequisite(
  { statuses, requestPermission }: Permissions,
  name: PermissionName,
): Promise<PermissionStatus> {
  for (const requiredName of listRequiredNames(name)) {
    if (statuses?.[requiredName] === 'granted') continue;
    const status = await requestPermission(requiredName);
    if (status !== 'granted') return status;
  }
  return 'granted';
}
