import {
  getSymptomIntensity,
  type PregnancyWeekSummary,
  type SymptomSummary,
} from '@moonwren/core';
import { maxBy } from 'es-toolkit';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AXIS_LABEL_HEIGHT, BottomAxis, ChartCanvas } from '@components/charts';
import { ActionButton, Column, Glyph, Panel, Row, Touchable, Typography } from '@components/ui';
import { SIZE, SPACE } from '@theme/metrics';
import { getSymptomLabel } from '../symptomLabels';
import { getColumnWidth, HeatMapCells, HeatMapLegend } from './HeatMapCells';

const COLLAPSED_ROW_COUNT = 6;

interface HeatMapProps {
  weeks: readonly PregnancyWeekSummary[];
  onOpenSymptom(symptom: string): void;
}

function WeekAxis({ weeks }: Pick<HeatMapProps, 'weeks'>) {
  const { t } = useTranslation('symptoms');
  const summary = t('heatMap.axis', { firstWeek: weeks[0]?.week, lastWeek: weeks.at(-1)?.week });
  return (
    <ChartCanvas summary={summary} height={AXIS_LABEL_HEIGHT}>
      {(width) => (
        <BottomAxis
          ticks={weeks.map(({ week }, index) => ({
            label: String(week),
            position: (index + 0.5) * getColumnWidth(width, weeks.length),
          }))}
          width={width}
          height={AXIS_LABEL_HEIGHT}
        />
      )}
    </ChartCanvas>
  );
}

function HeatMapRow({ symptom, dayCount, weeks, onOpenSymptom }: HeatMapProps & SymptomSummary) {
  const { t } = useTranslation('symptoms');
  const label = getSymptomLabel(symptom);
  const days = t('dayCount', { count: dayCount });
  const peakWeek = maxBy(weeks, (week) => getSymptomIntensity(week, symptom));
  const peak = t('heatMap.peak', { week: peakWeek?.week });
  return (
    <Touchable
      aria-label={t('heatMap.rowLabel', { symptom: label, days, peak })}
      onPress={() => onOpenSymptom(symptom)}
      style={styles.row}>
      <Row gap="tiny" wrap={false}>
        <Row fill gap="none" justify="space-between" style={styles.rowTitle}>
          <Typography variant="label" numberOfLines={2}>
            {label}
          </Typography>
          <Typography variant="small" tone="textSoft" style={styles.dayCount}>
            {days}
          </Typography>
        </Row>
        <Glyph icon={ChevronRight} tone="textMuted" size={SIZE.smallIcon} />
      </Row>
      <HeatMapCells
        summary={peak}
        intensities={weeks.map((week) =>
          week.loggedDayCount > 0 ? getSymptomIntensity(week, symptom) : undefined,
        )}
      />
    </Touchable>
  );
}

/** One row per symptom and one column per pregnancy week. A row opens that symptom's history. */
export function SymptomHeatMap({
  symptoms,
  ...rowProps
}: HeatMapProps & { symptoms: readonly SymptomSummary[] }) {
  const { t } = useTranslation('symptoms');
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleSymptoms = isExpanded ? symptoms : symptoms.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Panel title={t('heatMap.title')}>
      <Column gap="tiny">
        <WeekAxis weeks={rowProps.weeks} />
        {visibleSymptoms.map((summary) => (
          <HeatMapRow key={summary.symptom} {...summary} {...rowProps} />
        ))}
      </Column>
      <HeatMapLegend hasGaps={rowProps.weeks.some(({ loggedDayCount }) => loggedDayCount === 0)} />
      {visibleSymptoms.length < symptoms.length && (
        <ActionButton
          label={t('heatMap.showAll', { count: symptoms.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.target, gap: SPACE.tiny, paddingTop: SPACE.tiny },
  rowTitle: { columnGap: SPACE.small },
  dayCount: { flexShrink: 0 },
});
