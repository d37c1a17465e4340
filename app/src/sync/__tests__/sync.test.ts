import { delay } from 'es-toolkit';
import { createEmptyDayLog, HOUR_MS, MINUTE_MS, PULL_PAGE_SIZE, toInstant } from '@moonwren/core';
import { startTestServer } from '../../../../dev/testing/testServer';
import { waitUntil } from '../../../../dev/testing/waitUntil';
import { holdNextReply, injectFaultOnce } from './support/faultProxy';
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

let server, serverSkewMs, phone, tablet, baby;

beforeAll(async () => {
  server = await startTestServer({ getNow: () => toInstant(Date.now() + (serverSkewMs ?? 0)) });
});
afterAll(() => server.close());
beforeEach(async () => {
  serverSkewMs = 0;
  ({ phone, tablet, baby } = await startDevicePair(server));
});
afterEach(stopDevices);

async function shareEvent(event) {
  await phone.saveEvents([event]);
  await syncDevices(phone, tablet);
  return event;
}

function waitForEmptyOutbox(device) {
  return waitUntil(() => device.database.getStatus().pendingCount === 0);
}

describe('scheduling', () => {
  test('a waiting pull delivers an entry to a device in the foreground', async () => {
    tablet.proxy.requests.length = 0;
    tablet.state.setForeground(true);
    await waitUntil(() => tablet.proxy.requests.length === 2);
    await phone.saveEvents([createDiaper(baby)]);
    await waitUntil(() => tablet.proxy.requests.length === 3);
    await delay(100);
    expect(tablet.listEvents()).toHaveLength(1);
    expect(tablet.proxy.requests.map(({ query }) => query.wait)).toEqual([undefined, '25', '25']);
    expect(tablet.engine.getStatus().connection).toBe('online');
    await syncDevices(tablet);
  });

  test('a device in the background only pushes', async () => {
    phone.state.setForeground(true);
    await waitUntil(() => phone.proxy.requests.at(-1).query.wait);
    phone.state.setForeground(false);
    phone.proxy.requests.length = 0;
    await phone.saveEvents([createDiaper(baby)]);
    await waitForEmptyOutbox(phone);
    await delay(100);
    expect(phone.proxy.requests.map(({ path }) => path)).toEqual(['/sync/push']);
  });

  test('changes made offline survive a restart and are sent on reconnect', async () => {
    const twin = createBaby();
    phone.setConnected(false);
    phone.proxy.requests.length = 0;
    await phone.database.saveChanges([
      { collection: 'babyEvents', record: createDiaper(twin) },
      { collection: 'babies', record: twin },
    ]);
    await phone.restart();
    expect(await phone.engine.syncNow()).toBe(false);
    expect(phone.engine.getStatus().connection).toBe('offline');
    expect(phone.proxy.requests).toEqual([]);
    phone.setConnected(true);
    await waitForEmptyOutbox(phone);
    await syncDevices(tablet);
    expect(await expectConvergence(phone, tablet)).toHaveLength(1);
  });

  test.each([
    ['a 503', { status: 503 }],
    ["a captive portal's page", { status: 200, body: '<html></html>' }],
  ])('pushes and polls retry by themselves after %s', async (_, fault) => {
    await shareEvent(createDiaper(baby));
    await phone.saveEvents([createDiaper(baby)]);
    tablet.proxy.selectFault = () => fault;
    tablet.proxy.requests.length = 0;
    tablet.state.setForeground(true);
    await tablet.saveEvents([createDiaper(baby)]);
    await waitUntil(
      () =>
        tablet.proxy.requests.length >= 2 && tablet.engine.getStatus().connection === 'unreachable',
    );
    tablet.proxy.selectFault = undefined;
    await waitUntil(() => tablet.listEvents().length === 3);
    await waitForEmptyOutbox(tablet);
    expect(await expectConvergence(tablet)).toHaveLength(3);
  });

  test('an entry overtakes an import, which downloads in pages with progress', async () => {
    const diaper = createDiaper(baby);
    phone.setConnected(false);
    await phone.saveEvents(createDiapers(baby, PULL_PAGE_SIZE));
    await phone.saveEvents([diaper]);
    phone.proxy.requests.length = 0;
    phone.setConnected(true);
    const counts = new Set();
    tablet.engine.subscribe(() => counts.add(tablet.engine.getStatus().downloadedCount));
    await syncDevices(phone, tablet);
    expect(JSON.parse(phone.proxy.requests[0].body).changes[0].record.id).toBe(diaper.id);
    expect([...counts]).toEqual([PULL_PAGE_SIZE, undefined]);
    expect(tablet.listEvents().length).toBe(PULL_PAGE_SIZE + 1);
  });

  test("a record above a proxy's body limit is marked and blocks no other", async () => {
    phone.proxy.selectFault = ({ body }) => body.length > 2000 && { status: 413 };
    const oversized = createDiaper(baby, { note: 'x'.repeat(3000) });
    await phone.saveEvents([oversized, ...createDiapers(baby, 12)]);
    await syncDevices(phone, tablet);
    expect(tablet.listEvents()).toHaveLength(12);
    expect(phone.database.getStatus().rejectedChanges).toMatchObject([
      { change: { record: oversized } },
    ]);
  });
});

