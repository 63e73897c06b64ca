import { findConnections } from '../../src/services/routeDetail/connections';
import { createTimeline } from '../../src/services/routeDetail/timeline';
import { findFreeTransferModes } from '../../src/services/routeDetail/transferModes';
import { formatMonth } from '../../src/utils/formatDate';
import { createFare, createIndex } from '../fixtures/catalogue';

const createStops = (east) => [
  [east, 0],
  [east, 2000],
];
const index = createIndex([
  {
    id: 'bus',
    stops: [
      [0, 0, 'Juárez / Tapia'],
      [1000, 0],
      [2000, 0, 'Tec'],
    ],
    returnStops: 'reversed',
  },
  { id: 'tm-a', code: 'TM', mode: 'transmetro', stops: createStops(20) },
  { id: 'tm-b', code: 'TM', mode: 'transmetro', stops: createStops(30) },
  { id: 'L1', mode: 'metro', fareId: 'metro', stops: createStops(50) },
  { id: 'L2', mode: 'metro', fareId: 'metro', stops: createStops(100) },
  { id: 'L3', mode: 'metro', fareId: 'metro', stops: createStops(400) },
]);
const bus = index.getRoute('bus');

describe('createTimeline', () => {
  const stops = index.getDirectionStops(bus.directions[0]);
  const createArrival = (id, distanceAlongM) => ({ vehicle: { id, distanceAlongM } });

  test('places vehicles between stops in travel order', () => {
    const items = createTimeline(stops, [createArrival('b', 1500), createArrival('a', 300)]);
    expect(items.map(({ key }) => key)).toEqual([
      'stop:0',
      'vehicle:a',
      'stop:1',
      'vehicle:b',
      'stop:2',
    ]);
  });

  test('places a vehicle that is at a stop after that stop', () => {
    const items = createTimeline(stops, [createArrival('a', 0)]);
    expect(items.slice(0, 2).map(({ key }) => key)).toEqual(['stop:0', 'vehicle:a']);
  });
});

describe('findConnections', () => {
  function findCodes(routeId) {
    const route = index.getRoute(routeId);
    const [firstStop] = index.getDirectionStops(route.directions[0]);
    return findConnections(index, route, firstStop).map(({ code }) => code);
  }

  test('gives a bus stop the Metro lines beside it', () => {
    expect(findCodes('bus')).toEqual(['L1', 'L2']);
  });

  test('omits the route itself and Transmetro routes that share a code', () => {
    expect(findCodes('L1')).toEqual(['L2']);
  });
});

test('findFreeTransferModes names each mode once', () => {
  expect(findFreeTransferModes(index, createFare({ transferFreeFrom: ['metro'] }))).toEqual([
    'metro',
  ]);
});

test('formatMonth keeps the first day of a month in that month', () => {
  expect(formatMonth('es', '2027-01-01')).toBe('enero de 2027');
});
