import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { RADII, SPACING } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';
import { BRIGHTNESS_BATTERY_STEPS } from '@/lib/engine/extrasRules';

const DESCENDING_STEPS = [...BRIGHTNESS_BATTERY_STEPS].reverse();
const UNDIMMED_ABOVE_PCT = Math.max(...DESCENDING_STEPS.map((step) => step.maxBatteryPct));

const ROWS = [
  { label: `Battery above ${UNDIMMED_ABOVE_PCT}%`, scale: 1 },
  ...DESCENDING_STEPS.map(({ maxBatteryPct, scale }) => ({
    label: `Battery at ${maxBatteryPct}% or less`,
    scale,
  })),
];

/** The brightness that each battery range gets, as a share of the user's own level. */
export function BrightnessSteps(): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      {ROWS.map(({ label, scale }) => (
        <View key={label} accessible style={styles.row}>
          <View style={styles.line}>
            <Text variant="caption" style={styles.label}>
              {label}
            </Text>
            <Text variant="label" color="primary" isTabular>
              {scale === 1 ? 'Your level' : `${scale * 100}%`}
            </Text>
          </View>
          <View style={[styles.bar, { backgroundColor: colors.inset }]}>
            <View
              style={[styles.bar, { width: `${scale * 100}%`, backgroundColor: colors.primary }]}
            />
          </View>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
  bar: { height: 6, borderRadius: RADII.pill },
});
