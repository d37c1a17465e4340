export const rows = [
  {
    collection: 'cycleSettings',
    policy: 'private',
    getFields: () => ({ avgCycleLen: 28, avgPeriodLen: 5 }),
  },
  { collection: 'periods', policy: 'private', getFields: () => ({ start: '2025-01-01' }) },
];
