import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { Badge, type BadgeProps } from '@/components/ui';
import type { PermissionStatus } from '@/services/PermissionService';

export type PermissionBadgeStatus = PermissionStatus | 'skipped';

export const STATUS_BADGES: Record<PermissionBadgeStatus, BadgeProps> = {
  granted: { label: 'Allowed', tone: 'success', icon: Check },
  denied: { label: 'Denied', tone: 'warning', icon: X },
  undetermined: { label: 'Not allowed', tone: 'neutral' },
  skipped: { label: 'Skipped', tone: 'neutral' },
};

export function PermissionBadge({ status }: { status: PermissionBadgeStatus }): ReactElement {
  return <Badge {...STATUS_BADGES[status]} />;
}
