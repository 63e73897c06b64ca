import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { PremiumOffer } from '../models/billing';
import type { DeliveryResult } from '../services/billing/deliverPurchases';
import { showToast } from '../stores/toastStore';
import { useAdapters } from './useAdapters';
import { useDeliverPurchases, usePurchaseDelivery } from './usePurchases';

type Outcome = DeliveryResult | 'cancelled' | 'refused' | 'unavailable';
type Request = { type: 'buy'; accountId: string } | { type: 'restore' };

/** Why the rider has no Premium after a checkout or a restore. */
export type CheckoutStatus = Exclude<Outcome, 'verified'>;

export interface Checkout {
  status: CheckoutStatus | null;
  isBuying: boolean;
  isRestoring: boolean;
  isChecking: boolean;
  buy: (accountId: string) => void;
  restore: () => void;
  checkAgain: () => void;
}

export function usePremiumOffer(): UseQueryResult<PremiumOffer> {
  const { billing } = useAdapters();
  return useQuery({ queryKey: ['premiumOffer'], queryFn: () => billing.fetchOffer() });
}

function getStatus(
  outcome: Outcome | undefined,
  deliveryResult: DeliveryResult | undefined,
): CheckoutStatus | null {
  // A background retry is more recent than the outcome of the rider's request.
  if (deliveryResult === 'unverified') return 'unverified';
  if (outcome === undefined || outcome === 'unverified') return null;
  // A verified purchase that leaves the rider without Premium has expired or was refunded.
  return outcome === 'verified' ? 'none' : outcome;
}

export function useCheckout(): Checkout {
  const { t } = useTranslation();
  const { billing, haptics } = useAdapters();
  const deliver = useDeliverPurchases();
  const delivery = usePurchaseDelivery();

  const restore = () => billing.restorePurchases().then(deliver, (): Outcome => 'unavailable');

  async function buy(accountId: string): Promise<Outcome> {
    const result = await billing.startCheckout(accountId);
    if (result.type === 'paid') return deliver([result.purchase]);
    if (result.type !== 'already_owned') return result.type;
    const outcome = await restore();
    // A subscription that is owned but not listed as paid is waiting for its payment.
    return outcome === 'none' ? 'pending' : outcome;
  }

  const {
    data: outcome,
    isPending,
    variables,
    mutate,
  } = useMutation({
    mutationFn: (request: Request) => (request.type === 'buy' ? buy(request.accountId) : restore()),
    onSuccess(result) {
      if (result === 'verified') haptics.notifySuccess();
      if (result === 'refused') showToast({ message: t('premium.refused'), tone: 'error' });
    },
  });

  return {
    status: getStatus(outcome, delivery.data),
    isBuying: isPending && variables.type === 'buy',
    isRestoring: isPending && variables.type === 'restore',
    isChecking: delivery.isFetching,
    buy: (accountId) => mutate({ type: 'buy', accountId }),
    restore: () => mutate({ type: 'restore' }),
    checkAgain: () => void delivery.refetch(),
  };
}
