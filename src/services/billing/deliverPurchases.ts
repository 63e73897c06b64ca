import type { StoreName, StorePurchase } from '../../models/billing';
import type { ApiClient } from '../api/client';
import { getErrorCode } from '../api/errors';

/** In order of precedence. `unverified` is a paid purchase that must be sent again. */
const DELIVERY_RESULTS = ['unverified', 'verified', 'pending', 'other_account', 'invalid'] as const;

export type DeliveryResult = (typeof DELIVERY_RESULTS)[number] | 'none';

const RESULT_BY_ERROR_CODE: Record<string, DeliveryResult | undefined> = {
  invalid_receipt: 'invalid',
  purchase_owned_by_another_account: 'other_account',
  purchase_pending: 'pending',
};

type PurchaseApi = Pick<ApiClient, 'submitPurchase'>;

async function deliverPurchase(
  api: PurchaseApi,
  store: StoreName,
  purchase: StorePurchase,
): Promise<DeliveryResult> {
  try {
    await api.submitPurchase({ store, receipt: purchase.receipt });
  } catch (error) {
    return RESULT_BY_ERROR_CODE[getErrorCode(error) ?? ''] ?? 'unverified';
  }
  // The entitlement is stored, and the store offers an unfinished transaction again.
  await purchase.finish().catch(() => undefined);
  return 'verified';
}

/** Sends each receipt to the server and finishes those that it stored. Never rejects. */
export async function deliverPurchases(
  api: PurchaseApi,
  store: StoreName,
  purchases: StorePurchase[],
): Promise<DeliveryResult> {
  const results = await Promise.all(
    purchases.map((purchase) => deliverPurchase(api, store, purchase)),
  );
  return DELIVERY_RESULTS.find((result) => results.includes(result)) ?? 'none';
}
