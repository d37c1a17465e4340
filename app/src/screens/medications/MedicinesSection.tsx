import { isDoseDue, listMedicineStatuses, type Baby } from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Pill from 'lucide-react-native/icons/pill';
import { useTranslation } from 'react-i18next';
import { NotificationPermissionNotice } from '@components/NotificationPermissionNotice';
import { ActionButton, EmptyView, LoadingView, Row } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { useBabyEvents, useDatabaseStatus } from '@hooks/useRecords';
import { RecentEvents } from '@screens/health/components/RecentEvents';
import { HealthFrame } from '@screens/health/HealthFrame';
import { DoseConflictNotices } from './components/DoseConflictNotices';
import { DoseSyncNotice } from './components/DoseSyncNotice';
import { MedicinePanel } from './components/MedicinePanel';
import { useMedicationHistory } from './hooks/useMedicationHistory';

const RECENT_DOSE_COUNT = 10;

export function MedicinesSection({ baby }: { baby: Baby }) {
  const { t } = useTranslation('medications');
  const navigation = useNavigation();
  const now = useNow();
  const babyId = baby.id;
  const history = useMedicationHistory(baby);
  const doses = useBabyEvents({
    babyIds: [babyId],
    types: ['medication'],
    limit: RECENT_DOSE_COUNT,
  });
  const isHistoryLoaded = useDatabaseStatus((status) => status.isHistoryLoaded);
  const statuses = partition(listMedicineStatuses(history, now), (status) =>
    isDoseDue(status, now),
  ).flat();
  const hasReminders = statuses.some(({ schedule, dueAt }) => dueAt && schedule?.hasReminders);
  const isEmpty = statuses.length === 0 && doses.length === 0;

  const footer = (
    <Row>
      <ActionButton
        main
        fill
        emphasis="tinted"
        accent="health"
        icon={CalendarPlus}
        label={t('schedule.title')}
        onPress={() => navigation.navigate('MedicationSchedule', { babyId })}
      />
      <ActionButton
        main
        fill
        accent="health"
        icon={Pill}
        label={t('logDose')}
        onPress={() => navigation.navigate('Entry', { babyId, type: 'medication' })}
      />
    </Row>
  );
  return (
    <HealthFrame baby={baby} section="medicines" footer={footer}>
      <DoseConflictNotices baby={baby} history={history} />
      <DoseSyncNotice babyId={babyId} />
      {statuses.map((status) => (
        <MedicinePanel key={status.key} babyId={babyId} status={status} now={now} />
      ))}
      {hasReminders && <NotificationPermissionNotice />}
      <RecentEvents title={t('list.recentDoses')} events={doses} />
      {isEmpty && !isHistoryLoaded && <LoadingView />}
      {isEmpty && isHistoryLoaded && (
        <EmptyView
          icon={Pill}
          accent="health"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
        />
      )}
    </HealthFrame>
  );
}
