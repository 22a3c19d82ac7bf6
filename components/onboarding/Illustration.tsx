import { clamp } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppLogo } from '@/components/ui';
import { RADII } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';

import type { OnboardingCard } from './onboardingCards';

const MIN_DIAMETER = 240;
const MAX_DIAMETER = 360;
/** Sizes and offsets are fractions of the outer ring's diameter. */
const RING_SCALES = [1, 0.72, 0.44];
const CENTER_TILE_SCALE = 0.275;
const OUTER_TILE_SCALE = 0.165;
const OUTER_TILE_OFFSETS = [
  { x: -0.31, y: -0.26 },
  { x: 0.32, y: -0.22 },
  { x: 0.29, y: 0.29 },
  { x: -0.27, y: 0.3 },
];

interface IllustrationProps {
  card: OnboardingCard;
  width: number;
  height: number;
}

function createTileStyle(size: number): ViewStyle {
  return { width: size, height: size, borderRadius: size * 0.24 };
}

/** Icon tiles on concentric rings. A small `height` crops the rings and moves the tiles inwards. */
export function Illustration({ card, width, height }: IllustrationProps): ReactElement {
  const { colors } = useTheme();
  const { centerIcon: CenterIcon, outerIcons } = card;
  const diameter = clamp(Math.min(width, height) * 0.82, MIN_DIAMETER, MAX_DIAMETER);
  const centerSize = diameter * CENTER_TILE_SCALE;
  const outerSize = diameter * OUTER_TILE_SCALE;
  const verticalSpan = Math.min(diameter, height * 0.9);

  return (
    <View aria-hidden style={[styles.band, { height, backgroundColor: colors.header }]}>
      {RING_SCALES.map((scale) => (
        <View
          key={scale}
          style={[
            styles.ring,
            { width: diameter * scale, height: diameter * scale, backgroundColor: colors.onHeader },
          ]}
        />
      ))}
      {OUTER_TILE_OFFSETS.map(({ x, y }, index) => {
        const OuterIcon = outerIcons[index];
        const transform = [{ translateX: x * diameter }, { translateY: y * verticalSpan }];
        return (
          <View
            key={index}
            style={[
              styles.tile,
              createTileStyle(outerSize),
              { backgroundColor: colors.header, transform },
            ]}
          >
            <View style={[styles.tint, { backgroundColor: colors.brand }]} />
            <View>
              {OuterIcon && <OuterIcon color={colors.onHeader} size={outerSize * 0.48} />}
            </View>
          </View>
        );
      })}
      {CenterIcon ? (
        <View style={[styles.tile, createTileStyle(centerSize), { backgroundColor: colors.brand }]}>
          <CenterIcon color={colors.onHeader} size={centerSize * 0.52} />
        </View>
      ) : (
        <AppLogo size={centerSize} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  band: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  ring: { position: 'absolute', borderRadius: RADII.pill, opacity: 0.05 },
  tile: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  tint: { position: 'absolute', inset: 0, opacity: 0.42 },
});
