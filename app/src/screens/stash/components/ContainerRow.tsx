import { getFreshness, isFrozen, type ContainerState } from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionButton, ListRow } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { useUnits } from '@hooks/useUser';
import { formatQuantity } from '@i18n/formatQuantity';
import { joinDetails } from '@i18n/joinDetails';
import { useIsCompactWindow } from '@theme/WindowWidthContext';
import { FRESHNESS_ACCENTS, LOCATION_ICONS } from '../containerStyles';
import { useStashActions } from '../hooks/useStashActions';
import { ContainerDetails } from './ContainerDetails';

interface ContainerRowProps {
  state: ContainerState;
  rowIndex: number;
  isFirstToUse: boolean;
  hasLocation: boolean;
}

/** A container with its likeliest next action. A tap on the rest opens it. */
export function ContainerRow({ state, rowIndex, isFirstToUse, hasLocation }: ContainerRowProps) {
  const { t } = useTranslation('stash');
  const { navigate } = useNavigation();
  const { applyAction, openBottle } = useStashActions();
  const freshness = getFreshness(state, useNow());
  const volume = formatQuantity('volume', state.remainingMl, useUnits());
  const icon = useIsCompactWindow() ? undefined : LOCATION_ICONS[state.location];
  const accent = FRESHNESS_ACCENTS[freshness];
  const actions = {
    use: () => openBottle(state),
    thaw: () => applyAction([state], { type: 'thaw', location: 'fridge' }),
    discard: () => applyAction([state], { type: 'discard' }),
  };
  const usableActionName = isFrozen(state) ? 'thaw' : 'use';
  const actionName = freshness === 'expired' ? 'discard' : usableActionName;
  return (
    <ListRow
      icon={icon}
      accent={accent}
      title={joinDetails(volume, isFirstToUse && t('useFirst'))}
      onPress={() => navigate('MilkContainer', { containerId: state.container.id })}
      action={
        <ActionButton
          // Remounts locked when the row above is removed, so a double tap affects one container.
          key={rowIndex}
          startsLocked
          accent={accent}
          label={t(actionName)}
          aria-label={t('actionOf', { action: t(actionName), container: volume })}
          onPress={actions[actionName]}
        />
      }>
      <ContainerDetails state={state} hasLocation={hasLocation} />
    </ListRow>
  );
}
