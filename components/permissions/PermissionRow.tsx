import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconTile, LockBadge, Text, Touchable } from '@/components/ui';
import { SPACING } from '@/constants/design';
import type { FeatureLock } from '@/hooks/useFeatureLock';
import { useFontScale } from '@/hooks/useFontScale';
import type { PermissionName, PermissionStatus } from '@/services/PermissionService';

import { PermissionBadge } from './PermissionBadge';
import { PERMISSION_DETAILS } from './permissionDetails';
import { UnavailableFeatures } from './UnavailableFeatures';

const MIN_FEATURES_WIDTH = 112;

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

  return (
    <View testID={`permission-${name}`} style={styles.row}>
      <IconTile icon={icon} tone={isGranted ? 'primary' : 'neutral'} />
      <View style={styles.content}>
        <View accessible style={styles.description}>
          <View style={styles.line}>
            <Text variant="bodyStrong" style={styles.title}>
              {title}
            </Text>
            <PermissionBadge status={status} />
          </View>
          <Text variant="caption" color="textSecondary">
            {purpose}
          </Text>
        </View>
        {!isGranted && (
          <View style={styles.line}>
            <View style={[styles.features, { flexBasis: MIN_FEATURES_WIDTH * fontScale }]}>
              <UnavailableFeatures name={name} />
            </View>
            {lock?.isLocked ? (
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
            )}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
  },
  content: { flex: 1, gap: SPACING.sm },
  description: { gap: SPACING.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  title: { flexShrink: 1 },
  features: { flexGrow: 1, flexShrink: 1 },
  lock: { justifyContent: 'center' },
});
