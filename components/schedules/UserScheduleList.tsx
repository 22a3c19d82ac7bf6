import { useRouter } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';

import { Card, EmptyState, SectionHeading } from '@/components/ui';
import { useAppState } from '@/hooks/useAppState';
import { selectActiveProfile } from '@/lib/store/selectors';

import { ScheduleCard } from './ScheduleCard';
import { SwipeToDelete } from './SwipeToDelete';
import { useDeleteSchedule } from './useDeleteSchedule';

const DELETE_ACTION = { name: 'delete', label: 'Delete' };

export function UserScheduleList(): ReactElement {
  const router = useRouter();
  const schedules = useAppState((state) => state.schedules);
  const activeProfile = useAppState(selectActiveProfile);
  const deleteSchedule = useDeleteSchedule();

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
        <SwipeToDelete key={schedule.id} onDelete={() => void deleteSchedule(schedule.id)}>
          <ScheduleCard
            schedule={schedule}
            activeProfile={activeProfile}
            onPress={() => router.navigate({ pathname: '/schedule', params: { id: schedule.id } })}
            accessibilityActions={[DELETE_ACTION]}
            onAccessibilityAction={({ nativeEvent }) => {
              if (nativeEvent.actionName === DELETE_ACTION.name) void deleteSchedule(schedule.id);
            }}
          />
        </SwipeToDelete>
      ))}
    </>
  );
}
