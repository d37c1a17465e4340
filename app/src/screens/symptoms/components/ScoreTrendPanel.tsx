import { SCORE_RANGE, type PregnancyWeekSummary, type ScoreName } from '@moonwren/core';
import { round } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Plot, PlotLine } from '@components/charts';
import { Panel, Tag, Typography } from '@components/ui';
import { getScoreLabel, SCORE_ACCENTS } from '@screens/dayLog/scores';

const PLOT_HEIGHT = 140;

interface ScoreTrendPanelProps {
  name: ScoreName;
  weeks: readonly PregnancyWeekSummary[];
}

/** A score's weekly averages. Renders nothing if the score was never set. */
export function ScoreTrendPanel({ name, weeks }: ScoreTrendPanelProps) {
  const { t } = useTranslation(['symptoms', 'dayLog']);
  const points = weeks.flatMap(({ week, averageScores }) => {
    const score = averageScores[name];
    return score === undefined ? [] : { x: week, y: score };
  });
  const [firstPoint] = points;
  const lastPoint = points.at(-1);
  if (firstPoint === undefined || lastPoint === undefined) {
    return null;
  }
  const label = t(`dayLog:score.${name}.label`);
  const accent = SCORE_ACCENTS[name];
  const latest = t('scoreTrend.latest', {
    level: getScoreLabel(name, lastPoint.y),
    week: lastPoint.x,
  });
  return (
    <Panel title={label} accessory={<Tag label={latest} accent={accent} />}>
      <Plot
        summary={t('scoreTrend.summary', {
          label,
          max: SCORE_RANGE.max,
          firstScore: round(firstPoint.y, 1),
          firstWeek: firstPoint.x,
          lastScore: round(lastPoint.y, 1),
          lastWeek: lastPoint.x,
        })}
        xDomain={[firstPoint.x, lastPoint.x]}
        yDomain={[SCORE_RANGE.min, SCORE_RANGE.max]}
        xTicks={points.map(({ x }) => ({ value: x, label: String(x) }))}
        height={PLOT_HEIGHT}>
        {(area) => <PlotLine area={area} accent={accent} points={points} />}
      </Plot>
      <Typography variant="small" tone="textSoft">
        {t('scoreTrend.detail')}
      </Typography>
    </Panel>
  );
}
