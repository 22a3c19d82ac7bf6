import { useNavigation } from 'expo-router';
import { DrawerActions } from 'expo-router/react-navigation';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Menu from 'lucide-react-native/icons/menu';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/design';
import { useGoBack } from '@/hooks/useGoBack';
import { useTheme } from '@/hooks/useTheme';

import { IconButton, type IconButtonProps } from './IconButton';
import { Text } from './Text';

const NAVIGATION_BUTTONS = {
  menu: { icon: Menu, label: 'Open menu' },
  back: { icon: ArrowLeft, label: 'Back' },
  close: { icon: X, label: 'Close' },
} as const;

export type HeaderAction = Omit<IconButtonProps, 'color' | 'size'>;

export interface ScreenHeaderProps {
  title: string;
  /** `menu` on drawer routes; `back` or `close` on stack routes. */
  navigationButton?: keyof typeof NAVIGATION_BUTTONS;
  actions?: HeaderAction[];
}

export function ScreenHeader({
  title,
  navigationButton = 'menu',
  actions = [],
}: ScreenHeaderProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const openDrawer = (): void => navigation.dispatch(DrawerActions.openDrawer());

  return (
    <View style={{ backgroundColor: colors.header, paddingTop: insets.top }}>
      <View style={styles.bar}>
        <IconButton
          {...NAVIGATION_BUTTONS[navigationButton]}
          color="onHeader"
          size="lg"
          onPress={navigationButton === 'menu' ? openDrawer : goBack}
        />
        <Text
          role="heading"
          variant="title"
          color="onHeader"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title}
        </Text>
        {actions.map((action) => (
          <IconButton key={action.label} {...action} color="onHeader" size="lg" />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 56, padding: SPACING.xs },
  title: { flex: 1, marginHorizontal: SPACING.xs },
});
