import {
  EMERGENCY_ILLNESS_SYMPTOMS,
  findCurrentAdvice,
  findIllnessStart,
  getTemperatureAdvice,
  type TemperatureReading,
} from '..';
import { buildDose } from '../../medications/__tests__/builders';
import { createRecordId, validateRecord } from '../../records';
import { addMilliseconds, HOUR_MS } from '../../time';
import { convertToMetric } from '../../units';

const NOW = '2026-06-10T12:00:00.000Z';
const BIRTH_DATES = {
  'a day under 3 months': '2026-03-11',
  '3 months': '2026-03-10',
  'a day under 6 months': '2025-12-11',
  '6 months': '2025-12-10',
  'a day under 2 years': '2024-06-11',
  '2 years': '2024-06-10',
};

function buildReading(tempC: number, hoursAgo = 0, fields = {}): TemperatureReading {
  const start = addMilliseconds(NOW, -hoursAgo * HOUR_MS);
  return {
    id: createRecordId(),
    babyId: createRecordId(),
    type: 'temperature',
    start,
    tempC,
    updatedAt: NOW,
    deleted: false,
    ...fields,
  };
}

function getCode(
  age: keyof typeof BIRTH_DATES,
  reading: TemperatureReading,
  ...otherReadings: TemperatureReading[]
) {
  return getTemperatureAdvice(reading, [reading, ...otherReadings], BIRTH_DATES[age])?.code;
}

describe.each(['celsius', 'fahrenheit'] as const)('in %s', (unit) => {
  const selectTempC = (celsius: number, fahrenheit: number) =>
    convertToMetric(unit === 'celsius' ? celsius : fahrenheit, unit);

  test.each([
    ['a day under 3 months', 37.9, 100.3, undefined],
    ['a day under 3 months', 38, 100.4, 'youngInfantFever'],
    ['a day under 3 months', 36, 96.8, undefined],
    ['a day under 3 months', 35.9, 96.7, 'youngInfantLow'],
    ['3 months', 37.9, 100.3, undefined],
    ['3 months', 38, 100.4, 'fever'],
    ['3 months', 36, 96.8, undefined],
    ['3 months', 35.9, 96.7, 'low'],
    ['3 months', 38.9, 102.1, 'fever'],
    ['3 months', 39, 102.2, 'infantHighFever'],
    ['a day under 6 months', 39, 102.2, 'infantHighFever'],
    ['6 months', 39, 102.2, 'fever'],
    ['6 months', 40, 104, 'fever'],
    ['6 months', 40.1, 104.1, 'veryHigh'],
  ] as const)('at %s, %d °C or %d °F gives %s', (age, celsius, fahrenheit, expectedCode) => {
    expect(getCode(age, buildReading(selectTempC(celsius, fahrenheit)))).toBe(expectedCode);
  });

  test('a second reading above 40 °C (104 °F) is more urgent', () => {
    const reading = buildReading(selectTempC(40.1, 104.1));
    expect(getCode('2 years', reading, buildReading(selectTempC(40, 104), 3))).toBe('veryHigh');
    expect(getCode('2 years', reading, buildReading(reading.tempC, 3))).toBe('repeatedVeryHigh');
  });

  test.each([
    [33.9, 93.1, false],
    [34, 93.2, true],
    [43, 109.4, true],
    [43.1, 109.5, false],
  ])('%d °C or %d °F is valid: %s', (celsius, fahrenheit, isValid) => {
    expect(
      validateRecord('babyEvents', buildReading(selectTempC(celsius, fahrenheit)), NOW).success,
    ).toBe(isValid);
  });
});

test.each([
  ['a day under 2 years', [24], 'fever'],
  ['a day under 2 years', [24.25], 'persistentFever'],
  ['a day under 2 years', [48], 'persistentFever'],
  ['a day under 2 years', [48.25], 'fever'],
  ['a day under 2 years', [-30], 'fever'],
  ['2 years', [36, 72], 'fever'],
  ['2 years', [36, 72.25], 'childPersistentFever'],
] as const)(
  'at %s, a fever that was also read %j hours earlier gives %s',
  (age, hoursAgo, expectedCode) => {
    const earlierFevers = hoursAgo.map((hours) => buildReading(38.2, hours));
    expect(getCode(age, buildReading(38.2), buildReading(37, 5), ...earlierFevers)).toBe(
      expectedCode,
    );
  },
);

test.each(EMERGENCY_ILLNESS_SYMPTOMS)('%s is an emergency at a normal temperature', (symptom) => {
  expect(getCode('2 years', buildReading(37, 0, { symptoms: ['cough', symptom] }))).toBe(
    'emergencySymptom',
  );
});

describe('findCurrentAdvice', () => {
  test('uses the age at the reading, and outlasts a later normal reading for 24 hours', () => {
    const fever = buildReading(38.1, 23);
    const readings = [buildReading(37), fever];
    expect(findCurrentAdvice(readings, BIRTH_DATES['3 months'], NOW)).toMatchObject({
      advice: { code: 'youngInfantFever' },
      reading: fever,
    });
    expect(
      findCurrentAdvice(readings, BIRTH_DATES['3 months'], addMilliseconds(NOW, HOUR_MS)),
    ).toBeUndefined();
  });

  test('drops the notice of a mild fever after a normal reading', () => {
    expect(
      findCurrentAdvice([buildReading(38.1, 2), buildReading(37)], BIRTH_DATES['6 months'], NOW),
    ).toBeUndefined();
  });
});

test.each([
  [[30], 'Calpol', 60, 60],
  [[30], 'Vitamin D', 60, 30],
  [[500], 'Advil', 40, 40],
  [[1], 'Amoxicillin', 3, 24],
])(
  'with readings %j hours ago and %s %d hours ago, the illness starts %d hours ago',
  (readingHours, medName, doseHours, expectedHours) => {
    const readings = readingHours.map((hoursAgo) => buildReading(38, hoursAgo));
    const dose = buildDose(medName, addMilliseconds(NOW, -doseHours * HOUR_MS));
    expect(findIllnessStart(readings, [dose], NOW)).toBe(
      addMilliseconds(NOW, -expectedHours * HOUR_MS),
    );
  },
);
