import type { ReactElement } from 'react';

import { createPausedBanner } from '@/components/status/engineBanners';
import { Banner } from '@/components/ui';
import { useActions } from '@/hooks/useActions';
import { useAppState } from '@/hooks/useAppState';

import { selectWidgetContent } from './widgetContent';
import { WidgetPreview } from './WidgetPreview';

/** The widget with the phone's current state, and the way out of a pause. */
export function LivePreview(): ReactElement {
  const actions = useActions();
  const config = useAppState((state) => state.widget);
  const content = useAppState(selectWidgetContent);
  return (
    <>
      <WidgetPreview config={config} content={content} />
      {content.isPaused && <Banner {...createPausedBanner(actions)} />}
    </>
  );
}
