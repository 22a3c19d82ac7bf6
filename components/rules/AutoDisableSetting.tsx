import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { NumberField, SwitchRow } from '@/components/ui';

import type { RuleFormValues } from './ruleForm';

const DEFAULT_MINUTES_TEXT = '10';

export function AutoDisableSetting(): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
    formState: { defaultValues },
  } = useController<RuleFormValues, 'wifi.autoDisableMinutes'>({ name: 'wifi.autoDisableMinutes' });
  const initialText = defaultValues?.wifi?.autoDisableMinutes ?? DEFAULT_MINUTES_TEXT;

  return (
    <>
      <SwitchRow
        variant="plain"
        title="Turn off with no network"
        value={value !== null}
        onValueChange={(isEnabled) => onChange(isEnabled ? initialText : null)}
      />
      {value !== null && (
        <NumberField
          ref={ref}
          label="No network for"
          unit="min"
          value={value}
          error={error?.message}
          // Save expands a collapsed section for its error, which mounts this field.
          autoFocus={error !== undefined}
          onChangeText={onChange}
          onBlur={onBlur}
        />
      )}
    </>
  );
}
