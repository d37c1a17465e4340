import { memoize } from 'es-toolkit';

const WORD_SEPARATORS = /[\s"_.,()[\]°/-]+/g;
const TRAILING_UNIT = / (ml|fl oz|oz|kg|lbs?|cm|in|c|f|min|minutes|seconds)$/;
const METRIC_UNITS = ['ml', 'kg', 'cm', 'c'];

export interface HeaderColumn {
  index: number;
  /** As written in the file. */
  title: string;
  /** The title without case, spacing, punctuation or unit. */
  key: string;
  unit?: string;
}

function toWords(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(WORD_SEPARATORS, ' ').trim();
}

/** Removes case, spacing and punctuation: "Breast Milk" and `breast_milk` give `breastmilk`. */
export function toKeyword(text: string): string {
  return toWords(text).replace(/ /g, '');
}

/** Looks up the keyword of `text` among the own keys of `choices`. */
export function findByKeyword<Value>(
  choices: Readonly<Record<string, Value>>,
  text: string,
): Value | undefined {
  const keyword = toKeyword(text);
  return Object.hasOwn(choices, keyword) ? choices[keyword] : undefined;
}

function parseTitle(title: string): Pick<HeaderColumn, 'key' | 'unit'> {
  const [name = '', unit] = toWords(title).split(TRAILING_UNIT);
  return { key: toKeyword(name), unit: unit && toKeyword(unit) };
}

/** Finds a file's columns by name. */
export class Header {
  readonly columns: readonly HeaderColumn[];

  constructor(titles: readonly string[]) {
    this.columns = titles.map((title, index) => ({
      index,
      title: title.trim(),
      ...parseTitle(title),
    }));
  }

  /** A `name` without a unit matches the column in every unit, metric first. */
  readonly findColumns = memoize((name: string): HeaderColumn[] => {
    const { key, unit } = parseTitle(name);
    const isMetric = (column: HeaderColumn) => METRIC_UNITS.includes(column.unit ?? '');
    return this.columns
      .filter((column) => column.key === key && (unit === undefined || column.unit === unit))
      .sort((left, right) => Number(isMetric(right)) - Number(isMetric(left)));
  });

  hasColumn(name: string): boolean {
    return this.findColumns(name).length > 0;
  }
}
