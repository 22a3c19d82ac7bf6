import { intersection, xor } from 'es-toolkit/array';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup, SectionHeading } from '@/components/ui';
import { SPACING } from '@/constants/design';
import { COMPONENT_NAMES } from '@/constants/labels';
import { useComponentAvailability } from '@/hooks/useComponentAvailability';
import type { ScheduleFormValues } from '@/lib/schedules/scheduleForm';
import { COMPONENTS, isRadio } from '@/types/component';

/** Offers the radios that a rule can control, and any component that the Rule Editor has linked. */
export function ComponentsField(): ReactElement {
  const availability = useComponentAvailability();
  const {
    field: { value: selectedComponents, onChange },
    formState: { defaultValues },
  } = useController<ScheduleFormValues, 'components'>({ name: 'components' });
  const offeredComponents = COMPONENTS.filter(
    (component) =>
      (isRadio(component) && availability[component] === 'available') ||
      defaultValues?.components?.includes(component),
  );

  return (
    <>
      <SectionHeading title="Applies to" />
      <View style={styles.chips}>
        <ChipGroup label="Applies to">
          {offeredComponents.map((component) => {
            const isSelected = selectedComponents.includes(component);
            return (
              <Chip
                key={component}
                label={COMPONENT_NAMES[component]}
                icon={isSelected ? Check : undefined}
                isSelected={isSelected}
                onPress={() =>
                  onChange(intersection(COMPONENTS, xor(selectedComponents, [component])))
                }
              />
            );
          })}
        </ChipGroup>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { marginVertical: -SPACING.xs },
});
