import { formatComponentNames } from '@/lib/format/engineText';
import { listRequestedComponents } from '@/lib/store/selectors';
import type { Notice, NoticeKind } from '@/services/Notifier';
import { isRadio, type Component } from '@/types/component';
import type { EngineSummary } from '@/types/engineSummary';

function createSwitchRequestNotice(components: Component[]): Notice | null {
  if (components.length === 0) return null;
  const verb = components.every(isRadio) ? 'Turn off' : 'Turn down';
  return {
    kind: 'switchRequest',
    components,
    title: `${verb} ${formatComponentNames(components)} to save battery`,
    body: 'Android needs your tap for this. Tap to open the switch.',
  };
}

function createFailedRestoreNotice(components: Component[]): Notice | null {
  if (components.length === 0) return null;
  const names = formatComponentNames(components);
  return {
    kind: 'failedRestore',
    components,
    title: components.every(isRadio)
      ? `Voltnap can't turn ${names} back on`
      : `Voltnap can't restore ${names}`,
    body: 'Tap to do it yourself. If Shizuku has stopped, start it again.',
  };
}

function createStateLostNotice(components: Component[]): Notice | null {
  if (components.length === 0) return null;
  return {
    kind: 'stateLost',
    components,
    title: `Did you mean to have ${formatComponentNames(components)} off?`,
    body: "Voltnap lost its record of what it switched, so it won't undo this. Tap to check.",
  };
}

function createLowBatteryNotice(radios: Component[]): Notice | null {
  if (radios.length === 0) return null;
  return {
    kind: 'lowBattery',
    title: 'Battery is low',
    body: `Voltnap turned off ${formatComponentNames(radios)} to make it last.`,
  };
}

function createPromptNotice({ promptApp }: EngineSummary): Notice | null {
  if (promptApp === null) return null;
  return {
    kind: 'trainingPrompt',
    packageId: promptApp.packageId,
    title: `Connect for ${promptApp.label}?`,
    body: 'Mobile data is off.',
  };
}

/** Returns the notice of each kind that applies after a pass, or null where none does. */
export function createNotices(summary: EngineSummary): [NoticeKind, Notice | null][] {
  return [
    ['failedRestore', createFailedRestoreNotice(listRequestedComponents(summary, true))],
    ['switchRequest', createSwitchRequestNotice(listRequestedComponents(summary, false))],
    ['stateLost', createStateLostNotice(summary.unexplainedOffRadios)],
    ['lowBattery', createLowBatteryNotice(summary.lowBatteryRadios)],
    ['trainingPrompt', createPromptNotice(summary)],
  ];
}
