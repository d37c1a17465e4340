import type { Instant } from '@moonwren/core';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { useNowEachSecond } from '@hooks/useNow';
import { formatStopwatch } from '@i18n/formatDuration';
import { Typography } from './ui';

interface StopwatchProps extends Pick<
  ComponentProps<typeof Typography>,
  'variant' | 'tone' | 'align'
> {
  getDurationMs(now: Instant): number;
}

/** A timer's digits. Only this component re-renders each second. */
export function Stopwatch({ getDurationMs, ...props }: StopwatchProps) {
  return (
    <Typography role="timer" {...props} style={styles.digits}>
      {formatStopwatch(getDurationMs(useNowEachSecond()))}
    </Typography>
  );
}

const styles = StyleSheet.create({ digits: { flexShrink: 0, fontVariant: ['tabular-nums'] } });
