import { readFileSync } from 'node:fs';
import path from 'node:path';
import { validateRecord } from '@moonwren/core';
import { startDevServer } from '../../../../dev/server/devServer';
import { createApiClient, createTestClient } from '../../../../dev/testing/testClient';
import { createTestDatabase } from '../../../../dev/testing/testDatabase';
import sample from './fixtures/version1.json';

let database, server;

beforeAll(async () => {
  database = await createTestDatabase();
  await database.query(readFileSync(path.join(__dirname, 'fixtures/version1.sql'), 'utf8'));
  server = await startDevServer({
    databaseUrl: database.url,
    port: 0,
    getNow: () => sample.serverTime,
  });
});

afterAll(async () => {
  await server?.close();
  await database.drop();
});

test('a version 1.0 database keeps its sessions, records, cursors, invites and photos', async () => {
  const { refreshToken, cursor, changes, inviteCode, serverTime } = sample;
  const { body } = await createApiClient(server.url).request('POST', '/auth/refresh', {
    refreshToken,
  });
  const owner = createApiClient(server.url, body.accessToken);
  expect((await owner.pull()).changes).toEqual(changes);
  expect((await owner.pull({ since: cursor })).changes).toEqual([]);
  for (const { collection, record } of changes) {
    expect(validateRecord(collection, record, serverTime)).toEqual({ success: true, record });
  }
  expect(await database.query('select image from photos')).toEqual([
    { image: Buffer.from('image') },
  ]);

  const newcomer = await createTestClient(server.admin, server.url);
  await newcomer.request('POST', '/invites/accept', { code: inviteCode });
  expect((await newcomer.pull()).babyAccess).toMatchObject([{ status: 'active' }]);
});
