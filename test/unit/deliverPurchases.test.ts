import { ApiError, NetworkError } from '../../src/services/api/errors';
import { deliverPurchases } from '../../src/services/billing/deliverPurchases';

const createPurchase = () => ({ receipt: 'receipt', finish: jest.fn(async () => {}) });
const createError = (code) => new ApiError(409, { code, message: '', retryAfterSeconds: null });

test('a store with no purchases gives "none"', async () => {
  expect(await deliverPurchases({ submitPurchase: jest.fn() }, 'app_store', [])).toBe('none');
});

test.each([
  [new NetworkError('timeout'), 'unverified'],
  [createError('store_unavailable'), 'unverified'],
  [createError('store_not_configured'), 'unverified'],
  [createError('invalid_session'), 'unverified'],
  [createError('purchase_pending'), 'pending'],
  [createError('purchase_owned_by_another_account'), 'other_account'],
  [createError('invalid_receipt'), 'invalid'],
])('%s gives "%s" and leaves the purchase unfinished', async (error, expectedResult) => {
  const purchase = createPurchase();
  const api = { submitPurchase: jest.fn().mockRejectedValue(error) };

  expect(await deliverPurchases(api, 'app_store', [purchase])).toBe(expectedResult);
  expect(purchase.finish).not.toHaveBeenCalled();
});

test('a stored purchase is verified even if finishing fails', async () => {
  const purchase = createPurchase();
  purchase.finish.mockRejectedValue(new Error('The store is disconnected'));

  expect(await deliverPurchases({ submitPurchase: jest.fn() }, 'app_store', [purchase])).toBe(
    'verified',
  );
});

test('one unverified purchase among verified ones still needs a retry', async () => {
  const submitPurchase = jest
    .fn()
    .mockResolvedValueOnce(undefined)
    .mockRejectedValueOnce(new NetworkError('timeout'));

  expect(
    await deliverPurchases({ submitPurchase }, 'app_store', [createPurchase(), createPurchase()]),
  ).toBe('unverified');
});
