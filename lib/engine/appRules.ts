import type { AppRule, PromptAnswer } from '@/types/appRule';
import type { ComponentState } from '@/types/component';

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

/** Opens the training prompt once per session, while mobile data is off and will stay off. */
export function updateTrainingPrompt(pass: Pass, dataTargetState: ComponentState | null): void {
  const session = pass.state.appSession;
  if (session === null || session.prompt === 'closed') return;
  const isPromptNeeded =
    pass.config.settings.trainingMode &&
    getForegroundAppMode(pass) === 'ask' &&
    isManaged(pass, 'mobileData') &&
    !isSuspendedByAirplaneMode(pass, 'mobileData') &&
    pass.state.components.mobileData.observedState === 'off' &&
    dataTargetState === 'off';
  if (isPromptNeeded) {
    pass.state.appSession = { ...session, prompt: 'open' };
  } else if (session.prompt === 'open') {
    pass.state.appSession = { ...session, prompt: 'closed' };
  }
}
