import { randomUUID } from 'node:crypto';

import { RULES } from '../../src/constants/rules.generated';
import type { ReportType, TripRequest } from '../../src/models/api';
import type { DevServer, Rider } from './devServer';

/** Sends one report of each of `types`, far enough apart in server time to pass the rate limit. */
export async function sendReports(
  server: DevServer,
  rider: Rider,
  location: TripRequest,
  types: ReportType[],
) {
  for (const type of types) {
    await rider.api.createReport({ id: randomUUID(), type, ...location });
    await server.advanceClock(RULES.reportIntervalSeconds);
  }
}

export async function completeTrip(
  server: DevServer,
  rider: Rider,
  start: TripRequest,
  minutes: number,
) {
  const { id } = await rider.api.startTrip(start);
  await server.advanceClock(minutes * 60);
  await rider.api.stopTrip(id);
}
