import { addDays, toLocalDate, type DraftChange } from '@moonwren/core';
import type { PregnancySeedContext, SeedContext } from './context';
import { generatePregnancyDayLogs } from './pregnancyDayLogs';

/** Puts the current date at 28w 3d, in week 29. */
const DEFAULT_DAYS_UNTIL_DUE = 81;

export function buildSamplePregnancy(
  { now, createId }: SeedContext,
  daysUntilDue = DEFAULT_DAYS_UNTIL_DUE,
): PregnancySeedContext['pregnancy'] {
  return {
    id: createId('pregnancy'),
    dueDate: addDays(toLocalDate(now), daysUntilDue),
    status: 'active',
    fetusCount: 1,
    prePregnancyWeightKg: 63,
    heightCm: 167,
  };
}

/** The sample pregnancy and its day logs. */
export function generatePregnancy(context: SeedContext): DraftChange[] {
  const pregnancy = buildSamplePregnancy(context);
  return [
    { collection: 'pregnancies', record: pregnancy },
    ...generatePregnancyDayLogs({ ...context, pregnancy }),
  ];
}
