import { createRecordId, DAY_MS, MINUTE_MS } from '@moonwren/core';
import { range } from 'es-toolkit';
import { createApiClient } from '../../../../dev/testing/testClient';
import { createFamily, expectError, setUpServer } from '../../__tests__/support/fixtures';

const server = setUpServer();

const postJson = (path, body) => server.signedOutClient.request('POST', path, body);
const verifyCode = (email, code) => postJson('/auth/verify', { email, code });
const refreshTokens = ({ refreshToken }) => postJson('/auth/refresh', { refreshToken });
const pullWithTokens = ({ accessToken }) =>
  createApiClient(server.url, accessToken).request('GET', '/sync/pull');
const getIncorrectCode = (code) => (code === '000000' ? '000001' : '000000');

async function requestCode(email) {
  expect((await postJson('/auth/code', { email })).status).toBe(204);
  return server.mailbox.getLatestCode(email);
}

describe('sign-in codes', () => {
  test('create one account per normalized email, with default settings', async () => {
    const first = await verifyCode('new@example.com', await requestCode('  New@Example.com '));
    expect(first.body.user).toEqual({
      id: expect.any(String),
      email: 'new@example.com',
      createdAt: expect.any(String),
      premium: false,
      units: 'metric',
      nightMode: 'auto',
      updatedAt: '1970-01-01T00:00:00.000Z',
      deleted: false,
    });
    expect((await pullWithTokens(first.body)).body.changes).toEqual([
      { collection: 'users', record: first.body.user },
    ]);
    const second = await verifyCode('NEW@example.com', await requestCode('new@example.com'));
    expect(second.body.user).toEqual(first.body.user);
  });

  test('give a new account its previousUserId only if no user or baby has that id', async () => {
    const { owner, babyId } = await createFamily(server);
    const unusedId = createRecordId();
    const signInWithId = async (previousUserId, email = `${createRecordId()}@example.com`) => {
      const code = await requestCode(email);
      return (await postJson('/auth/verify', { email, code, previousUserId })).body.user.id;
    };
    expect(await signInWithId(owner.userId)).not.toBe(owner.userId);
    expect(await signInWithId(babyId)).not.toBe(babyId);
    expect(await signInWithId(unusedId, owner.email)).toBe(owner.userId);
    expect(await signInWithId(unusedId)).toBe(unusedId);
  });

  test('work once, also when submitted in parallel', async () => {
    const code = await requestCode('once@example.com');
    const responses = await Promise.all(range(4).map(() => verifyCode('once@example.com', code)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401, 401]);
  });

  test('work only for their email', async () => {
    expectError(
      await verifyCode('second@example.com', await requestCode('first@example.com')),
      401,
      'invalid_code',
    );
  });

  test.each([
    [9, 200],
    [10, 401],
  ])('after %i minutes get %i', async (minutes, status) => {
    const code = await requestCode('expiry@example.com');
    server.advanceClock(minutes * MINUTE_MS);
    expect((await verifyCode('expiry@example.com', code)).status).toBe(status);
  });

  test.each([
    [4, 200],
    [5, 401],
    [40, 401],
  ])('after %i parallel incorrect guesses get %i', async (guessCount, status) => {
    const email = `guesses${guessCount}@example.com`;
    const code = await requestCode(email);
    await Promise.all(range(guessCount).map(() => verifyCode(email, getIncorrectCode(code))));
    expect((await verifyCode(email, code)).status).toBe(status);
    expect(
      await server.database.query('select 1 from sign_in_codes where attempt_count > 5'),
    ).toEqual([]);
  });

  test('are stored hashed, as are tokens', async () => {
    const code = await requestCode('hashed@example.com');
    const { tokens } = await server.createClient();
    const rows = [
      await server.database.query('table sign_in_codes'),
      await server.database.query('table token_pairs'),
    ];
    for (const secret of [code, 'hashed@example.com', tokens.accessToken, tokens.refreshToken]) {
      expect(JSON.stringify(rows)).not.toContain(secret);
    }
  });
});

describe('tokens', () => {
  test('an access token expires after 15 minutes, and a refresh replaces it', async () => {
    const { tokens } = await server.createClient();
    server.advanceClock(14 * MINUTE_MS);
    expect((await pullWithTokens(tokens)).status).toBe(200);
    server.advanceClock(MINUTE_MS);
    expectError(await pullWithTokens(tokens), 401, 'unauthorized');
    expect((await pullWithTokens((await refreshTokens(tokens)).body)).status).toBe(200);
  });

  test('a refresh token stays valid until a successor is used', async () => {
    const { tokens } = await server.createClient();
    const lostResponse = await refreshTokens(tokens);
    const retryResponse = await refreshTokens(tokens);
    expect((await refreshTokens(retryResponse.body)).status).toBe(200);
    expectError(await refreshTokens(tokens), 401, 'invalid_refresh_token');
    expectError(await refreshTokens(lostResponse.body), 401, 'invalid_refresh_token');
  });

  test('the two kinds of token are not interchangeable', async () => {
    const { tokens } = await server.createClient();
    expect((await refreshTokens({ refreshToken: tokens.accessToken })).status).toBe(401);
    expect((await pullWithTokens({ accessToken: tokens.refreshToken })).status).toBe(401);
  });

  test('a session expires 180 days after its last refresh', async () => {
    const { tokens } = await server.createClient();
    server.advanceClock(179 * DAY_MS);
    const second = await refreshTokens(tokens);
    server.advanceClock(179 * DAY_MS);
    const third = await refreshTokens(second.body);
    expect(third.status).toBe(200);
    server.advanceClock(180 * DAY_MS);
    expect((await refreshTokens(third.body)).status).toBe(401);
  });

  test('logout ends that session only', async () => {
    const phone = await server.createClient();
    const tablet = await server.createClient(phone.email);
    const successor = await refreshTokens(phone.tokens);
    expect((await postJson('/auth/logout', phone.tokens)).status).toBe(204);
    expect((await postJson('/auth/logout', phone.tokens)).status).toBe(204);
    expect((await pullWithTokens(successor.body)).status).toBe(401);
    expect((await refreshTokens(successor.body)).status).toBe(401);
    expect((await pullWithTokens(tablet.tokens)).status).toBe(200);
  });
});
