import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon, Text } from '@/components/ui';
import { RADII, SPACING } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { MINUTES_PER_DAY } from '@/lib/engine/timeWindows';
import { listSyncMinutes, type DayWindow } from '@/lib/schedules/dayWindows';

import { SCHEDULE_APPEARANCES } from './scheduleAppearance';

const STRIP_HEIGHT = 32;
const SYNC_MARK_HEIGHT = 14;
const SYNC_MARK_TOP = (STRIP_HEIGHT - SYNC_MARK_HEIGHT) / 2;
const SYNC_MARK_MINUTES = 6;
/** A shorter window is narrower than its icon. */
const MIN_ICON_MINUTES = 100;
const AXIS_LABELS_24_HOUR = ['00', '06', '12', '18', '24'];
const AXIS_LABELS_12_HOUR = ['12', '6 AM', '12 PM', '6 PM', '12'];

function toDayPercentage(minutes: number): DimensionValue {
  return `${(100 * minutes) / MINUTES_PER_DAY}%`;
}

function WindowBlock({ schedule, start, end }: DayWindow): ReactElement {
  const { colors } = useTheme();
  const { icon, tone } = SCHEDULE_APPEARANCES[schedule.type];
  const position = { left: toDayPercentage(start), width: toDayPercentage(end - start) };
  return (
    <View style={[styles.block, position, { backgroundColor: colors[tone] }]}>
      {end - start >= MIN_ICON_MINUTES && <Icon icon={icon} color="onTone" size="sm" />}
    </View>
  );
}

interface DayStripProps {
  windows: DayWindow[];
  /** Minutes since midnight. Null on any day but today. */
  currentMinute: number | null;
  /** Read by TalkBack in place of the picture. */
  label: string;
}

/** Draws 24 hours. As in the engine, a night covers syncs, and a peak covers both. */
export function DayStrip({ windows, currentMinute, label }: DayStripProps): ReactElement {
  const { colors } = useTheme();
  const axisLabels = useTimeFormat().is24Hour ? AXIS_LABELS_24_HOUR : AXIS_LABELS_12_HOUR;
  const syncPath = listSyncMinutes(windows)
    .map(
      (minute) => `M${minute} ${SYNC_MARK_TOP}h${SYNC_MARK_MINUTES}v${SYNC_MARK_HEIGHT}H${minute}z`,
    )
    .join('');
  const blockWindows = ['night', 'peak'].flatMap((type) =>
    windows.filter(({ schedule }) => schedule.type === type),
  );

  return (
    <View accessible role="img" aria-label={label} style={styles.figure}>
      <View style={[styles.strip, { backgroundColor: colors.inset }]}>
        <Svg
          width="100%"
          height={STRIP_HEIGHT}
          viewBox={`0 0 ${MINUTES_PER_DAY} ${STRIP_HEIGHT}`}
          preserveAspectRatio="none"
        >
          <Path d={syncPath} fill={colors.primary} />
        </Svg>
        {blockWindows.map((window) => (
          <WindowBlock key={`${window.schedule.id}-${window.start}`} {...window} />
        ))}
      </View>
      {currentMinute !== null && (
        <View
          style={[
            styles.currentTime,
            {
              left: toDayPercentage(currentMinute),
              backgroundColor: colors.text,
              borderColor: colors.card,
            },
          ]}
        />
      )}
      <View style={styles.axis}>
        {axisLabels.map((axisLabel, index) => (
          <Text
            key={index}
            variant="meta"
            color="textSecondary"
            isTabular
            maxFontSizeMultiplier={1}
            style={[
              styles.axisLabel,
              index === 0 && styles.firstAxisLabel,
              index === axisLabels.length - 1 && styles.lastAxisLabel,
            ]}
          >
            {axisLabel}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { gap: SPACING.sm },
  strip: { height: STRIP_HEIGHT, borderRadius: RADII.sm, overflow: 'hidden' },
  block: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  currentTime: {
    position: 'absolute',
    top: -5,
    width: 6,
    height: STRIP_HEIGHT + 10,
    marginLeft: -3,
    borderWidth: 1.5,
    borderRadius: RADII.pill,
  },
  axis: { flexDirection: 'row' },
  // The end labels take half a cell, which centres each inner label on its hour.
  axisLabel: { width: '25%', textAlign: 'center' },
  firstAxisLabel: { width: '12.5%', textAlign: 'left' },
  lastAxisLabel: { width: '12.5%', textAlign: 'right' },
});
