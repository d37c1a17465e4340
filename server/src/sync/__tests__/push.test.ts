import { createRecordId, toTombstone } from '@moonwren/core';
import { range } from 'es-toolkit';
import {
  createBaby,
  createChange,
  createDiaper,
  createFamily,
  createSettings,
  editChange,
  expectError,
  getInstant,
  listOutcomes,
  selectRecords,
  setUpServer,
} from '../../__tests__/support/fixtures';
import { COLLECTION_ROWS } from '../../__tests__/support/tables';

const server = setUpServer();

test("the first push of a baby creates its scope and the owner's membership", async () => {
  const owner = await server.createClient();
  const baby = createBaby();
  const babyId = baby.record.id;
  expect(listOutcomes(await owner.push([createDiaper(babyId), baby]))).toEqual([
    'applied',
    'applied',
  ]);
  const page = await owner.pull();
  expect(selectRecords(page, 'babies')).toEqual([{ ...baby.record, ownerId: owner.userId }]);
  expect(selectRecords(page, 'memberships')).toMatchObject([
    { babyId, userId: owner.userId, role: 'owner' },
  ]);
  expect(page.babyAccess).toEqual([{ babyId, status: 'active' }]);
});

test('a repeated push changes nothing, also when the requests overlap', async () => {
  const owner = await server.createClient();
  const baby = createBaby();
  const changes = [baby, createDiaper(baby.record.id)];
  const results = await Promise.all(range(3).map(() => owner.push(changes)));
  expect(listOutcomes(results.flat()).sort()).toEqual([
    'applied',
    'applied',
    ...Array(4).fill('superseded'),
  ]);
  const page = await owner.pull();
  expect(page.changes).toHaveLength(4);
  await owner.push(changes);
  expect(await owner.pull({ since: page.cursor })).toMatchObject({
    changes: [],
    cursor: page.cursor,
  });
});

test('the later updatedAt wins and a tie keeps the stored record', async () => {
  const { owner, babyId } = await createFamily(server);
  const original = createDiaper(babyId, { authorId: owner.userId });
  const edit = editChange(original, { diaper: 'both' });
  const { id } = original.record;
  await owner.push([original]);
  expect(await owner.push([edit])).toEqual([{ id, status: 'applied' }]);
  expect(await owner.push([original, editChange(original, { diaper: 'soiled' })])).toEqual(
    Array(2).fill({ id, status: 'superseded', record: edit.record }),
  );
});

test('each change is judged alone, and results keep their order', async () => {
  const { owner, babyId } = await createFamily(server);
  const cases = [
    [null, 'invalid_record'],
    [{ collection: 'babyEvents' }, 'invalid_record'],
    [createChange('constructor', {}), 'unknown_collection'],
    [createDiaper(babyId), 'applied'],
    [createDiaper(babyId, { type: 'feed_bottle', amountMl: 450 }), 'invalid_record'],
    [createDiaper(babyId, { end: getInstant(-6) }), 'invalid_record'],
    [createDiaper(babyId, { note: 'x'.repeat(4001) }), 'invalid_record'],
    [createDiaper(babyId, { note: 'a\0b' }), 'invalid_record'],
    [createDiaper(babyId, { note: '\ud800' }), 'invalid_record'],
    [createDiaper(babyId, { extra: range(5000) }), 'invalid_record'],
    [createSettings(owner.userId), 'applied'],
    [createDiaper(babyId, { start: getInstant(20) }), 'time_in_future'],
    [createDiaper(babyId, { start: getInstant(20), diaper: 'dry' }), 'invalid_record'],
    [createDiaper(babyId, { updatedAt: getInstant(20) }), 'clock_skew'],
    [createDiaper(babyId, { start: getInstant(20), updatedAt: getInstant(20) }), 'clock_skew'],
    [createDiaper(createRecordId()), 'forbidden'],
    [createDiaper(babyId, { start: getInstant(9), updatedAt: getInstant(9) }), 'applied'],
  ];
  const results = await owner.push(cases.map(([change]) => change));
  expect(listOutcomes(results)).toEqual(cases.map(([, outcome]) => outcome));
  expect(results.map(({ id }) => id)).toEqual(cases.map(([change]) => change?.record?.id ?? ''));
  expect(selectRecords(await owner.pull(), 'babyEvents')).toHaveLength(2);
});

test('text and unrounded quantities are stored unchanged, and instants in UTC', async () => {
  const { owner, babyId } = await createFamily(server);
  const fields = { amountMl: 118.29411825, note: `Łucja 👶, "quoted" \\u0000 '); --\n<b>$1</b>` };
  await owner.push([
    createDiaper(babyId, { type: 'feed_bottle', start: '2025-06-01T02:00:00+02:00', ...fields }),
  ]);
  expect(selectRecords(await owner.pull(), 'babyEvents')).toMatchObject([
    { ...fields, start: '2025-06-01T00:00:00.000Z' },
  ]);
});

