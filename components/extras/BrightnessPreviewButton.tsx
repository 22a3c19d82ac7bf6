import { useFocusEffect } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useCallback, useState, type ReactElement } from 'react';

import { Button } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';

export const PREVIEW_DURATION_MS = 3000;

/** Dims the window to `scale` until the timeout, a second press, a blur or an unmount. */
export function BrightnessPreviewButton({ scale }: { scale: number }): ReactElement {
  const { deviceUi } = useServices();
  const { showToast } = useToast();
  const [isPreviewing, setIsPreviewing] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (!isPreviewing) return;
      const reportFailure = (): void => {
        setIsPreviewing(false);
        showToast({ kind: 'error', message: "Couldn't change the brightness. Try again." });
      };
      deviceUi.previewBrightness(scale).catch(reportFailure);
      const timer = setTimeout(() => setIsPreviewing(false), PREVIEW_DURATION_MS);
      return () => {
        clearTimeout(timer);
        setIsPreviewing(false);
        deviceUi.previewBrightness(null).catch(reportFailure);
      };
    }, [deviceUi, isPreviewing, scale, showToast]),
  );

  return (
    <Button
      label={isPreviewing ? 'End preview' : `Preview ${scale * 100}%`}
      icon={isPreviewing ? EyeOff : Eye}
      variant="soft"
      onPress={() => setIsPreviewing(!isPreviewing)}
    />
  );
}
