import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { QUERY_KEYS } from '@/constants/queryKeys';
import type { PrivilegeStatus } from '@/services/PermissionService';

import { useActions } from './useActions';
import { useServices } from './useServices';
import { useToast } from './useToast';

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
  const actions = useActions();
  const queryClient = useQueryClient();
  const { showToast } = useToast();

  const query = useQuery({
    queryKey: QUERY_KEYS.privilegeStatus,
    queryFn: () => permissions.getPrivilegeStatus(),
  });
  const request = useMutation({
    mutationFn: (source: PrivilegeSource) => permissions.requestPrivilege(source),
    onError: () => showToast({ kind: 'error', message: "Couldn't ask for access. Try again." }),
    onSettled: async () => {
      await actions.refreshEngine();
      await queryClient.invalidateQueries({ queryKey: QUERY_KEYS.access });
    },
  });

  return {
    status: query.data,
    isError: query.isError,
    refetch: () => void query.refetch(),
    requestedSource: request.isPending ? request.variables : null,
    requestPrivilege: (source) => request.mutateAsync(source).catch(() => null),
  };
}
