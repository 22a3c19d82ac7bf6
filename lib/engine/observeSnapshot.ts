import { COMPONENTS } from '@/types/component';

import { observeAppSession } from './appRules';
import { INITIAL_TIMERS } from './initialState';
import { observeComponent } from './observeComponent';
import { observeConditions } from './observeConditions';
import { advanceOverrides } from './overrides';
import { observePlaceAvailability } from './places';
import type { Pass } from './pass';

/** Discards every uptime, since the uptime clock restarts at zero. */
function resetAfterReboot({ state }: Pass): void {
  state.timers = { ...INITIAL_TIMERS };
  state.transferSample = null;
  state.appSession = null;
  for (const record of Object.values(state.components)) {
    record.pendingCommand &&= { ...record.pendingCommand, sentAt: 0, wasInterrupted: true };
  }
}

/** Brings the state up to date with the snapshot. It decides nothing and sends no command. */
export function observeSnapshot(pass: Pass): void {
  const { snapshot, state } = pass;
  const hasRebooted = state.bootCount !== null && state.bootCount !== snapshot.bootCount;
  state.bootCount = snapshot.bootCount;
  if (hasRebooted) resetAfterReboot(pass);

  if (state.wasAirplaneModeOn && !snapshot.isAirplaneModeOn) {
    state.timers.airplaneModeEndedAt = pass.now;
  }
  state.wasAirplaneModeOn = snapshot.isAirplaneModeOn;

  advanceOverrides(pass, hasRebooted);
  for (const component of COMPONENTS) observeComponent(pass, component, hasRebooted);
  observeConditions(pass);
  observeAppSession(pass);
  observePlaceAvailability(pass);
  state.unexplainedOffRadios = state.unexplainedOffRadios.filter(
    (radio) => snapshot.components[radio] !== 'on',
  );
}
