import type { ReactElement } from 'react';

import { Columns, SegmentedControl, Text, TimeField, type SegmentOption } from '@/components/ui';
import { useActions } from '@/hooks/useActions';
import { useAppState } from '@/hooks/useAppState';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { BRIGHTNESS_BATTERY_STEPS, BRIGHTNESS_TIME_SCALE } from '@/lib/engine/extrasRules';
import type { Extras } from '@/types/extras';

import { BrightnessPreviewButton } from './BrightnessPreviewButton';
import { BrightnessSteps } from './BrightnessSteps';
import { PaidExtraCard } from './PaidExtraCard';

type BrightnessMode = Extras['brightnessMode'];

const MODE_OPTIONS: SegmentOption<BrightnessMode>[] = [
  { value: 'off', label: 'Off' },
  { value: 'batteryLevel', label: 'By battery' },
  { value: 'time', label: 'By time' },
];

const BENEFITS = ['Dims as the battery runs down', 'Or dims between two times of day'];
const MIN_BATTERY_SCALE = Math.min(...BRIGHTNESS_BATTERY_STEPS.map((step) => step.scale));

export function BrightnessCard(): ReactElement {
  const { updateExtras } = useActions();
  const { formatTimeOfDay } = useTimeFormat();
  const { mode, startTime, endTime } = useAppState(({ extras }) => ({
    mode: extras.brightnessMode,
    startTime: extras.brightnessStartTime,
    endTime: extras.brightnessEndTime,
  }));

  const hoursText =
    startTime === endTime
      ? 'all day'
      : `from ${formatTimeOfDay(startTime)} to ${formatTimeOfDay(endTime)}`;
  const summaries: Record<BrightnessMode, string> = {
    off: 'Dim by battery level or by time',
    batteryLevel: 'Dims as the battery runs down',
    time: `Dims ${hoursText}`,
  };

  return (
    <PaidExtraCard
      component="brightness"
      feature="brightness"
      permissionName="writeSettings"
      title="Smart brightness"
      summary={summaries[mode]}
      benefits={BENEFITS}
    >
      <SegmentedControl
        label="Brightness mode"
        options={MODE_OPTIONS}
        value={mode}
        onValueChange={(brightnessMode) => updateExtras({ brightnessMode })}
      />
      {mode === 'batteryLevel' && (
        <>
          <BrightnessSteps />
          <Text variant="caption" color="textSecondary">
            Each step is a share of the brightness that you set. Charging brings yours back.
          </Text>
          <BrightnessPreviewButton scale={MIN_BATTERY_SCALE} />
        </>
      )}
      {mode === 'time' && (
        <>
          <Columns>
            <TimeField
              label="From"
              value={startTime}
              onValueChange={(brightnessStartTime) => updateExtras({ brightnessStartTime })}
            />
            <TimeField
              label="Until"
              value={endTime}
              onValueChange={(brightnessEndTime) => updateExtras({ brightnessEndTime })}
            />
          </Columns>
          <Text variant="caption" color="textSecondary">
            {`Dims to ${BRIGHTNESS_TIME_SCALE * 100}% of the brightness that you set, every day. Charging brings yours back.`}
          </Text>
          <BrightnessPreviewButton scale={BRIGHTNESS_TIME_SCALE} />
        </>
      )}
    </PaidExtraCard>
  );
}
