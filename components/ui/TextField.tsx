import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { Pressable, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { FONT_FAMILIES, SPACING, TEXT_STYLES } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** Stands after the value, such as "min". */
  unit?: string;
  /** Lets a form focus its first invalid field. */
  ref?: Ref<Pick<TextInput, 'focus'>>;
}

export function TextField({
  label,
  error,
  isInvalid,
  unit,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const focusInput = (): void => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  return (
    <FieldFrame error={error} isInvalid={isInvalid} isFocused={isFocused}>
      <Pressable accessible={false} tabIndex={-1} onPress={focusInput} style={styles.content}>
        <Text aria-hidden variant="caption" color="textSecondary">
          {label}
        </Text>
        <View style={styles.valueLine}>
          <TextInput
            aria-label={label}
            accessibilityHint={error ?? unit}
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.primary}
            {...inputProps}
            ref={inputRef}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[styles.input, { color: colors.text }]}
          />
          {unit ? (
            <Text aria-hidden color="textSecondary">
              {unit}
            </Text>
          ) : null}
        </View>
      </Pressable>
    </FieldFrame>
  );
}

/** A TextField with the number pad. Its value stays text, which the form's schema parses. */
export function NumberField(props: TextFieldProps): ReactElement {
  return <TextField inputMode="numeric" returnKeyType="done" selectTextOnFocus {...props} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  valueLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TEXT_STYLES.subtitle.lineHeight,
    padding: 0,
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: TEXT_STYLES.subtitle.fontSize,
    // FieldFrame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
