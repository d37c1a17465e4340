import {
  CONTAINER_ML_RANGE,
  getUnit,
  isMeasurableVolume,
  MAX_SPLIT_COUNT,
  splitVolume,
} from '@moonwren/core';
import { sum } from 'es-toolkit';
import Split from 'lucide-react-native/icons/split';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { QuantityField } from '@components/form';
import { ActionButton, Panel, Row } from '@components/ui';
import { useUnits } from '@hooks/useUser';
import { formatQuantity } from '@i18n/formatQuantity';
import type { PumpFormState } from '../hooks/usePumpForm';

const INITIAL_SPLIT_COUNT = 2;

/** One amount per container. They are divided evenly whenever their count or `pumpedMl` changes. */
export function SplitFields({ form, pumpedMl }: { form: PumpFormState; pumpedMl: number }) {
  const { t } = useTranslation('pumping', { keyPrefix: 'form' });
  const units = useUnits();
  const { control, setValue } = form;
  const splitMl = useWatch({ control, name: 'splitMl' });
  const [splitCount, setSplitCount] = useState(0);
  useEffect(() => {
    if (splitCount > 0) {
      setValue('splitMl', splitVolume(pumpedMl, splitCount, getUnit('volume', units)));
    }
    return () => setValue('splitMl', []);
  }, [pumpedMl, setValue, splitCount, units]);

  if (splitCount === 0) {
    return (
      <ActionButton
        emphasis="neutral"
        icon={Split}
        label={t('split')}
        onPress={() => setSplitCount(INITIAL_SPLIT_COUNT)}
      />
    );
  }
  const formatAmount = (volumeMl: number) => ({
    amount: formatQuantity('volume', volumeMl, units),
  });
  const unstoredMl = pumpedMl - sum(splitMl);
  const hint = isMeasurableVolume(unstoredMl) ? t('unstored', formatAmount(unstoredMl)) : undefined;
  return (
    <Panel>
      {splitMl.map((_, index) => (
        <QuantityField
          key={index}
          control={control}
          name={`splitMl.${index}`}
          label={t('container', { number: index + 1 })}
          hint={index === splitMl.length - 1 ? hint : undefined}
          errorMessages={{ exceeds_total: t('exceedsTotal', formatAmount(pumpedMl)) }}
          quantity="volume"
          range={CONTAINER_ML_RANGE}
          accent="pump"
          hasStepper
        />
      ))}
      <Row align="stretch">
        <ActionButton
          fill
          emphasis="neutral"
          label={t('removeContainer')}
          onPress={() => setSplitCount(splitCount - 1)}
        />
        <ActionButton
          fill
          emphasis="neutral"
          label={t('addContainer')}
          disabled={splitCount >= MAX_SPLIT_COUNT}
          onPress={() => setSplitCount(splitCount + 1)}
        />
      </Row>
    </Panel>
  );
}
