import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { SPACING } from '@/constants/design';
import { FEATURE_TIERS, isFeatureUnlocked, TIER_NAMES, type PaidFeature } from '@/constants/tiers';
import type { Tier } from '@/types/settings';

import { FEATURE_DETAILS } from './paidFeatures';

interface UpgradeHeroProps {
  ownedTier: Tier;
  leadingFeature: PaidFeature | undefined;
}

function getHeadline({ ownedTier, leadingFeature }: UpgradeHeroProps): string {
  if (!leadingFeature) {
    return ownedTier === 'free' ? 'More ways to save' : `You have ${TIER_NAMES[ownedTier]}`;
  }
  const { name } = FEATURE_DETAILS[leadingFeature];
  return isFeatureUnlocked(ownedTier, leadingFeature)
    ? `${name} is unlocked`
    : `${name} comes with ${TIER_NAMES[FEATURE_TIERS[leadingFeature]]}`;
}

export function UpgradeHero(props: UpgradeHeroProps): ReactElement {
  return (
    <View style={styles.hero}>
      <Text role="heading" variant="headline" color="onHeader" maxFontSizeMultiplier={1.5}>
        {getHeadline(props)}
      </Text>
      <Text variant="caption" color="onHeaderSecondary">
        {props.ownedTier === 'free'
          ? 'Profiles, schedules and the log stay free.'
          : 'Thank you for supporting Voltnap.'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACING.xs, paddingBottom: SPACING.xs },
});
