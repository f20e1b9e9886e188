import { expect, test } from 'vitest';
import { getUsageWeek } from '../../src/usage/usageWeek.js';

test.each([
  ['UTC', '2027-01-10T23:59:59Z', '2027-01-04', '2027-01-11T00:00:00.000Z'],
  ['UTC', '2027-01-11T00:00:00Z', '2027-01-11', '2027-01-18T00:00:00.000Z'],
  ['Pacific/Auckland', '2027-01-10T11:00:00Z', '2027-01-11', '2027-01-17T11:00:00.000Z'],
  ['America/Los_Angeles', '2027-01-11T07:59:00Z', '2027-01-04', '2027-01-11T08:00:00.000Z'],
  ['Asia/Kolkata', '2027-01-01T00:00:00Z', '2026-12-28', '2027-01-03T18:30:00.000Z'],
  // Daylight saving time starts, and then ends, inside the week.
  ['Europe/Berlin', '2027-03-22T12:00:00Z', '2027-03-22', '2027-03-28T22:00:00.000Z'],
  ['Europe/Berlin', '2027-10-31T22:30:00Z', '2027-10-25', '2027-10-31T23:00:00.000Z'],
])('in %s, %s is in the week of %s, which resets at %s', (zone, instant, startDate, resetsAt) => {
  expect(getUsageWeek(new Date(instant), zone)).toEqual({
    startDate,
    resetsAt: new Date(resetsAt),
  });
});
