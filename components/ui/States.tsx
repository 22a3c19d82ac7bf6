import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';

import { Button, type ButtonProps } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: ButtonProps;
  /** Fits inside a card. Otherwise the state fills the free height, and is centred in it. */
  isCompact?: boolean;
}

export function EmptyState({
  icon,
  tone = 'neutral',
  title,
  message,
  action,
  isCompact = false,
}: EmptyStateProps): ReactElement {
  return (
    <View style={[styles.state, !isCompact && styles.filling]}>
      <IconTile icon={icon} tone={tone} size={isCompact ? 'md' : 'lg'} />
      <View style={styles.text}>
        <Text role="heading" variant={isCompact ? 'bodyStrong' : 'subtitle'} isCentered>
          {title}
        </Text>
        <Text variant={isCompact ? 'caption' : 'body'} color="textSecondary" isCentered>
          {message}
        </Text>
      </View>
      {action && <Button variant="soft" {...action} />}
    </View>
  );
}

export interface ErrorStateProps extends Pick<EmptyStateProps, 'title' | 'message' | 'isCompact'> {
  onRetry: () => void;
}

export function ErrorState({ onRetry, ...stateProps }: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      {...stateProps}
      icon={CircleAlert}
      tone="danger"
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

export function LoadingState({ label }: { label: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={label} style={[styles.state, styles.filling]}>
      <ActivityIndicator aria-hidden color={colors.primary} size="large" />
      <Text variant="caption" color="textSecondary" isCentered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  filling: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.lg,
  },
  text: { gap: SPACING.xs, maxWidth: 320 },
});
