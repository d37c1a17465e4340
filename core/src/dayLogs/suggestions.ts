import { union } from 'es-toolkit';
import type { Trimester } from '../pregnancy/gestation';
import { addDays, type CalendarDate } from '../time';
import { isCatalogSymptom, isSymptomOffered, type CatalogSymptom } from './catalog';
import type { DayLog } from './schemas';
import type { LogContext } from './stage';
import { summarizeDayLogs } from './summary';

export const RECENT_SYMPTOM_DAY_COUNT = 14;

const USUAL_BY_TRIMESTER: Record<Trimester, readonly CatalogSymptom[]> = {
  1: [
    'nausea',
    'fatigue',
    'tender_breasts',
    'bloating',
    'vomiting',
    'headache',
    'food_aversions',
    'frequent_urination',
  ],
  2: [
    'back_pain',
    'heartburn',
    'fatigue',
    'headache',
    'leg_cramps',
    'cravings',
    'constipation',
    'congestion',
  ],
  3: [
    'heartburn',
    'fatigue',
    'back_pain',
    'insomnia',
    'swollen_feet',
    'pelvic_pain',
    'tightenings',
    'frequent_urination',
  ],
};
const USUAL_IN_CYCLE: readonly CatalogSymptom[] = [
  'cramps',
  'headache',
  'bloating',
  'fatigue',
  'tender_breasts',
  'acne',
  'back_pain',
  'mood_swings',
];

interface SuggestionInput {
  dayLogs: readonly DayLog[];
  date: CalendarDate;
  context: LogContext;
  count: number;
}

/**
 * Returns the most frequent recent symptoms, then those usual for the trimester or the cycle. The
 * log of `date` itself is ignored, so the order is stable while it is edited.
 */
export function suggestSymptoms({ dayLogs, date, context, count }: SuggestionInput): string[] {
  const { symptoms } = summarizeDayLogs(dayLogs, {
    firstDate: addDays(date, -RECENT_SYMPTOM_DAY_COUNT),
    lastDate: addDays(date, -1),
  });
  const recentSymptoms = symptoms
    .map(({ symptom }) => symptom)
    .filter((symptom) => isSymptomOffered(symptom, context.stage));
  const usualSymptoms = context.gestation
    ? USUAL_BY_TRIMESTER[context.gestation.trimester]
    : USUAL_IN_CYCLE;
  return union(recentSymptoms, usualSymptoms).slice(0, count);
}

/** Returns the symptoms that are not in the catalog, in the order of `dayLogs`. */
export function listCustomSymptoms(dayLogs: readonly DayLog[]): string[] {
  return [...new Set(dayLogs.flatMap(({ symptoms }) => symptoms))].filter(
    (symptom) => !isCatalogSymptom(symptom),
  );
}
