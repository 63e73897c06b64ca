import fc from 'fast-check';

import { TYPICAL_SPEED_MPS, WALKING_SPEED_MPS } from '../../src/constants/speeds';
import type { LatLon } from '../../src/models/geo';
import type { CatalogueIndex } from '../../src/models/catalogue';
import { measureDistance } from '../../src/services/geometry/distance';
import { findCandidates, listRoutes } from '../../src/services/planner/findCandidates';
import { arbitraryPoint, createArbitraryIndex } from '../fixtures/arbitraries';

function listAllRides(index: CatalogueIndex) {
  return index.network.routes.flatMap((route) =>
    route.directions.flatMap((direction) => {
      const stops = index.getDirectionStops(direction);
      return stops.flatMap((board) =>
        stops
          .filter((alight) => alight.index > board.index && alight.id !== board.id)
          .map((alight) => {
            const distanceM = alight.distanceAlongM - board.distanceAlongM;
            return { route, board, alight, seconds: distanceM / TYPICAL_SPEED_MPS[route.mode] };
          }),
      );
    }),
  );
}

/** Tries every chain of rides, and returns the best time of each shortest route sequence. */
function searchExhaustively(index: CatalogueIndex, origin: LatLon, destination: LatLon) {
  const rides = listAllRides(index);
  let trips = [{ routeIds: [] as string[], position: origin, seconds: 0 }];
  const secondsBySequence: Record<string, number> = {};

  for (const maxWalkM of [800, 300, 300]) {
    trips = trips.flatMap(({ routeIds, position, seconds }) =>
      rides
        .filter(({ board }) => measureDistance(position, board) <= maxWalkM)
        .map((ride) => ({
          routeIds: [...routeIds, ride.route.id],
          position: ride.alight,
          seconds:
            seconds + measureDistance(position, ride.board) / WALKING_SPEED_MPS + ride.seconds,
        })),
    );
    for (const { routeIds, position, seconds } of trips) {
      const walkM = measureDistance(position, destination);
      if (walkM > 800) continue;
      const sequence = routeIds.join('+');
      const totalSeconds = seconds + walkM / WALKING_SPEED_MPS;
      secondsBySequence[sequence] = Math.min(secondsBySequence[sequence] ?? Infinity, totalSeconds);
    }
    if (Object.keys(secondsBySequence).length > 0) break;
  }
  return secondsBySequence;
}

test('finds the same route sequences and times as an exhaustive search on random networks', () => {
  const rideCounts = new Set<number>();

  const property = fc.property(
    createArbitraryIndex(6),
    arbitraryPoint,
    arbitraryPoint,
    (index, origin, destination) => {
      const candidates = findCandidates(index.network, origin, destination, 2);
      rideCounts.add(candidates.length > 0 ? listRoutes(candidates[0]).length : 0);

      const secondsBySequence = searchExhaustively(index, origin, destination);
      expect(candidates).toHaveLength(Object.keys(secondsBySequence).length);
      for (const candidate of candidates) {
        const sequence = listRoutes(candidate).map(({ id }) => id);
        expect(candidate.seconds).toBeCloseTo(secondsBySequence[sequence.join('+')], 5);
      }
    },
  );
  fc.assert(property, { seed: 1, numRuns: 400 });

  expect(rideCounts).toEqual(new Set([0, 1, 2, 3]));
});
