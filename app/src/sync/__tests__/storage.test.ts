import { noop, sumBy } from 'es-toolkit';
import { createRecordId } from '@moonwren/core';
import { startTestServer } from '../../../../dev/testing/testServer';
import { waitUntil } from '../../../../dev/testing/waitUntil';
import { injectFaultOnce } from './support/faultProxy';
import {
  createBaby,
  createDiaper,
  createDiapers,
  createSleep,
  expectConvergence,
  getHoursAgo,
  getIds,
  startCaregiverDevice,
  startDevicePair,
} from './support/fixtures';
import { stopDevices, syncDevices } from './support/testDevice';

const WEEK_HOURS = 7 * 24;

let server, phone, tablet, baby;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  ({ phone, tablet, baby } = await startDevicePair(server));
});
afterEach(stopDevices);

/** Syncs one diaper a week for 20 weeks, the latest 3 weeks ago. */
async function createHistory() {
  const events = createDiapers(baby, 20, {
    intervalHours: WEEK_HOURS,
    offsetHours: 3 * WEEK_HOURS,
  });
  await phone.saveEvents(events);
  await syncDevices(phone, tablet);
  return events;
}

function findKeysContaining(device, id) {
  return [...device.storedValues].filter(([, value]) => value.includes(id)).map(([key]) => key);
}

function failWithFullStorage(_key, value) {
  if (value !== undefined) {
    throw new Error('Storage is full');
  }
}

describe('shards', () => {
  test('start-up shows the latest entries and any running timer, however old', async () => {
    const timer = createSleep(baby, { start: getHoursAgo(50 * WEEK_HOURS) });
    await phone.saveEvents([timer]);
    const events = await createHistory();
    await phone.restart();
    expect(phone.database.getStatus().isHistoryLoaded).toBe(false);
    expect(phone.listEvents({ running: true })).toMatchObject([timer]);
    expect(phone.listEvents({ types: ['diaper'], limit: 1 })).toMatchObject([events[0]]);
    expect(phone.listEvents().length).toBeLessThan(10);
    const listener = jest.fn();
    phone.database.subscribe(listener);
    await waitUntil(() => phone.database.getStatus().isHistoryLoaded);
    expect(getIds(phone.listEvents())).toEqual(getIds([...events, timer]));
    expect(listener.mock.calls.length).toBeLessThan(3);
  });

  test('a save writes a bounded number of bytes, even in a crowded week', async () => {
    const note = 'x'.repeat(4000);
    await phone.saveEvents(
      createDiapers(baby, 300, { intervalHours: 0, offsetHours: 0 }).map((event) => ({
        ...event,
        note,
      })),
    );
    await syncDevices(phone);
    phone.beforeWrite = jest.fn();
    await phone.saveEvents([createDiaper(baby)]);
    expect(phone.beforeWrite).toHaveBeenCalledTimes(1);
    await syncDevices(phone);
    expect(sumBy(phone.beforeWrite.mock.calls, ([, value = '']) => value.length)).toBeLessThan(
      200_000,
    );
  });

  test('a record moved out of a week that is not loaded leaves no copy', async () => {
    const { id } = (await createHistory()).at(-1);
    await tablet.editEvent(id, { start: getHoursAgo(1) });
    await syncDevices(tablet);
    await phone.restart();
    const blockedReads = [];
    phone.beforeRead = () => new Promise((resolve) => blockedReads.push(resolve));
    await syncDevices(phone);
    expect(findKeysContaining(phone, id)).toHaveLength(2);
    phone.beforeRead = noop;
    blockedReads.forEach((resumeRead) => resumeRead());
    expect(await expectConvergence(phone, tablet)).toHaveLength(20);
    await syncDevices(phone);
    expect(findKeysContaining(phone, id)).toHaveLength(1);
    expect(findKeysContaining(tablet, id)).toHaveLength(1);
  });

  test("accepts bare tombstones and keeps a newer app's fields, types and collections", async () => {
    const [purged] = await createHistory();
    const version = { updatedAt: getHoursAgo(0), deleted: false };
    const user = phone.database.getRecord('users', phone.userId);
    const diaper = createDiaper(baby, version);
    const bath = createSleep(baby, { ...version, type: 'bath' });
    const vaccination = { id: createRecordId(), babyId: baby.id, ...version };
    const changes = [
      { collection: 'users', record: { ...user, ...version, pumping: { laterField: 1 } } },
      { collection: 'babyEvents', record: { ...diaper, rash: 'mild' } },
      { collection: 'babyEvents', record: bath },
      { collection: 'babyEvents', record: { ...vaccination, id: purged.id, deleted: true } },
      { collection: 'vaccinations', record: vaccination },
    ];
    const page = {
      serverTime: getHoursAgo(0),
      changes,
      cursor: '',
      hasMore: false,
      babyAccess: [],
    };
    injectFaultOnce(phone.proxy, '/sync/pull', { status: 200, body: JSON.stringify(page) });
    await syncDevices(phone);
    phone.setConnected(false);
    await phone.restart();
    await phone.saveEvents([{ ...diaper, note: 'edited' }]);
    await phone.saveRecord('users', { ...user, nightMode: 'on', pumping: {} });
    expect(phone.getEvent(diaper.id)).toMatchObject({ note: 'edited', rash: 'mild' });
    expect(phone.database.getRecord('users', phone.userId).pumping).toEqual({ laterField: 1 });
    expect(phone.getEvent(bath.id)).toBeUndefined();
    expect(phone.getEvent(purged.id)).toBeUndefined();
    expect(findKeysContaining(phone, bath.id)).toHaveLength(1);
    expect(findKeysContaining(phone, vaccination.id)).toHaveLength(1);
  });
});

