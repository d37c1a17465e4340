import { getDayPattern, MINUTE_MS, summarizeDay, type CalendarDate } from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { Column, FigureRow, Typography, type Figure } from '@components/ui';
import { useUnits } from '@hooks/useUser';
import { formatDuration } from '@i18n/formatDuration';
import { formatQuantity } from '@i18n/formatQuantity';
import { joinDetails } from '@i18n/joinDetails';
import { useDayQuery } from '../hooks/useDayQuery';
import { DayStrip } from './DayStrip';

/** A day's totals and its 24-hour strip, for use inside a card. */
export function DaySummary({ babyId, date }: { babyId: string; date: CalendarDate }) {
  const { t } = useTranslation('timeline');
  const units = useUnits();
  const day = useDayQuery(babyId, date);
  const { feedCount, sleepMinutes, diaperCount, bottleMl, pumpedMl } = summarizeDay(day);
  const figures: Figure[] = [
    { value: String(feedCount), label: t('totals.feeds', { count: feedCount }), tone: 'feed' },
    { value: formatDuration(sleepMinutes * MINUTE_MS), label: t('totals.sleep'), tone: 'sleep' },
    {
      value: String(diaperCount),
      label: t('totals.diapers', { count: diaperCount }),
      tone: 'diaper',
    },
  ];
  const volumes = joinDetails(
    bottleMl > 0 && t('totals.bottle', { volume: formatQuantity('volume', bottleMl, units) }),
    pumpedMl > 0 && t('totals.pumped', { volume: formatQuantity('volume', pumpedMl, units) }),
  );
  const totals = figures.map(({ value, label }) => `${value} ${label}`).join(', ');
  return (
    <Column gap="small">
      <FigureRow figures={figures} />
      <DayStrip pattern={getDayPattern(day)} summary={t('stripSummary', { totals })} />
      {volumes ? (
        <Typography variant="detail" tone="textSoft">
          {volumes}
        </Typography>
      ) : null}
    </Column>
  );
}
