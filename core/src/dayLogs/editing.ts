import { groupBy, sortBy } from 'es-toolkit';
import { deriveRecordId } from '../records/ids';
import type { CalendarDate } from '../time';
import { isUrgentSymptom } from './catalog';
import { copyFieldValues, listChangedKeys, readFieldValues, writeFieldValues } from './fieldValues';
import type { DayLog, DayLogDraft, Severity } from './schemas';

export type LoggedSymptoms = Pick<DayLog, 'symptoms' | 'severities'>;

/** The id is name-based, so that two offline devices create the same record. */
export function createEmptyDayLog(userId: string, date: CalendarDate): DayLogDraft {
  return { id: deriveRecordId('dayLog', userId, date), date, flow: 'none', symptoms: [] };
}

export function isDayLogEmpty(dayLog: DayLogDraft): boolean {
  return readFieldValues(dayLog).size === 0;
}

/** Returns `undefined` if `symptom` is not logged, or is logged without a severity. */
export function getSeverity(logged: LoggedSymptoms, symptom: string): Severity | undefined {
  return logged.symptoms.includes(symptom)
    ? logged.severities?.find((entry) => entry.symptom === symptom)?.severity
    : undefined;
}

export function removeSymptom<Log extends LoggedSymptoms>(logged: Log, symptom: string): Log {
  return {
    ...logged,
    symptoms: logged.symptoms.filter((name) => name !== symptom),
    severities: logged.severities?.filter((entry) => entry.symptom !== symptom),
  };
}

/** `severity` defaults to the logged one, or to mild unless `symptom` is urgent. */
export function setSymptom<Log extends LoggedSymptoms>(
  logged: Log,
  symptom: string,
  severity = getSeverity(logged, symptom) ?? (isUrgentSymptom(symptom) ? undefined : 'mild'),
): Log {
  const { severities = [] } = removeSymptom(logged, symptom);
  return {
    ...logged,
    symptoms: [...new Set([...logged.symptoms, symptom])],
    severities: severity === undefined ? severities : [...severities, { symptom, severity }],
  };
}

export function toggleSymptom<Log extends LoggedSymptoms>(logged: Log, symptom: string): Log {
  return logged.symptoms.includes(symptom)
    ? removeSymptom(logged, symptom)
    : setSymptom(logged, symptom);
}

/** Applies the fields and symptoms that differ between `opened` and `edited` to `current`. */
export function applyDayLogEdits(
  opened: DayLogDraft,
  edited: DayLogDraft,
  current: DayLogDraft,
): DayLogDraft {
  const editedValues = readFieldValues(edited);
  const editedKeys = listChangedKeys(readFieldValues(opened), editedValues);
  const values = copyFieldValues(readFieldValues(current), editedValues, editedKeys);
  return writeFieldValues(current, values);
}

/** Reverts in `current` the save that turned `previous` into `saved`, and keeps any other edit. */
export function revertDayLogEdits(
  previous: DayLogDraft | undefined,
  saved: DayLogDraft,
  current: DayLogDraft | undefined,
): DayLogDraft {
  const deletedLog = { ...saved, deleted: true };
  const reverted = {
    ...applyDayLogEdits(saved, previous ?? deletedLog, current ?? deletedLog),
    deleted: false,
  };
  return { ...reverted, deleted: previous === undefined && isDayLogEmpty(reverted) };
}

/**
 * Returns one log per date, oldest first. An API client can store several under ids of its own;
 * their contents are combined under the id of the last updated one, whose values win.
 */
export function combineDayLogsByDate(dayLogs: readonly DayLog[]): DayLog[] {
  const logsByDate = groupBy(sortBy(dayLogs, ['date', 'updatedAt']), ({ date }) => date);
  return Object.values(logsByDate).flatMap((duplicates) => {
    const latestLog = duplicates.at(-1);
    return latestLog && duplicates.length > 1
      ? writeFieldValues(latestLog, new Map(duplicates.flatMap((log) => [...readFieldValues(log)])))
      : duplicates;
  });
}
