import { xor } from 'es-toolkit/array';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip, FieldError, SectionHeading, SegmentedControl } from '@/components/ui';
import { SPACING } from '@/constants/design';
import {
  DAY_NAMES,
  DAYS_FROM_MONDAY,
  isSameDaySet,
  WEEKDAYS,
  WEEKEND_DAYS,
} from '@/lib/format/days';
import type { ScheduleFormValues } from '@/lib/schedules/scheduleForm';

const DAY_SET_OPTIONS = [
  { value: 'weekdays', label: 'Weekdays' },
  { value: 'weekends', label: 'Weekends' },
  { value: 'custom', label: 'Custom' },
] as const;
type DaySet = (typeof DAY_SET_OPTIONS)[number]['value'];

/** Seven 48 dp targets exceed a narrow screen, where the weekend moves to a line of its own. */
const DAY_GROUPS = [DAYS_FROM_MONDAY.slice(0, 5), DAYS_FROM_MONDAY.slice(5)];
const MAX_DAY_WIDTH = 59;

function getDaySet(days: number[]): DaySet {
  if (isSameDaySet(days, WEEKDAYS)) return 'weekdays';
  return isSameDaySet(days, WEEKEND_DAYS) ? 'weekends' : 'custom';
}

export function DaysField(): ReactElement {
  const {
    field: { value: days, onChange },
    fieldState: { error },
  } = useController<ScheduleFormValues, 'days'>({ name: 'days' });
  const [daySet, setDaySet] = useState(getDaySet(days));

  function selectDaySet(nextDaySet: DaySet): void {
    setDaySet(nextDaySet);
    if (nextDaySet !== 'custom') onChange(nextDaySet === 'weekdays' ? WEEKDAYS : WEEKEND_DAYS);
  }

  function toggleDay(day: number): void {
    const nextDays = xor(days, [day]).sort();
    setDaySet(getDaySet(nextDays));
    onChange(nextDays);
  }

  return (
    <>
      <SectionHeading title="Days" />
      <SegmentedControl
        label="Day set"
        options={DAY_SET_OPTIONS}
        value={daySet}
        onValueChange={selectDaySet}
      />
      <View role="group" aria-label="Days" style={styles.week}>
        {DAY_GROUPS.map((group, index) => (
          <View
            key={index}
            style={[
              styles.group,
              { flexGrow: group.length, maxWidth: group.length * MAX_DAY_WIDTH },
            ]}
          >
            {group.map((day) => (
              <Chip
                key={day}
                shape="circle"
                label={DAY_NAMES[day]?.charAt(0) ?? ''}
                aria-label={DAY_NAMES[day]}
                isSelected={days.includes(day)}
                onPress={() => toggleDay(day)}
                style={styles.day}
              />
            ))}
          </View>
        ))}
      </View>
      <FieldError message={error?.message} />
    </>
  );
}

const styles = StyleSheet.create({
  // Each target is larger than its circle, so the negative margins align the circles with the form.
  week: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -6,
    marginVertical: -SPACING.xs,
  },
  group: { flexDirection: 'row' },
  day: { flexGrow: 1 },
});
