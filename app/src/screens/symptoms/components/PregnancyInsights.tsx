import { SCORE_NAMES, type Pregnancy } from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useTranslation } from 'react-i18next';
import { EmptyView, ListPanel, ListRow, LoadingView } from '@components/ui';
import { useCurrentDate } from '@hooks/useNow';
import { useDatabaseStatus } from '@hooks/useRecords';
import { SleepTrendPanel } from '@screens/wellness/SleepTrendPanel';
import { usePregnancyLogs } from '../hooks/usePregnancyLogs';
import { ScoreTrendPanel } from './ScoreTrendPanel';
import { SymptomChangesPanel } from './SymptomChangesPanel';
import { SymptomHeatMap } from './SymptomHeatMap';

function NoCheckInsView({ isActive }: { isActive: boolean }) {
  const { t } = useTranslation('symptoms');
  const navigation = useNavigation();
  const date = useCurrentDate();
  return isActive ? (
    <EmptyView
      icon={ChartLine}
      title={t('insights.empty.title')}
      message={t('insights.empty.message')}
      action={{
        label: t('insights.empty.action'),
        onPress: () => navigation.navigate('DayLog', { date }),
      }}
    />
  ) : (
    <EmptyView icon={ChartLine} title={t('insights.emptyPast')} />
  );
}

export function PregnancyInsights({ pregnancy }: { pregnancy: Pregnancy }) {
  const { t } = useTranslation('symptoms');
  const navigation = useNavigation();
  const isHistoryLoaded = useDatabaseStatus((status) => status.isUserHistoryLoaded);
  const { dayLogs, summary, weeks } = usePregnancyLogs(pregnancy);
  if (!isHistoryLoaded) {
    return <LoadingView />;
  }
  const pregnancyId = pregnancy.id;
  const isActive = pregnancy.status === 'active';
  const hasLogs = dayLogs.length > 0;
  const openHistory = (symptom?: string) =>
    navigation.navigate('SymptomHistory', { pregnancyId, symptom });
  return (
    <>
      {!hasLogs && <NoCheckInsView isActive={isActive} />}
      {hasLogs && isActive && <SymptomChangesPanel dayLogs={dayLogs} onOpenSymptom={openHistory} />}
      {summary.symptoms.length > 0 && (
        <SymptomHeatMap symptoms={summary.symptoms} weeks={weeks} onOpenSymptom={openHistory} />
      )}
      {SCORE_NAMES.map((name) => (
        <ScoreTrendPanel key={name} name={name} weeks={weeks} />
      ))}
      <SleepTrendPanel pregnancy={pregnancy} />
      <ListPanel>
        <ListRow
          icon={ClipboardList}
          title={t('insights.appointment')}
          summary={t('insights.appointmentDetail')}
          onPress={() => navigation.navigate('AppointmentSummary', { pregnancyId })}
        />
        {hasLogs && (
          <ListRow
            icon={NotebookText}
            title={t('insights.allLogs')}
            summary={t('dayCount', { count: dayLogs.length })}
            onPress={() => openHistory()}
          />
        )}
      </ListPanel>
    </>
  );
}
