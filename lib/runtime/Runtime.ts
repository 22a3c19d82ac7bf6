import type { AppStore } from '@/lib/store/appState';
import type { AppRule, InstalledApp, PromptAnswer } from '@/types/appRule';
import type { Component } from '@/types/component';
import type { Extras } from '@/types/extras';
import type { Place } from '@/types/place';
import type { ComponentRule, ProfileId } from '@/types/profile';
import type { Schedule } from '@/types/schedule';
import type { Tier } from '@/types/settings';
import type { WidgetConfig } from '@/types/widget';

/**
 * Everything that a screen can change. An edit reaches the store before the action returns, and the
 * promise resolves after it is stored and the engine has acted on it. A storage failure sets
 * `storageError` and does not reject. Invalid input rejects, and changes nothing.
 */
export interface Actions {
  completeOnboarding(): Promise<void>;
  applyProfile(profileId: ProfileId): Promise<void>;
  /** Stores `rules` as Custom and makes it the active profile. */
  saveRules(rules: ComponentRule[]): Promise<void>;
  /** Adds or replaces `schedule`, and links it to exactly `components` in the active rules. */
  saveSchedule(schedule: Schedule, components: readonly Component[]): Promise<void>;
  /** Resolves to a function that puts the schedule and its links back. */
  deleteSchedule(scheduleId: string): Promise<() => Promise<void>>;
  /** Adds or replaces `place`. A new place is the current place, so the phone is inside it. */
  savePlace(place: Place): Promise<void>;
  deletePlace(placeId: string): Promise<void>;
  setAppMode(app: InstalledApp, mode: AppRule['mode']): Promise<void>;
  setTrainingMode(isEnabled: boolean): Promise<void>;
  updateExtras(changes: Partial<Extras>): Promise<void>;
  updateWidget(changes: Partial<WidgetConfig>): Promise<void>;
  /** Stores a tier that `Billing` has reported. */
  setTier(tier: Tier): Promise<void>;

  setEngineEnabled(isEnabled: boolean): Promise<void>;
  /** Starts the background service after the system killed it. */
  restartEngine(): Promise<void>;
  /** Reads the phone again, for example after a permission has changed. */
  refreshEngine(): Promise<void>;
  /** Ends the manual override of `component`. */
  resumeComponent(component: Component): Promise<void>;
  /** Restores the radios that low battery disconnected, and holds them like a manual change. */
  stayConnected(): Promise<void>;
  /** Does nothing unless the open prompt is about `packageId`. A null `answer` dismisses it. */
  answerPrompt(packageId: string, answer: PromptAnswer | null): Promise<void>;
  /** Clears `EngineSummary.unexplainedOffRadios`. */
  dismissStateLoss(): Promise<void>;
  /** Clears `EngineSummary.doesWifiOffEndPrivilege`. */
  retryWifiSwitching(): Promise<void>;

  /** Fills `log` and `batterySamples`, which then stay current. */
  loadHistory(): Promise<void>;
  clearLog(): Promise<void>;
  /** Retries each failed read and write, and dismisses a `corrupt` error. */
  retryStorage(): Promise<void>;
}

/** The one instance per process that the screens and the background tasks share. */
export interface Runtime {
  store: AppStore;
  actions: Actions;
}
