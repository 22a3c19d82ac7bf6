import { useMemo, useState, type ReactElement } from 'react';

import { COMPONENT_ICONS, EmptyState } from '@/components/ui';
import { INLINE_COMPONENT_NAMES } from '@/constants/labels';
import { buildLogListItems, type LogFilter } from '@/lib/log/listItems';
import type { LogEvent } from '@/types/log';

import { LogFilterBar } from './LogFilterBar';
import { LogList } from './LogList';

export function FilteredLog({ events }: { events: LogEvent[] }): ReactElement {
  const [filter, setFilter] = useState<LogFilter>('all');
  const items = useMemo(() => buildLogListItems(events, filter), [events, filter]);

  return (
    <>
      <LogFilterBar filter={filter} onFilterChange={setFilter} />
      {filter !== 'all' && items.length === 0 ? (
        <EmptyState
          icon={COMPONENT_ICONS[filter]}
          title={`No ${INLINE_COMPONENT_NAMES[filter]} events`}
          message="So far, only other components have events."
          action={{ label: 'Show all events', onPress: () => setFilter('all') }}
        />
      ) : (
        // A new key scrolls back to the newest event.
        <LogList key={filter} items={items} />
      )}
    </>
  );
}
