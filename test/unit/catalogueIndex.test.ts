import { createIndex, createPoint } from '../fixtures/catalogue';

// prettier-ignore
const index = createIndex([
  { id: 'loop', stops: [[0, 0, 'A'], [2000, 0, 'B'], [2000, 2000, 'C'], [0, 0, 'A']] },
  { id: 'crossing', stops: [[2100, 0], [5000, 0]] },
]);
const [loopDirection] = index.network.routes[0].directions;

test('an unknown id has no route, stop or fare', () => {
  expect(index.getRoute('constructor')).toBeUndefined();
  expect(index.getStop('constructor')).toBeUndefined();
  expect(index.getFare(null)).toBeUndefined();
});

test('a loop lists both visits to its terminal, each with its own distance', () => {
  const visits = index.getDirectionStops(loopDirection).filter(({ name }) => name === 'A');

  expect(visits).toMatchObject([
    { index: 0, distanceAlongM: 0 },
    { index: 3, distanceAlongM: expect.closeTo(6828, -1) },
  ]);
});

test('a decoded shape keeps its identity', () => {
  expect(index.getShape(loopDirection)).toBe(index.getShape(loopDirection));
});

test('the nearest stop of a direction ignores the stops of other routes', () => {
  const match = index.findNearestDirectionStop(loopDirection, createPoint(2100, 0));

  expect(match).toMatchObject({ stop: { name: 'B' }, distanceM: expect.closeTo(100) });
});

test.each([
  [2090, '2100,0'],
  [40_000, '5000,0'],
])('the nearest stop of the network to (%d, 0) is %s', (east, expectedId) => {
  expect(index.findNearestStop(createPoint(east, 0))?.stop.id).toBe(expectedId);
});

test('an empty network has no nearest stop', () => {
  expect(createIndex([]).findNearestStop(createPoint(0, 0))).toBeUndefined();
});
