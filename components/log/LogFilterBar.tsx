import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui';
import { SPACING } from '@/constants/design';
import { COMPONENT_NAMES } from '@/constants/labels';
import type { LogFilter } from '@/lib/log/listItems';

/** Ordered by how often each component appears in the log. */
const FILTERS: LogFilter[] = [
  'all',
  'mobileData',
  'wifi',
  'bluetooth',
  'network2g3g',
  'cpu',
  'brightness',
];

interface LogFilterBarProps {
  filter: LogFilter;
  onFilterChange: (filter: LogFilter) => void;
}

export function LogFilterBar({ filter, onFilterChange }: LogFilterBarProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Filter by component"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {FILTERS.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={option === 'all' ? 'All' : COMPONENT_NAMES[option]}
          isSelected={option === filter}
          onPress={() => onFilterChange(option)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  content: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
});
