import type { ReactElement } from 'react';

import { AddScheduleButton } from '@/components/schedules/AddScheduleButton';
import { BuiltInScheduleList } from '@/components/schedules/BuiltInScheduleList';
import { DayOverviewCard } from '@/components/schedules/DayOverviewCard';
import { UserScheduleList } from '@/components/schedules/UserScheduleList';
import { Screen } from '@/components/ui';

export default function SchedulesScreen(): ReactElement {
  return (
    <Screen title="Schedules" footer={<AddScheduleButton />}>
      <DayOverviewCard />
      <UserScheduleList />
      <BuiltInScheduleList />
    </Screen>
  );
}
