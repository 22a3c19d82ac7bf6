import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { withTimeout } from 'es-toolkit/promise';
import { useNavigation } from 'expo-router';

import { QUERY_KEYS } from '@/constants/queryKeys';
import { includesTier } from '@/constants/tiers';
import { RuntimeContext } from '@/contexts/RuntimeContext';
import { useRequiredContext } from '@/contexts/useRequiredContext';
import { BillingError, type PurchaseOutcome, type TierOffer } from '@/services/Billing';
import type { PaidTier, Tier } from '@/types/settings';

import { useServices } from './useServices';

const STORE_TIMEOUT_MS = 4000;

/** A tier to buy, or `restore`. */
export type BillingRequest = PaidTier | 'restore';

export type BillingResult =
  { outcome: PurchaseOutcome | 'restored'; tier: Tier } | { outcome: BillingError['kind'] };

export interface Upgrade {
  /** Undefined until the prices have loaded once. */
  offers: TierOffer[] | undefined;
  isLoadingOffers: boolean;
  activeRequest: BillingRequest | null;
  /** The result of the latest request or, before any request, a failure to load the prices. */
  result: BillingResult | null;
  sendRequest: (request: BillingRequest) => void;
  /** Repeats what failed. */
  retryRequest: () => void;
}

/** A timeout, like any other error that is not a `BillingError`, counts as `unreachable`. */
function toFailure(error: Error | null): BillingResult | null {
  return error && { outcome: error instanceof BillingError ? error.kind : 'unreachable' };
}

export function useUpgrade(): Upgrade {
  const { billing } = useServices();
  const { store, actions } = useRequiredContext(RuntimeContext);
  const queryClient = useQueryClient();
  const navigation = useNavigation();

  const offersOptions = queryOptions({
    queryKey: QUERY_KEYS.tierOffers,
    queryFn: () => withTimeout(() => billing.getTiers(), STORE_TIMEOUT_MS),
  });
  const offersQuery = useQuery(offersOptions);

  async function purchaseTier(tier: PaidTier): Promise<BillingResult> {
    // The timeout covers only this request, because the payment sheet waits for the user.
    await queryClient.fetchQuery(offersOptions);
    if (!navigation.isFocused()) return { outcome: 'cancelled', tier };

    const outcome = await billing.purchase(tier);
    if (outcome === 'purchased' && !includesTier(store.getState().settings.tier, tier)) {
      await actions.setTier(tier);
    }
    return { outcome, tier };
  }

  async function restoreTier(): Promise<BillingResult> {
    const tier = await withTimeout(() => billing.restore(), STORE_TIMEOUT_MS);
    await actions.setTier(tier);
    if (offersQuery.isError) void offersQuery.refetch();
    return { outcome: 'restored', tier };
  }

  const request = useMutation({
    mutationFn: (type: BillingRequest) => (type === 'restore' ? restoreTier() : purchaseTier(type)),
  });
  const offersError = offersQuery.isFetching ? null : offersQuery.error;

  return {
    offers: offersQuery.data,
    isLoadingOffers: offersQuery.isLoading,
    activeRequest: request.isPending ? request.variables : null,
    result: request.data ?? toFailure(request.isIdle ? offersError : request.error),
    sendRequest: request.mutate,
    retryRequest: () =>
      request.isError ? request.mutate(request.variables) : void offersQuery.refetch(),
  };
}
