import {
  createCombineEvents,
  createMilkEvent,
  type ContainerState,
  type MilkAction,
} from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelectedBaby } from '@hooks/useBabies';
import { useSaveChanges } from '@hooks/useSaveChanges';
import { useUnits } from '@hooks/useUser';
import { getCurrentInstant } from '@store/clock';
import { createBottleParams } from '../bottleParams';
import { describeMilkAction } from '../formatStash';
import { toStashChanges } from '../stashChanges';

/** What a user can do with containers. Each write is one saved action with Undo. */
export function useStashActions() {
  const { t } = useTranslation('stash');
  const { navigate } = useNavigation();
  const { baby } = useSelectedBaby();
  const saveChanges = useSaveChanges();
  const units = useUnits();

  function applyAction(states: readonly ContainerState[], action: MilkAction): Promise<boolean> {
    const events = states.map((state) => createMilkEvent(state, action, getCurrentInstant()));
    return saveChanges(toStashChanges(events), { message: describeMilkAction(action, units) });
  }

  /** Resolves with the id of the container that holds the mixture, if it was saved. */
  async function combineContainers(states: readonly ContainerState[]) {
    const events = createCombineEvents(states, getCurrentInstant());
    const isSaved = await saveChanges(toStashChanges(events), { message: t('event.combine') });
    return isSaved ? events.find((event) => event.type === 'combine')?.targetId : undefined;
  }

  function openBottle({ container, remainingMl }: ContainerState): void {
    navigate(
      'Entry',
      createBottleParams(baby?.id ?? container.babyId, remainingMl, [container.id]),
    );
  }

  return { applyAction, combineContainers, openBottle };
}
