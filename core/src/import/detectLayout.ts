import { maxBy } from 'es-toolkit';
import { BABY_COLUMNS } from '../export/columns';
import { splitRows } from './csvRows';
import { TrackerFileError } from './errors';
import { Header } from './Header';
import { babyBuddyLayouts } from './sources/babyBuddy';
import { glowLayouts } from './sources/glow';
import { huckleberryLayout } from './sources/huckleberry';
import type { Layout } from './sources/layout';
import { moonwrenLayout } from './sources/moonwren';
import { naraLayout } from './sources/nara';
import { nighpLayouts } from './sources/nighp';

/** The first match wins, so the more specific headers come first. */
const LAYOUTS = [
  moonwrenLayout,
  huckleberryLayout,
  naraLayout,
  ...babyBuddyLayouts,
  ...nighpLayouts,
  ...glowLayouts,
];
const DELIMITERS = [',', ';', '\t', '|'];
/** The header must be within this many characters and rows of the start. */
const SEARCH_LENGTH = 16 * 1024;
const SEARCH_ROW_COUNT = 30;
/** A header with this many of a layout's columns is reported as incomplete rather than unknown. */
const MIN_PARTIAL_MATCH_COUNT = 3;

/** What a UTF-8 decoder substitutes for the bytes of another encoding. */
export const REPLACEMENT_CHARACTER = '\uFFFD';

interface DetectedLayout {
  layout: Layout;
  header: Header;
  headerLine: number;
  delimiter: string;
  /** The header has a space after a delimiter. */
  isPadded: boolean;
}

function listLeadingRows(text: string, delimiter: string) {
  return splitRows(text, delimiter).slice(0, SEARCH_ROW_COUNT);
}

/** Our pregnancy export has Date and Weight columns, as Glow's growth file does. */
function isMoonwrenHeader(header: Header): boolean {
  return header.hasColumn(BABY_COLUMNS.date.header) && header.hasColumn(BABY_COLUMNS.entry.header);
}

function findLayout(text: string, delimiter: string): DetectedLayout | undefined {
  const rows = listLeadingRows(text, delimiter);
  for (const { cells, line } of rows.filter((row) => row.cells.length > 1)) {
    const header = new Header(cells);
    const layout = (isMoonwrenHeader(header) ? [moonwrenLayout] : LAYOUTS).find(
      ({ requiredColumns }) => requiredColumns.every((name) => header.hasColumn(name)),
    );
    if (layout) {
      const isPadded = cells.slice(1).some((cell) => cell.startsWith(' '));
      return { layout, header, headerLine: line, delimiter, isPadded };
    }
  }
  return undefined;
}

function explainUnknownHeader(text: string): TrackerFileError {
  if (text.includes(REPLACEMENT_CHARACTER) || text.includes('\0')) {
    return new TrackerFileError('invalid_encoding');
  }
  const headers = DELIMITERS.flatMap((delimiter) =>
    listLeadingRows(text, delimiter).map(({ cells }) => new Header(cells)),
  );
  if (
    headers.some((header) => isMoonwrenHeader(header) && !header.hasColumn(BABY_COLUMNS.id.header))
  ) {
    return new TrackerFileError('not_baby_export');
  }
  const matches = headers.flatMap((header) =>
    LAYOUTS.map(({ requiredColumns }) => {
      const missingColumns = requiredColumns.filter((name) => !header.hasColumn(name));
      return { missingColumns, matchCount: requiredColumns.length - missingColumns.length };
    }),
  );
  const nearest = maxBy(matches, ({ matchCount }) => matchCount);
  return nearest && nearest.matchCount >= MIN_PARTIAL_MATCH_COUNT
    ? new TrackerFileError('missing_column', nearest.missingColumns.join(', '))
    : new TrackerFileError('unknown_header');
}

/** Finds the header, below any title rows, and the delimiter. Throws `TrackerFileError`. */
export function detectLayout(text: string): DetectedLayout {
  const leadingText = text.slice(0, SEARCH_LENGTH);
  const [detected] = DELIMITERS.flatMap((delimiter) => findLayout(leadingText, delimiter) ?? []);
  if (detected === undefined) {
    throw explainUnknownHeader(leadingText);
  }
  if (detected.header.columns.some(({ title }) => title.includes(REPLACEMENT_CHARACTER))) {
    throw new TrackerFileError('invalid_encoding');
  }
  return detected;
}
