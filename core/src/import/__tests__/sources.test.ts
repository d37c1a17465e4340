import { MINUTE_MS } from '../../time';
import { getSideMs } from '../../timers';
import { parseTrackerCsv } from '..';
import { HUCKLEBERRY_HEADER, readFixture } from './support';

const BUDDY_HEADER = 'id,child_id,child_first_name,child_last_name';
const NARA_HEADER = 'Type,_activityKey,Start Date/time (Epoch)';

const toMarchInstant = (dayAndTime) => `2026-03-${dayAndTime.replace(' ', 'T')}:00.000Z`;
const getSideMinutes = (timer) =>
  ['left', 'right'].map((side) => getSideMs(timer, side) / MINUTE_MS);
const listReasons = ({ skippedRows }) => skippedRows.map(({ line, reason }) => [line, reason]);

afterEach(() => setTimeZone('UTC'));

describe('samples', () => {
  test('Huckleberry', () => {
    const csv = parseTrackerCsv(readFixture('huckleberry'));
    expect(csv.source).toBe('huckleberry');
    expect(csv.events).toMatchObject([
      {
        type: 'sleep',
        start: toMarchInstant('02 19:50'),
        end: toMarchInstant('03 06:15'),
        note: 'Settled late\nWindow open\nPlace: Nursing',
      },
      { type: 'feed_breast' },
      { type: 'feed_breast' },
      { type: 'feed_bottle', amountMl: expect.closeTo(133.08), milkType: 'formula' },
      { type: 'diaper', diaper: 'both', stoolColor: 'green', note: expect.stringMatching(/rash/) },
      { type: 'pump', amountMl: 95, end: toMarchInstant('02 10:15') },
      { type: 'pump', leftMl: 60, rightMl: 45 },
      { weightKg: expect.closeTo(6.745, 3), heightCm: expect.closeTo(63.4), headCm: 41.5 },
      { type: 'medication', medName: 'Vitamin D', dose: '2drops' },
    ]);
    expect(csv.events.slice(1, 3).flatMap(getSideMinutes)).toEqual([11, 6, 9, 0]);
    expect(listReasons(csv)).toEqual([
      [6, 'out_of_range'],
      [8, 'dry_diaper'],
      [9, 'unsupported_type'],
      [10, 'unsupported_type'],
    ]);
  });

  test('Nara Baby, in the zone that the file states', () => {
    setTimeZone('Asia/Tokyo');
    const csv = parseTrackerCsv(readFixture('nara'));
    expect(csv.events).toMatchObject([
      { type: 'feed_breast', start: toMarchInstant('02 08:00') },
      { type: 'feed_bottle', amountMl: expect.closeTo(89.15) },
      { type: 'sleep', start: toMarchInstant('02 12:00'), end: toMarchInstant('02 13:30') },
      { type: 'diaper', diaper: 'both' },
    ]);
    expect(getSideMinutes(csv.events[0])).toEqual([7, 5]);
    expect(listReasons(csv)).toEqual([[7, 'unsupported_type']]);
  });

  test('Glow Baby', () => {
    expect(parseTrackerCsv(readFixture('glow-bottle'))).toMatchObject({
      events: [
        { amountMl: 120, start: toMarchInstant('02 12:40') },
        { amountMl: 90, start: toMarchInstant('02 00:05') },
      ],
      skippedRows: [],
    });
  });

  test('Baby Tracker, day first and month first', () => {
    expect(parseTrackerCsv(readFixture('nighp-sleep-day-first'))).toMatchObject({
      events: [
        { start: toMarchInstant('02 15:10'), end: toMarchInstant('02 15:55') },
        { start: toMarchInstant('14 00:20'), end: toMarchInstant('14 02:30') },
      ],
      skippedRows: [{ line: 4, reason: 'missing_duration' }],
    });
    const { events } = parseTrackerCsv(readFixture('nighp-pump-month-first'));
    expect(events).toMatchObject([
      { type: 'pump', start: toMarchInstant('15 21:05') },
      {
        start: toMarchInstant('14 06:30'),
        leftMl: expect.closeTo(59.15),
        rightMl: expect.closeTo(44.36),
      },
    ]);
    expect(Object.keys(events[0]).filter((field) => field.endsWith('Ml'))).toEqual([]);
  });

  test('Baby Buddy', () => {
    const csv = parseTrackerCsv(readFixture('baby-buddy-feeding'), { units: 'metric' });
    expect(csv.events).toMatchObject([{ amountMl: 92.5 }, { type: 'feed_breast' }]);
    expect(getSideMinutes(csv.events[1])).toEqual([14, 0]);
    expect(listReasons(csv)).toEqual([[4, 'unsupported_type']]);
  });
});

