import { inviteCodeSchema } from '../invites';

test.each(['ABCD2345', 'abcd-2345', ' ab cd 23 45\n', 'Abcd\u20132345'])('accepts %j', (input) => {
  expect(inviteCodeSchema.parse(input)).toBe('ABCD2345');
});

test.each(['', 'ABCD234', 'ABCD23456', ...[...'0O1IL'].map((character) => `ABCD234${character}`)])(
  'rejects %j',
  (input) => {
    expect(inviteCodeSchema.safeParse(input).success).toBe(false);
  },
);
