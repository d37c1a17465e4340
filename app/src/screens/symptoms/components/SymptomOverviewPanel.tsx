import {
  findSymptomSummary,
  getGestation,
  type CalendarDate,
  type PregnancyWeekSummary,
  type Severity,
  SEVERITIES,
  type SymptomSummary,
} from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { ColumnChart, type SeriesStyle } from '@components/charts';
import { FigureRow, Panel, Typography } from '@components/ui';
import { formatCalendarDate } from '@i18n/formatTime';
import { getSymptomLabel } from '../symptomLabels';

const SEVERITY_STYLES: Record<Severity, Omit<SeriesStyle, 'label'>> = {
  mild: { accent: 'brand', isLight: true },
  moderate: { accent: 'brand' },
  strong: { accent: 'pump' },
};

interface SymptomOverviewPanelProps {
  summary: SymptomSummary;
  weeks: readonly PregnancyWeekSummary[];
  dueDate: CalendarDate;
}

export function SymptomOverviewPanel({ summary, weeks, dueDate }: SymptomOverviewPanelProps) {
  const { t } = useTranslation('symptoms');
  const { symptom, dayCount, firstDate, lastDate, peakSeverity } = summary;
  // A symptom that never had a severity is one series, which has no legend.
  const severities = peakSeverity === undefined ? SEVERITIES.slice(0, 1) : SEVERITIES;
  return (
    <Panel>
      <FigureRow
        figures={[
          { value: String(dayCount), label: t('history.days', { count: dayCount }) },
          { value: formatCalendarDate(firstDate), label: t('history.first') },
          { value: formatCalendarDate(lastDate), label: t('history.last') },
        ]}
      />
      <Typography variant="small" tone="textSoft">
        {t('history.chartTitle')}
      </Typography>
      <ColumnChart
        summary={t('history.chartSummary', {
          symptom: getSymptomLabel(symptom),
          days: t('dayCount', { count: dayCount }),
          firstWeek: getGestation(dueDate, firstDate).week,
          lastWeek: getGestation(dueDate, lastDate).week,
        })}
        columns={weeks.map((week) => {
          const dayCounts = findSymptomSummary(week, symptom)?.dayCountBySeverity;
          return {
            label: String(week.week),
            values: severities.map((severity) => dayCounts?.[severity] ?? 0),
          };
        })}
        series={severities.map((severity) => ({
          label: t(`severity.${severity}`),
          ...SEVERITY_STYLES[severity],
        }))}
      />
    </Panel>
  );
}
