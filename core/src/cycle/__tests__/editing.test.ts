import fc from 'fast-check';
import {
  countDaysBetween,
  createFlowPeriodChanges,
  createPeriodChanges,
  createPeriodLengthChanges,
  getDefaultFlow,
  getPeriodAction,
  getPeriodStatus,
  resolveCycleSettings,
  validateCycleSetup,
  validatePeriodDates,
  type DayLog,
  type DraftChange,
  type Flow,
  type Period,
  type PeriodDates,
  type Pregnancy,
} from '../..';
import {
  buildDayLog,
  buildHistory,
  buildPeriod,
  buildPregnancy,
  getDaysAgo,
  SETTINGS,
  TODAY,
} from './fixtures';

function createStore(periods: Period[] = [], pregnancies: Pregnancy[] = []) {
  const records = { periods, dayLogs: [] as DayLog[] };
  const getHistory = () => buildHistory(records.periods, pregnancies);
  function applyChanges(changes: DraftChange[]) {
    for (const { collection, record } of changes) {
      const others = records[collection as 'periods'].filter(({ id }) => id !== record.id);
      Object.assign(records, { [collection]: record.deleted ? others : [...others, record] });
    }
  }
  return {
    records,
    getHistory,
    saveFlow(daysAgo: number, flow: Flow, deleted = false) {
      const stored = records.dayLogs.find(({ date }) => date === getDaysAgo(daysAgo));
      const record = { ...(stored ?? buildDayLog(daysAgo, { mood: 3 })), flow, deleted };
      const periodChanges = createFlowPeriodChanges(getHistory(), records.dayLogs, record);
      applyChanges([{ collection: 'dayLogs', record }, ...periodChanges]);
    },
    replaceLastPeriod(next?: PeriodDates) {
      const previous = getHistory().cycles.at(-1)?.period;
      applyChanges(createPeriodChanges(getHistory(), records.dayLogs, { previous, next }));
    },
    /** Each period's start and, if it has one, end, in days before today. */
    listPeriods: () =>
      records.periods.map(({ start, end }) =>
        (end ? [start, end] : [start]).map((date) => countDaysBetween(date, TODAY)),
      ),
    listFlows: () =>
      Object.fromEntries(
        records.dayLogs.map(({ date, flow }) => [countDaysBetween(date, TODAY), flow]),
      ),
  };
}

