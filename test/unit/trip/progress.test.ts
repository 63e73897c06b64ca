import fc from 'fast-check';

import { decodeShape, getPositionAt } from '../../../src/services/geometry/shape';
import { advanceProgress } from '../../../src/services/trip/progress';
import { createPolyline } from '../../fixtures/catalogue';
import { createPosition } from '../../fixtures/trip';

const outAndBack = decodeShape(
  createPolyline([
    [0, 0],
    [2000, 0],
    [2000, 10],
    [0, 10],
  ]),
);

function createProgress(distanceAlongM: number) {
  const measuredAtMs = Date.now() - 15_000;
  return { distanceAlongM, measuredAtMs, movedToM: distanceAlongM, movedAtMs: measuredAtMs };
}

test('a trip that starts where the shape passes twice is on the first pass', () => {
  expect(advanceProgress(outAndBack, createPosition(0, 9), null).distanceAlongM).toBeCloseTo(0, -1);
});

test.each([
  [900, 9, 1000],
  [2900, 1, 3010],
])(
  'from %d m, a position on a street used twice stays on the same pass',
  (fromM, north, expectedM) => {
    const progress = advanceProgress(
      outAndBack,
      createPosition(1000, north),
      createProgress(fromM),
    );
    expect(progress.distanceAlongM).toBeCloseTo(expectedM, -1);
  },
);

test('a position off the shape leaves the progress unchanged', () => {
  const previous = createProgress(900);
  expect(advanceProgress(outAndBack, createPosition(1000, 200), previous)).toBe(previous);
});

test('noise at a standstill does not move the rider backwards', () => {
  const shape = decodeShape(
    createPolyline([
      [0, 0],
      [2000, 0],
    ]),
  );
  expect(
    advanceProgress(shape, createPosition(970), createProgress(1000)).distanceAlongM,
  ).toBeCloseTo(1000);
});

test('any ride along a loop is followed to within a metre', () => {
  const loop = decodeShape(
    createPolyline([
      [0, 0],
      [2000, 0],
      [2000, 2000],
      [0, 2000],
      [0, 0],
    ]),
  );
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 0, max: 400 }), { minLength: 20, maxLength: 60 }),
      (stepsM) => {
        let progress = null;
        let distanceM = 0;
        [0, ...stepsM].forEach((stepM, index) => {
          distanceM = Math.min(loop.lengthM, distanceM + stepM);
          const { lat, lon } = getPositionAt(loop, distanceM);
          progress = advanceProgress(
            loop,
            createPosition(0, 0, { lat, lon, timestampMs: index * 15_000 }),
            progress,
          );
          expect(progress.distanceAlongM).toBeCloseTo(distanceM, 0);
        });
      },
    ),
    { seed: 3 },
  );
});
