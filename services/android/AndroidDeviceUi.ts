import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import * as Brightness from 'expo-brightness';
import * as Haptics from 'expo-haptics';
import { BackHandler } from 'react-native';

import type { NativeSystemAccess } from '@/modules/power-system/src/NativeSystemAccess';
import type { DeviceUi } from '@/services/DeviceUi';
import type { WidgetSize } from '@/types/widget';

const TIME_FORMAT = 'HH:mm';
/** The picker works on dates. This day has no daylight-saving gap, so every time exists on it. */
const REFERENCE_DATE = new Date(2024, 0, 10);
/** A window brightness of 0 turns the backlight off on some phones. */
const MIN_PREVIEW_BRIGHTNESS = 0.01;

export class AndroidDeviceUi implements DeviceUi {
  /** The latest request. A preview that was ended during its read must not be applied. */
  private previewScale: number | null = null;

  constructor(private readonly access: NativeSystemAccess) {}

  pickTime(initialTime: string): Promise<string | null> {
    return new Promise((resolve, reject) => {
      DateTimePickerAndroid.open({
        mode: 'time',
        value: parse(initialTime, TIME_FORMAT, REFERENCE_DATE),
        is24Hour: this.access.is24HourFormat(),
        onValueChange: (_event, date) => resolve(format(date, TIME_FORMAT)),
        onDismiss: () => resolve(null),
        onError: reject,
      });
    });
  }

  interceptBackButton(onPress: () => void): () => void {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }

  playSuccessHaptic(): Promise<void> {
    return Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  }

  async previewBrightness(scale: number | null): Promise<void> {
    this.previewScale = scale;
    if (scale === null) return Brightness.restoreSystemBrightnessAsync();
    const systemBrightness = await this.access.readBrightnessFraction();
    if (this.previewScale !== scale) return;
    await Brightness.setBrightnessAsync(Math.max(systemBrightness * scale, MIN_PREVIEW_BRIGHTNESS));
  }

  requestWidgetPin(size: WidgetSize): Promise<boolean> {
    return this.access.requestWidgetPin(size);
  }
}
