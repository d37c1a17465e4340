import { DAY_MS, HOUR_MS, toInstant } from '@moonwren/core';
import { getApiFailure } from '@api/errors';
import { getAppServices } from '@services/appServices';
import { startTestServer } from '../../../../dev/testing/testServer';
import { waitUntil } from '../../../../dev/testing/waitUntil';
import { holdNextReply, injectFaultOnce } from './support/faultProxy';
import { createBaby, createDiaper, createDiapers, expectConvergence } from './support/fixtures';
import { startDevice, stopDevices, syncDevices } from './support/testDevice';

let server, serverSkewMs, device, baby;

beforeAll(async () => {
  server = await startTestServer({ getNow: () => toInstant(Date.now() + (serverSkewMs ?? 0)) });
});
afterAll(() => server.close());
beforeEach(async () => {
  serverSkewMs = 0;
  device = await startDevice(server);
  baby = createBaby();
  await device.saveRecord('babies', baby);
  await syncDevices(device);
});
afterEach(stopDevices);

function countRefreshes() {
  return device.proxy.requests.filter(({ path }) => path === '/auth/refresh').length;
}

async function expireWithUnsentChange() {
  serverSkewMs = 365 * DAY_MS;
  await device.saveEvents([createDiaper(baby)]);
  await waitUntil(() => device.state.status === 'signedOut');
}

describe('opening a session', () => {
  test('a platform has one set of services, whose restores share one session', async () => {
    const platform = device.createPlatform(device.process);
    const { sessionStore } = getAppServices(platform);
    const listener = jest.fn();
    getAppServices(platform).sessionStore.subscribe(listener);
    const { restoreSession } = sessionStore.getState();
    await Promise.all([restoreSession(), restoreSession()]);
    await restoreSession();
    expect(listener.mock.calls.map(([{ status }]) => status)).toEqual(['signedIn']);
  });

  test('the user record is stored before the first pull', async () => {
    const other = await startDevice(server, { isConnected: false });
    await other.restart();
    expect(other.database.getRecord('users', other.userId).email).toBe(other.email);
    expect(other.database.getStatus().hasCompletedPull).toBe(false);
  });

  test('a wrong code and a lost request are told apart', async () => {
    await device.state.signOut();
    const trySignIn = () => device.state.signIn(device.email, '000000').catch(getApiFailure);
    expect(await trySignIn()).toMatchObject({ status: 401 });
    injectFaultOnce(device.proxy, '/auth/verify', 'dropRequest');
    expect(await trySignIn()).toEqual({ code: 'network' });
    expect(device.state.status).toBe('signedOut');
  });

  test('storage that cannot be opened fails the restore, which can be repeated', async () => {
    device.beforeRead = () => Promise.reject(new Error('I/O error'));
    await device.restart();
    expect(device.state.status).toBe('failed');
    device.beforeRead = () => {};
    await device.state.restoreSession();
    expect(device.database.queryRecords('babies')).toMatchObject([baby]);
  });
});

