export const rows = [
  {
    collection: 'medicationSchedules',
    policy: 'babyMembers',
    getFields: ({ babyId }) => ({ babyId, medName: 'Vitamin D' }),
  },
];
