import { range } from 'es-toolkit';
import {
  addPhoto,
  createBaby,
  createDiaper,
  createFamily,
  createSettings,
  editChange,
  expectError,
  findTablesContaining,
  purchaseReceipt,
  selectRecords,
  setUpServer,
  startWaitingPull,
} from '../../__tests__/support/fixtures';

const server = setUpServer();

test("no table holds the user's id, email or name afterwards", async () => {
  const [current, former] = await Promise.all([createFamily(server), createFamily(server)]);
  const user = former.caregiver;
  const ownBaby = createBaby({ name: 'Owned Baby' });
  const invite = await current.owner.request('POST', '/invites', { babyId: current.babyId });
  await user.request('POST', '/invites/accept', invite.body);
  await user.request('POST', '/billing/receipt', { receipt: await purchaseReceipt() });
  await user.request('POST', '/auth/code', { email: user.email });
  await user.push([
    ownBaby,
    createSettings(user.userId, { displayName: 'Deleted Name' }),
    createDiaper(current.babyId),
    createDiaper(former.babyId, { deleted: true }),
  ]);
  await user.request('POST', '/invites', { babyId: ownBaby.record.id });
  await addPhoto(server, user, ownBaby.record.id);
  await user.request('DELETE', `/members/${former.membershipId}`);
  expect(await findTablesContaining(server.database, user.userId)).toEqual([
    'accounts',
    'checkpoints',
    'entitlements',
    'invites',
    'memberships',
    'purchases',
    'records',
    'scopes',
    'sessions',
  ]);

  expect((await user.request('DELETE', '/account')).status).toBe(204);

  for (const text of [user.userId, user.email, 'Deleted Name', 'Owned Baby']) {
    expect(await findTablesContaining(server.database, text)).toEqual([]);
  }
  expect(await findTablesContaining(server.database, ownBaby.record.id)).toEqual(['scopes']);
  expectError(await user.request('GET', '/sync/pull'), 401, 'unauthorized');
  expectError(await user.request('POST', '/auth/refresh', user.tokens), 401, 'account_deleted');
  const code = server.mailbox.getLatestCode(user.email);
  expect((await user.request('POST', '/auth/verify', { email: user.email, code })).status).toBe(
    401,
  );
  expect((await server.createClient(user.email)).userId).not.toBe(user.userId);
});

test("other members receive the user's entries without an author, and a membership tombstone", async () => {
  const { owner, caregiver, babyId, membershipId } = await createFamily(server);
  const diaper = createDiaper(babyId);
  await caregiver.push([diaper]);
  const { response } = await startWaitingPull(owner);
  await caregiver.request('DELETE', '/account');
  const page = await response;
  const updatedAt = expect.any(String);
  expect(selectRecords(page, 'memberships')).toEqual([
    { id: membershipId, babyId, updatedAt, deleted: true },
  ]);
  expect(selectRecords(page, 'babyEvents')).toEqual([{ ...diaper.record, updatedAt }]);
  await owner.push([editChange(diaper, { authorId: caregiver.userId })]);
  expect(await findTablesContaining(server.database, caregiver.userId)).toEqual([]);
});

test('pushes that race the deletion leave nothing behind', async () => {
  const { caregiver, babyId } = await createFamily(server);
  const responses = await Promise.all(
    range(21).map((index) =>
      index === 10
        ? caregiver.request('DELETE', '/account')
        : caregiver.request('POST', '/sync/push', {
            changes: [createDiaper(babyId), createBaby(), createSettings(caregiver.userId)],
          }),
    ),
  );
  expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
  expect(await findTablesContaining(server.database, caregiver.userId)).toEqual([]);
});
