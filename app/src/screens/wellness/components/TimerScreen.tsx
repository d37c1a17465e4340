import type { Pregnancy, WellnessTimer, WellnessTimerType } from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, EmptyView, Screen, Separator } from '@components/ui';
import { useDatabaseStatus } from '@hooks/useRecords';
import { useScreenAwake } from '@hooks/useScreenAwake';
import { WELLNESS_STYLES } from '../presentations';
import { EventHistory } from './EventHistory';

interface TimerScreenProps {
  pregnancy: Pregnancy;
  type: WellnessTimerType;
  timers: readonly WellnessTimer[];
  keepsScreenAwake: boolean;
  controls: ReactNode;
  children: ReactNode;
}

/** Advice and history above a timer's controls. A past pregnancy has the history alone. */
export function TimerScreen({
  pregnancy,
  type,
  timers,
  keepsScreenAwake,
  controls,
  children,
}: TimerScreenProps) {
  const { t } = useTranslation('wellness');
  const navigation = useNavigation();
  const isActive = pregnancy.status === 'active';
  const isHistoryLoaded = useDatabaseStatus((status) => status.isHistoryLoaded);
  const stoppedTimers = useMemo(() => timers.filter(({ end }) => end !== undefined), [timers]);
  useScreenAwake(isActive && keepsScreenAwake);

  if (!isActive) {
    return (
      <Screen title={t(`timer.historyTitle.${type}`)} scrollable={false}>
        <EventHistory events={timers}>
          {isHistoryLoaded && timers.length === 0 && (
            <EmptyView {...WELLNESS_STYLES[type]} title={t('empty.title')} />
          )}
        </EventHistory>
      </Screen>
    );
  }
  return (
    <Screen
      title={t(`timer.title.${type}`)}
      accessory={
        <ActionButton
          emphasis="plain"
          accent={WELLNESS_STYLES[type].accent}
          label={t('timer.addPast')}
          aria-label={t(`add.${type}`)}
          onPress={() => navigation.navigate('WellnessEntry', { pregnancyId: pregnancy.id, type })}
        />
      }
      footer={
        <>
          <Separator />
          {controls}
        </>
      }
      scrollable={false}>
      <EventHistory events={stoppedTimers}>{children}</EventHistory>
    </Screen>
  );
}
