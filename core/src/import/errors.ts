import type { SkippedRow, SkipReason } from './types';

export const MAX_IMPORT_MEGABYTES = 20;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;

const FILE_ERROR_MESSAGES = {
  empty: 'The file is empty',
  too_large: `The file is larger than ${MAX_IMPORT_MEGABYTES} MB`,
  archive: 'The file is a zip archive or a spreadsheet workbook, not CSV text',
  invalid_encoding: 'The file is not UTF-8 text',
  unknown_header: 'No row matches the header of a supported source',
  missing_column: 'The header lacks a required column',
  not_baby_export: 'The file is a cycle or pregnancy export, which has no baby events',
  unclosed_quote: 'A quoted cell is not closed; it starts on line',
  mixed_date_order: 'The file has both day-first and month-first dates',
};
export type TrackerFileErrorCode = keyof typeof FILE_ERROR_MESSAGES;

/** No row of the file can be imported. */
export class TrackerFileError extends Error {
  constructor(
    readonly code: TrackerFileErrorCode,
    /** The column, line or values that caused it. */
    readonly detail?: string,
  ) {
    super(FILE_ERROR_MESSAGES[code] + (detail === undefined ? '' : `: ${detail}`));
    this.name = 'TrackerFileError';
  }
}

/** Thrown while a row is mapped, to report it as skipped. */
export class RowError extends Error {
  constructor(
    readonly reason: SkipReason,
    readonly cell: Pick<SkippedRow, 'column' | 'value'> = {},
  ) {
    super(reason);
  }
}