describe('a saved flow updates periods', () => {
  test.each<[string, Period[], [number, Flow][], number[][]]>([
    ['spotting starts no period', [], [[0, 'spotting']], []],
    ['flow today starts an open period', [], [[0, 'light']], [[0]]],
    [
      'consecutive past days form one period',
      [],
      [
        [20, 'heavy'],
        [19, 'light'],
        [21, 'light'],
      ],
      [[21, 19]],
    ],
    ['an earlier day moves the start', [buildPeriod(1)], [[2, 'light']], [[2]]],
    [
      'an earlier start keeps later flow',
      [buildPeriod(4)],
      [
        [0, 'light'],
        [5, 'light'],
      ],
      [[5, 0]],
    ],
    ['flow past the typical length extends', [buildPeriod(5)], [[0, 'light']], [[5, 0]]],
    ['two days without flow do not split', [buildPeriod(20, 9)], [[9, 'light']], [[20, 9]]],
    ['flow on cycle day 11 starts a period', [buildPeriod(10, 5)], [[0, 'light']], [[10, 6], [0]]],
    [
      'a later day without flow closes a new period',
      [],
      [
        [0, 'none'],
        [2, 'medium'],
      ],
      [[2, 2]],
    ],
    ['no flow ends an open period', [buildPeriod(3)], [[0, 'none']], [[3, 1]]],
    [
      'no flow on the last day trims',
      [buildPeriod(20, 5)],
      [
        [17, 'none'],
        [16, 'spotting'],
      ],
      [[20, 18]],
    ],
    ['no flow on the first day trims', [buildPeriod(20, 5)], [[20, 'spotting']], [[19, 16]]],
    ['no flow in the middle changes nothing', [buildPeriod(20, 5)], [[18, 'none']], [[20, 16]]],
    [
      'clearing the only flow deletes',
      [],
      [
        [1, 'heavy'],
        [1, 'none'],
      ],
      [],
    ],
    ['duplicates are replaced together', [buildPeriod(3), buildPeriod(2)], [[0, 'none']], [[3, 1]]],
  ])('%s', (_, periods, flows, expected) => {
    const store = createStore(periods);
    flows.forEach(([daysAgo, flow]) => store.saveFlow(daysAgo, flow));
    expect(store.listPeriods()).toEqual(expected);
  });

  test('deleting the only log with flow deletes its period', () => {
    const store = createStore();
    store.saveFlow(0, 'medium');
    store.saveFlow(0, 'medium', true);
    expect(store.listPeriods()).toEqual([]);
  });

  test.each([
    ['in a pregnancy', 0, buildPregnancy(70)],
    ['41 days after a birth', 0, buildPregnancy(320, 'born', 41)],
    ['42 days after a birth', 1, buildPregnancy(320, 'born', 42)],
    ['13 days after a loss', 0, buildPregnancy(80, 'ended', 13)],
    ['14 days after a loss', 1, buildPregnancy(80, 'ended', 14)],
  ])('bleeding %s starts %d periods', (_, expectedCount, pregnancy) => {
    const store = createStore([], [pregnancy]);
    expect(getPeriodAction(store.getHistory())?.type).toBe(expectedCount ? 'start' : undefined);
    store.saveFlow(0, 'heavy');
    expect(store.listPeriods()).toHaveLength(expectedCount);
  });

  test('after any saves, every day with flow is in a period and every period starts with no contrary log', () => {
    const save = fc.tuple(
      fc.nat(24),
      fc.constantFrom<Flow>('none', 'spotting', 'medium', 'medium'),
    );
    fc.assert(
      fc.property(fc.array(save, { maxLength: 25, size: 'max' }), (saves) => {
        const store = createStore();
        saves.forEach(([daysAgo, flow]) => store.saveFlow(daysAgo, flow));
        const history = store.getHistory();
        const startDates = history.cycles.map(({ start }) => start);
        const conflictingLogs = store.records.dayLogs.filter(({ date, flow }) =>
          flow === 'medium'
            ? getPeriodStatus(history, date) !== 'logged'
            : startDates.includes(date),
        );
        expect(conflictingLogs).toEqual([]);
      }),
      { seed: 7, numRuns: 200 },
    );
  });
});

describe('a saved period updates flow', () => {
  test('a new period gives its logs flow, and keeps spotting after its first day', () => {
    const store = createStore();
    store.records.dayLogs = [21, 19].map((daysAgo) => buildDayLog(daysAgo));
    [20, 18].forEach((daysAgo) => store.saveFlow(daysAgo, 'spotting'));
    store.replaceLastPeriod(buildPeriod(20, 4));
    expect(store.listFlows()).toEqual({ 21: 'none', 20: 'medium', 19: 'medium', 18: 'spotting' });
    expect(
      [17, 16].map((daysAgo) => getDefaultFlow(store.getHistory(), getDaysAgo(daysAgo))),
    ).toEqual(['medium', 'none']);
  });

  test('shortening or deleting a period clears only the flow of the removed days', () => {
    const store = createStore([buildPeriod(20, 3), buildPeriod(20)]);
    [20, 19, 18].forEach((daysAgo) => store.saveFlow(daysAgo, 'heavy'));
    store.replaceLastPeriod(buildPeriod(20, 2));
    expect(store.listFlows()).toEqual({ 20: 'heavy', 19: 'heavy', 18: 'none' });
    store.replaceLastPeriod();
    expect(store.listPeriods()).toEqual([]);
    expect(store.records.dayLogs).toMatchObject(Array(3).fill({ flow: 'none', mood: 3 }));
  });

  test('backdating an open period keeps the flow past its estimated end', () => {
    const store = createStore();
    [2, 0].forEach((daysAgo) => store.saveFlow(daysAgo, 'heavy'));
    store.replaceLastPeriod(buildPeriod(6));
    expect(store.listPeriods()).toEqual([[6, 0]]);
    expect(store.listFlows()).toEqual({ 2: 'heavy', 0: 'heavy' });
  });

  test('deleting a period keeps bleeding logged in a pregnancy', () => {
    const store = createStore([buildPeriod(20, 3)], [buildPregnancy(70)]);
    store.saveFlow(20, 'light');
    store.replaceLastPeriod();
    expect(store.listFlows()).toEqual({ 20: 'light' });
  });
});

