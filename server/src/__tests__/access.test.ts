import { COLLECTION_NAMES, getCollection, validateRecord } from '@moonwren/core';
import { uniq } from 'es-toolkit';
import { AUTHENTICATED_ROUTERS, PUBLIC_ROUTERS } from '../http/routers';
import {
  createChange,
  editChange,
  getInstant,
  listOutcomes,
  createFamily,
  setUpServer,
} from './support/fixtures';
import { ROLES, setUpRole } from './support/roles';
import { buildRequest, COLLECTION_ROWS, ROUTE_ROWS } from './support/tables';

/**
 * The roles whose push changes the owner's record, and the outcome for the others. A push of a
 * private record's id is applied to the pusher's own scope, so it reveals nothing.
 */
const POLICIES = {
  private: { writers: ['owner'], outcome: 'applied' },
  account: { writers: ['owner'], outcome: 'forbidden' },
  server: { writers: [], outcome: 'forbidden' },
  babyOwner: { writers: ['owner'], outcome: 'forbidden' },
  babyMembers: {
    writers: ['owner', 'caregiver'],
    outcome: 'forbidden',
    pausedCaregiver: 'sharing_paused',
  },
};
const SIGNED_IN_ROLES = ROLES.filter((role) => role !== 'signedOut');

const server = setUpServer();

test('every route has a row', () => {
  const routes = [...PUBLIC_ROUTERS, ...AUTHENTICATED_ROUTERS]
    .flatMap((createRouter) => createRouter({}).stack)
    .flatMap(({ route }) =>
      Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`),
    );
  expect(uniq(ROUTE_ROWS.map(({ route }) => route)).sort()).toEqual(routes.sort());
});

test('every collection has a row', () => {
  expect(COLLECTION_ROWS.map(({ collection }) => collection).sort()).toEqual(
    [...COLLECTION_NAMES].sort(),
  );
});

describe.each(ROUTE_ROWS.map((row) => ({ variant: '', ...row })))('$route $variant', (row) => {
  test.each(ROLES)('as %s', async (role) => {
    const family = await createFamily(server);
    const { method, path, body, headers } = await buildRequest(row, family);
    const client = await setUpRole(server, family, role);
    expect((await client.request(method, path, body, headers)).status).toBe(row.expected[role]);
  });
});

describe.each(COLLECTION_ROWS)('$collection', ({ collection, policy: policyName, getFields }) => {
  const policy = POLICIES[policyName];

  test.each(SIGNED_IN_ROLES)('as %s', async (role) => {
    const family = await createFamily(server);
    const change = createChange(collection, getFields(family));
    expect(validateRecord(collection, change.record, getInstant()).issues).toBeUndefined();
    await family.owner.push([change]);
    const client = await setUpRole(server, family, role);
    const ownerPage = await family.owner.pull();

    const ownerIds = ownerPage.changes.map(({ record }) => record.id);
    const babyChanges = ownerPage.changes.filter(
      (each) => getCollection(each.collection).scope === 'baby',
    );
    const visibleChanges = (await client.pull()).changes.filter(({ record }) =>
      ownerIds.includes(record.id),
    );
    expect(visibleChanges).toEqual(
      { owner: ownerPage.changes, caregiver: babyChanges }[role] ?? [],
    );

    const isWriter = policy.writers.includes(role);
    const results = await client.push([editChange(change, {})]);
    expect(listOutcomes(results)).toEqual([
      isWriter ? 'applied' : (policy[role] ?? policy.outcome),
    ]);
    expect(!isWriter && JSON.stringify(results[0].record ?? {}).includes(family.owner.userId)).toBe(
      false,
    );
    expect((await family.owner.pull({ since: ownerPage.cursor })).changes).toHaveLength(
      isWriter ? 1 : 0,
    );
  });
});

test.each(COLLECTION_ROWS.filter(({ policy }) => policy === 'babyMembers'))(
  "$collection: an id from another family's baby is neither overwritten nor returned",
  async ({ collection, getFields }) => {
    const [family, otherFamily] = await Promise.all([createFamily(server), createFamily(server)]);
    const change = createChange(collection, getFields(family));
    await family.owner.push([change]);
    const { cursor } = await family.owner.pull();
    expect(
      await otherFamily.owner.push([editChange(change, { babyId: otherFamily.babyId })]),
    ).toEqual([
      {
        id: change.record.id,
        status: 'rejected',
        error: expect.objectContaining({ code: 'forbidden' }),
      },
    ]);
    expect((await family.owner.pull({ since: cursor })).changes).toEqual([]);
  },
);
