import { useRouter } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';

import { createOverrideBanner } from '@/components/status/engineBanners';
import { Banner } from '@/components/ui';
import { INLINE_COMPONENT_NAMES } from '@/constants/labels';
import { useActions } from '@/hooks/useActions';
import { useAppState } from '@/hooks/useAppState';
import { getRule, selectActiveProfile } from '@/lib/store/selectors';
import type { Component } from '@/types/component';

/** Says why the engine does not apply the settings of `component` now, if anything prevents it. */
export function ExtraNotice({ component }: { component: Component }): ReactElement | null {
  const router = useRouter();
  const actions = useActions();
  const summary = useAppState((state) => state.engine?.components[component]);
  const rule = useAppState((state) => getRule(selectActiveProfile(state).rules, component));

  if (!summary?.isManaged) return null;
  if (summary.hasOverride) return <Banner {...createOverrideBanner(actions, rule, summary)} />;
  if (summary.capability.needsPanel) {
    return (
      <Banner
        tone="warning"
        icon={ShieldAlert}
        title={`Android needs your tap to switch ${INLINE_COMPONENT_NAMES[component]}`}
        action={{
          label: 'Make it automatic',
          onPress: () => router.navigate('/automatic-switching'),
        }}
      />
    );
  }
  return null;
}
