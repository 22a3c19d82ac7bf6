import { useQuery } from '@tanstack/react-query';

import { QUERY_KEYS } from '@/constants/queryKeys';
import type { PermissionName, PermissionStatus } from '@/services/PermissionService';

import { useAccessRequest } from './useAccessRequest';
import { useServices } from './useServices';

export interface Permissions {
  /** Undefined until the first read has succeeded. */
  statuses: Record<PermissionName, PermissionStatus> | undefined;
  isError: boolean;
  refetch: () => void;
  /** The permission whose request is open. */
  requestedName: PermissionName | null;
  /** Resolves after `statuses` and the engine are current. A failure shows a toast, as `denied`. */
  requestPermission: (name: PermissionName) => Promise<PermissionStatus>;
}

export function usePermissions(): Permissions {
  const { permissions } = useServices();
  const query = useQuery({
    queryKey: QUERY_KEYS.permissions,
    queryFn: () => permissions.getStatuses(),
  });
  const { pendingTarget, sendRequest } = useAccessRequest((name: PermissionName) =>
    permissions.requestPermission(name),
  );

  return {
    statuses: query.data,
    isError: query.isError,
    refetch: () => void query.refetch(),
    requestedName: pendingTarget,
    requestPermission: (name) => sendRequest(name).catch(() => 'denied'),
  };
}
