import Power from 'lucide-react-native/icons/power';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useActions } from '@/hooks/useActions';
import { useAppState } from '@/hooks/useAppState';

/** Renders nothing while the master switch is on. */
export function StoppedBanner(): ReactElement | null {
  const actions = useActions();
  const isEngineEnabled = useAppState((state) => state.settings.engineEnabled);
  if (isEngineEnabled) return null;
  return (
    <Banner
      tone="warning"
      icon={Power}
      title="Automatic saving is off"
      message="These settings are kept, and apply once it is on."
      action={{ label: 'Turn it on', onPress: () => actions.setEngineEnabled(true) }}
    />
  );
}
