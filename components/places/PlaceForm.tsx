import { zodResolver } from '@hookform/resolvers/zod';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { Button, Columns, DiscardDialog, Screen, SectionHeading, TextField } from '@/components/ui';
import { useActions } from '@/hooks/useActions';
import { useCurrentFix } from '@/hooks/useCurrentFix';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useLocationAccess } from '@/hooks/useLocationAccess';
import { useToast } from '@/hooks/useToast';
import { createId } from '@/lib/createId';
import type { Place } from '@/types/place';

import { DeletePlaceDialog } from './DeletePlaceDialog';
import { AccuracyWarning, FixStatus } from './FixStatus';
import { NetworkListField } from './NetworkListField';
import { placeFormSchema, toFormValues, toPlace, type PlaceFormValues } from './placeFormValues';
import { PlaceSummary } from './PlaceSummary';
import { describePlace, formatCoordinates } from './placeText';
import { WifiRuleFields } from './WifiRuleFields';

/** Edits `place`. Without one, it locates the phone and adds a place there. */
export function PlaceForm({ place }: { place: Place | undefined }): ReactElement {
  const actions = useActions();
  const { showToast } = useToast();
  const { missingPermission } = useLocationAccess();
  const fixQuery = useCurrentFix(!place && missingPermission !== 'location');
  const position = place ?? fixQuery.data;
  const [placeId] = useState(() => place?.id ?? createId('place'));

  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(placeFormSchema),
    defaultValues: toFormValues(place),
  });
  const [radiusM, wifiInside] = useWatch({ control, name: ['radiusM', 'wifiInside'] });
  const rule = { radiusM, wifiInside };
  const guard = useDiscardGuard(formState.isDirty);
  const [isDeleting, setIsDeleting] = useState(false);
  const deleteAction = { icon: Trash2, label: 'Delete place', onPress: () => setIsDeleting(true) };

  function savePlace(values: PlaceFormValues): void {
    if (!position) return;
    actions
      .savePlace(toPlace(values, placeId, position))
      .catch(() => showToast({ kind: 'error', message: "Couldn't save this place. Try again." }));
    showToast({ message: `${values.name} saved` });
    guard.leaveScreen();
  }

  return (
    <Screen
      title={place ? 'Edit place' : 'New place'}
      navigationButton="close"
      actions={place ? [deleteAction] : []}
      footer={
        <Columns>
          <Button label="Cancel" variant="secondary" onPress={guard.leaveScreen} />
          <Button
            label="Save"
            isDisabled={!position || fixQuery.isFetching}
            onPress={() => void handleSubmit(savePlace)()}
          />
        </Columns>
      }
    >
      {place ? (
        <PlaceSummary title={describePlace(rule)} subtitle={formatCoordinates(place)} rule={rule} />
      ) : (
        <FixStatus fixQuery={fixQuery} rule={rule} />
      )}
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Name"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            autoCapitalize="words"
            returnKeyType="done"
          />
        )}
      />
      <SectionHeading title="WiFi" />
      <WifiRuleFields control={control} />
      <AccuracyWarning fixQuery={fixQuery} rule={rule} />
      <SectionHeading title="Keep enabled on networks" />
      <NetworkListField control={control} />
      {place && (
        <DeletePlaceDialog
          place={place}
          isVisible={isDeleting}
          onClose={() => setIsDeleting(false)}
          onDeleted={guard.leaveScreen}
        />
      )}
      <DiscardDialog guard={guard} />
    </Screen>
  );
}
