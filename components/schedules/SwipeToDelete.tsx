import Trash2 from 'lucide-react-native/icons/trash-2';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui';
import { RADII, SPACING } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';

const DELETE_THRESHOLD_DP = 120;

interface SwipeToDeleteProps extends PropsWithChildren {
  onDelete: () => void;
}

/** Calls `onDelete` once a card is swiped out to the left. TalkBack needs an action of its own. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Swipeable
      rightThreshold={DELETE_THRESHOLD_DP}
      overshootRight={false}
      onSwipeableOpen={() => onDelete()}
      containerStyle={styles.container}
      renderRightActions={() => (
        <View style={[styles.background, { backgroundColor: colors.danger }]}>
          <Icon icon={Trash2} color="onTone" size="lg" />
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: RADII.lg },
  background: { flex: 1, alignItems: 'flex-end', justifyContent: 'center', padding: SPACING.xl },
});
