import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';

import { ClearLogDialog } from '@/components/log/ClearLogDialog';
import { FilteredLog } from '@/components/log/FilteredLog';
import { NoEventsState } from '@/components/log/NoEventsState';
import { LoadingState, Screen } from '@/components/ui';
import { useHistory } from '@/hooks/useHistory';

export default function LogScreen(): ReactElement {
  const log = useHistory('log');
  const [isConfirming, setIsConfirming] = useState(false);
  const hasEvents = log !== null && log.length > 0;
  const clearAction = { icon: Trash2, label: 'Clear log', onPress: () => setIsConfirming(true) };

  return (
    <Screen title="Log" actions={hasEvents ? [clearAction] : []} isScrollable={!hasEvents}>
      {log === null && <LoadingState label="Loading the log…" />}
      {log?.length === 0 && <NoEventsState />}
      {hasEvents && <FilteredLog events={log} />}
      <ClearLogDialog isVisible={isConfirming} onClose={() => setIsConfirming(false)} />
    </Screen>
  );
}
