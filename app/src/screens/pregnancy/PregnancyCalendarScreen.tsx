import {
  addDays,
  getGestation,
  getMonthStart,
  getPregnancyWeekStart,
  isDayLogEmpty,
  type CalendarDate,
} from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MonthGrid, type DayAppearance } from '@components/MonthGrid';
import { MonthLegend } from '@components/MonthLegend';
import { ActionButton, Panel, Screen } from '@components/ui';
import { useCurrentDate } from '@hooks/useNow';
import { i18n } from '@i18n/i18n';
import { useDayLogs } from '@screens/dayLog/hooks/useDayLogs';
import { SPACE } from '@theme/metrics';
import { MilestoneList } from './components/MilestoneList';
import { NoPregnancyView } from './components/NoPregnancyView';
import { formatPregnancyWeek } from './formatPregnancy';
import { useActivePregnancy } from './hooks/useActivePregnancy';

const LOGGED_MARK: DayAppearance = { hasDot: true, marker: { accent: 'brand', style: 'tinted' } };
const DUE_DATE_MARK: DayAppearance = { marker: { accent: 'pump', style: 'filled' } };

function getDayAppearance(
  dueDate: CalendarDate,
  date: CalendarDate,
  isLogged: boolean,
): DayAppearance {
  const t = i18n.getFixedT(null, 'pregnancy', 'calendar');
  const { week } = getGestation(dueDate, date);
  const isWeekStart = date === getPregnancyWeekStart(dueDate, week);
  const isDueDate = date === dueDate;
  return {
    ...(isLogged && LOGGED_MARK),
    ...(isDueDate && DUE_DATE_MARK),
    ...(isWeekStart && { caption: t('weekCaption', { week }) }),
    description: compact([
      isDueDate && t('dueDate'),
      isWeekStart && t('weekStart', { week }),
      isLogged && t('logged'),
    ]).join(', '),
  };
}

function PregnancyCalendar({ dueDate }: { dueDate: CalendarDate }) {
  const { t } = useTranslation(['common', 'pregnancy']);
  const { navigate } = useNavigation();
  const today = useCurrentDate();
  const currentMonth = getMonthStart(today);
  const [selectedMonth, setSelectedMonth] = useState<CalendarDate>();
  const month = selectedMonth ?? currentMonth;
  const dayLogs = useDayLogs(month, addDays(getMonthStart(month, 1), -1));
  const loggedDates = new Set(dayLogs.filter((log) => !isDayLogEmpty(log)).map(({ date }) => date));
  const gestation = getGestation(dueDate, today);
  const accessory = month !== currentMonth && (
    <ActionButton
      emphasis="plain"
      label={t('pregnancy:calendar.currentMonth')}
      onPress={() => setSelectedMonth(undefined)}
    />
  );
  return (
    <Screen
      kind="tab"
      title={t('tabs.Calendar')}
      subtitle={formatPregnancyWeek(gestation)}
      accessory={accessory}>
      <Panel style={styles.panel}>
        <MonthGrid
          month={month}
          onChangeMonth={setSelectedMonth}
          getDayAppearance={(date) => getDayAppearance(dueDate, date, loggedDates.has(date))}
          onPressDay={(date) => navigate('DayLog', { date })}
        />
        <MonthLegend
          items={[
            { ...LOGGED_MARK, label: t('pregnancy:calendar.logged') },
            {
              caption: t('pregnancy:calendar.weekCaption', { week: gestation.week }),
              label: t('pregnancy:calendar.newWeek'),
            },
            { ...DUE_DATE_MARK, label: t('pregnancy:calendar.dueDate') },
          ]}
        />
      </Panel>
      <MilestoneList dueDate={dueDate} />
    </Screen>
  );
}

export function PregnancyCalendarScreen() {
  const { t } = useTranslation();
  const pregnancy = useActivePregnancy();
  return pregnancy ? (
    <PregnancyCalendar dueDate={pregnancy.dueDate} />
  ) : (
    <Screen kind="tab" title={t('tabs.Calendar')}>
      <NoPregnancyView />
    </Screen>
  );
}

const styles = StyleSheet.create({ panel: { paddingHorizontal: SPACE.tiny } });
