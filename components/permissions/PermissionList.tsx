import { Fragment, type ReactElement } from 'react';

import { ErrorState, ListCard, LoadingState, SectionHeading } from '@/components/ui';
import { useFeatureLock } from '@/hooks/useFeatureLock';
import { usePermissions } from '@/hooks/usePermissions';
import type { PermissionName } from '@/services/PermissionService';

import { requestWithPrerequisite } from './permissionRequests';
import { PermissionRow } from './PermissionRow';

const LOCATION_NAMES: PermissionName[] = ['location', 'backgroundLocation'];

const SECTIONS: { title: string; names: PermissionName[] }[] = [
  { title: 'For every profile', names: ['batteryExemption', 'notifications', 'bluetooth'] },
  { title: 'For paid features', names: ['writeSettings', 'usageAccess', ...LOCATION_NAMES] },
];

export function PermissionList(): ReactElement {
  const permissions = usePermissions();
  const placesLock = useFeatureLock('places');
  const { statuses } = permissions;

  if (permissions.isError) {
    return (
      <ErrorState
        title="Couldn't read the permissions"
        message="Android didn't answer. Nothing has changed."
        onRetry={permissions.refetch}
      />
    );
  }
  if (!statuses) return <LoadingState label="Checking permissions" />;

  return (
    <>
      {SECTIONS.map(({ title, names }) => (
        <Fragment key={title}>
          <SectionHeading title={title} />
          <ListCard>
            {names.map((name) => (
              <PermissionRow
                key={name}
                name={name}
                status={statuses[name]}
                isRequesting={permissions.requestedName === name}
                onRequest={() => requestWithPrerequisite(permissions, name)}
                lock={LOCATION_NAMES.includes(name) ? placesLock : undefined}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
    </>
  );
}
