import { createFakeLocation } from '../../dev/adapters/fakeLocation';
import { readPrecisePosition } from '../../src/services/location/precisePosition';

let location;

beforeEach(() => {
  jest.useFakeTimers();
  location = createFakeLocation({ isRepeating: false });
});
afterEach(() => jest.useRealTimers());

test('a request that never resolves times out after 10 seconds', async () => {
  location.setSignal(false);
  const result = readPrecisePosition(location);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await result).toEqual({ failure: 'unavailable' });
});

test('a position older than 60 seconds is not used', async () => {
  const position = await location.getCurrentPosition();
  location.getCurrentPosition = async () => ({ ...position, timestampMs: Date.now() - 61_000 });
  expect(await readPrecisePosition(location)).toEqual({ failure: 'unavailable' });
});

test.each([
  [150, 'position'],
  [151, 'failure'],
])('an accuracy of %i m gives a %s', async (accuracyM, key) => {
  await location.setPosition({ accuracyM });
  expect(await readPrecisePosition(location)).toHaveProperty(key);
});

test('approximate permission is imprecise whatever the accuracy', async () => {
  location.setPermission('foreground', 'approximate', 'approximate');
  expect(await readPrecisePosition(location)).toEqual({ failure: 'imprecise' });
});
