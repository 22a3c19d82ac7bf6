import type { ReactElement } from 'react';
import { Controller, useFormState } from 'react-hook-form';

import { Columns, FieldError, NumberField, SectionHeading } from '@/components/ui';
import type { ScheduleFormValues } from '@/lib/schedules/scheduleForm';

const FIELDS = [
  { name: 'intervalMinutes', label: 'Every', unit: 'min' },
  { name: 'syncSeconds', label: 'Stay on for', unit: 's' },
] as const;

export function RepeatFields(): ReactElement {
  const { errors } = useFormState<ScheduleFormValues>();
  return (
    <>
      <SectionHeading title="Repeat" />
      <Columns>
        {FIELDS.map(({ name, label, unit }) => (
          <Controller<ScheduleFormValues, typeof name>
            key={name}
            name={name}
            render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
              <NumberField
                ref={ref}
                label={label}
                unit={unit}
                accessibilityHint={fieldState.error?.message ?? unit}
                value={value}
                isInvalid={fieldState.invalid}
                onChangeText={onChange}
                onBlur={onBlur}
              />
            )}
          />
        ))}
      </Columns>
      {FIELDS.map(({ name }) => (
        <FieldError key={name} message={errors[name]?.message} />
      ))}
    </>
  );
}
