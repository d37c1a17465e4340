import {
  detectTrackerSource,
  listImportQuestions,
  MAX_IMPORT_BYTES,
  parseTrackerCsvInSteps,
  planImport,
  runPhase,
  TrackerFileError,
  type ImportPlan,
  type ImportQuestion,
  type ImportTarget,
  type Steps,
  type TrackerAnswers,
  type TrackerCsv,
  type TrackerFileErrorCode,
  type TrackerSource,
} from '@moonwren/core';
import type { PickedDocument } from '@platform/files';

const ARCHIVE_EXTENSION = /\.(zip|xlsx?|ods|numbers)$/i;
/** Parsing and planning. */
const PHASE_COUNT = 2;

export interface FileFailure {
  code: TrackerFileErrorCode | 'unreadable';
  detail?: string;
}

export interface ImportFile {
  name: string;
  text: string;
  failure?: FileFailure;
  csv?: TrackerCsv;
}

export type AnswersBySource = Partial<Record<TrackerSource, TrackerAnswers>>;

export interface ImportPreview {
  files: ImportFile[];
  questions: ImportQuestion[];
  /** Absent while a question is unanswered. */
  plan?: ImportPlan;
}

export async function readImportFile({
  name,
  sizeBytes,
  readText,
}: PickedDocument): Promise<ImportFile> {
  const toFailure = (code: FileFailure['code']) => ({ name, text: '', failure: { code } });
  if (ARCHIVE_EXTENSION.test(name)) {
    return toFailure('archive');
  }
  if (sizeBytes > MAX_IMPORT_BYTES) {
    return toFailure('too_large');
  }
  try {
    return { name, text: await readText() };
  } catch {
    return toFailure('unreadable');
  }
}

function* parseFile(file: ImportFile, answers: AnswersBySource): Steps<ImportFile> {
  try {
    const options = { ...answers[detectTrackerSource(file.text)], fileName: file.name };
    return { ...file, csv: yield* parseTrackerCsvInSteps(file.text, options) };
  } catch (error) {
    return { ...file, failure: error instanceof TrackerFileError ? error : { code: 'unreadable' } };
  }
}

export function* buildPreview(
  pickedFiles: readonly ImportFile[],
  answers: AnswersBySource,
  target: ImportTarget,
): Steps<ImportPreview> {
  const files: ImportFile[] = [];
  for (const [index, file] of pickedFiles.entries()) {
    const parsing = runPhase(parseFile(file, answers), index, PHASE_COUNT * pickedFiles.length);
    files.push(file.failure ? file : yield* parsing);
  }
  const questions = listImportQuestions(files.flatMap(({ csv }) => csv ?? []));
  const isComplete = questions.every(({ source, option }) => answers[source]?.[option]);
  if (!isComplete || files.every(({ failure }) => failure)) {
    return { files, questions };
  }
  const tables = files.map(({ csv }) => csv ?? { rows: [], skippedRows: [] });
  return { files, questions, plan: yield* runPhase(planImport(tables, target), 1, PHASE_COUNT) };
}
