import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/design';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SectionHeadingProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

/** Stands directly in a Screen's body, whose gap it narrows towards the content below. */
export function SectionHeading({ title, action }: SectionHeadingProps): ReactElement {
  return (
    <View style={[styles.row, action ? styles.withAction : styles.withoutAction]}>
      <Text
        role="heading"
        variant="overline"
        color="textSecondary"
        style={[styles.title, action && styles.titleBesideAction]}
      >
        {title}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" color="primary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  withoutAction: { marginTop: SPACING.sm, marginBottom: -SPACING.xs },
  withAction: { marginTop: -SPACING.xs, marginBottom: -SPACING.md },
  title: { flex: 1 },
  titleBesideAction: { paddingVertical: SPACING.sm },
  action: { alignItems: 'flex-end', justifyContent: 'center', paddingLeft: SPACING.md },
});
