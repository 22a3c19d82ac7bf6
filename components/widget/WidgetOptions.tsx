import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Power from 'lucide-react-native/icons/power';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  ListCard,
  PROFILE_ICONS,
  SectionHeading,
  SegmentedControl,
  SwitchRow,
  Text,
} from '@/components/ui';
import { SPACING } from '@/constants/design';
import { useActions } from '@/hooks/useActions';
import { useAppState } from '@/hooks/useAppState';
import { widgetConfigSchema } from '@/types/widget';

import { WIDGET_SIZES } from './widgetSizes';

const SIZE_OPTIONS = widgetConfigSchema.shape.size.options.map((size) => ({
  value: size,
  label: WIDGET_SIZES[size].label,
}));

const ITEMS = [
  { field: 'showBattery', title: 'Battery %', icon: BatteryMedium },
  { field: 'showProfile', title: 'Profile', icon: PROFILE_ICONS.balanced },
  { field: 'showSwitch', title: 'Master switch', icon: Power },
] as const;

export function WidgetOptions(): ReactElement {
  const { updateWidget } = useActions();
  const config = useAppState((state) => state.widget);
  const shownItemCount = ITEMS.filter(({ field }) => config[field]).length;

  return (
    <>
      <SectionHeading title="Size" />
      <SegmentedControl
        label="Size"
        options={SIZE_OPTIONS}
        value={config.size}
        onValueChange={(size) => updateWidget({ size })}
      />
      <Text variant="caption" color="textSecondary" style={styles.note}>
        {`The next widget you add takes ${WIDGET_SIZES[config.size].cells} spaces.`}
      </Text>
      <SectionHeading title="Show" />
      <ListCard>
        {ITEMS.map(({ field, title, icon }) => {
          const isOnlyItem = config[field] && shownItemCount === 1;
          return (
            <SwitchRow
              key={field}
              icon={icon}
              title={title}
              subtitle={isOnlyItem ? 'One item stays on' : undefined}
              value={config[field]}
              isDisabled={isOnlyItem}
              onValueChange={(isShown) => updateWidget({ [field]: isShown })}
            />
          );
        })}
      </ListCard>
      <Text variant="caption" color="textSecondary" style={styles.note}>
        Applies to all your Voltnap widgets.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: -SPACING.xs, paddingHorizontal: SPACING.xs },
});
