import {
  addDays,
  getCyclePrediction,
  getMonthStart,
  isDayLogEmpty,
  type CalendarDate,
} from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MonthGrid } from '@components/MonthGrid';
import { ActionButton, Panel, Screen } from '@components/ui';
import { useDayLogs } from '@screens/dayLog/hooks/useDayLogs';
import { SPACE } from '@theme/metrics';
import { CycleLegend } from './components/CycleLegend';
import { CycleLinks } from './components/CycleLinks';
import { getDayAppearance } from './dayAppearance';
import { formatPeriodCountdown } from './formatCycle';
import { useCycleHistory } from './hooks/useCycleHistory';

export function CycleCalendarScreen() {
  const { t } = useTranslation(['common', 'cycle']);
  const { navigate } = useNavigation();
  const history = useCycleHistory();
  const prediction = getCyclePrediction(history);
  const currentMonth = getMonthStart(history.today);
  const [selectedMonth, setSelectedMonth] = useState<CalendarDate>();
  const month = selectedMonth ?? currentMonth;
  const dayLogs = useDayLogs(month, addDays(getMonthStart(month, 1), -1));
  const loggedDates = new Set(dayLogs.filter((log) => !isDayLogEmpty(log)).map(({ date }) => date));
  const accessory = month !== currentMonth && (
    <ActionButton
      emphasis="plain"
      label={t('cycle:calendar.currentMonth')}
      onPress={() => setSelectedMonth(undefined)}
    />
  );
  return (
    <Screen
      kind="tab"
      title={t('tabs.Calendar')}
      subtitle={
        prediction ? formatPeriodCountdown(prediction.daysUntilPeriod) : t('cycle:calendar.hint')
      }
      accessory={accessory}>
      <Panel style={styles.panel}>
        <MonthGrid
          month={month}
          onChangeMonth={setSelectedMonth}
          getDayAppearance={(date) => getDayAppearance(history, date, loggedDates.has(date))}
          onPressDay={(date) => navigate('DayLog', { date })}
        />
        <CycleLegend />
      </Panel>
      <CycleLinks periodCount={history.cycles.length} />
    </Screen>
  );
}

const styles = StyleSheet.create({ panel: { paddingHorizontal: SPACE.tiny } });
