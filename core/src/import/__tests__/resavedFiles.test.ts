import Papa from 'papaparse';
import { exportBaby, exportCycle, exportPregnancy, SAMPLES } from '../../export/__tests__/samples';
import { listImportQuestions, MAX_IMPORT_BYTES, parseTrackerCsv } from '..';
import { HUCKLEBERRY_HEADER, planFiles, readFixture } from './support';

const ORIGINALS = [
  ...[
    'huckleberry',
    'nara',
    'glow-bottle',
    'nighp-sleep-day-first',
    'nighp-pump-month-first',
    'baby-buddy-feeding',
  ].map(readFixture),
  exportBaby(SAMPLES).replaceAll('A note', '"Café, ""ok""\n next"'),
];

const mapCells = (rows, mapCell) => rows.map((cells) => cells.map(mapCell));

const VARIANTS = {
  'semicolons and decimal commas': (rows) =>
    Papa.unparse(
      mapCells(rows, (cell) => cell.replace(/^(\d+)\.(\d)/, '$1,$2')),
      { delimiter: ';' },
    ),
  tabs: (rows) => Papa.unparse(rows, { delimiter: '\t' }),
  'a space after each comma': (rows) =>
    mapCells(rows, (cell) => Papa.unparse([[cell]]))
      .map((cells) => cells.join(', '))
      .join('\n'),
  'a byte order mark': (rows) => `\uFEFF${Papa.unparse(rows, { quotes: true })}`,
  'CR line ends': (rows) => Papa.unparse(rows, { newline: '\r' }),
  'an uppercase header': ([header, ...rows]) =>
    Papa.unparse([header.map((title) => title.toUpperCase()), ...rows]),
  'empty rows': (rows) => Papa.unparse(rows.flatMap((cells) => [cells, cells.map(() => ''), ['']])),
  'a title above the header': (rows) => Papa.unparse([['My log', 'March, 2026'], [''], ...rows]),
  'reversed columns': (rows) =>
    Papa.unparse(rows.map((cells) => rows[0].map((_, index) => cells[index] ?? '').reverse())),
};

test.each(Object.entries(VARIANTS))(
  'a file with %s gives the same events and ids',
  (_, writeRows) => {
    for (const text of ORIGINALS) {
      const expected = planFiles([text]);
      const plan = planFiles([writeRows(Papa.parse(text, { skipEmptyLines: true }).data)]);
      expect(plan.newEvents.length).toBeGreaterThan(0);
      expect(plan.newEvents).toEqual(expected.newEvents);
      expect(plan.skippedRows).toHaveLength(expected.skippedRows.length);
    }
  },
);

test.each([
  ['empty', ' \n'],
  ['too_large', 'x'.repeat(MAX_IMPORT_BYTES + 1)],
  ['archive', 'PK\u0003\u0004'],
  ['invalid_encoding', Buffer.from(`\uFEFF${HUCKLEBERRY_HEADER}`, 'utf16le').toString()],
  ['unknown_header', 'Payee,Amount\nShop,12'],
  ['missing_column', HUCKLEBERRY_HEADER.replace('Start Location,', '')],
  ['not_baby_export', exportCycle(SAMPLES)],
  ['not_baby_export', exportPregnancy(SAMPLES)],
  ['unclosed_quote', 'Baby,Time,Status,Note\nA,13/3/26 8:00,Wet,"Oh\nA,13/3/26 9:00,Wet,\n'],
  ['mixed_date_order', 'Baby,Time,Status\nA,13/3/26 8:00,Wet\nA,3/14/26 8:00,Wet'],
])('rejects a file with the code %s', (code, text) => {
  expect(() => parseTrackerCsv(text)).toThrow(expect.objectContaining({ code }));
});

test.each([
  ['invalid_encoding', Buffer.from('A,13/3/26 8:00,90,Café', 'latin1').toString()],
  ['invalid_time', 'A,46083.29,90'],
  ['invalid_time', 'A,30/2/26 8:00,90'],
  ['invalid_value', 'A,13/3/26 8:00,#VALUE!'],
  ['malformed_row', 'A,13/3/26 8:00,92,5,Note'],
  ['out_of_range', 'A,13/3/26 8:00,"1,200"'],
])('skips a row for %s: %s', (reason, line) => {
  expect(parseTrackerCsv(`Baby,Time,Amount (ml),Note\n${line}`)).toMatchObject({
    events: [],
    skippedRows: [{ line: 2, reason }],
  });
});

test('a dose keeps its id without its thousands separator', () => {
  const texts = ['"1,000"', '1000'].map(
    (amount) => `Baby,Time,Medication name,Amount,,Note\nA,13/3/26 8:00,Vitamin D,${amount},IU`,
  );
  expect(planFiles(texts).newEvents).toMatchObject([{ dose: '1,000 IU' }]);
});

test('Glow files from a British spreadsheet have a date order each for growth and the rest', () => {
  const files = [
    'Diaper time,In the diaper\n03/02/2026 12:00,pee',
    'Date,Weight(kg)\n02/03/2026,5.8',
  ].map((text) => parseTrackerCsv(text, { dateOrder: 'monthFirst', growthDateOrder: 'dayFirst' }));
  expect(listImportQuestions(files)).toHaveLength(2);
  for (const { events } of files) {
    expect(events).toMatchObject([{ start: '2026-03-02T12:00:00.000Z' }]);
  }
});

test('reports the right line below many notes with line breaks', () => {
  const rows = `A,13/3/26 8:00,Wet,"${'x'.repeat(300)}\nsecond line"\n`.repeat(1000);
  const csv = parseTrackerCsv(`Baby,Time,Status,Note\n${rows}A,13/3/26 9:00,Dry`);
  expect(csv.events).toHaveLength(1000);
  expect(csv.skippedRows).toMatchObject([{ line: 2002, reason: 'dry_diaper' }]);
});
