import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/ui';
import { useTheme } from '@/hooks/useTheme';

interface OnboardingLayoutProps {
  /** Called once the area above `footer` is measured. */
  renderBody: (size: Pick<LayoutRectangle, 'width' | 'height'>) => ReactNode;
  footer: ReactNode;
}

/** A screen without a header bar, clear of the system bars. */
export function OnboardingLayout({ renderBody, footer }: OnboardingLayoutProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [bodyLayout, setBodyLayout] = useState<LayoutRectangle | null>(null);

  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <View style={{ height: insets.top, backgroundColor: colors.header }} />
      <View
        testID="onboarding-body"
        style={styles.fill}
        onLayout={(event) => setBodyLayout(event.nativeEvent.layout)}
      >
        {bodyLayout && renderBody({ width: bodyLayout.width, height: bodyLayout.height })}
        <ToastHost />
      </View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
