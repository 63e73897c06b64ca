import type { BillingAdapter, CheckoutResult, StorePurchase } from '../../src/models/billing';
import { showToast } from '../../src/stores/toastStore';
import { createPromptOverlay } from './promptOverlay';

const DISPLAY_PRICE = '$29.00';

/** The states that the dev server's fake store reads from a receipt. */
type SubscriptionState = 'active' | 'canceled' | 'past_due' | 'refunded';

export function createFakeBilling() {
  const { Overlay, requestChoice } = createPromptOverlay<CheckoutResult['type']>({
    title: 'Test checkout',
    description: `Ahí Viene Premium, ${DISPLAY_PRICE} a month\nTest card 4242 4242 4242 4242`,
    choices: {
      'Pay with the test card': 'paid',
      'Decline the card': 'refused',
      'Leave the payment pending': 'pending',
      'Cancel the checkout': 'cancelled',
    },
  });
  const listeners = new Set<(purchase: StorePurchase) => void>();
  const finishedReceipts: string[] = [];
  let isAvailable = true;
  let buyerAccountId: string | null = null;
  let paidPurchase: StorePurchase | null = null;

  function recordPayment(state: SubscriptionState): StorePurchase {
    const receipt = JSON.stringify({
      id: `fake-${buyerAccountId}`,
      accountId: buyerAccountId,
      state,
    });
    paidPurchase = { receipt, finish: async () => void finishedReceipts.push(receipt) };
    return paidPurchase;
  }

  function assertAvailable(): void {
    if (!isAvailable) throw new Error('The fake store is unavailable');
  }

  async function listPurchases(): Promise<StorePurchase[]> {
    assertAvailable();
    return paidPurchase ? [paidPurchase] : [];
  }

  const adapter: BillingAdapter = {
    store: 'google_play',
    async fetchOffer() {
      assertAvailable();
      return { displayPrice: DISPLAY_PRICE };
    },
    async startCheckout(accountId) {
      if (!isAvailable) return { type: 'unavailable' };
      const type = await requestChoice();
      buyerAccountId = accountId;
      return type === 'paid' ? { type, purchase: recordPayment('active') } : { type };
    },
    listPurchases,
    restorePurchases: listPurchases,
    onPurchase(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openSubscriptionManagement: async () => showToast({ message: 'A phone opens the store here' }),
  };

  return {
    ...adapter,
    Overlay,
    finishedReceipts,
    setAvailable(value: boolean) {
      isAvailable = value;
    },
    /** Gives the store account a purchase made earlier by `accountId`, without announcing it. */
    addPurchase(accountId: string) {
      buyerAccountId = accountId;
      recordPayment('active');
    },
    /** Changes the subscription and announces it, as a renewal or a deferred payment does. */
    emitSubscriptionState(state: SubscriptionState) {
      const purchase = recordPayment(state);
      listeners.forEach((listener) => listener(purchase));
    },
  };
}
