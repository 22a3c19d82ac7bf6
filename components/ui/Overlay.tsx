import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/useTheme';

interface OverlayProps extends PropsWithChildren {
  /** Names the dialog for TalkBack. */
  label: string;
  isVisible: boolean;
  /** Called for the back button and for a tap on the scrim. */
  onDismiss: () => void;
  alignment: 'center' | 'flex-end';
}

/** A system modal window, so that Android handles back, TalkBack's focus and reduced motion. */
export function Overlay({
  label,
  isVisible,
  onDismiss,
  alignment,
  children,
}: OverlayProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      aria-label={label}
      visible={isVisible}
      onRequestClose={() => onDismiss()}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.scrim,
          { backgroundColor: colors.scrim, justifyContent: alignment, paddingTop: insets.top },
        ]}
      >
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={() => onDismiss()}
          style={styles.dismissArea}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center' },
  dismissArea: { position: 'absolute', inset: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
