import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import {
  FONT_FAMILIES,
  TEXT_STYLES,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Replaces the weight of `variant`. */
  weight?: FontWeight;
  isCentered?: boolean;
  /** Gives all digits one width, for figures that change or stand in a column. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  isCentered = false,
  isTabular = false,
  style,
  ...nativeProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      {...nativeProps}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
