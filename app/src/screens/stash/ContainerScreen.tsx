import { getFreshness, hasMilk, isFrozen, type ContainerState } from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import Milk from 'lucide-react-native/icons/milk';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { ActionButton, GlyphButton, Notice, Row, Screen, SectionHeading } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { useRecord } from '@hooks/useRecords';
import { useUnits } from '@hooks/useUser';
import { formatQuantity } from '@i18n/formatQuantity';
import type { RouteProps } from '@navigation/types';
import { useHasLargeText } from '@theme/WindowWidthContext';
import { ContainerActions } from './components/ContainerActions';
import { ContainerHistory } from './components/ContainerHistory';
import { ContainerOverview } from './components/ContainerOverview';
import { RequireContainer } from './components/RequireContainer';
import { useStashActions } from './hooks/useStashActions';

interface StoredMilkProps {
  state: ContainerState;
  onSelectContainer(containerId: string): void;
}

function StoredMilk({ state, onSelectContainer }: StoredMilkProps) {
  const { t } = useTranslation('stash');
  const { navigate, goBack } = useNavigation();
  const { applyAction, openBottle } = useStashActions();
  const units = useUnits();
  const hasLargeText = useHasLargeText();
  const target = useRecord('milkContainers', state.targetId);
  const isExpired = getFreshness(state, useNow()) === 'expired';
  const isUsable = hasMilk(state) && !isExpired;
  const { container, overdrawnMl } = state;
  const { id: containerId, babyId } = container;

  const footer = hasMilk(state) && (
    <Row align="stretch">
      <ActionButton
        main
        fill={isExpired || hasLargeText}
        accent="danger"
        emphasis="tinted"
        label={t('discard')}
        onPress={async () => (await applyAction([state], { type: 'discard' })) && goBack()}
      />
      {isUsable && (
        <ActionButton
          main
          fill
          accent="pump"
          icon={Milk}
          label={t('container.feed')}
          onPress={() => openBottle(state)}
        />
      )}
    </Row>
  );
  const pastMoveAction = {
    label: t('container.addPastMove'),
    onPress: () => navigate('MilkEvent', { containerId, type: 'move' }),
  };
  return (
    <Screen
      title={container.label || t('container.title')}
      accessory={
        <GlyphButton
          icon={Pencil}
          label={t('form.editTitle')}
          onPress={() => navigate('MilkContainerForm', { babyId, containerId })}
        />
      }
      footer={footer}>
      <ContainerOverview state={state} />
      {state.isOverdrawn && (
        <Notice
          accent="warning"
          message={t('container.overdrawn', {
            amount: formatQuantity('volume', overdrawnMl, units),
          })}
          action={{
            label: t('container.acknowledge'),
            onPress: () => applyAction([state], { type: 'acknowledge', overdrawnMl }),
          }}
        />
      )}
      {state.targetId !== undefined && (
        <Notice
          accent="pump"
          message={t('container.combined')}
          action={
            target && {
              label: t('container.openTarget'),
              onPress: () => onSelectContainer(target.id),
            }
          }
        />
      )}
      {hasMilk(state) && isExpired && (
        <Notice
          accent="danger"
          message={t('container.expired')}
          action={isFrozen(state) || state.isThawed ? undefined : pastMoveAction}
        />
      )}
      {isUsable && state.isThawed && <Notice accent="pump" message={t('container.noRefreeze')} />}
      {isUsable && <ContainerActions state={state} onCombined={onSelectContainer} />}
      <SectionHeading title={t('container.history')} />
      <ContainerHistory container={container} />
    </Screen>
  );
}

export function ContainerScreen({ navigation, route }: RouteProps<'MilkContainer'>) {
  return (
    <RequireContainer containerId={route.params.containerId}>
      {(state) => (
        <StoredMilk
          state={state}
          onSelectContainer={(containerId) => navigation.setParams({ containerId })}
        />
      )}
    </RequireContainer>
  );
}
