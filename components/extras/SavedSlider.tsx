import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { SliderRow, type SliderRowProps } from '@/components/ui';

const SAVE_DELAY_MS = 1000;

interface SavedSliderProps extends Pick<SliderRowProps, 'label' | 'value' | 'range' | 'step'> {
  formatValue: (value: number) => string;
  onSave: (value: number) => void;
}

/** Shows the dragged value, and calls `onSave` on release. */
export function SavedSlider({
  value,
  formatValue,
  onSave,
  ...sliderProps
}: SavedSliderProps): ReactElement {
  const [draftValue, setDraftValue] = useState<number | null>(null);
  const shownValue = draftValue ?? value;

  function saveValue(newValue: number): void {
    onSave(newValue);
    setDraftValue(null);
  }

  // TalkBack and keyboards change the value without a release, so a value at rest is saved too.
  const saveIdleValue = useEffectEvent(saveValue);
  useEffect(() => {
    if (draftValue === null) return;
    const timer = setTimeout(() => saveIdleValue(draftValue), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draftValue]);

  return (
    <SliderRow
      {...sliderProps}
      value={shownValue}
      valueText={formatValue(shownValue)}
      onValueChange={setDraftValue}
      onSlidingComplete={saveValue}
    />
  );
}