describe('conflicts', () => {
  test('three taps on Save with the first reply lost make one entry on each device', async () => {
    const diaper = createDiaper(baby);
    injectFaultOnce(phone.proxy, '/sync/push', 'dropReply');
    await Promise.all([1, 2, 3].map(() => phone.saveEvents([diaper])));
    await syncDevices(phone, tablet);
    expect(await expectConvergence(phone, tablet)).toMatchObject([diaper]);
  });

  test('a round trip changes neither the record object nor the revision', async () => {
    await phone.saveEvents([createDiaper(baby)]);
    const [saved] = phone.listEvents();
    const revision = phone.database.getRevision('babyEvents');
    await syncDevices(phone);
    const status = phone.database.getStatus();
    await syncDevices(phone);
    expect(phone.listEvents()[0]).toBe(saved);
    expect(phone.database.getRevision('babyEvents')).toBe(revision);
    expect(phone.database.getStatus()).toBe(status);
  });

  test('a push reply does not clear a later edit', async () => {
    const diaper = createDiaper(baby);
    const heldReply = holdNextReply(phone.proxy, '/sync/push');
    await phone.saveEvents([diaper]);
    const releaseReply = await heldReply;
    await phone.editEvent(diaper.id, { note: 'later' });
    releaseReply();
    await syncDevices(phone, tablet);
    expect(await expectConvergence(phone, tablet)).toMatchObject([{ note: 'later' }]);
  });

  test('a pull that overtakes a push reply is not skipped', async () => {
    const diaper = createDiaper(baby);
    const marker = createDiaper(baby);
    const heldReply = holdNextReply(phone.proxy, '/sync/push');
    await phone.saveEvents([diaper]);
    const releaseReply = await heldReply;
    await syncDevices(tablet);
    await tablet.saveEvents([{ ...diaper, note: 'from the tablet' }, marker]);
    phone.state.setForeground(true);
    await waitUntil(() => phone.getEvent(marker.id));
    expect(phone.getEvent(diaper.id).note).toBeUndefined();
    releaseReply();
    await waitForEmptyOutbox(phone);
    expect(phone.getEvent(diaper.id).note).toBe('from the tablet');
  });

  test('an unsent edit does not show a timer as running once the server has stopped it', async () => {
    const sleep = await shareEvent(createSleep(baby, { start: getHoursAgo(1) }));
    const end = getHoursAgo(0.5);
    await phone.editEvent(sleep.id, { end });
    await syncDevices(phone);
    tablet.proxy.selectFault = ({ path }) => path === '/sync/push' && 'dropRequest';
    await tablet.editEvent(sleep.id, { note: 'in the pram' });
    expect(await tablet.engine.syncNow()).toBe(false);
    expect(tablet.listEvents()).toMatchObject([{ end, note: 'in the pram' }]);
    tablet.proxy.selectFault = undefined;
    await syncDevices(tablet, phone);
    expect(await expectConvergence(phone, tablet)).toMatchObject([{ end, note: 'in the pram' }]);
  });

  test('of two timers started offline, the later keeps running', async () => {
    const earlier = createSleep(baby, { start: getHoursAgo(2) });
    const later = createSleep(baby, { start: getHoursAgo(1) });
    await Promise.all([phone.saveEvents([earlier]), tablet.saveEvents([later])]);
    await syncDevices(phone, tablet, phone);
    await expectConvergence(phone, tablet);
    expect(getIds(phone.listEvents({ running: true }))).toEqual([later.id]);
    expect(phone.getEvent(earlier.id)).toMatchObject({ end: later.start, needsReview: true });
  });

  test("stopping one twin's timer leaves the other's running", async () => {
    const twin = createBaby();
    await phone.saveRecord('babies', twin);
    const first = await shareEvent(createSleep(baby, { type: 'feed_breast' }));
    const second = await shareEvent(createSleep(twin, { type: 'feed_breast' }));
    await tablet.editEvent(first.id, { end: tablet.getNow() });
    await syncDevices(tablet, phone);
    expect(getIds(phone.listEvents({ running: true }))).toEqual([second.id]);
  });
});

