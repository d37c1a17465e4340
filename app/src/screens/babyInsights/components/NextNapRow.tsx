import {
  getElapsedMs,
  isNapPredictionRelevant,
  isNightTime,
  isRunningTimer,
  predictNextNap,
} from '@moonwren/core';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { ListRow, Typography } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { formatDuration } from '@i18n/formatDuration';
import { formatClockRange } from '@i18n/formatTime';
import { useRecentSleeps } from '@screens/babyCare/hooks/useRecentSleeps';

export function NextNapRow({ babyId }: { babyId: string }) {
  const { t } = useTranslation('babyInsights', { keyPrefix: 'nap' });
  const now = useNow();
  const events = useRecentSleeps(babyId);
  const prediction = predictNextNap({ events, now });
  if (prediction === undefined || !isNapPredictionRelevant(prediction, now)) {
    const awakeReason = prediction ? 'needsDaytimeWake' : 'needsSleeps';
    const summary = t(events.some(isRunningTimer) ? 'asleep' : awakeReason);
    return <ListRow icon={Moon} accent="sleep" title={t('title')} summary={summary} />;
  }
  const { lastWakeAt, expectedAt, windowStart, windowEnd } = prediction;
  return (
    <ListRow
      icon={Moon}
      accent="sleep"
      title={t(isNightTime(expectedAt) ? 'nightTitle' : 'title')}
      summary={now > windowEnd ? t('passed') : formatClockRange(windowStart, windowEnd)}>
      <Typography variant="small" tone="textSoft">
        {t('basis', { duration: formatDuration(getElapsedMs(lastWakeAt, expectedAt)) })}
      </Typography>
    </ListRow>
  );
}