test.each([
  [0, undefined, 'end'],
  [7, undefined, 'end'],
  [8, undefined, 'edit'],
  [3, 4, 'edit'],
  [10, undefined, 'start'],
])(
  '%d days after the start of a period of %s days, the action is %s',
  (daysAgo, dayCount, expected) => {
    expect(getPeriodAction(buildHistory([buildPeriod(daysAgo, dayCount)]))?.type).toBe(expected);
  },
);

test.each<[number, DayLog, string[]]>([
  [3, buildDayLog(17, { flow: 'light' }), [getDaysAgo(17)]],
  [3, buildDayLog(18, { flow: 'light' }), []],
  [7, buildDayLog(14), [getDaysAgo(16)]],
  [7, buildDayLog(13), []],
])(
  'a typical length of %d closes an open period only if a log contradicts it (%#)',
  (length, dayLog, expectedEnds) => {
    const changes = createPeriodLengthChanges(buildHistory([buildPeriod(20)]), [dayLog], length);
    expect(changes).toMatchObject(expectedEnds.map((end) => ({ record: { end } })));
  },
);

describe('validation', () => {
  const history = buildHistory([buildPeriod(30, 5)], [buildPregnancy(600, 'born', 320)]);

  test.each([
    ['start', 'required', {}],
    ['start', 'in_future', buildPeriod(-1)],
    ['end', 'in_future', buildPeriod(1, 3)],
    ['end', 'end_before_start', buildPeriod(2, 0)],
    ['end', 'too_long', buildPeriod(200, 91)],
    ['start', 'overlaps_period', buildPeriod(33, 4)],
    ['start', 'overlaps_period', buildPeriod(22)],
    ['start', 'in_pregnancy', buildPeriod(400)],
  ])('reports %s as %s', (path, code, dates) => {
    expect(validatePeriodDates(history, dates)).toMatchObject({ issues: [{ path, code }] });
  });

  test('accepts an edit that overlaps only the edited period, and the last period before a pregnancy', () => {
    expect(
      validatePeriodDates(history, buildPeriod(31, 5), history.cycles[0]?.period).success,
    ).toBe(true);
    expect(validatePeriodDates(history, buildPeriod(600, 5)).success).toBe(true);
  });

  test('setup reports every invalid field, and needs no date when the period is skipped', () => {
    expect(validateCycleSetup(history, { avgCycleLen: 46, avgPeriodLen: 1 })).toMatchObject({
      issues: [{ path: 'start' }, { path: 'avgCycleLen' }, { path: 'avgPeriodLen' }],
    });
    expect(validateCycleSetup(history, { ...SETTINGS, skipsPeriod: true, start: TODAY })).toEqual({
      success: true,
      record: { ...SETTINGS, skipsPeriod: true },
    });
  });

  test('default settings have the same id on every device of one user', () => {
    expect(resolveCycleSettings('a', [])).toEqual({
      id: resolveCycleSettings('a', []).id,
      ...SETTINGS,
    });
    expect(resolveCycleSettings('b', []).id).not.toBe(resolveCycleSettings('a', []).id);
  });
});
