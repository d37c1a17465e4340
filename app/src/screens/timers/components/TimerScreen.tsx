import type { TimerEvent } from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton, Column, Row, Screen, Typography, type ScreenProps } from '@components/ui';
import { useHasLargeText } from '@theme/WindowWidthContext';
import { useTimerActions } from '../hooks/useTimerActions';
import { TimerNoteSheet } from './TimerNoteSheet';
import { TimerRing, type TimerRingProps } from './TimerRing';
import { TimerStartChip } from './TimerStartChip';

interface TimerScreenProps
  extends TimerRingProps, Pick<ScreenProps, 'title' | 'header' | 'accessory' | 'children'> {
  /** Above the main button, such as `SideButtons`. */
  controls?: ReactNode;
  /** The main button before the timer starts. */
  startAction: { label: string; onPress(): unknown };
  stopLabel: string;
  onEnterManually(): void;
}

/** The frame of a timer's screen. Its footer keeps one height, so a start moves no control. */
export function TimerScreen({
  timer,
  accent,
  fullRingMs,
  caption,
  controls,
  startAction,
  stopLabel,
  onEnterManually,
  children,
  ...screenProps
}: TimerScreenProps) {
  const { t } = useTranslation('timers');
  const { goBack } = useNavigation();
  const { requestStop, discardTimer } = useTimerActions();
  const hasLargeText = useHasLargeText();
  const [annotatedTimer, setAnnotatedTimer] = useState<TimerEvent>();

  const mainAction = timer
    ? { label: stopLabel, icon: Check, onPress: () => requestStop(timer, { leaveScreen: goBack }) }
    : startAction;
  const secondaryActions = timer ? (
    <Row>
      <ActionButton
        fill
        accent={accent}
        emphasis="plain"
        label={t(timer.note === undefined ? 'addNote' : 'editNote')}
        onPress={() => setAnnotatedTimer(timer)}
      />
      <ActionButton
        fill
        accent={accent}
        emphasis="plain"
        label={t('discard')}
        onPress={async () => (await discardTimer(timer)) && goBack()}
      />
    </Row>
  ) : (
    <ActionButton
      accent={accent}
      emphasis="plain"
      label={t('enterManually')}
      onPress={onEnterManually}
    />
  );
  const footer = (
    <>
      {controls}
      <ActionButton main accent={accent} {...mainAction} />
      {!hasLargeText && secondaryActions}
    </>
  );

  return (
    <Screen kind="modal" {...screenProps} footer={footer}>
      <Column gap="small" align="center" justify="center" style={styles.clock}>
        <TimerRing timer={timer} accent={accent} fullRingMs={fullRingMs} caption={caption} />
        {timer && <TimerStartChip timer={timer} />}
        {timer?.note ? (
          <Typography variant="detail" tone="textSoft" align="center" numberOfLines={2}>
            {timer.note}
          </Typography>
        ) : null}
      </Column>
      {children}
      {hasLargeText && secondaryActions}
      {annotatedTimer && (
        <TimerNoteSheet timer={annotatedTimer} onClose={() => setAnnotatedTimer(undefined)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ clock: { flexGrow: 1 } });
