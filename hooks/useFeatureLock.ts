import { useRouter } from 'expo-router';

import { FEATURE_TIERS, isFeatureUnlocked, type PaidFeature } from '@/constants/tiers';
import type { PaidTier } from '@/types/settings';

import { useAppState } from './useAppState';

export interface FeatureLock {
  isLocked: boolean;
  requiredTier: PaidTier;
  openUpgrade: () => void;
}

export function useFeatureLock(feature: PaidFeature): FeatureLock {
  const router = useRouter();
  const isLocked = useAppState((state) => !isFeatureUnlocked(state.settings.tier, feature));
  return {
    isLocked,
    requiredTier: FEATURE_TIERS[feature],
    openUpgrade: () => router.navigate({ pathname: '/upgrade', params: { feature } }),
  };
}
