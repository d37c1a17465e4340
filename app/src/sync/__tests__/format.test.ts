import { COLLECTION_NAMES, getCollection } from '@moonwren/core';
import format1 from './samples/format1.json';
import { startOfflineDevice, stopDevices } from './support/testDevice';

afterEach(stopDevices);

async function openSample({ userId, values }) {
  const device = await startOfflineDevice({ userId });
  Object.entries(values).forEach(([key, value]) =>
    device.storedValues.set(key, JSON.stringify(value)),
  );
  await device.restart();
  return device;
}

/** Returns the `[key, value]` pairs under `prefix`, with `prefix` removed from each key. */
function listSampleEntries({ values }, prefix) {
  return Object.entries(values)
    .filter(([key]) => key.startsWith(prefix))
    .map(([key, value]) => [key.slice(prefix.length), value]);
}

/** Of two changes to one record, the later in `changes` is kept. */
function indexRecords(changes) {
  return Object.fromEntries(
    changes.map(({ collection, record }) => [`${collection}/${record.id}`, record]),
  );
}

// A sample is what a released app stored. Add one for a new format; never regenerate one.
describe('storage in format 1', () => {
  test('keeps every field of every record, with unsent changes over the stored versions', async () => {
    const { database } = await openSample(format1);
    await database.waitForHistory();
    const expectedChanges = [
      ...listSampleEntries(format1, 'shard/').flatMap(([key, { records }]) =>
        records.map((record) => ({ collection: key.split('/')[1], record })),
      ),
      ...listSampleEntries(format1, 'outbox/').flatMap(([, changes]) => changes),
    ].filter(({ record }) => !record.deleted);
    const openedChanges = COLLECTION_NAMES.flatMap((collection) =>
      database.queryRecords(collection).map((record) => ({ collection, record })),
    );
    expect(new Set(openedChanges.map(({ collection }) => collection)).size).toBe(15);
    expect(indexRecords(openedChanges)).toEqual(indexRecords(expectedChanges));
    for (const { collection, record } of openedChanges) {
      expect(getCollection(collection).schema.parse(record)).toEqual(record);
    }
  });

  test('keeps its running timer, sync state and preferences', async () => {
    const device = await openSample(format1);
    expect(device.listEvents({ running: true })).toMatchObject([{ note: 'Running' }]);
    expect(device.database.getStatus()).toMatchObject({
      pendingCount: 1,
      rejectedChanges: [{ change: { record: { name: 'Rejected' } }, error: { code: 'forbidden' } }],
      babyAccess: format1.values.syncState.babyAccess,
      removedBabies: [{ name: 'Robin' }],
      hasCompletedPull: true,
      hasUnreadableChanges: false,
    });
    expect(device.state.session.devicePreferences.getState().values).toEqual(
      Object.fromEntries(listSampleEntries(format1, 'preference/')),
    );
  });
});

test('storage in a later format is refused and left unchanged', async () => {
  const values = { ...format1.values, formatVersion: 2 };
  const device = await openSample({ ...format1, values });
  expect(device.state.status).toBe('failed');
  expect([...device.storedValues.values()].map((text) => JSON.parse(text))).toEqual(
    Object.values(values),
  );
});
