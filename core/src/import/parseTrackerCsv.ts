import { z } from 'zod';
import { runPhase, runSteps, visitInSteps, type Steps } from '../export/steps';
import { UNIT_SYSTEMS } from '../units';
import { readDataRows, removeCellPadding, type CsvRow } from './csvRows';
import { detectLayout, REPLACEMENT_CHARACTER } from './detectLayout';
import { MAX_IMPORT_BYTES, RowError, TrackerFileError } from './errors';
import { toKeyword, type Header } from './Header';
import { mapRow } from './mapRow';
import { scanRows } from './scanRows';
import { TrackerRow, type FileContext } from './TrackerRow';
import {
  DATE_ORDERS,
  UNIT_OPTIONS,
  type ImportedRow,
  type SkippedRow,
  type TrackerCsv,
  type TrackerCsvOptions,
  type TrackerSource,
} from './types';

/** Also the first bytes of an .xlsx, .ods or .numbers workbook. */
const ZIP_SIGNATURE = 'PK\u0003\u0004';
/** Splitting, scanning and mapping. */
const PHASE_COUNT = 3;

const optionsSchema = z.object({
  dateOrder: z.enum(DATE_ORDERS).optional(),
  growthDateOrder: z.enum(DATE_ORDERS).optional(),
  ...Object.fromEntries(UNIT_OPTIONS.map((option) => [option, z.enum(UNIT_SYSTEMS).optional()])),
  childName: z.string().optional(),
  fileName: z.string().optional(),
});

function resolveOptions(options: TrackerCsvOptions): TrackerCsvOptions {
  const unitEntries = UNIT_OPTIONS.map((option) => [option, options[option] ?? options.units]);
  return optionsSchema.parse({
    ...options,
    growthDateOrder: options.growthDateOrder ?? options.dateOrder,
    ...Object.fromEntries(unitEntries),
  });
}

/** Returns `text` without byte order marks and with `\n` line ends. */
function normalizeText(text: string): string {
  if (text.length > MAX_IMPORT_BYTES) {
    throw new TrackerFileError('too_large');
  }
  if (text.startsWith(ZIP_SIGNATURE)) {
    throw new TrackerFileError('archive');
  }
  if (!/\S/.test(text)) {
    throw new TrackerFileError('empty');
  }
  return text.replace(/^\uFEFF+/gm, '').replace(/\r\n?/g, '\n');
}

function checkCells({ cells, hasQuoteError }: CsvRow, header: Header): void {
  if (cells.some((cell) => cell.includes(REPLACEMENT_CHARACTER))) {
    throw new RowError('invalid_encoding');
  }
  if (hasQuoteError || cells.slice(header.columns.length).some((cell) => cell.trim() !== '')) {
    throw new RowError('malformed_row');
  }
}

function checkChild(
  rowName: string | undefined,
  chosenName: string | undefined,
  childCount: number,
): void {
  if (rowName && chosenName === undefined && childCount > 1) {
    throw new RowError('child_required', { value: rowName });
  }
  if (rowName && chosenName !== undefined && toKeyword(rowName) !== toKeyword(chosenName)) {
    throw new RowError('other_child', { value: rowName });
  }
}

/** Throws `TrackerFileError` if `text` is not the export of a supported tracker. */
export function detectTrackerSource(text: string): TrackerSource {
  return detectLayout(normalizeText(text)).layout.source;
}

/** `parseTrackerCsv` for a caller that must not block. */
export function* parseTrackerCsvInSteps(
  fileText: string,
  options: TrackerCsvOptions = {},
): Steps<TrackerCsv> {
  const text = normalizeText(fileText);
  const { layout, header, headerLine, delimiter, isPadded } = detectLayout(text);
  const csvText = isPadded ? removeCellPadding(text, delimiter) : text;
  const file: FileContext = { header, options: resolveOptions(options), ambiguousCells: {} };
  const csvRows = yield* runPhase(readDataRows(csvText, delimiter, headerLine), 0, PHASE_COUNT);
  const { childNames, provenDateOrder } = yield* runPhase(
    scanRows(csvRows, layout, file),
    1,
    PHASE_COUNT,
  );
  file.provenDateOrder = provenDateOrder;

  const rows: ImportedRow[] = [];
  const skippedRows: SkippedRow[] = [];
  const mapRows = visitInSteps(csvRows, (csvRow) => {
    const row = new TrackerRow(file, csvRow.cells);
    try {
      checkCells(csvRow, header);
      checkChild(layout.readChildName?.(row), options.childName, childNames.length);
      rows.push(...mapRow(row, layout, csvRow.line));
    } catch (error) {
      if (!(error instanceof RowError)) {
        throw error;
      }
      skippedRows.push({ line: csvRow.line, reason: error.reason, ...error.cell });
    }
  });
  yield* runPhase(mapRows, 2, PHASE_COUNT);

  return {
    source: layout.source,
    events: rows.map(({ event }) => event),
    skippedRows,
    rows,
    ambiguousCells: file.ambiguousCells,
    childNames,
  };
}

/**
 * Reads the export of a supported tracker. Each data row gives events or a skipped row; one that
 * needs a missing option is skipped with a reason that names it. Throws `TrackerFileError` if the
 * file as a whole cannot be read.
 */
export function parseTrackerCsv(text: string, options?: TrackerCsvOptions): TrackerCsv {
  return runSteps(parseTrackerCsvInSteps(text, options));
}
