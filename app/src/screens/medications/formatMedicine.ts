import {
  countDaysBetween,
  hasScheduleEnded,
  HOUR_MS,
  identifyMedicine,
  toLocalDate,
  toLocalInstant,
  type Dose,
  type Instant,
  type MedicationSchedule,
  type Medicine,
} from '@moonwren/core';
import { formatDuration } from '@i18n/formatDuration';
import { formatCalendarDate, formatClockTime, formatDayAndTime } from '@i18n/formatTime';
import { i18n } from '@i18n/i18n';
import { joinDetails } from '@i18n/joinDetails';

const t = i18n.getFixedT(null, 'medications');

const NO_BREAK_SPACE = '\u00a0';

/** "paracetamol", or the typed name of a medicine that is not in the catalog. */
export function formatIngredients(medicine: Medicine): string {
  return identifyMedicine(medicine).ingredients.join(', ') || medicine.medName;
}

/** The ingredients, unless the name already states them. */
export function formatUnstatedIngredients(medicine: Medicine): string | undefined {
  const name = medicine.medName.toLowerCase();
  const { ingredients } = identifyMedicine(medicine);
  return ingredients.every((ingredient) => name.includes(ingredient.toLowerCase()))
    ? undefined
    : formatIngredients(medicine);
}

/** "Calpol (paracetamol)". */
export function formatMedicineName(medicine: Medicine): string {
  const ingredients = formatUnstatedIngredients(medicine);
  const name = medicine.medName;
  return ingredients === undefined ? name : t('nameWithIngredients', { name, ingredients });
}

/** "Vitamin D · 6 drops". */
export function formatDoseTitle({ medName, dose }: Pick<Dose, 'medName' | 'dose'>): string {
  return joinDetails(medName, dose);
}

/** Prevents a line break between the number and the unit of "6 drops". */
export function joinNumberAndUnit(dose: string | undefined): string | undefined {
  return dose?.replace(/(\d) /, `$1${NO_BREAK_SPACE}`);
}

/** For use inside a sentence: "15:30", "yesterday 23:10" or "Dec 9, 08:00". */
export function formatDoseTime(instant: Instant, now: Instant): string {
  const dayOffset = countDaysBetween(toLocalDate(now), toLocalDate(instant));
  const time = formatClockTime(instant).replace(' ', NO_BREAK_SPACE);
  if (Math.abs(dayOffset) === 1) {
    return t(dayOffset < 0 ? 'time.yesterday' : 'time.tomorrow', { time });
  }
  return dayOffset === 0 ? time : formatDayAndTime(instant, now);
}

function formatFrequency(schedule: MedicationSchedule, now: Instant): string {
  if (schedule.kind === 'daily') {
    const times = [...schedule.clockTimes]
      .sort()
      .map((clockTime) => formatClockTime(toLocalInstant(toLocalDate(now), clockTime)));
    return t('schedule.summary.daily', { times: times.join(', ') });
  }
  return schedule.kind === 'interval'
    ? t('schedule.summary.interval', { duration: formatDuration(schedule.intervalHours * HOUR_MS) })
    : t('schedule.summary.asNeeded', {
        duration: formatDuration(schedule.minGapHours * HOUR_MS),
        count: schedule.maxDoseCount,
      });
}

export function formatSchedule(schedule: MedicationSchedule, now: Instant): string {
  const date = schedule.endDate && formatCalendarDate(schedule.endDate);
  return hasScheduleEnded(schedule, now)
    ? t('schedule.summary.ended', { date })
    : joinDetails(formatFrequency(schedule, now), date && t('schedule.summary.until', { date }));
}
