import {
  convertFromMetric,
  getPretermDueDate,
  getUnit,
  OUNCES_PER_POUND,
  roundTo,
  toRoundedValue,
  type Baby,
  type GrowthGain,
  type GrowthMeasure,
  type GrowthPoint,
  type UnitSystem,
} from '@moonwren/core';
import { clamp } from 'es-toolkit';
import moment from 'moment';
import { formatAge } from '@i18n/formatDuration';
import { formatBabyWeight, formatQuantity, getUnitLabel } from '@i18n/formatQuantity';
import { i18n } from '@i18n/i18n';

const t = i18n.getFixedT(null, 'growth');

const GRAMS_PER_KILOGRAM = 1000;
const RANK_RANGE = { min: 1, max: 99 };

export function formatGrowthValue(
  measure: GrowthMeasure,
  value: number,
  units: UnitSystem,
): string {
  return measure === 'weight'
    ? formatBabyWeight(value, units)
    : formatQuantity('length', value, units);
}

/** "Length 60 cm". */
export function formatMeasurement(
  { measure, value }: { measure: GrowthMeasure; value: number },
  units: UnitSystem,
): string {
  return t('measureAndValue', {
    measure: t(`measure.${measure}`),
    value: formatGrowthValue(measure, value, units),
  });
}

/** "49th", "Below 1st" or "Above 99th". */
export function formatPercentileRank(percentile: number): string {
  const { min, max } = RANK_RANGE;
  const rank = moment.localeData().ordinal(Math.round(clamp(percentile, min, max)));
  if (percentile < min) {
    return t('belowRank', { rank });
  }
  return percentile > max ? t('aboveRank', { rank }) : rank;
}

/** "49th percentile". */
export function formatPercentile({ percentile }: GrowthPoint): string | undefined {
  return percentile === undefined
    ? undefined
    : t('percentile', { rank: formatPercentileRank(percentile) });
}

function convertGain(measure: GrowthMeasure, amount: number, units: UnitSystem) {
  if (measure !== 'weight') {
    const unit = getUnit('length', units);
    return { value: toRoundedValue(amount, unit), unit: getUnitLabel(unit) };
  }
  return units === 'metric'
    ? { value: Math.round(amount * GRAMS_PER_KILOGRAM), unit: t('gain.gramUnit') }
    : {
        value: roundTo(convertFromMetric(amount, 'lb') * OUNCES_PER_POUND, 1),
        unit: i18n.t('format:unit.oz'),
      };
}

/** "+193 g a week" or, if there is no weekly amount or it rounds to 0, "−6.3 oz in 3 days". */
export function formatGain(measure: GrowthMeasure, gain: GrowthGain, units: UnitSystem): string {
  const weeklyQuantity = convertGain(measure, Math.abs(gain.weeklyAmount ?? 0), units);
  const isWeekly = weeklyQuantity.value > 0;
  const quantity = isWeekly ? weeklyQuantity : convertGain(measure, Math.abs(gain.amount), units);
  if (quantity.value === 0) {
    return t('gain.none');
  }
  const amount = (gain.amount < 0 ? '−' : '+') + i18n.t('format:quantity', quantity);
  return isWeekly
    ? t('gain.weekly', { amount })
    : t('gain.inDays', { amount, count: gain.dayCount });
}

/** The age at which `point` is plotted: "12 weeks, 6 days" or "Corrected age 5 weeks". */
export function formatGrowthAge(baby: Baby, { date, ageDays }: GrowthPoint): string | undefined {
  if (date <= baby.birthDate) {
    return date === baby.birthDate ? t('age.birth') : undefined;
  }
  const dueDate = getPretermDueDate(baby);
  if (dueDate === undefined) {
    return formatAge(baby.birthDate, date);
  }
  if (ageDays < 0) {
    return t('age.beforeDueDate', { age: formatAge(date, dueDate) });
  }
  return ageDays === 0 ? t('age.dueDate') : t('age.corrected', { age: formatAge(dueDate, date) });
}
