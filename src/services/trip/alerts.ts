import type { TFunction } from 'i18next';

import type { LocalNotification } from '../../models/notifications';
import type { TripSession } from '../../models/trip';
import type { TripRoute } from './tripRoute';

/** Returns the notification that the change from `previous` to `session` calls for, if any. */
export function getTripAlert(
  t: TFunction,
  previous: TripSession,
  session: TripSession,
  { stops }: TripRoute,
): LocalNotification | null {
  const { prompt, exitStopIndex } = session;
  const { routeId } = session.trip;
  const stop = exitStopIndex === null ? undefined : stops[exitStopIndex]?.name;

  if (prompt !== null && prompt !== previous.prompt) {
    return { title: t('trip.prompt.title'), body: t(`trip.prompt.${prompt}`, { stop }), routeId };
  }
  if (session.isExitAlertShown && !previous.isExitAlertShown) {
    return { title: t('trip.exitAlert.title'), body: t('trip.exitAlert.body', { stop }), routeId };
  }
  return null;
}
