import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { useRouter } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Moon from 'lucide-react-native/icons/moon';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';

import { ListCard, ListRow } from '@/components/ui';
import { useAppState } from '@/hooks/useAppState';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { formatRelativeDay } from '@/lib/format/date';
import { formatDuration } from '@/lib/format/duration';
import type { EngineStatus, ScheduledEvent } from '@/types/engineSummary';

const NO_BREAK_SPACE = '\u00A0';

const EVENT_TYPES: Record<ScheduledEvent['type'], { label: string; icon: LucideIcon }> = {
  sync: { label: 'Sync', icon: RefreshCw },
  nightStart: { label: 'Night starts', icon: Moon },
  nightEnd: { label: 'Night ends', icon: Sunrise },
  peakStart: { label: 'Peak time starts', icon: Zap },
  peakEnd: { label: 'Peak time ends', icon: Zap },
};

function describeDelay(epochMs: number, nowEpochMs: number): string {
  const delayMs = epochMs - nowEpochMs;
  if (delayMs < millisecondsInMinute) return 'any moment';
  if (delayMs < millisecondsInDay)
    return `in ${formatDuration(delayMs)}`.replaceAll(' ', NO_BREAK_SPACE);
  return formatRelativeDay(epochMs, nowEpochMs);
}

function describeNoEvent(status: EngineStatus | undefined): { title: string; subtitle: string } {
  if (status === 'syncing')
    return { title: 'Syncing now', subtitle: 'Connected so that messages arrive' };
  const subtitle = status === 'stopped' ? 'Automatic saving is off' : 'Syncs run only while saving';
  return { title: 'No event coming up', subtitle };
}

export function NextEventCard(): ReactElement {
  const router = useRouter();
  const nowEpochMs = useCurrentTime();
  const { formatClockTime } = useTimeFormat();
  const event = useAppState((state) => state.engine?.nextScheduledEvent);
  const status = useAppState((state) => state.engine?.status);
  const openSchedules = (): void => router.navigate('/schedules');

  return (
    <ListCard>
      {event ? (
        <ListRow
          icon={EVENT_TYPES[event.type].icon}
          title={`${EVENT_TYPES[event.type].label} at ${formatClockTime(event.epochMs)}`}
          subtitle={`Next scheduled event · ${describeDelay(event.epochMs, nowEpochMs)}`}
          onPress={openSchedules}
        />
      ) : (
        <ListRow
          icon={CalendarClock}
          tone="neutral"
          {...describeNoEvent(status)}
          onPress={openSchedules}
        />
      )}
    </ListCard>
  );
}
