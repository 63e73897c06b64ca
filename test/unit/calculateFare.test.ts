import { calculateTripFare, parseCentavos } from '../../src/services/fares/calculateFare';
import { createFare } from '../fixtures/catalogue';

const fareA = createFare({ id: 'A', amountMXN: '15.00' });
const fareB = createFare({ id: 'B', amountMXN: '9.00', transferFree: true });
const bus = createFare({ transferDiscountPercent: 50 });
const metro = createFare({
  id: 'metro',
  amountMXN: '11.00',
  transferFree: true,
  transferFreeFrom: ['metro'],
  transferDiscountPercent: 50,
});
const freeFare = createFare({ id: 'free', amountMXN: '0.00' });

test.each([
  ['15.20', 1520],
  ['4.35', 435],
  ['9.6', 960],
  ['17', 1700],
])('%s pesos are %d centavos', (amountMXN, expected) => {
  expect(parseCentavos(amountMXN)).toBe(expected);
});

describe('total', () => {
  test.each([
    ['15.20 and 9.60', ['15.20', '9.60'].map((amountMXN) => createFare({ amountMXN })), 2480],
    ['a transfer-free fare alone', [fareB], 900],
    ['a transfer-free fare second', [fareA, fareB], 1500],
    ['a transfer-free fare first', [fareB, fareA], 2400],
    ['Metro to Metro', [metro, metro], 1100],
    ['bus to Metro', [bus, metro], 2800],
    ['a free route', [freeFare], 0],
    ['a leg with no fare', [bus, undefined], null],
    ['a leg with no amount', [createFare({ amountMXN: null }), bus], null],
  ])('of %s', (_, fares, expectedCentavos) => {
    expect(calculateTripFare(fares).totalCentavos).toBe(expectedCentavos);
  });
});

describe('transfer discount', () => {
  test('is a second figure beside the full total', () => {
    expect(calculateTripFare([bus, bus])).toMatchObject({
      totalCentavos: 3400,
      discountedCentavos: 2550,
    });
  });

  test.each([
    ['a direct ride', [bus]],
    ['a free transfer', [metro, metro]],
    ['the first paid boarding', [freeFare, bus]],
    ['an unknown total', [bus, bus, undefined]],
  ])('does not apply to %s', (_, fares) => {
    expect(calculateTripFare(fares).discountedCentavos).toBeNull();
  });
});

describe('payment methods', () => {
  const cashOrCard = createFare({ paymentMethods: ['cash', 'transit_card'] });

  test('of a trip are those that every leg accepts', () => {
    expect(calculateTripFare([cashOrCard, bus]).paymentMethods).toEqual(['transit_card']);
  });

  test('of a trip are unknown when those of one leg are', () => {
    expect(calculateTripFare([cashOrCard, undefined]).paymentMethods).toEqual([]);
  });
});
