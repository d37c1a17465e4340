import {
  calculateWeightGain,
  compareToRange,
  DAYS_PER_WEEK,
  GAIN_BREAKPOINT_DAYS,
  getGainGuideline,
  getGestation,
  getRecommendedGain,
  getUnit,
  PREGNANCY_LENGTH_DAYS,
  TERM_START_DAYS,
  toLocalDate,
  type Pregnancy,
  type UnitSystem,
} from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Plot, PlotBand, PlotLine, type BandPoint } from '@components/charts';
import { ListPanel, ListRow, Panel, Typography } from '@components/ui';
import { useCurrentDate } from '@hooks/useNow';
import { useUnits } from '@hooks/useUser';
import { formatQuantity, getUnitLabel } from '@i18n/formatQuantity';
import { formatRelativeDay } from '@i18n/formatTime';
import { joinDetails } from '@i18n/joinDetails';
import { formatGain, formatGainRange } from '../formatWellness';
import { usePregnancyEvents } from '../hooks/usePregnancyEvents';
import { WELLNESS_STYLES } from '../presentations';
import { LatestValue } from './LatestValue';

const { accent } = WELLNESS_STYLES.weight;
const PLOT_HEIGHT = 220;
const WEEK_TICKS = [0, 10, 20, 30, 40].map((week) => ({
  value: week * DAYS_PER_WEEK,
  label: String(week),
}));

/** The twins' band covers term only, since their guideline is a total. */
function getBandPoints(pregnancy: Pregnancy, lastDay: number, units: UnitSystem): BandPoint[] {
  const guideline = getGainGuideline(pregnancy, units);
  const days = guideline.kind === 'twins' ? [TERM_START_DAYS] : GAIN_BREAKPOINT_DAYS;
  return [...days, lastDay].flatMap((x) => {
    const gain =
      guideline.kind === 'twins' ? guideline.totalGain : getRecommendedGain(pregnancy, x, units);
    return gain ? { x, low: gain.min, high: gain.max } : [];
  });
}

/** Charts the gain or, without a pre-pregnancy weight, the weight itself. */
function WeightPanel({ pregnancy }: { pregnancy: Pregnancy }) {
  const { t } = useTranslation('wellness');
  const units = useUnits();
  const today = useCurrentDate();
  const weights = usePregnancyEvents(pregnancy.id, { types: ['weight'] });
  const { dueDate, prePregnancyWeightKg } = pregnancy;
  const points = weights.map(({ start, weightKg }) => ({
    x: getGestation(dueDate, toLocalDate(start)).gestationDays,
    y: calculateWeightGain(weightKg, prePregnancyWeightKg ?? 0, units),
  }));
  const [latestWeight] = weights;
  const [latestPoint] = points;
  if (latestWeight === undefined || latestPoint === undefined) {
    return null;
  }

  const hasBaseline = prePregnancyWeightKg !== undefined;
  const lastDay = Math.max(PREGNANCY_LENGTH_DAYS, latestPoint.x);
  const band = getBandPoints(pregnancy, lastDay, units);
  const values = [...points.map(({ y }) => y), ...band.flatMap(({ low, high }) => [0, low, high])];
  const recommendedGain = getRecommendedGain(pregnancy, latestPoint.x, units);
  const weightText = formatQuantity('weight', latestWeight.weightKg, units);
  const latest = hasBaseline ? formatGain(latestPoint.y, units) : weightText;
  const caption = t(hasBaseline ? 'weight.gainCaption' : 'weight.weightCaption', {
    unit: getUnitLabel(getUnit('weight', units)),
  });
  return (
    <Panel>
      <LatestValue
        value={latest}
        detail={joinDetails(
          formatRelativeDay(toLocalDate(latestWeight.start), today),
          hasBaseline && weightText,
          recommendedGain &&
            t('weight.rangeNow', { range: formatGainRange(recommendedGain, units) }),
        )}
        tag={
          recommendedGain && t(`weight.position.${compareToRange(latestPoint.y, recommendedGain)}`)
        }
        tagAccent={accent}
      />
      <Plot
        summary={t('weight.chartSummary', { caption, latest })}
        xDomain={[0, lastDay]}
        yDomain={[Math.floor(Math.min(...values)), Math.floor(Math.max(...values)) + 1]}
        xTicks={WEEK_TICKS}
        height={PLOT_HEIGHT}>
        {(area) => (
          <>
            <PlotBand area={area} accent={accent} points={band} />
            {(['low', 'high'] as const).map((edge) => (
              <PlotLine
                key={edge}
                area={area}
                accent={accent}
                points={band.map((point) => ({ x: point.x, y: point[edge] }))}
                isReference
              />
            ))}
            <PlotLine area={area} accent={accent} points={points} />
          </>
        )}
      </Plot>
      <Typography variant="small" tone="textSoft">
        {caption}
      </Typography>
    </Panel>
  );
}

export function WeightOverview({ pregnancy }: { pregnancy: Pregnancy }) {
  const { t } = useTranslation('wellness');
  const navigation = useNavigation();
  const units = useUnits();
  const { id: pregnancyId, prePregnancyWeightKg, heightCm } = pregnancy;
  const guideline = getGainGuideline(pregnancy, units);
  const baseline = joinDetails(
    prePregnancyWeightKg !== undefined && formatQuantity('weight', prePregnancyWeightKg, units),
    heightCm !== undefined && formatQuantity('length', heightCm, units),
  );
  const figures =
    'totalGain' in guideline
      ? { bmi: guideline.bmi, range: formatGainRange(guideline.totalGain, units) }
      : {};
  return (
    <>
      <WeightPanel pregnancy={pregnancy} />
      <Typography variant="detail" tone="textSoft">
        {t(`weight.guideline.${guideline.kind}`, figures)}
      </Typography>
      <ListPanel>
        <ListRow
          title={t('weight.baseline.title')}
          summary={baseline || t('weight.baseline.missing')}
          onPress={() => navigation.navigate('WeightBaseline', { pregnancyId })}
        />
      </ListPanel>
    </>
  );
}
