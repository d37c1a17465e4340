import { HEAD_CM_RANGE, HEIGHT_CM_RANGE, type Birth } from '@moonwren/core';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { QuantityField } from '@components/form';
import { Column, Row } from '@components/ui';
import {
  BabyNameField,
  BabySexField,
  BirthWeightField,
} from '@screens/babies/components/BabyFields';

export type BirthFormValues = Omit<Birth, 'newborns'> & {
  newborns: Partial<Birth['newborns'][number]>[];
};

interface NewbornFieldsProps {
  control: Control<BirthFormValues, unknown, Birth>;
  index: number;
}

export function NewbornFields({ control, index }: NewbornFieldsProps) {
  const { t } = useTranslation('pregnancy', { keyPrefix: 'birth' });
  const path = `newborns.${index}` as const;
  return (
    <>
      <BabyNameField control={control} name={`${path}.name`} />
      <BabySexField control={control} name={`${path}.sex`} />
      <BirthWeightField control={control} name={`${path}.weightKg`} />
      <Row align="flex-start">
        <Column fill>
          <QuantityField
            control={control}
            name={`${path}.heightCm`}
            label={t('length')}
            quantity="length"
            range={HEIGHT_CM_RANGE}
          />
        </Column>
        <Column fill>
          <QuantityField
            control={control}
            name={`${path}.headCm`}
            label={t('head')}
            quantity="length"
            range={HEAD_CM_RANGE}
          />
        </Column>
      </Row>
    </>
  );
}
