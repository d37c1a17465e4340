import { DAYS_PER_WEEK, WHO_MAX_AGE_DAYS } from '@moonwren/core';
import { range } from 'es-toolkit';
import { i18n } from '@i18n/i18n';

/** A month is WHO's: a twelfth of 365.25 days. */
const UNIT_DAYS = { weeks: DAYS_PER_WEEK, months: 30.4375 };

const FULL_SCALE = { unit: 'months', count: 24, step: 6 } as const;
const SHORTER_SCALES = [
  { unit: 'weeks', count: 8, step: 2 },
  { unit: 'months', count: 6, step: 1 },
  { unit: 'months', count: 12, step: 3 },
] as const;

/** Returns the shortest age axis that reaches `lastAgeDays`. */
export function getAgeAxis(lastAgeDays: number, isCorrected: boolean) {
  const { unit, count, step } =
    SHORTER_SCALES.find((scale) => lastAgeDays <= scale.count * UNIT_DAYS[scale.unit]) ??
    FULL_SCALE;

  function formatTick(tickCount: number): string {
    if (tickCount === count) {
      return i18n.t(`growth:chart.${unit}`, { count });
    }
    return tickCount === 0 && isCorrected ? i18n.t('growth:chart.due') : String(tickCount);
  }

  return {
    endAgeDays: Math.min(WHO_MAX_AGE_DAYS, Math.round(count * UNIT_DAYS[unit])),
    ticks: range(0, count + 1, step).map((tickCount) => ({
      value: tickCount * UNIT_DAYS[unit],
      label: formatTick(tickCount),
    })),
  };
}
