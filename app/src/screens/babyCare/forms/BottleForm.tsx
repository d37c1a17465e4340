import {
  BOTTLE_ML_RANGE,
  convertToMetric,
  MILK_TYPES,
  type BabyEventOf,
  type UnitSystem,
} from '@moonwren/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QuantityField, SegmentedField } from '@components/form';
import { useUnits } from '@hooks/useUser';
import { EventFormScreen } from '@screens/entries/EventFormScreen';
import type { EventFormProps } from '@screens/entries/types';
import { useEventForm } from '@screens/entries/useEventForm';
import { useBottleDraws } from '@screens/stash/useBottleDraws';
import { useStopTimer } from '@screens/timers/hooks/useStopTimer';
import { useLastEvent } from '../hooks/useLastEvent';
import { EventTimeFields } from './EventTimeFields';

const FIRST_BOTTLE_ML: Record<UnitSystem, number> = {
  metric: 60,
  imperial: convertToMetric(2, 'flOz'),
};

/** A new bottle opens with the amount and milk of the baby's last one. */
export function useBottleForm(props: EventFormProps<'feed_bottle'>) {
  const units = useUnits();
  const lastBottle = useLastEvent(props.baby.id, ['feed_bottle']);
  return useEventForm('feed_bottle', props, {
    amountMl: lastBottle?.amountMl ?? FIRST_BOTTLE_ML[units],
    milkType: lastBottle?.milkType ?? 'breast_milk',
  });
}

interface BottleFormScreenProps {
  form: ReturnType<typeof useBottleForm>;
  event?: BabyEventOf<'feed_bottle'>;
  header?: ReactNode;
}

export function BottleFormScreen({ form, event, header }: BottleFormScreenProps) {
  const { t } = useTranslation('babyCare');
  const { getWakeActions } = useStopTimer();
  const { picker, getRelatedChanges } = useBottleDraws(form, event);
  return (
    <EventFormScreen
      title={t('feed.bottle')}
      header={header}
      accent="feed"
      form={form}
      event={event}
      getRelatedChanges={getRelatedChanges}
      getToastActions={getWakeActions}>
      <QuantityField
        control={form.control}
        name="amountMl"
        label={t('bottle.amount')}
        quantity="volume"
        range={BOTTLE_ML_RANGE}
        accent="feed"
        hasStepper
      />
      <SegmentedField
        control={form.control}
        name="milkType"
        label={t('bottle.milk')}
        options={MILK_TYPES.map((value) => ({ value, label: t(`bottle.${value}`) }))}
      />
      {picker}
      <EventTimeFields control={form.control} />
    </EventFormScreen>
  );
}

export function BottleForm(props: EventFormProps<'feed_bottle'>) {
  return <BottleFormScreen form={useBottleForm(props)} event={props.event} />;
}
