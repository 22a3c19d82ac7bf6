import type { ReactElement } from 'react';

import { SectionHeading } from '@/components/ui';
import { BUILT_IN_SCHEDULES } from '@/constants/presets';
import { useAppState } from '@/hooks/useAppState';
import { listScheduledComponents } from '@/lib/schedules/scheduleUsage';
import { selectActiveProfile } from '@/lib/store/selectors';

import { ScheduleCard } from './ScheduleCard';

/** Lists the built-in intervals that the active profile uses, and renders nothing without any. */
export function BuiltInScheduleList(): ReactElement | null {
  const activeProfile = useAppState(selectActiveProfile);
  const usedSchedules = BUILT_IN_SCHEDULES.filter(
    ({ id }) => listScheduledComponents(activeProfile.rules, id).length > 0,
  );
  if (usedSchedules.length === 0) return null;

  return (
    <>
      <SectionHeading title="Built in · read-only" />
      {usedSchedules.map((schedule) => (
        <ScheduleCard key={schedule.id} schedule={schedule} activeProfile={activeProfile} />
      ))}
    </>
  );
}
