import { upperFirst } from 'es-toolkit/string';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Plane from 'lucide-react-native/icons/plane';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';

import { createOverrideBanner, createPausedBanner } from '@/components/status/engineBanners';
import type { BannerAction, BannerProps } from '@/components/ui';
import { INLINE_COMPONENT_NAMES } from '@/constants/labels';
import { formatComponentNames } from '@/lib/format/engineText';
import type { Actions } from '@/lib/runtime/Runtime';
import { getRule, listRequestedComponents } from '@/lib/store/selectors';
import { COMPONENTS, isRadio, type Component } from '@/types/component';
import type { DeviceSnapshot } from '@/types/device';
import type { EngineSummary } from '@/types/engineSummary';
import type { ComponentRule } from '@/types/profile';

export interface BannerContext {
  engine: EngineSummary;
  snapshot: DeviceSnapshot;
  rules: ComponentRule[];
  actions: Actions;
  openPanel: (component: Component) => void;
  openSwitchingGuide: () => void;
}

function describeAsOff(components: Component[]): string {
  return `${upperFirst(formatComponentNames(components))} ${components.length > 1 ? 'are' : 'is'} off`;
}

function createPanelAction({ openPanel }: BannerContext, component: Component): BannerAction {
  return {
    label: 'Open settings',
    'aria-label': `Open settings for ${INLINE_COMPONENT_NAMES[component]}`,
    onPress: () => openPanel(component),
  };
}

function createStateLossBanner(context: BannerContext): BannerProps | null {
  const radios = context.engine.unexplainedOffRadios;
  if (!radios[0]) return null;
  return {
    tone: 'danger',
    icon: CircleAlert,
    title: describeAsOff(radios),
    message: 'Voltnap lost track of what it had switched off. Turn on what you need.',
    action: createPanelAction(context, radios[0]),
    secondaryAction: { label: 'Got it', onPress: () => context.actions.dismissStateLoss() },
  };
}

/** One banner covers all open requests of a direction. Its button serves them one at a time. */
function createRequestBanner(context: BannerContext, isRestore: boolean): BannerProps | null {
  const components = listRequestedComponents(context.engine, isRestore);
  if (!components[0]) return null;

  const radioVerb = isRestore ? 'Turn on' : 'Turn off';
  const otherVerb = isRestore ? 'Restore' : 'Turn down';
  return {
    tone: isRestore ? 'danger' : 'warning',
    icon: ShieldAlert,
    title: `${components.every(isRadio) ? radioVerb : otherVerb} ${formatComponentNames(components)}`,
    message: isRestore
      ? "Android didn't let Voltnap switch back, so it needs your tap."
      : "That saves battery now, but Android doesn't let Voltnap do it.",
    action: createPanelAction(context, components[0]),
  };
}

function createLowBatteryBanner({ engine, actions }: BannerContext): BannerProps | null {
  if (engine.lowBatteryRadios.length === 0) return null;
  return {
    tone: 'warning',
    icon: BatteryLow,
    title: 'Battery is low',
    message: `${describeAsOff(engine.lowBatteryRadios)} between syncs.`,
    action: { label: 'Stay connected', onPress: () => actions.stayConnected() },
  };
}

function listOverrideBanners({ engine, rules, actions }: BannerContext): BannerProps[] {
  return COMPONENTS.filter((component) => engine.components[component].hasOverride).map(
    (component) =>
      createOverrideBanner(actions, getRule(rules, component), engine.components[component]),
  );
}

function createSetupBanner({ engine, openSwitchingGuide }: BannerContext): BannerProps | null {
  const components = COMPONENTS.filter((component) => {
    const { isManaged, capability } = engine.components[component];
    return isManaged && capability.needsPanel;
  });
  if (components.length === 0) return null;
  return {
    tone: 'warning',
    icon: ShieldAlert,
    title: 'Android needs your tap to switch',
    message: engine.doesWifiOffEndPrivilege
      ? 'Turning WiFi off stops Shizuku on this phone, so Voltnap asks you instead.'
      : `With the Shizuku app or root, Voltnap switches ${formatComponentNames(components)} by itself.`,
    action: { label: 'Set up automatic switching', onPress: openSwitchingGuide },
  };
}

/** A request to switch off and the set-up have one cause, so they share a banner. */
function createSwitchingBanner(context: BannerContext): BannerProps | null {
  const requestBanner = createRequestBanner(context, false);
  const setupBanner = createSetupBanner(context);
  if (!requestBanner || !setupBanner) return requestBanner ?? setupBanner;
  return {
    ...requestBanner,
    secondaryAction: { label: 'Make it automatic', onPress: context.openSwitchingGuide },
  };
}

function createAirplaneBanner({ engine, snapshot }: BannerContext): BannerProps | null {
  if (!snapshot.isAirplaneModeOn || engine.status === 'stopped') return null;
  return {
    tone: 'neutral',
    icon: Plane,
    title: 'Airplane mode is on',
    message: 'Voltnap leaves your connections alone until it ends.',
  };
}

/** Returns the banners that apply, most urgent first. Their titles are unique. */
export function listHomeBanners(context: BannerContext): BannerProps[] {
  const isPaused = context.snapshot.isPaused && context.engine.status !== 'stopped';
  return [
    isPaused ? createPausedBanner(context.actions) : null,
    createStateLossBanner(context),
    createRequestBanner(context, true),
    createLowBatteryBanner(context),
    ...listOverrideBanners(context),
    createSwitchingBanner(context),
    createAirplaneBanner(context),
  ].filter((banner) => banner !== null);
}
