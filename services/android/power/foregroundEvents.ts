import * as Battery from 'expo-battery';
import { AppState } from 'react-native';

import type { NativePowerSystem } from '@/modules/power-system/src/NativePowerSystem';

/** Calls `onEvent` for the events that the service does not report, while the app is open. */
export function subscribeToForegroundEvents(
  native: NativePowerSystem,
  onEvent: () => Promise<void>,
): void {
  const reportUnlessServiceDoes = async (): Promise<void> => {
    // In a runtime that started without an activity, expo-battery also reports in the background.
    if (AppState.currentState !== 'active') return;
    if (!(await native.isServiceRunning())) await onEvent();
  };
  // The state listener fires on every battery broadcast, so it also covers the level.
  Battery.addBatteryStateListener(reportUnlessServiceDoes);
  Battery.addLowPowerModeListener(reportUnlessServiceDoes);

  // Quick Settings takes the window's focus and leaves the app active.
  let isShadeOpen = false;
  AppState.addEventListener('blur', () => {
    isShadeOpen = AppState.currentState === 'active';
  });
  AppState.addEventListener('focus', async () => {
    const wasShadeOpen = isShadeOpen;
    isShadeOpen = false;
    if (wasShadeOpen) await reportUnlessServiceDoes();
  });
  AppState.addEventListener('change', async (state) => {
    isShadeOpen = false;
    if (state === 'active') await onEvent();
  });
}
