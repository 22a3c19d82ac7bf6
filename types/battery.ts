/** The phone's state from `epochMs` until the next sample. */
export interface BatterySample {
  epochMs: number;
  batteryPct: number;
  isPluggedIn: boolean;
  isScreenOn: boolean;
  isMobileDataOff: boolean;
  isWifiOff: boolean;
  /** False when the service was not running, so the period after this sample was not observed. */
  isMonitored: boolean;
}