describe('storage faults', () => {
  test('nothing is lost or doubled when the app stops between any two writes', async () => {
    let writeLimit = 0;
    for (let wasKilled = true; wasKilled; writeLimit++) {
      const timer = createSleep(baby, { start: getHoursAgo(2) });
      const moved = createDiaper(baby, { start: getHoursAgo(30 * WEEK_HOURS) });
      const remote = createDiaper(baby, { start: getHoursAgo(10 * WEEK_HOURS) });
      await phone.saveEvents([timer, moved, remote]);
      await syncDevices(phone, tablet);
      await tablet.editEvent(remote.id, { start: getHoursAgo(20 * WEEK_HOURS) });
      await syncDevices(tablet);

      const action = [
        { ...timer, end: getHoursAgo(1) },
        { ...moved, start: getHoursAgo(5 * WEEK_HOURS) },
        createDiaper(baby),
      ];
      let remainingWriteCount = writeLimit;
      phone.beforeWrite = () => remainingWriteCount-- === 0 && phone.kill();
      const isSaved = await phone.saveEvents(action).then(
        () => true,
        () => false,
      );
      await phone.engine.syncNow();
      wasKilled = remainingWriteCount < 0;
      phone.beforeWrite = noop;

      const expected = isSaved ? action : [timer, moved, undefined];
      phone.setConnected(false);
      await phone.restart();
      await phone.database.waitForHistory();
      expect(action.map(({ id }) => phone.getEvent(id))).toMatchObject(expected);
      phone.setConnected(true);
      await syncDevices(phone, tablet);
      await expectConvergence(phone, tablet);
      expect(action.map(({ id }) => tablet.getEvent(id))).toMatchObject(expected);
      expect(findKeysContaining(phone, moved.id)).toHaveLength(1);
    }
    expect(writeLimit).toBeGreaterThan(8);
  });

  test('full storage fails a save visibly, still sends the outbox, and recovers', async () => {
    phone.setConnected(false);
    await phone.saveEvents([createDiaper(baby)]);
    await tablet.saveEvents([createDiaper(baby)]);
    phone.beforeWrite = failWithFullStorage;
    await expect(phone.saveEvents([createDiaper(baby)])).rejects.toThrow('Storage is full');
    await phone.restart();
    expect(phone.listEvents()).toHaveLength(1);
    phone.setConnected(true);
    await syncDevices(tablet, phone, tablet);
    expect(await expectConvergence(phone, tablet)).toHaveLength(2);
    phone.beforeWrite = noop;
    await syncDevices(phone);
    await phone.restart();
    expect(await expectConvergence(phone)).toHaveLength(2);
  });

  test.each([
    ['is truncated', (key) => phone.storedValues.set(key, '{"records":[{"id"')],
    ['has the wrong shape', (key) => phone.storedValues.set(key, '{"records":[null]}')],
    [
      'fails to read',
      (key) =>
        (phone.beforeRead = (readKey) => readKey === key && Promise.reject(new Error('I/O error'))),
    ],
  ])('a shard that %s is left alone until it is refetched', async (_, corruptShard) => {
    const event = (await createHistory())[10];
    const [key] = findKeysContaining(phone, event.id);
    corruptShard(key);
    const corruptValue = phone.storedValues.get(key);
    await phone.restart();
    await phone.saveEvents([createDiaper(baby, { start: event.start })]);
    await phone.database.waitForHistory();
    await waitUntil(() => phone.listStoredKeys('outbox/').length === 0);
    expect(phone.listEvents()).toHaveLength(20);
    expect(phone.database.getStatus().hasCompletedPull).toBe(false);
    expect(phone.storedValues.get(key)).toBe(corruptValue);
    await syncDevices(phone);
    expect(phone.storedValues.has(key)).toBe(false);
    await phone.restart();
    expect(await expectConvergence(phone)).toHaveLength(21);
    expect(phone.database.getStatus().hasCompletedPull).toBe(true);
  });

  test('an unreadable shard found during a waiting pull is refetched at once', async () => {
    const event = (await createHistory()).at(-1);
    phone.storedValues.set(findKeysContaining(phone, event.id)[0], '');
    await phone.restart();
    phone.state.setForeground(true);
    await waitUntil(() => phone.getEvent(event.id));
    expect(await expectConvergence(phone)).toHaveLength(20);
  });

  test.each(['{"cursor"', '{"cursor":"malformed"}'])(
    'recovers from the sync state %s',
    async (value) => {
      await tablet.saveEvents([createDiaper(baby)]);
      phone.storedValues.set('syncState', value);
      await phone.restart();
      await syncDevices(tablet, phone);
      expect(await expectConvergence(phone)).toHaveLength(1);
    },
  );

  test('an unreadable outbox value is reported, kept, and blocks no other', async () => {
    phone.storedValues.set('outbox/1/0', '[{"collection"');
    await phone.restart();
    await phone.saveEvents([createDiaper(baby)]);
    await syncDevices(phone);
    expect(await expectConvergence(phone)).toHaveLength(1);
    expect(phone.database.getStatus().hasUnreadableChanges).toBe(true);
    expect(phone.storedValues.get('outbox/1/0')).toBe('[{"collection"');
  });
});

