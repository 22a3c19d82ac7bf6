import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useInactiveRuleBanner } from '@/components/status/useInactiveRuleBanner';
import { Banner, SectionHeading, Text } from '@/components/ui';
import { SPACING } from '@/constants/design';

import { TrainingCard } from './TrainingCard';

export function AppListHeader(): ReactElement {
  const inactiveBanner = useInactiveRuleBanner('mobileData');
  return (
    <View style={styles.header}>
      {inactiveBanner && <Banner {...inactiveBanner} />}
      <TrainingCard />
      <SectionHeading title="Allow connectivity" />
      <Text variant="caption" color="textSecondary" style={styles.explanation}>
        A rule switches the whole phone&apos;s connection while that app is open. Tap an app to see
        its choices.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  explanation: { marginTop: -SPACING.xs, paddingHorizontal: SPACING.xs },
});
