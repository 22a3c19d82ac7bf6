import Trash2 from 'lucide-react-native/icons/trash-2';
import { useRef, type ReactElement } from 'react';
import { FormProvider, type FieldErrors } from 'react-hook-form';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { ReplaceCustomDialog } from '@/components/rules/ReplaceCustomDialog';
import { Button, Columns, DiscardDialog, FieldError, Screen } from '@/components/ui';
import { SPACING } from '@/constants/design';
import type { ScheduleFormValues } from '@/lib/schedules/scheduleForm';
import type { Schedule } from '@/types/schedule';

import { ComponentsField } from './ComponentsField';
import { DaysField } from './DaysField';
import { HoursFields } from './HoursFields';
import { RepeatFields } from './RepeatFields';
import { SaveEffectsNotice } from './SaveEffectsNotice';
import { TypeField } from './TypeField';
import { useDeleteSchedule } from './useDeleteSchedule';
import { useScheduleForm } from './useScheduleForm';

/** Edits `schedule`, or adds a new one without it. */
export function ScheduleForm({ schedule }: { schedule?: Schedule }): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const daysOffsetRef = useRef(0);
  const deleteSchedule = useDeleteSchedule();

  // The other fields that can be invalid stand at the top of the form.
  function scrollToError(errors: FieldErrors<ScheduleFormValues>): void {
    const hasEarlierError = errors.intervalMinutes ?? errors.syncSeconds ?? errors.startTime;
    scrollRef.current?.scrollTo({ y: errors.days && !hasEarlierError ? daysOffsetRef.current : 0 });
  }

  const { form, values, profile, saveEffects, guard, replaceGuard, submitForm } = useScheduleForm(
    schedule,
    scrollToError,
  );

  function deleteAndLeave(): void {
    void deleteSchedule(values.id);
    guard.leaveScreen();
  }

  return (
    <Screen
      title={schedule ? 'Edit schedule' : 'New schedule'}
      navigationButton="close"
      scrollRef={scrollRef}
      actions={
        schedule ? [{ icon: Trash2, label: 'Delete schedule', onPress: deleteAndLeave }] : []
      }
      footer={
        <>
          <FieldError message={form.formState.errors.id?.message} />
          <Columns>
            <Button label="Cancel" variant="secondary" onPress={guard.leaveScreen} />
            <Button label="Save" onPress={submitForm} />
          </Columns>
        </>
      }
    >
      <FormProvider {...form}>
        <TypeField />
        {values.type === 'interval' && <RepeatFields />}
        <HoursFields />
        <View
          onLayout={({ nativeEvent }) => (daysOffsetRef.current = nativeEvent.layout.y)}
          style={styles.section}
        >
          <DaysField />
        </View>
        <ComponentsField />
      </FormProvider>
      <SaveEffectsNotice
        profileName={profile.name}
        isUsed={values.components.length > 0}
        descriptions={saveEffects.descriptions}
      />
      <ReplaceCustomDialog presetName={profile.name} guard={replaceGuard} />
      <DiscardDialog guard={guard} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
});
