import dayjs from 'dayjs';

import { formatCount, formatRelativeDate } from './formatting';

test.each([
  [0, '0 saves'],
  [1, '1 save'],
  [1200, '1,200 saves'],
])('formats a count of %d as "%s"', (count, expected) => {
  expect(formatCount(count, 'save')).toBe(expected);
});

test.each([
  ['2026-03-11T08:00', 'Today'],
  ['2026-03-10T00:05', 'Today'],
  ['2026-03-09T23:55', 'Yesterday'],
  ['2026-03-04T12:00', '6 days ago'],
  ['2026-03-03T12:00', 'Mar 3'],
  ['2025-12-24T12:00', 'Dec 24, 2025'],
])('formats %s as "%s" on the morning of 2026-03-10', (timestamp, expected) => {
  expect(formatRelativeDate(timestamp, dayjs('2026-03-10T09:00'))).toBe(expected);
});
