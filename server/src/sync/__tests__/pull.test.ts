import { DAY_MS, MINUTE_MS } from '@moonwren/core';
import { range } from 'es-toolkit';
import {
  createBaby,
  createDiaper,
  createFamily,
  editChange,
  expectError,
  getInstant,
  listOutcomes,
  selectRecords,
  setUpServer,
  startWaitingPull,
} from '../../__tests__/support/fixtures';

// Below the 25 s wait, so that a pull which is not woken fails its test.
jest.setTimeout(20_000);

const server = setUpServer();
const listIds = (changes) => changes.map(({ record }) => record.id);
const requestPull = (client, since) => client.request('GET', `/sync/pull?since=${since}`);

describe('paging', () => {
  test('a page holds 2,000 changes across scopes, and an edit between pages is not missed', async () => {
    const owner = await server.createClient();
    const twins = [createBaby(), createBaby()];
    const diapers = twins.flatMap(({ record }) => range(1100).map(() => createDiaper(record.id)));
    await server.admin.pushChanges(owner.userId, [...twins, ...diapers]);
    const first = await owner.pull();
    expect([first.changes.length, first.hasMore]).toEqual([2000, true]);
    await owner.push([editChange(first.changes[10], { note: 'edited' })]);
    const second = await owner.pull({ since: first.cursor });
    expect([second.changes.length, second.hasMore]).toEqual([206, false]);
    expect(new Set(listIds([...first.changes, ...second.changes])).size).toBe(2205);
    expect(listIds(second.changes)).toContain(first.changes[10].record.id);
  });

  test('a page of large records ends at 10 MB across scopes', async () => {
    const owner = await server.createClient();
    const triplets = range(3).map(() => createBaby());
    const note = '語'.repeat(4000);
    const diapers = triplets.flatMap(({ record }) =>
      range(500).map(() => createDiaper(record.id, { note })),
    );
    await server.admin.pushChanges(owner.userId, [...triplets, ...diapers]);
    const first = await owner.pull();
    expect(Buffer.byteLength(JSON.stringify(first.changes)) / 2 ** 20).toBeCloseTo(10, 1);
    const second = await owner.pull({ since: first.cursor });
    expect([first.hasMore, second.hasMore]).toEqual([true, false]);
    const events = [...first.changes, ...second.changes].filter(({ record }) => record.note);
    expect(listIds(events).sort()).toEqual(listIds(diapers).sort());
  });

  test('a reader that follows parallel writers gets each change once', async () => {
    const { owner, caregiver, babyId } = await createFamily(server);
    let { cursor } = await caregiver.pull();
    const diapers = range(60).map(() => createDiaper(babyId, { updatedAt: getInstant(-60) }));
    const pushes = Promise.all(diapers.map((diaper) => owner.push([diaper])));
    const receivedIds = [];
    while (receivedIds.length < diapers.length) {
      const page = await caregiver.pull({ since: cursor, wait: 25 });
      receivedIds.push(...listIds(page.changes));
      cursor = page.cursor;
    }
    await pushes;
    expect(receivedIds.sort()).toEqual(listIds(diapers).sort());
  });

  test('an instant selects by the time of receipt, not by updatedAt', async () => {
    const { owner, babyId } = await createFamily(server);
    await owner.push([createDiaper(babyId, { updatedAt: getInstant(5) })]);
    server.advanceClock(MINUTE_MS);
    const since = server.getNow();
    const offlineEntry = createDiaper(babyId, { updatedAt: getInstant(-60) });
    await owner.push([offlineEntry]);
    const page = await owner.pull({ since });
    expect(listIds(page.changes)).toEqual([offlineEntry.record.id]);
    expect((await owner.pull({ since: page.cursor })).changes).toEqual([]);
  });

  test.each(['abc', 'e30', '2026-13-01T00:00:00Z', '&wait=x', '&wait=-1', 'a&since=b'])(
    'since=%s is a 400',
    async (since) => {
      expectError(await requestPull(await server.createClient(), since), 400, 'invalid_request');
    },
  );
});

