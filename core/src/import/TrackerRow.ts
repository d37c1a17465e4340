import { capitalize, sortBy } from 'es-toolkit';
import { RowError } from './errors';
import { findByKeyword, toKeyword, type Header, type HeaderColumn } from './Header';
import type { CellOption, SkipReason, TrackerCsv, TrackerCsvOptions } from './types';

/** Nara Baby names its columns "[Type] Field". */
const TYPE_PREFIX = /^\[.+\] */;

/** The state that the rows of one file share. */
export interface FileContext {
  header: Header;
  options: TrackerCsvOptions;
  /** The order that the file's own dates prove. */
  provenDateOrder?: TrackerCsvOptions['dateOrder'];
  ambiguousCells: TrackerCsv['ambiguousCells'];
}

/** One data row, as a source's mapping reads it. A missing column reads as an empty cell. */
export class TrackerRow {
  /** Lines for the note: whatever has no field. */
  readonly details: string[] = [];
  private readonly readColumns = new Set<HeaderColumn>();

  constructor(
    readonly file: FileContext,
    private readonly cells: readonly string[],
  ) {}

  /** Of the columns called `name`, returns the first that has a value. */
  findColumn(name: string): HeaderColumn | undefined {
    const columns = this.file.header.findColumns(name);
    columns.forEach((column) => this.readColumns.add(column));
    return columns.find(({ index }) => this.cells[index]?.trim()) ?? columns[0];
  }

  /** Marks columns whose values need not be kept. */
  ignoreColumns(names: readonly string[]): void {
    names.forEach((name) => this.findColumn(name));
  }

  /** Returns the columns with a value that has been neither read nor ignored. */
  listUnreadColumns(): HeaderColumn[] {
    return this.file.header.columns.filter(
      (column) => this.cells[column.index]?.trim() && !this.readColumns.has(column),
    );
  }

  getRawText(name: string): string {
    const column = this.findColumn(name);
    return (column && this.cells[column.index]) ?? '';
  }

  getText(name: string): string {
    return this.getRawText(name).trim().normalize();
  }

  getKeyword(name: string): string {
    return toKeyword(this.getRawText(name));
  }

  requireText(name: string): string {
    return this.getText(name) || this.rejectCell('missing_value', name);
  }

  /** Looks up the cell's keyword among the keys of `choices`. */
  findChoice<Value>(name: string, choices: Readonly<Record<string, Value>>): Value | undefined {
    return findByKeyword(choices, this.getRawText(name));
  }

  /** Like `findChoice`, but keeps any other text in the note. */
  readChoice<Value>(name: string, choices: Readonly<Record<string, Value>>, label: string) {
    const value = this.findChoice(name, choices);
    if (value === undefined) {
      this.keepInNote(name, label);
    }
    return value;
  }

  /** Like `findChoice`, but skips the row for `reason` on any other text. */
  requireChoice<Value>(name: string, choices: Readonly<Record<string, Value>>, reason: SkipReason) {
    this.requireText(name);
    return this.findChoice(name, choices) ?? this.rejectCell(reason, name);
  }

  keepInNote(name: string, label?: string): void {
    const text = this.getText(name);
    if (text !== '') {
      this.details.push(label === undefined ? text : `${label}: ${text}`);
    }
  }

  /** Sorted by name, so that the order of the file's columns does not change the note. */
  keepUnreadColumnsInNote(): void {
    for (const { title, index } of sortBy(this.listUnreadColumns(), ['key'])) {
      const label = capitalize(title.replace(TYPE_PREFIX, ''));
      this.details.push([label, this.cells[index]?.trim()].filter(Boolean).join(': '));
    }
  }

  /** Returns the answer that the cell `name` needs, or skips the row if there is none. */
  requireAnswer<Option extends CellOption>(option: Option, name: string) {
    this.file.ambiguousCells[option] ??= this.getText(name);
    const reason = option.endsWith('Units') ? 'units_required' : 'date_order_required';
    return this.file.options[option] ?? this.rejectCell(reason, name);
  }

  rejectCell(reason: SkipReason, name: string): never {
    throw new RowError(reason, {
      column: this.findColumn(name)?.title ?? name,
      value: this.getText(name),
    });
  }
}
