import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, PROFILE_ICONS, Text, Touchable } from '@/components/ui';
import { RADII, SPACING } from '@/constants/design';
import { useAppState } from '@/hooks/useAppState';
import { useTheme } from '@/hooks/useTheme';
import { selectActiveProfile } from '@/lib/store/selectors';

export function ActiveProfileButton(): ReactElement {
  const { colors } = useTheme();
  const router = useRouter();
  const profile = useAppState(selectActiveProfile);

  return (
    <Touchable
      aria-label={`Profile: ${profile.name}`}
      onPress={() => router.navigate('/profiles')}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor: colors.headerTrack }]}>
        <Icon icon={PROFILE_ICONS[profile.id]} color="onHeader" size="sm" />
        <Text variant="label" color="onHeader">
          {profile.name}
        </Text>
        <Icon icon={ChevronRight} color="onHeaderSecondary" size="sm" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignSelf: 'flex-start', justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    borderRadius: RADII.pill,
  },
});
