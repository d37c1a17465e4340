import { visitInSteps, type Steps } from '../export/steps';
import { DAY_MS } from '../time';
import type { CsvRow } from './csvRows';
import { TrackerFileError } from './errors';
import { toKeyword } from './Header';
import type { Layout } from './sources/layout';
import { detectDateOrder, parseTimestamp } from './timestamps';
import { TrackerRow, type FileContext } from './TrackerRow';
import { DATE_ORDERS, type DateOrder } from './types';

interface FileFacts {
  provenDateOrder?: DateOrder;
  childNames: string[];
}

/** Covers any time of day in any zone. Swapping day and month moves a date by weeks. */
const EPOCH_TOLERANCE_MS = 2 * DAY_MS;

/** Like `detectDateOrder`, but resolves an ambiguous date by its distance from `epochMs`. */
function resolveDateOrder(text: string, epochMs: number | undefined) {
  const detectedOrder = detectDateOrder(text);
  if (detectedOrder !== 'ambiguous' || epochMs === undefined) {
    return detectedOrder;
  }
  const matchesEpoch = (dateOrder: DateOrder) =>
    Math.abs(Date.parse(parseTimestamp(text, dateOrder)?.date ?? '') - epochMs) <
    EPOCH_TOLERANCE_MS;
  return DATE_ORDERS.find(matchesEpoch) ?? detectedOrder;
}

/** Collects what only the whole file shows. Throws if its dates contradict each other. */
export function* scanRows(
  csvRows: readonly CsvRow[],
  layout: Layout,
  file: FileContext,
): Steps<FileFacts> {
  const examples: Partial<Record<DateOrder | 'ambiguous', string>> = {};
  const namesByKeyword = new Map<string, string>();
  let hasOnlySourceFormat = layout.monthFirstPattern !== undefined;

  yield* visitInSteps(csvRows, ({ cells }) => {
    const row = new TrackerRow(file, cells);
    const startText = row.getText(layout.timeColumn);
    for (const text of [startText, layout.endColumn ? row.getText(layout.endColumn) : '']) {
      const dateOrder = resolveDateOrder(text, layout.readApproximateStartMs?.(row));
      if (dateOrder !== undefined) {
        examples[dateOrder] ??= text;
        hasOnlySourceFormat &&= layout.monthFirstPattern?.test(text) === true;
      }
    }
    // A row without a date, such as a total or a repeated header, names no child.
    const childName = /\d/.test(startText) && layout.readChildName?.(row);
    if (childName && !namesByKeyword.has(toKeyword(childName))) {
      namesByKeyword.set(toKeyword(childName), childName);
    }
  });

  if (examples.dayFirst && examples.monthFirst) {
    throw new TrackerFileError('mixed_date_order', `${examples.dayFirst}; ${examples.monthFirst}`);
  }
  const sourceOrder = hasOnlySourceFormat ? 'monthFirst' : undefined;
  return {
    provenDateOrder: DATE_ORDERS.find((dateOrder) => examples[dateOrder]) ?? sourceOrder,
    childNames: [...namesByKeyword.values()],
  };
}
