import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow, Text } from '@/components/ui';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { getEventReasonText, getEventTitle } from '@/lib/log/eventText';
import type { LogEvent } from '@/types/log';

import { getEventIcon, getEventTone } from './eventAppearance';

interface LogEventRowProps {
  event: LogEvent;
  /** Stands in place of the battery level, where no heading gives the day. */
  dayText?: string;
}

export function LogEventRow({ event, dayText }: LogEventRowProps): ReactElement {
  const timeText = useTimeFormat().formatClockTime(Date.parse(event.at));
  const title = getEventTitle(event);
  const reasonText = getEventReasonText(event);
  const momentText = dayText ? `${dayText} ${timeText}` : timeText;

  return (
    <View
      accessible
      role="listitem"
      aria-label={`${title}, ${reasonText}, ${momentText}, battery ${event.batteryPct}%`}
    >
      <ListRow
        icon={getEventIcon(event)}
        tone={getEventTone(event)}
        title={title}
        subtitle={reasonText}
        trailing={
          <View style={styles.figures}>
            <Text variant="label" weight="medium" isTabular maxFontSizeMultiplier={1.3}>
              {timeText}
            </Text>
            <Text variant="meta" color="textSecondary" isTabular maxFontSizeMultiplier={1.3}>
              {dayText ?? `${event.batteryPct}%`}
            </Text>
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end', gap: 2 },
});
