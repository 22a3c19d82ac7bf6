import { usePathname, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, LockBadge, Text, Touchable } from '@/components/ui';
import { RADII, SPACING } from '@/constants/design';
import { FEATURE_TIERS, isFeatureUnlocked, TIER_NAMES } from '@/constants/tiers';
import { useAppState } from '@/hooks/useAppState';
import { useTheme } from '@/hooks/useTheme';

import type { DrawerDestination } from './drawerGroups';

interface DrawerLinkProps {
  destination: DrawerDestination;
  onNavigate: () => void;
}

export function DrawerLink({ destination, onNavigate }: DrawerLinkProps): ReactElement {
  const { label, icon, pathname, feature } = destination;
  const { colors } = useTheme();
  const router = useRouter();
  const tier = useAppState((state) => state.settings.tier);
  const isCurrent = usePathname() === pathname;
  const missingTier = feature && !isFeatureUnlocked(tier, feature) ? FEATURE_TIERS[feature] : null;

  function openDestination(): void {
    onNavigate();
    router.navigate(missingTier ? { pathname: '/upgrade', params: { feature } } : pathname);
  }

  return (
    <Touchable
      aria-label={missingTier ? `${label}, locked, needs ${TIER_NAMES[missingTier]}` : label}
      aria-selected={isCurrent}
      onPress={openDestination}
      style={[styles.link, isCurrent && { backgroundColor: colors.primarySoft }]}
    >
      <Icon icon={icon} color={isCurrent ? 'primary' : 'textSecondary'} />
      <View style={styles.content}>
        <Text weight={isCurrent ? 'semibold' : 'medium'} color={isCurrent ? 'primary' : 'text'}>
          {label}
        </Text>
        {missingTier && <LockBadge tier={missingTier} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
