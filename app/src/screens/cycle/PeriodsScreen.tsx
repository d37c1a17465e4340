import { countIntervalDays, type CalendarDate, type Cycle } from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import Droplet from 'lucide-react-native/icons/droplet';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, EmptyView, ListRow, Screen } from '@components/ui';
import { joinDetails } from '@i18n/joinDetails';
import { VirtualListPanel } from '@components/VirtualListPanel';
import { formatDateInterval, formatDayCount } from './formatCycle';
import { useCycleHistory } from './hooks/useCycleHistory';

function PeriodRow({ cycle, today }: { cycle: Cycle; today: CalendarDate }) {
  const { t } = useTranslation('cycle', { keyPrefix: 'periods' });
  const { navigate } = useNavigation();
  const { start, period, status, length } = cycle;
  return (
    <ListRow
      title={formatDateInterval(period.isOpen ? { start, end: start } : period, today)}
      summary={joinDetails(
        period.isOpen ? t('noEnd') : formatDayCount(countIntervalDays(period)),
        t(`cycle.${status}`, { length }),
      )}
      onPress={() => navigate('Period', { periodId: period.id })}
    />
  );
}

export function PeriodsScreen() {
  const { t } = useTranslation('cycle');
  const { navigate } = useNavigation();
  const { cycles, today } = useCycleHistory();
  const newestFirstCycles = useMemo(() => [...cycles].reverse(), [cycles]);
  const footer = (
    <ActionButton
      main
      accent="menstrual"
      icon={Plus}
      label={t('periods.add')}
      onPress={() => navigate('Period')}
    />
  );
  return (
    <Screen title={t('periods.title')} scrollable={false} footer={footer}>
      {cycles.length === 0 ? (
        <EmptyView
          icon={Droplet}
          accent="menstrual"
          title={t('inactive.noPeriod.title')}
          message={t('inactive.noPeriod.message')}
        />
      ) : (
        <VirtualListPanel
          data={newestFirstCycles}
          keyExtractor={({ start }) => start}
          renderRow={(cycle) => <PeriodRow cycle={cycle} today={today} />}
        />
      )}
    </Screen>
  );
}
