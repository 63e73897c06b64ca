import { i18n } from '../../src/i18n';
import { formatAge, formatDistance, formatDuration, formatFare } from '../../src/utils/format';

const t = i18n.getFixedT('en');

test.each([
  [44, '40 m'],
  [199.3, '200 m'],
  [996, '1.0 km'],
  [1480, '1.5 km'],
])('%d metres read "%s"', (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});

test.each([
  [59, 'just now'],
  [239, '3 min ago'],
])('an age of %d seconds reads "%s"', (ageSeconds, expected) => {
  expect(formatAge(t, ageSeconds)).toBe(expected);
});

test.each([
  [2480, '$24.80'],
  [100_005, '$1,000.05'],
  [0, 'Free'],
  [null, 'Fare unknown'],
])('%s centavos read "%s"', (centavos, expected) => {
  expect(formatFare(t, centavos)).toBe(expected);
});

test.each([
  [-3, '0:00'],
  [65, '1:05'],
  [3725, '1:02:05'],
])('%d seconds read "%s"', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});
