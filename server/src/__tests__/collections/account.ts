import { getInstant } from '../support/fixtures';

export const rows = [
  {
    collection: 'users',
    policy: 'account',
    getFields: ({ owner }) => ({ id: owner.userId, units: 'imperial', nightMode: 'on' }),
  },
  {
    collection: 'entitlements',
    policy: 'server',
    getFields: ({ owner }) => ({ id: owner.userId, active: true, inTrial: false }),
  },
  {
    collection: 'memberships',
    policy: 'server',
    getFields: ({ babyId, caregiver, membershipId }) => ({
      id: membershipId,
      babyId,
      userId: caregiver.userId,
      role: 'owner',
      joinedAt: getInstant(),
    }),
  },
];
