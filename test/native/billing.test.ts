import * as iap from 'expo-iap';
import { Platform } from 'react-native';

import { createNativeBilling } from '../../src/native/billing';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  deepLinkToSubscriptions: jest.fn(),
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  initConnection: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));

const ACCOUNT_ID = '6f1c1b0e-3f5a-4c58-9c55-0d5d3a3c2b11';
const PAID_PURCHASE = {
  productId: 'premium_monthly',
  purchaseState: 'purchased',
  purchaseToken: 'receipt-1',
};
const PENDING_PURCHASE = { ...PAID_PURCHASE, purchaseState: 'pending' };
const PRODUCT = {
  type: 'subs',
  platform: Platform.OS,
  displayPrice: '$29.00',
  subscriptionOffers: [
    {
      displayPrice: 'Free',
      offerTokenAndroid: 'trial',
      pricingPhasesAndroid: { pricingPhaseList: [{}, {}] },
    },
    {
      displayPrice: '$29.00',
      offerTokenAndroid: 'base-plan',
      pricingPhasesAndroid: { pricingPhaseList: [{}] },
    },
  ],
};

const emitPurchase = (purchase) => iap.purchaseUpdatedListener.mock.lastCall[0](purchase);
const emitError = (code) => iap.purchaseErrorListener.mock.lastCall[0]({ code });

function runCheckout(emitOutcome, billing = createNativeBilling()) {
  iap.requestPurchase.mockImplementation(async () => emitOutcome());
  return billing.startCheckout(ACCOUNT_ID);
}

beforeEach(() => {
  jest.resetAllMocks();
  iap.fetchProducts.mockResolvedValue([PRODUCT]);
});

test('the offer has the recurring price, not that of a trial', async () => {
  expect(await createNativeBilling().fetchOffer()).toEqual({ displayPrice: '$29.00' });
});

test('the offer rejects when the store does not sell the subscription', async () => {
  iap.fetchProducts.mockResolvedValue([]);

  await expect(createNativeBilling().fetchOffer()).rejects.toThrow('premium_monthly');
});

test('a checkout binds the purchase to the account', async () => {
  await runCheckout(() => emitPurchase(PAID_PURCHASE));

  const { apple, google } = iap.requestPurchase.mock.lastCall[0].request;
  expect(apple).toEqual({ sku: 'premium_monthly', appAccountToken: ACCOUNT_ID });
  expect(google).toEqual({
    skus: ['premium_monthly'],
    obfuscatedAccountId: ACCOUNT_ID,
    subscriptionOffers:
      Platform.OS === 'android' ? [{ sku: 'premium_monthly', offerToken: 'base-plan' }] : [],
  });
});

test('a paid purchase stays unfinished until finish is called', async () => {
  const result = await runCheckout(() => emitPurchase(PAID_PURCHASE));
  expect(result).toMatchObject({ type: 'paid', purchase: { receipt: 'receipt-1' } });
  expect(iap.finishTransaction).not.toHaveBeenCalled();

  await result.purchase.finish();

  expect(iap.finishTransaction).toHaveBeenCalledWith({
    purchase: PAID_PURCHASE,
    isConsumable: false,
  });
});

test('an unpaid purchase is pending', async () => {
  expect(await runCheckout(() => emitPurchase(PENDING_PURCHASE))).toEqual({ type: 'pending' });
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['pending', 'pending'],
  ['deferred-payment', 'pending'],
  ['already-owned', 'already_owned'],
  ['billing-unavailable', 'unavailable'],
  ['purchase-error', 'refused'],
])('error code %s ends the checkout as %s', async (code, expectedType) => {
  expect(await runCheckout(() => emitError(code))).toEqual({ type: expectedType });
});

test('a rejected request ends the checkout without a listener event', async () => {
  const result = await runCheckout(() => Promise.reject({ code: 'user-cancelled' }));

  expect(result).toEqual({ type: 'cancelled' });
});

test('a failed connection makes the checkout unavailable', async () => {
  iap.initConnection.mockRejectedValue(new Error('Billing is unavailable'));

  expect(await createNativeBilling().startCheckout(ACCOUNT_ID)).toEqual({ type: 'unavailable' });
});

test('a deferred payment reaches onPurchase once it is paid', async () => {
  const billing = createNativeBilling();
  const listener = jest.fn();
  billing.onPurchase(listener);
  await runCheckout(() => emitPurchase(PENDING_PURCHASE), billing);

  emitPurchase(PAID_PURCHASE);

  expect(listener.mock.calls).toEqual([[expect.objectContaining({ receipt: 'receipt-1' })]]);
});

test('restoring synchronises with the store, then lists only paid premium purchases', async () => {
  iap.restorePurchases.mockImplementation(async () => {
    const otherProduct = { ...PAID_PURCHASE, productId: 'other' };
    iap.getAvailablePurchases.mockResolvedValue([PENDING_PURCHASE, otherProduct, PAID_PURCHASE]);
  });

  const purchases = await createNativeBilling().restorePurchases();

  expect(purchases.map(({ receipt }) => receipt)).toEqual(['receipt-1']);
});
