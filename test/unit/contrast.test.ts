import fc from 'fast-check';

import { darkTheme, lightTheme } from '../../src/constants/theme';
import { getContrastRatio, getRouteColor, getTextColorOn } from '../../src/utils/color';

const GROUNDS = ['background', 'surface', 'fill', 'fillStrong'];
const TEXT_AND_FILL_PAIRS = [
  ...['text', 'textSecondary', 'accent', 'danger', 'warning'].flatMap((text) =>
    GROUNDS.map((ground) => [text, ground]),
  ),
  ...['accent', 'live', 'warning', 'danger'].flatMap((tone) => [
    [tone, `${tone}Tint`],
    ['text', `${tone}Tint`],
  ]),
  ['live', 'surface'],
  ['live', 'background'],
  ['onButton', 'button'],
  ['onButton', 'dangerButton'],
  ['onInverse', 'inverse'],
  ['inverseAccent', 'inverse'],
];

describe.each(Object.entries({ light: lightTheme, dark: darkTheme }))(
  'the %s theme',
  (_, { colors }) => {
    test.each(TEXT_AND_FILL_PAIRS)('%s on %s reaches 4.5:1', (text, fill) => {
      expect(getContrastRatio(colors[text], colors[fill])).toBeGreaterThanOrEqual(4.5);
    });
  },
);

describe('route colours', () => {
  test('black on white measures 21:1', () => {
    expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
  });

  test('badge text reaches 4.5:1 on any colour', () => {
    const colors = fc
      .integer({ min: 0, max: 0xffffff })
      .map((value) => `#${value.toString(16).padStart(6, '0')}`);
    fc.assert(
      fc.property(colors, (color) => getContrastRatio(color, getTextColorOn(color)) >= 4.5),
      { seed: 1, numRuns: 2000 },
    );
  });

  test.each(['#FFFFFF', null])(
    '%s is replaced by a colour that shows on a white street',
    (color) => {
      expect(getContrastRatio(getRouteColor({ id: 'bus-39', color }), '#FFFFFF')).toBeGreaterThan(
        3,
      );
    },
  );

  test('a usable colour is kept', () => {
    expect(getRouteColor({ id: 'bus-39', color: '#FF0000' })).toBe('#FF0000');
  });
});
