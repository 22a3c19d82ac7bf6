import type { PromptAnswer } from '@/types/appRule';
import { RADIOS, type Component } from '@/types/component';
import type { GeofenceEvent, LocationFix } from '@/types/place';

import { applyPromptAnswer } from './appRules';
import { listLowBatteryRadios } from './summary';
import { endOverride, startOverride } from './overrides';
import type { Pass } from './pass';
import { applyGeofenceEvent, applyLocationFix } from './places';
import { failPendingCommand } from './reconcile';

/** An input that a snapshot cannot carry. */
export type EngineEvent =
  | { type: 'processStarted' }
  | { type: 'stateLost' }
  | { type: 'stateLossDismissed' }
  | { type: 'configChanged' }
  | { type: 'rulesSaved' }
  | { type: 'commandRefused'; component: Component }
  | ({ type: 'geofence' } & GeofenceEvent)
  | { type: 'locationFix'; fix: LocationFix }
  | { type: 'resumeRequested'; component: Component }
  | { type: 'stayConnectedRequested' }
  | { type: 'wifiRetryRequested' }
  | { type: 'promptAnswered'; packageId: string; answer: PromptAnswer | null };

export function applyEngineEvent(pass: Pass, event: EngineEvent): void {
  const { state } = pass;
  switch (event.type) {
    case 'processStarted':
      // The previous process may have died between storing a command and sending it.
      for (const record of Object.values(state.components)) {
        record.pendingCommand &&= { ...record.pendingCommand, wasInterrupted: true };
      }
      break;
    case 'stateLost':
      state.unexplainedOffRadios = RADIOS.filter(
        (radio) =>
          pass.snapshot.components[radio] === 'off' &&
          state.components[radio].baselineState !== 'on',
      );
      break;
    case 'stateLossDismissed':
      state.unexplainedOffRadios = [];
      break;
    case 'configChanged':
      pass.hasConfigChanged = true;
      state.insidePlaceIds = state.insidePlaceIds.filter((placeId) =>
        pass.config.places.some((place) => place.id === placeId),
      );
      break;
    case 'rulesSaved':
      state.isNetworkLoweringSuspended = false;
      break;
    case 'commandRefused':
      failPendingCommand(pass, event.component);
      break;
    case 'geofence':
      applyGeofenceEvent(pass, event.placeId, event.isInside);
      break;
    case 'locationFix':
      applyLocationFix(pass, event.fix);
      break;
    case 'resumeRequested':
      endOverride(pass, event.component);
      break;
    case 'stayConnectedRequested':
      for (const radio of listLowBatteryRadios(pass)) startOverride(pass, radio, true);
      break;
    case 'wifiRetryRequested':
      state.doesWifiOffEndPrivilege = false;
      break;
    case 'promptAnswered':
      applyPromptAnswer(pass, event.packageId, event.answer);
      break;
  }
}
