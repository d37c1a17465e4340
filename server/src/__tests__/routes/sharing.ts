import { createRecordId } from '@moonwren/core';
import { selectRecords } from '../support/fixtures';
import { createStatusTable } from '../support/roles';

async function createInviteCode({ owner, babyId }) {
  return (await owner.request('POST', '/invites', { babyId })).body.code;
}

async function createMemberRequest(owner, memberId) {
  const memberships = selectRecords(await owner.pull(), 'memberships');
  return { path: `/members/${memberships.find(({ userId }) => userId === memberId).id}` };
}

export const rows = [
  {
    route: 'POST /invites',
    createRequest: ({ babyId }) => ({ body: { babyId } }),
    expected: createStatusTable(403, { owner: 201 }),
  },
  {
    route: 'POST /invites',
    variant: 'with a premium caregiver',
    async createRequest({ server, caregiver, babyId }) {
      await server.admin.grantPremium(caregiver.userId, 1);
      return { body: { babyId } };
    },
    expected: createStatusTable(403, { owner: 201 }),
  },
  {
    route: 'GET /invites',
    createRequest: ({ babyId }) => ({ path: `/invites?babyId=${babyId}` }),
    expected: createStatusTable(403, { owner: 200 }),
  },
  {
    route: 'DELETE /invites/:code',
    createRequest: async (family) => ({ path: `/invites/${await createInviteCode(family)}` }),
    expected: createStatusTable(410, { owner: 204 }),
  },
  {
    route: 'POST /invites/accept',
    createRequest: async (family) => ({ body: { code: await createInviteCode(family) } }),
    expected: createStatusTable(200),
  },
  {
    route: 'DELETE /members/:id',
    variant: 'of the caregiver',
    createRequest: ({ membershipId }) => ({ path: `/members/${membershipId}` }),
    expected: createStatusTable(204, { stranger: 403 }),
  },
  {
    route: 'DELETE /members/:id',
    variant: 'of another caregiver',
    async createRequest({ server, owner, babyId }) {
      const { userId } = await server.createClient();
      await server.admin.addCaregiver(babyId, userId);
      return createMemberRequest(owner, userId);
    },
    expected: createStatusTable(403, { owner: 204 }),
  },
  {
    route: 'DELETE /members/:id',
    variant: 'of the owner',
    createRequest: ({ owner }) => createMemberRequest(owner, owner.userId),
    expected: createStatusTable(403),
  },
  {
    route: 'DELETE /members/:id',
    variant: 'of nobody',
    createRequest: () => ({ path: `/members/${createRecordId()}` }),
    expected: createStatusTable(403),
  },
];
