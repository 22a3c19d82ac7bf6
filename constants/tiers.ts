import type { PaidTier, Tier } from '@/types/settings';

export const FEATURE_TIERS = {
  places: 'plus',
  brightness: 'plus',
  appControls: 'ultimate',
  bluetoothAutoOff: 'ultimate',
} as const satisfies Record<string, PaidTier>;
export type PaidFeature = keyof typeof FEATURE_TIERS;

export const TIER_NAMES: Record<Tier, string> = {
  free: 'Free',
  plus: 'Plus',
  ultimate: 'Ultimate',
};

const TIER_RANKS: Record<Tier, number> = { free: 0, plus: 1, ultimate: 2 };

export function includesTier(ownedTier: Tier, requiredTier: Tier): boolean {
  return TIER_RANKS[ownedTier] >= TIER_RANKS[requiredTier];
}

export function isFeatureUnlocked(tier: Tier, feature: PaidFeature): boolean {
  return includesTier(tier, FEATURE_TIERS[feature]);
}
