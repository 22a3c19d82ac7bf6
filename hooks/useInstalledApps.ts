import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { QUERY_KEYS } from '@/constants/queryKeys';
import { buildAppIndex, type IndexedApp } from '@/lib/apps/search';

import { useServices } from './useServices';

/** The search index of the installed apps, read again at each return to the foreground. */
export function useInstalledApps(): UseQueryResult<IndexedApp[]> {
  const { appCatalog } = useServices();
  return useQuery({
    queryKey: QUERY_KEYS.installedApps,
    queryFn: () => appCatalog.listInstalledApps(),
    select: buildAppIndex,
  });
}
