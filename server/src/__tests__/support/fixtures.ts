import { createRecordId, MINUTE_MS, toInstant } from '@moonwren/core';
import { delay } from 'es-toolkit';
import { createFakeBilling } from '../../../../dev/billing.fake';
import { createMemoryStorage } from '../../../../dev/standIns/memoryStorage';
import { createApiClient } from '../../../../dev/testing/testClient';
import { startTestServer } from '../../../../dev/testing/testServer';

const START_MS = Date.now();

/** Returns a fixed instant relative to the start of the test file. */
export function getInstant(offsetMinutes = 0) {
  return toInstant(START_MS + offsetMinutes * MINUTE_MS);
}

export function createChange(collection, fields) {
  return {
    collection,
    record: { id: createRecordId(), updatedAt: getInstant(), deleted: false, ...fields },
  };
}

export function editChange({ collection, record }, fields) {
  return {
    collection,
    record: { ...record, updatedAt: toInstant(Date.parse(record.updatedAt) + 1000), ...fields },
  };
}

export function createBaby(fields = {}) {
  return createChange('babies', {
    name: 'Wren',
    birthDate: '2025-01-01',
    sex: 'female',
    ...fields,
  });
}

export function createDiaper(babyId, fields = {}) {
  return createChange('babyEvents', {
    babyId,
    type: 'diaper',
    diaper: 'wet',
    start: getInstant(-5),
    ...fields,
  });
}

export function createSleep(babyId, fields = {}) {
  return createChange('babyEvents', { babyId, type: 'sleep', start: getInstant(-60), ...fields });
}

export function createSettings(userId, fields = {}) {
  return createChange('users', { id: userId, units: 'metric', nightMode: 'auto', ...fields });
}

export function selectRecords({ changes }, collection) {
  return changes.filter((change) => change.collection === collection).map(({ record }) => record);
}

/** Returns each result's rejection code, or else its status. */
export function listOutcomes(results) {
  return results.map(({ status, error }) => error?.code ?? status);
}

export function expectError(response, status, code) {
  expect({ status: response.status, body: response.body }).toEqual({
    status,
    body: { error: { code, message: expect.any(String) } },
  });
}

/** Runs a server for the test file. `advanceClock` moves its clock until the end of the test. */
export function setUpServer(overrides = {}) {
  let clockOffsetMs = 0;
  const getNow = () => toInstant(Date.now() + clockOffsetMs);
  const server = { getNow, advanceClock: (durationMs) => (clockOffsetMs += durationMs) };
  beforeAll(async () => {
    Object.assign(server, await startTestServer({ getNow, ...overrides }));
    server.signedOutClient = createApiClient(server.url);
  });
  afterEach(() => {
    clockOffsetMs = 0;
  });
  afterAll(() => server.close());
  return server;
}

/** Creates a premium owner, their baby and a caregiver. */
export async function createFamily(server) {
  const [owner, caregiver] = await Promise.all([server.createClient(), server.createClient()]);
  const baby = createBaby();
  const babyId = baby.record.id;
  await owner.push([baby]);
  await server.admin.grantPremium(owner.userId, 365);
  await server.admin.addCaregiver(babyId, caregiver.userId);
  const memberships = selectRecords(await owner.pull(), 'memberships');
  const membershipId = memberships.find(({ role }) => role === 'caregiver').id;
  return { server, owner, caregiver, baby, babyId, membershipId };
}

/** Pulls to the end, then starts a long poll and checks that the server holds it. */
export async function startWaitingPull(client, since = undefined) {
  const { cursor } = await client.pullAll(since);
  const response = client.pull({ since: cursor, wait: 25 });
  expect(await Promise.race([response, delay(150)])).toBeUndefined();
  return { response };
}

/** Returns the names of the tables in which some row contains `text`. */
export async function findTablesContaining(database, text) {
  const tables = await database.query(
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  const queries = tables.map(
    ({ tablename }) =>
      `select '${tablename}' as name from ${tablename} item where strpos(item::text, $1) > 0`,
  );
  const rows = await database.query(`${queries.join(' union ')} order by name`, [text]);
  return rows.map(({ name }) => name);
}

/** Pushes a photo event and stores a row of bytes for it. */
export async function addPhoto(server, client, babyId) {
  const photo = createChange('babyEvents', { babyId, type: 'photo', start: getInstant() });
  await client.push([photo]);
  await server.database.query(
    `insert into photos (baby_id, event_id, image, thumbnail) values ($1, $2, 'image', 'thumbnail')`,
    [babyId, photo.record.id],
  );
  return photo;
}

export async function purchaseReceipt() {
  const { receipt } = await createFakeBilling({ storage: createMemoryStorage() }).purchase(
    'monthly',
  );
  return receipt;
}
