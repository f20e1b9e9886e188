import { parseInviteCode } from './inviteCode';

test.each([
  'ABCD2345',
  ' abcd 2345 ',
  'abcd-2345',
  'ＡＢＣＤ２３４５',
  'tuckaway://join/abcd2345',
  'Join my folder on Tuckaway: https://api.example/join/ABCD2345\nOr enter the code.',
])('reads the code from %j', (text) => {
  expect(parseInviteCode(text)).toBe('ABCD2345');
});

test.each(['', 'ABCD234', 'ABCD23456', 'https://api.example/join/ABCD23456'])(
  'finds no code in %j',
  (text) => {
    expect(parseInviteCode(text)).toBeNull();
  },
);
