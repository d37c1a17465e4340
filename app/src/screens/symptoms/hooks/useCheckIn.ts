import {
  addDays,
  findDayLogWarnings,
  getLogContext,
  getSeverity,
  hasPersistentLowMood,
  isDayLogEmpty,
  LOW_MOOD_WINDOW_DAYS,
  RECENT_SYMPTOM_DAY_COUNT,
  removeSymptom,
  setSymptom,
  suggestSymptoms,
  type CalendarDate,
  type DayLog,
  type Pregnancy,
  type Severity,
} from '@moonwren/core';
import { union } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDayLogs } from '@screens/dayLog/hooks/useDayLogs';
import { useUpdateDayLog } from '@screens/dayLog/hooks/useUpdateDayLog';
import { describeSymptom, getSymptomLabel } from '../symptomLabels';

const SUGGESTION_COUNT = 5;
const HISTORY_DAY_COUNT = Math.max(RECENT_SYMPTOM_DAY_COUNT, LOW_MOOD_WINDOW_DAYS);
const EMPTY_CONTENT: Pick<DayLog, 'flow' | 'symptoms'> = { flow: 'none', symptoms: [] };

/** The state and one-tap actions of the check-in for `today`. */
export function useCheckIn(pregnancy: Pregnancy, today: CalendarDate) {
  const { t } = useTranslation('symptoms');
  const dayLogs = useDayLogs(addDays(today, -HISTORY_DAY_COUNT), today);
  const updateDayLog = useUpdateDayLog(today);
  // The chips as of the last tap. They keep their positions, even one that was just deselected.
  const [pinnedSymptoms, setPinnedSymptoms] = useState<string[]>();
  const context = getLogContext([pregnancy], today);
  const dayLog = dayLogs.find(({ date }) => date === today) ?? { ...EMPTY_CONTENT, date: today };
  const offeredSymptoms = union(
    pinnedSymptoms ?? suggestSymptoms({ dayLogs, date: today, context, count: SUGGESTION_COUNT }),
    dayLog.symptoms,
  );

  function logSymptom(symptom: string, severity?: Severity) {
    setPinnedSymptoms(offeredSymptoms);
    const entry = setSymptom(EMPTY_CONTENT, symptom, severity);
    // Today's warning can be outside the viewport, so the toast repeats it.
    const [warning] = findDayLogWarnings([entry], context);
    const description = describeSymptom(symptom, getSeverity(entry, symptom));
    return updateDayLog(
      (current) => setSymptom(current, symptom, severity),
      warning ? t(`call.${warning.urgency}`) : t('checkIn.logged', { symptom: description }),
    );
  }

  function clearSymptom(symptom: string) {
    setPinnedSymptoms(offeredSymptoms);
    return updateDayLog(
      (current) => {
        const edited = removeSymptom(current, symptom);
        return { ...edited, deleted: isDayLogEmpty(edited) };
      },
      t('checkIn.removed', { symptom: getSymptomLabel(symptom) }),
    );
  }

  const isMoodLow = hasPersistentLowMood(dayLogs, today);
  return { dayLog, offeredSymptoms, isMoodLow, logSymptom, clearSymptom };
}
