import { readFileSync } from 'node:fs';
import path from 'node:path';
import { isTombstone, toLocalDate, validateRecord } from '@moonwren/core';
import sharp from 'sharp';
import { startDevServer } from '../../../../dev/server/devServer';
import { createApiClient, createTestClient } from '../../../../dev/testing/testClient';
import { createTestDatabase } from '../../../../dev/testing/testDatabase';
import sample from './fixtures/version1.json';

const { refreshToken, cursor, changes, inviteCode, receipt, patternSummary, serverTime } = sample;

let database, server, owner;

beforeAll(async () => {
  database = await createTestDatabase();
  await database.query(readFileSync(path.join(__dirname, 'fixtures/version1.sql'), 'utf8'));
  server = await startDevServer({
    databaseUrl: database.url,
    port: 0,
    getNow: () => serverTime,
    languageModel: { generateReply: () => Promise.reject(new Error('Unexpected model request')) },
  });
  const { body } = await createApiClient(server.url).request('POST', '/auth/refresh', {
    refreshToken,
  });
  owner = createApiClient(server.url, body.accessToken);
});

afterAll(async () => {
  await server?.close();
  await database.drop();
});

describe('a version 1.0 database', () => {
  test('keeps every field of every record, and its cursors', async () => {
    expect((await owner.pull()).changes).toEqual(changes);
    expect((await owner.pull({ since: cursor })).changes).toEqual([]);
    for (const { collection, record } of changes.filter((change) => !isTombstone(change.record))) {
      expect(validateRecord(collection, record, serverTime)).toEqual({ success: true, record });
    }
  });

  test.each(['image', 'thumbnail'])("keeps a photo's %s", async (variant) => {
    const { photoUri } = changes.find(({ record }) => record.type === 'photo').record;
    const { body } = await owner.request('GET', `${photoUri}?variant=${variant}`);
    expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg', width: 4, height: 3 });
  });

  test('keeps its pattern summaries', async () => {
    const { body } = await owner.request('POST', '/ai/patterns', { date: toLocalDate(serverTime) });
    expect(body).toEqual(patternSummary);
  });

  test('keeps its invites and purchases', async () => {
    const newcomer = await createTestClient(server.admin, server.url);
    await newcomer.request('POST', '/invites/accept', { code: inviteCode });
    expect((await newcomer.pull()).babyAccess).toMatchObject([{ status: 'active' }]);
    const { body } = await newcomer.request('POST', '/billing/receipt', { receipt });
    expect(body.error.code).toBe('receipt_in_use');
  });
});
