import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui';

export function NoEventsState({ isCompact }: { isCompact?: boolean }): ReactElement {
  return (
    <EmptyState
      icon={ScrollText}
      title="No events yet"
      message="Each switch shows up here with its reason."
      isCompact={isCompact}
    />
  );
}
