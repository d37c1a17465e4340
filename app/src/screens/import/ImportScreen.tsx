import type { Baby } from '@moonwren/core';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, FieldFrame, RadioChips, Screen } from '@components/ui';
import { useBabies } from '@hooks/useBabies';
import { useDatabaseStatus } from '@hooks/useRecords';
import { DownloadStatus, RequireBaby } from '@screens/babies/RequireBaby';
import { FileList } from './components/FileList';
import { createProgressStore, ImportProgress } from './components/ImportProgress';
import { PastImports } from './components/PastImports';
import { PlanSummary } from './components/PlanSummary';
import { QuestionPanel } from './components/QuestionPanel';
import { SkippedRowList } from './components/SkippedRowList';
import { SourcesPanel } from './components/SourcesPanel';
import { useImportActions } from './hooks/useImportActions';
import { useImportPreview } from './hooks/useImportPreview';

function ImportFlow({ selectedBaby }: { selectedBaby: Baby }) {
  const { t } = useTranslation('import');
  const babies = useBabies();
  const [babyId, setBabyId] = useState(selectedBaby.id);
  const baby = babies.find(({ id }) => id === babyId) ?? selectedBaby;
  const [progress] = useState(createProgressStore);
  const {
    preview,
    isReading,
    answers,
    pickFiles,
    removeFile,
    clearFiles,
    clearAnswers,
    answerQuestion,
  } = useImportPreview(baby, progress.reportProgress);
  const { runningAction, saveImport, undoImport } = useImportActions(progress.reportProgress);
  // Listing past imports scans the history, so it is deferred until after the first frame.
  const canListImports = useDeferredValue(
    useDatabaseStatus((status) => status.isHistoryLoaded),
    false,
  );

  /** The child chosen from a file was chosen for the previous baby. */
  function selectBaby(id: string): void {
    if (id !== baby.id) {
      setBabyId(id);
      clearAnswers();
    }
  }

  function renderFooter() {
    if (runningAction || isReading) {
      return <ImportProgress label={t(runningAction ?? 'reading')} store={progress.store} />;
    }
    if (!preview?.files.some(({ csv }) => csv)) {
      return <ActionButton main icon={FolderOpen} label={t('chooseFiles')} onPress={pickFiles} />;
    }
    const newEvents = preview.plan?.newEvents ?? [];
    return (
      <ActionButton
        main
        label={preview.plan ? t('save', { count: newEvents.length }) : t('answerFirst')}
        disabled={newEvents.length === 0}
        onPress={async () => (await saveImport(baby.id, newEvents)) && clearFiles()}
      />
    );
  }

  const babyChoice = babies.length > 1 && (
    <FieldFrame label={t('baby')}>
      <RadioChips
        label={t('baby')}
        options={babies.map(({ id, name }) => ({ value: id, label: name }))}
        value={baby.id}
        onChange={selectBaby}
      />
    </FieldFrame>
  );
  const screenProps = {
    title: t('title'),
    subtitle: t('subtitle', { name: baby.name }),
    footer: renderFooter(),
  };

  if (preview === undefined) {
    return (
      <Screen {...screenProps}>
        {babyChoice}
        <SourcesPanel />
        {canListImports && (
          <PastImports baby={baby} onUndo={(importedAt) => undoImport(baby.id, importedAt)} />
        )}
      </Screen>
    );
  }
  const { files, questions, plan } = preview;
  return (
    <Screen
      {...screenProps}
      scrollable={false}
      accessory={
        <ActionButton
          icon={Plus}
          label={t('addFiles')}
          disabled={runningAction !== undefined}
          onPress={pickFiles}
        />
      }>
      <SkippedRowList rows={plan?.skippedRows ?? []} files={files} babyName={baby.name}>
        {babyChoice}
        {questions.map((question) => (
          <QuestionPanel
            key={question.source + question.option}
            question={question}
            babyName={baby.name}
            answers={answers[question.source]}
            onAnswer={(answer) => answerQuestion(question.source, answer)}
          />
        ))}
        <FileList files={files} onRemove={removeFile} />
        {plan && <PlanSummary plan={plan} />}
      </SkippedRowList>
    </Screen>
  );
}

export function ImportScreen() {
  const { t } = useTranslation('import');
  const hasCompletedPull = useDatabaseStatus((status) => status.hasCompletedPull);
  // Without the whole history, an import could overwrite an entry that was edited on another device.
  if (!hasCompletedPull) {
    return (
      <Screen title={t('title')}>
        <DownloadStatus />
      </Screen>
    );
  }
  return (
    <RequireBaby kind="pushed" title={t('title')}>
      {(baby) => <ImportFlow selectedBaby={baby} />}
    </RequireBaby>
  );
}
