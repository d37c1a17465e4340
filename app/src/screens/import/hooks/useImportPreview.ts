import type { Baby, TrackerAnswers, TrackerSource } from '@moonwren/core';
import { useEffect, useMemo, useState } from 'react';
import { usePlatform, useSession } from '@hooks/useServices';
import { i18n } from '@i18n/i18n';
import { runStepsAsync } from '@services/runStepsAsync';
import { getCurrentInstant } from '@store/clock';
import { displayToast } from '@store/toastStore';
import {
  buildPreview,
  readImportFile,
  type AnswersBySource,
  type ImportFile,
  type ImportPreview,
} from '../buildPreview';

interface Selection {
  files: ImportFile[];
  answers: AnswersBySource;
}

const EMPTY_SELECTION: Selection = { files: [], answers: {} };

function displayPickFailure(): void {
  displayToast({ message: i18n.t('import:pickFailed'), isError: true });
}

/** Holds the chosen files and answers, and rebuilds their preview when they or `baby` change. */
export function useImportPreview({ id, birthDate }: Baby, onProgress: (fraction: number) => void) {
  const { documents } = usePlatform();
  const { database } = useSession();
  const [selection, setSelection] = useState(EMPTY_SELECTION);
  const input = useMemo(
    () => ({ ...selection, baby: { id, birthDate } }),
    [selection, id, birthDate],
  );
  const [result, setResult] = useState<{ input: typeof input; preview: ImportPreview }>();

  function clearFiles(): void {
    setSelection(EMPTY_SELECTION);
    setResult(undefined);
  }

  useEffect(() => {
    const { files, answers, baby } = input;
    if (files.length === 0) {
      return undefined;
    }
    const controller = new AbortController();
    const { signal } = controller;

    async function refreshPreview(): Promise<void> {
      onProgress(0);
      await database.waitForHistory();
      const storedEvents = database.queryRecords('babyEvents', { babyIds: [baby.id] });
      const steps = buildPreview(files, answers, { baby, storedEvents, now: getCurrentInstant() });
      const preview = await runStepsAsync(steps, { onProgress, signal });
      if (!signal.aborted) {
        setResult({ input, preview });
      }
    }

    refreshPreview().catch(() => {
      if (!signal.aborted) {
        displayPickFailure();
        setSelection(EMPTY_SELECTION);
      }
    });
    return () => controller.abort();
  }, [database, input, onProgress]);

  async function pickFiles(): Promise<void> {
    try {
      const newFiles = await Promise.all((await documents.pickCsvFiles()).map(readImportFile));
      if (newFiles.length > 0) {
        setSelection(({ files, answers }) => ({ files: [...files, ...newFiles], answers }));
      }
    } catch {
      displayPickFailure();
    }
  }

  /** Also clears the answers, which may have concerned that file alone. */
  function removeFile(fileIndex: number): void {
    setSelection(({ files }) => ({
      files: files.filter((_, index) => index !== fileIndex),
      answers: {},
    }));
    setResult(undefined);
  }

  function clearAnswers(): void {
    setSelection(({ files }) => ({ files, answers: {} }));
  }

  function answerQuestion(source: TrackerSource, answer: TrackerAnswers): void {
    setSelection(({ files, answers }) => ({
      files,
      answers: { ...answers, [source]: { ...answers[source], ...answer } },
    }));
  }

  const hasFiles = selection.files.length > 0;
  return {
    /** While `isReading`, the preview of the previous files, answers or baby. */
    preview: hasFiles ? result?.preview : undefined,
    isReading: hasFiles && result?.input !== input,
    answers: selection.answers,
    pickFiles,
    removeFile,
    clearFiles,
    clearAnswers,
    answerQuestion,
  };
}
