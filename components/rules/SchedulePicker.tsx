import { difference, intersection, xor } from 'es-toolkit/array';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';

import { SCHEDULE_APPEARANCES } from '@/components/schedules/scheduleAppearance';
import { Icon, ListCard, ListRow, SectionHeading, SegmentedControl, Text } from '@/components/ui';
import { BUILT_IN_SCHEDULES } from '@/constants/presets';
import { useAppState } from '@/hooks/useAppState';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { formatMinutes } from '@/lib/format/duration';
import { formatScheduleDetails, formatScheduleTitle } from '@/lib/schedules/scheduleText';

const NO_BUILT_IN = 'none';
const BUILT_IN_IDS = BUILT_IN_SCHEDULES.map(({ id }) => id);
const BUILT_IN_OPTIONS = [
  { value: NO_BUILT_IN, label: 'None' },
  ...BUILT_IN_SCHEDULES.map(({ id, intervalMinutes }) => ({
    value: id,
    label: formatMinutes(intervalMinutes),
  })),
];

interface SchedulePickerProps {
  scheduleIds: string[];
  onScheduleIdsChange: (scheduleIds: string[]) => void;
}

/** Chooses at most one built-in interval, and any of the user's schedules. */
export function SchedulePicker({
  scheduleIds,
  onScheduleIdsChange,
}: SchedulePickerProps): ReactElement {
  const userSchedules = useAppState((state) => state.schedules);
  const { is24Hour } = useTimeFormat();
  const [builtInId = NO_BUILT_IN] = intersection(scheduleIds, BUILT_IN_IDS);

  function selectBuiltIn(id: string): void {
    const userScheduleIds = difference(scheduleIds, BUILT_IN_IDS);
    onScheduleIdsChange(id === NO_BUILT_IN ? userScheduleIds : [id, ...userScheduleIds]);
  }

  return (
    <>
      <SectionHeading title="Built-in sync interval" />
      <SegmentedControl
        label="Built-in sync interval"
        options={BUILT_IN_OPTIONS}
        value={builtInId}
        onValueChange={selectBuiltIn}
      />
      <SectionHeading title="Your schedules" />
      {userSchedules.length === 0 ? (
        <Text variant="caption" color="textSecondary">
          None yet. Add your own intervals, nights and peak times under Schedules in the menu.
        </Text>
      ) : (
        <ListCard>
          {userSchedules.map((schedule) => {
            const isLinked = scheduleIds.includes(schedule.id);
            return (
              <ListRow
                key={schedule.id}
                role="checkbox"
                aria-checked={isLinked}
                {...SCHEDULE_APPEARANCES[schedule.type]}
                title={formatScheduleTitle(schedule, is24Hour)}
                subtitle={formatScheduleDetails(schedule, is24Hour)}
                trailing={
                  <Icon
                    icon={isLinked ? SquareCheck : Square}
                    color={isLinked ? 'primary' : 'textSecondary'}
                    size="lg"
                  />
                }
                onPress={() => onScheduleIdsChange(xor(scheduleIds, [schedule.id]))}
              />
            );
          })}
        </ListCard>
      )}
    </>
  );
}
