import { range, sortBy } from 'es-toolkit';
import { createRecordId, HOUR_MS, toInstant } from '@moonwren/core';
import { startDevice, syncDevices } from './testDevice';

export function getHoursAgo(hourCount) {
  return toInstant(Date.now() - hourCount * HOUR_MS);
}

export function createBaby(fields) {
  return { id: createRecordId(), name: 'Łucja', birthDate: '2024-01-01', sex: 'female', ...fields };
}

export function createSleep(baby, fields) {
  return { id: createRecordId(), babyId: baby.id, type: 'sleep', start: getHoursAgo(0), ...fields };
}

export function createDiaper(baby, fields) {
  return createSleep(baby, { type: 'diaper', diaper: 'wet', ...fields });
}

/** Newest first, `intervalHours` apart, the first `offsetHours` ago. */
export function createDiapers(baby, count, { intervalHours = 1, offsetHours = 1 } = {}) {
  return range(count).map((index) =>
    createDiaper(baby, { start: getHoursAgo(offsetHours + index * intervalHours) }),
  );
}

export function getIds(records) {
  return records.map(({ id }) => id);
}

/** Starts two synced devices of one account that has a baby. */
export async function startDevicePair(server) {
  const phone = await startDevice(server);
  const tablet = await startDevice(server, { email: phone.email });
  const baby = createBaby();
  await phone.saveRecord('babies', baby);
  await syncDevices(phone, tablet);
  return { phone, tablet, baby };
}

/** Starts a synced device of a new account that cares for `owner`'s baby. */
export async function startCaregiverDevice(server, owner, baby) {
  const caregiver = await startDevice(server);
  await server.admin.grantPremium(owner.userId, 30);
  await server.admin.addCaregiver(baby.id, caregiver.userId);
  await syncDevices(owner, caregiver);
  return caregiver;
}

/** Returns the events that the server holds for `device`'s account, by id, without deleted ones. */
export async function fetchServerEvents({ server, email }) {
  const { changes } = await (await server.createClient(email)).pullAll();
  const events = changes.filter(
    ({ collection, record }) => collection === 'babyEvents' && !record.deleted,
  );
  return sortBy(
    events.map(({ record }) => record),
    ['id'],
  );
}

/** Asserts that each device shows exactly the server's events and has nothing unsent. */
export async function expectConvergence(...devices) {
  const serverEvents = await fetchServerEvents(devices[0]);
  for (const device of devices) {
    await device.database.waitForHistory();
    expect(device.database.getStatus()).toMatchObject({ pendingCount: 0, rejectedChanges: [] });
    expect(sortBy(device.listEvents(), ['id'])).toEqual(serverEvents);
  }
  return serverEvents;
}
