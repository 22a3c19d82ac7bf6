import type { Component } from '@/types/component';

import { SHORT_OVERRIDE_MS } from './durations';
import type { Pass } from './pass';

export function endOverride(pass: Pass, component: Component): void {
  pass.state.overrides = pass.state.overrides.filter(
    (override) => override.component !== component,
  );
}

/** Replaces any override of `component`, so that its screen cycle starts again. */
export function startOverride(pass: Pass, component: Component, isRestoreRequested: boolean): void {
  const { epochMs } = pass.snapshot.capturedAt;
  const isShort = !pass.config.rules[component].respectManual && !isRestoreRequested;
  endOverride(pass, component);
  pass.state.overrides.push({
    component,
    setAt: new Date(epochMs).toISOString(),
    until: isShort ? new Date(epochMs + SHORT_OVERRIDE_MS).toISOString() : null,
    expiresAt: isShort ? pass.now + SHORT_OVERRIDE_MS : null,
    hasScreenBeenOff: pass.snapshot.screen === 'off',
    isRestoreRequested,
  });
}

/** Records a screen-off, and ends each override that has expired or completed its screen cycle. */
export function advanceOverrides(pass: Pass, hasRebooted: boolean): void {
  const { screen } = pass.snapshot;
  pass.state.overrides = pass.state.overrides
    .map((override) =>
      screen === 'off' || hasRebooted ? { ...override, hasScreenBeenOff: true } : override,
    )
    .filter(({ expiresAt, hasScreenBeenOff }) =>
      expiresAt === null
        ? !(hasScreenBeenOff && screen === 'unlocked')
        : pass.now < expiresAt && !hasRebooted,
    );
}
