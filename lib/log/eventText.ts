import { COMPONENT_NAMES } from '@/constants/labels';
import { isRadio } from '@/types/component';
import type { LogEvent } from '@/types/log';

type EventFacts = Pick<LogEvent, 'component' | 'action' | 'reason'>;

/** An event has no state, so a skip that can go either way gets words that are true for both. */
function describeSkip({ component, reason }: EventFacts): string {
  if (reason === 'manual') return 'set by you';
  if (reason === 'needs user') return 'needs your tap';
  const canHoldOff = component === 'wifi' && reason === 'hotspot';
  return isRadio(component) && !canHoldOff ? 'left on' : 'left as is';
}

/** Returns what happened, such as "Mobile data off". */
export function getEventTitle(event: EventFacts): string {
  const outcome = event.action === 'skipped' ? describeSkip(event) : event.action;
  return `${COMPONENT_NAMES[event.component]} ${outcome}`;
}

/** Returns why it happened, such as "screen-off" or "skipped: manual". */
export function getEventReasonText({ action, reason }: EventFacts): string {
  return action === 'skipped' ? `skipped: ${reason}` : reason;
}
