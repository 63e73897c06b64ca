import { i18n } from '../../src/i18n';
import { formatDay, formatTime } from '../../src/utils/formatDate';

const NOW_MS = new Date(2027, 2, 1, 0, 10).getTime();

test.each([
  [new Date(2027, 2, 1, 0, 0), 'Today'],
  [new Date(2027, 1, 28, 23, 59), 'Yesterday'],
  [new Date(2027, 1, 27, 12), 'Feb 27'],
  [new Date(2026, 11, 31, 12), 'Dec 31, 2026'],
])('formatDay names the calendar day of %s as %s', (date, expected) => {
  expect(formatDay(i18n.getFixedT('en'), 'en', date.toISOString(), NOW_MS)).toBe(expected);
});

test('formatTime pads the minutes', () => {
  expect(formatTime(new Date(2027, 2, 1, 7, 5).toISOString())).toBe('7:05');
});
