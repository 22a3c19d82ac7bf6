import { zodResolver } from '@hookform/resolvers/zod';
import { isEqual } from 'es-toolkit/predicate';
import { useEffect, useState } from 'react';
import { useForm, useWatch, type FieldErrors, type UseFormReturn } from 'react-hook-form';

import {
  useReplaceCustomGuard,
  type ReplaceCustomGuard,
} from '@/components/rules/useReplaceCustomGuard';
import { CONNECTIVITY_COMPONENTS } from '@/constants/presets';
import { useActions } from '@/hooks/useActions';
import { useAppState } from '@/hooks/useAppState';
import { useComponentAvailability } from '@/hooks/useComponentAvailability';
import { useDiscardGuard, type DiscardGuard } from '@/hooks/useDiscardGuard';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { useToast } from '@/hooks/useToast';
import { getSaveEffects, type SaveEffects } from '@/lib/schedules/saveEffects';
import {
  createNewSchedule,
  createScheduleFormSchema,
  toSchedule,
  toScheduleFormValues,
  type ScheduleFormValues,
} from '@/lib/schedules/scheduleForm';
import { listLinkedComponents } from '@/lib/schedules/scheduleUsage';
import { selectActiveProfile } from '@/lib/store/selectors';
import type { Profile } from '@/types/profile';
import type { Schedule } from '@/types/schedule';

const NO_EFFECTS: SaveEffects = { isPresetCopied: false, descriptions: [] };

export interface ScheduleFormState {
  form: UseFormReturn<ScheduleFormValues, unknown, Schedule>;
  values: ScheduleFormValues;
  profile: Profile;
  saveEffects: SaveEffects;
  guard: DiscardGuard;
  replaceGuard: ReplaceCustomGuard;
  submitForm: () => void;
}

/** Edits `storedSchedule`, or a new schedule when it is undefined. */
export function useScheduleForm(
  storedSchedule: Schedule | undefined,
  onInvalid: (errors: FieldErrors<ScheduleFormValues>) => void,
): ScheduleFormState {
  const actions = useActions();
  const availability = useComponentAvailability();
  const { showToast } = useToast();
  const { is24Hour } = useTimeFormat();
  const profile = useAppState(selectActiveProfile);
  const schedules = useAppState((state) => state.schedules);

  const [{ initialSchedule, initialValues }] = useState(() => {
    const schedule = storedSchedule ?? createNewSchedule();
    const components = storedSchedule
      ? listLinkedComponents(profile.rules, schedule.id)
      : CONNECTIVITY_COMPONENTS.filter((component) => availability[component] === 'available');
    return { initialSchedule: schedule, initialValues: toScheduleFormValues(schedule, components) };
  });
  const form = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(createScheduleFormSchema(initialSchedule, schedules, is24Hour)),
  });
  const values = useWatch({ control: form.control, compute: (all: ScheduleFormValues) => all });
  const hasEdits = !isEqual(values, initialValues);
  const guard = useDiscardGuard(hasEdits);
  const replaceGuard = useReplaceCustomGuard();
  const isUnchanged = storedSchedule !== undefined && !hasEdits;
  const draft = toSchedule(values, initialSchedule);
  const saveEffects = isUnchanged
    ? NO_EFFECTS
    : getSaveEffects(profile, draft, values.components, schedules);

  // An error can depend on several fields, so after a refusal each edit validates all of them.
  const { trigger } = form;
  const { isSubmitted } = form.formState;
  useEffect(() => {
    if (isSubmitted) void trigger();
  }, [values, isSubmitted, trigger]);

  function saveSchedule(schedule: Schedule): void {
    actions
      .saveSchedule(schedule, values.components)
      .catch(() => showToast({ kind: 'error', message: "Couldn't save the schedule. Try again." }));
    showToast({
      message: saveEffects.isPresetCopied ? 'Saved. Custom is active' : 'Schedule saved',
    });
    guard.leaveScreen();
  }

  const submitForm = form.handleSubmit((schedule) => {
    if (isUnchanged) guard.leaveScreen();
    else replaceGuard.requestSave(() => saveSchedule(schedule), saveEffects.isPresetCopied);
  }, onInvalid);

  return { form, values, profile, saveEffects, guard, replaceGuard, submitForm };
}
