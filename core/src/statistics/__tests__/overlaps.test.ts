import {
  findTimerOverlaps,
  keepTimerOverlap,
  mergeBabyEvents,
  mergeTimerOverlap,
  validateRecord,
} from '../..';
import { buildSleep, buildTimer, parseLocalTime } from './builders';

const buildFeed = (start, end, fields) => buildTimer('feed_breast', start, end, fields);

const buildSegment = (side, start, end) => ({
  side,
  start: parseLocalTime(start),
  ...(end && { end: parseLocalTime(end) }),
});

/** Applies `records` to `events` by the server's rules, as saved at `clockTime`. */
function applyRecords(events, records, clockTime = '20:00') {
  const updatedAt = parseLocalTime(clockTime);
  const eventsById = new Map(events.map((event) => [event.id, event]));
  for (const record of records) {
    const incoming = { ...record, updatedAt };
    const stored = eventsById.get(record.id);
    expect(validateRecord('babyEvents', incoming, updatedAt).success).toBe(true);
    eventsById.set(record.id, stored ? mergeBabyEvents(stored, incoming) : incoming);
  }
  return [...eventsById.values()];
}

const omitDeleted = (events) => events.filter(({ deleted }) => !deleted);

const mergeFirstOverlap = (events, clockTime) =>
  applyRecords(events, mergeTimerOverlap(findTimerOverlaps(events)[0]), clockTime);

const buildStoppedSleep = (start, end) => buildSleep(start, end, { needsReview: true });
const buildStoppedPump = (fields) =>
  buildTimer('pump', '10:00', '10:05', { needsReview: true, ...fields });

const OVERLAPS = [
  ['overlapping sleeps', buildSleep('10:00', '11:00'), buildSleep('10:30', '11:30')],
  ['a feed inside another', buildFeed('10:00', '11:00'), buildFeed('10:10', '10:20')],
  ['a sleep inside a running one', buildSleep('10:00'), buildSleep('10:10', '10:20')],
  ['a stopped and a running timer', buildStoppedSleep('10:00', '10:05'), buildSleep('10:05')],
  [
    'a stopped and a finished timer',
    buildStoppedSleep('10:00', '10:05'),
    buildSleep('10:05', '11:00'),
  ],
  [
    'a stopped pump timer',
    buildStoppedPump(),
    buildTimer('pump', '10:05', '10:20', { leftMl: 60 }),
  ],
];

describe.each(OVERLAPS)('%s', (_name, earlier, later) => {
  const events = [earlier, later];

  test('is found in any order', () => {
    expect(findTimerOverlaps([later, earlier])).toEqual([{ earlier, later }]);
  });

  test('merges into one entry, and the server accepts the undo', () => {
    const mergedEvents = mergeFirstOverlap(events);
    expect(omitDeleted(mergedEvents)).toMatchObject([{ start: earlier.start }]);
    expect(omitDeleted(mergedEvents)[0].needsReview).toBeUndefined();

    const updatedAt = parseLocalTime('20:01');
    expect(applyRecords(mergedEvents, events, '20:01').slice(0, 2)).toEqual(
      events.map((event) => ({ ...event, updatedAt })),
    );
  });

  test('is not found again once both are kept', () => {
    const keptEvents = applyRecords(events, keepTimerOverlap({ earlier, later }));
    expect(omitDeleted(keptEvents)).toHaveLength(2);
    expect(findTimerOverlaps(keptEvents)).toEqual([]);
  });
});

test.each([
  ['adjoining sleeps', buildSleep('10:00', '11:00'), buildSleep('11:00', '12:00')],
  ['a feed during a sleep', buildSleep('10:00', '11:00'), buildFeed('10:10', '10:20')],
  ['twins', buildSleep('10:00', '11:00'), buildSleep('10:00', '11:00', { babyId: 'twin' })],
  [
    'a deleted sleep',
    buildSleep('10:00', '11:00'),
    buildSleep('10:00', '11:00', { deleted: true }),
  ],
  [
    'a pump session with a volume',
    buildStoppedPump({ leftMl: 20 }),
    buildTimer('pump', '10:05', '10:20'),
  ],
])('no overlap is found for %s', (_name, ...events) => {
  expect(findTimerOverlaps(events)).toEqual([]);
});

test('a new entry that overlaps a kept pair is found', () => {
  const keptSleeps = ['10:00', '10:30'].map((start) =>
    buildSleep(start, '11:00', { needsReview: false }),
  );
  expect(findTimerOverlaps([...keptSleeps, buildSleep('09:00', '10:15')])).toHaveLength(1);
});

test('a merge keeps both notes and counts shared time on one side once', () => {
  const events = [
    buildFeed('10:00', '10:10', { side: 'left', note: 'Sleepy' }),
    buildFeed('10:05', '10:25', {
      side: 'right',
      note: 'Spat up',
      segments: [buildSegment('left', '10:05', '10:12'), buildSegment('right', '10:15', '10:25')],
    }),
  ];
  expect(omitDeleted(mergeFirstOverlap(events))).toMatchObject([
    {
      start: parseLocalTime('10:00'),
      end: parseLocalTime('10:25'),
      note: 'Sleepy\nSpat up',
      side: 'right',
      segments: [buildSegment('left', '10:00', '10:12'), buildSegment('right', '10:15', '10:25')],
    },
  ]);
});

test('a merge keeps the time of a feed without a side', () => {
  const events = [buildFeed('10:00', '10:10'), buildFeed('10:05', '10:20', { side: 'left' })];
  const [merged] = omitDeleted(mergeFirstOverlap(events));
  expect(merged.segments).toEqual([buildSegment('left', '10:00', '10:20')]);
});

test('a merged pump session keeps the id and volume of the finished one', () => {
  const session = buildTimer('pump', '10:05', '10:20', { leftMl: 60 });
  expect(omitDeleted(mergeFirstOverlap([buildStoppedPump(), session]))).toMatchObject([
    { id: session.id, leftMl: 60 },
  ]);
});

test('a merged running feed runs on, and a stop made without the merge erases none of it', () => {
  const runningFeed = buildFeed('10:05', undefined, { segments: [buildSegment('right', '10:05')] });
  const stoppedFeed = buildFeed('10:00', '10:05', { side: 'left', needsReview: true });
  const mergedEvents = mergeFirstOverlap([stoppedFeed, runningFeed], '10:10');
  const [merged] = omitDeleted(mergedEvents);
  expect(merged.end).toBeUndefined();
  expect(merged.segments).toEqual([
    buildSegment('left', '10:00', '10:05'),
    buildSegment('right', '10:05'),
  ]);

  const staleStop = { ...runningFeed, end: parseLocalTime('10:20') };
  expect(applyRecords(mergedEvents, [staleStop], '10:20')).toContainEqual(merged);
});

test('three timers that stopped one another merge into one', () => {
  const events = [
    buildStoppedSleep('10:00', '10:05'),
    buildStoppedSleep('10:05', '10:08'),
    buildSleep('10:08', '11:00'),
  ];
  expect(omitDeleted(mergeFirstOverlap(mergeFirstOverlap(events), '20:01'))).toMatchObject([
    { start: parseLocalTime('10:00'), end: parseLocalTime('11:00') },
  ]);
});
