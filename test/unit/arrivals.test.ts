import fc from 'fast-check';

import { listArrivals } from '../../src/services/arrivals/arrivals';
import { estimateArrival } from '../../src/services/arrivals/estimate';

const SERVER_TIME_MS = Date.parse('2027-01-11T14:10:00Z');
const direction = { directionId: 0, stopDistancesM: [0, 500, 1000, 1500, 2000, 2500] };

function createVehicle(distanceAlongM: number, ageSeconds = 0, overrides = {}) {
  const observedAt = new Date(SERVER_TIME_MS - ageSeconds * 1000).toISOString();
  return {
    id: `at-${distanceAlongM}`,
    directionId: 0,
    distanceAlongM,
    observedAt,
    speedMps: null,
    ...overrides,
  };
}

function listAtStop(riderStopIndex: number | null, ...vehicles) {
  return listArrivals({
    direction,
    mode: 'bus',
    riderStopIndex,
    vehicles,
    serverTimeMs: SERVER_TIME_MS,
  });
}

describe('listArrivals', () => {
  test('a vehicle before the stop is incoming, with stops away and distance', () => {
    expect(listAtStop(4, createVehicle(600))).toMatchObject([
      { status: 'incoming', stopsAway: 3, distanceM: 1400, nearestStopIndex: 1 },
    ]);
  });

  test('a vehicle after the stop has passed', () => {
    expect(listAtStop(1, createVehicle(800))).toMatchObject([
      { status: 'passed', distanceM: 300, nearestStopIndex: 2 },
    ]);
  });

  test.each([
    ['saw_pass', 30, 'passed'],
    ['saw_pass', 31, 'incoming'],
    ['trip', 30, 'incoming'],
  ])('a %s observation %i m before the stop is %s', (type, gapM, status) => {
    expect(listAtStop(2, createVehicle(1000 - gapM, 0, { type }))).toMatchObject([{ status }]);
  });

  test('a vehicle whose estimate has run out may have passed', () => {
    expect(listAtStop(2, createVehicle(700, 240))).toMatchObject([
      { status: 'may_have_passed', stopsAway: 1 },
    ]);
  });

  test('the order is soonest first, then may have passed, then passed', () => {
    const vehicles = [
      createVehicle(2200),
      createVehicle(1900, 400),
      createVehicle(900),
      createVehicle(600, 200),
    ];
    expect(listAtStop(4, ...vehicles).map(({ vehicle }) => vehicle.distanceAlongM)).toEqual([
      600, 900, 1900, 2200,
    ]);
  });

  test('without a stop, vehicles are in route order with the stop that they are near', () => {
    expect(listAtStop(null, createVehicle(2600), createVehicle(100))).toMatchObject([
      { status: 'no_rider_stop', nearestStopIndex: 0 },
      { status: 'no_rider_stop', nearestStopIndex: 5 },
    ]);
  });

  test('the other direction is left out', () => {
    expect(listAtStop(4, createVehicle(600, 0, { directionId: 1 }))).toEqual([]);
  });

  test.each([
    [299, [false]],
    [300, [true]],
    [599, [true]],
    [600, []],
  ])('at %d s of server time, isFaded is %j', (ageSeconds, expected) => {
    expect(listAtStop(4, createVehicle(0, ageSeconds)).map(({ isFaded }) => isFaded)).toEqual(
      expected,
    );
  });
});

describe('estimateArrival', () => {
  const input = { mode: 'bus', distanceM: 3000, recentSpeedMps: null, ageSeconds: 0 };

  test('surrounds the time at the typical speed, less the age', () => {
    // 3,000 m at 5 m/s take 10 minutes, of which 2 have passed.
    expect(estimateArrival({ ...input, ageSeconds: 120 })).toMatchObject({
      minMinutes: 6,
      maxMinutes: 12,
    });
  });

  test('is shorter for a vehicle that has been fast', () => {
    const fastEstimate = estimateArrival({ ...input, recentSpeedMps: 8 });
    expect(fastEstimate.maxMinutes).toBeLessThan(estimateArrival(input).maxMinutes);
  });

  test('widens with age', () => {
    const [fresh, old] = [0, 300].map((ageSeconds) => estimateArrival({ ...input, ageSeconds }));
    expect(old.maxMinutes - old.minMinutes).toBeGreaterThan(fresh.maxMinutes - fresh.minMinutes);
  });

  test('is always a finite, non-empty range', () => {
    const inputs = fc.record({
      mode: fc.constantFrom('bus', 'transmetro', 'metro'),
      distanceM: fc.integer({ min: 1, max: 40_000 }),
      recentSpeedMps: fc.option(fc.integer({ min: 0, max: 30 })),
      ageSeconds: fc.integer({ min: 0, max: 599 }),
    });
    fc.assert(
      fc.property(inputs, (sample) => {
        const estimate = estimateArrival(sample);
        fc.pre(estimate !== null);
        expect(estimate.minMinutes).toBeGreaterThanOrEqual(0);
        expect(estimate.maxMinutes).toBeGreaterThan(estimate.minMinutes);
        expect(estimate.maxMinutes).toBeLessThan(Infinity);
      }),
      { seed: 3 },
    );
  });
});
