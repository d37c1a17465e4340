import {
  findImplausibleMeasurements,
  GROWTH_FIELDS,
  HEAD_CM_RANGE,
  HEIGHT_CM_RANGE,
  toLocalDate,
  validateMeasurementDate,
  type BabyEventOf,
  type GrowthMeasure,
} from '@moonwren/core';
import { differenceWith, isEqual } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  BabyWeightField,
  InstantField,
  QuantityField,
  useValidatedForm,
  validateDraft,
} from '@components/form';
import { useBabies } from '@hooks/useBabies';
import { useCurrentDate } from '@hooks/useNow';
import { useBabyEvents } from '@hooks/useRecords';
import { useUnits } from '@hooks/useUser';
import { formatRelativeDay } from '@i18n/formatTime';
import { EventFormScreen } from '@screens/entries/EventFormScreen';
import type { EventFormProps } from '@screens/entries/types';
import { useInitialEvent } from '@screens/entries/useEventForm';
import { requestConfirmation } from '@store/confirmationStore';
import { formatGrowthValue, formatMeasurement } from './formatGrowth';

type GrowthEvent = BabyEventOf<'growth'>;

export function GrowthForm(props: EventFormProps<'growth'>) {
  const { t } = useTranslation(['growth', 'entries']);
  const units = useUnits();
  const today = useCurrentDate();
  const babies = useBabies();
  const getBaby = ({ babyId }: GrowthEvent) => babies.find(({ id }) => id === babyId) ?? props.baby;
  const form = useValidatedForm<GrowthEvent>(useInitialEvent('growth', props), (draft) => {
    const result = validateDraft('babyEvents', draft);
    return result.success ? validateMeasurementDate(getBaby(result.record), result.record) : result;
  });
  const { control } = form;
  const history = useBabyEvents({
    babyIds: [useWatch({ control, name: 'babyId' })],
    types: ['growth'],
  });

  function getLastValueHint(measure: GrowthMeasure) {
    const lastEvent = history.find((event) => event[GROWTH_FIELDS[measure]] !== undefined);
    const value = lastEvent?.[GROWTH_FIELDS[measure]];
    if (props.event || lastEvent === undefined || value === undefined) {
      return undefined;
    }
    return t('form.last', {
      value: formatGrowthValue(measure, value, units),
      day: formatRelativeDay(toLocalDate(lastEvent.start), today),
    });
  }

  async function confirmSave(event: GrowthEvent) {
    const measurements = differenceWith(
      findImplausibleMeasurements(getBaby(event), event),
      props.event ? findImplausibleMeasurements(props.baby, props.event) : [],
      isEqual,
    );
    return (
      measurements.length === 0 ||
      requestConfirmation({
        title: t('implausible.title'),
        message: t('implausible.message', {
          measurements: measurements.map((item) => formatMeasurement(item, units)).join(', '),
        }),
        confirmLabel: t('implausible.confirm'),
        cancelLabel: t('implausible.cancel'),
      })
    );
  }

  return (
    <EventFormScreen
      title={t('entry')}
      accent="growth"
      form={form}
      event={props.event}
      confirmSave={confirmSave}>
      <BabyWeightField
        control={control}
        name="weightKg"
        label={t('measure.weight')}
        hint={getLastValueHint('weight')}
        errorMessages={{ measurement_required: t('form.measurementRequired') }}
      />
      <QuantityField
        control={control}
        name="heightCm"
        label={t('measure.length')}
        hint={getLastValueHint('length')}
        quantity="length"
        range={HEIGHT_CM_RANGE}
      />
      <QuantityField
        control={control}
        name="headCm"
        label={t('form.head')}
        hint={getLastValueHint('head')}
        quantity="length"
        range={HEAD_CM_RANGE}
      />
      <InstantField
        control={control}
        name="start"
        label={t('entries:time')}
        errorMessages={{ before_birth: t('form.beforeBirth') }}
      />
    </EventFormScreen>
  );
}
