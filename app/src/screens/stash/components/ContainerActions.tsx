import {
  isFrozen,
  isReadyToFeed,
  listMoveLocations,
  THAW_LOCATIONS,
  type ContainerState,
} from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import { chunk } from 'es-toolkit';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Merge from 'lucide-react-native/icons/merge';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, Column, Row } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { LOCATION_ICONS } from '../containerStyles';
import { useStashSummary } from '../hooks/useStash';
import { useStashActions } from '../hooks/useStashActions';
import { CombineSheet } from './CombineSheet';

const COLUMN_COUNT = 2;

interface ContainerActionsProps {
  state: ContainerState;
  onCombined(targetId: string): void;
}

/** The actions that the storage rules allow for unexpired milk. */
export function ContainerActions({ state, onCombined }: ContainerActionsProps) {
  const { t } = useTranslation('stash', { keyPrefix: 'container' });
  const { navigate } = useNavigation();
  const { applyAction, combineContainers } = useStashActions();
  const [isCombining, setIsCombining] = useState(false);
  const now = useNow();
  const { id: containerId, babyId } = state.container;
  const others = (useStashSummary(babyId)?.usable ?? []).filter(
    (other) => other.container.id !== containerId && isReadyToFeed(other, now),
  );

  async function handleCombine(states: ContainerState[]) {
    const targetId = await combineContainers(states);
    if (targetId !== undefined) {
      setIsCombining(false);
      onCombined(targetId);
    }
  }

  const buttons = [
    ...(isFrozen(state) ? THAW_LOCATIONS : []).map((location) => ({
      icon: LOCATION_ICONS[location],
      label: t(`thaw.${location}`),
      onPress: () => applyAction([state], { type: 'thaw', location }),
    })),
    ...listMoveLocations(state).map((location) => ({
      icon: LOCATION_ICONS[location],
      label: t(`move.${location}`),
      onPress: () => applyAction([state], { type: 'move', location }),
    })),
    ...(!isFrozen(state) && others.length > 0
      ? [{ icon: Merge, label: t('combine'), onPress: () => setIsCombining(true) }]
      : []),
    {
      icon: CircleMinus,
      label: t('takeOut'),
      onPress: () => navigate('MilkEvent', { containerId, type: 'draw' }),
    },
  ];
  // A move replaces the buttons under the finger, so they remount locked.
  return (
    <Column key={state.location} gap="small">
      {chunk(buttons, COLUMN_COUNT).map((rowButtons, rowIndex) => (
        <Row key={rowIndex} align="stretch">
          {rowButtons.map((button) => (
            <ActionButton key={button.label} fill startsLocked emphasis="neutral" {...button} />
          ))}
        </Row>
      ))}
      {isCombining && (
        <CombineSheet
          state={state}
          others={others}
          onCombine={handleCombine}
          onClose={() => setIsCombining(false)}
        />
      )}
    </Column>
  );
}
