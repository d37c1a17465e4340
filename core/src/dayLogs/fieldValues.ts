import { omit } from 'es-toolkit';
import type { DayLogDraft, Severity } from './schemas';

const SCALAR_FIELDS = ['flow', 'mood', 'energy', 'productivity', 'note'] as const;
const SYMPTOM_KEY_PREFIX = 'symptom:';
/** The value of a symptom that was logged without a severity. */
const UNRATED = 'unrated';

export type FieldValue = string | number;
/** A day log's content by merge key: a scalar field's name or `symptom:<name>`. */
export type FieldValues = Map<string, FieldValue>;

/** Omits empty fields, of which `flow: 'none'` is one. A deleted log has no values. */
export function readFieldValues(dayLog: DayLogDraft | undefined): FieldValues {
  const values: FieldValues = new Map();
  if (dayLog === undefined || dayLog.deleted) {
    return values;
  }
  for (const field of SCALAR_FIELDS) {
    const value = dayLog[field];
    if (value !== undefined && value !== (field === 'flow' ? 'none' : '')) {
      values.set(field, value);
    }
  }
  const severities = new Map(dayLog.severities?.map((entry) => [entry.symptom, entry.severity]));
  for (const symptom of dayLog.symptoms) {
    values.set(SYMPTOM_KEY_PREFIX + symptom, severities.get(symptom) ?? UNRATED);
  }
  return values;
}

/** Returns `dayLog` with its content replaced by `values`. */
export function writeFieldValues<Log extends DayLogDraft>(dayLog: Log, values: FieldValues): Log {
  const symptomEntries = [...values]
    .filter(([key]) => key.startsWith(SYMPTOM_KEY_PREFIX))
    .map(([key, value]) => ({
      symptom: key.slice(SYMPTOM_KEY_PREFIX.length),
      severity: value as Severity | typeof UNRATED,
    }));
  const severities = symptomEntries.filter(({ severity }) => severity !== UNRATED);
  return {
    ...omit(dayLog, [...SCALAR_FIELDS, 'severities']),
    flow: 'none',
    ...Object.fromEntries([...values].filter(([key]) => !key.startsWith(SYMPTOM_KEY_PREFIX))),
    symptoms: symptomEntries.map(({ symptom }) => symptom),
    ...(severities.length > 0 && { severities }),
  } as Log;
}

export function listChangedKeys(before: FieldValues, after: FieldValues): string[] {
  const keys = new Set([...before.keys(), ...after.keys()]);
  return [...keys].filter((key) => before.get(key) !== after.get(key));
}

/** Returns `target` with each of `keys` set, or cleared, as it is in `source`. */
export function copyFieldValues(
  target: FieldValues,
  source: FieldValues,
  keys: readonly string[],
): FieldValues {
  const values = new Map(target);
  for (const key of keys) {
    const value = source.get(key);
    if (value === undefined) {
      values.delete(key);
    } else {
      values.set(key, value);
    }
  }
  return values;
}
