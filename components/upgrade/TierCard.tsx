import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Gem from 'lucide-react-native/icons/gem';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Badge, Button, Card, Divider, IconTile, Text } from '@/components/ui';
import { SPACING, type Tone } from '@/constants/design';
import { includesTier, TIER_NAMES, type PaidFeature } from '@/constants/tiers';
import { useTheme } from '@/hooks/useTheme';
import type { Upgrade } from '@/hooks/useUpgrade';
import type { PaidTier, Tier } from '@/types/settings';

import { ManageSubscriptionButton } from './ManageSubscriptionButton';
import { TierFeatureList } from './TierFeatureList';

const TIER_DETAILS: Record<PaidTier, { icon: LucideIcon; tone: Tone; billingTerm: string }> = {
  plus: { icon: Sparkles, tone: 'primary', billingTerm: 'Pay once' },
  ultimate: { icon: Gem, tone: 'manual', billingTerm: 'Per year' },
};

interface TierStatusProps {
  tier: PaidTier;
  ownedTier: Tier;
  upgrade: Upgrade;
}

/** Shows that the tier is owned, or else its price once that is known. */
function TierStatus({ tier, ownedTier, upgrade }: TierStatusProps): ReactElement | null {
  const { colors } = useTheme();
  if (includesTier(ownedTier, tier)) {
    return <Badge label={ownedTier === tier ? 'Owned' : 'Included'} tone="success" icon={Check} />;
  }
  if (upgrade.isLoadingOffers) {
    return (
      <View accessible aria-label="Loading the price">
        <ActivityIndicator color={colors.textSecondary} />
      </View>
    );
  }
  const offer = upgrade.offers?.find((candidate) => candidate.tier === tier);
  return offer ? <Text variant="title">{offer.formattedPrice}</Text> : null;
}

interface TierCardProps extends TierStatusProps {
  isSuggested: boolean;
  leadingFeature: PaidFeature | undefined;
}

export function TierCard({
  tier,
  ownedTier,
  upgrade,
  isSuggested,
  leadingFeature,
}: TierCardProps): ReactElement {
  const { icon, tone, billingTerm } = TIER_DETAILS[tier];
  const { activeRequest, sendRequest } = upgrade;
  const isOwned = includesTier(ownedTier, tier);

  return (
    <Card role="group" aria-label={TIER_NAMES[tier]} isSelected={isSuggested && !isOwned}>
      <View style={styles.heading}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.titleLine}>
          <View>
            <Text role="heading" variant="subtitle">
              {TIER_NAMES[tier]}
            </Text>
            {!isOwned && (
              <Text variant="caption" color="textSecondary">
                {billingTerm}
              </Text>
            )}
          </View>
          <TierStatus tier={tier} ownedTier={ownedTier} upgrade={upgrade} />
        </View>
      </View>
      <Divider />
      <TierFeatureList tier={tier} tone={tone} leadingFeature={leadingFeature} />
      {!isOwned && (
        <Button
          label={activeRequest === tier ? 'Waiting for the store…' : `Get ${TIER_NAMES[tier]}`}
          variant={isSuggested ? 'primary' : 'secondary'}
          isLoading={activeRequest === tier}
          isDisabled={activeRequest !== null}
          onPress={() => sendRequest(tier)}
        />
      )}
      {isOwned && tier === 'ultimate' && <ManageSubscriptionButton />}
      {tier === 'ultimate' && (
        <Text variant="caption" color="textSecondary" isCentered>
          Renews yearly until you cancel it in Google&nbsp;Play.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titleLine: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
