import Constants from 'expo-constants';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type ExpoPurchaseError,
  type Purchase,
} from 'expo-iap';
import { Platform } from 'react-native';

import type { BillingAdapter, CheckoutResult, StorePurchase } from '../models/billing';

const PRODUCT_ID = process.env.EXPO_PUBLIC_PREMIUM_PRODUCT_ID ?? 'premium_monthly';

const RESULT_TYPE_BY_ERROR_CODE: Partial<
  Record<ErrorCode, Exclude<CheckoutResult['type'], 'paid'>>
> = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.Pending]: 'pending',
  [ErrorCode.DeferredPayment]: 'pending',
  [ErrorCode.AlreadyOwned]: 'already_owned',
  [ErrorCode.DuplicatePurchase]: 'already_owned',
  [ErrorCode.BillingUnavailable]: 'unavailable',
  [ErrorCode.IapNotAvailable]: 'unavailable',
  [ErrorCode.ItemUnavailable]: 'unavailable',
  [ErrorCode.NetworkError]: 'unavailable',
  [ErrorCode.ServiceDisconnected]: 'unavailable',
  [ErrorCode.ServiceError]: 'unavailable',
  [ErrorCode.ServiceTimeout]: 'unavailable',
};

function convertError({ code = ErrorCode.Unknown }: ExpoPurchaseError): CheckoutResult {
  return { type: RESULT_TYPE_BY_ERROR_CODE[code] ?? 'refused' };
}

/** Returns null for an unpaid purchase, which must be neither verified nor finished. */
function convertPurchase(purchase: Purchase): StorePurchase | null {
  if (purchase.purchaseState !== 'purchased' || !purchase.purchaseToken) return null;
  return {
    receipt: purchase.purchaseToken,
    finish: () => finishTransaction({ purchase, isConsumable: false }),
  };
}

async function fetchBasePlan(): Promise<{ displayPrice: string; offerToken?: string | null }> {
  await initConnection();
  const [product] = (await fetchProducts({ skus: [PRODUCT_ID], type: 'subs' })) ?? [];
  if (product?.type !== 'subs') throw new Error(`The store has no subscription "${PRODUCT_ID}"`);
  if (product.platform === 'ios') return product;

  // Trials and discounts add pricing phases; the base plan has only the recurring one.
  const basePlan = product.subscriptionOffers.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  if (!basePlan) throw new Error(`Subscription "${PRODUCT_ID}" has no active base plan`);
  return { displayPrice: basePlan.displayPrice, offerToken: basePlan.offerTokenAndroid };
}

async function listPurchases(): Promise<StorePurchase[]> {
  await initConnection();
  const purchases = await getAvailablePurchases();
  return purchases
    .filter((purchase) => purchase.productId === PRODUCT_ID)
    .flatMap((purchase) => convertPurchase(purchase) ?? []);
}

/** Call once at start-up: the store's listeners must exist before the connection opens. */
export function createNativeBilling(): BillingAdapter {
  const purchaseListeners = new Set<(purchase: StorePurchase) => void>();
  let resolveCheckout: ((result: CheckoutResult) => void) | null = null;

  function settleCheckout(result: CheckoutResult): void {
    resolveCheckout?.(result);
    resolveCheckout = null;
  }

  purchaseErrorListener((error) => settleCheckout(convertError(error)));
  purchaseUpdatedListener((update) => {
    if (update.productId !== PRODUCT_ID) return;
    const purchase = convertPurchase(update);
    if (resolveCheckout) {
      settleCheckout(purchase ? { type: 'paid', purchase } : { type: 'pending' });
    } else if (purchase) {
      purchaseListeners.forEach((listener) => listener(purchase));
    }
  });

  return {
    store: Platform.OS === 'ios' ? 'app_store' : 'google_play',

    async fetchOffer() {
      const { displayPrice } = await fetchBasePlan();
      return { displayPrice };
    },

    async startCheckout(accountId) {
      const basePlan = await fetchBasePlan().catch(() => null);
      if (!basePlan) return { type: 'unavailable' };
      const { offerToken } = basePlan;

      // The outcome arrives in the listeners; a rejection means that no sheet is open.
      return new Promise((resolve) => {
        resolveCheckout = resolve;
        requestPurchase({
          type: 'subs',
          request: {
            apple: { sku: PRODUCT_ID, appAccountToken: accountId },
            google: {
              skus: [PRODUCT_ID],
              subscriptionOffers: offerToken ? [{ sku: PRODUCT_ID, offerToken }] : [],
              obfuscatedAccountId: accountId,
            },
          },
        }).catch((error: ExpoPurchaseError) => settleCheckout(convertError(error)));
      });
    },

    listPurchases,

    async restorePurchases() {
      await initConnection();
      await restorePurchases();
      return listPurchases();
    },

    onPurchase(listener) {
      purchaseListeners.add(listener);
      return () => purchaseListeners.delete(listener);
    },

    openSubscriptionManagement: () =>
      deepLinkToSubscriptions({
        skuAndroid: PRODUCT_ID,
        packageNameAndroid: Constants.expoConfig?.android?.package,
      }),
  };
}
