import {
  getMedicineStatus,
  isDoseDue,
  listDueTimes,
  listMedicineStatuses,
  type Dose,
  type MedicationSchedule,
} from '..';
import { validateRecord } from '../../records';
import { buildDose, buildHistory, buildSchedule, getInstant } from './builders';

const MED_NAME = 'Amoxicillin';

const buildDaily = (clockTimes: string[], fields = {}) =>
  buildSchedule(MED_NAME, { kind: 'daily', clockTimes, ...fields });
const buildInterval = (intervalHours: number, fields = {}) =>
  buildSchedule(MED_NAME, { kind: 'interval', intervalHours, ...fields });
const listTimes = (schedule: MedicationSchedule, doses: Dose[], now: string) =>
  listDueTimes(schedule, buildHistory(doses, [schedule]), now, 2);

function getStatus(schedule: MedicationSchedule, doseHours: number[], hour: number) {
  const doses = doseHours.map((doseHour) => buildDose(schedule.medName, doseHour));
  const status = getMedicineStatus(schedule, buildHistory(doses, [schedule]), getInstant(hour));
  return { ...status, isDue: isDoseDue(status, getInstant(hour)) };
}

afterEach(() => setTimeZone('UTC'));

describe('a daily schedule', () => {
  test.each([
    [['08:00'], [], 6.9, 8, false],
    [['08:00'], [], 7, 8, true],
    [['08:00'], [], 23, 8, true],
    [['08:00'], [6], 9, 32, false],
    [['08:00'], [-2], 8, 8, true],
    [['20:00'], [9], 20, 44, false],
    [['20:00'], [], 1, -4, true],
    [['20:00', '08:00'], [0.5], 8, 8, true],
    [['08:00', '20:00'], [8], 12, 20, false],
    [['08:00', '20:00'], [], 15, 20, false],
  ])(
    'at %j with doses at %j: at hour %d the next is at %d (due: %s)',
    (clockTimes, doseHours, hour, dueHour, isDue) => {
      expect(getStatus(buildDaily(clockTimes), doseHours, hour)).toMatchObject({
        dueAt: getInstant(dueHour),
        isDue,
      });
    },
  );

  test('postpones a set time until it is within the ingredient’s limit', () => {
    const schedule = buildDaily(['08:00', '14:00'], { medName: 'Calpol' });
    expect(getStatus(schedule, [10.5], 14)).toMatchObject({
      dueAt: getInstant(14.5),
      isDue: false,
    });
  });

  test('includes its end date and nothing after it', () => {
    const schedule = buildDaily(['08:00', '20:00'], { endDate: '2026-06-10' });
    expect(listTimes(schedule, [], getInstant(7))).toEqual([getInstant(8), getInstant(20)]);
    expect(listMedicineStatuses(buildHistory([], [schedule]), getInstant(32))).toEqual([]);
  });

  test.each([
    [
      'Europe/Berlin',
      '08:00',
      '2026-03-28T07:00:00.000Z',
      '2026-03-29T06:00:00.000Z',
      '2026-03-30T06:00:00.000Z',
    ],
    [
      'Europe/Berlin',
      '08:00',
      '2026-10-24T06:00:00.000Z',
      '2026-10-25T07:00:00.000Z',
      '2026-10-26T07:00:00.000Z',
    ],
    [
      'America/New_York',
      '02:30',
      '2026-03-07T07:30:00.000Z',
      '2026-03-08T07:30:00.000Z',
      '2026-03-09T06:30:00.000Z',
    ],
    [
      'America/New_York',
      '01:30',
      '2026-10-31T05:30:00.000Z',
      '2026-11-01T05:30:00.000Z',
      '2026-11-02T06:30:00.000Z',
    ],
  ])(
    'in %s is due once a day at %s across the clock change after %s',
    (timeZone, clockTime, ...expectedTimes) => {
      setTimeZone(timeZone);
      expect(listTimes(buildDaily([clockTime]), [], expectedTimes[0]).slice(0, 3)).toEqual(
        expectedTimes,
      );
    },
  );

  test('is not due again in the hour that a clock change repeats', () => {
    setTimeZone('America/New_York');
    const doses = [buildDose(MED_NAME, '2026-11-01T01:30:00-04:00')];
    expect(listTimes(buildDaily(['01:30']), doses, '2026-11-01T06:30:00.000Z')[0]).toBe(
      '2026-11-02T06:30:00.000Z',
    );
  });
});

describe('an interval schedule', () => {
  test('is due from its start, then counts from the last dose', () => {
    const schedule = buildInterval(8, { startedAt: getInstant(1) });
    expect(getStatus(schedule, [], 2)).toMatchObject({ dueAt: getInstant(1), isDue: true });
    expect(getStatus(schedule, [2], 9.9)).toMatchObject({
      notBefore: getInstant(10),
      isDue: false,
    });
    expect(getStatus(schedule, [2], 10)).toMatchObject({ dueAt: getInstant(10), isDue: true });
  });

  test.each([
    ['2026-03-28T22:00:00+01:00', '2026-03-29T07:00:00+02:00'],
    ['2026-10-24T22:00:00+02:00', '2026-10-25T05:00:00+01:00'],
  ])('counts 8 elapsed hours from %s to %s', (start, expectedTime) => {
    setTimeZone('Europe/Berlin');
    const dose = buildDose(MED_NAME, start);
    expect(listTimes(buildInterval(8), [dose], dose.start)).toEqual([
      new Date(expectedTime).toISOString(),
    ]);
  });

  test('has no dose after its end date', () => {
    const schedule = buildInterval(8, { endDate: '2026-06-10' });
    expect(getStatus(schedule, [15], 16).dueAt).toBe(getInstant(23));
    expect(getStatus(schedule, [16], 17).dueAt).toBeUndefined();
  });
});

test('an as-needed schedule is never due', () => {
  const schedule = buildSchedule(MED_NAME, { kind: 'asNeeded', minGapHours: 4, maxDoseCount: 2 });
  expect(getStatus(schedule, [0, 4], 9)).toMatchObject({
    dueAt: undefined,
    notBefore: getInstant(24),
  });
});

test('of two schedules that devices created for one medicine, the later one applies', () => {
  const schedules = [
    buildDaily(['08:00']),
    buildDaily(['09:00'], { medName: 'Amoxil', updatedAt: getInstant(1) }),
  ];
  expect(listMedicineStatuses(buildHistory([], schedules), getInstant(7))).toMatchObject([
    { dueAt: getInstant(9) },
  ]);
});

test.each([
  [{ kind: 'daily', clockTimes: [] }, 'clockTimes'],
  [{ kind: 'daily', clockTimes: ['08:00', '08:00'] }, 'clockTimes'],
  [{ kind: 'daily', clockTimes: ['25:00'] }, 'clockTimes.0'],
  [{ kind: 'interval', intervalHours: 0 }, 'intervalHours'],
  [{ kind: 'asNeeded', minGapHours: 4, maxDoseCount: 4 }, 'isLabelConfirmed'],
])('the schedule %j is invalid at %s', (fields, path) => {
  expect(
    validateRecord('medicationSchedules', buildSchedule(MED_NAME, fields), getInstant(0)),
  ).toMatchObject({ success: false, issues: [{ path }] });
});
