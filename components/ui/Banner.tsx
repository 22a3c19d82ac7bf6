import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, type Tone } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { LiveRegion } from './LiveRegion';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface BannerAction {
  label: string;
  onPress: () => void;
  /** Defaults to `label`. */
  'aria-label'?: string;
}

export interface BannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: BannerAction;
  secondaryAction?: BannerAction;
}

export function Banner({
  title,
  message,
  tone = 'primary',
  icon = Info,
  action,
  secondaryAction,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const actions = [action, secondaryAction].filter((candidate) => candidate !== undefined);
  return (
    <LiveRegion style={[styles.banner, { backgroundColor: colors[`${tone}Soft`] }]}>
      <Icon icon={icon} color={tone} />
      <View style={styles.content}>
        <Text variant="bodyStrong">{title}</Text>
        {message ? (
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        ) : null}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress, 'aria-label': accessibleLabel = label }) => (
              <Touchable
                key={label}
                aria-label={accessibleLabel}
                onPress={() => onPress()}
                style={styles.action}
              >
                <Text variant="bodyStrong" color={tone}>
                  {label}
                </Text>
              </Touchable>
            ))}
          </View>
        )}
      </View>
    </LiveRegion>
  );
}

const VERTICAL_PADDING = 14;

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: VERTICAL_PADDING,
    borderRadius: RADII.lg,
  },
  content: { flex: 1, gap: SPACING.xxs },
  // The 48 dp targets overlap the message and the padding, so that the banner stays compact.
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xl,
    marginTop: -SPACING.sm,
    marginBottom: -VERTICAL_PADDING,
  },
  action: { justifyContent: 'center', maxWidth: '100%', paddingVertical: SPACING.md },
});
