import {
  calculateSidePercentages,
  calculateWeeklyAverage,
  DAY_MS,
  DAYS_PER_WEEK,
  getElapsedMs,
  hasPumpedVolume,
  isDayVolumeKnown,
  MINUTE_MS,
  sumPumpedVolumes,
} from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { FigureRow, Notice, Panel, Typography } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { useUnits } from '@hooks/useUser';
import { formatDuration } from '@i18n/formatDuration';
import { formatQuantity, formatRoundedQuantity } from '@i18n/formatQuantity';
import { formatClockTime } from '@i18n/formatTime';
import { i18n } from '@i18n/i18n';
import { joinDetails } from '@i18n/joinDetails';
import { openEntry } from '@navigation/rootNavigation';
import { usePumpDays, usePumpSessions } from '../hooks/usePumpSessions';
import { GoalProgress } from './GoalProgress';
import { VolumeChart } from './VolumeChart';

const CHART_HEIGHT = 124;

/** Rounds down, as Today's counters do. */
function formatInterval(elapsedMs: number): string {
  return elapsedMs < DAY_MS
    ? formatDuration(elapsedMs - (elapsedMs % MINUTE_MS))
    : i18n.t('format:days', { count: Math.floor(elapsedMs / DAY_MS) });
}

export function PumpingOverview({ babyId }: { babyId: string }) {
  const { t } = useTranslation('pumping');
  const units = useUnits();
  const now = useNow();
  const days = usePumpDays(babyId, DAYS_PER_WEEK + 1);
  const sessions = usePumpSessions(babyId, { from: days[0]?.dayStart });
  const [lastSession] = sessions;
  if (lastSession === undefined) {
    return (
      <Panel title={t('empty.title')}>
        <Typography variant="detail" tone="textSoft">
          {t('empty.message')}
        </Typography>
      </Panel>
    );
  }
  const todaySessions = days.at(-1)?.events ?? [];
  const todayMl = sumPumpedVolumes(todaySessions).totalMl;
  const { averageMl } = calculateWeeklyAverage(days);
  const percentages = calculateSidePercentages(sessions);
  const caption = joinDetails(
    averageMl !== undefined &&
      t('weekAverage', { amount: formatRoundedQuantity('volume', averageMl, units) }),
    percentages && t('sideShares', percentages),
  );
  const unmeasured = sessions.find(
    (session) =>
      session.end && !hasPumpedVolume(session) && getElapsedMs(session.start, now) < DAY_MS,
  );
  const figures = [
    {
      value: isDayVolumeKnown(todaySessions)
        ? formatQuantity('volume', todayMl, units)
        : t('noValue'),
      label: t('today'),
    },
    { value: String(todaySessions.length), label: t('sessions', { count: todaySessions.length }) },
    { value: formatInterval(getElapsedMs(lastSession.start, now)), label: t('sinceLast') },
  ];
  return (
    <>
      <Panel>
        <FigureRow figures={figures.map((figure) => ({ ...figure, tone: 'pump' }))} />
        <GoalProgress todayMl={todayMl} />
        {sessions.some(hasPumpedVolume) && (
          <VolumeChart days={days.slice(1)} height={CHART_HEIGHT} />
        )}
        {caption !== '' && (
          <Typography variant="detail" tone="textSoft">
            {caption}
          </Typography>
        )}
      </Panel>
      {unmeasured && (
        <Notice
          accent="pump"
          message={t('missingAmount.message', { time: formatClockTime(unmeasured.start) })}
          action={{ label: t('missingAmount.action'), onPress: () => openEntry(unmeasured.id) }}
        />
      )}
    </>
  );
}
