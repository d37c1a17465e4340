import type { Pregnancy, WellnessTimer, WellnessTimerType } from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, EmptyView, GlyphButton, Screen, Separator } from '@components/ui';
import { useDatabaseStatus } from '@hooks/useRecords';
import { useScreenAwake } from '@hooks/useScreenAwake';
import { useHasLargeText } from '@theme/WindowWidthContext';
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
  const hasLargeText = useHasLargeText();
  const isActive = pregnancy.status === 'active';
  const isHistoryLoaded = useDatabaseStatus((status) => status.isUserHistoryLoaded);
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
  const addProps = {
    accent: WELLNESS_STYLES[type].accent,
    onPress: () => navigation.navigate('WellnessEntry', { pregnancyId: pregnancy.id, type }),
  };
  return (
    <Screen
      title={t(`timer.title.${type}`)}
      accessory={
        hasLargeText ? (
          <GlyphButton {...addProps} icon={Plus} label={t(`add.${type}`)} />
        ) : (
          <ActionButton
            {...addProps}
            emphasis="plain"
            label={t('timer.addPast')}
            aria-label={t(`add.${type}`)}
          />
        )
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
