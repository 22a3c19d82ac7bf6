import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { Card, Divider, SegmentedControl, SliderRow, Text } from '@/components/ui';
import { RADIUS_METERS_RANGE, type Place } from '@/types/place';

import type { PlaceFormValues } from './placeFormValues';
import { formatDistance } from './placeText';

const RADIUS_STEP_METERS = 50;

const WIFI_OPTIONS = [
  { value: 'on', label: 'On here' },
  { value: 'off', label: 'Off here' },
] as const;

const WIFI_EXPLANATIONS: Record<Place['wifiInside'], string> = {
  on: 'WiFi comes on when you arrive. It is off everywhere else, except at your other “on” places.',
  off: 'WiFi turns off when you arrive. Your other places and rules decide when you leave.',
};

export function WifiRuleFields({ control }: { control: Control<PlaceFormValues> }): ReactElement {
  const { field: wifiInside } = useController({ control, name: 'wifiInside' });
  const { field: radiusM } = useController({ control, name: 'radiusM' });
  return (
    <Card>
      <SegmentedControl
        label="WiFi at this place"
        options={WIFI_OPTIONS}
        value={wifiInside.value}
        onValueChange={wifiInside.onChange}
      />
      <Text variant="caption" color="textSecondary">
        {WIFI_EXPLANATIONS[wifiInside.value]}
      </Text>
      <Divider />
      <SliderRow
        label="Radius"
        value={radiusM.value}
        valueText={formatDistance(radiusM.value)}
        range={RADIUS_METERS_RANGE}
        step={RADIUS_STEP_METERS}
        onValueChange={radiusM.onChange}
      />
    </Card>
  );
}
