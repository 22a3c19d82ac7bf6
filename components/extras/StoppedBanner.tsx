import type { ReactElement } from 'react';

import { createStoppedBanner } from '@/components/status/engineBanners';
import { Banner } from '@/components/ui';
import { useActions } from '@/hooks/useActions';
import { useAppState } from '@/hooks/useAppState';

/** Renders nothing while the master switch is on. */
export function StoppedBanner(): ReactElement | null {
  const actions = useActions();
  const isEngineEnabled = useAppState((state) => state.settings.engineEnabled);
  return isEngineEnabled ? null : <Banner {...createStoppedBanner(actions)} />;
}
