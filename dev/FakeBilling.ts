import { delay } from 'es-toolkit/promise';

import {
  BillingError,
  type Billing,
  type PurchaseOutcome,
  type TierOffer,
} from '@/services/Billing';
import type { PaidTier, Tier } from '@/types/settings';

import type { DeviceStore } from './deviceState';

const SLOW_RESPONSE_MS = 5000;

/** A store that behaves as `DeviceState.billingMode` says, for an account that owns `ownedTier`. */
export class FakeBilling implements Billing {
  constructor(private readonly device: DeviceStore) {}

  async getTiers(): Promise<TierOffer[]> {
    await this.connect();
    return [
      { tier: 'plus', formattedPrice: '$2.99' },
      { tier: 'ultimate', formattedPrice: '$5.99' },
    ];
  }

  async purchase(tier: PaidTier): Promise<PurchaseOutcome> {
    await this.connect();
    const { billingMode } = this.device.getState();
    if (billingMode === 'refuse') return 'cancelled';
    if (billingMode === 'pending') return 'pending';
    this.device.setState({ ownedTier: tier });
    return 'purchased';
  }

  restore(): Promise<Tier> {
    return this.currentTier();
  }

  async currentTier(): Promise<Tier> {
    await this.connect();
    return this.device.getState().ownedTier;
  }

  private async connect(): Promise<void> {
    const { billingMode } = this.device.getState();
    if (billingMode === 'slow') await delay(SLOW_RESPONSE_MS);
    if (billingMode === 'unreachable' || billingMode === 'unavailable') {
      throw new BillingError(billingMode, `Simulated billingMode "${billingMode}"`);
    }
  }
}
