import { layOutApproach } from '../../src/services/activity/approachLayout';
import { listArrivals } from '../../src/services/arrivals/arrivals';

const stopDistancesM = Array.from({ length: 60 }, (_, index) => index * 100);

function layOut(riderStopIndex, distancesAlongM) {
  const observedAt = new Date(0).toISOString();
  const vehicles = distancesAlongM.map((distanceAlongM) => ({
    directionId: 0,
    distanceAlongM,
    observedAt,
    speedMps: null,
  }));
  const direction = { directionId: 0, stopDistancesM };
  const arrivals = listArrivals({
    direction,
    mode: 'bus',
    riderStopIndex,
    vehicles,
    serverTimeMs: 0,
  });
  const layout = layOutApproach(stopDistancesM, riderStopIndex, arrivals);
  return {
    stopCount: layout.stopFractions.length,
    fractions: layout.vehicles.map(({ fraction }) => fraction),
  };
}

test('the diagram reaches back to the second incoming vehicle', () => {
  expect(layOut(50, [4750, 4000])).toEqual({ stopCount: 10, fractions: [0.75, 0] });
});

test('a distant first vehicle is drawn at the start, and those behind it are left out', () => {
  expect(layOut(50, [1000, 500])).toEqual({ stopCount: 18, fractions: [0] });
});

test('a vehicle that has passed is left out', () => {
  expect(layOut(50, [5100]).fractions).toEqual([]);
});

test('near the terminal the diagram has only the stops that exist', () => {
  expect(layOut(2, [150])).toEqual({ stopCount: 2, fractions: [0.75] });
});
