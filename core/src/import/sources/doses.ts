import { BOTTLE_ML_RANGE } from '../../babyCare/schemas';
import { roundTo } from '../../units';
import type { TrackerRow } from '../TrackerRow';

const AMOUNT_DECIMALS = 4;
/** "1,000" is excluded, because its comma may separate thousands. */
const DECIMAL_NUMBER = /^(\d+([.,]\d{1,2})?|0[.,]\d+)$/;
const INEXACT_FLOAT = /\d+\.\d{8,}/;
/** A German spreadsheet saves "2.5" as "02. Mai", and "1.25" as "Jan 25". */
const CONVERTED_DATE = /^(\d\d\. ?[a-zä]{3}|[a-zä]{3} \d\d|\d\d\.\d\d\.\d+)$/i;

/** Rounds "1.2499999999999998ml" to "1.25ml". */
export function removeFloatError(text: string): string {
  return text.replace(INEXACT_FLOAT, (digits) => String(roundTo(Number(digits), AMOUNT_DECIMALS)));
}

/** Joins an amount and its unit as text. A spreadsheet may have rewritten a plain amount's digits. */
export function formatAmount(amount: string, unit: string): string | undefined {
  const text = DECIMAL_NUMBER.test(amount)
    ? Number(amount.replace(',', '.'))
    : removeFloatError(amount);
  return amount === '' ? undefined : `${text} ${unit}`.trim();
}

/** Skips the row if a spreadsheet made the amount a date, or dropped the point of "0.625" ml. */
export function readDose(row: TrackerRow, amountName: string, unitName: string) {
  const amount = row.getText(amountName);
  if (CONVERTED_DATE.test(amount)) {
    row.rejectCell('invalid_value', amountName);
  }
  if (row.getKeyword(unitName) === 'ml' && Number(amount) > BOTTLE_ML_RANGE.max) {
    row.rejectCell('out_of_range', amountName);
  }
  return formatAmount(amount, row.getText(unitName));
}
