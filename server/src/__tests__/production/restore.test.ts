import {
  createBaby,
  createDiaper,
  createFamily,
  editChange,
  expectError,
  getInstant,
  selectRecords,
} from '../support/fixtures';
import { setUpProduction } from '../support/production';

const production = setUpProduction();
let server;

beforeAll(async () => {
  server = await production.startInstance();
});

async function expectResyncRequired(client, cursor) {
  expectError(await client.request('GET', `/sync/pull?since=${cursor}`), 409, 'resync_required');
}

test('a cursor from the lost history is refused, also once its sequence numbers are reused', async () => {
  const { owner, caregiver, babyId } = await createFamily(server);
  const olderPage = await caregiver.pull();
  const restoreBackup = await production.database.createBackup();
  const lostEntries = [createDiaper(babyId), createDiaper(babyId)];
  await owner.push(lostEntries);
  const { cursor, changes } = await owner.pull();
  await restoreBackup();

  const repeatedEntry = createDiaper(babyId);
  for (const minute of [0, 1, 2, 3]) {
    await expectResyncRequired(owner, cursor);
    await caregiver.push([editChange(repeatedEntry, { updatedAt: getInstant(minute) })]);
  }
  await owner.push(changes);
  await expectResyncRequired(owner, cursor);

  const expectedEvents = [repeatedEntry, ...lostEntries].map(({ record }) => ({ id: record.id }));
  expect(selectRecords(await owner.pull(), 'babyEvents')).toMatchObject(expectedEvents);
  expect(
    selectRecords(await caregiver.pull({ since: olderPage.cursor }), 'babyEvents'),
  ).toMatchObject(expectedEvents);
});

test('a baby or a membership that the backup lacks is not reported as removed', async () => {
  const { owner, babyId } = await createFamily(server);
  const newcomer = await server.createClient();
  const restoreBackup = await production.database.createBackup();
  await server.admin.addCaregiver(babyId, newcomer.userId);
  const newcomerPage = await newcomer.pull();
  await restoreBackup();
  await expectResyncRequired(newcomer, newcomerPage.cursor);

  await owner.push([createBaby()]);
  const { cursor, changes } = await owner.pull();
  await restoreBackup();
  await expectResyncRequired(owner, cursor);
  await owner.push(changes);
  expect(selectRecords(await owner.pull(), 'babies')).toHaveLength(2);
});
