import { useMutation, useQueryClient } from '@tanstack/react-query';

import { QUERY_KEYS } from '@/constants/queryKeys';

import { useActions } from './useActions';
import { useToast } from './useToast';

interface AccessRequest<Target, Result> {
  /** The argument of the request that is open. */
  pendingTarget: Target | null;
  /** Resolves after the engine and every access query are current. A failure shows a toast. */
  sendRequest: (target: Target) => Promise<Result>;
}

/** Requests a permission or a privilege through `requestAccess`. */
export function useAccessRequest<Target, Result>(
  requestAccess: (target: Target) => Promise<Result>,
): AccessRequest<Target, Result> {
  const actions = useActions();
  const queryClient = useQueryClient();
  const { showToast } = useToast();

  const request = useMutation({
    mutationFn: requestAccess,
    onError: () => showToast({ kind: 'error', message: "Couldn't ask for access. Try again." }),
    onSettled: async () => {
      await actions.refreshEngine();
      await queryClient.invalidateQueries({ queryKey: QUERY_KEYS.access });
    },
  });

  return {
    pendingTarget: request.isPending ? request.variables : null,
    sendRequest: request.mutateAsync,
  };
}
