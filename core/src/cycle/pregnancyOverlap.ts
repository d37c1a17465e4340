import { getPregnancySpan } from '../pregnancy/gestation';
import type { Pregnancy } from '../pregnancy/schemas';
import { addDays, DAYS_PER_WEEK, type CalendarDate } from '../time';

/** A pregnancy is dated from the last period, about this many days before conception. */
const CONCEPTION_OFFSET_DAYS = 14;

/** How long after the end of a pregnancy logged flow starts no period. */
const RECOVERY_DAYS: Record<Pregnancy['status'], number> = {
  active: 0,
  born: 6 * DAYS_PER_WEEK,
  ended: 2 * DAYS_PER_WEEK,
};

/**
 * Whether a date from `firstDate` to `lastDate` (default: unbounded) is between a conception and the
 * end of its pregnancy. Counting from conception keeps a corrected due date out of the cycle before.
 */
export function overlapsPregnancy(
  pregnancies: readonly Pregnancy[],
  firstDate: CalendarDate,
  lastDate?: CalendarDate,
): boolean {
  return pregnancies.some((pregnancy) => {
    const { start, end } = getPregnancySpan(pregnancy);
    return (
      (end === undefined || firstDate <= end) &&
      (lastDate === undefined || addDays(start, CONCEPTION_OFFSET_DAYS) <= lastDate)
    );
  });
}

/** Whether `date` is so soon after a pregnancy that bleeding is not assumed to be a period. */
export function isRecoveryDate(pregnancies: readonly Pregnancy[], date: CalendarDate): boolean {
  return pregnancies.some((pregnancy) => {
    const { end } = getPregnancySpan(pregnancy);
    return end !== undefined && end <= date && date < addDays(end, RECOVERY_DAYS[pregnancy.status]);
  });
}
