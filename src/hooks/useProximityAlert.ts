import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { setAlertTarget, useProximityAlertStore } from '../stores/proximityAlertStore';
import { showToast } from '../stores/toastStore';
import { useAdapters } from './useAdapters';
import type { RouteSelection, RouteView } from './useRouteView';

const ALERT_STOP_COUNT = 3;

function getAlertTarget({ route, direction }: RouteSelection): string {
  return `${direction.directionId}:${route.id}`;
}

export function useIsProximityAlertOn(selection: RouteSelection | null): boolean {
  return useProximityAlertStore(
    ({ target }) => selection !== null && target === getAlertTarget(selection),
  );
}

/**
 * Notifies once when a vehicle of `view` comes within `ALERT_STOP_COUNT` stops, and returns the
 * function that turns the alert on and off. Leaving the route or direction turns it off.
 */
export function useProximityAlert(view: RouteView): () => Promise<void> {
  const { t } = useTranslation();
  const { haptics, notifier } = useAdapters();
  const { route, riderStop, arrivals } = view;
  const target = getAlertTarget(view);
  const isOn = useIsProximityAlertOn(view);
  const isVehicleClose = arrivals.some(
    (arrival) => arrival.status === 'incoming' && arrival.stopsAway <= ALERT_STOP_COUNT,
  );

  useEffect(() => () => setAlertTarget(null), [target]);

  useEffect(() => {
    if (!isOn || !isVehicleClose || !riderStop) return;
    setAlertTarget(null);
    const title = t('map.alert.title', { code: route.code });
    const body = t('map.alert.body', { count: ALERT_STOP_COUNT, stop: riderStop.name });
    haptics.notifySuccess();
    showToast({ message: `${title} ${body}` });
    // The toast and the vibration still reach a rider who has refused notifications.
    notifier.show({ title, body, routeId: route.id }).catch(() => undefined);
  }, [haptics, isOn, isVehicleClose, notifier, riderStop, route, t]);

  return async () => {
    if (isOn) return setAlertTarget(null);
    await notifier.requestPermission(t('map.alert.channel'));
    setAlertTarget(target);
    if (!isVehicleClose)
      showToast({ message: t('map.alert.enabled', { count: ALERT_STOP_COUNT }) });
  };
}
