import { partition } from 'es-toolkit/array';
import type { LucideIcon } from 'lucide-react-native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { SPACING, type Tone } from '@/constants/design';
import { FEATURE_TIERS, type PaidFeature } from '@/constants/tiers';
import type { PaidTier } from '@/types/settings';

import { FEATURE_DETAILS, PAID_FEATURES } from './paidFeatures';

interface FeatureRowProps {
  icon: LucideIcon;
  tone: Tone;
  name: string;
  benefit?: string;
}

function FeatureRow({ icon, tone, name, benefit }: FeatureRowProps): ReactElement {
  return (
    <View accessible role="listitem" style={styles.row}>
      <View style={styles.icon}>
        <Icon icon={icon} color={tone} />
      </View>
      <View style={styles.text}>
        <Text weight="medium">{name}</Text>
        {benefit ? (
          <Text variant="caption" color="textSecondary">
            {benefit}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

interface TierFeatureListProps {
  tier: PaidTier;
  tone: Tone;
  leadingFeature: PaidFeature | undefined;
}

export function TierFeatureList({
  tier,
  tone,
  leadingFeature,
}: TierFeatureListProps): ReactElement {
  const features = partition(
    PAID_FEATURES.filter((feature) => FEATURE_TIERS[feature] === tier),
    (feature) => feature === leadingFeature,
  ).flat();
  return (
    <View role="list" style={styles.list}>
      {features.map((feature) => (
        <FeatureRow key={feature} {...FEATURE_DETAILS[feature]} tone={tone} />
      ))}
      {tier === 'ultimate' && <FeatureRow icon={Sparkles} tone={tone} name="Everything in Plus" />}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10, paddingBottom: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  // As wide as the IconTile above it, so that the text lines up with the tier's name.
  icon: { width: 36, alignItems: 'center' },
  text: { flex: 1 },
});
