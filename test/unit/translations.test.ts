import { resolveLanguage } from '../../src/i18n';
import { en } from '../../src/i18n/en';
import { es } from '../../src/i18n/es';

function listPlaceholders(strings) {
  if (typeof strings === 'string') return (strings.match(/\{\{\w+\}\}/g) ?? []).sort();
  return Object.fromEntries(
    Object.entries(strings).map(([key, value]) => [key, listPlaceholders(value)]),
  );
}

test('Spanish and English have the same keys and placeholders', () => {
  expect(listPlaceholders(en)).toEqual(listPlaceholders(es));
});

test.each([
  [['fr', 'en', 'es'], 'en'],
  [['ko'], 'es'],
])('device languages %j give %s', (codes, expected) => {
  expect(resolveLanguage(codes)).toBe(expected);
});
