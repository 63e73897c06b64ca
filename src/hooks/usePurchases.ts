import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { StorePurchase } from '../models/billing';
import { deliverPurchases, type DeliveryResult } from '../services/billing/deliverPurchases';
import { updateSessionUser, useSessionStore } from '../stores/sessionStore';
import { showToast } from '../stores/toastStore';
import { useAdapters } from './useAdapters';
import { useServices } from './useServices';

const RETRY_INTERVAL_MS = 30_000;

type DeliverPurchases = (purchases: StorePurchase[]) => Promise<DeliveryResult>;

const getDeliveryQueryKey = (userId: string | undefined) => ['purchases', userId];

/** Returns a function that sends purchases to the server, then reads `GET /me` again. */
function useVerifyPurchases(): DeliverPurchases {
  const { api } = useServices();
  const { store } = useAdapters().billing;
  return useCallback(
    async (purchases) => {
      const result = await deliverPurchases(api, store, purchases);
      if (result !== 'verified') return result;
      try {
        updateSessionUser(await api.getUser());
        return 'verified';
      } catch {
        return 'unverified';
      }
    },
    [api, store],
  );
}

/** Like `useVerifyPurchases`, and records the result so that an unverified purchase is retried. */
export function useDeliverPurchases(): DeliverPurchases {
  const { queryClient } = useServices();
  const verifyPurchases = useVerifyPurchases();
  return useCallback(
    async (purchases) => {
      const queryKey = getDeliveryQueryKey(useSessionStore.getState().user?.id);
      const result = await verifyPurchases(purchases);
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, result);
      return result;
    },
    [queryClient, verifyPurchases],
  );
}

/** Sends the store's purchases at launch, sign-in, resume and reconnection, and after a failure. */
export function usePurchaseDelivery(): UseQueryResult<DeliveryResult> {
  const { billing } = useAdapters();
  const userId = useSessionStore((state) => state.user?.id);
  const verifyPurchases = useVerifyPurchases();
  return useQuery({
    queryKey: getDeliveryQueryKey(userId),
    enabled: userId !== undefined,
    queryFn: async () => verifyPurchases(await billing.listPurchases()),
    refetchInterval: ({ state }) => state.data === 'unverified' && RETRY_INTERVAL_MS,
  });
}

/** Keeps the server informed of purchases while no Premium screen is open. Mount it once. */
export function usePurchaseSync(): void {
  const { billing } = useAdapters();
  const deliver = useDeliverPurchases();
  usePurchaseDelivery();
  useEffect(
    () =>
      billing.onPurchase((purchase) => {
        if (useSessionStore.getState().user) void deliver([purchase]);
      }),
    [billing, deliver],
  );
}

export function useOpenSubscriptionManagement(): () => void {
  const { t } = useTranslation();
  const { billing } = useAdapters();
  return () => {
    billing
      .openSubscriptionManagement()
      .catch(() => showToast({ message: t('premium.status.unavailable'), tone: 'error' }));
  };
}
