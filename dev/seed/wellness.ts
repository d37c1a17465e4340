import {
  addDays,
  addMilliseconds,
  DAYS_PER_WEEK,
  getGestation,
  getPregnancyStart,
  MINUTE_MS,
  roundTo,
  SECOND_MS,
  TARGET_KICK_COUNT,
  toLocalDate,
  toLocalInstant,
  type Draft,
  type DraftChange,
  type PregnancyEvent,
} from '@moonwren/core';
import { compact, range } from 'es-toolkit';
import type { PregnancySeedContext } from './context';
import type { Random } from './random';

type EventDraft = Draft<PregnancyEvent>;

interface SeedDay {
  gestationDays: number;
  /** Fractional. */
  week: number;
  random: Random;
  createFields(
    name: string,
    clockTime: string,
  ): Pick<PregnancyEvent, 'id' | 'pregnancyId' | 'start'>;
}

const DEFAULT_FIRST_WEEK = 8;
const DEFAULT_WEIGHT_KG = 63;
const FIRST_TRIMESTER_WEEKS = 13;
const WEEKLY_GAIN_KG = { early: 0.1, later: 0.44 };
const DAILY_MONITORING_START_WEEK = 26;
const WATER_TIMES = [
  '07:30',
  '08:45',
  '10:00',
  '11:15',
  '12:45',
  '14:30',
  '16:00',
  '18:15',
  '20:30',
];
const QUESTIONS = [
  'Is there anything I can take for heartburn at night?',
  'When should I get the whooping cough vaccine?',
];

function generateHabits({ week, random, createFields }: SeedDay): EventDraft[] {
  const sleepQuarterHours = random.drawInteger(30, 36) - Math.round(week / 6);
  return compact<EventDraft | false>([
    { ...createFields('sleep', '07:00'), type: 'sleep', durationMinutes: sleepQuarterHours * 15 },
    random.drawBoolean(0.9) && { ...createFields('vitamin', '08:10'), type: 'vitamin' },
    random.drawBoolean(0.6) && {
      ...createFields('activity', '10:30'),
      type: 'activity',
      activityKind: random.drawItem(['walk', 'walk', 'swim', 'yoga']),
      durationMinutes: random.drawItem([20, 30, 30, 45]),
    },
    ...WATER_TIMES.filter(() => random.drawBoolean(0.85)).map((clockTime): EventDraft => ({
      ...createFields('water', clockTime),
      type: 'water',
      glassCount: 1,
    })),
  ]);
}

function generateWeight({ week, random, createFields }: SeedDay, baselineKg: number): EventDraft {
  const gainKg =
    Math.min(week, FIRST_TRIMESTER_WEEKS) * WEEKLY_GAIN_KG.early +
    Math.max(0, week - FIRST_TRIMESTER_WEEKS) * WEEKLY_GAIN_KG.later;
  const weightKg = roundTo(baselineKg + gainKg + random.drawNumber(-0.25, 0.25), 1);
  return { ...createFields('weight', '07:15'), type: 'weight', weightKg };
}

function generateBloodPressure({ random, createFields }: SeedDay, clockTime: string): EventDraft {
  return {
    ...createFields('bloodPressure', clockTime),
    type: 'blood_pressure',
    systolicMmHg: random.drawInteger(110, 122),
    diastolicMmHg: random.drawInteger(69, 78),
  };
}

function generateKickSession({ random, createFields }: SeedDay): EventDraft {
  const fields = createFields('kicks', '20:45');
  const end = addMilliseconds(fields.start, random.drawInteger(12, 34) * MINUTE_MS);
  return { ...fields, type: 'kick_count', kickCount: TARGET_KICK_COUNT, end };
}

function generateContractions({ random, createFields }: SeedDay): EventDraft[] {
  return ['17:05', '17:31', '18:12'].map((clockTime) => {
    const fields = createFields('contraction', clockTime);
    const end = addMilliseconds(fields.start, random.drawInteger(25, 45) * SECOND_MS);
    return { ...fields, type: 'contraction', end };
  });
}

function generateDay(day: SeedDay, baselineKg: number): EventDraft[] {
  const isWeekStart = day.gestationDays % DAYS_PER_WEEK === 0;
  const isMonitored = day.week >= DAILY_MONITORING_START_WEEK;
  return compact([
    generateHabits(day),
    isWeekStart && generateWeight(day, baselineKg),
    (isWeekStart || isMonitored) && generateBloodPressure(day, '08:00'),
    isMonitored && [generateBloodPressure(day, '19:30'), generateKickSession(day)],
    isMonitored && isWeekStart && generateContractions(day),
  ]).flat();
}

/** Wellness entries for the sample pregnancy, from `firstWeek` completed weeks until `now`. */
export function generateWellness(
  { now, pregnancy, createId, createRandom }: PregnancySeedContext,
  firstWeek = DEFAULT_FIRST_WEEK,
): DraftChange[] {
  const { id: pregnancyId, dueDate, prePregnancyWeightKg = DEFAULT_WEIGHT_KG } = pregnancy;
  const random = createRandom('wellness');
  const currentDays = getGestation(dueDate, toLocalDate(now)).gestationDays;
  const createDay = (gestationDays: number): SeedDay => ({
    gestationDays,
    week: gestationDays / DAYS_PER_WEEK,
    random,
    createFields: (name, clockTime) => ({
      id: createId('wellness', name, gestationDays, clockTime),
      pregnancyId,
      start: toLocalInstant(addDays(getPregnancyStart(dueDate), gestationDays), clockTime),
    }),
  });
  const questions = QUESTIONS.map((text, index): EventDraft => ({
    ...createDay(currentDays - index - 1).createFields('question', '21:30'),
    type: 'question',
    text,
  }));
  return range(firstWeek * DAYS_PER_WEEK, currentDays + 1)
    .flatMap((gestationDays) => generateDay(createDay(gestationDays), prePregnancyWeightKg))
    .concat(questions)
    .filter((event) => (('end' in event && event.end) || event.start) <= now)
    .map((record) => ({ collection: 'pregnancyEvents', record }));
}
