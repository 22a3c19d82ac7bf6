import type { AppRule, PromptAnswer } from '@/types/appRule';
import type { Target } from '@/types/engineState';

import { areAppControlsUnlocked } from './config';
import { endOverride } from './overrides';
import { isManaged, isSuspendedByAirplaneMode, type Pass } from './pass';

/** Starts a new session when the foreground app changes. */
export function observeAppSession({ config, snapshot, state }: Pass): void {
  const isObserved = snapshot.screen === 'unlocked' && areAppControlsUnlocked(config);
  const app = isObserved ? snapshot.foregroundApp : null;
  if (app === null) {
    state.appSession = null;
  } else if (app.packageId !== state.appSession?.app.packageId) {
    state.appSession = { app, prompt: 'notShown', isConnectionGranted: false };
  }
}

/** Returns `ask` when no app is open. */
export function getForegroundAppMode({ config, state }: Pass): AppRule['mode'] {
  if (state.appSession === null) return 'ask';
  const mode = config.appModes.get(state.appSession.app.packageId) ?? 'ask';
  return mode === 'ask' && state.appSession.isConnectionGranted ? 'allow' : mode;
}

/** A null `answer` dismisses the prompt. The caller stores the app rule of a lasting answer. */
export function applyPromptAnswer(
  pass: Pass,
  packageId: string,
  answer: PromptAnswer | null,
): void {
  const session = pass.state.appSession;
  if (session?.app.packageId !== packageId) return;
  const isConnectionGranted = answer === 'alwaysAllow' || answer === 'justNow';
  pass.state.appSession = { ...session, prompt: 'closed', isConnectionGranted };
  if (isConnectionGranted) endOverride(pass, 'mobileData');
}

/**
 * Opens the training prompt if an app opens while mobile data is off and will stay off, and closes
 * it when that no longer holds. A sync is too short to close it.
 */
export function updateTrainingPrompt(pass: Pass, dataTarget: Target | undefined): void {
  const session = pass.state.appSession;
  if (session === null || session.prompt === 'closed') return;
  const { observedState, pendingCommand } = pass.state.components.mobileData;
  const isDataOff =
    (pendingCommand?.state ?? observedState) === 'off' && dataTarget?.state === 'off';
  const isOpenDuringSync = session.prompt === 'open' && dataTarget?.action === 'sync';
  const isPromptNeeded =
    pass.config.settings.trainingMode &&
    getForegroundAppMode(pass) === 'ask' &&
    isManaged(pass, 'mobileData') &&
    !isSuspendedByAirplaneMode(pass, 'mobileData') &&
    (isDataOff || isOpenDuringSync);
  pass.state.appSession = { ...session, prompt: isPromptNeeded ? 'open' : 'closed' };
}
