import { orderBy, range, uniq, uniqBy } from 'es-toolkit';
import { listCompleteCycles, type Cycle, type CycleHistory } from '../cycle/history';
import { CYCLE_PHASES, getCycleDate, type CyclePhase } from '../cycle/prediction';
import { combineDayLogsByDate } from '../dayLogs/editing';
import type { DayLog } from '../dayLogs/schemas';
import { addDays, type CalendarDate } from '../time';

export const MIN_PATTERN_CYCLE_COUNT = 3;
const MAX_COMPLETE_CYCLE_COUNT = 12;
const MAX_SYMPTOMS_PER_PHASE = 20;

interface PhaseDay {
  cycleStart: CalendarDate;
  phase: CyclePhase | undefined;
  symptoms: readonly string[];
}

interface SymptomCount {
  symptom: string;
  dayCount: number;
  cycleCount: number;
}

/** Everything that pattern recognition sends to the language model. */
export interface PhaseSymptomCounts {
  /** The number of cycles with a symptom; other cycles are not counted anywhere. */
  cycleCount: number;
  phases: { phase: CyclePhase; dayCount: number; symptoms: SymptomCount[] }[];
}

function listPatternCycles({ cycles }: CycleHistory): Cycle[] {
  return [
    ...listCompleteCycles(cycles, MAX_COMPLETE_CYCLE_COUNT),
    ...cycles.filter(({ status }) => status === 'current'),
  ];
}

/** Returns the date of the earliest day log that `countSymptomsByPhase` reads. */
export function getPatternStart(history: CycleHistory): CalendarDate {
  return listPatternCycles(history)[0]?.start ?? history.today;
}

function listPhaseDays(history: CycleHistory, dayLogs: readonly DayLog[]): PhaseDay[] {
  const logs = combineDayLogsByDate(dayLogs.filter(({ deleted }) => !deleted));
  const symptomsByDate = new Map(logs.map(({ date, symptoms }) => [date, uniq(symptoms)]));
  return listPatternCycles(history).flatMap(({ start, length }) => {
    const days = range(length).map((dayIndex) => {
      const date = addDays(start, dayIndex);
      const phase = getCycleDate(history, date)?.phase;
      return { cycleStart: start, phase, symptoms: symptomsByDate.get(date) ?? [] };
    });
    return days.some(({ symptoms }) => symptoms.length > 0) ? days : [];
  });
}

function countCycles(days: readonly PhaseDay[]): number {
  return uniqBy(days, ({ cycleStart }) => cycleStart).length;
}

function countSymptoms(days: readonly PhaseDay[]): SymptomCount[] {
  const daysBySymptom = new Map<string, PhaseDay[]>();
  for (const day of days) {
    for (const symptom of day.symptoms) {
      daysBySymptom.set(symptom, [...(daysBySymptom.get(symptom) ?? []), day]);
    }
  }
  const counts = [...daysBySymptom].map(([symptom, symptomDays]) => ({
    symptom,
    dayCount: symptomDays.length,
    cycleCount: countCycles(symptomDays),
  }));
  return orderBy(counts, ['cycleCount', 'dayCount'], ['desc']).slice(0, MAX_SYMPTOMS_PER_PHASE);
}

/** Counts over the current cycle and the last `MAX_COMPLETE_CYCLE_COUNT` complete ones. */
export function countSymptomsByPhase(
  history: CycleHistory,
  dayLogs: readonly DayLog[],
): PhaseSymptomCounts {
  const days = listPhaseDays(history, dayLogs);
  return {
    cycleCount: countCycles(days),
    phases: CYCLE_PHASES.map((phase) => {
      const phaseDays = days.filter((day) => day.phase === phase);
      return { phase, dayCount: phaseDays.length, symptoms: countSymptoms(phaseDays) };
    }),
  };
}
