import { parseTrackerCsv } from '../../import';
import { addMilliseconds } from '../../time';
import { convertToMetric } from '../../units';
import {
  buildEvent,
  buildRecord,
  exportBaby,
  exportCycle,
  exportPregnancy,
  readRows,
  SAMPLES,
} from './samples';

const buildDiaper = (fields) => buildEvent({ type: 'diaper', diaper: 'wet', ...fields });

afterEach(() => setTimeZone('UTC'));

describe('baby export', () => {
  test('keeps an accented name and a note with an emoji, a comma, quotes and a line break', () => {
    const note = 'Ate well 🍼, said "gu"\nthen slept';
    const content = exportBaby({ babyEvents: [buildDiaper({ note })] });

    expect(content.startsWith('\uFEFFBaby,Date,Time,Entry,')).toBe(true);
    expect(readRows(content)).toMatchObject([{ Baby: 'Łucja', Entry: 'Diaper', Note: note }]);
    expect(parseTrackerCsv(content)).toMatchObject({ childNames: ['Łucja'], events: [{ note }] });
  });

  test.each([
    '=1+1',
    '+48 600',
    '-fussy',
    '@SUM(A1)',
    ' =A1',
    '\t=A1',
    '=A1\nB',
    "'=A1",
    '＝A1',
    '1/2',
  ])('writes %j as text that imports unchanged', (note) => {
    const content = exportBaby({ babyEvents: [buildDiaper({ note })] });
    expect(readRows(content)[0].Note).toBe(`'${note}`);
    expect(parseTrackerCsv(content).events[0].note).toBe(note);
  });

  test.each(['metric', 'imperial'])('keeps the dose "6 drops" in %s units', (units) => {
    const dose = { type: 'medication', medName: 'Vitamin D', dose: '6 drops' };
    const content = exportBaby({ babyEvents: [buildEvent(dose)] }, { units });
    expect(readRows(content)).toMatchObject([{ Medicine: 'Vitamin D', Dose: '6 drops' }]);
    expect(parseTrackerCsv(content).events).toMatchObject([dose]);
  });

  test('writes quantities as typed, with the unit in the header', () => {
    const babyEvents = [
      buildEvent({ type: 'feed_bottle', amountMl: convertToMetric(4.5, 'flOz') }),
      buildEvent({ type: 'temperature', tempC: 38 }),
    ];
    expect(readRows(exportBaby({ babyEvents }, { units: 'imperial' }))).toMatchObject([
      { 'Bottle amount (fl oz)': '4.5' },
      { 'Temperature (°F)': '100.4' },
    ]);
  });

  test('summarizes each row in the fifth column, rounded for reading', () => {
    const babyEvents = [
      { type: 'growth', weightKg: convertToMetric(7 + 11 / 16, 'lb'), headCm: 35 },
      { type: 'feed_bottle', amountMl: 40, milkType: 'formula' },
      { type: 'temperature', tempC: 37.3, method: 'rectal', symptoms: ['runnyNose'] },
      { type: 'medication', medName: '=Iron', dose: '6 drops' },
      { type: 'sleep', end: '2026-03-02T09:59:45.000Z' },
    ].map((fields) => buildEvent({ ...fields, start: '2026-03-02T08:00:00.000Z' }));
    const rows = readRows(exportBaby({ babyEvents }, { units: 'imperial' }));
    expect(rows.map((row) => Object.values(row)[4])).toEqual([
      'Weight 7 lb 11 oz, Head 13.78 in',
      '1.35 fl oz, Formula',
      '99.1 °F, Rectal, Runny nose',
      "'=Iron, 6 drops",
      '2 h 0 min',
    ]);
  });

  test('writes each local time with its own offset across a clock change', () => {
    setTimeZone('America/St_Johns');
    const sleep = buildEvent({
      type: 'sleep',
      start: '2026-03-08T02:00:00.000Z',
      end: '2026-03-08T09:00:01.250Z',
    });
    expect(readRows(exportBaby({ babyEvents: [sleep] }))).toMatchObject([
      {
        Date: '2026-03-07',
        Time: '22:30',
        'Duration (min)': '420',
        Start: '2026-03-07 22:30:00 -03:30',
        End: '2026-03-08 06:30:01.250 -02:30',
      },
    ]);
  });

  test('excludes pauses from the duration of a feed', () => {
    expect(readRows(exportBaby(SAMPLES))[0]).toMatchObject({
      'Duration (min)': '17.5',
      'Left (min)': '7',
      'Right (min)': '10.5',
      'Segments (seconds from start)': 'Left 0 to 420; Right 600 to 1230.5',
    });
  });

  test('writes what overlaps the local dates of the range, oldest first', () => {
    setTimeZone('Europe/Berlin');
    const babyEvents = [
      buildDiaper({ note: 'after', start: '2026-03-05T23:00:00.000Z' }),
      buildDiaper({ note: 'last', start: '2026-03-05T22:59:59.999Z' }),
      buildDiaper({ note: 'before', start: '2026-03-04T22:59:00.000Z' }),
      buildEvent({
        type: 'sleep',
        note: 'overlapping',
        start: '2026-03-04T20:00:00.000Z',
        end: '2026-03-05T05:00:00.000Z',
      }),
      buildEvent({ type: 'pump', note: 'running', start: '2026-03-04T19:00:00.000Z' }),
    ];
    const range = { firstDate: '2026-03-05', lastDate: '2026-03-05' };
    const rows = readRows(exportBaby({ ...SAMPLES, babyEvents }, { range }));
    expect(rows.map((row) => row.Note || row.Schedule)).toEqual([
      'Daily at 08:00, 20:00',
      'Every 8 h',
      'As needed, at least 4 h apart, up to 5 in 24 h',
      'running',
      'overlapping',
      'last',
    ]);
  });

  test('names a tooth in words, and lists a photo with its caption', () => {
    const babyEvents = SAMPLES.babyEvents.filter(({ type }) =>
      ['teething', 'photo'].includes(type),
    );
    expect(readRows(exportBaby({ babyEvents }))).toMatchObject([
      { Tooth: 'Lower left central incisor (FDI 71)', Symptoms: 'Drooling; Sore gums' },
      { Entry: 'Photo', 'Photo of': 'Rash', Note: 'A note' },
    ]);
  });

  test('writes only a header without records', () => {
    expect(exportBaby({})).toBe('\uFEFFBaby,Date,Entry,Note,Start,End,Entry ID\r\n');
  });
});

