import type { StoreApi } from 'zustand/vanilla';

import type { AppRule } from '@/types/appRule';
import type { BatterySample } from '@/types/battery';
import type { DeviceSnapshot } from '@/types/device';
import type { EngineSummary } from '@/types/engineSummary';
import type { Extras } from '@/types/extras';
import type { LogEvent } from '@/types/log';
import type { Place } from '@/types/place';
import type { Profile } from '@/types/profile';
import type { Schedule } from '@/types/schedule';
import type { Settings } from '@/types/settings';
import type { WidgetConfig } from '@/types/widget';

/** What the user configures. Each field is stored under its own key. */
export interface UserData {
  settings: Settings;
  /** Holds Custom once the user has saved it. Presets are constants. */
  profiles: Profile[];
  /** The user's schedules, without the built-in ones. */
  schedules: Schedule[];
  places: Place[];
  appRules: AppRule[];
  extras: Extras;
  widget: WidgetConfig;
}

/**
 * `read` and `write` last until storage recovers. `corrupt` means that a stored value was invalid
 * and was copied to a backup key; it lasts until the user dismisses it.
 */
export type StorageError = 'read' | 'write' | 'corrupt';

export interface AppState extends UserData {
  /** True once stored data is loaded and the first pass has ended. */
  isReady: boolean;
  storageError: StorageError | null;
  /** Null if the phone could not be read. */
  snapshot: DeviceSnapshot | null;
  /** Null, like `snapshot`, until the first snapshot: the engine is `idle`. */
  engine: EngineSummary | null;
  /** Oldest first. Null until `loadHistory` has run, since a background start does not need it. */
  log: LogEvent[] | null;
  /** Oldest first. Null until `loadHistory` has run. */
  batterySamples: BatterySample[] | null;
}

export type AppStore = StoreApi<AppState>;