test('a push cannot set or change the fields that the server owns', async () => {
  const { owner, caregiver, baby, babyId } = await createFamily(server);
  const diaper = createDiaper(babyId, { authorId: owner.userId });
  const settings = createSettings(caregiver.userId, {
    premium: true,
    email: 'other@example.com',
    createdAt: getInstant(-999),
    mode: 'baby',
  });
  const [diaperResult, settingsResult] = await caregiver.push([diaper, settings]);
  expect(diaperResult.record.authorId).toBe(caregiver.userId);
  expect(settingsResult.record).toMatchObject({
    premium: false,
    email: caregiver.email,
    mode: 'baby',
  });
  expect(settingsResult.record.createdAt).not.toBe(settings.record.createdAt);
  const results = await owner.push([
    editChange(diaper, {}),
    editChange(baby, { ownerId: caregiver.userId }),
  ]);
  expect(results).toMatchObject([
    { record: { authorId: caregiver.userId } },
    { record: { ownerId: owner.userId } },
  ]);
});

test('the users record cannot be deleted', async () => {
  const user = await server.createClient();
  expect(listOutcomes(await user.push([createSettings(user.userId, { deleted: true })]))).toEqual([
    'forbidden',
  ]);
});

test('a baby cannot take the id of an account', async () => {
  const { owner, caregiver } = await createFamily(server);
  const changes = [owner, caregiver].flatMap(({ userId }) => [
    createBaby({ id: userId }),
    createDiaper(userId),
  ]);
  expect(listOutcomes(await caregiver.push(changes))).toEqual(Array(4).fill('forbidden'));
});

test('a record stays with its first baby, also when two pushes race', async () => {
  const owner = await server.createClient();
  const twins = [createBaby(), createBaby()];
  await owner.push(twins);
  for (const id of range(5).map(() => createRecordId())) {
    const results = await Promise.all(
      twins.map(({ record }) => owner.push([createDiaper(record.id, { id })])),
    );
    expect(listOutcomes(results.flat()).sort()).toEqual(['applied', 'forbidden']);
  }
});

test('a bare tombstone is stored as such, or soft-deletes the stored record', async () => {
  const { owner, babyId } = await createFamily(server);
  const diaper = createDiaper(babyId);
  await owner.push([diaper]);
  const tombstones = [editChange(diaper, {}), createDiaper(babyId)].map(({ record }) =>
    toTombstone(record),
  );
  await owner.push(tombstones.map((record) => ({ collection: 'babyEvents', record })));
  expect(selectRecords(await owner.pull(), 'babyEvents')).toEqual([
    { ...diaper.record, ...tombstones[0], authorId: owner.userId },
    tombstones[1],
  ]);
});

test('a request past a limit gets an error that names the limit', async () => {
  const { owner, babyId } = await createFamily(server);
  const changes = range(501).map(() => createDiaper(babyId));
  const countResponse = await owner.request('POST', '/sync/push', { changes });
  expectError(countResponse, 413, 'payload_too_large');
  expect(countResponse.body.error.message).toContain('500');
  const sizeResponse = await owner.request('POST', '/sync/push', {
    changes: ['x'.repeat(2 ** 21)],
  });
  expectError(sizeResponse, 413, 'payload_too_large');
  expect(sizeResponse.body.error.message).toContain('2097152');
  expect(listOutcomes(await owner.push(changes.slice(1)))).toEqual(Array(500).fill('applied'));
});

test('an account holds 50 babies, and its cursor still fits in a URL', async () => {
  const owner = await server.createClient();
  expect(listOutcomes(await owner.push(range(51).map(() => createBaby())))).toEqual([
    ...Array(50).fill('applied'),
    'forbidden',
  ]);
  const { cursor } = await owner.pull();
  expect(cursor.length).toBeLessThan(6000);
  expect((await owner.pull({ since: cursor })).babyAccess).toHaveLength(50);
});

test.each(COLLECTION_ROWS.filter(({ policy }) => policy !== 'server'))(
  'resending either version of an edited $collection record changes nothing',
  async ({ collection, getFields }) => {
    const family = await createFamily(server);
    const original = createChange(collection, getFields(family));
    const changes = [original, editChange(original, {})];
    await family.owner.push(changes);
    expect(listOutcomes(await family.owner.push(changes))).toEqual(['superseded', 'superseded']);
  },
);
