import type { NativeSnapshot } from '@/modules/power-system/src/NativeSnapshot';
import { mapComponents, type BrightnessState, type Component } from '@/types/component';
import type { DeviceSnapshot, ScreenState } from '@/types/device';

import { readRadioState } from './radios';
import type { Support } from './ShellControl';

const AUDIO_MODE_NORMAL = 0;
const UNKNOWN_SSID = '<unknown ssid>';
/** From Android 11, a written level passes through a float, and can come back one step off. */
const BRIGHTNESS_ROUNDING_ERROR = 1;

/** The states that take a shell command to read. */
export type ShellStates = Pick<DeviceSnapshot['components'], 'network2g3g' | 'cpu'>;

function readScreen({ isScreenOn, isKeyguardLocked }: NativeSnapshot): ScreenState {
  if (!isScreenOn) return 'off';
  return isKeyguardLocked ? 'locked' : 'unlocked';
}

function readBrightness(snapshot: NativeSnapshot): BrightnessState | null {
  const { brightnessLevel: level, writtenBrightnessLevel: writtenLevel } = snapshot;
  if (level === null || level < 0) return null;
  const isOwnWrite =
    writtenLevel !== null && Math.abs(level - writtenLevel) <= BRIGHTNESS_ROUNDING_ERROR;
  return { level: isOwnWrite ? writtenLevel : level, isAdaptive: snapshot.isBrightnessAdaptive };
}

/** Android puts quotation marks around a name that is valid UTF-8. */
function readWifiNetworkName({ wifiSsid }: NativeSnapshot): string | null {
  if (wifiSsid === null || wifiSsid === UNKNOWN_SSID) return null;
  return wifiSsid.replace(/^"(.*)"$/s, '$1') || null;
}

export function toDeviceSnapshot(
  snapshot: NativeSnapshot,
  shellStates: ShellStates,
  getSupport: (component: Component, snapshot: NativeSnapshot) => Support,
): DeviceSnapshot {
  const { lastBluetoothAddress: address, lastBluetoothName: name } = snapshot;
  return {
    capturedAt: { epochMs: snapshot.epochMs, uptimeMs: snapshot.uptimeMs },
    bootCount: snapshot.bootCount,
    isEngineEnabled: snapshot.isEngineEnabled,
    isPaused: snapshot.isPaused,
    isShuttingDown: snapshot.isShuttingDown,
    isAppInForeground: snapshot.isAppInForeground,
    screen: readScreen(snapshot),
    batteryPct: snapshot.batteryPct,
    isPluggedIn: snapshot.isPluggedIn,
    isSystemBatterySaverOn: snapshot.isSystemBatterySaverOn,
    isAirplaneModeOn: snapshot.isAirplaneModeOn,
    components: {
      mobileData: readRadioState('mobileData', snapshot),
      wifi: readRadioState('wifi', snapshot),
      bluetooth: readRadioState('bluetooth', snapshot),
      brightness: readBrightness(snapshot),
      ...shellStates,
    },
    capabilities: mapComponents((component) => ({ component, ...getSupport(component, snapshot) })),
    maxBrightnessLevel: Math.max(snapshot.maxBrightnessLevel, snapshot.brightnessLevel ?? 0),
    isWifiConnected: snapshot.isWifiConnected,
    wifiNetworkName: readWifiNetworkName(snapshot),
    // Each higher mode is a ringing, screened, redirected, cellular or VoIP call.
    isInCall: snapshot.audioMode > AUDIO_MODE_NORMAL,
    isTethering: snapshot.isTethering,
    isCellServiceLost:
      snapshot.isSimReady && snapshot.hasCellService === false && !snapshot.isAirplaneModeOn,
    isBluetoothDeviceConnected: snapshot.isBluetoothDeviceConnected,
    lastBluetoothDevice: address === null ? null : { address, name: name ?? address },
    isAudioPlaying: snapshot.isAudioPlaying,
    transferredByteCount: Math.max(snapshot.transferredByteCount, 0),
    foregroundApp: snapshot.foregroundApp,
    isLocationAvailable: snapshot.isLocationAvailable,
  };
}
