import { useRouter } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui';
import { RADII, SPACING } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';
import type { Profile } from '@/types/profile';
import type { Schedule } from '@/types/schedule';

import { ScheduleCard } from './ScheduleCard';
import { useDeleteSchedule } from './useDeleteSchedule';

const DELETE_THRESHOLD_DP = 120;
const DELETE_ACTION = { name: 'delete', label: 'Delete' };

interface SwipeableScheduleCardProps {
  schedule: Schedule;
  activeProfile: Profile;
}

/** A tap opens the form. A swipe to the left, or TalkBack's Delete action, deletes the schedule. */
export function SwipeableScheduleCard({
  schedule,
  activeProfile,
}: SwipeableScheduleCardProps): ReactElement {
  const router = useRouter();
  const { colors } = useTheme();
  const deleteSchedule = useDeleteSchedule();
  const [isSwiping, setIsSwiping] = useState(false);

  function openForm(): void {
    // The release that ends a swipe can also arrive as a press.
    if (!isSwiping) router.navigate({ pathname: '/schedule', params: { id: schedule.id } });
  }

  return (
    <Swipeable
      rightThreshold={DELETE_THRESHOLD_DP}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={() => void deleteSchedule(schedule.id)}
      containerStyle={styles.container}
      renderRightActions={() => (
        <View style={[styles.background, { backgroundColor: colors.danger }]}>
          <Icon icon={Trash2} color="onTone" size="lg" />
        </View>
      )}
    >
      <ScheduleCard
        schedule={schedule}
        activeProfile={activeProfile}
        onPress={openForm}
        accessibilityActions={[DELETE_ACTION]}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === DELETE_ACTION.name) void deleteSchedule(schedule.id);
        }}
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: RADII.lg },
  background: { flex: 1, alignItems: 'flex-end', justifyContent: 'center', padding: SPACING.xl },
});
