import { intersection } from 'es-toolkit';
import { buildEvent, exportBaby } from '../../export/__tests__/samples';
import { createRecordId } from '../../records';
import { planFiles, readFixture } from './support';

const text = readFixture('huckleberry');
const [header, ...lines] = text.split('\n');
const listIds = ({ newEvents }) => newEvents.map(({ id }) => id);

afterEach(() => setTimeZone('UTC'));

test('one file adds its events once for each baby', () => {
  const first = planFiles([text]);
  const second = planFiles([text], { baby: { id: createRecordId(), birthDate: '2025-01-01' } });
  expect(second.newEvents).toHaveLength(9);
  expect(intersection(listIds(first), listIds(second))).toEqual([]);
  expect(planFiles([text], { storedEvents: first.newEvents })).toMatchObject({
    newEvents: [],
    existingCount: 9,
  });
});

test('an overlapping file adds only its other rows, in any time zone and after edits', () => {
  const { newEvents } = planFiles([[header, ...lines.slice(0, 4)].join('\n')]);
  const storedEvents = newEvents.map((event) => ({ ...event, note: 'Edited' }));
  setTimeZone('America/Denver');
  const plan = planFiles([text], { storedEvents });
  expect([plan.newEvents.length, plan.existingCount]).toEqual([5, 4]);
});

test('skips exact duplicates, within and between files, but not rows that differ in seconds', () => {
  const diapers =
    'Baby,Time,Status\nA,13/3/26 8:00:01,Wet\nA,13/3/26 8:00:01,Wet\nA,13/3/26 8:00:50,Wet';
  const plan = planFiles([diapers, diapers]);
  expect(plan.newEvents).toHaveLength(2);
  expect(plan.skippedRows.map(({ reason }) => reason)).toEqual(Array(4).fill('duplicate_row'));
});

test('skips rows from before the birth or in the future', () => {
  expect(planFiles(['Baby,Time,Status\nA,13/3/24 8:00,Wet\nA,13/3/28 8:00,Wet'])).toMatchObject({
    newEvents: [],
    skippedRows: [{ reason: 'before_birth' }, { reason: 'in_future' }],
  });
});

test.each(['sleep', 'feed_breast', 'pump'])(
  'skips an exported %s timer that is running',
  (type) => {
    expect(planFiles([exportBaby({ babyEvents: [buildEvent({ type })] })])).toMatchObject({
      newEvents: [],
      skippedRows: [{ reason: 'still_running' }],
    });
  },
);
