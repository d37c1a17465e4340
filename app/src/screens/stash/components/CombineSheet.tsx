import { sortByUseOrder, sumRemainingMl, type ContainerState } from '@moonwren/core';
import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, ListPanel, Sheet, Typography } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { useUnits } from '@hooks/useUser';
import { formatQuantity } from '@i18n/formatQuantity';
import { joinDetails } from '@i18n/joinDetails';
import { formatUseBy } from '../formatStash';
import { ContainerCheckbox } from './ContainerCheckbox';

interface CombineSheetProps {
  state: ContainerState;
  others: readonly ContainerState[];
  onCombine(states: ContainerState[]): unknown;
  onClose(): void;
}

export function CombineSheet({ state, others, onCombine, onClose }: CombineSheetProps) {
  const { t } = useTranslation('stash');
  const units = useUnits();
  const now = useNow();
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const states = [state, ...others.filter(({ container }) => chosenIds.includes(container.id))];
  const [target = state] = sortByUseOrder(states);
  const hasChoice = states.length > 1;
  const amount = formatQuantity('volume', sumRemainingMl(states), units);
  const footer = (
    <>
      <Typography variant="detail" tone="textSoft" align="center">
        {hasChoice
          ? joinDetails(t(`location.${target.location}`), formatUseBy(target, now))
          : t('combine.hint')}
      </Typography>
      <ActionButton
        main
        accent="pump"
        disabled={!hasChoice}
        label={hasChoice ? t('combine.confirm', { amount }) : t('container.combine')}
        onPress={() => onCombine(states)}
      />
    </>
  );
  return (
    <Sheet title={t('combine.title')} onClose={onClose} footer={footer}>
      <ListPanel>
        {others.map((other) => (
          <ContainerCheckbox
            key={other.container.id}
            state={other}
            title={formatQuantity('volume', other.remainingMl, units)}
            accent="pump"
            isChecked={states.includes(other)}
            onToggle={() => setChosenIds(xor(chosenIds, [other.container.id]))}
          />
        ))}
      </ListPanel>
    </Sheet>
  );
}
