import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';

import { Card, EmptyState, SectionHeading } from '@/components/ui';
import { useAppState } from '@/hooks/useAppState';
import { selectActiveProfile } from '@/lib/store/selectors';

import { SwipeableScheduleCard } from './SwipeableScheduleCard';

export function UserScheduleList(): ReactElement {
  const schedules = useAppState((state) => state.schedules);
  const activeProfile = useAppState(selectActiveProfile);

  return (
    <>
      <SectionHeading title="Your schedules" />
      {schedules.length === 0 && (
        <Card>
          <EmptyState
            isCompact
            icon={CalendarClock}
            tone="primary"
            title="No schedules yet"
            message="Add one to sync at your own pace, stay offline at night, or stay connected at busy times."
          />
        </Card>
      )}
      {schedules.map((schedule) => (
        <SwipeableScheduleCard
          key={schedule.id}
          schedule={schedule}
          activeProfile={activeProfile}
        />
      ))}
    </>
  );
}
