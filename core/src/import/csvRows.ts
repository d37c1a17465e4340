import Papa from 'papaparse';
import type { Steps } from '../export/steps';
import { TrackerFileError } from './errors';

/** The characters parsed in one step. It far exceeds the longest valid row. */
const WINDOW_LENGTH = 128 * 1024;

export interface CsvRow {
  /** The 1-based line on which the row starts. */
  line: number;
  lineCount: number;
  /** The index in the text at which the row starts. */
  offset: number;
  cells: string[];
  hasQuoteError: boolean;
}

/** Splits `text`, whose line ends must be `\n`. */
export function splitRows(text: string, delimiter: string, firstLine = 1): CsvRow[] {
  const rows: CsvRow[] = [];
  let line = firstLine;
  let offset = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data: cells, errors, meta }) {
      const lineCount = text.slice(offset, meta.cursor - 1).split('\n').length;
      rows.push({ line, lineCount, offset, cells, hasQuoteError: errors.length > 0 });
      line += lineCount;
      offset = meta.cursor;
    },
  });
  return rows;
}

/** Removes the spaces before each cell, because a quote opens a cell only as its first character. */
export function removeCellPadding(text: string, delimiter: string): string {
  return text.replace(new RegExp(`(^|[${delimiter}]) *((?:"[^"]*")*)`, 'gm'), '$1$2');
}

/** Returns the non-blank rows below `headerLine`. */
export function* readDataRows(
  text: string,
  delimiter: string,
  headerLine: number,
): Steps<CsvRow[]> {
  const dataRows: CsvRow[] = [];
  let offset = 0;
  let line = 1;
  while (offset < text.length) {
    const rows = splitRows(text.slice(offset, offset + WINDOW_LENGTH), delimiter, line);
    const partialRow = offset + WINDOW_LENGTH < text.length ? rows.pop() : undefined;
    // An unbalanced quote joins the lines after it, so their rows could not be reported.
    const unclosedRow =
      rows.length === 0 ? partialRow : rows.find((row) => row.hasQuoteError && row.lineCount > 1);
    if (unclosedRow) {
      throw new TrackerFileError('unclosed_quote', String(unclosedRow.line));
    }
    for (const row of rows) {
      if (row.line > headerLine && row.cells.some((cell) => cell.trim() !== '')) {
        dataRows.push(row);
      }
    }
    offset = partialRow ? offset + partialRow.offset : text.length;
    line = partialRow?.line ?? line;
    yield offset / text.length;
  }
  return dataRows;
}
