import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ICON_SIZES, type ColorName } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';

export interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: keyof typeof ICON_SIZES;
}

/** A decorative icon. The text or control beside it carries the accessible label. */
export function Icon({
  icon: Glyph,
  color = 'textSecondary',
  size = 'md',
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={ICON_SIZES[size]} />
    </View>
  );
}
