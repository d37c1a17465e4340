import {
  addDays,
  getCyclePhase,
  SCORE_RANGE,
  setSymptom,
  toLocalDate,
  type CatalogSymptom,
  type CyclePhase,
  type DayLogDraft,
  type DraftChange,
  type Flow,
  type ScoreName,
} from '@moonwren/core';
import { clamp, mapValues, range } from 'es-toolkit';
import type { SeedContext } from './context';
import type { Random } from './random';

interface CycleCoverage {
  completeCycleCount: number;
  /** For a day outside a period. */
  logProbability: number;
}

const TYPICAL_COVERAGE: CycleCoverage = { completeCycleCount: 8, logProbability: 0.75 };
const CURRENT_CYCLE_DAY = 12;
const NOTE_PROBABILITY = 0.05;
const NOTES = ['Slept badly', 'Long run after work', 'Heating pad helped', 'Busy day'] as const;
/** By cycle day; later period days are light. */
const PERIOD_FLOWS: readonly Flow[] = ['medium', 'heavy', 'medium'];

const MEAN_SCORES: Record<CyclePhase, Record<ScoreName, number>> = {
  menstrual: { mood: 2.6, energy: 2, productivity: 2.5 },
  follicular: { mood: 3.9, energy: 3.7, productivity: 3.9 },
  ovulatory: { mood: 4.6, energy: 4.7, productivity: 4.2 },
  luteal: { mood: 3, energy: 2.8, productivity: 3.2 },
};

const SYMPTOM_PROBABILITIES: [CatalogSymptom, Partial<Record<CyclePhase, number>>][] = [
  ['cramps', { menstrual: 0.65, luteal: 0.05 }],
  ['fatigue', { menstrual: 0.45, follicular: 0.05, luteal: 0.2 }],
  ['back_pain', { menstrual: 0.3 }],
  ['headache', { menstrual: 0.2, follicular: 0.05, luteal: 0.1 }],
  ['pelvic_pain', { ovulatory: 0.3 }],
  ['bloating', { menstrual: 0.2, ovulatory: 0.15, luteal: 0.35 }],
  ['tender_breasts', { luteal: 0.3 }],
  ['cravings', { luteal: 0.2 }],
  ['irritability', { luteal: 0.2 }],
];

function fillDayLog(emptyLog: DayLogDraft, phase: CyclePhase, random: Random): DayLogDraft {
  const scores = mapValues(MEAN_SCORES[phase], (mean) =>
    clamp(Math.round(mean + random.drawNumber(-1, 1)), SCORE_RANGE.min, SCORE_RANGE.max),
  );
  const note = random.drawBoolean(NOTE_PROBABILITY) && { note: random.drawItem(NOTES) };
  return SYMPTOM_PROBABILITIES.filter(([, byPhase]) =>
    random.drawBoolean(byPhase[phase] ?? 0),
  ).reduce<DayLogDraft>(
    (dayLog, [symptom]) =>
      setSymptom(dayLog, symptom, random.drawItem(['mild', 'mild', 'moderate'])),
    { ...emptyLog, ...scores, ...note },
  );
}

/** Sample cycle settings, periods and day logs. The logs end yesterday, which leaves today's open. */
export function generateCycle(
  { now, createId, createRandom }: SeedContext,
  { completeCycleCount, logProbability } = TYPICAL_COVERAGE,
): DraftChange[] {
  const random = createRandom('cycle');
  const settings = { id: createId('cycleSettings'), avgCycleLen: 28, avgPeriodLen: 5 };
  const changes: DraftChange[] = [{ collection: 'cycleSettings', record: settings }];
  let start = toLocalDate(now);
  // Index 0 is the current cycle.
  for (const cycleIndex of range(completeCycleCount + 1)) {
    const lengths = {
      cycleLength: random.drawInteger(26, 31),
      periodLength: random.drawInteger(4, 6),
    };
    const elapsedDayCount = cycleIndex === 0 ? CURRENT_CYCLE_DAY - 1 : lengths.cycleLength;
    start = addDays(start, -elapsedDayCount);
    const end = addDays(start, lengths.periodLength - 1);
    changes.push({
      collection: 'periods',
      record: { id: createId('period', cycleIndex), start, end },
    });
    for (const dayIndex of range(elapsedDayCount)) {
      const phase = getCyclePhase(dayIndex + 1, lengths);
      if (phase === 'menstrual' || random.drawBoolean(logProbability)) {
        const emptyLog: DayLogDraft = {
          id: createId('cycleDayLog', cycleIndex, dayIndex),
          date: addDays(start, dayIndex),
          flow: phase === 'menstrual' ? (PERIOD_FLOWS[dayIndex] ?? 'light') : 'none',
          symptoms: [],
        };
        changes.push({ collection: 'dayLogs', record: fillDayLog(emptyLog, phase, random) });
      }
    }
  }
  return changes;
}
