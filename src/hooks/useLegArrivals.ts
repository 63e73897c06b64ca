import { useMemo } from 'react';

import type { PlanLeg } from '../models/plan';
import { type Arrival, listArrivals } from '../services/arrivals/arrivals';
import { type ActivityStatus, useRouteActivity } from './useActivity';

export interface LegArrivals {
  status: ActivityStatus;
  /** The vehicles that have not left the leg behind, relative to its boarding stop. */
  arrivals: Arrival[];
}

/** Polls the route of `leg`. With no leg it sends no request. */
export function useLegArrivals(leg: PlanLeg | null): LegArrivals {
  const { status, vehicles, serverNowMs } = useRouteActivity(leg?.route.id ?? null);
  return useMemo(() => {
    if (!leg) return { status, arrivals: [] };
    const arrivals = listArrivals({
      direction: leg.direction,
      mode: leg.route.mode,
      riderStopIndex: leg.boardStop.index,
      vehicles: vehicles.filter(
        ({ distanceAlongM }) => distanceAlongM <= leg.alightStop.distanceAlongM,
      ),
      serverTimeMs: serverNowMs,
    });
    return { status, arrivals };
  }, [leg, serverNowMs, status, vehicles]);
}
