import { getInitials } from './initials';

test.each([
  ['Alex Rivera', 'AR'],
  [' alex ', 'A'],
  ['Ana María de la Cruz', 'AC'],
  ['e\u0301mile Zola', 'E\u0301Z'],
  ['𠮷田 花子', '𠮷花'],
])('the initials of %j are %s', (displayName, expected) => {
  expect(getInitials(displayName)).toBe(expected);
});
