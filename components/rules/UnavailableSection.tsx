import type { ReactElement } from 'react';

import { BadgeRow, Card, COMPONENT_ICONS, ListRow, LockBadge } from '@/components/ui';
import { COMPONENT_NAMES } from '@/constants/labels';
import { REQUIRED_PERMISSIONS, type ComponentAvailability } from '@/hooks/useComponentAvailability';
import { useFeatureLock } from '@/hooks/useFeatureLock';
import { usePermissions } from '@/hooks/usePermissions';
import type { Component } from '@/types/component';

interface UnavailableSectionProps {
  component: Component;
  cause: Exclude<ComponentAvailability, 'available'>;
}

/** Stands in for a rule that cannot run, and offers the remedy where there is one. */
export function UnavailableSection({ component, cause }: UnavailableSectionProps): ReactElement {
  const { requestPermission, requestedName } = usePermissions();
  const permission = REQUIRED_PERMISSIONS[component];
  const brightnessLock = useFeatureLock('brightness');
  const rowProps = {
    title: COMPONENT_NAMES[component],
    icon: COMPONENT_ICONS[component],
    tone: 'neutral',
  } as const;

  return (
    <Card isPadded={false}>
      {cause === 'locked' && (
        <ListRow {...rowProps} onPress={brightnessLock.openUpgrade}>
          <BadgeRow>
            <LockBadge tier={brightnessLock.requiredTier} />
          </BadgeRow>
        </ListRow>
      )}
      {cause === 'needsPermission' && permission && (
        <ListRow
          {...rowProps}
          subtitle="Unavailable · tap to give permission"
          subtitleColor="warning"
          isDisabled={requestedName === permission}
          onPress={() => void requestPermission(permission)}
        />
      )}
      {cause === 'unsupported' && (
        <ListRow {...rowProps} subtitle="Not supported by this system" isDisabled />
      )}
    </Card>
  );
}
