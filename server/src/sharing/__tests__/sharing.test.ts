import { DAY_MS } from '@moonwren/core';
import { range } from 'es-toolkit';
import {
  createDiaper,
  createFamily,
  createSettings,
  editChange,
  expectError,
  listOutcomes,
  selectRecords,
  setUpServer,
} from '../../__tests__/support/fixtures';

const server = setUpServer();
const acceptInvite = (client, code) => client.request('POST', '/invites/accept', { code });
const createInvite = async ({ owner, babyId }) =>
  (await owner.request('POST', '/invites', { babyId })).body;
const listInvites = async ({ owner, babyId }) =>
  (await owner.request('GET', `/invites?babyId=${babyId}`)).body.invites;

describe('invites', () => {
  test('a code in any letter case, with separators, gives the whole history', async () => {
    const family = await createFamily(server);
    const diaper = createDiaper(family.babyId);
    await family.owner.push([diaper]);
    const invite = await createInvite(family);
    expect(await listInvites(family)).toEqual([invite]);
    const newcomer = await server.createClient();
    const { cursor } = await newcomer.pull();
    const typedCode = ` ${invite.code.slice(0, 4)} - ${invite.code.slice(4)}`.toLowerCase();
    expect((await acceptInvite(newcomer, typedCode)).body).toEqual({ babyId: family.babyId });
    const page = await newcomer.pull({ since: cursor });
    expect(selectRecords(page, 'babyEvents')).toMatchObject([diaper.record]);
    expect(selectRecords(page, 'memberships')).toHaveLength(3);
    expect(await listInvites(family)).toEqual([]);
  });

  test.each([
    ['expired', () => server.advanceClock(7 * DAY_MS)],
    ['used', async (_family, code) => acceptInvite(await server.createClient(), code)],
    ['revoked', ({ owner }, code) => owner.request('DELETE', `/invites/${code}`)],
    ['for a deleted baby', ({ owner, baby }) => owner.push([editChange(baby, { deleted: true })])],
  ])('a code that is %s gets the same 410 as an unknown one', async (_name, invalidateCode) => {
    const family = await createFamily(server);
    const { code } = await createInvite(family);
    await invalidateCode(family, code);
    const newcomer = await server.createClient();
    const response = await acceptInvite(newcomer, code);
    expectError(response, 410, 'invite_not_valid');
    expect((await acceptInvite(newcomer, 'ABCD2345')).body).toEqual(response.body);
    expect((await acceptInvite(newcomer, '\0')).body).toEqual(response.body);
  });

  test('parallel accepts of one code admit one user', async () => {
    const family = await createFamily(server);
    const { code } = await createInvite(family);
    const newcomers = await Promise.all(range(6).map(() => server.createClient()));
    const responses = await Promise.all(newcomers.map((client) => acceptInvite(client, code)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(5).fill(410)]);
    expect(selectRecords(await family.owner.pull(), 'memberships')).toHaveLength(3);
  });

  test('a member who enters a code keeps their role and leaves it unused', async () => {
    const family = await createFamily(server);
    const invite = await createInvite(family);
    const { cursor } = await family.owner.pull();
    expect((await acceptInvite(family.owner, invite.code)).status).toBe(200);
    expect((await family.owner.pull({ since: cursor })).changes).toEqual([]);
    expect(await listInvites(family)).toEqual([invite]);
  });

  test('inviting requires an entitlement', async () => {
    const { owner, babyId } = await createFamily(server);
    await server.admin.grantPremium(owner.userId, 0);
    expectError(await owner.request('POST', '/invites', { babyId }), 403, 'premium_required');
  });
});

describe('memberships', () => {
  test('a removed caregiver is refused at once, their entries stay, and a rejoin starts from zero', async () => {
    const family = await createFamily(server);
    const { owner, caregiver, babyId, membershipId } = family;
    await caregiver.push([createDiaper(babyId)]);
    const { cursor } = await caregiver.pull();
    await owner.request('DELETE', `/members/${membershipId}`);
    expect(listOutcomes(await caregiver.push([createDiaper(babyId)]))).toEqual(['forbidden']);
    expect(selectRecords(await owner.pull(), 'memberships')).toMatchObject([
      { deleted: false },
      { deleted: true },
    ]);
    const removalPage = await caregiver.pull({ since: cursor });
    await acceptInvite(caregiver, (await createInvite(family)).code);
    const page = await caregiver.pull({ since: removalPage.cursor });
    expect(selectRecords(page, 'babyEvents')).toMatchObject([{ authorId: caregiver.userId }]);
    expect(selectRecords(page, 'memberships')).toMatchObject([
      { role: 'owner' },
      { id: membershipId, deleted: false },
    ]);
  });

  test('a display name reaches every membership of the user, and can be cleared', async () => {
    const families = await Promise.all([createFamily(server), createFamily(server)]);
    const { caregiver } = families[0];
    const pullNames = () =>
      Promise.all(
        families.map(async ({ owner }) => {
          const memberships = selectRecords(await owner.pull(), 'memberships');
          return memberships.find(({ userId }) => userId === caregiver.userId).displayName;
        }),
      );
    const settings = createSettings(caregiver.userId, { displayName: 'Gran' });
    await caregiver.push([settings]);
    await acceptInvite(caregiver, (await createInvite(families[1])).code);
    expect(await pullNames()).toEqual(['Gran', 'Gran']);
    await caregiver.push([editChange(settings, { displayName: undefined })]);
    expect(await pullNames()).toEqual([undefined, undefined]);
  });
});
