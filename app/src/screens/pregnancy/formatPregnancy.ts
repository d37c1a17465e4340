import {
  convertFromMetric,
  countDaysBetween,
  getPregnancySpan,
  OUNCES_PER_POUND,
  type CalendarDate,
  type Gestation,
  type Pregnancy,
  type UnitSystem,
} from '@moonwren/core';
import { formatRoundedQuantity } from '@i18n/formatQuantity';
import { formatCalendarDate } from '@i18n/formatTime';
import { i18n } from '@i18n/i18n';
import { joinDetails } from '@i18n/joinDetails';

const t = i18n.getFixedT(null, 'pregnancy');

const GRAMS_PER_KG = 1000;
/** Fetal sizes are population estimates, so more digits would overstate their accuracy. */
const SIZE_SIGNIFICANT_DIGITS = 2;

/** "28w 3d". */
export function formatGestation({ completedWeeks, extraDays }: Gestation): string {
  return t('gestation', { completedWeeks, extraDays });
}

/** "Week 29 · 28w 3d". */
export function formatPregnancyWeek(gestation: Gestation): string {
  return joinDetails(t('week', { week: gestation.week }), formatGestation(gestation));
}

export function formatCountdown(dueDate: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, dueDate);
  return dayCount === 0
    ? t('countdown.due')
    : t(dayCount > 0 ? 'countdown.remaining' : 'countdown.past', { count: Math.abs(dayCount) });
}

export function formatSizeComparison(size: string | undefined, fetusCount = 1): string {
  return size === undefined ? t('noSize') : t('size', { size, count: fetusCount });
}

function roundSize(value: number): number {
  return Number(value.toPrecision(SIZE_SIGNIFICANT_DIGITS));
}

export function formatFetalLength(lengthCm: number, units: UnitSystem): string {
  return formatRoundedQuantity('length', roundSize(lengthCm), units);
}

/** "670 g", "1.2 kg", "12 oz" or "2 lb 11 oz". */
export function formatFetalWeight(grams: number, units: UnitSystem): string {
  const weightKg = grams / GRAMS_PER_KG;
  if (units === 'metric') {
    return weightKg < 1
      ? t('weeks.grams', { grams: roundSize(grams) })
      : formatRoundedQuantity('weight', weightKg, units);
  }
  const totalOunces = Math.round(convertFromMetric(weightKg, 'lb') * OUNCES_PER_POUND);
  const pounds = Math.floor(totalOunces / OUNCES_PER_POUND);
  const ounces = totalOunces % OUNCES_PER_POUND;
  return pounds === 0
    ? t('weeks.ounces', { ounces })
    : i18n.t('format:poundsAndOunces', { pounds, ounces });
}

/** The span of an archived pregnancy: "Jun 22, 2026 to Jan 7, 2027". */
export function formatPregnancySpan(pregnancy: Pregnancy): string {
  const { start, end = pregnancy.dueDate } = getPregnancySpan(pregnancy);
  return t('dateRange', {
    start: formatCalendarDate(start, 'withYear'),
    end: formatCalendarDate(end, 'withYear'),
  });
}

/** "Ada", "Ada and Ben" or "Ada, Ben and Cy". */
export function formatBabyNames(babies: readonly { name: string }[]): string {
  const names = babies.map(({ name }) => name);
  return names.length > 1
    ? t('birth.names', { names: names.slice(0, -1).join(', '), lastName: names.at(-1) })
    : names.join('');
}
