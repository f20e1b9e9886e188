import { expect, test } from 'vitest';
import { generateInviteCode, parseInviteCode } from '../../src/folders/inviteCodes.js';

test('generated codes have 8 characters and no look-alikes', () => {
  const codes = Array.from({ length: 500 }, generateInviteCode);
  expect(codes.filter((code) => !/^[^0O1IL]{8}$/.test(code))).toEqual([]);
});

test.each([
  'ABCD2345',
  ' abcd 2345\n',
  'abcd-2345',
  'ＡＢＣＤ２３４５',
  'tuckaway://join/ABCD2345',
  'https://api.example/join/abcd2345/?utm_source=chat',
  'Join my folder: https://api.example/join/ABCD2345.',
])('reads the code in %j', (text) => {
  expect(parseInviteCode(text)).toBe('ABCD2345');
});

test.each(['', 'ABCD234', 'ABCD23456', 'https://api.example/join/'])(
  'finds no code in %j',
  (text) => {
    expect(parseInviteCode(text)).toBeUndefined();
  },
);
