import {
  BREAST_SIDES,
  getOppositeSide,
  suggestNextSide,
  type Baby,
  type BreastSide,
  type TimerFields,
} from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import Milk from 'lucide-react-native/icons/milk';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton, Column, Row } from '@components/ui';
import { getSideAction } from '@screens/timers/describeTimer';
import { useRunningTimer } from '@screens/timers/hooks/useRunningTimer';
import { useTimerActions } from '@screens/timers/hooks/useTimerActions';
import { useFeedStatus } from '../hooks/useFeedStatus';
import { useIdleTwins } from '../hooks/useIdleTwins';
import { useLastEvent } from '../hooks/useLastEvent';
import { useToggleFeedSide } from '../hooks/useToggleFeedSide';
import { CareCard } from './CareCard';

export function FeedCard({ baby }: { baby: Baby }) {
  const { t } = useTranslation(['babyCare', 'timers']);
  const { navigate } = useNavigation();
  const babyId = baby.id;
  const runningFeed = useRunningTimer(babyId, 'feed_breast');
  const status = useFeedStatus(babyId, runningFeed);
  const suggestedSide = suggestNextSide(useLastEvent(babyId, ['feed_breast']));
  const twins = useIdleTwins(baby, 'feed_breast');
  const { startTimers, requestStop } = useTimerActions();
  const toggleFeedSide = useToggleFeedSide();

  /** `twin` starts at the same time, on the other side. */
  async function startFeed(side: BreastSide, twin?: Baby) {
    const feeds: TimerFields[] = [{ type: 'feed_breast', babyId, side }];
    if (twin !== undefined) {
      feeds.push({ type: 'feed_breast', babyId: twin.id, side: getOppositeSide(side) });
    }
    if (await startTimers(feeds, { isTimerShown: true })) {
      navigate('Feed', { babyId });
    }
  }

  function getSideButton(side: BreastSide): ComponentProps<typeof ActionButton> {
    const label = t(`timers:side.${side}`);
    if (runningFeed !== undefined) {
      const action = getSideAction(runningFeed, side);
      return {
        label,
        'aria-label': t(`timers:sideAction.${action}`, { side: label }),
        icon: action === 'pause' ? Pause : Play,
        onPress: () => toggleFeedSide(runningFeed, side),
      };
    }
    const onPress = () => startFeed(side);
    return side === suggestedSide
      ? {
          label: t('feed.nextSide', { side: label }),
          emphasis: 'filled',
          style: styles.suggested,
          onPress,
        }
      : { label, onPress };
  }

  // The same three buttons serve both states, so that the press lock outlasts a start or a stop.
  const lastButton = runningFeed
    ? ({
        label: t('timers:feed_breast.stop'),
        'aria-label': t('feed.finish'),
        emphasis: 'filled',
        onPress: () => requestStop(runningFeed),
      } as const)
    : { label: t('feed.bottle'), onPress: () => navigate('Feed', { babyId, method: 'bottle' }) };

  return (
    <CareCard icon={Milk} accent="feed" {...status}>
      <Column gap="small">
        <Row align="stretch">
          {BREAST_SIDES.map((side) => (
            <ActionButton key={side} fill accent="feed" {...getSideButton(side)} />
          ))}
          <ActionButton fill accent="feed" {...lastButton} />
        </Row>
        {runningFeed === undefined &&
          twins.map((twin) => (
            <ActionButton
              key={twin.id}
              accent="feed"
              label={t('feed.together', { name: twin.name })}
              onPress={() => startFeed(suggestedSide ?? 'left', twin)}
            />
          ))}
      </Column>
    </CareCard>
  );
}

/** Fits "Right · next" on one line in a narrow window. */
const SUGGESTED_BUTTON_MIN_WIDTH = 100;

const styles = StyleSheet.create({ suggested: { minWidth: SUGGESTED_BUTTON_MIN_WIDTH } });
