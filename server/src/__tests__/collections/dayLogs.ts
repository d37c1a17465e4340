export const rows = [
  {
    collection: 'dayLogs',
    policy: 'private',
    getFields: () => ({ date: '2025-01-01', flow: 'light', symptoms: ['cramps'] }),
  },
];
