import { RuntimeContext } from '@/contexts/RuntimeContext';
import { useRequiredContext } from '@/contexts/useRequiredContext';

import { usePermissions } from './usePermissions';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** In the order in which Android requires them to be requested. */
const LOCATION_PERMISSIONS = ['location', 'backgroundLocation'] as const;
export type LocationPermission = (typeof LOCATION_PERMISSIONS)[number];

export interface LocationAccess {
  /** The first permission that is not granted. Null also while the statuses are unknown. */
  missingPermission: LocationPermission | null;
  /** True when `missingPermission` has never been requested. */
  isUndetermined: boolean;
  /** Requests each missing permission. Resolves to whether foreground location is granted. */
  requestAccess: () => Promise<boolean>;
  openLocationSettings: () => void;
  /** Registers the geofences again, and shows a toast if location is still off. */
  retryGeofences: () => Promise<void>;
}

export function useLocationAccess(): LocationAccess {
  const { permissions } = useServices();
  const { store, actions } = useRequiredContext(RuntimeContext);
  const { statuses, requestPermission } = usePermissions();
  const { showToast } = useToast();
  const missingPermission =
    LOCATION_PERMISSIONS.find((name) => statuses && statuses[name] !== 'granted') ?? null;

  async function ensurePermission(name: LocationPermission): Promise<boolean> {
    return statuses?.[name] === 'granted' || (await requestPermission(name)) === 'granted';
  }

  return {
    missingPermission,
    isUndetermined: missingPermission !== null && statuses?.[missingPermission] === 'undetermined',
    requestAccess: async () => {
      const hasForegroundAccess = await ensurePermission('location');
      if (hasForegroundAccess) await ensurePermission('backgroundLocation');
      return hasForegroundAccess;
    },
    openLocationSettings: () =>
      void permissions
        .openSystemScreen('locationSettings')
        .catch(() => showToast({ kind: 'error', message: "Couldn't open location settings." })),
    retryGeofences: async () => {
      await actions.refreshEngine();
      if (store.getState().engine?.isLocationOff) {
        showToast({ kind: 'error', message: 'Location is still off' });
      }
    },
  };
}
