import {
  createPregnancyDeletionChanges,
  createPregnancyEndingChanges,
  validatePregnancyEnding,
} from '../ending';
import {
  buildPregnancy,
  buildRecord,
  DUE_DATE,
  listIssues,
  listRecords,
  NOW,
  TODAY,
} from './builders';

const pregnancy = buildPregnancy();
const earlierPregnancy = buildPregnancy({
  dueDate: '2024-05-01',
  status: 'born',
  endedAt: '2024-05-03',
});
const records = {
  pregnancies: [pregnancy, earlierPregnancy],
  dayLogs: ['2024-04-01', '2025-12-31', '2026-01-01', '2026-07-01', '2026-07-02'].map((date) =>
    buildRecord({ date }),
  ),
  pregnancyEvents: [pregnancy, earlierPregnancy].map(({ id }) =>
    buildRecord({ pregnancyId: id, start: NOW }),
  ),
};
const ended = { ...pregnancy, status: 'ended', endedAt: '2026-07-01' };

test('keeping the logs changes only the pregnancy', () => {
  expect(
    createPregnancyEndingChanges({ endedAt: '2026-07-01', logRetention: 'keep' }, records, NOW),
  ).toEqual([{ collection: 'pregnancies', record: ended }]);
});

test('deleting the logs deletes the pregnancy, its events and the day logs of its span', () => {
  const changes = createPregnancyEndingChanges(
    { endedAt: '2026-07-01', logRetention: 'delete' },
    records,
    NOW,
  );

  expect(listRecords(changes, 'pregnancies')).toEqual([{ ...ended, deleted: true }]);
  expect(listRecords(changes, 'pregnancyEvents')).toMatchObject([
    { pregnancyId: pregnancy.id, deleted: true },
  ]);
  expect(listRecords(changes, 'dayLogs')).toMatchObject([
    { date: '2026-01-01', deleted: true },
    { date: '2026-07-01', deleted: true },
  ]);
});

test('a deletion keeps the day logs that a later pregnancy also spans', () => {
  const laterPregnancy = buildPregnancy({ dueDate: '2027-04-01' });
  const changes = createPregnancyDeletionChanges([ended], {
    ...records,
    pregnancies: [ended, laterPregnancy],
  });

  expect(listRecords(changes, 'dayLogs')).toMatchObject([{ date: '2026-01-01' }]);
  expect(listRecords(changes, 'pregnancies')).toMatchObject([{ id: ended.id }]);
});

test.each([
  ['2025-12-31', DUE_DATE, ['endedAt: before_pregnancy']],
  ['2026-01-01', DUE_DATE, []],
  [TODAY, DUE_DATE, []],
  ['2026-07-07', DUE_DATE, ['endedAt: in_future']],
  [TODAY, '2030-01-01', []],
])('an ending on %s of a pregnancy due %s reports %j', (endedAt, dueDate, expected) => {
  expect(
    listIssues(validatePregnancyEnding({ endedAt, logRetention: 'keep' }, dueDate, TODAY)),
  ).toEqual(expected);
});
