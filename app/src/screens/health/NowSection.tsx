import { listMedicineStatuses, toLocalDate, type Baby, type Medicine } from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Pill from 'lucide-react-native/icons/pill';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton, EmptyView, ListPanel, ListRow, LoadingView, Row } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { useDatabaseStatus } from '@hooks/useRecords';
import { DoseConflictNotices } from '@screens/medications/components/DoseConflictNotices';
import { DoseSyncNotice } from '@screens/medications/components/DoseSyncNotice';
import { MedicineStatusRow } from '@screens/medications/components/MedicineStatusRow';
import { useMedicationHistory } from '@screens/medications/hooks/useMedicationHistory';
import { CurrentAdvice } from '@screens/temperature/components/CurrentAdvice';
import { TemperaturePanel } from '@screens/temperature/components/TemperaturePanel';
import { useIllnessReadings } from '@screens/temperature/hooks/useIllnessReadings';
import { RecentEvents } from './components/RecentEvents';
import { HealthFrame } from './HealthFrame';

const RECENT_READING_COUNT = 5;

function NoReadings() {
  const { t } = useTranslation('temperature');
  const isHistoryLoaded = useDatabaseStatus((status) => status.isHistoryLoaded);
  return isHistoryLoaded ? (
    <EmptyView
      icon={Thermometer}
      accent="health"
      title={t('empty.title')}
      message={t('empty.message')}
    />
  ) : (
    <LoadingView />
  );
}

export function NowSection({ baby }: { baby: Baby }) {
  const { t } = useTranslation(['temperature', 'medications']);
  const navigation = useNavigation();
  const now = useNow();
  const history = useMedicationHistory(baby);
  const readings = useIllnessReadings(baby.id, toLocalDate(now));
  const statuses = listMedicineStatuses(history, now).filter(
    ({ doseCount, dueAt, notBefore }) => doseCount > 0 || dueAt || notBefore,
  );
  const openForm = (type: 'medication' | 'temperature', initialValues?: Medicine) =>
    navigation.navigate('Entry', { babyId: baby.id, type, initialValues });

  const footer = (
    <Row wrap>
      <ActionButton
        main
        style={styles.footerButton}
        emphasis="tinted"
        accent="health"
        icon={Pill}
        label={t('medications:medicine')}
        onPress={() => openForm('medication')}
      />
      <ActionButton
        main
        style={styles.footerButton}
        accent="health"
        icon={Thermometer}
        label={t('temperature')}
        onPress={() => openForm('temperature')}
      />
    </Row>
  );
  return (
    <HealthFrame baby={baby} section="now" footer={footer}>
      <CurrentAdvice baby={baby} readings={readings} />
      <DoseConflictNotices baby={baby} history={history} />
      {readings[0] && (
        <TemperaturePanel latestReading={readings[0]} readings={readings} doses={history.doses} />
      )}
      <DoseSyncNotice babyId={baby.id} />
      {statuses.length > 0 && (
        <ListPanel>
          {statuses.map((status) => (
            <MedicineStatusRow
              key={status.key}
              status={status}
              now={now}
              onPress={() => openForm('medication', status.medicine)}
            />
          ))}
        </ListPanel>
      )}
      {readings.length + history.doses.length > 0 && (
        <ListPanel>
          <ListRow
            icon={ClipboardList}
            accent="health"
            title={t('summary.title')}
            summary={t('summary.link')}
            onPress={() => navigation.navigate('IllnessSummary')}
          />
        </ListPanel>
      )}
      {readings.length === 0 && <NoReadings />}
      <RecentEvents title={t('recentReadings')} events={readings.slice(0, RECENT_READING_COUNT)} />
    </HealthFrame>
  );
}

const styles = StyleSheet.create({ footerButton: { flexGrow: 1 } });
