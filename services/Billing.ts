import type { PaidTier, Tier } from '@/types/settings';

export interface TierOffer {
  tier: PaidTier;
  /** The store's localised price. Plus is paid once, Ultimate each year. */
  formattedPrice: string;
}

/** `pending` means that the payment completes later, for example in cash. It grants nothing yet. */
export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

/** `unreachable` is worth a retry. `unavailable` means that this phone or account cannot buy. */
export class BillingError extends Error {
  constructor(
    readonly kind: 'unreachable' | 'unavailable',
    message: string,
  ) {
    super(message);
    this.name = 'BillingError';
  }
}

/** The app store. Every method rejects with `BillingError` rather than guess a result. */
export interface Billing {
  getTiers(): Promise<TierOffer[]>;
  /** Resolves when the user leaves the payment sheet, however long that takes. */
  purchase(tier: PaidTier): Promise<PurchaseOutcome>;
  /** Resolves to the highest tier that the store account owns, at the user's request. */
  restore(): Promise<Tier>;
  /** Resolves to the highest tier that the store account owns, and acknowledges new purchases. */
  currentTier(): Promise<Tier>;
}
