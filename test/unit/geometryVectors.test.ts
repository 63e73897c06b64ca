import { projectOntoShape } from '../../src/services/geometry/projection';
import { decodeShape } from '../../src/services/geometry/shape';
import vectors from '../fixtures/geometry_vectors.json';

// The server's tests read the same vectors, so that both sides agree on distances along a shape.
describe.each(vectors.shapes)('$name', ({ polyline, lengthM, projections }) => {
  const shape = decodeShape(polyline);

  test('has the expected length', () => {
    expect(shape.lengthM).toBeCloseTo(lengthM, 2);
  });

  test.each(projections)('projects $position', ({ position, expected }) => {
    expect(projectOntoShape(shape, position)).toEqual({
      lat: expect.closeTo(expected.lat, 6),
      lon: expect.closeTo(expected.lon, 6),
      distanceAlongM: expect.closeTo(expected.distanceAlongM, 2),
      offsetM: expect.closeTo(expected.offsetM, 2),
      bearing: expect.closeTo(expected.bearing, 1),
    });
  });
});
