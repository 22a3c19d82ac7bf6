import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';

import { FONT_FAMILIES, TEXT_STYLES } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { CHART_DURATION_MS, type BatteryChart, type LevelPoint } from '@/lib/battery/chart';

const GRID_LEVELS = [100, 50, 0];
const LABEL_GUTTER = 58;
const PLOT_TOP = 8;
const PLOT_HEIGHT = 88;
const STRIP_HEIGHT = 6;
const MIN_SPAN_WIDTH = 1.5;
const MOBILE_DATA_STRIP_Y = 116;
const WIFI_STRIP_Y = 134;
const TIME_AXIS_Y = 154;
const HEIGHT = 162;
/** A time label is left out when it is closer than this to the start, or to "Now" at the end. */
const TICK_START_CLEARANCE = 18;
const TICK_END_CLEARANCE = 34;

interface AxisLabelProps {
  x: number;
  /** The vertical centre. */
  y: number;
  anchor: 'middle' | 'end';
  children: string;
}

function AxisLabel({ x, y, anchor, children }: AxisLabelProps): ReactElement {
  const { colors } = useTheme();
  const { fontSize } = TEXT_STYLES.meta;
  return (
    <SvgText
      x={x}
      y={y + fontSize / 3}
      textAnchor={anchor}
      fontFamily={FONT_FAMILIES.regular}
      fontSize={fontSize}
      fill={colors.textSecondary}
    >
      {children}
    </SvgText>
  );
}

function getY(batteryPct: number): number {
  return PLOT_TOP + PLOT_HEIGHT * (1 - batteryPct / 100);
}

function Drawing({ chart, width }: { chart: BatteryChart; width: number }): ReactElement {
  const { colors } = useTheme();
  const { formatClockTime } = useTimeFormat();
  const plotWidth = width - LABEL_GUTTER;
  const getX = (epochMs: number): number =>
    (plotWidth * (epochMs - chart.start)) / CHART_DURATION_MS;
  const formatPoints = (line: LevelPoint[]): string =>
    line.map((point) => `${getX(point.epochMs)},${getY(point.batteryPct)}`).join(' L');

  const lastPoint = chart.lines.at(-1)?.at(-1);
  const strips = [
    { label: 'Data off', y: MOBILE_DATA_STRIP_Y, spans: chart.mobileDataOff.spans },
    { label: 'WiFi off', y: WIFI_STRIP_Y, spans: chart.wifiOff.spans },
  ];
  const ticks = chart.ticks.filter(
    (tick) => getX(tick) >= TICK_START_CLEARANCE && getX(tick) <= plotWidth - TICK_END_CLEARANCE,
  );

  return (
    <Svg width={width} height={HEIGHT}>
      {chart.lines.map((line, index) => {
        const startX = getX(line[0]?.epochMs ?? chart.start);
        const areaPath = `M${startX},${getY(0)} L${formatPoints(line)} V${getY(0)} Z`;
        return <Path key={index} d={areaPath} fill={colors.primary} fillOpacity={0.12} />;
      })}
      {GRID_LEVELS.map((level) => (
        <G key={level}>
          <Line x2={plotWidth} y1={getY(level)} y2={getY(level)} stroke={colors.border} />
          <AxisLabel x={width} y={getY(level)} anchor="end">{`${level}%`}</AxisLabel>
        </G>
      ))}
      <Path
        d={chart.lines.map((line) => `M${formatPoints(line)}`).join(' ')}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {lastPoint && (
        <Circle
          cx={getX(lastPoint.epochMs)}
          cy={getY(lastPoint.batteryPct)}
          r={4.5}
          fill={colors.primary}
          stroke={colors.card}
          strokeWidth={1.5}
        />
      )}
      {strips.map(({ label, y, spans }) => {
        const barProps = { y: y - STRIP_HEIGHT / 2, height: STRIP_HEIGHT, rx: STRIP_HEIGHT / 3 };
        return (
          <G key={label}>
            <Rect {...barProps} width={plotWidth} fill={colors.inset} />
            {spans.map(({ start, end }) => (
              <Rect
                key={start}
                {...barProps}
                x={getX(start)}
                width={Math.max(getX(end) - getX(start), MIN_SPAN_WIDTH)}
                fill={colors.success}
              />
            ))}
            <AxisLabel x={width} y={y} anchor="end">
              {label}
            </AxisLabel>
          </G>
        );
      })}
      {ticks.map((tick) => (
        <AxisLabel key={tick} x={getX(tick)} y={TIME_AXIS_Y} anchor="middle">
          {formatClockTime(tick).replace(':00 ', ' ')}
        </AxisLabel>
      ))}
      <AxisLabel x={plotWidth} y={TIME_AXIS_Y} anchor="middle">
        Now
      </AxisLabel>
    </Svg>
  );
}

/** The battery level over 24 hours, above one strip per radio for the time that it was off. */
export function HistoryPlot({ chart }: { chart: BatteryChart }): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      aria-hidden
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ height: HEIGHT }}
    >
      {width > LABEL_GUTTER && <Drawing chart={chart} width={width} />}
    </View>
  );
}
