import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { range } from 'es-toolkit';
import { queryServer } from '../../../../dev/server/database';
import { createTestDatabase } from '../../../../dev/testing/testDatabase';
import { waitUntil } from '../../../../dev/testing/waitUntil';
import { migrateDatabase } from '../../database/migrate';
import {
  createDiaper,
  createFamily,
  expectError,
  purchaseReceipt,
  selectRecords,
  startWaitingPull,
} from '../support/fixtures';
import { setUpProduction } from '../support/production';

const production = setUpProduction();
let server;

beforeAll(async () => {
  server = await production.startInstance();
});

function runAdmin(...commandArguments) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'admin.ts', ...commandArguments],
    {
      cwd: path.join(__dirname, '../..'),
      env: { DATABASE_URL: production.database.url },
    },
  );
}

test('invalid settings stop the start with a message that names them and no value', async () => {
  const error = await production
    .startInstance({ AUTH_SECRET: 'short-secret', SMTP_URL: '', PORT: 'http', TRUST_PROXY: 'true' })
    .catch((reason) => reason);
  expect(error.message).toMatch(
    /code 1: Invalid settings: SMTP_URL: is required; AUTH_SECRET: .*32.*; PORT: .*; TRUST_PROXY: /,
  );
  expect(error.message).not.toContain('short-secret');
});

test('parallel migrations of an empty database apply each migration once', async () => {
  const database = await createTestDatabase();
  try {
    await Promise.all(range(4).map(() => migrateDatabase(database.url)));
    const query = 'select hash from drizzle.__drizzle_migrations order by id';
    expect(await database.query(query)).toEqual(await production.database.query(query));
  } finally {
    await database.drop();
  }
});

test("the fake store's receipts are rejected", async () => {
  const user = await server.createClient();
  expectError(
    await user.request('POST', '/billing/receipt', { receipt: await purchaseReceipt() }),
    400,
    'invalid_receipt',
  );
});

test('grant-premium reaches a waiting pull', async () => {
  const user = await server.createClient();
  const { response } = await startWaitingPull(user);
  await runAdmin('grant-premium', user.email.toUpperCase(), '30');
  expect(selectRecords(await response, 'users')).toMatchObject([{ premium: true }]);
});

test.each([
  ['30', 'No account has the email'],
  ['-1', 'Usage: '],
])('grant-premium for an unknown email and %s days fails', async (dayCount, message) => {
  await expect(runAdmin('grant-premium', 'unknown@example.com', dayCount)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(message),
  });
});

test('a failed query is logged without its parameters', async () => {
  const { owner, babyId } = await createFamily(server);
  const note = 'confidential\n    at note';
  await production.database.query(`alter table records add check (document ->> 'note' is null)`);
  expectError(
    await owner.request('POST', '/sync/push', { changes: [createDiaper(babyId, { note })] }),
    500,
    'internal_error',
  );
  await waitUntil(() => server.getOutput().includes('Request failed'));
  expect(server.getOutput()).toContain('"code":"23514"');
  for (const secret of ['confidential', 'at note', babyId, owner.email, owner.tokens.accessToken]) {
    expect(server.getOutput()).not.toContain(secret);
  }
});

test('requests get a 503 while the database refuses connections, and succeed afterwards', async () => {
  const user = await server.createClient();
  const { url } = production.database;
  const allowConnections = (isAllowed) =>
    queryServer(
      url,
      `alter database ${new URL(url).pathname.slice(1)} allow_connections ${isAllowed}`,
    );
  await allowConnections(false);
  await production.database.dropConnections();
  const responses = [await user.request('GET', '/health'), await user.request('GET', '/sync/pull')];
  await allowConnections(true);
  responses.forEach((response) => expectError(response, 503, 'unavailable'));
  expect((await user.request('GET', '/health')).status).toBe(200);
});

test('SIGTERM answers waiting pulls and exits with code 0', async () => {
  const instance = await production.startInstance();
  const { response } = await startWaitingPull(await instance.createClient());
  expect(await instance.stop()).toBe(0);
  expect((await response).changes).toEqual([]);
});