describe('wrong clocks', () => {
  test('an edit stands over an entry from a clock that is 5 minutes fast', async () => {
    phone.clockSkewMs = 5 * MINUTE_MS;
    const diaper = await shareEvent(createDiaper(baby, { start: phone.getNow() }));
    await tablet.editEvent(diaper.id, { diaper: 'both' });
    await syncDevices(tablet, phone);
    expect(await expectConvergence(phone, tablet)).toMatchObject([{ diaper: 'both' }]);
  });

  test.each([HOUR_MS, -HOUR_MS])(
    'the later of two edits wins at a skew of %d ms',
    async (skewMs) => {
      phone.clockSkewMs = skewMs;
      const diaper = await shareEvent(createDiaper(baby, { start: getHoursAgo(2) }));
      const [first, second] = skewMs > 0 ? [phone, tablet] : [tablet, phone];
      await first.editEvent(diaper.id, { note: 'first' });
      serverSkewMs += MINUTE_MS;
      [phone, tablet].forEach((device) => (device.clockSkewMs += MINUTE_MS));
      await second.editEvent(diaper.id, { note: 'second' });
      await syncDevices(first, second, first);
      expect(await expectConvergence(phone, tablet)).toMatchObject([{ note: 'second' }]);
    },
  );

  test('a restamped day log writes only the fields that it changed', async () => {
    const dayLog = createEmptyDayLog(phone.userId, '2024-05-25');
    await phone.saveRecord('dayLogs', { ...dayLog, note: 'slept badly' });
    await syncDevices(phone);
    tablet.clockSkewMs = HOUR_MS;
    await tablet.saveRecord('dayLogs', { ...dayLog, mood: 2 });
    await syncDevices(tablet, phone);
    for (const { database } of [phone, tablet]) {
      expect(database.queryRecords('dayLogs')).toMatchObject([{ note: 'slept badly', mood: 2 }]);
    }
  });

  test('an entry in the future is resent once the server has caught up', async () => {
    phone.clockSkewMs = HOUR_MS;
    const diaper = await shareEvent(createDiaper(baby, { start: phone.getNow() }));
    await phone.restart();
    expect(phone.listEvents()).toMatchObject([diaper]);
    expect(phone.database.getStatus().rejectedChanges).toMatchObject([
      { error: { code: 'time_in_future' } },
    ]);
    serverSkewMs = HOUR_MS;
    await syncDevices(phone, tablet);
    expect(await expectConvergence(phone, tablet)).toMatchObject([diaper]);
  });
});

