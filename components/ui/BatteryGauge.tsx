import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

import { Text } from './Text';

/** The arc spans 270 degrees in a 100-unit square, and is open at the bottom. */
const ARC_RADIUS = 45;
const ARC_LENGTH = 1.5 * Math.PI * ARC_RADIUS;
const ARC_PATH = `M 18.18 81.82 A ${ARC_RADIUS} ${ARC_RADIUS} 0 1 1 81.82 81.82`;
const ARC_PROPS = { d: ARC_PATH, fill: 'none', strokeWidth: 8.5, strokeLinecap: 'round' } as const;

export interface BatteryGaugeProps {
  /** Null while the level is unknown. */
  batteryPct: number | null;
  /** Width in dp. */
  size?: number;
  isLow?: boolean;
  isCharging?: boolean;
}

/** Drawn for the header colour. Its figure scales with `size`, not with the text size setting. */
export function BatteryGauge({
  batteryPct,
  size = 132,
  isLow = false,
  isCharging = false,
}: BatteryGaugeProps): ReactElement {
  const { colors } = useTheme();
  const arcColor = isLow && !isCharging ? colors.onHeaderWarning : colors.onHeaderSuccess;
  const fontSize = size * (batteryPct === 100 ? 0.26 : 0.3);

  return (
    <View
      accessible
      role="img"
      aria-label={batteryPct === null ? 'Battery level unknown' : `Battery ${batteryPct}%`}
      style={{ width: size, height: size * 0.9 }}
    >
      <Svg width={size} height={size * 0.9} viewBox="0 0 100 90">
        <Path {...ARC_PROPS} stroke={colors.headerTrack} />
        {batteryPct ? (
          <Path
            {...ARC_PROPS}
            stroke={arcColor}
            strokeDasharray={[(ARC_LENGTH * batteryPct) / 100, ARC_LENGTH * 2]}
          />
        ) : null}
      </Svg>
      <View style={[styles.figure, { paddingTop: size * 0.1 }]}>
        <Text
          variant="display"
          color="onHeader"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.2, letterSpacing: fontSize * -0.03 }}
        >
          {batteryPct ?? '–'}
          <Text
            weight="semibold"
            color="onHeaderSecondary"
            allowFontScaling={false}
            style={{ fontSize: size * 0.125, lineHeight: fontSize * 1.2 }}
          >
            %
          </Text>
        </Text>
      </View>
      {isCharging && (
        <View style={styles.bolt}>
          <Zap size={size * 0.16} color={arcColor} fill={arcColor} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  bolt: { position: 'absolute', bottom: 0, alignSelf: 'center' },
});
