import type { MaxTransfers } from '../../src/models/plan';
import type { CatalogueIndex } from '../../src/models/catalogue';
import { planTrip } from '../../src/services/planner/planTrip';
import { createFare, createIndex, createPoint, type Offset } from '../fixtures/catalogue';

function plan(index: CatalogueIndex, from: Offset, to: Offset, maxTransfers?: MaxTransfers) {
  return planTrip(index, createPoint(from[0], from[1]), createPoint(to[0], to[1]), maxTransfers);
}

/** Returns each option as text, for example "A: West > East". */
function describeOptions(...parameters: Parameters<typeof plan>) {
  return plan(...parameters).options.map(({ legs }) =>
    legs
      .map(
        ({ route, boardStop, alightStop }) => `${route.id}: ${boardStop.name} > ${alightStop.name}`,
      )
      .join(', '),
  );
}

const listRouteIds = (...parameters: Parameters<typeof plan>) =>
  plan(...parameters).options.map(({ legs }) => legs.map(({ route }) => route.id).join('+'));

const west: Offset = [0, 0, 'West'];
const east: Offset = [3000, 0, 'East'];
const north: Offset = [3000, 4000, 'North'];

describe('direct options', () => {
  const index = createIndex([{ id: 'A', stops: [west, east] }]);

  test('a one-way route is not ridden against its stop order', () => {
    expect(listRouteIds(index, east, west)).toEqual([]);
  });

  test.each([
    [799, 799, ['A']],
    [801, 0, []],
    [0, 801, []],
  ])('walks of %d m and %d m give %j', (firstWalkM, finalWalkM, expected) => {
    expect(listRouteIds(index, [0, firstWalkM], [3000, finalWalkM])).toEqual(expected);
  });

  test('the duration adds both walks to the ride', () => {
    const [option] = plan(index, [0, 100], [3000, 200]).options;

    expect(option.durationSeconds).toBeCloseTo(100 + 600 + 200, 0);
  });

  test('a farther stop is used when the nearest one leads away', () => {
    const passingIndex = createIndex([{ id: 'A', stops: [[0, 700, 'Far'], east, west] }]);

    expect(describeOptions(passingIndex, west, east)).toEqual(['A: Far > East']);
  });

  test('a direct route excludes faster transfers', () => {
    const middle: Offset = [1500, 0];
    const mixedIndex = createIndex([
      { id: 'slow', stops: [west, [1500, 9000], east] },
      { id: 'B', stops: [west, middle] },
      { id: 'C', stops: [middle, east] },
    ]);

    expect(listRouteIds(mixedIndex, west, east)).toEqual(['slow']);
  });
});

describe('a loop A, B, C, D, A', () => {
  const a: Offset = [0, 0, 'A'];
  const b: Offset = [2000, 0, 'B'];
  const d: Offset = [0, 2000, 'D'];
  const index = createIndex([{ id: 'L', stops: [a, b, [2000, 2000, 'C'], d, a] }]);

  test('D to A is direct', () => {
    expect(describeOptions(index, d, a)).toEqual(['L: D > A']);
  });

  test('D to B rides forward through the terminal', () => {
    expect(describeOptions(index, d, b)).toEqual(['L: D > A, L: A > B']);
  });

  test('no ride goes around to the stop where it boarded', () => {
    expect(describeOptions(index, [-500, 0], [500, 0])).not.toContain('L: A > A');
  });
});

describe('transfers', () => {
  const createTransferIndex = (walkM: number) =>
    createIndex([
      { id: 'A', stops: [west, east, [3250, 0, 'Beyond']] },
      { id: 'B', stops: [[3000, walkM, 'Corner'], north] },
    ]);

  test('one option changes at the closest pair of stops', () => {
    const index = createTransferIndex(20);

    expect(describeOptions(index, west, north)).toEqual(['A: West > East, B: Corner > North']);
    expect(plan(index, west, north).options[0].legs[1].walkM).toBeCloseTo(20);
  });

  test.each([
    [299, ['A+B']],
    [301, []],
  ])('stops %d m apart give %j', (walkM, expected) => {
    expect(listRouteIds(createTransferIndex(walkM), west, north)).toEqual(expected);
  });

  test('the fare is the sum of both legs', () => {
    expect(plan(createTransferIndex(20), west, north).options[0].fare.totalCentavos).toBe(3400);
  });

  test.each([
    [undefined, []],
    [2, ['A+B+C']],
  ] as const)('a trip of three rides with maxTransfers %s gives %j', (maxTransfers, expected) => {
    const end: Offset = [7000, 4000];
    const index = createIndex([
      { id: 'A', stops: [west, east] },
      { id: 'B', stops: [east, north] },
      { id: 'C', stops: [north, end] },
    ]);

    expect(listRouteIds(index, west, end, maxTransfers)).toEqual(expected);
  });
});

describe('ranking', () => {
  const createBranch = (id: string, code: string, walkM: number) => ({
    id,
    code,
    stops: [[0, walkM], east] as Offset[],
  });

  test('a faster option precedes a cheaper one', () => {
    const index = createIndex(
      [
        { id: 'cheap', fareId: 'cheap', stops: [west, east] },
        { id: 'fast', mode: 'metro', stops: [west, east] },
      ],
      [createFare(), createFare({ id: 'cheap', amountMXN: '5.00' })],
    );

    expect(listRouteIds(index, west, east)).toEqual(['fast', 'cheap']);
  });

  test('options of the same minute are ordered by fare, with an unknown fare last', () => {
    const index = createIndex(
      [
        { ...createBranch('unknown', '1', 0), fareId: null },
        createBranch('regular', '2', 5),
        { ...createBranch('cheap', '3', 10), fareId: 'cheap' },
      ],
      [createFare(), createFare({ id: 'cheap', amountMXN: '5.00' })],
    );

    expect(listRouteIds(index, west, east)).toEqual(['cheap', 'regular', 'unknown']);
  });

  test('a different route replaces the fifth branch of one code', () => {
    const branches = [0, 1, 2, 3, 4, 5].map((rank) => createBranch(`1-${rank}`, '1', rank * 70));
    const index = createIndex([...branches, createBranch('other', '2', 600)]);

    expect(listRouteIds(index, west, east)).toEqual(['1-0', '1-1', '1-2', '1-3', 'other']);
  });
});

describe('walking', () => {
  const nextStop: Offset = [400, 0, 'Next'];
  const index = createIndex([{ id: 'A', stops: [west, nextStop, east], returnStops: 'reversed' }]);

  test('is suggested for 400 m, beside a ride between two different stops', () => {
    expect(plan(index, west, nextStop).walk?.distanceM).toBeCloseTo(400);
    expect(describeOptions(index, west, nextStop)).toEqual(['A: West > Next']);
  });

  test('replaces a ride that saves no walking', () => {
    expect(plan(index, [0, 500], [400, 500]).options).toEqual([]);
  });

  test('is suggested for 1,000 m when no ride is faster', () => {
    expect(plan(index, [-300, 700], [700, 700]).walk).not.toBeNull();
  });

  test('is not suggested for 3,000 m', () => {
    expect(plan(index, west, east).walk).toBeNull();
  });
});
