import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Columns, FieldError, SectionHeading, Text, TimeField } from '@/components/ui';
import type { ScheduleFormValues } from '@/lib/schedules/scheduleForm';

/** Returns null for hours that start and end on one day. */
function findHoursHint(startTime: string, endTime: string): string | null {
  if (startTime === endTime) return 'The same start and end mean all 24 hours.';
  return endTime < startTime && endTime !== '00:00'
    ? 'Starts on the days below, and ends the next day.'
    : null;
}

export function HoursFields(): ReactElement {
  const start = useController<ScheduleFormValues, 'startTime'>({ name: 'startTime' });
  const end = useController<ScheduleFormValues, 'endTime'>({ name: 'endTime' });
  const error = start.fieldState.error?.message;
  const hint = findHoursHint(start.field.value, end.field.value);

  return (
    <>
      <SectionHeading title="Hours" />
      <Columns>
        <TimeField
          label="From"
          value={start.field.value}
          isInvalid={error !== undefined}
          onValueChange={start.field.onChange}
        />
        <TimeField
          label="Until"
          value={end.field.value}
          isInvalid={error !== undefined}
          onValueChange={end.field.onChange}
        />
      </Columns>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </>
  );
}
