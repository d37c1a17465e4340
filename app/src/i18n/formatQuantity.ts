import {
  getUnit,
  roundTo,
  toDisplayValue,
  toPoundsAndOunces,
  toRoundedValue,
  type Quantity,
  type Unit,
  type UnitSystem,
} from '@moonwren/core';
import { i18n } from './i18n';

const t = i18n.getFixedT(null, 'format');

export function getUnitLabel(unit: Unit): string {
  return t(`unit.${unit}`);
}

function formatInUnit(value: number, unit: Unit, minDecimals = 0): string {
  const digits = value === roundTo(value, minDecimals) ? value.toFixed(minDecimals) : value;
  return t('quantity', { value: digits, unit: getUnitLabel(unit) });
}

/** Formats a logged value or a sum of them, so that it reads back as typed: "4 oz", "38.0 °C". */
export function formatQuantity(quantity: Quantity, metricValue: number, units: UnitSystem): string {
  const unit = getUnit(quantity, units);
  return formatInUnit(toDisplayValue(metricValue, unit), unit, quantity === 'temperature' ? 1 : 0);
}

/** Formats a computed value, such as a mean. */
export function formatRoundedQuantity(
  quantity: Quantity,
  metricValue: number,
  units: UnitSystem,
): string {
  const unit = getUnit(quantity, units);
  return formatInUnit(roundTo(toRoundedValue(metricValue, unit), 1), unit);
}

/** "5.80 kg" or "7 lb 11 oz". */
export function formatBabyWeight(weightKg: number, units: UnitSystem): string {
  return units === 'metric'
    ? formatInUnit(toDisplayValue(weightKg, 'kg'), 'kg', 2)
    : t('poundsAndOunces', toPoundsAndOunces(weightKg));
}
