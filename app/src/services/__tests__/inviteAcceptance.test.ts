import { noop } from 'es-toolkit';
import { holdNextReply, injectFaultOnce } from '@sync/__tests__/support/faultProxy';
import { createBaby, startDevicePair } from '@sync/__tests__/support/fixtures';
import { startDevice, stopDevices } from '@sync/__tests__/support/testDevice';
import { startTestServer } from '../../../../dev/testing/testServer';
import { getPendingInvite, joinWithInvite } from '../inviteAcceptance';

let server;
let device;
let babyId;
let code;

const submitCode = (typedCode) =>
  joinWithInvite(device.services.api.http, device.state.session, typedCode);

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  const { phone: owner, baby } = await startDevicePair(server);
  babyId = baby.id;
  await server.admin.grantPremium(owner.userId, 1);
  code = (await owner.services.api.http.post('/invites', { babyId })).data.code;
  device = await startDevice(server);
});
afterEach(stopDevices);

test('a join completes if the app was killed after the server accepted the code', async () => {
  const reply = holdNextReply(device.proxy, '/invites/accept');
  submitCode(code).catch(noop);
  await reply;
  await device.restart();
  expect(await submitCode(getPendingInvite(device.state.session).code)).toBe(babyId);
});

test("a retry after a lost request joins the invite's baby, not one added in between", async () => {
  injectFaultOnce(device.proxy, '/invites/accept', 'dropRequest');
  await expect(submitCode(code)).rejects.toMatchObject({ isAxiosError: true });
  await device.saveRecord('babies', createBaby());
  expect(await submitCode(code)).toBe(babyId);
});

test('an unknown code is refused and not resumed, even if another baby has just synced', async () => {
  await server.admin.addCaregiver(babyId, device.userId);
  await expect(submitCode('ABCD2345')).rejects.toMatchObject({ status: 410 });
  expect(getPendingInvite(device.state.session)).toBeUndefined();
});
