import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PERMISSION_DETAILS } from '@/components/permissions/permissionDetails';
import { Badge, Button, Card, Icon, LockBadge, Text, Touchable } from '@/components/ui';
import { SPACING } from '@/constants/design';
import { TIER_NAMES, type PaidFeature } from '@/constants/tiers';
import { useAppState } from '@/hooks/useAppState';
import { useFeatureLock } from '@/hooks/useFeatureLock';
import { usePermissions } from '@/hooks/usePermissions';
import type { PermissionName } from '@/services/PermissionService';
import type { Component } from '@/types/component';

import { ExtraHeader } from './ExtraHeader';
import { ExtraNotice } from './ExtraNotice';

interface PaidExtraCardProps extends PropsWithChildren {
  component: Component;
  feature: PaidFeature;
  permissionName: PermissionName;
  title: string;
  /** What the current settings do, in one line. */
  summary: string;
  /** Shown in place of the settings while the tier locks them. */
  benefits: string[];
}

/** Shows `children` only when the tier, the permission and the phone all allow the settings. */
export function PaidExtraCard({
  component,
  feature,
  permissionName,
  title,
  summary,
  benefits,
  children,
}: PaidExtraCardProps): ReactElement {
  const { isLocked, requiredTier, openUpgrade } = useFeatureLock(feature);
  const { statuses, requestedName, requestPermission } = usePermissions();
  const isSupported = useAppState((state) => state.snapshot?.capabilities[component].supported);
  const header = { component, title };

  if (isLocked) {
    const tierName = TIER_NAMES[requiredTier];
    return (
      <Card isPadded={false}>
        <Touchable
          aria-label={`${title}. Locked, needs ${tierName}`}
          accessibilityHint={benefits.join('. ')}
          onPress={openUpgrade}
          style={styles.lockedContent}
        >
          <ExtraHeader {...header} badge={<LockBadge tier={requiredTier} />} />
          {benefits.map((benefit) => (
            <View key={benefit} style={styles.line}>
              <Icon icon={Check} color="success" size="sm" />
              <Text variant="caption" color="textSecondary" style={styles.lineText}>
                {benefit}
              </Text>
            </View>
          ))}
          <View style={styles.line}>
            <Text variant="bodyStrong" color="primary" style={styles.lineText}>
              Unlock with {tierName}
            </Text>
            <Icon icon={ChevronRight} color="primary" />
          </View>
        </Touchable>
      </Card>
    );
  }

  if (isSupported) {
    return (
      <Card>
        <ExtraHeader {...header} subtitle={summary} isAvailable />
        {children}
        <ExtraNotice component={component} />
      </Card>
    );
  }

  if (statuses?.[permissionName] === 'granted') {
    return (
      <Card>
        <ExtraHeader {...header} subtitle="Not supported by this system" />
      </Card>
    );
  }

  const permission = PERMISSION_DETAILS[permissionName];
  return (
    <Card>
      <ExtraHeader {...header} badge={<Badge label="Unavailable" tone="warning" />} />
      <Text variant="caption" color="textSecondary">
        {`This needs Android's "${permission.title}" permission.`}
      </Text>
      <Button
        label="Allow"
        aria-label={`Allow ${permission.title}`}
        variant="soft"
        isLoading={requestedName === permissionName}
        onPress={() => requestPermission(permissionName)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  lockedContent: { gap: SPACING.md, padding: SPACING.lg },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  lineText: { flex: 1 },
});
