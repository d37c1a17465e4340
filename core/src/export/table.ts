import { chunk } from 'es-toolkit';
import Papa from 'papaparse';
import { getUnit, toDisplayValue, type Quantity, type Unit, type UnitSystem } from '../units';
import { EVALUATED_TEXT, toExportedValue } from './cells';
import { runPhase, visitInSteps, type Steps } from './steps';

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
const ROWS_PER_CHUNK = 200;
const PHASE_COUNT = 2;

export const UNIT_LABELS: Record<Unit, string> = {
  ml: 'ml',
  flOz: 'fl oz',
  kg: 'kg',
  lb: 'lb',
  cm: 'cm',
  in: 'in',
  celsius: '°C',
  fahrenheit: '°F',
};

export interface ExportColumn {
  header: string;
  /** The cells hold metric values, which are written in the user's unit. */
  quantity?: Quantity;
  /** The quantity has its display precision, because no import needs the further digits. */
  isRounded?: boolean;
  /** Any other column is omitted if all its cells are empty. */
  isAlwaysWritten?: boolean;
}

type Cell = string | number | boolean | undefined;
export type Cells<Columns> = Partial<Record<keyof Columns, Cell>>;

export interface ExportRow<Columns> {
  /** Rows are written in ascending order of this key. */
  sortKey: string;
  getCells(): Cells<Columns>;
}

export interface ExportedCsv {
  content: string;
  rowCount: number;
}

function formatHeader({ header, quantity }: ExportColumn, units: UnitSystem): string {
  return quantity ? `${header} (${UNIT_LABELS[getUnit(quantity, units)]})` : header;
}

function formatCell(cell: Cell, { quantity, isRounded }: ExportColumn, units: UnitSystem): Cell {
  if (typeof cell === 'boolean') {
    return cell ? 'Yes' : 'No';
  }
  const convertValue = isRounded ? toDisplayValue : toExportedValue;
  return quantity && typeof cell === 'number' ? convertValue(cell, getUnit(quantity, units)) : cell;
}

function formatLines(lines: Cell[][]): string {
  const text = Papa.unparse(lines, {
    newline: LINE_END,
    escapeFormulae: EVALUATED_TEXT,
    // Some spreadsheets split unquoted cells at these as well as at commas.
    quotes: (cell: Cell) => typeof cell === 'string' && /[;\t]/.test(cell),
  });
  return text + LINE_END;
}

export function* writeCsv<Key extends string>(
  columns: Record<Key, ExportColumn>,
  rows: readonly ExportRow<Record<Key, ExportColumn>>[],
  units: UnitSystem,
): Steps<ExportedCsv> {
  const sortedRows = [...rows].sort(
    (left, right) => Number(left.sortKey > right.sortKey) - Number(left.sortKey < right.sortKey),
  );
  const table: Partial<Record<Key, Cell>>[] = [];
  const usedKeys = new Set<string>();
  const collectCells = visitInSteps(sortedRows, (row) => {
    const cells = row.getCells();
    table.push(cells);
    for (const key in cells) {
      if (cells[key] !== undefined && cells[key] !== '') {
        usedKeys.add(key);
      }
    }
  });
  yield* runPhase(collectCells, 0, PHASE_COUNT);

  const keys = (Object.keys(columns) as Key[]).filter(
    (key) => columns[key].isAlwaysWritten || usedKeys.has(key),
  );
  const parts = [formatLines([keys.map((key) => formatHeader(columns[key], units))])];
  const chunks = chunk(table, ROWS_PER_CHUNK);
  for (const [index, chunkCells] of chunks.entries()) {
    parts.push(
      formatLines(
        chunkCells.map((cells) => keys.map((key) => formatCell(cells[key], columns[key], units))),
      ),
    );
    yield (1 + index / chunks.length) / PHASE_COUNT;
  }
  return { content: BYTE_ORDER_MARK + parts.join(''), rowCount: rows.length };
}
