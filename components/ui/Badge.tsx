import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, type Tone } from '@/constants/design';
import { TIER_NAMES } from '@/constants/tiers';
import { useTheme } from '@/hooks/useTheme';
import type { PaidTier } from '@/types/settings';

import { Icon } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Defaults to `label`. */
  'aria-label'?: string;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
  'aria-label': accessibleLabel,
}: BadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Soft`] }]}>
      {icon && <Icon icon={icon} color={tone} size="xs" />}
      <Text
        aria-label={accessibleLabel}
        variant="meta"
        weight="semibold"
        color={tone}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

export function LockBadge({ tier }: { tier: PaidTier }): ReactElement {
  const tierName = TIER_NAMES[tier];
  return (
    <Badge label={tierName} aria-label={`Locked, needs ${tierName}`} tone="warning" icon={Lock} />
  );
}

/** Wraps badges onto as many lines as they need. */
export function BadgeRow({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.sm,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
