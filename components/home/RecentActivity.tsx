import { isSameDay } from 'date-fns/isSameDay';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LogEventRow } from '@/components/log/LogEventRow';
import { NoEventsState } from '@/components/log/NoEventsState';
import { Card, ListCard, SectionHeading } from '@/components/ui';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useHistory } from '@/hooks/useHistory';
import { formatRelativeDay } from '@/lib/format/date';
import type { LogEvent } from '@/types/log';

const TITLE = 'Recent activity';
const RECENT_EVENT_COUNT = 3;

export function RecentActivity(): ReactElement | null {
  const router = useRouter();
  const log = useHistory('log');
  const nowEpochMs = useCurrentTime();

  if (!log) return null;
  if (log.length === 0) {
    return (
      <>
        <SectionHeading title={TITLE} />
        <Card>
          <NoEventsState isCompact />
        </Card>
      </>
    );
  }

  const getDayText = ({ at }: LogEvent): string | undefined =>
    isSameDay(at, nowEpochMs) ? undefined : formatRelativeDay(Date.parse(at), nowEpochMs);

  return (
    <>
      <SectionHeading
        title={TITLE}
        action={{ label: 'See all', onPress: () => router.navigate('/log') }}
      />
      <View role="list" aria-label={TITLE}>
        <ListCard>
          {log
            .slice(-RECENT_EVENT_COUNT)
            .reverse()
            .map((event) => (
              <LogEventRow key={event.id} event={event} dayText={getDayText(event)} />
            ))}
        </ListCard>
      </View>
    </>
  );
}
