import { INLINE_COMPONENT_NAMES, STATUS_NAMES } from '@/constants/labels';
import type { Component } from '@/types/component';
import type { EngineSummary } from '@/types/engineSummary';

import { formatList } from './list';

/** Formats `components` for use inside a sentence, as in "mobile data and WiFi". */
export function formatComponentNames(components: readonly Component[]): string {
  return formatList(components.map((component) => INLINE_COMPONENT_NAMES[component]));
}

/** Formats the status for Home, the widget and the ongoing notification. Null is idle. */
export function formatEngineStatus(engine: EngineSummary | null, isPaused = false): string {
  if (isPaused) return 'Paused';
  const statusName = STATUS_NAMES[engine?.status ?? 'idle'];
  return engine?.status === 'saving' && engine.isLowBattery
    ? `${statusName} · low battery`
    : statusName;
}
