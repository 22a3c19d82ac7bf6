import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/design';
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
  'aria-label': accessibleLabel = label,
}: SliderRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View>
      <View style={styles.heading}>
        <Text style={styles.label}>{label}</Text>
        <Text variant="bodyStrong" color="primary" isTabular>
          {valueText}
        </Text>
      </View>
      <Slider
        // The native slider does not translate `aria-` props.
        accessibilityLabel={accessibleLabel}
        accessibilityValue={{ text: valueText }}
        value={value}
        minimumValue={range.min}
        maximumValue={range.max}
        step={step}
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
  // This styles a wrapper. As a row, it stretches the native slider to the height of a touch target.
  slider: { flexDirection: 'row', height: MIN_TOUCH_SIZE, marginVertical: -SPACING.xs },
});
