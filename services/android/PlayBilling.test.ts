import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type {
  NativeOffer,
  NativePlayBilling,
  NativePurchase,
} from '@/modules/power-system/src/NativePlayBilling';

import { PlayBilling } from './PlayBilling';

jest.mock('@react-native-community/netinfo', () => ({ fetch: jest.fn() }));

const PENDING = 2;
const respond = <Item>(items: Item[], responseCode = 0) => ({ responseCode, items });

function createPurchase(productId: string, changes: Partial<NativePurchase> = {}): NativePurchase {
  const purchaseToken = `token of ${productId}`;
  return {
    productIds: [productId],
    purchaseToken,
    purchaseState: 1,
    isAcknowledged: false,
    ...changes,
  };
}

function setOnline(isConnected: boolean): void {
  jest.mocked(NetInfo.fetch).mockResolvedValue({ isConnected } as NetInfoState);
}

function createBilling(owned: { inapp?: NativePurchase[]; subs?: NativePurchase[] } = {}) {
  const native = jest.mocked<NativePlayBilling>({
    queryOffers: jest.fn(async (_productId, productType) =>
      respond<NativeOffer>(
        productType === 'inapp'
          ? [{ offerId: null, offerToken: null, formattedPrice: '€2.99' }]
          : [
              { offerId: 'promotion', offerToken: 'promotion token', formattedPrice: '€1.00' },
              { offerId: null, offerToken: 'base token', formattedPrice: '€5.99' },
            ],
      ),
    ),
    launchPurchase: jest.fn(async (productId) => respond([createPurchase(productId)])),
    queryPurchases: jest.fn(async (productType) => respond(owned[productType] ?? [])),
    acknowledgePurchase: jest.fn(async () => respond<never>([])),
  });
  return { billing: new PlayBilling(native), native };
}

beforeEach(() => setOnline(true));

describe('getTiers', () => {
  test("lists the store's base prices", async () => {
    await expect(createBilling().billing.getTiers()).resolves.toEqual([
      { tier: 'plus', formattedPrice: '€2.99' },
      { tier: 'ultimate', formattedPrice: '€5.99' },
    ]);
  });

  test.each([
    [-2, 'unavailable'],
    [-1, 'unreachable'],
    [2, 'unreachable'],
    [3, 'unavailable'],
    [6, 'unreachable'],
    [12, 'unreachable'],
    [99, 'unreachable'],
  ])('response code %i is %s', async (responseCode, kind) => {
    const { billing, native } = createBilling();
    native.queryOffers.mockResolvedValue(respond([], responseCode));
    await expect(billing.getTiers()).rejects.toMatchObject({ name: 'BillingError', kind });
  });

  test('a product that the store does not list is unavailable', async () => {
    const { billing, native } = createBilling();
    native.queryOffers.mockResolvedValue(respond([]));
    await expect(billing.getTiers()).rejects.toMatchObject({ kind: 'unavailable' });
  });

  test('a native error becomes a BillingError', async () => {
    const { billing, native } = createBilling();
    native.queryOffers.mockRejectedValue(new Error('context lost'));
    await expect(billing.getTiers()).rejects.toMatchObject({ kind: 'unreachable' });
  });
});

describe('purchase', () => {
  test("buys the subscription's base plan and acknowledges it", async () => {
    const { billing, native } = createBilling();
    await expect(billing.purchase('ultimate')).resolves.toBe('purchased');
    expect(native.launchPurchase).toHaveBeenCalledWith('voltnap_ultimate', 'base token');
    expect(native.acknowledgePurchase).toHaveBeenCalledWith('token of voltnap_ultimate');
  });

  test('leaving the payment sheet is a cancellation', async () => {
    const { billing, native } = createBilling();
    native.launchPurchase.mockResolvedValue(respond([], 1));
    await expect(billing.purchase('plus')).resolves.toBe('cancelled');
  });

  test('a pending payment is not acknowledged', async () => {
    const { billing, native } = createBilling();
    const purchase = createPurchase('voltnap_plus', { purchaseState: PENDING });
    native.launchPurchase.mockResolvedValue(respond([purchase]));
    await expect(billing.purchase('plus')).resolves.toBe('pending');
    expect(native.acknowledgePurchase).not.toHaveBeenCalled();
  });

  test('a product that is already owned counts as purchased', async () => {
    const { billing, native } = createBilling({ inapp: [createPurchase('voltnap_plus')] });
    native.launchPurchase.mockResolvedValue(respond([], 7));
    await expect(billing.purchase('plus')).resolves.toBe('purchased');
  });

  test('a failed acknowledgement does not withhold the purchase', async () => {
    const { billing, native } = createBilling();
    native.acknowledgePurchase.mockResolvedValue(respond([], 12));
    await expect(billing.purchase('plus')).resolves.toBe('purchased');
  });

  test('offline, no payment sheet opens', async () => {
    const { billing, native } = createBilling();
    setOnline(false);
    await expect(billing.purchase('plus')).rejects.toMatchObject({ kind: 'unreachable' });
    expect(native.launchPurchase).not.toHaveBeenCalled();
  });
});

describe('currentTier', () => {
  const plus = createPurchase('voltnap_plus', { isAcknowledged: true });
  const ultimate = createPurchase('voltnap_ultimate');

  test.each([
    ['nothing', {}, 'free'],
    ['Plus', { inapp: [plus] }, 'plus'],
    ['both', { inapp: [plus], subs: [ultimate] }, 'ultimate'],
    ['a pending Ultimate', { subs: [{ ...ultimate, purchaseState: PENDING }] }, 'free'],
  ])('owning %s', async (_name, owned, expected) => {
    await expect(createBilling(owned).billing.currentTier()).resolves.toBe(expected);
  });

  test('acknowledges only new purchases', async () => {
    const { billing, native } = createBilling({ inapp: [plus], subs: [ultimate] });
    await billing.currentTier();
    expect(native.acknowledgePurchase.mock.calls).toEqual([[ultimate.purchaseToken]]);
  });

  test('an empty answer while offline is not a downgrade', async () => {
    setOnline(false);
    await expect(createBilling().billing.restore()).rejects.toMatchObject({ kind: 'unreachable' });
  });

  test('one failed query is not a downgrade', async () => {
    const { billing, native } = createBilling();
    native.queryPurchases.mockResolvedValueOnce(respond([], 6));
    await expect(billing.currentTier()).rejects.toMatchObject({ kind: 'unreachable' });
  });
});
