import { pick } from 'es-toolkit';
import type { Mode } from '../account/schemas';
import type { CycleHistory } from '../cycle/history';
import { getCyclePrediction } from '../cycle/prediction';
import type { DayLog } from '../dayLogs/schemas';
import { summarizeDayLogs, type SymptomSummary } from '../dayLogs/summary';
import { findActivePregnancy, findPregnancyOnDate, getGestation } from '../pregnancy/gestation';
import { addDays, type CalendarDate } from '../time';

export const CHAT_CONTEXT_DAY_COUNT = 30;
const MAX_CONTEXT_SYMPTOM_COUNT = 50;

/** Everything about the user that a chat sends to the language model. */
export interface ChatContext {
  mode?: Mode;
  pregnancyWeek?: number;
  cycleDay?: number;
  symptoms: Pick<SymptomSummary, 'symptom' | 'dayCount' | 'peakSeverity'>[];
}

export function getChatContextStart(today: CalendarDate): CalendarDate {
  return addDays(today, 1 - CHAT_CONTEXT_DAY_COUNT);
}

function getModeContext(
  mode: Mode | undefined,
  history: CycleHistory,
): Omit<ChatContext, 'symptoms'> {
  if (mode === 'pregnant') {
    // The stored mode can outlast the pregnancy.
    const pregnancy = findActivePregnancy(history.pregnancies);
    return pregnancy
      ? { mode, pregnancyWeek: getGestation(pregnancy.dueDate, history.today).week }
      : {};
  }
  return mode === 'cycle' ? { mode, cycleDay: getCyclePrediction(history)?.cycleDay } : { mode };
}

/** Omits the symptoms that were logged during a pregnancy that is no longer active. */
export function buildChatContext(
  mode: Mode | undefined,
  history: CycleHistory,
  dayLogs: readonly DayLog[],
): ChatContext {
  const { pregnancies, today } = history;
  const currentLogs = dayLogs.filter(({ date }) => {
    const pregnancy = findPregnancyOnDate(pregnancies, date);
    return pregnancy === undefined || pregnancy.status === 'active';
  });
  const dateRange = { firstDate: getChatContextStart(today), lastDate: today };
  const symptoms = summarizeDayLogs(currentLogs, dateRange)
    .symptoms.slice(0, MAX_CONTEXT_SYMPTOM_COUNT)
    .map((summary) => pick(summary, ['symptom', 'dayCount', 'peakSeverity']));
  return { ...getModeContext(mode, history), symptoms };
}
