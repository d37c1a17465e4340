import {
  clearReviewFlag,
  findTimerOverlaps,
  isTimerEvent,
  keepTimerOverlap,
  mergeTimerOverlap,
  type DayQuery,
  type DraftChange,
  type TimerEvent,
  type TimerOverlap,
} from '@moonwren/core';
import Merge from 'lucide-react-native/icons/merge';
import { useTranslation } from 'react-i18next';
import { ActionButton, Column, Notice, Panel, Row, Typography } from '@components/ui';
import { useSaveChanges } from '@hooks/useSaveChanges';
import { formatClockRange, formatClockTime } from '@i18n/formatTime';
import { i18n } from '@i18n/i18n';
import { getEventPresentation } from '@screens/entries/presentations';
import { displayToast } from '@store/toastStore';

function formatTimes({ start, end }: TimerEvent): string {
  return end === undefined
    ? i18n.t('timeline:review.runningSince', { time: formatClockTime(start) })
    : formatClockRange(start, end);
}

function toChanges(timers: readonly TimerEvent[]): DraftChange[] {
  return timers.map((record) => ({ collection: 'babyEvents', record }));
}

function OverlapPanel({ overlap }: { overlap: TimerOverlap }) {
  const { t } = useTranslation('timeline');
  const saveChanges = useSaveChanges();
  const { earlier, later } = overlap;

  async function keepBoth() {
    const toast = { message: t('review.keptBoth') };
    const changes = toChanges(keepTimerOverlap(overlap));
    // The server never restores `needsReview`, so clearing it has no Undo.
    if (!earlier.needsReview && !later.needsReview) {
      await saveChanges(changes, toast);
    } else if (await saveChanges(changes)) {
      displayToast(toast);
    }
  }

  return (
    <Panel>
      <Column gap="tiny">
        <Typography variant="strong" role="heading">
          {t(`review.title.${earlier.type}`)}
        </Typography>
        <Typography variant="detail" tone="textSoft">
          {t(earlier.needsReview ? 'review.twoTimers' : 'review.overlap', {
            earlier: formatTimes(earlier),
            later: formatTimes(later),
          })}
        </Typography>
      </Column>
      <Row align="stretch">
        <ActionButton fill emphasis="neutral" label={t('review.keepBoth')} onPress={keepBoth} />
        <ActionButton
          fill
          icon={Merge}
          accent={getEventPresentation(earlier.type).category}
          label={t('review.merge')}
          onPress={() =>
            saveChanges(toChanges(mergeTimerOverlap(overlap)), { message: t('review.merged') })
          }
        />
      </Row>
    </Panel>
  );
}

/** Asks about the first overlap of `day`, or else about a timer that the server stopped. */
export function ReviewPrompt({ day: { events, dayEnd } }: { day: DayQuery }) {
  const { t } = useTranslation('timeline');
  const saveChanges = useSaveChanges();
  const [overlap] = findTimerOverlaps(events);
  if (overlap !== undefined) {
    return <OverlapPanel overlap={overlap} />;
  }
  // A timer stopped after midnight is reviewed on that day, beside the timer that stopped it.
  const stoppedTimer = events
    .filter(isTimerEvent)
    .find(({ needsReview, end = dayEnd }) => needsReview && end < dayEnd);
  return (
    stoppedTimer && (
      <Notice
        title={t('review.stoppedTitle', { times: formatTimes(stoppedTimer) })}
        message={t('review.stopped')}
        action={{
          label: t('review.keep'),
          onPress: () => saveChanges(toChanges([clearReviewFlag(stoppedTimer)])),
        }}
      />
    )
  );
}
