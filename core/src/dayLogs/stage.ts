import {
  findPostpartumPregnancy,
  findPregnancyOnDate,
  getGestation,
  getPregnancySpan,
  hasRecentEnding,
  type Gestation,
} from '../pregnancy/gestation';
import type { Pregnancy } from '../pregnancy/schemas';
import type { CalendarDate } from '../time';

export type LogStage = 'cycle' | 'pregnancy' | 'postpartum';

/** Selects a day log's wording, symptoms and warnings. */
export interface LogContext {
  stage: LogStage;
  /** Defined in the `pregnancy` stage. */
  gestation?: Gestation;
}

/**
 * The day of a birth is `postpartum`. No date of a pregnancy that ended without a birth is in the
 * `pregnancy` stage, and its first weeks afterwards are `postpartum`, for the warning signs.
 */
export function getLogContext(pregnancies: readonly Pregnancy[], date: CalendarDate): LogContext {
  const pregnancy = findPregnancyOnDate(pregnancies, date);
  if (pregnancy && pregnancy.status !== 'ended' && getPregnancySpan(pregnancy).end !== date) {
    return { stage: 'pregnancy', gestation: getGestation(pregnancy.dueDate, date) };
  }
  const isPostpartum =
    findPostpartumPregnancy(pregnancies, date) !== undefined || hasRecentEnding(pregnancies, date);
  return { stage: isPostpartum ? 'postpartum' : 'cycle' };
}
