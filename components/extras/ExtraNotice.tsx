import { useRouter } from 'expo-router';
import Hand from 'lucide-react-native/icons/hand';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { INLINE_COMPONENT_NAMES } from '@/constants/labels';
import { useActions } from '@/hooks/useActions';
import { useAppState } from '@/hooks/useAppState';
import type { Component } from '@/types/component';

/** Says why the engine does not apply the settings of `component` now, if anything prevents it. */
export function ExtraNotice({ component }: { component: Component }): ReactElement | null {
  const router = useRouter();
  const actions = useActions();
  const summary = useAppState((state) => state.engine?.components[component]);
  const name = INLINE_COMPONENT_NAMES[component];

  if (!summary?.isManaged) return null;
  if (summary.hasOverride) {
    return (
      <Banner
        tone="manual"
        icon={Hand}
        title={`You changed ${name}`}
        message="Voltnap leaves it alone for now."
        action={{
          label: 'Resume now',
          'aria-label': `Resume now: ${name}`,
          onPress: () => actions.resumeComponent(component),
        }}
      />
    );
  }
  if (summary.capability.needsPanel) {
    return (
      <Banner
        tone="warning"
        icon={ShieldAlert}
        title={`Android needs your tap to switch ${name}`}
        action={{
          label: 'Make it automatic',
          onPress: () => router.navigate('/automatic-switching'),
        }}
      />
    );
  }
  return null;
}
