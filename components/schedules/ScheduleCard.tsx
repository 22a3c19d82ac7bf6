import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, ListRow, type ListRowProps } from '@/components/ui';
import { SPACING } from '@/constants/design';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { formatScheduleDetails, formatScheduleTitle } from '@/lib/schedules/scheduleText';
import { listScheduledComponents } from '@/lib/schedules/scheduleUsage';
import type { Profile } from '@/types/profile';
import type { Schedule } from '@/types/schedule';

import { SCHEDULE_APPEARANCES } from './scheduleAppearance';

interface ScheduleCardProps extends Pick<
  ListRowProps,
  'onPress' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  schedule: Schedule;
  activeProfile: Profile;
}

export function ScheduleCard({
  schedule,
  activeProfile,
  ...rowProps
}: ScheduleCardProps): ReactElement {
  const { is24Hour } = useTimeFormat();
  const components = listScheduledComponents(activeProfile.rules, schedule.id);
  const isUsed = components.length > 0;
  const { icon, tone } = SCHEDULE_APPEARANCES[schedule.type];

  return (
    <Card isPadded={false}>
      <ListRow
        {...rowProps}
        icon={icon}
        tone={isUsed ? tone : 'neutral'}
        title={formatScheduleTitle(schedule, is24Hour)}
        subtitle={formatScheduleDetails(schedule, is24Hour, components)}
      >
        {!isUsed && (
          <View style={styles.badge}>
            <Badge label={`Not used by ${activeProfile.name}`} />
          </View>
        )}
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'flex-start', marginTop: SPACING.xs },
});
