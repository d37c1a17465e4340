import {
  createRecordId,
  createTimer,
  isFeedPauseExpired,
  stopTimer,
  toggleTimerSide,
  type BabyEventOf,
  type BreastSide,
} from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { useSaveChanges } from '@hooks/useSaveChanges';
import { useTimerActions } from '@screens/timers/hooks/useTimerActions';
import { getCurrentInstant } from '@store/clock';

/** Returns the handler of a side's button during a feed. After an expired pause it starts a new feed. */
export function useToggleFeedSide() {
  const { t } = useTranslation('babyCare');
  const saveChanges = useSaveChanges();
  const { updateTimer } = useTimerActions();

  return function toggleFeedSide(feed: BabyEventOf<'feed_breast'>, side: BreastSide) {
    const now = getCurrentInstant();
    if (!isFeedPauseExpired(feed, now)) {
      return updateTimer(feed, (runningFeed) => toggleTimerSide(runningFeed, side, now));
    }
    const records = [
      stopTimer(feed, now),
      createTimer({ type: feed.type, babyId: feed.babyId, side }, now),
    ];
    // A stopped timer never runs again, so Undo makes a new record.
    const undoRecords = [
      ...records.map((record) => ({ ...record, deleted: true })),
      { ...feed, id: createRecordId() },
    ];
    return saveChanges(
      records.map((record) => ({ collection: 'babyEvents', record })),
      {
        message: t('feed.startedAfterPause'),
        undoChanges: undoRecords.map((record) => ({ collection: 'babyEvents', record })),
      },
    );
  };
}
