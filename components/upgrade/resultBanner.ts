import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';

import type { BannerProps } from '@/components/ui';
import { includesTier, TIER_NAMES } from '@/constants/tiers';
import type { Upgrade } from '@/hooks/useUpgrade';
import type { Tier } from '@/types/settings';

/** Returns null after a cancelled purchase, and when `ownedTier` has made the result obsolete. */
export function createResultBanner(
  { result, retryRequest }: Upgrade,
  ownedTier: Tier,
): BannerProps | null {
  switch (result?.outcome) {
    case undefined:
    case 'cancelled':
      return null;
    case 'unreachable':
      return {
        tone: 'danger',
        icon: CloudOff,
        title: "Couldn't reach the store",
        message: 'Check your connection.',
        action: { label: 'Try again', onPress: retryRequest },
      };
    case 'unavailable':
      return {
        tone: 'warning',
        icon: CircleAlert,
        title: "Purchases aren't available",
        message: "Check that Google Play is up to date and that you're signed in to it.",
      };
    case 'pending':
      if (includesTier(ownedTier, result.tier)) return null;
      return {
        tone: 'warning',
        icon: Clock,
        title: 'Payment pending',
        message: `${TIER_NAMES[result.tier]} unlocks once Google Play confirms your payment.`,
      };
    case 'purchased':
    case 'restored':
      if (result.tier !== ownedTier) return null;
      if (ownedTier === 'free') {
        return {
          tone: 'neutral',
          title: 'Nothing to restore',
          message: 'This Google account has no active Voltnap purchase.',
        };
      }
      return {
        tone: 'success',
        icon: CircleCheck,
        title: `${TIER_NAMES[ownedTier]} is ${result.outcome === 'restored' ? 'restored' : 'yours'}`,
      };
  }
}
