import {
  addDays,
  getElapsedMs,
  isNapPredictionRelevant,
  isRunningTimer,
  NAP_HISTORY_DAYS,
  predictNextNap,
  toLocalDate,
  toLocalInstant,
} from '@moonwren/core';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { useBabyEvents } from '@hooks/useRecords';
import { formatDuration } from '@i18n/formatDuration';
import { formatClockRange } from '@i18n/formatTime';
import { joinDetails } from '@i18n/joinDetails';

export function NextNapRow({ babyId }: { babyId: string }) {
  const { t } = useTranslation('babyInsights', { keyPrefix: 'nap' });
  const now = useNow();
  const events = useBabyEvents({
    babyIds: [babyId],
    types: ['sleep'],
    from: toLocalInstant(addDays(toLocalDate(now), -NAP_HISTORY_DAYS - 1)),
  });

  function describeNextNap(): { window?: string; summary: string } {
    const prediction = predictNextNap({ events, now });
    if (prediction === undefined) {
      return { summary: t(events.some(isRunningTimer) ? 'asleep' : 'needsSleeps') };
    }
    if (!isNapPredictionRelevant(prediction, now)) {
      return { summary: t('needsDaytimeWake') };
    }
    const { lastWakeAt, expectedAt, windowStart, windowEnd } = prediction;
    const duration = formatDuration(getElapsedMs(lastWakeAt, expectedAt));
    return {
      window: formatClockRange(windowStart, windowEnd),
      summary: now > windowEnd ? t('passed') : t('basis', { duration }),
    };
  }

  const { window, summary } = describeNextNap();
  return (
    <ListRow icon={Moon} accent="sleep" title={joinDetails(t('title'), window)} summary={summary} />
  );
}
