import { useState, type ReactElement } from 'react';

import { BottomSheet, Button, ListRow } from '@/components/ui';
import { COMPONENT_NAMES } from '@/constants/labels';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import type { Component } from '@/types/component';
import type { Schedule } from '@/types/schedule';

import { NoSyncNotice } from './RuleNotices';
import { summarizeSchedules } from './ruleText';
import { SchedulePicker } from './SchedulePicker';

interface ScheduleLinkSettingProps {
  component: Component;
  linkedSchedules: Schedule[];
  onScheduleIdsChange: (scheduleIds: string[]) => void;
}

export function ScheduleLinkSetting({
  component,
  linkedSchedules,
  onScheduleIdsChange,
}: ScheduleLinkSettingProps): ReactElement {
  const [isPicking, setIsPicking] = useState(false);
  const summary = summarizeSchedules(linkedSchedules, useTimeFormat().is24Hour);
  const title = `${COMPONENT_NAMES[component]} schedule`;
  const closeSheet = (): void => setIsPicking(false);

  return (
    <>
      <ListRow
        variant="plain"
        title="Schedule"
        value={summary}
        aria-label={`${title}, ${summary}`}
        onPress={() => setIsPicking(true)}
      />
      <NoSyncNotice component={component} linkedSchedules={linkedSchedules} />
      <BottomSheet isVisible={isPicking} title={title} onDismiss={closeSheet}>
        <SchedulePicker
          scheduleIds={linkedSchedules.map(({ id }) => id)}
          onScheduleIdsChange={onScheduleIdsChange}
        />
        <NoSyncNotice component={component} linkedSchedules={linkedSchedules} />
        <Button label="Done" onPress={closeSheet} />
      </BottomSheet>
    </>
  );
}
