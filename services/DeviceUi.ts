import type { WidgetSize } from '@/types/widget';

/** User interface that Android draws or drives on the app's behalf. */
export interface DeviceUi {
  /** Shows the system time picker at `initialTime` ("HH:mm"). Resolves to null on cancel. */
  pickTime(initialTime: string): Promise<string | null>;
  /** Sends the back button to `onPress` instead of navigation, until the result is called. */
  interceptBackButton(onPress: () => void): () => void;
  playSuccessHaptic(): Promise<void>;
  /** Dims the app's window to `scale` (0 to 1) of the system brightness. Null ends the preview. */
  previewBrightness(scale: number | null): Promise<void>;
  /** Resolves to false when the launcher cannot pin widgets. True does not mean the user accepted. */
  requestWidgetPin(size: WidgetSize): Promise<boolean>;
}
