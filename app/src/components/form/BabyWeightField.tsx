import {
  convertToMetric,
  OUNCES_PER_POUND,
  parseDecimal,
  toPoundsAndOunces,
  WEIGHT_KG_RANGE,
} from '@moonwren/core';
import { mapValues } from 'es-toolkit';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column, FieldFrame, Row, TextBox } from '@components/ui';
import { useUnits } from '@hooks/useUser';
import { formatBabyWeight } from '@i18n/formatQuantity';
import { QuantityField } from './NumberField';
import { useField, type FieldProps } from './useField';
import { useTypedText } from './useTypedText';

type WeightText = Record<'pounds' | 'ounces', string>;

const POUNDS_AND_OUNCES_CODEC = {
  format: (weightKg: number | undefined): WeightText =>
    weightKg ? mapValues(toPoundsAndOunces(weightKg), String) : { pounds: '', ounces: '' },
  parse: (text: WeightText) => {
    const pounds = parseDecimal(text.pounds);
    const ounces = parseDecimal(text.ounces);
    return (pounds ?? ounces) === undefined
      ? undefined
      : convertToMetric((pounds ?? 0) + (ounces ?? 0) / OUNCES_PER_POUND, 'lb');
  },
};

function PoundsAndOuncesField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
) {
  const { t } = useTranslation(['form', 'format']);
  const { label, hint } = props;
  const rangeMessage = t(
    'range',
    mapValues(WEIGHT_KG_RANGE, (limit) => formatBabyWeight(limit, 'imperial')),
  );
  const { ref, value, setValue, error } = useField<number, Values, Output>({
    ...props,
    errorMessages: { invalid: rangeMessage, out_of_range: rangeMessage, ...props.errorMessages },
  });
  const [text, setText] = useTypedText(value, setValue, POUNDS_AND_OUNCES_CODEC);
  const inputProps = {
    inputMode: 'decimal',
    selectTextOnFocus: true,
    isInvalid: error !== undefined,
  } as const;
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Row>
        <Column fill>
          <TextBox
            {...inputProps}
            ref={ref}
            aria-label={t('poundsOf', { label })}
            suffix={t('format:unit.lb')}
            value={text.pounds}
            onChangeText={(pounds) => setText({ ...text, pounds })}
          />
        </Column>
        <Column fill>
          <TextBox
            {...inputProps}
            aria-label={t('ouncesOf', { label })}
            suffix={t('format:unit.oz')}
            value={text.ounces}
            onChangeText={(ounces) => setText({ ...text, ounces })}
          />
        </Column>
      </Row>
    </FieldFrame>
  );
}

/** Edits a weight in kg, as kilograms or as pounds and ounces. */
export function BabyWeightField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
) {
  return useUnits() === 'metric' ? (
    <QuantityField {...props} quantity="weight" range={WEIGHT_KG_RANGE} />
  ) : (
    <PoundsAndOuncesField {...props} />
  );
}
