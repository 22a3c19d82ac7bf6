import NetInfo from '@react-native-community/netinfo';

import type {
  NativeBillingResponse,
  NativeOffer,
  NativePlayBilling,
  NativeProductType,
  NativePurchase,
} from '@/modules/power-system/src/NativePlayBilling';
import {
  BillingError,
  type Billing,
  type PurchaseOutcome,
  type TierOffer,
} from '@/services/Billing';
import type { PaidTier, Tier } from '@/types/settings';

/** The products as they are named in the Play Console. */
const PRODUCTS: Record<PaidTier, { id: string; type: NativeProductType }> = {
  plus: { id: 'voltnap_plus', type: 'inapp' },
  ultimate: { id: 'voltnap_ultimate', type: 'subs' },
};
const PAID_TIERS: PaidTier[] = ['plus', 'ultimate'];

const ResponseCode = {
  featureNotSupported: -2,
  ok: 0,
  userCancelled: 1,
  billingUnavailable: 3,
  itemUnavailable: 4,
  developerError: 5,
  itemAlreadyOwned: 7,
} as const;
/** Every other failure, such as a network error or a lost connection, is worth a retry. */
const PERMANENT_FAILURE_CODES: number[] = [
  ResponseCode.featureNotSupported,
  ResponseCode.billingUnavailable,
  ResponseCode.itemUnavailable,
  ResponseCode.developerError,
];
const PurchaseState = { purchased: 1, pending: 2 } as const;

function getItems<Item>({ responseCode, items }: NativeBillingResponse<Item>): Item[] {
  if (responseCode === ResponseCode.ok) return items;
  const kind = PERMANENT_FAILURE_CODES.includes(responseCode) ? 'unavailable' : 'unreachable';
  throw new BillingError(kind, `Google Play returned response code ${responseCode}`);
}

async function callPlay<Response>(request: Promise<Response>): Promise<Response> {
  return request.catch((error: unknown) => {
    throw new BillingError('unreachable', `The billing client failed: ${String(error)}`);
  });
}

/** Offline, Google Play answers from a cache that can be stale or empty. */
async function assertOnline(): Promise<void> {
  const { isConnected, isInternetReachable } = await callPlay(NetInfo.fetch());
  if (isConnected === false || isInternetReachable === false) {
    throw new BillingError('unreachable', 'The phone is offline');
  }
}

function hasPurchase(purchases: NativePurchase[], tier: PaidTier, purchaseState: number): boolean {
  return purchases.some(
    (purchase) =>
      purchase.purchaseState === purchaseState && purchase.productIds.includes(PRODUCTS[tier].id),
  );
}

export class PlayBilling implements Billing {
  constructor(private readonly native: NativePlayBilling) {}

  async getTiers(): Promise<TierOffer[]> {
    await assertOnline();
    return Promise.all(
      PAID_TIERS.map(async (tier) => {
        const { formattedPrice } = await this.queryBaseOffer(tier);
        return { tier, formattedPrice };
      }),
    );
  }

  async purchase(tier: PaidTier): Promise<PurchaseOutcome> {
    await assertOnline();
    // Product details expire, so Google Play wants a new query before each purchase.
    const { offerToken } = await this.queryBaseOffer(tier);
    const response = await callPlay(this.native.launchPurchase(PRODUCTS[tier].id, offerToken));
    if (response.responseCode === ResponseCode.userCancelled) return 'cancelled';

    const isAlreadyOwned = response.responseCode === ResponseCode.itemAlreadyOwned;
    const purchases = isAlreadyOwned ? await this.queryPurchases() : getItems(response);
    await this.acknowledgePurchases(purchases);
    if (hasPurchase(purchases, tier, PurchaseState.purchased)) return 'purchased';
    if (hasPurchase(purchases, tier, PurchaseState.pending)) return 'pending';
    throw new BillingError('unreachable', `Google Play listed no purchase of ${PRODUCTS[tier].id}`);
  }

  restore(): Promise<Tier> {
    return this.currentTier();
  }

  async currentTier(): Promise<Tier> {
    const purchases = await this.queryPurchases();
    await this.acknowledgePurchases(purchases);
    if (hasPurchase(purchases, 'ultimate', PurchaseState.purchased)) return 'ultimate';
    // A lower tier could be a downgrade, which only an online answer may cause.
    await assertOnline();
    return hasPurchase(purchases, 'plus', PurchaseState.purchased) ? 'plus' : 'free';
  }

  private async queryBaseOffer(tier: PaidTier): Promise<NativeOffer> {
    const { id, type } = PRODUCTS[tier];
    const offers = getItems(await callPlay(this.native.queryOffers(id, type)));
    const baseOffer = offers.find(({ offerId }) => offerId === null);
    if (!baseOffer) throw new BillingError('unavailable', `Google Play does not offer ${id}`);
    return baseOffer;
  }

  private async queryPurchases(): Promise<NativePurchase[]> {
    const responses = await Promise.all(
      PAID_TIERS.map((tier) => callPlay(this.native.queryPurchases(PRODUCTS[tier].type))),
    );
    return responses.flatMap(getItems);
  }

  /**
   * Google Play refunds a purchase that is not acknowledged within three days. A failure here does
   * not withhold the tier: the next `currentTier` call tries again.
   */
  private async acknowledgePurchases(purchases: NativePurchase[]): Promise<void> {
    const newPurchases = purchases.filter(
      (purchase) => purchase.purchaseState === PurchaseState.purchased && !purchase.isAcknowledged,
    );
    await Promise.allSettled(
      newPurchases.map(({ purchaseToken }) => this.native.acknowledgePurchase(purchaseToken)),
    );
  }
}
