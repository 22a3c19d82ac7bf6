import { uniq } from 'es-toolkit/array';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, BadgeRow, Card, IconButton, LiveRegion, Text } from '@/components/ui';
import { SPACING } from '@/constants/design';
import { BUILT_IN_SCHEDULES } from '@/constants/presets';
import { useAppState } from '@/hooks/useAppState';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { DAY_NAMES } from '@/lib/format/days';
import { listDayWindows } from '@/lib/schedules/dayWindows';
import { formatScheduleTitle } from '@/lib/schedules/scheduleText';
import { listScheduledComponents } from '@/lib/schedules/scheduleUsage';
import { selectActiveProfile } from '@/lib/store/selectors';

import { DayStrip } from './DayStrip';
import { SCHEDULE_APPEARANCES } from './scheduleAppearance';

/** Shows the schedules that the active profile uses, one day of the week at a time. */
export function DayOverviewCard(): ReactElement {
  const profile = useAppState(selectActiveProfile);
  const userSchedules = useAppState((state) => state.schedules);
  const { is24Hour } = useTimeFormat();
  const now = new Date(useCurrentTime());
  const [dayOffset, setDayOffset] = useState(0);

  const day = (now.getDay() + dayOffset) % 7;
  const isToday = dayOffset === 0;
  const usedSchedules = [...BUILT_IN_SCHEDULES, ...userSchedules].filter(
    ({ id }) => listScheduledComponents(profile.rules, id).length > 0,
  );
  const windows = listDayWindows(usedSchedules, day);
  const titles = uniq(windows.map(({ schedule }) => formatScheduleTitle(schedule, is24Hour)));

  return (
    <Card>
      <View style={styles.heading}>
        <LiveRegion style={styles.title}>
          <Text role="heading" variant="bodyStrong">
            {DAY_NAMES[day]}
            {isToday && <Text color="textSecondary"> · today</Text>}
          </Text>
        </LiveRegion>
        <IconButton
          icon={ChevronLeft}
          label="Previous day"
          onPress={() => setDayOffset((dayOffset + 6) % 7)}
        />
        <IconButton
          icon={ChevronRight}
          label="Next day"
          onPress={() => setDayOffset((dayOffset + 1) % 7)}
        />
      </View>
      <DayStrip
        windows={windows}
        currentMinute={isToday ? now.getHours() * 60 + now.getMinutes() : null}
        label={`${DAY_NAMES[day]}: ${titles.join(', ') || 'nothing scheduled'}`}
      />
      <BadgeRow>
        <Badge label="Sync" {...SCHEDULE_APPEARANCES.interval} />
        <Badge label="Night" {...SCHEDULE_APPEARANCES.night} />
        <Badge label="Peak" {...SCHEDULE_APPEARANCES.peak} />
      </BadgeRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The 48 dp targets reach into the card's padding.
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -SPACING.md,
    marginBottom: -SPACING.sm,
    marginRight: -SPACING.lg,
  },
  title: { flex: 1 },
});
