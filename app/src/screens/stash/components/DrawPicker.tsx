import {
  allocateDraws,
  getDrawableMl,
  isFrozen,
  isMeasurableVolume,
  sortByUseOrder,
  type ContainerState,
  type DrawQuery,
} from '@moonwren/core';
import { partition, sumBy, uniq, without } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, FieldFrame, ListPanel } from '@components/ui';
import { useUnits } from '@hooks/useUser';
import { formatQuantity } from '@i18n/formatQuantity';
import { ContainerCheckbox } from './ContainerCheckbox';

const INITIAL_ROW_COUNT = 2;
const ROW_COUNT_STEP = 8;

interface DrawPickerProps {
  /** `query.candidates` must be the usable containers. */
  query: DrawQuery;
  onChange(containerIds: string[]): void;
}

/** Unfrozen milk first. An edited bottle's own containers stay listed even if empty or expired. */
function listOptions({ index, candidates, storedBottle, containerIds = [] }: DrawQuery) {
  const storedIds = index.listFeedDraws(storedBottle?.id ?? '').map((draw) => draw.containerId);
  const ownStates = [...storedIds, ...containerIds].flatMap((id) => index.getState(id) ?? []);
  const states = sortByUseOrder(uniq([...ownStates, ...candidates]));
  return partition(states, (state) => !isFrozen(state)).flat();
}

export function DrawPicker({ query, onChange }: DrawPickerProps) {
  const { t } = useTranslation('stash', { keyPrefix: 'picker' });
  const units = useUnits();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const formatVolume = (volumeMl: number) => formatQuantity('volume', volumeMl, units);

  const allocations = allocateDraws(query);
  const drawnIds = allocations.map(({ state }) => state.container.id);
  const uncoveredMl = query.bottle.amountMl - sumBy(allocations, ({ amountMl }) => amountMl);
  const isCovered = !isMeasurableVolume(uncoveredMl);
  const hasThawedRemainder =
    query.storedBottle === undefined &&
    allocations.some(
      ({ state, amountMl }) => isFrozen(state) && isMeasurableVolume(state.remainingMl - amountMl),
    );
  const thawHint = hasThawedRemainder ? t('thawHint') : undefined;
  const options = listOptions(query);
  const rows = options.filter(
    ({ container }, index) => index < rowCount || drawnIds.includes(container.id),
  );

  /** If the bottle is already covered, a newly chosen container replaces the others. */
  function toggleContainer(containerId: string) {
    if (drawnIds.includes(containerId)) {
      onChange(without(drawnIds, containerId));
    } else {
      onChange(isCovered ? [containerId] : [...drawnIds, containerId]);
    }
  }

  function getTitle(state: ContainerState): string {
    const available = formatVolume(getDrawableMl(query, state));
    const allocation = allocations.find((other) => other.state === state);
    if (allocation === undefined) {
      return available;
    }
    const amount = formatVolume(allocation.amountMl);
    return t(amount === available ? 'all' : 'partOf', { amount, available });
  }

  if (options.length === 0) {
    return null;
  }
  return (
    <FieldFrame
      label={t('label')}
      hint={isCovered ? thawHint : t('uncovered', { amount: formatVolume(uncoveredMl) })}>
      <ListPanel>
        {rows.map((state) => (
          <ContainerCheckbox
            key={state.container.id}
            state={state}
            title={getTitle(state)}
            accent="feed"
            isChecked={drawnIds.includes(state.container.id)}
            onToggle={() => toggleContainer(state.container.id)}
          />
        ))}
        {rows.length < options.length && (
          <ActionButton
            accent="feed"
            emphasis="plain"
            label={t('showMore')}
            onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
          />
        )}
      </ListPanel>
    </FieldFrame>
  );
}
