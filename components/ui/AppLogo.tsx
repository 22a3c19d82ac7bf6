import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

const CRESCENT_PATH = 'M44 20 A31 31 0 1 0 80.5 56 A26.5 26.5 0 0 1 44 20 Z';
const BOLT_PATH = 'M71 16 L56 37 H66 L63 52 L79 30 H69 Z';

export function AppLogo({ size = 44 }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={24} fill={colors.brand} />
        <Path d={CRESCENT_PATH} fill={colors.onHeader} />
        <Path d={BOLT_PATH} fill={colors.onHeaderSuccess} />
      </Svg>
    </View>
  );
}
