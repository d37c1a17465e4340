import { MINUTE_MS } from '@moonwren/core';
import { range } from 'es-toolkit';
import { createFamily, expectError, setUpServer } from '../../__tests__/support/fixtures';
import { getClientAddress } from '../input';
import { DEFAULT_RATE_LIMITS } from '../rateLimiter';

const ADDRESS_LIMIT = { maxCount: 12, windowMs: 15 * MINUTE_MS };
const server = setUpServer({
  trustProxy: 1,
  rateLimits: {
    ...DEFAULT_RATE_LIMITS,
    codeRequestsPerAddress: ADDRESS_LIMIT,
    codeGuessesPerAddress: ADDRESS_LIMIT,
    inviteGuessesPerAddress: ADDRESS_LIMIT,
  },
});

function postFromAddress(client, address, path, body) {
  return client.request('POST', path, body, { 'x-forwarded-for': address });
}

async function countAdmitted(sendRequest) {
  const responses = await Promise.all(range(15).map(sendRequest));
  return responses.filter(({ status }) => status !== 429).length;
}

test('code requests are limited per email, across addresses', async () => {
  const requestCode = (index) =>
    postFromAddress(server.signedOutClient, `192.0.2.${index}`, '/auth/code', {
      email: 'a@example.com',
    });
  expect(await countAdmitted(requestCode)).toBe(5);
  const response = await requestCode(99);
  expectError(response, 429, 'rate_limited');
  expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
});

test.each(['/auth/code', '/auth/verify', '/invites/accept'])(
  '%s is limited by the address that the proxy appended',
  async (path) => {
    const admittedCount = await countAdmitted(async (index) => {
      const client = await server.createClient();
      return postFromAddress(client, `192.0.2.${index}, 198.51.100.1`, path, {
        email: client.email,
        code: 'ABCD2345',
      });
    });
    expect(admittedCount).toBe(ADDRESS_LIMIT.maxCount);
  },
);

test('invite guesses are limited per user, and then a valid code is refused too', async () => {
  const { owner, babyId } = await createFamily(server);
  const user = await server.createClient();
  const guessCode = (index) =>
    postFromAddress(user, `203.0.113.${index}`, '/invites/accept', { code: 'ABCD2345' });
  expect(await countAdmitted(guessCode)).toBe(10);
  const invite = await owner.request('POST', '/invites', { babyId });
  expect((await user.request('POST', '/invites/accept', invite.body)).status).toBe(429);
});

test.each([
  ['192.0.2.1', '192.0.2.1'],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.1'],
  ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2'],
  ['2001:db8::1', '2001:db8:0:0'],
  ['2001:db8::2:3:4:5:6', '2001:db8:0:2'],
])('%s counts as the address %s', (ip, expected) => {
  expect(getClientAddress({ ip })).toBe(expected);
});
