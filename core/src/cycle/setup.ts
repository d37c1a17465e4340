import { validateWithSchema, type ValidationResult } from '../records/validation';
import type { CalendarDate } from '../time';
import type { CycleHistory } from './history';
import { validatePeriodDates } from './periodEditing';
import { cycleSettingsSchema } from './schemas';
import type { CycleLengths } from './settings';

export interface CycleSetup extends CycleLengths {
  skipsPeriod: boolean;
  /** The last period's start. Required unless `skipsPeriod`, which discards it. */
  start?: CalendarDate;
}

const lengthsSchema = cycleSettingsSchema.pick({ avgCycleLen: true, avgPeriodLen: true });

export function validateCycleSetup(
  history: CycleHistory,
  { skipsPeriod = false, start, ...input }: Partial<CycleSetup>,
): ValidationResult<CycleSetup> {
  const lengths = validateWithSchema(lengthsSchema, input);
  // A start inside a stored period is valid here, because duplicate periods are merged.
  const period = skipsPeriod
    ? undefined
    : validatePeriodDates({ ...history, cycles: [] }, { start });
  if (lengths.success && period?.success !== false) {
    return { success: true, record: { ...lengths.record, skipsPeriod, ...period?.record } };
  }
  const issues = [period, lengths].flatMap((result) =>
    result?.success === false ? result.issues : [],
  );
  return { success: false, issues };
}