describe('tokens', () => {
  test('an access token that expires between two batches is refreshed', async () => {
    const heldReply = holdNextReply(device.proxy, '/sync/push');
    await device.saveEvents(createDiapers(baby, 510));
    const releaseReply = await heldReply;
    serverSkewMs = HOUR_MS;
    releaseReply();
    await syncDevices(device);
    expect(countRefreshes()).toBe(1);
    expect(await expectConvergence(device)).toHaveLength(510);
  });

  test('concurrent requests share one refresh, whose tokens are stored', async () => {
    const { api } = device.services;
    serverSkewMs = HOUR_MS;
    const responses = await Promise.all([
      api.http.get('/sync/pull'),
      api.http.post('/sync/push', { changes: [] }),
      api.sendAuthorized((headers) => fetch(`${device.proxy.url}/sync/pull`, { headers })),
    ]);
    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
    await device.restart();
    await syncDevices(device);
    expect(countRefreshes()).toBe(1);
  });

  test.each([
    ['a lost reply', 'dropReply'],
    ['a 503', { status: 503 }],
    ["a proxy's 401", { status: 401, body: '<html></html>' }],
    ["a captive portal's page", { status: 200, body: '<html></html>' }],
  ])('%s to a refresh signs no one out', async (_, fault) => {
    serverSkewMs = HOUR_MS;
    injectFaultOnce(device.proxy, '/auth/refresh', fault);
    expect(await device.engine.syncNow()).toBe(false);
    await device.restart();
    await syncDevices(device);
    expect(countRefreshes()).toBe(2);
  });

  test("an expired sign-in keeps the outbox for the user's next sign-in", async () => {
    await expireWithUnsentChange();
    await device.restart();
    expect(device.state).toMatchObject({ status: 'signedOut', expiredEmail: device.email });
    await device.signIn();
    await syncDevices(device);
    expect(device.state.expiredEmail).toBeUndefined();
    expect(await expectConvergence(device)).toHaveLength(1);
  });

  test('an account that a restored backup lacks gets its records back', async () => {
    const restoreBackup = await server.database.createBackup();
    const newcomer = await startDevice(server);
    const newborn = createBaby();
    await newcomer.saveRecord('babies', newborn);
    await newcomer.saveEvents([createDiaper(newborn)]);
    await syncDevices(newcomer);
    await restoreBackup();
    await newcomer.saveEvents([createDiaper(newborn)]);
    await waitUntil(() => newcomer.state.status === 'signedOut');
    await newcomer.restart();
    await newcomer.signIn();
    await syncDevices(newcomer);
    expect(await expectConvergence(newcomer)).toHaveLength(2);
  });

  test('a device that was idle past its session does not bring back a deleted account', async () => {
    await device.services.api.http.delete('/account');
    device.clockSkewMs = 365 * DAY_MS;
    await expireWithUnsentChange();
    const deletedUserId = device.userId;
    await device.signIn();
    expect(device.userId).not.toBe(deletedUserId);
  });

  test("another user sees and sends nothing of an expired user's", async () => {
    device.services.queryClient.setQueryData(['invites'], []);
    await expireWithUnsentChange();
    device.email = `other-${device.email}`;
    await device.signIn();
    await syncDevices(device);
    expect(device.database.queryRecords('babies')).toEqual([]);
    expect(device.services.queryClient.getQueryData(['invites'])).toBeUndefined();
    expect(await expectConvergence(device)).toEqual([]);
  });
});

describe('signOut', () => {
  function expectClearedDevice() {
    expect(device.state).toMatchObject({
      status: 'signedOut',
      session: undefined,
      expiredEmail: undefined,
    });
    expect([...device.storedValues, ...device.getStoredValues('session')]).toEqual([]);
    expect(device.removedPaths).toEqual([device.userId]);
    expect(device.credentials).toBeUndefined();
  }

  test('clears the device during a sync, and revokes the refresh token', async () => {
    const { refreshToken } = device.credentials;
    const { database, devicePreferences } = device.state.session;
    device.state.setForeground(true);
    await Promise.all([device.saveEvents(createDiapers(baby, 300)), device.state.signOut()]);
    devicePreferences.getState().setValue('draft', 'late');
    await expect(database.saveChanges([{ collection: 'babies', record: baby }])).rejects.toThrow(
      'closed',
    );
    const refresh = device.services.api.http.post('/auth/refresh', { refreshToken });
    expect(await refresh.catch(getApiFailure)).toMatchObject({ status: 401 });
    expectClearedDevice();
  });

  test('works without the server', async () => {
    device.proxy.selectFault = () => 'dropRequest';
    await device.state.signOut();
    expectClearedDevice();
  });

  test('is not undone by a refresh that was in progress', async () => {
    serverSkewMs = HOUR_MS;
    const heldReply = holdNextReply(device.proxy, '/auth/refresh');
    const sync = device.engine.syncNow();
    const releaseReply = await heldReply;
    await device.state.signOut();
    releaseReply();
    expect(await sync).toBe(false);
    expectClearedDevice();
  });

  test('follows the deletion of the account on another device', async () => {
    await device.services.api.http.delete('/account');
    await device.engine.syncNow();
    await waitUntil(() => device.state.status === 'signedOut');
    expectClearedDevice();
  });
});
