import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Chip, ChipRow, FieldFrame, SegmentedControl, type ChoiceOption } from '@components/ui';
import type { Accent } from '@theme/palette';
import { useField, type FieldProps } from './useField';

type ChoiceValue = string | number;

interface ChoiceFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly (ChoiceOption<ChoiceValue> & { leading?: ReactNode })[];
  accent?: Accent;
}

/** One of two to four short options. */
export function SegmentedField<Values extends FieldValues, Output>({
  options,
  ...props
}: Omit<ChoiceFieldProps<Values, Output>, 'accent'>) {
  const { value, setValue, error } = useField<ChoiceValue, Values, Output>(props);
  return (
    <FieldFrame label={props.label} hint={props.hint} error={error}>
      <SegmentedControl label={props.label} options={options} value={value} onChange={setValue} />
    </FieldFrame>
  );
}

/** Optional chips: one value that a second tap clears or, with `isMultiple`, an array. */
export function ChipField<Values extends FieldValues, Output>({
  options,
  accent,
  isMultiple,
  ...props
}: ChoiceFieldProps<Values, Output> & { isMultiple?: boolean }) {
  const { value, setValue, error } = useField<ChoiceValue | ChoiceValue[], Values, Output>(props);
  const selectedValues = value === undefined ? [] : [value].flat();

  function toggleOption(optionValue: ChoiceValue) {
    const nextValues = xor(selectedValues, [optionValue]);
    setValue(isMultiple && nextValues.length > 0 ? nextValues : nextValues.at(-1));
  }

  return (
    <FieldFrame label={props.label} hint={props.hint} error={error}>
      <ChipRow label={props.label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            leading={option.leading}
            accent={accent}
            isSelected={selectedValues.includes(option.value)}
            onPress={() => toggleOption(option.value)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
