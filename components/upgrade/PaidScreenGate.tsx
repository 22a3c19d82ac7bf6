import { useRoute } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { EmptyState, Screen } from '@/components/ui';
import { TIER_NAMES, type PaidFeature } from '@/constants/tiers';
import { useFeatureLock } from '@/hooks/useFeatureLock';

import { FEATURE_DETAILS } from './paidFeatures';

interface PaidScreenGateProps {
  feature: PaidFeature;
  /** Says what the locked feature does, and what happens to its saved data. */
  lockedMessage: string;
  children: ReactElement;
}

/**
 * Wraps a drawer route. Arriving while `feature` is locked opens Upgrade above a locked state, which
 * is also what a downgrade shows.
 */
export function PaidScreenGate({
  feature,
  lockedMessage,
  children,
}: PaidScreenGateProps): ReactElement {
  const { isLocked, requiredTier, openUpgrade } = useFeatureLock(feature);
  const routeKey = useRoute().key;
  // Unlike focus, this stays true below Upgrade, so closing Upgrade does not open it again.
  const isCurrentRoute = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);

  const handleArrival = useEffectEvent(() => {
    if (isLocked) openUpgrade();
  });
  useEffect(() => {
    if (isCurrentRoute) handleArrival();
  }, [isCurrentRoute]);

  if (!isLocked) return children;
  const { name } = FEATURE_DETAILS[feature];
  const tierName = TIER_NAMES[requiredTier];
  return (
    <Screen title={name}>
      <EmptyState
        icon={Lock}
        tone="warning"
        title={`${name} needs ${tierName}`}
        message={lockedMessage}
        action={{ label: `See ${tierName}`, variant: 'primary', onPress: openUpgrade }}
      />
    </Screen>
  );
}
