import {
  getInitialUseBy,
  getPumpedMl,
  isMeasurableVolume,
  MILK_DESTINATIONS,
} from '@moonwren/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipField } from '@components/form';
import { useNow } from '@hooks/useNow';
import { formatUseBy } from '@screens/stash/formatStash';
import { getEnteredVolumes, type PumpFormState } from '../hooks/usePumpForm';
import { SplitFields } from './SplitFields';

/** Where the milk of a session that has no container yet goes. */
export function StorageFields({ form }: { form: PumpFormState }) {
  const { t } = useTranslation(['pumping', 'stash']);
  const now = useNow();
  const { control } = form;
  const [destination, end = now] = useWatch({ control, name: ['destination', 'end'] });
  const pumpedMl = useWatch({
    control,
    compute: (values) => getPumpedMl(getEnteredVolumes(values)) || 0,
  });
  const location = destination === 'feed' ? undefined : destination;
  const useByHint = location
    ? formatUseBy({ useBy: getInitialUseBy(end, location) }, now)
    : undefined;
  return (
    <>
      <ChipField
        control={control}
        name="destination"
        label={t('form.destination')}
        hint={destination === 'feed' ? t('form.feedHint') : useByHint}
        errorMessages={{ missing_volume: t('form.needsAmount') }}
        accent="pump"
        options={MILK_DESTINATIONS.map((value) => ({
          value,
          label: value === 'feed' ? t('form.feed') : t(`stash:location.${value}`),
        }))}
      />
      {location && isMeasurableVolume(pumpedMl) && <SplitFields form={form} pumpedMl={pumpedMl} />}
    </>
  );
}
