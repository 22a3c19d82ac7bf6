import { Drawer } from 'expo-router/drawer';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DrawerMenu } from '@/components/shell/DrawerMenu';
import { useTheme } from '@/hooks/useTheme';

export default function DrawerLayout(): ReactElement {
  const { colors } = useTheme();
  return (
    <Drawer
      backBehavior="firstRoute"
      drawerContent={({ navigation }) => <DrawerMenu onClose={() => navigation.closeDrawer()} />}
      screenOptions={{
        headerShown: false,
        drawerStyle: styles.drawer,
        overlayColor: colors.scrim,
        overlayAccessibilityLabel: 'Close menu',
      }}
    >
      <Drawer.Screen name="index" />
    </Drawer>
  );
}

const styles = StyleSheet.create({
  drawer: { width: 280, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
});
