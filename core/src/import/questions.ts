import { uniq, uniqBy } from 'es-toolkit';
import { toKeyword } from './Header';
import { UNIT_OPTIONS, type CellOption, type TrackerCsv, type TrackerSource } from './types';

/** One answer applies to every file of `source`. */
export type ImportQuestion = { source: TrackerSource } & (
  { option: 'childName'; childNames: string[] } | { option: CellOption; exampleCell: string }
);

/** Returns what `files` leave open, whether or not it has been answered. */
export function listImportQuestions(files: readonly TrackerCsv[]): ImportQuestion[] {
  return uniq(files.map(({ source }) => source)).flatMap((source) => {
    const sourceFiles = files.filter((file) => file.source === source);
    const childNames = uniqBy(
      sourceFiles.flatMap((file) => file.childNames),
      toKeyword,
    );
    const questions: ImportQuestion[] =
      childNames.length > 1 ? [{ source, option: 'childName', childNames }] : [];
    for (const option of ['dateOrder', 'growthDateOrder', ...UNIT_OPTIONS] as const) {
      const exampleCell = sourceFiles.map((file) => file.ambiguousCells[option]).find(Boolean);
      if (exampleCell !== undefined) {
        questions.push({ source, option, exampleCell });
      }
    }
    return questions;
  });
}
