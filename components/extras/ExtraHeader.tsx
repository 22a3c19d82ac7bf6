import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPONENT_ICONS, IconTile, Text } from '@/components/ui';
import { SPACING } from '@/constants/design';
import type { Component } from '@/types/component';

interface ExtraHeaderProps {
  component: Component;
  title: string;
  subtitle?: string;
  /** Stands beside the title, or below it when large text needs the width. */
  badge?: ReactNode;
  isAvailable?: boolean;
}

export function ExtraHeader({
  component,
  title,
  subtitle,
  badge,
  isAvailable = false,
}: ExtraHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <IconTile icon={COMPONENT_ICONS[component]} tone={isAvailable ? 'primary' : 'neutral'} />
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Text role="heading" variant="bodyStrong" style={styles.title}>
            {title}
          </Text>
          {badge}
        </View>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  title: { flexShrink: 1 },
});
