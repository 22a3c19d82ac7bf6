import type { ReactElement } from 'react';

import { Banner, COMPONENT_OFF_ICONS } from '@/components/ui';
import { useActions } from '@/hooks/useActions';
import { useAppState } from '@/hooks/useAppState';
import { useToast } from '@/hooks/useToast';

/** Explains `EngineSummary.doesWifiOffEndPrivilege`. Renders nothing while it is false. */
export function WifiPrivilegeBanner(): ReactElement | null {
  const actions = useActions();
  const { showToast } = useToast();
  const isVisible = useAppState((state) => state.engine?.doesWifiOffEndPrivilege);

  async function retryWifiSwitching(): Promise<void> {
    await actions.retryWifiSwitching();
    showToast({ kind: 'info', message: 'Voltnap will try switching WiFi off again.' });
  }

  if (!isVisible) return null;
  return (
    <Banner
      tone="warning"
      icon={COMPONENT_OFF_ICONS.wifi}
      title="Turning WiFi off stops Shizuku"
      message="It did on this phone, so Voltnap now leaves that switch to you. Keeping USB debugging on in Developer options may help."
      action={{ label: 'Try switching WiFi again', onPress: retryWifiSwitching }}
    />
  );
}
