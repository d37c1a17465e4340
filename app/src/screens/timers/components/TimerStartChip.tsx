import {
  moveTimerStart,
  restoreTimerStart,
  toLocalDate,
  type Instant,
  type TimerEvent,
} from '@moonwren/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InstantInput } from '@components/form';
import { ActionButton, Chip, Sheet } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { formatClockTime, formatDayAndTime } from '@i18n/formatTime';
import { getCurrentInstant } from '@store/clock';
import { useTimerActions } from '../hooks/useTimerActions';

/** Each valid choice is saved at once, and replaces the previous choice. */
function TimerStartSheet({ timer, onClose }: { timer: TimerEvent; onClose(): void }) {
  const { t } = useTranslation(['timers', 'common', 'entries', 'form']);
  const now = useNow();
  const { updateTimer } = useTimerActions();
  const [openedTimer] = useState(timer);
  const [futureStart, setFutureStart] = useState<Instant>();

  function changeStart(start: Instant) {
    const isFuture = start > getCurrentInstant();
    setFutureStart(isFuture ? start : undefined);
    if (!isFuture) {
      void updateTimer(timer, (runningTimer) =>
        moveTimerStart(restoreTimerStart(runningTimer, openedTimer), start),
      );
    }
  }

  return (
    <Sheet
      title={t('changeStart.title')}
      onClose={onClose}
      footer={<ActionButton main label={t('common:done')} onPress={onClose} />}>
      <InstantInput
        label={t('entries:start')}
        value={futureStart ?? timer.start}
        error={futureStart && t('form:issue.in_future')}
        notAfter={now}
        onChange={changeStart}
      />
    </Sheet>
  );
}

/** "Started 02:41 · Change". */
export function TimerStartChip({ timer }: { timer: TimerEvent }) {
  const { t } = useTranslation('timers');
  const now = useNow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const time =
    toLocalDate(timer.start) === toLocalDate(now)
      ? formatClockTime(timer.start)
      : formatDayAndTime(timer.start, now);
  return (
    <>
      <Chip label={t('changeStart.button', { time })} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <TimerStartSheet timer={timer} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
