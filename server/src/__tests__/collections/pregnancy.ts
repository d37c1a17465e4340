export const rows = [
  {
    collection: 'pregnancies',
    policy: 'private',
    getFields: () => ({ dueDate: '2025-01-01', status: 'active' }),
  },
];
