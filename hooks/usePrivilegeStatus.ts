import { useQuery } from '@tanstack/react-query';

import { QUERY_KEYS } from '@/constants/queryKeys';
import type { PrivilegeStatus } from '@/services/PermissionService';

import { useAccessRequest } from './useAccessRequest';
import { useServices } from './useServices';

export type PrivilegeSource = 'shizuku' | 'root';

export interface Privilege {
  /** Undefined until the first read has succeeded. */
  status: PrivilegeStatus | undefined;
  isError: boolean;
  refetch: () => void;
  /** The source whose request is open. */
  requestedSource: PrivilegeSource | null;
  /** Resolves after `status` and the engine are current. A failure shows a toast, as null. */
  requestPrivilege: (source: PrivilegeSource) => Promise<PrivilegeStatus | null>;
}

export function usePrivilegeStatus(): Privilege {
  const { permissions } = useServices();
  const query = useQuery({
    queryKey: QUERY_KEYS.privilegeStatus,
    queryFn: () => permissions.getPrivilegeStatus(),
  });
  const { pendingTarget, sendRequest } = useAccessRequest((source: PrivilegeSource) =>
    permissions.requestPrivilege(source),
  );

  return {
    status: query.data,
    isError: query.isError,
    refetch: () => void query.refetch(),
    requestedSource: pendingTarget,
    requestPrivilege: (source) => sendRequest(source).catch(() => null),
  };
}
