import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

export const MAX_SAVING_LEVEL = 4;

/** Rising bars that rank a preset among the others. `level` is from 1 to `MAX_SAVING_LEVEL`. */
export function SavingMeter({ level }: { level: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.meter}>
      {range(MAX_SAVING_LEVEL).map((index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: 7 + index * 4,
              backgroundColor: index < level ? colors.success : colors.border,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'flex-end', gap: 3, marginLeft: 'auto' },
  bar: { width: 4, borderRadius: 2 },
});
