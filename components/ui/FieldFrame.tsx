import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';

import { FieldError } from './FieldError';

export interface FieldProps {
  label: string;
  error?: string;
  /** Marks the field without a message, when a FieldError below a row of fields carries it. */
  isInvalid?: boolean;
}

interface FieldFrameProps extends PropsWithChildren<Omit<FieldProps, 'label'>> {
  isFocused?: boolean;
}

/** The border and error that all fields share. */
export function FieldFrame({
  error,
  isInvalid = false,
  isFocused = false,
  children,
}: FieldFrameProps): ReactElement {
  const { colors } = useTheme();
  const validBorderColor = isFocused ? colors.primary : colors.borderStrong;
  const borderColor = isInvalid || error ? colors.danger : validBorderColor;
  return (
    <View style={styles.field}>
      <View style={[styles.box, { backgroundColor: colors.card, borderColor }]}>{children}</View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  box: { borderWidth: 1, borderRadius: RADII.md },
});
