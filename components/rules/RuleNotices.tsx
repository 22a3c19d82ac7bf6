import { useRouter } from 'expo-router';
import Hand from 'lucide-react-native/icons/hand';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { INLINE_COMPONENT_NAMES } from '@/constants/labels';
import { isConnectivity } from '@/constants/presets';
import { useAppState } from '@/hooks/useAppState';
import type { Component } from '@/types/component';
import type { Schedule } from '@/types/schedule';

export function NetworkRiskNotice(): ReactElement {
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      title="You could lose signal"
      message="Lowering removes your fastest network, such as 5G or 4G. Many carriers have closed 2G and 3G, so you could miss calls. After 30 s without service, Voltnap switches back."
    />
  );
}

/** Renders nothing while the engine can switch `component` itself. */
export function NeedsUserNotice({ component }: { component: Component }): ReactElement | null {
  const router = useRouter();
  const needsPanel = useAppState(
    (state) => state.engine?.components[component].capability.needsPanel,
  );
  if (!needsPanel) return null;
  return (
    <Banner
      tone="warning"
      icon={Hand}
      title="Needs your tap"
      message={`Android doesn't let Voltnap switch ${INLINE_COMPONENT_NAMES[component]} by itself, so syncs don't run either.`}
      action={{
        label: 'Set up',
        'aria-label': 'Set up automatic switching',
        onPress: () => router.navigate('/automatic-switching'),
      }}
    />
  );
}

interface NoSyncNoticeProps {
  component: Component;
  linkedSchedules: Schedule[];
}

/** Renders only for a component that carries messages and has no interval. */
export function NoSyncNotice({
  component,
  linkedSchedules,
}: NoSyncNoticeProps): ReactElement | null {
  const hasInterval = linkedSchedules.some(({ type }) => type === 'interval');
  if (!isConnectivity(component) || hasInterval) return null;
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      title="Messages will wait"
      message={`With no interval, ${INLINE_COMPONENT_NAMES[component]} won't sync while this rule keeps it off.`}
    />
  );
}
