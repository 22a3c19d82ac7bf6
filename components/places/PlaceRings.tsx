import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { Tone } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';
import { RADIUS_METERS_RANGE } from '@/types/place';

const MIN_RING_RADIUS = 22;
const MAX_RING_RADIUS = 46;

interface PlaceRingsProps {
  radiusM: number;
  tone: Tone;
  /** In dp. */
  size: number;
}

/** A place as a dot in two discs. The inner disc grows with `radiusM` on a logarithmic scale. */
export function PlaceRings({ radiusM, tone, size }: PlaceRingsProps): ReactElement {
  const { colors } = useTheme();
  const { min, max } = RADIUS_METERS_RANGE;
  const fraction = Math.log(radiusM / min) / Math.log(max / min);
  const ringRadius = MIN_RING_RADIUS + fraction * (MAX_RING_RADIUS - MIN_RING_RADIUS);
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Circle r={50} fill={colors[tone]} fillOpacity={0.11} />
        <Circle r={ringRadius} fill={colors[tone]} fillOpacity={0.18} />
        <Circle r={9} fill={colors[tone]} />
      </Svg>
    </View>
  );
}
