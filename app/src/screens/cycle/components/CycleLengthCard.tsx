import {
  countIntervalDays,
  getCycleRegularity,
  listCompleteCycles,
  MIN_AVERAGED_CYCLE_COUNT,
  type Cycle,
  type CycleHistory,
} from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { ColumnChart } from '@components/charts';
import { FigureRow, Panel, Tag, Typography } from '@components/ui';
import { formatCalendarDate } from '@i18n/formatTime';
import { formatDayCount } from '../formatCycle';

const CHARTED_CYCLE_COUNT = 12;
/** With more columns, a label has room only for the month. */
const MAX_DATE_LABEL_COUNT = 4;

function CycleLengthChart({ cycles }: { cycles: readonly Cycle[] }) {
  const { t } = useTranslation('cycle', { keyPrefix: 'insights' });
  const labelStyle = cycles.length > MAX_DATE_LABEL_COUNT ? 'shortMonth' : 'short';
  const descriptions = cycles.map(({ start, length }) =>
    t('chartCycle', { date: formatCalendarDate(start), count: length }),
  );
  return (
    <ColumnChart
      summary={t('chartSummary', { cycles: descriptions.join(' ') })}
      columns={cycles.map(({ start, length, period }) => ({
        label: formatCalendarDate(start, labelStyle),
        values: [countIntervalDays(period), length - countIntervalDays(period)],
      }))}
      series={[
        { label: t('periodSeries'), accent: 'menstrual' },
        { label: t('restSeries'), accent: 'menstrual', isLight: true },
      ]}
    />
  );
}

export function CycleLengthCard({ history: { cycles, cycleLength } }: { history: CycleHistory }) {
  const { t } = useTranslation('cycle', { keyPrefix: 'insights' });
  const regularity = getCycleRegularity(cycles);
  const chartedCycles = listCompleteCycles(cycles, CHARTED_CYCLE_COUNT);
  const accessory = regularity && (
    <Tag
      label={t(regularity.isRegular ? 'regular' : 'irregular')}
      accent={regularity.isRegular ? 'growth' : 'warning'}
    />
  );
  return (
    <Panel title={t('lengthTitle')} accessory={accessory}>
      {regularity && (
        <FigureRow
          figures={[
            { value: formatDayCount(cycleLength), label: t('average'), tone: 'menstrual' },
            {
              value:
                regularity.variationDays === 0
                  ? formatDayCount(regularity.min)
                  : t('rangeValue', { min: regularity.min, max: regularity.max }),
              label: t('range'),
            },
          ]}
        />
      )}
      {chartedCycles.length > 0 && <CycleLengthChart cycles={chartedCycles} />}
      <Typography variant="detail" tone="textSoft">
        {regularity
          ? t('variation', { count: regularity.variationDays, cycleCount: regularity.cycleCount })
          : t('needsCycles', { count: MIN_AVERAGED_CYCLE_COUNT, cycleLength })}
      </Typography>
    </Panel>
  );
}