describe('a waiting pull', () => {
  test('ends empty after its wait', async () => {
    const user = await server.createClient();
    const { cursor } = await user.pull();
    expect(await user.pull({ since: cursor, wait: 0.1 })).toMatchObject({
      changes: [],
      cursor,
      hasMore: false,
    });
  });

  test('accepts a wait above the limit', async () => {
    const user = await server.createClient();
    expect((await user.pull({ wait: 60 })).changes).toHaveLength(1);
  });

  test('holds no database connection', async () => {
    const { owner, caregiver, babyId } = await createFamily(server);
    const pulls = await Promise.all(range(40).map(() => startWaitingPull(caregiver)));
    await owner.push([createDiaper(babyId)]);
    for (const { response } of pulls) {
      expect((await response).changes).toHaveLength(1);
    }
  });

  test('answers when the user joins a baby', async () => {
    const { babyId } = await createFamily(server);
    const newcomer = await server.createClient();
    const { response } = await startWaitingPull(newcomer);
    await server.admin.addCaregiver(babyId, newcomer.userId);
    expect((await response).babyAccess).toEqual([{ babyId, status: 'active' }]);
  });

  test.each([
    [
      'the membership ends',
      ({ owner, membershipId }) => owner.request('DELETE', `/members/${membershipId}`),
    ],
    ['the baby is deleted', ({ owner, baby }) => owner.push([editChange(baby, { deleted: true })])],
    ["the owner's account is deleted", ({ owner }) => owner.request('DELETE', '/account')],
  ])('reports removed once when %s', async (_name, removeAccess) => {
    const family = await createFamily(server);
    const { response } = await startWaitingPull(family.caregiver);
    await removeAccess(family);
    const page = await response;
    expect(page).toMatchObject({
      changes: [],
      babyAccess: [{ babyId: family.babyId, status: 'removed' }],
    });
    expect((await family.caregiver.pull({ since: page.cursor })).babyAccess).toEqual([]);
  });

  test('answers when the entitlement expires by time alone', async () => {
    const { owner, caregiver, babyId } = await createFamily(server);
    const { cursor } = await caregiver.pull();
    await server.admin.grantPremium(owner.userId, 500 / DAY_MS);
    expect((await caregiver.pull({ since: cursor, wait: 25 })).babyAccess).toEqual([
      { babyId, status: 'paused' },
    ]);
    const ownerPage = await owner.pull();
    expect(selectRecords(ownerPage, 'users')).toMatchObject([{ premium: false }]);
    expect(selectRecords(ownerPage, 'entitlements')).toMatchObject([{ active: false }]);
    expect(ownerPage.babyAccess).toEqual([{ babyId, status: 'active' }]);
  });
});

test('paused sharing syncs nothing and drops nothing', async () => {
  const { owner, caregiver, babyId } = await createFamily(server);
  const { cursor } = await caregiver.pull();
  await server.admin.grantPremium(owner.userId, 0);
  const [ownerEntry, caregiverEntry] = [createDiaper(babyId), createDiaper(babyId)];
  await owner.push([ownerEntry]);
  expect(listOutcomes(await caregiver.push([caregiverEntry]))).toEqual(['sharing_paused']);
  const { response } = await startWaitingPull(caregiver, cursor);
  await server.admin.grantPremium(owner.userId, 30);
  expect(await response).toMatchObject({
    changes: [ownerEntry],
    babyAccess: [{ status: 'active' }],
  });
  expect(listOutcomes(await caregiver.push([caregiverEntry]))).toEqual(['applied']);
});

test("another user's cursor reveals none of their records", async () => {
  const { owner, babyId } = await createFamily(server);
  const { cursor } = await owner.pull();
  await owner.push([createDiaper(babyId)]);
  const stranger = await server.createClient();
  expect(listIds((await stranger.pull({ since: cursor })).changes)).toEqual([stranger.userId]);
});
