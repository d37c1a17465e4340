import { MINUTE_MS, POWER_PUMP_MS, toggleTimerSide, type PumpSide } from '@moonwren/core';
import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationPermissionNotice } from '@components/NotificationPermissionNotice';
import { Chip, Notice, Row } from '@components/ui';
import { useScreenAwake } from '@hooks/useScreenAwake';
import type { RouteProps } from '@navigation/types';
import { RequireBaby } from '@screens/babies/RequireBaby';
import { SideButtons } from '@screens/timers/components/SideButtons';
import { TimerScreen } from '@screens/timers/components/TimerScreen';
import { describeTimerState } from '@screens/timers/describeTimer';
import { useTimerActions } from '@screens/timers/hooks/useTimerActions';
import { useHasLargeText } from '@theme/WindowWidthContext';
import { PowerPumpGuide } from './components/PowerPumpGuide';
import { usePumpTimer } from './hooks/usePumpTimer';

const FULL_RING_MS = 20 * MINUTE_MS;
const SIDES_LEFT_TO_RIGHT: readonly PumpSide[] = ['left', 'both', 'right'];

function PumpTimer({ babyId }: { babyId: string }) {
  const { t } = useTranslation('pumping');
  const navigation = useNavigation();
  const { timer, startTimer } = usePumpTimer(babyId);
  const { updateTimer } = useTimerActions();
  // With large text, fixed content above the footer would leave no room to scroll.
  const hasLargeText = useHasLargeText();
  const [isNextPowerPump, setIsNextPowerPump] = useState(false);
  const isPowerPump = timer ? (timer.isPowerPump ?? false) : isNextPowerPump;
  useScreenAwake(useIsFocused() && timer !== undefined);

  const pressSide = (side: PumpSide) =>
    timer
      ? updateTimer(timer, (stored, now) => toggleTimerSide(stored, side, now))
      : startTimer({ side, isPowerPump: isPowerPump || undefined });
  const togglePowerPump = () =>
    timer
      ? updateTimer(timer, (stored) => ({ ...stored, isPowerPump: !isPowerPump || undefined }))
      : setIsNextPowerPump(!isPowerPump);
  const powerPumpChip = (
    <Chip
      accent="pump"
      label={t('power.toggle')}
      isSelected={isPowerPump}
      onPress={togglePowerPump}
    />
  );
  const guide = timer ? (
    <PowerPumpGuide timer={timer} />
  ) : (
    <Notice accent="pump" message={t('power.summary')} />
  );

  return (
    <TimerScreen
      title={t('title')}
      accessory={!hasLargeText && powerPumpChip}
      header={!hasLargeText && isPowerPump && guide}
      timer={timer}
      accent="pump"
      fullRingMs={isPowerPump ? POWER_PUMP_MS : FULL_RING_MS}
      caption={timer ? (describeTimerState(timer) ?? t('title')) : t('timer.idleCaption')}
      controls={
        <SideButtons sides={SIDES_LEFT_TO_RIGHT} timer={timer} accent="pump" onPress={pressSide} />
      }
      startAction={{ label: t('start'), onPress: () => pressSide('both') }}
      stopLabel={t('timer.finish')}
      onEnterManually={() =>
        navigation.dispatch(StackActions.replace('Entry', { babyId, type: 'pump' }))
      }>
      {hasLargeText && isPowerPump && guide}
      {hasLargeText && <Row justify="center">{powerPumpChip}</Row>}
      {isPowerPump && timer && <NotificationPermissionNotice />}
    </TimerScreen>
  );
}

export function PumpTimerScreen({ route }: RouteProps<'PumpTimer'>) {
  const { t } = useTranslation('pumping');
  return (
    <RequireBaby babyId={route.params.babyId} kind="modal" title={t('title')}>
      {(baby) => <PumpTimer babyId={baby.id} />}
    </RequireBaby>
  );
}
