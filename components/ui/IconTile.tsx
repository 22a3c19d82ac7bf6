import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, type Tone } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';

export interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: 'md' | 'lg';
}

export function IconTile({ icon, tone = 'primary', size = 'md' }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: colors[`${tone}Soft`] }]}>
      <Icon icon={icon} color={tone} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  md: { width: 36, height: 36, borderRadius: RADII.md },
  lg: { width: 52, height: 52, borderRadius: RADII.lg },
});
