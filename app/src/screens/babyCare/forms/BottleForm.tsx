import {
  BOTTLE_ML_RANGE,
  convertToMetric,
  MILK_TYPES,
  type BabyEventOf,
  type UnitSystem,
} from '@moonwren/core';
import { sortBy, uniqBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { QuantityField, SegmentedField } from '@components/form';
import { Chip, ChipRow, Column } from '@components/ui';
import { useBabyEvents } from '@hooks/useRecords';
import { useUnits } from '@hooks/useUser';
import { formatQuantity } from '@i18n/formatQuantity';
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

const RECENT_BOTTLE_COUNT = 20;
const MAX_SHORTCUT_COUNT = 3;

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

/** Shortcuts to the baby's latest distinct amounts. */
function RecentAmounts({ form }: Pick<BottleFormScreenProps, 'form'>) {
  const { t } = useTranslation('babyCare');
  const units = useUnits();
  const [babyId, selectedMl] = useWatch({ control: form.control, name: ['babyId', 'amountMl'] });
  const bottles = useBabyEvents({
    babyIds: [babyId],
    types: ['feed_bottle'],
    limit: RECENT_BOTTLE_COUNT,
  });
  const shortcuts = uniqBy(
    bottles.map(({ amountMl }) => ({ amountMl, label: formatQuantity('volume', amountMl, units) })),
    ({ label }) => label,
  ).slice(0, MAX_SHORTCUT_COUNT);
  if (shortcuts.length <= 1) {
    return null;
  }
  return (
    <ChipRow role="radiogroup" label={t('bottle.recentAmounts')}>
      {sortBy(shortcuts, ['amountMl']).map(({ amountMl, label }) => (
        <Chip
          key={label}
          role="radio"
          label={label}
          accent="feed"
          isSelected={amountMl === selectedMl}
          onPress={() =>
            form.setValue('amountMl', amountMl, { shouldDirty: true, shouldValidate: true })
          }
        />
      ))}
    </ChipRow>
  );
}

export function BottleFormScreen({ form, event, header }: BottleFormScreenProps) {
  const { t } = useTranslation('babyCare');
  const { getWakeActions } = useStopTimer();
  const { picker, ...drawProps } = useBottleDraws(form, event);
  return (
    <EventFormScreen
      title={t('feed.bottle')}
      header={header}
      accent="feed"
      form={form}
      event={event}
      {...drawProps}
      getToastActions={getWakeActions}>
      <Column gap="tiny">
        <QuantityField
          control={form.control}
          name="amountMl"
          label={t('bottle.amount')}
          quantity="volume"
          range={BOTTLE_ML_RANGE}
          accent="feed"
          hasStepper
        />
        <RecentAmounts form={form} />
      </Column>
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
