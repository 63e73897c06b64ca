import type { TFunction } from 'i18next';

import type { RouteView } from '../../hooks/useRouteView';
import { formatAge, formatDistance } from '../../utils/format';

interface Absence {
  title: string;
  detail: string | null;
}

/** Says why no vehicle is incoming. "No recent reports" needs a successful poll behind it. */
export function describeAbsence(
  t: TFunction,
  { activity, arrivals, riderStop, stops }: RouteView,
): Absence {
  const stopDetail = riderStop && t('map.yourStop', { stop: riderStop.name });
  if (activity.status === 'loading') return { title: t('map.loading'), detail: stopDetail };
  if (activity.status === 'error') return { title: t('map.pollFailed'), detail: null };

  const arrival = arrivals.at(0);
  switch (arrival?.status) {
    case 'no_rider_stop':
      return {
        title: t('map.vehicleCount', { count: arrivals.length }),
        detail: t('map.pickStop'),
      };
    case 'may_have_passed':
      return {
        title: t('map.mayHavePassed'),
        detail: t('map.lastSeen', {
          age: formatAge(t, arrival.ageSeconds),
          stop: stops[arrival.nearestStopIndex].name,
        }),
      };
    case 'passed':
      return {
        title: t('map.noneIncoming'),
        detail: t('map.lastPassed', { distance: formatDistance(arrival.distanceM) }),
      };
    default:
      if (activity.status === 'offline')
        return { title: t('map.offlineTitle'), detail: t('map.offlineDetail') };
      if (activity.vehicles.length === 0) return { title: t('map.empty'), detail: stopDetail };
      return {
        title: t('map.emptyDirection'),
        detail: t('map.oppositeCount', { count: activity.vehicles.length }),
      };
  }
}
