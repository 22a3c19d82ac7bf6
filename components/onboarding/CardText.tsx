import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  PermissionBadge,
  type PermissionBadgeStatus,
} from '@/components/permissions/PermissionBadge';
import { PERMISSION_DETAILS } from '@/components/permissions/permissionDetails';
import { UnavailableFeatures } from '@/components/permissions/UnavailableFeatures';
import { LiveRegion, Text } from '@/components/ui';
import { SPACING } from '@/constants/design';

import type { OnboardingCard } from './onboardingCards';
import { SwitchingNote } from './SwitchingNote';

interface CardTextProps {
  card: OnboardingCard;
  /** Null on the introduction. */
  status: PermissionBadgeStatus | null;
}

/** The permission's name and status above the card's title. */
export function CardHeading({
  card,
  status,
  isCompact,
}: CardTextProps & { isCompact: boolean }): ReactElement {
  return (
    <View style={styles.heading}>
      {card.permissionName && (
        <LiveRegion style={styles.permission}>
          <Text variant="overline" color="primary">
            {PERMISSION_DETAILS[card.permissionName].title}
          </Text>
          {status && status !== 'undetermined' && <PermissionBadge status={status} />}
        </LiveRegion>
      )}
      <Text role="heading" variant={isCompact ? 'headline' : 'display'} maxFontSizeMultiplier={1.4}>
        {card.title}
      </Text>
    </View>
  );
}

/** The reason for the permission, and what a denial or a skip costs. */
export function CardMessage({ card, status }: CardTextProps): ReactElement {
  const isDeclined = status === 'denied' || status === 'skipped';
  return (
    <>
      <Text color="textSecondary">{card.message}</Text>
      {card.permissionName && isDeclined && (
        <View>
          <UnavailableFeatures name={card.permissionName} />
          <Text variant="caption" color="textSecondary">
            You can allow it later in Permissions.
          </Text>
        </View>
      )}
      {card.permissionName === 'batteryExemption' && <SwitchingNote />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs },
  permission: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.sm,
    minHeight: 22,
  },
});
