import { extractInviteCode, formatInviteCode, inviteCodeSchema } from '../invites';

test.each(['ABCD2345', 'abcd-2345', ' ab cd 23 45\n', 'Abcd\u20132345'])('accepts %j', (input) => {
  expect(inviteCodeSchema.parse(input)).toBe('ABCD2345');
});

test.each(['', 'ABCD234', 'ABCD23456', ...[...'0O1IL'].map((character) => `ABCD234${character}`)])(
  'rejects %j',
  (input) => {
    expect(inviteCodeSchema.safeParse(input).success).toBe(false);
  },
);

test.each([
  [
    `Help me care for Mary-Jane: enter ${formatInviteCode('ABCD2345')}. It works once.`,
    'ABCD-2345',
  ],
  ['abcd 23', 'abcd 23'],
  ['ABCD-23456', 'ABCD-23456'],
])('extracts from %j the code %j', (text, expected) => {
  expect(extractInviteCode(text)).toBe(expected);
});
