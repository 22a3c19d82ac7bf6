import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactElement } from 'react';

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
      {content.isPaused && (
        <Banner
          tone="warning"
          icon={CirclePause}
          title="Paused by Android"
          message="The widget says so until you restart Voltnap."
          action={{ label: 'Restart', onPress: () => actions.restartEngine() }}
        />
      )}
    </>
  );
}
