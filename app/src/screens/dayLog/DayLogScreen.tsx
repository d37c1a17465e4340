import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { EmptyView, LoadingView, Screen } from '@components/ui';
import { useCurrentDate } from '@hooks/useNow';
import { useDatabaseStatus } from '@hooks/useRecords';
import { formatCalendarDate } from '@i18n/formatTime';
import type { RouteProps } from '@navigation/types';
import { DayLogForm } from './components/DayLogForm';
import { useDayLogs } from './hooks/useDayLogs';

export function DayLogScreen({ route }: RouteProps<'DayLog'>) {
  const { date } = route.params;
  const { t } = useTranslation('dayLog');
  const today = useCurrentDate();
  const [storedLog] = useDayLogs(date, date);
  const isHistoryLoaded = useDatabaseStatus((status) => status.isUserHistoryLoaded);

  // A log from a time zone further east can exist for a date after `today`.
  if (storedLog !== undefined || date === today || (date < today && isHistoryLoaded)) {
    return <DayLogForm key={date} date={date} storedLog={storedLog} />;
  }
  return (
    <Screen kind="modal" title={t('title')} subtitle={formatCalendarDate(date, 'long')}>
      {date > today ? (
        <EmptyView icon={CalendarClock} title={t('future.title')} message={t('future.message')} />
      ) : (
        <LoadingView />
      )}
    </Screen>
  );
}
