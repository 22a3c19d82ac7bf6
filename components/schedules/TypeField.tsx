import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { SegmentedControl, Text } from '@/components/ui';
import { getHoursForType, type ScheduleFormValues } from '@/lib/schedules/scheduleForm';
import { SCHEDULE_TYPE_NAMES } from '@/lib/schedules/scheduleText';
import { scheduleSchema, type Schedule } from '@/types/schedule';

const TYPE_OPTIONS = scheduleSchema.shape.type.options.map((type) => ({
  value: type,
  label: SCHEDULE_TYPE_NAMES[type],
}));

const TYPE_DESCRIPTIONS: Record<Schedule['type'], string> = {
  interval: 'With the screen off, connect briefly so messages arrive.',
  night: 'With the screen off, stay offline and skip syncs. Messages wait until the night ends.',
  peak: 'Stay connected even with the screen off, unless the battery is low.',
};

export function TypeField(): ReactElement {
  const { control, getValues, setValue } = useFormContext<ScheduleFormValues>();
  const type = useWatch({ control, name: 'type' });

  function selectType(nextType: Schedule['type']): void {
    const { startTime, endTime } = getHoursForType(getValues(), nextType);
    setValue('type', nextType);
    setValue('startTime', startTime);
    setValue('endTime', endTime);
  }

  return (
    <>
      <SegmentedControl
        label="Type"
        options={TYPE_OPTIONS}
        value={type}
        onValueChange={selectType}
      />
      <Text variant="caption" color="textSecondary">
        {TYPE_DESCRIPTIONS[type]}
      </Text>
    </>
  );
}
