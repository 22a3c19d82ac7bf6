import type { PermissionName } from '@/services/PermissionService';
import { mapComponents, type Component } from '@/types/component';

import { useAppState } from './useAppState';
import { useFeatureLock } from './useFeatureLock';
import { usePermissions } from './usePermissions';

export type ComponentAvailability = 'available' | 'locked' | 'needsPermission' | 'unsupported';

export const REQUIRED_PERMISSIONS: Partial<Record<Component, PermissionName>> = {
  brightness: 'writeSettings',
  bluetooth: 'bluetooth',
};

/** Returns whether a rule can control each component. Without a snapshot, support is assumed. */
export function useComponentAvailability(): Record<Component, ComponentAvailability> {
  const support = useAppState(({ engine }) =>
    mapComponents((component) => engine?.components[component].capability.supported ?? true),
  );
  const { statuses } = usePermissions();
  const brightnessLock = useFeatureLock('brightness');

  return mapComponents((component) => {
    if (component === 'brightness' && brightnessLock.isLocked) return 'locked';
    if (support[component]) return 'available';
    const permission = REQUIRED_PERMISSIONS[component];
    return permission && statuses?.[permission] !== 'granted' ? 'needsPermission' : 'unsupported';
  });
}
