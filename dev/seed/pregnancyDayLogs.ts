import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getPregnancyStart,
  SCORE_RANGE,
  setSymptom,
  toLocalDate,
  type CatalogSymptom,
  type DayLogDraft,
  type DraftChange,
  type Severity,
} from '@moonwren/core';
import { scaleLinear } from 'd3-scale';
import { clamp, range } from 'es-toolkit';
import type { PregnancySeedContext } from './context';
import type { Random } from './random';

/** The daily probability rises from the first of `weeks` to `peak` at the second, then falls. */
const SYMPTOM_CURVES: { symptom: CatalogSymptom; weeks: number[]; peak: number }[] = [
  { symptom: 'nausea', weeks: [4, 9, 18], peak: 1.1 },
  { symptom: 'vomiting', weeks: [6, 10, 14], peak: 0.4 },
  { symptom: 'tender_breasts', weeks: [2, 6, 14], peak: 0.7 },
  { symptom: 'food_aversions', weeks: [5, 10, 17], peak: 0.5 },
  { symptom: 'fatigue', weeks: [2, 9, 17], peak: 0.95 },
  { symptom: 'headache', weeks: [10, 16, 23], peak: 0.35 },
  { symptom: 'cravings', weeks: [12, 20, 30], peak: 0.35 },
  { symptom: 'heartburn', weeks: [17, 33, 60], peak: 1 },
  { symptom: 'back_pain', weeks: [17, 36, 60], peak: 0.9 },
  { symptom: 'fatigue', weeks: [23, 34, 60], peak: 1 },
  { symptom: 'leg_cramps', weeks: [20, 27, 28], peak: 0.55 },
  { symptom: 'insomnia', weeks: [25, 29, 70], peak: 0.85 },
  { symptom: 'pelvic_pain', weeks: [27.5, 28, 70], peak: 0.6 },
  { symptom: 'swollen_feet', weeks: [25, 37, 60], peak: 0.8 },
];

const SCORE_WEEKS = [0, 9, 18, 26, 40];
const getMeanMood = scaleLinear(SCORE_WEEKS, [4, 3, 4.2, 3.9, 3.3]);
const getMeanEnergy = scaleLinear(SCORE_WEEKS, [3.8, 1.9, 4, 3.4, 2.2]);

const NOTES = [
  'A short walk after lunch helped.',
  'Smaller meals are easier.',
  'Napped in the afternoon.',
  'Slept better with an extra pillow.',
  'Busy day, on my feet a lot.',
] as const;
const NOTE_PROBABILITY = 0.1;
const PRODUCTIVITY_PROBABILITY = 0.4;
const STRONG_MIN_INTENSITY = 0.8;
const MODERATE_MIN_INTENSITY = 0.35;

/** Logging starts at a positive test in week 5 and skips some days. */
const TYPICAL_COVERAGE = { firstGestationDay: 31, logProbability: 0.88 };
export const DAILY_COVERAGE = { firstGestationDay: 0, logProbability: 1 };

function toSeverity(intensity: number): Severity {
  if (intensity >= STRONG_MIN_INTENSITY) {
    return 'strong';
  }
  return intensity >= MODERATE_MIN_INTENSITY ? 'moderate' : 'mild';
}

function fillDayLog(emptyLog: DayLogDraft, week: number, random: Random): DayLogDraft {
  const drawScore = (mean: number) =>
    clamp(Math.round(mean + random.drawNumber(-1, 1)), SCORE_RANGE.min, SCORE_RANGE.max);
  let dayLog: DayLogDraft = {
    ...emptyLog,
    mood: drawScore(getMeanMood(week)),
    energy: drawScore(getMeanEnergy(week)),
    ...(random.drawBoolean(PRODUCTIVITY_PROBABILITY) && {
      productivity: drawScore(getMeanEnergy(week)),
    }),
    ...(random.drawBoolean(NOTE_PROBABILITY) && { note: random.drawItem(NOTES) }),
  };
  for (const { symptom, weeks, peak } of SYMPTOM_CURVES) {
    const intensity = scaleLinear(weeks, [0, peak, 0]).clamp(true)(week) - random.drawNumber(0, 1);
    if (intensity > 0) {
      dayLog = setSymptom(dayLog, symptom, toSeverity(intensity));
    }
  }
  return dayLog;
}

/** Returns the pregnancy's day logs up to yesterday or its end, which leaves today's check-in open. */
export function generatePregnancyDayLogs(
  { pregnancy, now, createId, createRandom }: PregnancySeedContext,
  { firstGestationDay, logProbability } = TYPICAL_COVERAGE,
): DraftChange[] {
  const random = createRandom('pregnancyDayLogs');
  const start = getPregnancyStart(pregnancy.dueDate);
  return range(firstGestationDay, countDaysBetween(start, pregnancy.endedAt ?? toLocalDate(now)))
    .filter(() => random.drawBoolean(logProbability))
    .map((gestationDay) => {
      const emptyLog: DayLogDraft = {
        id: createId('dayLog', pregnancy.id, gestationDay),
        date: addDays(start, gestationDay),
        flow: 'none',
        symptoms: [],
      };
      const record = fillDayLog(emptyLog, gestationDay / DAYS_PER_WEEK, random);
      return { collection: 'dayLogs', record };
    });
}
