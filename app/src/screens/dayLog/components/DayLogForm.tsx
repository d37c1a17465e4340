import {
  applyDayLogEdits,
  createEmptyDayLog,
  getDefaultFlow,
  getLogContext,
  SCORE_NAMES,
  type CalendarDate,
  type DayLog,
} from '@moonwren/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, NoteField } from '@components/form';
import { ListPanel } from '@components/ui';
import { useCurrentDate } from '@hooks/useNow';
import { useRecords } from '@hooks/useRecords';
import { useSession } from '@hooks/useServices';
import { formatRelativeDay } from '@i18n/formatTime';
import { joinDetails } from '@i18n/joinDetails';
import { useCycleHistory } from '@screens/cycle/hooks/useCycleHistory';
import { useDayLogForm } from '../hooks/useDayLogForm';
import { useSymptomChoices } from '../hooks/useSymptomChoices';
import { useUpdateDayLog } from '../hooks/useUpdateDayLog';
import { DraftWarning } from './DraftWarning';
import { FlowField } from './FlowField';
import { ScoreField } from './ScoreField';
import { SymptomsField } from './SymptomsField';

interface DayLogFormProps {
  date: CalendarDate;
  storedLog: DayLog | undefined;
}

export function DayLogForm({ date, storedLog }: DayLogFormProps) {
  const { t } = useTranslation(['dayLog', 'symptoms']);
  const { userId } = useSession();
  const today = useCurrentDate();
  const pregnancies = useRecords('pregnancies');
  const context = getLogContext(pregnancies, date);
  const [openedLog] = useState(() => storedLog ?? createEmptyDayLog(userId, date));
  const choices = useSymptomChoices(openedLog, context);
  const defaultFlow = getDefaultFlow(useCycleHistory(), date);
  const form = useDayLogForm(
    storedLog ? openedLog : { ...openedLog, flow: defaultFlow },
    choices.customSymptoms,
  );
  const updateDayLog = useUpdateDayLog(date);
  const { stage, gestation } = context;
  const isCurrentStage = stage === getLogContext(pregnancies, today).stage;
  const flowField = <FlowField form={form} stage={stage} />;

  return (
    <FormScreen
      kind="modal"
      title={t('title')}
      subtitle={joinDetails(
        formatRelativeDay(date, today),
        gestation && t('symptoms:week', { week: gestation.week }),
      )}
      form={form}
      footerNotice={isCurrentStage && <DraftWarning form={form} context={context} />}
      onSubmit={(editedLog) =>
        updateDayLog((current) => applyDayLogEdits(openedLog, editedLog, current), t('saved'))
      }
      onDelete={
        storedLog &&
        (() => updateDayLog((current) => ({ ...current, deleted: true }), t('deleted')))
      }>
      {stage !== 'pregnancy' && flowField}
      <SymptomsField form={form} stage={stage} choices={choices} />
      {stage === 'pregnancy' && flowField}
      <ListPanel>
        {SCORE_NAMES.map((name) => (
          <ScoreField key={name} form={form} name={name} />
        ))}
      </ListPanel>
      <NoteField control={form.control} name="note" />
    </FormScreen>
  );
}
