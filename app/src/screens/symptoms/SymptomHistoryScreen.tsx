import { findSymptomSummary, type Pregnancy } from '@moonwren/core';
import { FlashList } from '@shopify/flash-list';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyView, ListPanelItem, Screen } from '@components/ui';
import { useRecord } from '@hooks/useRecords';
import type { RouteProps } from '@navigation/types';
import { SPACE } from '@theme/metrics';
import { DayLogRow } from './components/DayLogRow';
import { MissingPregnancyScreen } from './components/MissingPregnancyScreen';
import { SymptomOverviewPanel } from './components/SymptomOverviewPanel';
import { usePregnancyLogs } from './hooks/usePregnancyLogs';
import { getSymptomLabel } from './symptomLabels';

function HistoryList({ pregnancy, symptom }: { pregnancy: Pregnancy; symptom?: string }) {
  const { t } = useTranslation('symptoms');
  const { dueDate } = pregnancy;
  const { dayLogs, summary, weeks } = usePregnancyLogs(pregnancy);
  const symptomSummary = symptom === undefined ? undefined : findSymptomSummary(summary, symptom);
  const listedLogs = dayLogs
    .filter(({ symptoms }) => symptom === undefined || symptoms.includes(symptom))
    .reverse();
  if (listedLogs.length === 0) {
    return <EmptyView icon={NotebookText} title={t('history.empty')} />;
  }
  return (
    <FlashList
      data={listedLogs}
      keyExtractor={({ date }) => date}
      ListHeaderComponent={
        symptomSummary && (
          <SymptomOverviewPanel summary={symptomSummary} weeks={weeks} dueDate={dueDate} />
        )
      }
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <ListPanelItem index={index} count={listedLogs.length}>
          <DayLogRow dayLog={item} dueDate={dueDate} symptom={symptom} />
        </ListPanelItem>
      )}
    />
  );
}

export function SymptomHistoryScreen({ route }: RouteProps<'SymptomHistory'>) {
  const { t } = useTranslation('symptoms');
  const { pregnancyId, symptom } = route.params;
  const pregnancy = useRecord('pregnancies', pregnancyId);
  if (pregnancy === undefined) {
    return <MissingPregnancyScreen />;
  }
  return (
    <Screen
      title={symptom === undefined ? t('insights.allLogs') : getSymptomLabel(symptom)}
      scrollable={false}>
      <HistoryList pregnancy={pregnancy} symptom={symptom} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACE.medium },
  content: { paddingBottom: SPACE.gutter },
});
