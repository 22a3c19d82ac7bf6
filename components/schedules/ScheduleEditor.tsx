import { useRouter } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactElement } from 'react';

import { EmptyState, Screen } from '@/components/ui';
import { useAppState } from '@/hooks/useAppState';

import { ScheduleForm } from './ScheduleForm';

/** Shows the form for `scheduleId`, or for a new schedule without it. */
export function ScheduleEditor({ scheduleId }: { scheduleId?: string }): ReactElement {
  const router = useRouter();
  // The first value is kept, so that the form stays while the screen slides out after a delete.
  const [schedule] = useState(
    useAppState((state) => state.schedules.find(({ id }) => id === scheduleId)),
  );

  if (schedule || !scheduleId) return <ScheduleForm schedule={schedule} />;
  return (
    <Screen title="Schedule" navigationButton="close">
      <EmptyState
        icon={CalendarClock}
        title="Schedule not found"
        message="It may have been deleted."
        action={{ label: 'See your schedules', onPress: () => router.dismissTo('/schedules') }}
      />
    </Screen>
  );
}
