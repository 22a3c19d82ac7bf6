import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Button, Text } from '@/components/ui';
import { RADII, SPACING } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';
import { timeOfDaySchema } from '@/types/schedule';

interface TimePickerStandInProps {
  initialTime: string;
  /** Null cancels. */
  onClose: (time: string | null) => void;
}

export function TimePickerStandIn({ initialTime, onClose }: TimePickerStandInProps): ReactElement {
  const { colors } = useTheme();
  const [text, setText] = useState(initialTime);
  const time = timeOfDaySchema.safeParse(text.trim().padStart(5, '0')).data;
  return (
    <View style={[styles.picker, { backgroundColor: colors.primarySoft }]}>
      <Text variant="label">Time (HH:mm)</Text>
      <TextInput
        aria-label="Time"
        autoFocus
        value={text}
        onChangeText={setText}
        style={[styles.input, { backgroundColor: colors.card, color: colors.text }]}
      />
      <Button label="OK" isDisabled={!time} onPress={() => onClose(time ?? null)} />
      <Button label="Cancel" variant="secondary" onPress={() => onClose(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  input: { width: 72, padding: SPACING.md, borderRadius: RADII.md },
});
