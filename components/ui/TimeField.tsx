import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/design';
import { useServices } from '@/hooks/useServices';
import { useTimeFormat } from '@/hooks/useTimeFormat';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TimeFieldProps extends FieldProps {
  /** "HH:mm". */
  value: string;
  onValueChange: (value: string) => void;
}

/** Opens the system time picker. */
export function TimeField({
  label,
  value,
  onValueChange,
  ...frameProps
}: TimeFieldProps): ReactElement {
  const { deviceUi } = useServices();
  const valueText = useTimeFormat().formatTimeOfDay(value);

  async function pickTime(): Promise<void> {
    const pickedTime = await deviceUi.pickTime(value);
    if (pickedTime !== null) onValueChange(pickedTime);
  }

  return (
    <FieldFrame {...frameProps}>
      <Touchable aria-label={`${label}, ${valueText}`} onPress={pickTime} style={styles.content}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant="subtitle" isTabular>
          {valueText}
        </Text>
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
