import type { EngineEvent } from '@/lib/engine/engineEvents';
import type { UserData } from '@/lib/store/appState';
import type { Database } from '@/lib/store/Database';
import * as edits from '@/lib/store/userDataEdits';
import type { PowerSystem } from '@/services/PowerSystem';
import { extrasSchema } from '@/types/extras';
import type { Settings } from '@/types/settings';
import { widgetConfigSchema } from '@/types/widget';

import type { GeofenceRegistry } from './GeofenceRegistry';
import type { PassQueue } from './PassQueue';
import type { Actions } from './Runtime';

const APP_MODE_BY_ANSWER = { alwaysAllow: 'allow', never: 'block' } as const;

export function createActions(
  system: PowerSystem,
  database: Database,
  queue: PassQueue,
  geofences: GeofenceRegistry,
): Actions {
  const { store, history } = database;

  async function applyEdit(
    createEdit: (data: UserData) => Partial<UserData>,
    ...events: EngineEvent[]
  ): Promise<void> {
    store.setState(createEdit(store.getState()));
    await queue.requestPass(...events);
  }

  function updateSettings(changes: Partial<Settings>): Promise<void> {
    return applyEdit(({ settings }) => ({ settings: { ...settings, ...changes } }));
  }

  return {
    completeOnboarding: () => updateSettings({ onboardingDone: true }),
    applyProfile: (activeProfileId) => updateSettings({ activeProfileId }),
    setTrainingMode: (trainingMode) => updateSettings({ trainingMode }),
    setTier: (tier) => updateSettings({ tier }),
    saveRules: (rules) => applyEdit((data) => edits.saveRules(data, rules), { type: 'rulesSaved' }),
    saveSchedule: (schedule, components) =>
      applyEdit((data) => edits.saveSchedule(data, schedule, components)),
    deleteSchedule: async (scheduleId) => {
      const dataBefore = store.getState();
      await applyEdit((data) => edits.deleteSchedule(data, scheduleId));
      return () => applyEdit((data) => edits.restoreSchedule(data, dataBefore, scheduleId));
    },
    savePlace: (place) => {
      const isNew = !store.getState().places.some(({ id }) => id === place.id);
      const events: EngineEvent[] = isNew
        ? [{ type: 'geofence', placeId: place.id, isInside: true }]
        : [];
      return applyEdit((data) => edits.savePlace(data, place), ...events);
    },
    deletePlace: (placeId) =>
      applyEdit(({ places }) => ({ places: places.filter(({ id }) => id !== placeId) })),
    setAppMode: (app, mode) => applyEdit((data) => edits.setAppMode(data, app, mode)),
    updateExtras: (changes) =>
      applyEdit(({ extras }) => ({ extras: extrasSchema.parse({ ...extras, ...changes }) })),
    updateWidget: (changes) =>
      applyEdit(({ widget }) => ({ widget: widgetConfigSchema.parse({ ...widget, ...changes }) })),

    setEngineEnabled: async (isEnabled) => {
      await system.setEngineEnabled(isEnabled);
      await queue.requestPass();
    },
    restartEngine: async () => {
      await system.restartService();
      await queue.requestPass();
    },
    refreshEngine: () => {
      geofences.allowRetry();
      return queue.requestPass();
    },
    resumeComponent: (component) => queue.requestPass({ type: 'resumeRequested', component }),
    stayConnected: () => queue.requestPass({ type: 'stayConnectedRequested' }),
    dismissStateLoss: () => queue.requestPass({ type: 'stateLossDismissed' }),
    retryWifiSwitching: () => queue.requestPass({ type: 'wifiRetryRequested' }),
    answerPrompt: async (packageId, answer) => {
      const app = store.getState().engine?.promptApp;
      if (app?.packageId !== packageId) return;
      const isLasting = answer === 'alwaysAllow' || answer === 'never';
      await applyEdit(
        (data) => (isLasting ? edits.setAppMode(data, app, APP_MODE_BY_ANSWER[answer]) : {}),
        { type: 'promptAnswered', packageId, answer },
      );
    },

    loadHistory: () =>
      queue.runExclusively(async () => {
        await history.show();
        await database.saveHistory();
      }),
    clearLog: () =>
      queue.runExclusively(async () => {
        history.clearLog();
        await database.save();
        await database.saveHistory();
      }),
    retryStorage: () => {
      if (store.getState().storageError === 'corrupt') database.setCorruptionFlag(false);
      return queue.requestPass();
    },
  };
}
