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

// A sample is what a released app stored. Add one for a new format; never regenerate one.
test('storage in format 1 opens whole', async () => {
  const device = await openSample(format1);
  await device.database.waitForHistory();
  const [baby] = device.database.queryRecords('babies');
  expect(device.listEvents()).toMatchObject([
    { type: 'sleep', note: 'Running' },
    { type: 'diaper', note: 'Unconfirmed' },
    { type: 'feed_bottle', amountMl: 118.294, note: 'Synced, "quoted" 🍼\nsecond line' },
    { type: 'diaper', note: 'Unsent' },
  ]);
  expect(device.listEvents({ running: true })).toHaveLength(1);
  expect(device.database.getRecord('users', format1.userId)).toBeDefined();
  expect(device.database.queryRecords('memberships')).toHaveLength(2);
  expect(device.database.getStatus()).toMatchObject({
    pendingCount: 1,
    rejectedChanges: [{ change: { record: { name: 'Rejected' } }, error: { code: 'forbidden' } }],
    babyAccess: { [baby.id]: 'active' },
    hasCompletedPull: true,
    hasUnreadableChanges: false,
  });
  expect(device.state.session.devicePreferences.getState().values).toEqual({
    selectedBabyId: baby.id,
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
