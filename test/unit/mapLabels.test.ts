import fc from 'fast-check';

import { placeLabels } from '../../map/markers/labelPlacement';
import { getLineColor, getPalette } from '../../map/style/palette';
import { getStopLabel } from '../../map/style/stopLabels';
import { getContrastRatio } from '../../src/utils/color';
import { createMapStop } from '../fixtures/mapScene';

const AREA = { left: 0, top: 100, right: 360, bottom: 500 };

describe('placeLabels', () => {
  const createMarker = (x, y, isOnHorizontalLine = false) => ({
    x,
    y,
    labelWidth: 120,
    isOnHorizontalLine,
  });

  test('a label moves to the left at the right edge', () => {
    expect(placeLabels([createMarker(330, 300)], [], AREA)[0].right).toBeLessThan(330);
  });

  test('a label goes above a line that runs across the screen', () => {
    expect(placeLabels([createMarker(180, 300, true)], [], AREA)[0].bottom).toBeLessThan(300);
  });

  test("a label does not cover the rider's dot", () => {
    const [box] = placeLabels([createMarker(180, 300)], [{ x: 250, y: 300 }], AREA);

    expect(box.right).toBeLessThan(180);
  });

  test('a marker under a panel has no label', () => {
    expect(placeLabels([createMarker(180, 520)], [], AREA)).toEqual([undefined]);
  });

  test('labels stay in the area and cover neither a marker nor each other', () => {
    const markers = fc.array(
      fc.record({
        x: fc.integer({ min: -50, max: 410 }),
        y: fc.integer({ min: 0, max: 640 }),
        labelWidth: fc.integer({ min: 40, max: 400 }),
        isOnHorizontalLine: fc.boolean(),
      }),
    );
    const isApart = (a, b) =>
      a.right <= b.left || b.right <= a.left || a.bottom <= b.top || b.bottom <= a.top;

    fc.assert(
      fc.property(markers, (points) => {
        const boxes = placeLabels(points, [], AREA).filter(Boolean);
        const discs = points.map(({ x, y }) => ({
          left: x - 18,
          right: x + 18,
          top: y - 18,
          bottom: y + 18,
        }));
        return boxes.every(
          (box) =>
            box.left >= AREA.left &&
            box.right <= AREA.right &&
            box.top >= AREA.top &&
            box.bottom <= AREA.bottom &&
            [...boxes, ...discs].every((other) => other === box || isApart(box, other)),
        );
      }),
      { seed: 1 },
    );
  });
});

describe('getStopLabel', () => {
  function getLabels(...names) {
    const stops = names.map((name) => createMapStop({ name }));
    return stops.map((_, index) => getStopLabel(stops, index));
  }

  test('corners along one street are labelled with their cross streets', () => {
    expect(getLabels('Juárez / Tapia', 'Aramberri / Juárez')).toEqual(['Tapia', 'Aramberri']);
  });

  test('the corner where the route turns keeps both streets', () => {
    expect(getLabels('Madero / Villagrán', 'Madero / Juárez', 'Juárez / Tapia')[1]).toBe(
      'Madero / Juárez',
    );
  });

  test('an interchange is labelled once', () => {
    expect(getLabels('Cuauhtémoc', 'Central', 'Cuauhtémoc')).toEqual(['Cuauhtémoc', 'Central', '']);
  });

  test('a long name is shortened', () => {
    expect(getLabels('a'.repeat(87))).toEqual([`${'a'.repeat(35)}…`]);
  });
});

describe.each([
  ['light', getPalette(false)],
  ['dark', getPalette(true)],
])('the %s map', (_, palette) => {
  test.each(['#FFFFFF', '#000000', '#FF0000', palette.land])('a %s line is visible', (color) => {
    expect(getContrastRatio(getLineColor(color, palette), palette.land)).toBeGreaterThanOrEqual(
      1.5,
    );
  });

  test.each(['label', 'strongLabel', 'parkLabel', 'waterLabel'])(
    '%s text has a contrast of 4.5',
    (name) => {
      expect(getContrastRatio(palette[name], palette.halo)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
