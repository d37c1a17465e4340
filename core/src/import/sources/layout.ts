import type { TrackerRow } from '../TrackerRow';
import type { ImportedEvent, TrackerSource } from '../types';

/** How the rows of one kind of file map to events. */
export interface Layout {
  source: TrackerSource;
  /** The columns that identify the layout. */
  requiredColumns: readonly string[];
  /** The row's start, as a local time. */
  timeColumn: string;
  /** A further column whose dates can prove the order of day and month. */
  endColumn?: string;
  /** The source's own date format, if it is always month first. */
  monthFirstPattern?: RegExp;
  /** Bookkeeping, and values that other columns repeat. */
  redundantColumns?: readonly string[];
  /** An epoch time that can prove the order of day and month, even after it was rounded. */
  readApproximateStartMs?(row: TrackerRow): number;
  readChildName?(row: TrackerRow): string;
  readNote?(row: TrackerRow): string;
  readRecordId?(row: TrackerRow): string | undefined;
  /** Throws `RowError` to skip the row. */
  readEvents(row: TrackerRow): ImportedEvent | ImportedEvent[];
}
