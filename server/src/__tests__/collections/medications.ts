export const rows = [
  {
    collection: 'medicationSchedules',
    policy: 'babyMembers',
    getFields: ({ babyId }) => ({
      babyId,
      medName: 'Vitamin D',
      kind: 'daily',
      clockTimes: ['08:00'],
      startedAt: '2026-01-01T00:00:00.000Z',
    }),
  },
];
