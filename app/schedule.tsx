import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ScheduleEditor } from '@/components/schedules/ScheduleEditor';

export default function ScheduleScreen(): ReactElement {
  const scheduleId = useLocalSearchParams().id?.toString();
  return <ScheduleEditor key={scheduleId} scheduleId={scheduleId} />;
}
