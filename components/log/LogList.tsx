import { FlashList } from '@shopify/flash-list';
import { startOfDay } from 'date-fns/startOfDay';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SectionHeading, WhileFocused } from '@/components/ui';
import { RADII, SPACING } from '@/constants/design';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useTheme } from '@/hooks/useTheme';
import { formatRelativeDay } from '@/lib/format/date';
import type { EventItem, LogListItem } from '@/lib/log/listItems';

import { LogEventRow } from './LogEventRow';

/** Draws its slice of the day's card, because a recycled list has no view around a group. */
function EventCell({ item }: { item: EventItem }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.cell,
        { backgroundColor: colors.card, borderColor: colors.border },
        item.isFirstOfDay && styles.firstCell,
        item.isLastOfDay && styles.lastCell,
      ]}
    >
      <LogEventRow event={item.event} />
    </View>
  );
}

export function LogList({ items }: { items: LogListItem[] }): ReactElement {
  const insets = useSafeAreaInsets();
  const todayEpochMs = startOfDay(useCurrentTime()).getTime();

  const renderItem = useCallback(
    ({ item }: { item: LogListItem }) =>
      item.type === 'event' ? (
        <EventCell item={item} />
      ) : (
        <View style={styles.heading}>
          <SectionHeading title={formatRelativeDay(item.dayStartEpochMs, todayEpochMs)} />
        </View>
      ),
    [todayEpochMs],
  );

  return (
    <WhileFocused>
      <FlashList
        role="list"
        aria-label="Events"
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        // The default would keep a new event out of sight, above the first row.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.xs }}
      />
    </WhileFocused>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  cell: {
    marginHorizontal: SPACING.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderTopWidth: 1,
  },
  firstCell: { borderTopLeftRadius: RADII.lg, borderTopRightRadius: RADII.lg },
  lastCell: {
    marginBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.lg,
    borderBottomRightRadius: RADII.lg,
  },
});
