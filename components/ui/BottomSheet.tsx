import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, RADII, SPACING } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';

import { Overlay } from './Overlay';
import { Text } from './Text';

export interface BottomSheetProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  message?: string;
  /** Stands before the title, for example an IconTile. */
  leading?: ReactNode;
  onDismiss: () => void;
}

export function BottomSheet({
  isVisible,
  title,
  message,
  leading,
  onDismiss,
  children,
}: BottomSheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} isVisible={isVisible} onDismiss={onDismiss} alignment="flex-end">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={[styles.sheet, { backgroundColor: colors.card }]}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
      >
        <View style={styles.heading}>
          {leading}
          <View style={styles.text}>
            <Text role="heading" variant="subtitle">
              {title}
            </Text>
            {message ? (
              <Text variant="caption" color="textSecondary">
                {message}
              </Text>
            ) : null}
          </View>
        </View>
        {children}
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexGrow: 0,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    marginTop: SPACING.xxl,
    borderTopLeftRadius: RADII.xl,
    borderTopRightRadius: RADII.xl,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xl },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.xs,
  },
  text: { flex: 1, gap: SPACING.xxs },
});
