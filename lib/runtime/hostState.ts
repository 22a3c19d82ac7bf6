import { isRestoreOutstanding } from '@/lib/engine/componentStates';
import {
  areAppControlsUnlocked,
  arePlacesInUse,
  isComponentConfigured,
  type EngineConfig,
} from '@/lib/engine/config';
import type { PassResult } from '@/lib/engine/runEnginePass';
import { formatEngineStatus } from '@/lib/format/engineText';
import type { UserData } from '@/lib/store/appState';
import { selectActiveProfile } from '@/lib/store/selectors';
import type { HostState } from '@/services/PowerSystem';
import { COMPONENTS } from '@/types/component';

export function createHostState(
  data: UserData,
  config: EngineConfig,
  { engineState, summary }: PassResult,
  isEngineStateSaved: boolean,
): HostState {
  const observedComponents = COMPONENTS.filter(
    (component) =>
      isComponentConfigured(config, component) ||
      isRestoreOutstanding(engineState.components[component]),
  );
  const hasAppRule = data.appRules.some((rule) => rule.mode !== 'ask');
  return {
    isServiceNeeded: config.settings.engineEnabled || observedComponents.length > 0,
    isForegroundAppNeeded:
      areAppControlsUnlocked(config) && (hasAppRule || config.settings.trainingMode),
    isWifiNetworkNameNeeded:
      arePlacesInUse(config) && config.places.some((place) => place.keepEnabledNetworks.length > 0),
    observedComponents,
    hasUnsavedEngineState: !isEngineStateSaved,
    statusText: formatEngineStatus(summary),
    profileName: selectActiveProfile(data).name,
    widget: data.widget,
  };
}
