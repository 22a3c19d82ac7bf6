import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { QUERY_KEYS } from '@/constants/queryKeys';
import { buildAppIndex, type IndexedApp } from '@/lib/apps/search';

import { useServices } from './useServices';

/** The search index of the installed apps, read again whenever the screen becomes visible. */
export function useInstalledApps(): UseQueryResult<IndexedApp[]> {
  const { appCatalog } = useServices();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: QUERY_KEYS.installedApps,
    queryFn: () => appCatalog.listInstalledApps(),
    select: buildAppIndex,
    enabled: isFocused,
  });
}
