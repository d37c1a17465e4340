import { calculateDailyAverage, type TrendDay } from '@moonwren/core';
import { sum } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ColumnChart } from '@components/charts';
import { FigureRow, Panel, Typography, type Figure } from '@components/ui';
import type { Accent } from '@theme/palette';
import { formatTrendDay } from '../formatTrendDay';

export interface TrendProps {
  babyId: string;
  dayCount: number;
}

interface TrendCardProps<Day extends TrendDay> {
  title: string;
  days: readonly Day[];
  accent: Accent;
  /** The first series is drawn solid and the second light. */
  seriesLabels: readonly string[];
  /** One value per series, in the unit of the axis. */
  getValues(day: Day): number[];
  /** Formats the sum of a day's values. */
  formatTotal(total: number): string;
  formatTick?(value: number): string;
  /** The figures after the total. Before the first full day, `getAverage` gives today's value. */
  getFigures(getAverage: (getValue: (day: Day) => number) => number): Figure[];
  children?: ReactNode;
}

/** Daily averages above one column per day. Hidden if `days` have no events. */
export function TrendCard<Day extends TrendDay>({
  title,
  days,
  accent,
  seriesLabels,
  getValues,
  formatTotal,
  getFigures,
  formatTick,
  children,
}: TrendCardProps<Day>) {
  const { t } = useTranslation('babyInsights');
  const today = days.at(-1);
  if (today === undefined || days.every(({ events }) => events.length === 0)) {
    return null;
  }
  const getTotal = (day: Day) => sum(getValues(day));
  const fullDayTotals = days.filter(({ isAveraged }) => isAveraged).map(getTotal);
  const hasFullDay = fullDayTotals.length > 0;
  const summaryValues = { title, count: days.length, today: formatTotal(getTotal(today)) };
  const summary = hasFullDay
    ? t('chartSummary', {
        ...summaryValues,
        min: formatTotal(Math.min(...fullDayTotals)),
        max: formatTotal(Math.max(...fullDayTotals)),
      })
    : t('firstDaySummary', summaryValues);
  const getAverage = (getValue: (day: Day) => number) =>
    calculateDailyAverage(days, getValue) ?? getValue(today);
  const totalFigure = {
    value: formatTotal(getAverage(getTotal)),
    label: t(hasFullDay ? 'perDay' : 'today'),
  };
  const accessory = (
    <Typography variant="small" tone="textSoft" align="right">
      {hasFullDay ? t('averageOf', { count: fullDayTotals.length }) : t('noAverage')}
    </Typography>
  );
  return (
    <Panel role="region" aria-label={title} title={title} accessory={accessory}>
      <FigureRow
        figures={[totalFigure, ...getFigures(getAverage)].map((figure) => ({
          ...figure,
          tone: accent,
        }))}
      />
      <ColumnChart
        series={seriesLabels.map((label, index) => ({ label, accent, isLight: index > 0 }))}
        formatTick={formatTick}
        summary={summary}
        columns={days.map((day) => ({
          label: formatTrendDay(day, days.length),
          values: getValues(day),
        }))}
      />
      {children}
    </Panel>
  );
}
