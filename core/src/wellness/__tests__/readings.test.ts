import {
  BLOOD_PRESSURE_LEVELS,
  findRecentConcern,
  getBloodPressureLevel,
  getGlucoseLevel,
  GLUCOSE_DISPLAY_RANGES,
  GLUCOSE_TARGETS_MMOL_L,
  GLUCOSE_TIMINGS,
  toGlucoseDisplayValue,
  toGlucoseMmolL,
  validateRecord,
} from '../..';
import { range } from 'es-toolkit';
import { buildEvent, getMinutesAgo, NOW } from './builders';

function listIssues(type, fields) {
  const { issues = [] } = validateRecord('pregnancyEvents', buildEvent(type, fields), NOW);
  return issues.map(({ path, code }) => `${path}: ${code}`);
}

describe('blood pressure', () => {
  test.each([
    [139, 89, undefined],
    [140, 89, 'high'],
    [139, 90, 'high'],
    [159, 109, 'high'],
    [160, 70, 'severe'],
    [130, 110, 'severe'],
    [160, undefined, 'severe'],
  ])('%s/%s is %s', (systolicMmHg, diastolicMmHg, expected) => {
    expect(getBloodPressureLevel({ systolicMmHg, diastolicMmHg })).toBe(expected);
  });

  test('the most urgent reading warns for 24 hours, whatever follows it', () => {
    const findLevel = (severeMinutesAgo) => {
      const readings = [
        [118, 5],
        [142, 60],
        [165, severeMinutesAgo],
      ].map(([systolicMmHg, minutesAgo]) =>
        buildEvent('blood_pressure', {
          systolicMmHg,
          diastolicMmHg: 80,
          start: getMinutesAgo(minutesAgo),
        }),
      );
      return findRecentConcern(readings, BLOOD_PRESSURE_LEVELS, getBloodPressureLevel, NOW).concern;
    };
    expect([findLevel(1439), findLevel(1440)]).toEqual(['severe', 'high']);
  });
});

describe('glucose', () => {
  const getLevel = (value, unit, timing) =>
    getGlucoseLevel({ glucoseMmolL: toGlucoseMmolL(value, unit), timing });

  test.each([
    ['fasting', 53, 2.9, 'veryLow'],
    ['fasting', 54, 3, 'low'],
    ['fasting', 69, 3.8, 'low'],
    ['fasting', 70, 3.9, undefined],
    ['fasting', 94, 5.2, undefined],
    ['fasting', 95, 5.3, 'aboveTarget'],
    ['one_hour', 139, 7.7, undefined],
    ['one_hour', 140, 7.8, 'aboveTarget'],
    ['two_hours', 119, 6.6, undefined],
    ['two_hours', 120, 6.7, 'aboveTarget'],
    ['one_hour', 199, 11, 'aboveTarget'],
    ['one_hour', 200, 11.1, 'veryHigh'],
  ])('%s at %s mg/dL and %s mmol/L is %s', (timing, mgDl, mmolL, expected) => {
    expect(getLevel(mgDl, 'mgDl', timing)).toBe(expected);
    expect(getLevel(mmolL, 'mmolL', timing)).toBe(expected);
  });

  test.each([
    ['mgDl', 'mmolL', range(20, 601)],
    ['mmolL', 'mgDl', range(11, 334).map((tenths) => tenths / 10)],
  ])('every %s value reads back as typed and keeps its level in %s', (unit, otherUnit, values) => {
    const convertValues = (targetUnit) =>
      values.map((value) => toGlucoseDisplayValue(toGlucoseMmolL(value, unit), targetUnit));
    expect(convertValues(unit)).toEqual(values);
    for (const timing of GLUCOSE_TIMINGS) {
      expect(convertValues(otherUnit).map((value) => getLevel(value, otherUnit, timing))).toEqual(
        values.map((value) => getLevel(value, unit, timing)),
      );
    }
  });

  test.each([
    ['mgDl', [95, 140, 120]],
    ['mmolL', [5.3, 7.8, 6.7]],
  ])('the targets display as published in %s', (unit, expected) => {
    expect(
      Object.values(GLUCOSE_TARGETS_MMOL_L).map((target) => toGlucoseDisplayValue(target, unit)),
    ).toEqual(expected);
  });

  test.each([
    ['mgDl', 1],
    ['mmolL', 0.1],
  ])('the displayed %s range is the valid range', (unit, step) => {
    const { min, max } = GLUCOSE_DISPLAY_RANGES[unit];
    const issueCounts = [min - step, min, max, max + step].map(
      (value) =>
        listIssues('glucose', { glucoseMmolL: toGlucoseMmolL(value, unit), timing: 'fasting' })
          .length,
    );
    expect(issueCounts).toEqual([1, 0, 0, 1]);
  });
});

test.each([
  ['blood_pressure', { systolicMmHg: 1200, diastolicMmHg: 80 }, 'systolicMmHg: out_of_range'],
  ['blood_pressure', { systolicMmHg: 120, diastolicMmHg: 8 }, 'diastolicMmHg: out_of_range'],
  ['blood_pressure', { systolicMmHg: 80, diastolicMmHg: 120 }, 'diastolicMmHg: not_below_systolic'],
  ['weight', { weightKg: 712 }, 'weightKg: out_of_range'],
  ['sleep', { durationMinutes: 1500 }, 'durationMinutes: out_of_range'],
  ['water', { glassCount: 0 }, 'glassCount: out_of_range'],
  ['vitamin', { start: getMinutesAgo(-11) }, 'start: in_future'],
  ['contraction', { end: getMinutesAgo(1) }, 'end: end_before_start'],
  ['question', { text: '  ' }, 'text: required'],
])('%s with %j is refused', (type, fields, expected) => {
  expect(listIssues(type, fields)).toEqual([expected]);
});
