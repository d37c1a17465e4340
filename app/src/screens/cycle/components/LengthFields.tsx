import {
  CYCLE_LENGTH_RANGE,
  MIN_AVERAGED_CYCLE_COUNT,
  PERIOD_LENGTH_RANGE,
  type CycleSetup,
} from '@moonwren/core';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NumberField } from '@components/form';

export function LengthFields({ control }: { control: Control<CycleSetup, unknown, CycleSetup> }) {
  const { t } = useTranslation('cycle', { keyPrefix: 'lengths' });
  const sharedProps = { control, suffix: t('unit'), step: 1, isInteger: true };
  return (
    <>
      <NumberField
        {...sharedProps}
        name="avgCycleLen"
        label={t('cycle')}
        hint={t('cycleHint', { count: MIN_AVERAGED_CYCLE_COUNT })}
        range={CYCLE_LENGTH_RANGE}
      />
      <NumberField
        {...sharedProps}
        name="avgPeriodLen"
        label={t('period')}
        range={PERIOD_LENGTH_RANGE}
      />
    </>
  );
}
