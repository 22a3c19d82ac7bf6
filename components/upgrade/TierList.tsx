import type { ReactElement } from 'react';

import { Button } from '@/components/ui';
import { FEATURE_TIERS, type PaidFeature } from '@/constants/tiers';
import type { Upgrade } from '@/hooks/useUpgrade';
import type { PaidTier, Tier } from '@/types/settings';

import { TierCard } from './TierCard';

interface TierListProps {
  ownedTier: Tier;
  leadingFeature: PaidFeature | undefined;
  upgrade: Upgrade;
}

/** The tier of `leadingFeature` comes first. Without one, the next tier up is suggested. */
export function TierList({ ownedTier, leadingFeature, upgrade }: TierListProps): ReactElement {
  const leadingTier = leadingFeature && FEATURE_TIERS[leadingFeature];
  const tiers: PaidTier[] =
    leadingTier === 'ultimate' ? ['ultimate', 'plus'] : ['plus', 'ultimate'];
  const suggestedTier = leadingTier ?? (ownedTier === 'free' ? 'plus' : 'ultimate');

  return (
    <>
      {tiers.map((tier) => (
        <TierCard
          key={tier}
          tier={tier}
          ownedTier={ownedTier}
          upgrade={upgrade}
          isSuggested={tier === suggestedTier}
          leadingFeature={leadingFeature}
        />
      ))}
      <Button
        label="Restore purchases"
        variant="ghost"
        isLoading={upgrade.activeRequest === 'restore'}
        isDisabled={upgrade.activeRequest !== null}
        onPress={() => upgrade.sendRequest('restore')}
      />
    </>
  );
}
