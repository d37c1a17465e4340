import { mapValues, omit, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { BREAST_SIDES, DIAPER_KINDS, MILK_TYPES, STOOL_COLORS } from '../../babyCare';
import { buildEvent, exportBaby } from '../../export/__tests__/samples';
import { PUMP_SIDES } from '../../pumping';
import { PRIMARY_TEETH, TEETHING_SYMPTOMS } from '../../teething';
import {
  COMMON_ILLNESS_SYMPTOMS,
  EMERGENCY_ILLNESS_SYMPTOMS,
  TEMPERATURE_METHODS,
} from '../../temperature';
import { addMilliseconds, HOUR_MS, toInstant } from '../../time';
import { convertToMetric, UNIT_SYSTEMS } from '../../units';
import { parseTrackerCsv } from '..';
import { planFiles } from './support';

const generateOptional = (arbitrary) => fc.option(arbitrary, { nil: undefined });
const generateChoice = (values) => generateOptional(fc.constantFrom(...values));
const generateSubset = (values) =>
  generateOptional(fc.shuffledSubarray([...values], { minLength: 1 }));

/** A value with one decimal, typed in one of the units of `rangesByUnit`. */
const generateQuantity = (rangesByUnit) =>
  fc.oneof(
    ...Object.entries(rangesByUnit).map(([unit, [min, max]]) =>
      fc
        .integer({ min: min * 10, max: max * 10 })
        .map((tenths) => convertToMetric(tenths / 10, unit)),
    ),
  );

const text = fc.string({ unit: fc.constantFrom(...'aŁé🍼 \n\t,;|"\'=+-@1/\\n'), minLength: 1 });
const flag = generateOptional(fc.boolean());
const volume = generateQuantity({ ml: [1, 400], flOz: [1, 13] });
/** The second range contains the hour that Berlin's clocks repeat. */
const instant = fc
  .oneof(
    fc.integer({ min: Date.parse('2025-02-01'), max: Date.parse('2026-12-01') }),
    fc.integer({ min: Date.parse('2026-10-24T23:00Z'), max: Date.parse('2026-10-25T03:00Z') }),
  )
  .map(toInstant);

function generateEvent([start, durationMs]) {
  const [pauseStart, pauseEnd, end] = [1, 2, 3].map((count) =>
    addMilliseconds(start, count * durationMs),
  );
  const timer = { end: fc.constant(end), needsReview: flag };
  const generateSidedTimer = (sides) => ({
    ...timer,
    side: generateChoice(sides),
    segments: generateOptional(
      fc.shuffledSubarray([...sides], { minLength: 2 }).map(([first, second]) => [
        { side: first, start, end: pauseStart },
        { side: second, start: pauseEnd, end },
      ]),
    ),
  });
  const pump = { ...generateSidedTimer(PUMP_SIDES), isPowerPump: flag };
  const variants = [
    ['feed_breast', generateSidedTimer(BREAST_SIDES)],
    ['feed_bottle', { amountMl: volume, milkType: generateChoice(MILK_TYPES) }],
    ['sleep', timer],
    [
      'diaper',
      { diaper: fc.constantFrom(...DIAPER_KINDS), stoolColor: generateChoice(STOOL_COLORS) },
    ],
    [
      'growth',
      {
        weightKg: generateQuantity({ kg: [1, 30], lb: [1, 66] }),
        heightCm: generateOptional(generateQuantity({ cm: [30, 120], in: [12, 47] })),
        headCm: generateOptional(generateQuantity({ cm: [20, 60], in: [8, 23] })),
      },
    ],
    ['pump', { ...pump, leftMl: generateOptional(volume), rightMl: generateChoice([0, 45]) }],
    ['pump', { ...pump, amountMl: volume }],
    [
      'medication',
      {
        medName: text.map((name) => name.trim() || 'Iron'),
        medSetId: generateChoice(['vitamin-d']),
        dose: generateOptional(text),
      },
    ],
    [
      'temperature',
      {
        tempC: generateQuantity({ celsius: [34, 43], fahrenheit: [94, 109] }),
        method: generateChoice(TEMPERATURE_METHODS),
        symptoms: generateSubset([...COMMON_ILLNESS_SYMPTOMS, ...EMERGENCY_ILLNESS_SYMPTOMS]),
      },
    ],
    [
      'teething',
      {
        tooth: generateChoice(PRIMARY_TEETH.map(({ code }) => code)),
        symptoms: generateSubset(TEETHING_SYMPTOMS),
      },
    ],
  ];
  return fc.oneof(
    ...variants.map(([type, fields]) =>
      fc
        .record({ ...fields, note: generateOptional(text) })
        .map((values) => buildEvent({ ...values, type, start })),
    ),
  );
}

/** At four decimals, 152.6 ml equals 5.16 fl oz, so these match within 0.005 ml or 0.0005 kg or cm. */
const toExpectedEvent = (event) =>
  mapValues(omit(event, ['id', 'babyId', 'authorId', 'updatedAt', 'deleted']), (value, field) =>
    value && /(Ml|Kg|Cm)$/.test(field)
      ? expect.closeTo(value, field.endsWith('Ml') ? 2 : 3)
      : value,
  );

afterEach(() => setTimeZone('UTC'));

test('an export imports as the same events in another time zone, and adds none to its own baby', () => {
  const events = fc.array(fc.tuple(instant, fc.nat(HOUR_MS)).chain(generateEvent));
  const timeZone = fc.constantFrom('Europe/Berlin', 'America/St_Johns', 'Asia/Kathmandu');
  fc.assert(
    fc.property(
      events,
      fc.constantFrom(...UNIT_SYSTEMS),
      timeZone,
      (babyEvents, units, exportZone) => {
        setTimeZone(exportZone);
        const content = exportBaby({ babyEvents }, { units });
        setTimeZone('Pacific/Auckland');

        expect(parseTrackerCsv(content).events).toEqual(
          sortBy(babyEvents, ['start']).map(toExpectedEvent),
        );
        expect(planFiles([content], { storedEvents: babyEvents }).newEvents).toEqual([]);
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});
