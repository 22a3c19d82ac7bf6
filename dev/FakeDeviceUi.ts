import type { DeviceUi } from '@/services/DeviceUi';
import type { WidgetSize } from '@/types/widget';

import type { DeviceStore } from './deviceState';

export class FakeDeviceUi implements DeviceUi {
  /** Call it to press the back button. Null while navigation would get the press. */
  onBackPress: (() => void) | null = null;
  private resolveTime: ((time: string | null) => void) | null = null;

  constructor(private readonly device: DeviceStore) {}

  /** Closes the time picker with `time`, or cancels it with null. */
  answerTimePicker(time: string | null): void {
    this.device.setState({ timePickerTime: null });
    this.resolveTime?.(time);
  }

  pickTime(initialTime: string): Promise<string | null> {
    this.device.setState({ timePickerTime: initialTime });
    return new Promise((resolve) => {
      this.resolveTime = resolve;
    });
  }

  interceptBackButton(onPress: () => void): () => void {
    this.onBackPress = onPress;
    return () => {
      this.onBackPress = null;
    };
  }

  async playSuccessHaptic(): Promise<void> {
    this.device.setState(({ hapticCount }) => ({ hapticCount: hapticCount + 1 }));
  }

  async previewBrightness(previewBrightnessScale: number | null): Promise<void> {
    this.device.setState({ previewBrightnessScale });
  }

  async requestWidgetPin(size: WidgetSize): Promise<boolean> {
    const { canPinWidget } = this.device.getState();
    if (canPinWidget) this.device.setState({ pinnedWidgetSize: size });
    return canPinWidget;
  }
}
