import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Icon, IconTile, LockBadge, Text, Touchable } from '@/components/ui';
import { SPACING } from '@/constants/design';
import type { FeatureLock } from '@/hooks/useFeatureLock';
import { useFontScale } from '@/hooks/useFontScale';
import type { PermissionName, PermissionStatus } from '@/services/PermissionService';

import { STATUS_BADGES } from './PermissionBadge';
import { PERMISSION_DETAILS } from './permissionDetails';
import { UnavailableFeatures } from './UnavailableFeatures';

const MIN_HEADING_WIDTH = 148;

interface PermissionRowProps {
  name: PermissionName;
  status: PermissionStatus;
  isRequesting: boolean;
  onRequest: () => void;
  /** While it is locked, the row opens Upgrade instead of requesting the permission. */
  lock?: FeatureLock;
}

export function PermissionRow({
  name,
  status,
  isRequesting,
  onRequest,
  lock,
}: PermissionRowProps): ReactElement {
  const fontScale = useFontScale();
  const { title, icon, purpose } = PERMISSION_DETAILS[name];
  const isGranted = status === 'granted';

  const requestControl = lock?.isLocked ? (
    <Touchable
      aria-label={`Upgrade to use ${title}`}
      onPress={lock.openUpgrade}
      style={styles.lock}
    >
      <LockBadge tier={lock.requiredTier} />
    </Touchable>
  ) : (
    <Button
      label="Allow"
      aria-label={`Allow ${title}`}
      variant="soft"
      isLoading={isRequesting}
      onPress={onRequest}
    />
  );

  return (
    <View testID={`permission-${name}`} style={styles.row}>
      <View style={styles.header}>
        <View accessible style={[styles.heading, { flexBasis: MIN_HEADING_WIDTH * fontScale }]}>
          <IconTile icon={icon} tone={isGranted ? 'primary' : 'neutral'} />
          <View style={styles.headingText}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" weight="medium" color={STATUS_BADGES[status].tone}>
              {STATUS_BADGES[status].label}
            </Text>
          </View>
          {isGranted && <Icon icon={CircleCheck} color="success" />}
        </View>
        {!isGranted && requestControl}
      </View>
      <View accessible style={styles.description}>
        <Text variant="caption" color="textSecondary">
          {purpose}
        </Text>
        {!isGranted && <UnavailableFeatures name={name} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  heading: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.md,
  },
  headingText: { flex: 1 },
  description: { gap: SPACING.xs },
  lock: { justifyContent: 'center' },
});
