import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { withTimeout } from 'es-toolkit/promise';
import { useId } from 'react';

import { QUERY_KEYS } from '@/constants/queryKeys';
import type { LocationFix } from '@/types/place';

import { useServices } from './useServices';

const FIX_TIMEOUT_MS = 15_000;

/** Requests one fix for the calling screen. With no fix in 15 s, `error` is a `TimeoutError`. */
export function useCurrentFix(isEnabled: boolean): UseQueryResult<LocationFix> {
  const { location } = useServices();
  // A key per mount keeps a new screen from reusing the fix, or the open request, of an earlier one.
  const requestId = useId();
  return useQuery({
    queryKey: QUERY_KEYS.currentFix(requestId),
    queryFn: () => withTimeout(() => location.getCurrentFix(), FIX_TIMEOUT_MS),
    enabled: isEnabled,
    staleTime: Infinity,
    gcTime: 0,
  });
}
