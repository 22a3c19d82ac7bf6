import { useQuery } from '@tanstack/react-query';
import { sumBy } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { RADII, type Tone } from '@/constants/design';
import { QUERY_KEYS } from '@/constants/queryKeys';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { InstalledApp } from '@/types/appRule';

const TILE_TONES: Tone[] = ['primary', 'success', 'manual', 'warning', 'danger'];

/** Returns the same tone for `packageId` on every screen and at every start. */
function getTileTone(packageId: string): Tone {
  const hash = sumBy([...packageId], (character) => character.charCodeAt(0));
  return TILE_TONES[hash % TILE_TONES.length] ?? 'neutral';
}

/** The app's launcher icon, or a tile with its initial while there is none. */
export function AppIcon({ app }: { app: InstalledApp }): ReactElement {
  const { appCatalog } = useServices();
  const { colors } = useTheme();
  const { data: iconUri } = useQuery({
    queryKey: QUERY_KEYS.appIcon(app.packageId),
    queryFn: () => appCatalog.loadIconUri(app.packageId),
    staleTime: Infinity,
  });

  if (iconUri) {
    return (
      <Image
        aria-hidden
        testID="app-icon"
        source={{ uri: iconUri }}
        fadeDuration={0}
        style={styles.icon}
      />
    );
  }
  const tone = getTileTone(app.packageId);
  const [initial] = app.label.trim().toUpperCase();
  return (
    <View
      aria-hidden
      style={[styles.icon, styles.tile, { backgroundColor: colors[`${tone}Soft`] }]}
    >
      <Text variant="subtitle" weight="bold" color={tone} allowFontScaling={false}>
        {initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { width: 36, height: 36, borderRadius: RADII.md },
  tile: { alignItems: 'center', justifyContent: 'center' },
});
