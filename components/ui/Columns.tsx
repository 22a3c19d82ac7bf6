import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/design';
import { useFontScale } from '@/hooks/useFontScale';

export interface ColumnsProps extends PropsWithChildren {
  /** In dp at the normal text size. */
  minColumnWidth?: number;
}

/** Lays out buttons or fields in equal columns, and stacks them when large text needs the width. */
export function Columns({ minColumnWidth = 112, children }: ColumnsProps): ReactElement {
  const flexBasis = minColumnWidth * useFontScale();
  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={[styles.column, { flexBasis }]}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
