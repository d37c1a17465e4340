import { isUndefined, omitBy } from 'es-toolkit';
import { NIL } from 'uuid';
import { babyEvents } from '../babies/events';
import { validateWithSchema } from '../records/validation';
import { roundTo } from '../units';
import { RowError } from './errors';
import type { Layout } from './sources/layout';
import { findTimestamp } from './timeCells';
import type { TrackerRow } from './TrackerRow';
import type { ImportedEvent, ImportedRow, SkipReason } from './types';

/**
 * The fields that identify an event besides its type, start and note. Stored ids derive from them,
 * so a change to this list or to `getContentKey` makes files that were imported earlier import again.
 */
const IDENTIFYING_FIELDS = [
  'side',
  'amountMl',
  'milkType',
  'diaper',
  'weightKg',
  'heightCm',
  'headCm',
  'leftMl',
  'rightMl',
  'medName',
  'dose',
  'tempC',
];
const KEY_DECIMALS = 2;
/** A spreadsheet saves a dose of "1,000" as "1000". */
const THOUSANDS_SEPARATOR = /,(?=\d{3})/g;

const REASONS_BY_ISSUE: Partial<Record<string, SkipReason>> = {
  end_before_start: 'end_before_start',
  out_of_range: 'out_of_range',
  too_long: 'invalid_text',
  invalid_characters: 'invalid_text',
};

function validateEvent(event: ImportedEvent): void {
  const record = { ...event, id: NIL, babyId: NIL, updatedAt: event.start, deleted: false };
  const result = validateWithSchema(babyEvents.schema, record);
  const issue = result.success ? undefined : result.issues.at(-1);
  if (issue) {
    const cell = { column: issue.path, value: String(Reflect.get(record, issue.path) ?? '') };
    throw new RowError(REASONS_BY_ISSUE[issue.code] ?? 'invalid_value', cell);
  }
}

/** The start as the file wrote it: free of the device's zone, and of seconds, which spreadsheets drop. */
function getWallClockMinute(row: TrackerRow, { timeColumn }: Layout): string | undefined {
  // A row with an epoch needs no readable local time.
  const timestamp = findTimestamp(row, timeColumn);
  return timestamp && `${timestamp.date} ${timestamp.time?.slice(0, 'HH:mm'.length) ?? '00:00'}`;
}

function toKeyPart(value: unknown): string {
  return typeof value === 'number'
    ? String(roundTo(value, KEY_DECIMALS))
    : String(value)
        .normalize('NFKC')
        .toLowerCase()
        .replace(/\s+/g, ' ')
        .replace(THOUSANDS_SEPARATOR, '');
}

function getContentKey(event: ImportedEvent, start: string, note: string): string {
  const fields = IDENTIFYING_FIELDS.filter((field) => field in event).map(
    (field) => `${field}=${toKeyPart(Reflect.get(event, field))}`,
  );
  return [event.type, start, ...fields, toKeyPart(note)].join('|');
}

/** Returns the valid events of `row`. Throws `RowError` to skip it. */
export function mapRow(row: TrackerRow, layout: Layout, line: number): ImportedRow[] {
  const mappedEvents = [layout.readEvents(row)].flat();
  const ownNote = layout.readNote?.(row) ?? '';
  const recordId = layout.readRecordId?.(row);
  const start = getWallClockMinute(row, layout);
  row.ignoreColumns(layout.redundantColumns ?? []);
  row.keepUnreadColumnsInNote();
  const note = [ownNote, ...row.details].filter(Boolean).join('\n') || undefined;
  return mappedEvents.map((mappedEvent) => {
    const event = omitBy({ ...mappedEvent, note }, isUndefined) as ImportedEvent;
    validateEvent(event);
    const contentKey = recordId ?? getContentKey(event, start ?? event.start, ownNote);
    return { line, event, contentKey, recordId };
  });
}
