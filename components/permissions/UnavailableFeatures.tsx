import type { ReactElement } from 'react';

import { Text } from '@/components/ui';
import { formatList } from '@/lib/format/list';
import type { PermissionName } from '@/services/PermissionService';

import { PERMISSION_DETAILS } from './permissionDetails';

/** Names the features that depend on the missing permission `name`. */
export function UnavailableFeatures({ name }: { name: PermissionName }): ReactElement {
  return (
    <Text variant="caption" color="textSecondary">
      <Text variant="label" color="warning">
        Unavailable:
      </Text>{' '}
      {formatList(PERMISSION_DETAILS[name].dependentFeatures)}
    </Text>
  );
}
