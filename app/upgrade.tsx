import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner, Screen } from '@/components/ui';
import { ContinueButton } from '@/components/upgrade/ContinueButton';
import { parseFeature } from '@/components/upgrade/paidFeatures';
import { createResultBanner } from '@/components/upgrade/resultBanner';
import { TierList } from '@/components/upgrade/TierList';
import { UpgradeHero } from '@/components/upgrade/UpgradeHero';
import { isFeatureUnlocked } from '@/constants/tiers';
import { useAppState } from '@/hooks/useAppState';
import { useUpgrade } from '@/hooks/useUpgrade';

export default function UpgradeScreen(): ReactElement {
  const feature = parseFeature(useLocalSearchParams().feature);
  const ownedTier = useAppState((state) => state.settings.tier);
  const upgrade = useUpgrade();
  const banner = createResultBanner(upgrade, ownedTier);
  const canContinue = feature !== undefined && isFeatureUnlocked(ownedTier, feature);

  return (
    <Screen
      title="Upgrade"
      navigationButton="close"
      hero={<UpgradeHero ownedTier={ownedTier} leadingFeature={feature} />}
      footer={
        (banner || canContinue) && (
          <>
            {banner && <Banner {...banner} />}
            {canContinue && <ContinueButton feature={feature} />}
          </>
        )
      }
    >
      <TierList ownedTier={ownedTier} leadingFeature={feature} upgrade={upgrade} />
    </Screen>
  );
}
