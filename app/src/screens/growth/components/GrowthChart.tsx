import {
  convertFromMetric,
  getPercentileLineValue,
  getPretermDueDate,
  getUnit,
  PERCENTILE_LINES,
  WHO_MAX_AGE_DAYS,
  type Baby,
  type GrowthMeasure,
  type GrowthPoint,
  type PercentileLine,
} from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { Plot, PlotLine } from '@components/charts';
import { Typography } from '@components/ui';
import { useUnits } from '@hooks/useUser';
import { getUnitLabel } from '@i18n/formatQuantity';
import { joinDetails } from '@i18n/joinDetails';
import { getAgeAxis } from '../ageAxis';
import { formatGrowthValue, formatPercentile } from '../formatGrowth';
import { PercentileLines } from './PercentileLines';

export interface GrowthChartProps {
  baby: Baby;
  measure: GrowthMeasure;
  /** Newest first. */
  points: readonly GrowthPoint[];
}

const CHART_HEIGHT = 250;
const VALUE_TICK_COUNT = 5;
const LINE_LABEL_WIDTH = 38;

export function GrowthChart({ baby, measure, points }: GrowthChartProps) {
  const { t } = useTranslation(['growth', 'format']);
  const units = useUnits();
  const plottedPoints = points.filter(
    ({ date, ageDays }) => date >= baby.birthDate && ageDays <= WHO_MAX_AGE_DAYS,
  );
  const latest = plottedPoints[0];
  const first = plottedPoints.at(-1);
  if (latest === undefined || first === undefined) {
    return null;
  }

  const unit = getUnit(measure === 'weight' ? 'weight' : 'length', units);
  const isCorrected = getPretermDueDate(baby) !== undefined;
  const { endAgeDays, ticks } = getAgeAxis(latest.ageDays, isCorrected);
  const getLineValue = (ageDays: number, line: PercentileLine) =>
    convertFromMetric(getPercentileLineValue({ measure, sex: baby.sex, ageDays }, line), unit);
  const plotPoints = plottedPoints.map(({ ageDays, value }) => ({
    x: ageDays,
    y: convertFromMetric(value, unit),
  }));
  const values = [
    ...plotPoints.map(({ y }) => y),
    ...PERCENTILE_LINES.flatMap((line) => [getLineValue(0, line), getLineValue(endAgeDays, line)]),
  ];
  const describePoint = (point: GrowthPoint) =>
    joinDetails(formatGrowthValue(measure, point.value, units), formatPercentile(point));

  return (
    <>
      <Plot
        summary={t('chart.summary', {
          measure: t(`measure.${measure}`),
          count: plottedPoints.length,
          first: describePoint(first),
          latest: describePoint(latest),
        })}
        xDomain={[Math.min(0, first.ageDays), endAgeDays]}
        yDomain={[Math.min(...values), Math.max(...values)]}
        xTicks={ticks}
        formatTick={(value) => t('format:quantity', { value, unit: getUnitLabel(unit) })}
        tickCount={VALUE_TICK_COUNT}
        height={CHART_HEIGHT}
        rightMargin={LINE_LABEL_WIDTH}>
        {(area) => (
          <>
            <PercentileLines area={area} endAgeDays={endAgeDays} getLineValue={getLineValue} />
            <PlotLine area={area} accent="growth" points={plotPoints} />
          </>
        )}
      </Plot>
      <Typography variant="small" tone="textSoft">
        {joinDetails(t(`chart.source.${baby.sex}`), isCorrected && t('chart.corrected'))}
      </Typography>
    </>
  );
}