describe('shared care', () => {
  let caregiver;

  beforeEach(async () => {
    await shareEvent(createDiaper(baby));
    caregiver = await startCaregiverDevice(server, phone, baby);
  });

  test('entries logged while sharing is paused sync on renewal', async () => {
    await server.admin.grantPremium(phone.userId, 0);
    await caregiver.saveEvents([createDiaper(baby)]);
    await shareEvent(createDiaper(baby));
    await syncDevices(caregiver);
    await caregiver.restart();
    expect(caregiver.listEvents()).toHaveLength(2);
    expect(caregiver.database.getStatus()).toMatchObject({
      pendingCount: 1,
      rejectedChanges: [],
      babyAccess: { [baby.id]: 'paused' },
    });
    caregiver.state.setForeground(true);
    await server.admin.grantPremium(phone.userId, 30);
    await waitForEmptyOutbox(caregiver);
    await syncDevices(phone);
    expect(await expectConvergence(phone, caregiver)).toHaveLength(3);
  });

  test('removal purges the baby, loaded or not, and a new invite brings it back', async () => {
    await phone.saveEvents(createDiapers(baby, 20, { intervalHours: 200 }));
    await syncDevices(phone, caregiver);
    const membership = phone.database
      .queryRecords('memberships')
      .find(({ role }) => role === 'caregiver');
    await phone.services.api.http.delete(`/members/${membership.id}`);
    await caregiver.restart();
    await caregiver.saveEvents([createDiaper(baby)]);
    await syncDevices(caregiver);
    expect(caregiver.listEvents()).toEqual([]);
    expect(caregiver.database.getStatus()).toMatchObject({
      rejectedChanges: [],
      removedBabies: [{ babyId: baby.id, name: baby.name }],
    });
    await caregiver.database.dismissRemovedBaby(baby.id);
    expect(JSON.stringify([...caregiver.storedValues])).not.toContain(baby.id);
    await server.admin.addCaregiver(baby.id, caregiver.userId);
    await syncDevices(caregiver);
    expect(await expectConvergence(phone, caregiver)).toHaveLength(21);
  });

  test('a new invite brings back a baby whose purge was stored without its cursor', async () => {
    const { id } = caregiver.database
      .queryRecords('memberships')
      .find(({ role }) => role === 'caregiver');
    await phone.services.api.http.delete(`/members/${id}`);
    caregiver.beforeWrite = () => {
      if (caregiver.listStoredKeys(`shard/${baby.id}`).length === 0) {
        caregiver.kill();
      }
    };
    await caregiver.engine.syncNow();
    caregiver.beforeWrite = () => {};
    await server.admin.addCaregiver(baby.id, caregiver.userId);
    await caregiver.restart();
    await syncDevices(caregiver);
    expect(await expectConvergence(phone, caregiver)).toHaveLength(1);
  });

  test("a deleted baby leaves a notice only on other users' devices", async () => {
    await phone.saveRecord('babies', { ...baby, deleted: true });
    await syncDevices(phone, tablet, caregiver);
    expect(tablet.listStoredKeys(`shard/${baby.id}`)).toEqual([]);
    expect(tablet.database.getStatus().removedBabies).toEqual([]);
    expect(caregiver.database.getStatus().removedBabies).toHaveLength(1);
  });

  test('undoing the deletion of a baby survives the pull that reports it removed', async () => {
    await phone.saveRecord('babies', { ...baby, deleted: true });
    await waitForEmptyOutbox(phone);
    phone.proxy.selectFault = ({ path }) => path === '/sync/push' && 'dropRequest';
    await phone.saveRecord('babies', baby);
    await phone.engine.syncNow();
    phone.proxy.selectFault = undefined;
    await syncDevices(phone, caregiver);
    expect(await expectConvergence(phone, caregiver)).toHaveLength(1);
  });

  test('a rejected change stays with its reason until it is discarded', async () => {
    await caregiver.saveRecord('babies', { ...baby, name: 'Renamed' });
    await caregiver.saveEvents([createDiaper(baby)]);
    await syncDevices(caregiver);
    await caregiver.restart();
    expect(caregiver.database.getRecord('babies', baby.id).name).toBe('Renamed');
    expect(caregiver.database.getStatus()).toMatchObject({
      pendingCount: 0,
      rejectedChanges: [{ change: { collection: 'babies' }, error: { code: 'forbidden' } }],
    });
    await caregiver.database.discardRejectedChange('babies', baby.id);
    expect(caregiver.database.getRecord('babies', baby.id).name).toBe(baby.name);
    expect(caregiver.listStoredKeys('outbox/')).toEqual([]);
  });

  test('entries queued behind a rejected baby are sent once the baby is corrected', async () => {
    phone.clockSkewMs = 72 * HOUR_MS;
    const twin = createBaby({ birthDate: phone.getNow().slice(0, 10) });
    await phone.saveRecord('babies', twin);
    await shareEvent(createDiaper(twin));
    expect(phone.database.getStatus()).toMatchObject({
      pendingCount: 1,
      rejectedChanges: [{ change: { record: twin } }],
    });
    await phone.saveRecord('babies', { ...twin, birthDate: baby.birthDate });
    await syncDevices(phone, tablet);
    expect(await expectConvergence(phone, tablet)).toHaveLength(2);
  });
});
