import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';

export interface CardProps extends ViewProps {
  /** Pads the content and spaces the children. Pass false for rows that reach the edges. */
  isPadded?: boolean;
  isSelected?: boolean;
}

export function Card({
  isPadded = true,
  isSelected = false,
  style,
  children,
  ...viewProps
}: CardProps): ReactElement {
  const { colors } = useTheme();
  const borderColor = isSelected ? colors.primary : colors.border;
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        { backgroundColor: colors.card, borderColor },
        isPadded && styles.padded,
        style,
      ]}
    >
      {children}
      {isSelected && <View style={[styles.selectionRing, { borderColor }]} />}
    </View>
  );
}

export function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

/** A card of rows, with a divider between each two children. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  return (
    <Card isPadded={false}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADII.lg, overflow: 'hidden' },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  // Doubles the border without moving the content.
  selectionRing: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderRadius: RADII.lg - 1,
    pointerEvents: 'none',
  },
  divider: { height: 1 },
});
