import { getInstant } from '../support/fixtures';

export const rows = [
  { collection: 'babies', policy: 'babyOwner', getFields: ({ baby }) => baby.record },
  {
    collection: 'babyEvents',
    policy: 'babyMembers',
    getFields: ({ babyId }) => ({ babyId, type: 'diaper', diaper: 'wet', start: getInstant() }),
  },
];
