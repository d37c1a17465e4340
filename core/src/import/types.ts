import type { BabyEvent } from '../babies/events';
import type { Quantity, UnitSystem } from '../units';

export const TRACKER_SOURCES = [
  'huckleberry',
  'nara',
  'glow',
  'nighp',
  'babyBuddy',
  'moonwren',
] as const;
export type TrackerSource = (typeof TRACKER_SOURCES)[number];

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** One per quantity, because a family may measure milk in ml and weight in lb. */
export const UNIT_OPTIONS = [
  'volumeUnits',
  'weightUnits',
  'lengthUnits',
  'temperatureUnits',
] as const satisfies `${Quantity}Units`[];
type UnitOption = (typeof UNIT_OPTIONS)[number];

/** An option that says how to read an ambiguous cell. It never overrides the file. */
export type CellOption = 'dateOrder' | 'growthDateOrder' | UnitOption;

/** Answers to what a file leaves open. */
export interface TrackerAnswers extends Partial<Record<UnitOption, UnitSystem>> {
  dateOrder?: DateOrder;
  /**
   * For dates without a time; the default is `dateOrder`. Glow writes these year first, so a
   * spreadsheet can give them another order than its other files.
   */
  growthDateOrder?: DateOrder;
  /** Skips the rows of any other child. */
  childName?: string;
}

export interface TrackerCsvOptions extends TrackerAnswers {
  /** The default of every one of `UNIT_OPTIONS`. */
  units?: UnitSystem;
  /** Only the name of a Baby Tracker bottle file states its milk type. */
  fileName?: string;
}

type WithoutIdentity<Event> = Event extends unknown
  ? Omit<Event, 'id' | 'babyId' | 'updatedAt' | 'deleted'>
  : never;
export type ImportedEvent = WithoutIdentity<BabyEvent>;

export type SkipReason =
  | 'unsupported_type'
  | 'dry_diaper'
  | 'missing_value'
  | 'missing_duration'
  | 'missing_measurement'
  | 'invalid_value'
  | 'invalid_time'
  | 'invalid_text'
  | 'invalid_encoding'
  | 'malformed_row'
  | 'out_of_range'
  | 'end_before_start'
  | 'still_running'
  | 'date_order_required'
  | 'units_required'
  | 'child_required'
  | 'other_child'
  | 'before_birth'
  | 'in_future'
  | 'duplicate_row';

export interface SkippedRow {
  /** The 1-based line of the file on which the row starts. */
  line: number;
  reason: SkipReason;
  /** The header and the text of the cell that caused it, if one did. */
  column?: string;
  value?: string;
}

export interface ImportedRow {
  line: number;
  event: ImportedEvent;
  /** Equal for the same row in a re-saved copy of the file, and in any device time zone. */
  contentKey: string;
  /** In a Moonwren export, the id of the exported record. */
  recordId?: string;
}

export interface TrackerCsv {
  source: TrackerSource;
  events: ImportedEvent[];
  skippedRows: SkippedRow[];
  /** The origin of each of `events`. */
  rows: ImportedRow[];
  /** For each option that the result depends on, the first cell that needs it. */
  ambiguousCells: Partial<Record<CellOption, string>>;
  childNames: string[];
}
