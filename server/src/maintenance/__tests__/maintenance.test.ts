import { DAY_MS, toTombstone } from '@moonwren/core';
import { range } from 'es-toolkit';
import {
  addPhoto,
  createDiaper,
  createFamily,
  editChange,
  findTablesContaining,
  listOutcomes,
  selectRecords,
  setUpServer,
} from '../../__tests__/support/fixtures';

const server = setUpServer();

/** Returns a new session, because the access token of `client` has expired by then. */
async function runMaintenanceAfter(dayCount, client) {
  server.advanceClock(dayCount * DAY_MS);
  await Promise.all([server.admin.runMaintenance(), server.admin.runMaintenance()]);
  return server.createClient(client.email);
}

test('a deleted record and its photo are purged after 30 days', async () => {
  const { owner, babyId } = await createFamily(server);
  const keptPhoto = await addPhoto(server, owner, babyId);
  const deletion = editChange(await addPhoto(server, owner, babyId), {
    deleted: true,
    note: 'rash',
  });
  await owner.push([deletion]);
  const beforePurge = await (await runMaintenanceAfter(29, owner)).pull();
  expect(selectRecords(beforePurge, 'babyEvents')).toMatchObject([
    keptPhoto.record,
    deletion.record,
  ]);
  const afterPurge = await (await runMaintenanceAfter(1, owner)).pull();
  expect(selectRecords(afterPurge, 'babyEvents')).toEqual([
    expect.objectContaining(keptPhoto.record),
    toTombstone(deletion.record),
  ]);
  expect(await findTablesContaining(server.database, deletion.record.id)).toEqual(['records']);
  expect(await findTablesContaining(server.database, keptPhoto.record.id)).toEqual([
    'photos',
    'records',
  ]);
});

test('a purge covers more than one batch', async () => {
  const { owner, babyId } = await createFamily(server);
  await server.admin.pushChanges(
    owner.userId,
    range(2100).map(() => createDiaper(babyId, { deleted: true, note: 'batched' })),
  );
  await runMaintenanceAfter(30, owner);
  expect(await findTablesContaining(server.database, 'batched')).toEqual([]);
});

test('a tombstone supersedes a stale version and yields to a later one', async () => {
  const { owner, babyId } = await createFamily(server);
  const diaper = createDiaper(babyId);
  const deletion = editChange(diaper, { deleted: true });
  await owner.push([deletion]);
  const client = await runMaintenanceAfter(30, owner);
  expect(await client.push([diaper, deletion])).toEqual(
    Array(2).fill({
      id: diaper.record.id,
      status: 'superseded',
      record: toTombstone(deletion.record),
    }),
  );
  expect(await client.push([editChange(deletion, { deleted: false })])).toMatchObject([
    { status: 'applied', record: { diaper: 'wet', deleted: false, authorId: owner.userId } },
  ]);
});

test('a deleted baby can be restored whole until it is purged', async () => {
  const { owner, baby, babyId } = await createFamily(server);
  const deletion = editChange(baby, { deleted: true });
  await owner.push([createDiaper(babyId), deletion]);
  expect((await owner.pull()).babyAccess).toEqual([]);
  await (await runMaintenanceAfter(29, owner)).push([editChange(deletion, { deleted: false })]);
  const page = await (await runMaintenanceAfter(29, owner)).pull();
  expect(selectRecords(page, 'babyEvents')).toHaveLength(1);
});

test('a purged baby leaves only its id, which nobody can reuse', async () => {
  const { owner, baby, babyId } = await createFamily(server);
  await addPhoto(server, owner, babyId);
  const { cursor } = await owner.pull();
  const deletion = editChange(baby, { deleted: true });
  await owner.push([deletion]);
  const client = await runMaintenanceAfter(30, owner);
  expect(await findTablesContaining(server.database, babyId)).toEqual(['scopes']);
  expect((await client.pull({ since: cursor })).babyAccess).toEqual([
    { babyId, status: 'removed' },
  ]);
  expect(listOutcomes(await client.push([editChange(deletion, { deleted: false })]))).toEqual([
    'forbidden',
  ]);
});
