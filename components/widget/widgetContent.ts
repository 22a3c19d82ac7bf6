import { formatEngineStatus } from '@/lib/format/engineText';
import type { AppState } from '@/lib/store/appState';
import { selectActiveProfile } from '@/lib/store/selectors';
import type { WidgetConfig } from '@/types/widget';

export interface WidgetContent {
  batteryPct: number | null;
  profileName: string;
  statusText: string;
  isEngineEnabled: boolean;
  isPaused: boolean;
}

/** Returns what a placed widget shows now. */
export function selectWidgetContent(state: AppState): WidgetContent {
  const isEngineEnabled = state.settings.engineEnabled;
  const isPaused = isEngineEnabled && state.snapshot?.isPaused === true;
  return {
    batteryPct: state.snapshot?.batteryPct ?? null,
    profileName: selectActiveProfile(state).name,
    statusText: formatEngineStatus(state.engine, isPaused),
    isEngineEnabled,
    isPaused,
  };
}

/** Returns the preview's accessible label, which names the visible items. */
export function describeWidget(config: WidgetConfig, content: WidgetContent): string {
  const items = [
    config.showBattery &&
      `battery ${content.batteryPct === null ? 'unknown' : `${content.batteryPct}%`}`,
    config.showProfile && content.profileName,
    content.statusText,
    config.showSwitch && `switch ${content.isEngineEnabled ? 'on' : 'off'}`,
  ];
  return `Preview of the ${config.size} widget: ${items.filter(Boolean).join(', ')}`;
}
