import { hasMilk, type ContainerState } from '@moonwren/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FieldFrame, ListPanel, ListRow } from '@components/ui';
import { useUnits } from '@hooks/useUser';
import { formatQuantity } from '@i18n/formatQuantity';
import { joinDetails } from '@i18n/joinDetails';
import { LOCATION_ICONS } from '@screens/stash/containerStyles';

export function SessionContainers({ states }: { states: readonly ContainerState[] }) {
  const { t } = useTranslation(['pumping', 'stash']);
  const navigation = useNavigation();
  const units = useUnits();
  const formatAmount = (volumeMl: number) => ({
    amount: formatQuantity('volume', volumeMl, units),
  });
  const filledStates = states.filter(({ container }) => container.initialMl > 0);
  return (
    <FieldFrame label={t('form.stored')} hint={t('form.storedHint')}>
      <ListPanel>
        {filledStates.map((state) => (
          <ListRow
            key={state.container.id}
            icon={LOCATION_ICONS[state.location]}
            accent="pump"
            title={t('stash:event.stored', formatAmount(state.container.initialMl))}
            summary={
              hasMilk(state)
                ? joinDetails(
                    t(`stash:location.${state.location}`),
                    t('form.remaining', formatAmount(state.remainingMl)),
                  )
                : t('stash:container.empty')
            }
            onPress={() =>
              navigation.dispatch(
                StackActions.push('MilkContainer', { containerId: state.container.id }),
              )
            }
          />
        ))}
      </ListPanel>
    </FieldFrame>
  );
}
