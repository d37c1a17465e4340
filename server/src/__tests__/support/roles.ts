const ROLE_SETUPS = {
  owner: (_server, { owner }) => owner,
  caregiver: (_server, { caregiver }) => caregiver,
  async pausedCaregiver(server, { owner, caregiver }) {
    await server.admin.grantPremium(owner.userId, 0);
    return caregiver;
  },
  async removedCaregiver(_server, { owner, caregiver, membershipId }) {
    await owner.request('DELETE', `/members/${membershipId}`);
    return caregiver;
  },
  stranger: (server) => server.createClient(),
  signedOut: (server) => server.signedOutClient,
};

export const ROLES = Object.keys(ROLE_SETUPS);

/** Puts `family` in the state that `role` implies and returns that role's client. */
export async function setUpRole(server, family, role) {
  return ROLE_SETUPS[role](server, family);
}

/** Maps every signed-in role to `status` and `signedOut` to 401, then applies `overrides`. */
export function createStatusTable(status, overrides = {}) {
  return {
    ...Object.fromEntries(ROLES.map((role) => [role, status])),
    signedOut: 401,
    ...overrides,
  };
}
