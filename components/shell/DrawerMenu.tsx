import { useDrawerStatus } from 'expo-router/drawer';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppLogo, Divider, Text } from '@/components/ui';
import { SPACING } from '@/constants/design';
import { TIER_NAMES } from '@/constants/tiers';
import { useAppState } from '@/hooks/useAppState';
import { useTheme } from '@/hooks/useTheme';
import { selectActiveProfile } from '@/lib/store/selectors';

import { DRAWER_GROUPS } from './drawerGroups';
import { DrawerLink } from './DrawerLink';

export function DrawerMenu({ onClose }: { onClose: () => void }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isClosed = useDrawerStatus() === 'closed';
  const tier = useAppState((state) => state.settings.tier);
  const profileName = useAppState((state) => selectActiveProfile(state).name);

  return (
    <View role="navigation" aria-label="Menu" aria-hidden={isClosed} style={styles.menu}>
      {/* The band reaches under the status bar, whose icons are light on every screen. */}
      <View
        style={[
          styles.identity,
          { backgroundColor: colors.header, paddingTop: insets.top + SPACING.lg },
        ]}
      >
        <AppLogo />
        <View style={styles.identityText}>
          <Text variant="subtitle" color="onHeader">
            Voltnap
          </Text>
          <Text variant="caption" color="onHeaderSecondary">
            {TIER_NAMES[tier]} · {profileName} profile
          </Text>
        </View>
      </View>
      <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
        {DRAWER_GROUPS.map(({ title, destinations }, index) => (
          <View key={title}>
            {index > 0 && <Divider />}
            <View style={styles.group}>
              <Text role="heading" variant="overline" color="textSecondary" style={styles.title}>
                {title}
              </Text>
              {destinations.map((destination) => (
                <DrawerLink
                  key={destination.pathname}
                  destination={destination}
                  onNavigate={onClose}
                />
              ))}
            </View>
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { flex: 1 },
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.lg,
  },
  identityText: { flex: 1 },
  group: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  title: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
