import { DAY_MS, toInstant } from '@moonwren/core';
import { noop } from 'es-toolkit';
import { unavailableBilling } from '@platform/native/unavailableBilling';
import { injectFaultOnce } from '@sync/__tests__/support/faultProxy';
import { startDevice, stopDevices, syncDevices } from '@sync/__tests__/support/testDevice';
import { createFakeBilling } from '../../../../dev/billing.fake';
import { createMemoryStorage } from '../../../../dev/standIns/memoryStorage';
import { startTestServer } from '../../../../dev/testing/testServer';
import { waitUntil } from '../../../../dev/testing/waitUntil';
import {
  completePurchase,
  PURCHASE_STAGE_KEY,
  readEntitlement,
  startReceiptDelivery,
} from '../purchases';

let server;
let device;
let billing;
let clockOffsetMs = 0;

const getNow = () => toInstant(Date.now() + clockOffsetMs);
const purchasePlan = (requestEntitlement = () => billing.purchase('monthly')) =>
  completePurchase(device.services, device.state.session, requestEntitlement);
const getStage = () => device.state.session.devicePreferences.getState().values[PURCHASE_STAGE_KEY];
const countReceiptRequests = () =>
  device.proxy.requests.filter(({ path }) => path === '/billing/receipt').length;

async function restartApp() {
  await device.restart();
  device.services.platform.billing = billing;
  startReceiptDelivery(device.services, device.state.session);
  await syncDevices(device);
}

beforeAll(async () => {
  server = await startTestServer({ getNow });
});
afterAll(() => server.close());
beforeEach(async () => {
  billing = createFakeBilling({ storage: createMemoryStorage(), getNow });
  device = await startDevice(server);
});
afterEach(stopDevices);

test.each(['dropRequest', 'dropReply', { status: 503 }, { status: 200, body: '<html>' }])(
  'a receipt that met the fault %j is delivered after a restart',
  async (fault) => {
    injectFaultOnce(device.proxy, '/billing/receipt', fault);
    expect(await purchasePlan()).toBe('unsent');
    await restartApp();
    await waitUntil(() => getStage() === undefined);
    expect(readEntitlement(device.database)).toMatchObject({ active: true, inTrial: true });
  },
);

test('a purchase is delivered if the app was killed before the store answered', async () => {
  void purchasePlan(() => new Promise(noop));
  await billing.purchase('yearly');
  await waitUntil(() => device.listStoredKeys('preference/').length > 0);
  await restartApp();
  await waitUntil(() => getStage() === undefined);
  expect(readEntitlement(device.database)).toMatchObject({ active: true });
});

test('the paid period after a trial is delivered once, with no user action', async () => {
  clockOffsetMs = -8 * DAY_MS;
  await purchasePlan();
  clockOffsetMs = 0;
  await restartApp();
  await waitUntil(() => readEntitlement(device.database).expiresAt > getNow());
  await syncDevices(device, device);
  expect(readEntitlement(device.database)).toMatchObject({ active: true, inTrial: false });
  expect(countReceiptRequests()).toBe(2);
});

test('a refused receipt is not resent on every pull', async () => {
  const { receipt } = await billing.purchase('monthly');
  await (await server.createClient()).request('POST', '/billing/receipt', { receipt });
  await server.admin.grantPremium(device.userId, 0);
  await restartApp();
  await waitUntil(() => countReceiptRequests() > 0);
  await syncDevices(device, device, device, device);
  expect(countReceiptRequests()).toBe(1);
  expect(readEntitlement(device.database)).toMatchObject({ active: false });
});

test("a user who bought nothing does not claim the store account's subscription", async () => {
  await billing.purchase('monthly');
  expect(await purchasePlan(unavailableBilling.restore)).toBe('unavailable');
  await syncDevices(device);
  await restartApp();
  await syncDevices(device);
  expect(countReceiptRequests()).toBe(0);
});
