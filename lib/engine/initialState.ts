import { mapComponents } from '@/types/component';
import type { EngineState, Timers } from '@/types/engineState';

export const INITIAL_TIMERS: Timers = {
  screenOffAt: null,
  savingStartedAt: null,
  airplaneModeEndedAt: null,
  wifiDisconnectedAt: null,
  wifiOffCommandAt: null,
  bluetoothDisconnectedAt: null,
  cellServiceLostAt: null,
  plannedSyncStarts: {},
  openSyncEnds: {},
};

export const INITIAL_ENGINE_STATE: EngineState = {
  bootCount: null,
  components: mapComponents(() => ({
    baselineState: null,
    observedState: null,
    wasManaged: false,
    pendingCommand: null,
    userRequest: null,
    ruleReason: null,
    loggedInhibitor: null,
    isOnForSync: false,
    wasSwitchedByCommand: false,
    activeLowBatteryThreshold: null,
  })),
  overrides: [],
  timers: INITIAL_TIMERS,
  transferSample: null,
  wasUnlocked: false,
  wasAirplaneModeOn: false,
  wasBluetoothDeviceConnected: false,
  insidePlaceIds: [],
  positionEpochMs: null,
  appSession: null,
  isNetworkLoweringSuspended: false,
  doesWifiOffEndPrivilege: false,
  isLowBatteryNoticeOpen: false,
  unexplainedOffRadios: [],
};
