import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/design';
import type { DiscardGuard } from '@/hooks/useDiscardGuard';
import { useTheme } from '@/hooks/useTheme';

import { Button } from './Button';
import { Columns } from './Columns';
import { Overlay } from './Overlay';
import { Text } from './Text';

export interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Overlay label={title} isVisible={isVisible} onDismiss={onCancel} alignment="center">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={[styles.dialog, { backgroundColor: colors.card, borderColor: colors.border }]}
        contentContainerStyle={styles.content}
      >
        <View style={styles.text}>
          <Text role="heading" variant="subtitle">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </View>
        <Columns minColumnWidth={128}>
          <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={onConfirm}
          />
        </Columns>
      </ScrollView>
    </Overlay>
  );
}

export function DiscardDialog({ guard }: { guard: DiscardGuard }): ReactElement {
  return (
    <ConfirmDialog
      isVisible={guard.isConfirming}
      title="Discard your changes?"
      message="You haven't saved them yet."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={guard.discardEdits}
      onCancel={guard.keepEditing}
    />
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexGrow: 0,
    width: '88%',
    maxWidth: 360,
    marginVertical: SPACING.xxl,
    borderWidth: 1,
    borderRadius: RADII.xl,
  },
  content: { gap: SPACING.xl, padding: SPACING.xl },
  text: { gap: SPACING.sm },
});
