import {
  findPostpartumPregnancy,
  findPregnancyOnDate,
  getGestation,
  getPregnancySpan,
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
 * `pregnancy` stage.
 */
export function getLogContext(pregnancies: readonly Pregnancy[], date: CalendarDate): LogContext {
  const pregnancy = findPregnancyOnDate(pregnancies, date);
  if (pregnancy && pregnancy.status !== 'ended' && getPregnancySpan(pregnancy).end !== date) {
    return { stage: 'pregnancy', gestation: getGestation(pregnancy.dueDate, date) };
  }
  return { stage: findPostpartumPregnancy(pregnancies, date) ? 'postpartum' : 'cycle' };
}
