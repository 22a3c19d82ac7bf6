import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  interpolateColor,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, OPACITIES, RADII, type ColorName } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';

import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 48;
const TRACK_HEIGHT = 28;
const BORDER_WIDTH = 2;
const THUMB_SIZE = 22;
const THUMB_MARGIN = 1;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * (BORDER_WIDTH + THUMB_MARGIN);

const SURFACE_COLORS = {
  card: { offTrack: 'inset', offThumb: 'textSecondary', onTrack: 'primary', onThumb: 'onTone' },
  header: {
    offTrack: 'header',
    offThumb: 'onHeaderSecondary',
    onTrack: 'onHeaderSuccess',
    onThumb: 'header',
  },
} as const satisfies Record<string, Record<string, ColorName>>;

export interface SwitchIndicatorProps {
  value: boolean;
  surface?: keyof typeof SURFACE_COLORS;
}

/** The track and thumb alone, for a larger control that has the switch role itself. */
export function SwitchIndicator({ value, surface = 'card' }: SwitchIndicatorProps): ReactElement {
  const { colors } = useTheme();
  const colorNames = SURFACE_COLORS[surface];
  const offTrack = colors[colorNames.offTrack];
  const offThumb = colors[colorNames.offThumb];
  const onTrack = colors[colorNames.onTrack];
  const onThumb = colors[colorNames.onThumb];

  // `withTiming` jumps to its target when the system asks for reduced motion.
  const progress = useDerivedValue(() =>
    withTiming(value ? 1 : 0, { duration: ANIMATION_DURATION_MS }),
  );
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(progress.get(), [0, 1], [offTrack, onTrack]),
    borderColor: interpolateColor(progress.get(), [0, 1], [offThumb, onTrack]),
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(progress.get(), [0, 1], [offThumb, onThumb]),
    transform: [
      { translateX: progress.get() * THUMB_TRAVEL },
      { scale: interpolate(progress.get(), [0, 1], [0.7, 1]) },
    ],
  }));

  return (
    <Animated.View aria-hidden style={[styles.track, trackStyle]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </Animated.View>
  );
}

interface SwitchValueProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export interface SwitchProps extends SwitchValueProps {
  /** Read by TalkBack. */
  label: string;
}

export function Switch({ label, value, onValueChange }: SwitchProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      style={styles.target}
    >
      <SwitchIndicator value={value} />
    </Touchable>
  );
}

export type SwitchRowProps = SwitchValueProps &
  Omit<ListRowProps, 'value' | 'trailing' | 'onPress' | 'role' | 'aria-checked'>;

/** A list row that is one switch. Its accessible label defaults to `title`. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <View style={rowProps.isDisabled && styles.disabled}>
          <SwitchIndicator value={value} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center' },
  track: {
    width: TRACK_WIDTH,
    height: TRACK_HEIGHT,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADII.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, margin: THUMB_MARGIN, borderRadius: RADII.pill },
  disabled: { opacity: OPACITIES.disabled },
});
