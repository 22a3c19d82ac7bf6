import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl, SliderRow, SwitchRow, Text } from '@/components/ui';
import { SPACING } from '@/constants/design';
import { COMPONENT_NAMES } from '@/constants/labels';
import { isRadio } from '@/types/component';
import { LOW_BATTERY_THRESHOLD_RANGE } from '@/types/profile';
import type { Schedule } from '@/types/schedule';

import { AutoDisableSetting } from './AutoDisableSetting';
import type { RuleFields, RuleFormValues } from './ruleForm';
import { ScheduleLinkSetting } from './ScheduleLinkSetting';

const NO_ACTION = { value: 'none', label: 'Leave as is' } as const;
const DISABLE_ACTION = { value: 'disable', label: 'Turn off' } as const;
const LOWER_ACTION = { value: 'lower', label: 'Lower' } as const;

interface RuleSettingsProps {
  rule: RuleFields;
  linkedSchedules: Schedule[];
}

export function RuleSettings({ rule, linkedSchedules }: RuleSettingsProps): ReactElement {
  const { setValue } = useFormContext<RuleFormValues>();
  const { component } = rule;
  const name = COMPONENT_NAMES[component];
  const savingAction = isRadio(component) ? DISABLE_ACTION : LOWER_ACTION;

  return (
    <View style={styles.settings}>
      <View style={styles.screenOffAction}>
        <Text>When screen off</Text>
        <SegmentedControl
          label={`${name} when screen off`}
          options={[NO_ACTION, savingAction]}
          value={rule.screenOffAction === 'none' ? 'none' : savingAction.value}
          onValueChange={(action) => setValue(`${component}.screenOffAction`, action)}
        />
      </View>
      <SliderRow
        label="Low-battery threshold"
        aria-label={`${name} low-battery threshold`}
        value={rule.lowBatteryThreshold}
        valueText={`${rule.lowBatteryThreshold}%`}
        range={LOW_BATTERY_THRESHOLD_RANGE}
        onValueChange={(threshold) => setValue(`${component}.lowBatteryThreshold`, threshold)}
      />
      <ScheduleLinkSetting
        component={component}
        linkedSchedules={linkedSchedules}
        onScheduleIdsChange={(scheduleIds) => setValue(`${component}.scheduleIds`, scheduleIds)}
      />
      {component === 'wifi' && <AutoDisableSetting />}
      <SwitchRow
        variant="plain"
        title="Respect my manual changes"
        subtitle={rule.respectManual ? undefined : 'The rule takes over again after 1 min'}
        value={rule.respectManual}
        onValueChange={(isRespected) => setValue(`${component}.respectManual`, isRespected)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  settings: { gap: SPACING.xs },
  screenOffAction: { gap: SPACING.sm, marginBottom: SPACING.md },
});
