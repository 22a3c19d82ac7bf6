import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/design';
import { useAppState } from '@/hooks/useAppState';
import { useTheme } from '@/hooks/useTheme';

import { DoubleTapGuard } from './DoubleTapGuard';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { StorageErrorBanner } from './StorageErrorBanner';
import { ToastHost } from './ToastHost';

export interface ScreenProps extends ScreenHeaderProps {
  /** Continues the header band, and scrolls with the body. */
  hero?: ReactNode;
  /** Pinned below the body, and above the keyboard. */
  footer?: ReactNode;
  /**
   * True pads, spaces and scrolls `children`. Pass false for a body with its own list, which then
   * pads itself and, without a `footer`, clears the bottom inset.
   */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** The scaffold of every screen: header band, storage error, body, toast and footer. */
export function Screen({
  hero,
  footer,
  isScrollable = true,
  scrollRef,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasStorageError = useAppState((state) => state.storageError !== null);
  const bodyInset = footer ? 0 : insets.bottom;

  return (
    // An edge-to-edge window does not resize for the keyboard, so the screen pads itself.
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <ScreenHeader {...headerProps} />
      <View style={styles.fill}>
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.scrollContent, { paddingBottom: bodyInset }]}
          >
            {hero && (
              <View style={{ backgroundColor: colors.header }}>
                <View style={[styles.column, styles.hero]}>{hero}</View>
              </View>
            )}
            <View style={[styles.column, styles.body]}>
              <StorageErrorBanner />
              {children}
            </View>
          </ScrollView>
        ) : (
          <View style={[styles.column, styles.fill]}>
            {hasStorageError && (
              <View style={styles.pinnedBanner}>
                <StorageErrorBanner />
              </View>
            )}
            {children}
          </View>
        )}
        <ToastHost bottomInset={bodyInset} />
      </View>
      {footer && (
        <View
          style={[
            styles.footer,
            {
              backgroundColor: colors.card,
              borderColor: colors.border,
              paddingBottom: insets.bottom,
            },
          ]}
        >
          <View style={[styles.column, styles.footerContent]}>{footer}</View>
          <DoubleTapGuard />
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  scrollContent: { flexGrow: 1 },
  hero: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  body: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
  pinnedBanner: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
  footer: { borderTopWidth: 1 },
  footerContent: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
