import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { QUERY_KEYS } from '@/constants/queryKeys';
import type { PermissionName, PermissionStatus } from '@/services/PermissionService';

import { useActions } from './useActions';
import { useServices } from './useServices';
import { useToast } from './useToast';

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
  const actions = useActions();
  const queryClient = useQueryClient();
  const { showToast } = useToast();

  const query = useQuery({
    queryKey: QUERY_KEYS.permissions,
    queryFn: () => permissions.getStatuses(),
  });
  const request = useMutation({
    mutationFn: (name: PermissionName) => permissions.requestPermission(name),
    onError: () => showToast({ kind: 'error', message: "Couldn't ask Android. Try again." }),
    onSettled: async () => {
      await actions.refreshEngine();
      await queryClient.invalidateQueries({ queryKey: QUERY_KEYS.access });
    },
  });

  return {
    statuses: query.data,
    isError: query.isError,
    refetch: () => void query.refetch(),
    requestedName: request.isPending ? request.variables : null,
    requestPermission: (name) => request.mutateAsync(name).catch(() => 'denied'),
  };
}