test.each([
  [
    'Begin time,End time\n03/02/2026 11:30:00 PM,03/03/2026 1:00:00 AM',
    [{ type: 'sleep', end: toMarchInstant('03 01:00') }],
  ],
  [
    'Diaper time,In the diaper,Color,Texture\n03/02/2026 1:00:00 PM,poo,Green,Seedy',
    [{ diaper: 'soiled', stoolColor: 'green', note: 'Texture: Seedy' }],
  ],
  [
    'Date,Weight(kg),Weight(lb),Height(in)\n2026/03/02,5.8,12.79,25',
    [{ weightKg: 5.8, heightCm: 63.5 }],
  ],
  [
    'Baby,Time,Duration(minutes),Note\nA,13/3/26 3:38\u202Fam,"1,331"',
    [{ type: 'sleep', end: toMarchInstant('14 01:49') }],
  ],
  [
    'Baby,Time,Start side,Left duration (min),Right duration (min),Total (min)\nA,13/3/26 8:00,Right,4,6,10',
    [{ type: 'feed_breast', side: 'left', end: toMarchInstant('13 08:10') }],
  ],
  ['Baby,Time,Amount (ml),Note\nA,13/3/26 8:00,90', [{ amountMl: 90, milkType: 'formula' }]],
  ['Baby,Time,Status,Note\nA,13/3/26 8:00,Mixed', [{ diaper: 'both' }]],
  [
    'Baby,Time,Medication name,Amount,,Note\nA,13/3/26 8:00,Vitamin D,6,drops',
    [{ medName: 'Vitamin D', dose: '6 drops' }],
  ],
  [
    'Time,Left amount (ml),Right amount (ml),Total amount (ml)\n13/3/26 8:00,60,,105',
    [{ amountMl: 105, note: 'Left: 60 ml' }],
  ],
  [
    `${BUDDY_HEADER},start,end,nap,notes,tags\n1,1,A,,2026-03-02 07:00:00,2026-03-02 08:00:00,1,Car,trip`,
    [{ type: 'sleep', note: 'Car\nNap\nTags: trip' }],
  ],
  [
    `${BUDDY_HEADER},time,wet,solid,color,amount\n1,1,A,,2026-03-02 07:00:00,1,0,,2`,
    [{ diaper: 'wet', note: 'Amount: 2' }],
  ],
  [
    `${BUDDY_HEADER},amount,time\n1,1,A,,80,2026-03-02 07:00:00`,
    [{ type: 'pump', amountMl: 80, end: toMarchInstant('02 07:00') }],
  ],
  [`${BUDDY_HEADER},temperature,time\n1,1,A,,"37,5",2026-03-02 07:00:00`, [{ tempC: 37.5 }]],
  [`${BUDDY_HEADER},weight,date\n1,1,A,,"4,058",2026-03-02`, [{ weightKg: 4.058 }]],
  [
    `${NARA_HEADER},[Medical] Medication,[Medical] Temperature,[Medical] Temperature Unit\nMedical,a,1772438400000,"Ibuprofen, 2.5 (ML)\nSaline",100.4,F`,
    [{ medName: 'Ibuprofen', dose: '2.5 ml' }, { medName: 'Saline' }, { tempC: 38 }],
  ],
  [
    `${NARA_HEADER},[Combo Feed] Left Duration (Seconds),[Combo Feed] Volume,[Combo Feed] Volume Unit\nCombo Feed,a,1772438400000,300,40,ML`,
    [{ type: 'feed_breast', end: toMarchInstant('02 08:05') }, { amountMl: 40 }],
  ],
  [
    `${NARA_HEADER},[Diaper] Type,[Diaper] Detail\nDiaper,a,1772438400000,Wet,Rash`,
    [{ diaper: 'wet', note: 'Detail: Rash' }],
  ],
  [
    `${HUCKLEBERRY_HEADER},Remarks,Logged By\nDiaper,2026-03-02 07:00,,,,,Pee,Leak,Added later,Mom`,
    [{ note: 'Leak\nLogged by: Mom\nRemarks: Added later' }],
  ],
  [
    `${HUCKLEBERRY_HEADER}\nFeed,2026-03-02 07:00,2026-03-02 07:10,00:10,Null r,Breast,Null l,`,
    [expect.not.objectContaining({ side: expect.anything() })],
  ],
  [
    `${HUCKLEBERRY_HEADER}\nMeds,2026-03-02 07:00,,,1.2499999999999998ml,Tylenol,,`,
    [{ dose: '1.25ml' }],
  ],
  [
    `${HUCKLEBERRY_HEADER}\nPump,2026-03-02 07:00,,12:20:00 AM,90ml,,,`,
    [{ end: toMarchInstant('02 07:20') }],
  ],
  [
    `${NARA_HEADER},[Combo Feed] Volume,[Combo Feed] Volume Unit\nCombo Feed,a,1772438400000,40,ML`,
    [{ type: 'feed_bottle' }],
  ],
  [
    `${NARA_HEADER},Start Date/time,[Diaper] Type\nDiaper,a,"1,77244E+12",02.03.2026 08:00,Wet`,
    [{ start: toMarchInstant('02 08:00') }],
  ],
  [
    `${NARA_HEADER},Start Date/time,[Diaper] Type\nDiaper,a,1772438400000,3/2/2026 8:00,Wet`,
    [{ start: toMarchInstant('02 08:00') }],
  ],
  ['Baby,Time,Status\nA,13/3/26 3:38?pm,Wet', [{ start: toMarchInstant('13 15:38') }]],
])('maps %j', (text, events) => {
  const csv = parseTrackerCsv(text, { units: 'metric', fileName: 'A_formula.csv' });
  expect(csv).toMatchObject({ events, skippedRows: [] });
});

