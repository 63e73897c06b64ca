import fc from 'fast-check';

import { findNearbyRoutes, NEARBY_WIDE_RADIUS_M } from '../../src/services/nearby/findNearbyRoutes';
import { arbitraryPoint, createArbitraryIndex } from '../fixtures/arbitraries';
import { createIndex, createPoint, type RouteSpec } from '../fixtures/catalogue';
import { scanNearbyRoutes } from '../fixtures/scanNearbyRoutes';

const createRouteAt = (north: number): RouteSpec => ({
  id: `${north}`,
  stops: [
    [0, north, 'West'],
    [2000, north, 'East'],
  ],
});
const rider = createPoint(1100, 0);

test('lists routes by the distance to their segments, with the nearest stop', () => {
  const routes = findNearbyRoutes(createIndex([createRouteAt(600), createRouteAt(-200)]), rider);

  expect(routes).toMatchObject([
    { distanceM: expect.closeTo(200, -0.5), nearestStop: { name: 'East' } },
    { distanceM: expect.closeTo(600, -0.5), nearestStop: { name: 'East' } },
  ]);
});

test.each([
  [undefined, ['798']],
  [NEARBY_WIDE_RADIUS_M, ['798', '802', '1498']],
])('a radius of %s m includes %j', (radiusM, expectedIds) => {
  const index = createIndex([798, 802, 1498, 1502].map(createRouteAt));

  expect(findNearbyRoutes(index, rider, radiusM).map(({ route }) => route.id)).toEqual(expectedIds);
});

test('lists a two-way route once, with its closer direction', () => {
  const index = createIndex([{ ...createRouteAt(300), returnStops: createRouteAt(100).stops }]);

  expect(findNearbyRoutes(index, rider)).toMatchObject([{ direction: { directionId: 1 } }]);
});

test('an empty network has no nearby route', () => {
  expect(findNearbyRoutes(createIndex([]), rider)).toEqual([]);
});

test('equals a scan of every segment on random networks', () => {
  const toDistances = (routes: ReturnType<typeof scanNearbyRoutes>) =>
    Object.fromEntries(routes.map(({ route, distanceM }) => [route.id, distanceM.toFixed(3)]));

  const property = fc.property(createArbitraryIndex(40), arbitraryPoint, (index, point) => {
    expect(toDistances(findNearbyRoutes(index, point, 400))).toEqual(
      toDistances(scanNearbyRoutes(index, point, 400)),
    );
  });
  fc.assert(property, { seed: 1, numRuns: 60 });
});
