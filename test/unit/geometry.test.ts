import fc from 'fast-check';

import {
  measureAngle,
  measureBearing,
  measureDistance,
} from '../../src/services/geometry/distance';
import { projectOntoShape } from '../../src/services/geometry/projection';
import { decodeShape, getPositionAt, sliceShape } from '../../src/services/geometry/shape';
import { suggestDirection } from '../../src/services/geometry/suggestDirection';
import { createPoint, createPolyline, type Offset } from '../fixtures/catalogue';

const createShape = (...offsets: Offset[]) => decodeShape(createPolyline(offsets));
/** Matches within 5 units, which covers the rounding of an encoded polyline. */
const near = (expected: number) => expect.closeTo(expected, -1);

describe('distance and bearing', () => {
  test('measures the diagonal of a 3-4-5 triangle', () => {
    expect(measureDistance(createPoint(0, 0), createPoint(300, 400))).toBeCloseTo(500, 1);
  });

  test.each([
    [0, 100, 0],
    [100, 0, 90],
    [0, -100, 180],
    [-100, 0, 270],
  ])('the bearing to (%d, %d) is %d', (east, north, expected) => {
    expect(measureBearing(createPoint(0, 0), createPoint(east, north))).toBeCloseTo(expected);
  });

  test('the angle between two bearings wraps at north', () => {
    expect(measureAngle(350, 10)).toBe(20);
  });
});

describe('shape', () => {
  const shape = createShape([0, 0], [1000, 0], [1000, 1000]);

  test('interpolates the position and bearing at a distance', () => {
    const position = getPositionAt(shape, 1500);

    expect(measureDistance(position, createPoint(1000, 500))).toBeLessThan(2);
    expect(position.bearing).toBeCloseTo(0);
  });

  test('clamps a distance outside the shape to its ends', () => {
    expect(getPositionAt(shape, -50).distanceAlongM).toBe(0);
    expect(getPositionAt(shape, 9000).distanceAlongM).toBe(shape.lengthM);
  });

  test('a slice has interpolated ends and keeps the corner between them', () => {
    const distances = sliceShape(shape, 400, 1200).map(({ distanceAlongM }) => distanceAlongM);

    expect(distances).toEqual([near(400), near(1000), near(1200)]);
  });

  test('a repeated point does not affect the bearing', () => {
    const shapeWithRepeat = createShape([0, 0], [1000, 0], [1000, 0]);

    expect(getPositionAt(shapeWithRepeat, shapeWithRepeat.lengthM).bearing).toBeCloseTo(90);
  });

  test('a shape of zero length projects onto its only point', () => {
    const projection = projectOntoShape(createShape([0, 0], [0, 0]), createPoint(0, 100));

    expect(projection).toMatchObject({ distanceAlongM: 0, offsetM: near(100) });
  });
});

describe('projection', () => {
  test.each([50, 200, 400])('measures %d m to a segment with no vertex nearby', (north) => {
    const projection = projectOntoShape(createShape([0, 0], [2000, 0]), createPoint(1000, north));

    expect(projection.offsetM).toBeCloseTo(north, 1);
    expect(projection.distanceAlongM).toEqual(near(1000));
  });

  test('a range selects the second pass along a street used twice', () => {
    const shape = createShape([0, 0], [1000, 0], [1000, 10], [0, 10]);

    const projection = projectOntoShape(shape, createPoint(400, 0), { fromM: 1200, toM: 2000 });

    expect(projection).toMatchObject({ distanceAlongM: near(1610), bearing: near(270) });
  });

  const coordinate = fc.integer({ min: -3000, max: 3000 });
  const offset = fc.tuple(coordinate, coordinate);

  test('no position on a random shape is closer than the projection', () => {
    const property = fc.property(
      fc.array(offset, { minLength: 2, maxLength: 8 }),
      offset,
      fc.double({ min: 0, max: 1, noNaN: true }),
      (offsets, pointOffset, fraction) => {
        const shape = createShape(...offsets);
        const point = createPoint(...pointOffset);
        const otherM = measureDistance(point, getPositionAt(shape, shape.lengthM * fraction));

        expect(projectOntoShape(shape, point).offsetM).toBeLessThanOrEqual(otherM * 1.001 + 0.01);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 200 });
  });
});

describe('suggestDirection', () => {
  const eastbound = { directionId: 0, shape: createShape([0, 0], [2000, 0]) } as const;
  const westbound = { directionId: 1, shape: createShape([2000, 10], [0, 10]) } as const;
  const rider = createPoint(1000, 8);

  test('uses the heading of a moving rider between two close directions', () => {
    const movingRider = { ...rider, heading: 90, speedMps: 8 };

    expect(suggestDirection([eastbound, westbound], movingRider, 1)).toBe(0);
  });

  test.each([0, 1] as const)('keeps viewed direction %d for a standing rider', (viewedId) => {
    const standingRider = { ...rider, heading: 90, speedMps: 0.4 };

    expect(suggestDirection([eastbound, westbound], standingRider, viewedId)).toBe(viewedId);
  });

  test('chooses the closest direction when the other uses a different street', () => {
    const parallel = { directionId: 1, shape: createShape([2000, 100], [0, 100]) } as const;
    const movingRider = { ...rider, heading: 270, speedMps: 8 };

    expect(suggestDirection([eastbound, parallel], movingRider, 1)).toBe(0);
  });

  test('chooses the only direction of a one-way route', () => {
    expect(suggestDirection([westbound], rider, 0)).toBe(1);
  });
});
