import { getActiveMs, type TimerEvent } from '@moonwren/core';
import { useWindowDimensions } from 'react-native';
import { Stopwatch } from '@components/Stopwatch';
import { Column, RingMeter, Typography } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { formatStopwatch } from '@i18n/formatDuration';
import type { Accent } from '@theme/palette';

export interface TimerRingProps {
  /** Absent before the timer starts. */
  timer: TimerEvent | undefined;
  accent: Accent;
  /** The active time at which the ring is full. */
  fullRingMs: number;
  caption: string;
}

const RING_SIZE = 256;
/** A shorter window shows the digits without the ring, so that the controls need no scrolling. */
const MIN_RING_WINDOW_HEIGHT = 740;

export function TimerRing({ timer, accent, fullRingMs, caption }: TimerRingProps) {
  const now = useNow();
  const { height } = useWindowDimensions();
  const content = (
    <Column gap="none" align="center">
      {timer ? (
        <Stopwatch variant="timer" getDurationMs={(instant) => getActiveMs(timer, instant)} />
      ) : (
        <Typography variant="timer" tone="textMuted">
          {formatStopwatch(0)}
        </Typography>
      )}
      <Typography variant="detail" tone="textSoft" align="center">
        {caption}
      </Typography>
    </Column>
  );
  if (height < MIN_RING_WINDOW_HEIGHT) {
    return content;
  }
  const fraction = timer ? getActiveMs(timer, now) / fullRingMs : 0;
  return (
    <RingMeter size={RING_SIZE} accent={accent} fraction={fraction}>
      {content}
    </RingMeter>
  );
}
