import { millisecondsInMinute } from 'date-fns/constants';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, ListCard, ListRow, Text } from '@/components/ui';
import { SPACING } from '@/constants/design';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useHistory } from '@/hooks/useHistory';
import { buildBatteryChart, MIN_CHART_HISTORY_MS, type BatteryChart } from '@/lib/battery/chart';
import { formatDuration } from '@/lib/format/duration';

import { HistoryPlot } from './HistoryPlot';

function describeChart({ lines, mobileDataOff, wifiOff }: BatteryChart): string {
  const levels = lines.flat().map((point) => Math.round(point.batteryPct));
  return [
    `In the last 24 hours, the battery was between ${Math.min(...levels)}% and ${Math.max(...levels)}%.`,
    `Mobile data was off for ${formatDuration(mobileDataOff.totalMs)},`,
    `and WiFi for ${formatDuration(wifiOff.totalMs)}.`,
  ].join(' ');
}

export function BatteryHistoryCard(): ReactElement | null {
  const samples = useHistory('batterySamples');
  const nowEpochMs = useCurrentTime();
  const chart = useMemo(
    () => samples && buildBatteryChart(samples, nowEpochMs),
    [samples, nowEpochMs],
  );

  if (!samples) return null;
  if (!chart) {
    return (
      <ListCard>
        <ListRow
          icon={ChartLine}
          tone="neutral"
          title="No battery history yet"
          subtitle={`It appears after ${formatDuration(MIN_CHART_HISTORY_MS)} of automatic saving`}
        />
      </ListCard>
    );
  }

  const dataOffMs = chart.mobileDataOff.totalMs;
  return (
    <Card>
      <View style={styles.heading}>
        <Text role="heading" variant="bodyStrong">
          Battery history
        </Text>
        {dataOffMs >= millisecondsInMinute && (
          <Badge tone="success" label={`Data off for ${formatDuration(dataOffMs)}`} />
        )}
      </View>
      <View accessible role="img" aria-label={describeChart(chart)}>
        <HistoryPlot chart={chart} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