describe('a database restored from a backup', () => {
  test('devices resend the entries, edits, deletions and babies that it lacks', async () => {
    const [edited, deleted] = await createHistory();
    const restoreBackup = await server.database.createBackup();
    const twin = createBaby();
    await phone.saveRecord('babies', twin);
    await phone.saveEvents([
      { ...edited, note: 'edited' },
      { ...deleted, deleted: true },
      createDiaper(twin),
    ]);
    await syncDevices(phone, tablet);
    await restoreBackup();
    await tablet.saveEvents([createDiaper(twin), createDiaper(baby)]);
    await phone.restart();
    await syncDevices(tablet, phone, tablet);
    expect(await expectConvergence(phone, tablet)).toHaveLength(22);
    expect(phone.getEvent(edited.id).note).toBe('edited');
    expect(phone.database.queryRecords('memberships')).toHaveLength(2);
  });

  test('a device resends an entry that it pushed after its last pull', async () => {
    const restoreBackup = await server.database.createBackup();
    await phone.saveEvents([createDiaper(baby)]);
    await waitUntil(() => phone.listStoredKeys('outbox/').length === 0);
    await restoreBackup();
    await phone.restart();
    await syncDevices(phone, tablet);
    expect(await expectConvergence(phone, tablet)).toHaveLength(1);
  });

  test('a caregiver whose membership it lacks keeps their entries until invited again', async () => {
    const caregiver = await startCaregiverDevice(server, phone, baby);
    const restoreBackup = await server.database.createBackup();
    const twin = createBaby();
    await phone.saveRecord('babies', twin);
    await syncDevices(phone);
    await server.admin.addCaregiver(twin.id, caregiver.userId);
    await caregiver.saveEvents([createDiaper(twin)]);
    await syncDevices(caregiver);
    await restoreBackup();
    await syncDevices(caregiver, phone, caregiver);
    expect(caregiver.listEvents()).toHaveLength(1);
    await server.admin.addCaregiver(twin.id, caregiver.userId);
    await syncDevices(caregiver, phone);
    expect(await expectConvergence(phone, caregiver)).toHaveLength(1);
  });
});
