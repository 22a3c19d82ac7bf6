import { AppState } from 'react-native';

import type { NativeSystemAccess } from '@/modules/power-system/src/NativeSystemAccess';
import type { SystemScreen } from '@/services/PermissionService';
import type { Component } from '@/types/component';

export const SHIZUKU_PACKAGE_ID = 'moe.shizuku.privileged.api';

export interface ScreenIntent {
  action: string;
  dataUri: string | null;
}

export function createSettingsIntent(name: string, packageId?: string): ScreenIntent {
  return { action: `android.settings.${name}`, dataUri: packageId ? `package:${packageId}` : null };
}

/** Each list is in order of preference: panels date from Android 10, and vendors remove screens. */
export const PANEL_INTENTS: Record<Component, ScreenIntent[]> = {
  mobileData: [
    createSettingsIntent('panel.action.INTERNET_CONNECTIVITY'),
    createSettingsIntent('DATA_USAGE_SETTINGS'),
    createSettingsIntent('DATA_ROAMING_SETTINGS'),
  ],
  wifi: [createSettingsIntent('panel.action.WIFI'), createSettingsIntent('WIFI_SETTINGS')],
  network2g3g: [
    createSettingsIntent('NETWORK_OPERATOR_SETTINGS'),
    createSettingsIntent('DATA_ROAMING_SETTINGS'),
  ],
  bluetooth: [createSettingsIntent('BLUETOOTH_SETTINGS')],
  cpu: [createSettingsIntent('BATTERY_SAVER_SETTINGS')],
  brightness: [createSettingsIntent('DISPLAY_SETTINGS')],
};

export const SYSTEM_SCREEN_INTENTS: Record<SystemScreen, ScreenIntent[]> = {
  shizuku: [`market://details?id=${SHIZUKU_PACKAGE_ID}`, 'https://shizuku.rikka.app/download/'].map(
    (dataUri) => ({ action: 'android.intent.action.VIEW', dataUri }),
  ),
  aboutPhone: [createSettingsIntent('DEVICE_INFO_SETTINGS')],
  developerOptions: [createSettingsIntent('APPLICATION_DEVELOPMENT_SETTINGS')],
  locationSettings: [createSettingsIntent('LOCATION_SOURCE_SETTINGS')],
};

/** Opens the first of `intents` that this phone has, or else Settings. Resolves to whether any opened. */
export async function openFirstScreen(
  access: NativeSystemAccess,
  intents: ScreenIntent[],
): Promise<boolean> {
  for (const { action, dataUri } of [...intents, createSettingsIntent('SETTINGS')]) {
    if (await access.openActivity(action, dataUri)) return true;
  }
  return false;
}

/** Calls `openScreen`, and resolves when the user is back, or at once if it opened nothing. */
export async function visitScreen(openScreen: () => Promise<boolean>): Promise<void> {
  let resolveReturn = (): void => {};
  const userReturn = new Promise<void>((resolve) => {
    resolveReturn = resolve;
  });
  // Subscribed first, because a screen that has nothing to ask closes itself immediately.
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') resolveReturn();
  });
  try {
    if (await openScreen()) await userReturn;
  } finally {
    subscription.remove();
  }
}
