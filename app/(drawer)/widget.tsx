import type { ReactElement } from 'react';

import { Screen } from '@/components/ui';
import { AddWidgetButton } from '@/components/widget/AddWidgetButton';
import { LivePreview } from '@/components/widget/LivePreview';
import { WidgetOptions } from '@/components/widget/WidgetOptions';

export default function WidgetScreen(): ReactElement {
  return (
    <Screen title="Widget" footer={<AddWidgetButton />}>
      <LivePreview />
      <WidgetOptions />
    </Screen>
  );
}
