import { getActiveMs, HOUR_MS, type TimerEvent } from '@moonwren/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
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

const MAX_RING_SIZE = 288;
/** With less room the digits stand alone, so that the controls need no scrolling. */
const MIN_RING_SIZE = 208;

/** The timer's digits, in a ring that takes the height that its parent has to spare. */
export function TimerRing({ timer, accent, fullRingMs, caption }: TimerRingProps) {
  const now = useNow();
  const [size, setSize] = useState(0);
  const activeMs = timer ? getActiveMs(timer, now) : 0;
  const hasRing = size >= MIN_RING_SIZE;
  const needsSmallDigits = hasRing && size < MAX_RING_SIZE && activeMs >= HOUR_MS;
  return (
    <Column
      gap="none"
      align="center"
      justify="center"
      onLayout={({ nativeEvent }) => setSize(Math.round(nativeEvent.layout.height))}
      style={styles.container}>
      {hasRing && (
        <Column align="center" style={StyleSheet.absoluteFill}>
          <RingMeter size={size} accent={accent} fraction={activeMs / fullRingMs}>
            {null}
          </RingMeter>
        </Column>
      )}
      {timer ? (
        <Stopwatch
          variant={needsSmallDigits ? 'hero' : 'timer'}
          getDurationMs={(instant) => getActiveMs(timer, instant)}
        />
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
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignSelf: 'stretch', maxHeight: MAX_RING_SIZE },
});
