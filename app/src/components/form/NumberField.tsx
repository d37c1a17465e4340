import {
  convertToMetric,
  getUnit,
  parseDecimal,
  roundTo,
  toDisplayRange,
  toDisplayValue,
  type Quantity,
  type Unit,
  type ValueRange,
} from '@moonwren/core';
import { clamp } from 'es-toolkit';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column, FieldFrame, GlyphButton, Row, TextBox } from '@components/ui';
import { useUnits } from '@hooks/useUser';
import { getUnitLabel } from '@i18n/formatQuantity';
import type { Accent } from '@theme/palette';
import { useField, type FieldProps } from './useField';
import { useTypedText } from './useTypedText';

interface NumberFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** The valid range as displayed, for the error message and the stepper. */
  range: ValueRange;
  suffix?: string;
  /** Adds minus and plus buttons that move to the next multiple of `step`. */
  step?: number;
  isInteger?: boolean;
  accent?: Accent;
  placeholder?: string;
  autoFocus?: boolean;
  /** Converts between the form's value and the displayed one. */
  conversion?: { toDisplay(value: number): number; fromDisplay(value: number): number };
}

const STEP_DECIMALS = 6;

function getSteppedValue(
  value: number | undefined,
  step: number,
  direction: 1 | -1,
  range: ValueRange,
): number {
  const stepIndex = roundTo((value || 0) / step, STEP_DECIMALS);
  const nextIndex = direction === 1 ? Math.floor(stepIndex) + 1 : Math.ceil(stepIndex) - 1;
  return clamp(roundTo(nextIndex * step, STEP_DECIMALS), range.min, range.max);
}

export function NumberField<Values extends FieldValues, Output>({
  range,
  suffix,
  step,
  isInteger,
  accent = 'brand',
  placeholder,
  autoFocus,
  conversion,
  ...fieldProps
}: NumberFieldProps<Values, Output>) {
  const { t } = useTranslation('form');
  const { label, hint } = fieldProps;
  const rangeMessage = t('range', { min: range.min, max: `${range.max} ${suffix ?? ''}`.trim() });
  const { ref, value, setValue, error } = useField<number, Values, Output>({
    ...fieldProps,
    errorMessages: {
      required: rangeMessage,
      invalid: rangeMessage,
      out_of_range: rangeMessage,
      ...fieldProps.errorMessages,
    },
  });
  const [text, setText] = useTypedText(value, setValue, {
    format: (number) =>
      number === undefined || Number.isNaN(number)
        ? ''
        : String(conversion?.toDisplay(number) ?? number),
    parse: (typedText: string) => {
      const number = parseDecimal(typedText);
      return number === undefined ? undefined : (conversion?.fromDisplay(number) ?? number);
    },
  });

  const renderStepButton = (direction: 1 | -1) =>
    step !== undefined && (
      <GlyphButton
        icon={direction === 1 ? Plus : Minus}
        label={t(direction === 1 ? 'increase' : 'decrease', { label })}
        accent={accent}
        repeatable
        onPress={() => setText(String(getSteppedValue(parseDecimal(text), step, direction, range)))}
      />
    );

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Row>
        {renderStepButton(-1)}
        <Column fill>
          <TextBox
            ref={ref}
            aria-label={label}
            inputMode={isInteger ? 'numeric' : 'decimal'}
            selectTextOnFocus
            autoFocus={autoFocus}
            placeholder={placeholder}
            suffix={suffix}
            isInvalid={error !== undefined}
            value={text}
            onChangeText={setText}
          />
        </Column>
        {renderStepButton(1)}
      </Row>
    </FieldFrame>
  );
}

interface QuantityFieldProps<Values extends FieldValues, Output> extends Omit<
  NumberFieldProps<Values, Output>,
  'suffix' | 'step' | 'isInteger' | 'conversion'
> {
  quantity: Quantity;
  hasStepper?: boolean;
}

const STEPS: Record<Unit, number> = {
  ml: 10,
  flOz: 0.5,
  kg: 0.1,
  lb: 0.2,
  cm: 0.5,
  in: 0.25,
  celsius: 0.1,
  fahrenheit: 0.1,
};

/** Edits a metric value, with its metric `range`, in the user's units. */
export function QuantityField<Values extends FieldValues, Output>({
  quantity,
  range,
  hasStepper,
  ...props
}: QuantityFieldProps<Values, Output>) {
  const unit = getUnit(quantity, useUnits());
  return (
    <NumberField
      key={unit}
      {...props}
      range={toDisplayRange(range, unit)}
      suffix={getUnitLabel(unit)}
      step={hasStepper ? STEPS[unit] : undefined}
      conversion={{
        toDisplay: (value) => toDisplayValue(value, unit),
        fromDisplay: (value) => convertToMetric(value, unit),
      }}
    />
  );
}
