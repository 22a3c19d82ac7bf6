import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { RADII, SPACING, type ColorName } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';

export type StepState = 'done' | 'current' | 'upcoming';

const MARKER_SIZE = 28;

const STATE_APPEARANCES = {
  done: { fill: 'successSoft', content: 'success', label: 'done' },
  current: { fill: 'primary', content: 'onTone', label: 'to do now' },
  upcoming: { fill: 'inset', content: 'textSecondary', label: 'later' },
} as const satisfies Record<StepState, { fill: ColorName; content: ColorName; label: string }>;

interface NumberedStepProps extends PropsWithChildren {
  stepNumber: number;
  title: string;
  state: StepState;
  isLast: boolean;
}

/** One step of a vertical list, joined to the next by a line. */
export function NumberedStep({
  stepNumber,
  title,
  state,
  isLast,
  children,
}: NumberedStepProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content, label } = STATE_APPEARANCES[state];
  return (
    <View style={styles.step}>
      <View aria-hidden style={styles.track}>
        <View style={[styles.marker, { backgroundColor: colors[fill] }]}>
          {state === 'done' ? (
            <Icon icon={Check} color={content} size="sm" />
          ) : (
            <Text variant="label" color={content} maxFontSizeMultiplier={1.3}>
              {stepNumber}
            </Text>
          )}
        </View>
        {!isLast && <View style={[styles.connector, { backgroundColor: colors.border }]} />}
      </View>
      <View style={[styles.content, !isLast && styles.spaced]}>
        <Text
          role="heading"
          aria-label={`Step ${stepNumber}, ${label}: ${title}`}
          weight={state === 'current' ? 'semibold' : 'medium'}
          color={state === 'current' ? 'text' : 'textSecondary'}
        >
          {title}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: SPACING.md },
  track: { alignItems: 'center' },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: RADII.pill,
  },
  connector: { flex: 1, width: 2, marginVertical: SPACING.xxs, borderRadius: RADII.pill },
  content: { flex: 1, gap: SPACING.sm, paddingTop: SPACING.xs },
  spaced: { paddingBottom: 20 },
});
