import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, OPACITIES, SPACING } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';
import type { IntegerRange } from '@/types/range';

import { Text } from './Text';

export interface SliderRowProps {
  label: string;
  value: number;
  /** `value` with its unit, such as "25%". */
  valueText: string;
  range: IntegerRange;
  step?: number;
  onValueChange: (value: number) => void;
  /** Called once, when the user lets go. */
  onSlidingComplete?: (value: number) => void;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  'aria-label'?: string;
}

export function SliderRow({
  label,
  value,
  valueText,
  range,
  step = 1,
  onValueChange,
  onSlidingComplete,
  isDisabled = false,
  'aria-label': accessibleLabel = label,
}: SliderRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={isDisabled && styles.disabled}>
      <View style={styles.heading}>
        <Text style={styles.label}>{label}</Text>
        <Text variant="bodyStrong" color="primary" isTabular>
          {valueText}
        </Text>
      </View>
      <Slider
        aria-label={accessibleLabel}
        aria-valuetext={valueText}
        value={value}
        minimumValue={range.min}
        maximumValue={range.max}
        step={step}
        disabled={isDisabled}
        onValueChange={onValueChange}
        onSlidingComplete={onSlidingComplete}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.borderStrong}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
  slider: { height: MIN_TOUCH_SIZE, marginVertical: -SPACING.xs },
  disabled: { opacity: OPACITIES.disabled },
});