test('the cycle export counts a period from two devices once and leaves an open end blank', () => {
  const periods = [
    ...SAMPLES.periods,
    buildRecord({ start: '2026-03-01' }),
    buildRecord({ start: '2026-03-31' }),
  ];
  expect(readRows(exportCycle({ ...SAMPLES, periods }))).toMatchObject([
    { Entry: 'Usual lengths, from settings', 'Cycle length (days)': '29' },
    { Date: '2026-03-01', 'Period length (days)': '5', 'Cycle length (days)': '30' },
    {
      Entry: 'Day log',
      'Cycle day': '2',
      Bleeding: 'Light',
      Symptoms: 'cramps (strong); __proto__',
    },
    { Date: '2026-03-31', 'Period end': '', 'Cycle length (days)': '' },
  ]);
});

test('the cycle export explains why a long gap has no cycle length', () => {
  const periods = ['2025-01-01', '2025-05-01'].map((start) => buildRecord({ start }));
  const [, firstPeriod] = readRows(exportCycle({ ...SAMPLES, periods }));
  expect(firstPeriod.Note).toBe('No other period was logged for 120 days');
});

test('the pregnancy export rounds a converted weight and times a contraction in seconds', () => {
  const [event] = SAMPLES.pregnancyEvents;
  const pregnancyEvents = [
    { ...event, type: 'weight', weightKg: 63.8 },
    { ...event, type: 'contraction', end: addMilliseconds(event.start, 42_300) },
  ];
  const records = { ...SAMPLES, dayLogs: [], pregnancyEvents };
  expect(readRows(exportPregnancy(records, { units: 'imperial' })).slice(1)).toMatchObject([
    { 'Weight (lb)': '140.7' },
    { 'Contraction length (seconds)': '42' },
  ]);
});

test('the pregnancy export has its own records only, with the gestation and the chosen units', () => {
  const [dayLog] = SAMPLES.dayLogs;
  const events = SAMPLES.pregnancyEvents.filter(({ type }) => ['weight', 'glucose'].includes(type));
  const records = {
    ...SAMPLES,
    dayLogs: [dayLog, { ...dayLog, date: '2025-01-01' }, { ...dayLog, date: '2026-05-29' }],
    pregnancyEvents: [...events, { ...events[0], pregnancyId: dayLog.id }],
  };
  expect(
    readRows(exportPregnancy(records, { units: 'imperial', glucoseUnit: 'mgDl' })),
  ).toMatchObject([
    { Entry: 'Pregnancy', 'Due date': '2026-06-01' },
    { Entry: 'Day log', Gestation: '27w 0d' },
    { Entry: 'Weight', 'Weight (lb)': '150' },
    { Entry: 'Glucose', 'Glucose (mg/dL)': '95', 'Glucose timing': 'Fasting' },
  ]);
});
