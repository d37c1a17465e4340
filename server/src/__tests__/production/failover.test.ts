import { chunk, delay, range, retry, withTimeout } from 'es-toolkit';
import { createApiClient } from '../../../../dev/testing/testClient';
import { waitUntil } from '../../../../dev/testing/waitUntil';
import { createDiaper, createFamily, selectRecords, startWaitingPull } from '../support/fixtures';
import { setUpProduction } from '../support/production';

const FAMILY_COUNT = 100;
const WRITES_PER_DEVICE = 4;
const WRITE_COUNT = FAMILY_COUNT * 2 * WRITES_PER_DEVICE;
const RETRYABLE_FAILURE = /fetch failed|terminated|returned 503/;

const production = setUpProduction();
let isFinished = false;

afterAll(() => {
  isFinished = true;
});

/** Retries a connection failure or a 503 on the next client, as a load balancer would route it. */
async function callWithFailover(clients, sendRequest) {
  for (let attempt = 0; ; attempt += 1) {
    try {
      return await sendRequest(clients[attempt % clients.length]);
    } catch (error) {
      if (isFinished || !RETRYABLE_FAILURE.test(error.message)) {
        throw error;
      }
      await delay(50);
    }
  }
}

test('200 devices on two instances lose nothing when one is killed and connections drop', async () => {
  const [survivor, victim] = await Promise.all([
    production.startInstance(),
    production.startInstance(),
  ]);
  const families = [];
  for (const batch of chunk(range(FAMILY_COUNT), 10)) {
    families.push(...(await Promise.all(batch.map(() => createFamily(survivor)))));
  }
  let acknowledgedCount = 0;

  async function writeEntries(clients, entries) {
    for (const entry of entries) {
      const [result] = await callWithFailover(clients, (client) => client.push([entry]));
      expect(result.error).toBeUndefined();
      acknowledgedCount += 1;
    }
  }

  async function readEntryIds(clients) {
    const ids = [];
    let since;
    while (ids.length < 2 * WRITES_PER_DEVICE) {
      const page = await callWithFailover(clients, (client) => client.pull({ since, wait: 25 }));
      // An empty page means that the pull timed out.
      expect(page.changes).not.toEqual([]);
      ids.push(...selectRecords(page, 'babyEvents').map(({ id }) => id));
      since = page.cursor;
    }
    return ids.sort();
  }

  async function syncFamily({ owner, caregiver, babyId }) {
    const devices = [
      [owner, [survivor, victim]],
      [caregiver, [victim, survivor]],
    ].map(([{ tokens }, instances]) => ({
      clients: instances.map(({ url }) => createApiClient(url, tokens.accessToken)),
      entries: range(WRITES_PER_DEVICE).map(() => createDiaper(babyId)),
    }));
    const expectedIds = devices
      .flatMap(({ entries }) => entries.map(({ record }) => record.id))
      .sort();
    await Promise.all(
      devices.map(async ({ clients, entries }) => {
        const [ids] = await Promise.all([readEntryIds(clients), writeEntries(clients, entries)]);
        expect(ids).toEqual(expectedIds);
      }),
    );
  }

  async function injectFaults() {
    const { dropConnections } = production.database;
    for (const [index, injectFault] of [
      dropConnections,
      () => victim.stop('SIGKILL'),
      dropConnections,
    ].entries()) {
      await waitUntil(() => acknowledgedCount >= (WRITE_COUNT * (index + 1)) / 4, 60_000);
      await injectFault();
    }
  }

  await Promise.all([injectFaults(), ...families.map(syncFamily)]);
  expect(acknowledgedCount).toBe(WRITE_COUNT);
  expect(await survivor.stop()).toBe(0);
}, 120_000);

test('a waiting pull gets a change that was committed while its instance was disconnected', async () => {
  const { owner, caregiver, babyId } = await createFamily(await production.startInstance());
  const { response } = await startWaitingPull(caregiver);
  await production.database.dropConnections();
  const diaper = createDiaper(babyId);
  await retry(() => production.admin.pushChanges(owner.userId, [diaper]), 20);
  // Below the 25 s wait, after which the pull would find the change without a notification.
  expect((await withTimeout(() => response, 20_000)).changes).toMatchObject([diaper]);
});
