import type { TransitMode } from '../../src/models/api';
import { searchRoutes } from '../../src/services/search/searchRoutes';
import { createIndex, type Offset } from '../fixtures/catalogue';

const stops: Offset[] = [
  [0, 0, 'Alameda'],
  [1000, 0, 'Obispado'],
];
const index = createIndex([
  { id: '214', name: 'Vistas del Río', stops },
  { id: '101', name: 'Manantial', stops },
  { id: '21', name: 'Niños Héroes', stops },
  { id: '13', name: 'Soriana Sendero', stops },
  { id: '1-mina', code: '1', name: 'Mina', stops },
  { id: '1-central', code: '1', name: 'Central', stops },
  { id: 'TM', name: 'Cuauhtémoc – Chipinque', mode: 'transmetro', stops },
  { id: 'L2', name: 'Línea 2', mode: 'metro', stops },
  { id: 'L1', name: 'Línea 1', mode: 'metro', stops },
]);

const searchIds = (query: string, mode?: TransitMode) =>
  searchRoutes(index, query, mode).map(({ id }) => id);

describe.each(['NFC', 'NFD'])('a query in %s', (form) => {
  test.each([
    ['linea 1', ['L1']],
    ['LÍNEA', ['L1', 'L2']],
    ['ninos', ['21']],
    ['niños', ['21']],
    ['cuauhtemoc ', ['TM']],
    ['ruta 214', ['214']],
    ['r214', ['214']],
    ['R-214', ['214']],
    ['rio', ['214']],
    ['1 mina', ['1-mina']],
    ['chipinque cuauh', ['TM']],
  ])('%j finds %j', (query, expectedIds) => {
    expect(searchIds(query.normalize(form))).toEqual(expectedIds);
  });
});

test('an exact code comes first, then codes that start with the query, in numeric order', () => {
  expect(searchIds('1')).toEqual(['1-central', '1-mina', '13', '101', '21', '214', 'L1']);
});

test('"1" with the Metro filter lists no bus', () => {
  expect(searchIds('1', 'metro')).toEqual(['L1']);
});

test('a stop name does not match', () => {
  expect(searchIds('obispado')).toEqual([]);
});

test.each(['', '  ', 'ruta'])('%j lists every route', (query) => {
  expect(searchIds(query)).toHaveLength(index.network.routes.length);
});

test.each(['.*', '(', '🚌'])('%j matches nothing', (query) => {
  expect(searchIds(query)).toEqual([]);
});