test.each([
  ['2,50', { doses: ['2.5 ml'], reasons: [] }],
  ['0,625', { doses: ['0.625 ml'], reasons: [] }],
  ['', { doses: [undefined], reasons: [] }],
  ['02. Mai', { doses: [], reasons: [[2, 'invalid_value']] }],
  ['Jan 25', { doses: [], reasons: [[2, 'invalid_value']] }],
  ['625', { doses: [], reasons: [[2, 'out_of_range']] }],
])('a dose of %j ml gives %j', (amount, expected) => {
  for (const text of [
    `Baby;Time;Medication name;Amount;;Note\nA;13/3/26 8:00;Iron;${amount};ml`,
    `child_id;name;dosage;dosage_unit;time\n1;Iron;${amount};ml;2026-03-02 07:00:00`,
  ]) {
    const csv = parseTrackerCsv(text);
    const doses = csv.events.map(({ dose }) => dose);
    expect({ doses, reasons: listReasons(csv) }).toEqual(expected);
  }
});

test('skips a sleep of "1,330" minutes that a spreadsheet saved as "1,33"', () => {
  const csv = parseTrackerCsv('Baby;Time;Duration (min)\nA;13/3/26 8:00;1,33');
  expect(listReasons(csv)).toEqual([[2, 'invalid_value']]);
});

test('a sleep that ends in a repeated hour keeps its stated duration', () => {
  setTimeZone('Europe/Berlin');
  const text = `${HUCKLEBERRY_HEADER}\nSleep,2026-10-25 01:30,2026-10-25 02:30,02:00,,,,`;
  expect(parseTrackerCsv(text).events).toMatchObject([
    { start: '2026-10-24T23:30:00.000Z', end: '2026-10-25T01:30:00.000Z' },
  ]);
});

test.each([
  [
    'date_order_required',
    'Baby,Time,Status\nA,2/3/26 8:00,Wet',
    { dateOrder: 'dayFirst' },
    { start: toMarchInstant('02 08:00') },
  ],
  [
    'units_required',
    `${BUDDY_HEADER},height,date\n1,1,A,,25,2026-03-02`,
    { units: 'imperial' },
    { heightCm: 63.5 },
  ],
  [
    'child_required',
    'Baby,Time,Status\nA,13/3/26 8:00,Wet\nB,13/3/26 8:00,Dirty',
    { childName: 'B' },
    { diaper: 'soiled' },
  ],
])('reports %s instead of guessing', (reason, text, options, event) => {
  const unanswered = parseTrackerCsv(text);
  expect(unanswered.events).toEqual([]);
  expect(unanswered.skippedRows[0]).toMatchObject({ line: 2, reason });
  expect(parseTrackerCsv(text, options).events).toMatchObject([event]);
});
