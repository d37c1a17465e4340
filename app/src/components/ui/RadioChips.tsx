import { Chip, ChipRow } from './Chip';
import type { ChoiceOption } from './SegmentedControl';

interface RadioChipsProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): unknown;
}

export function RadioChips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: RadioChipsProps<Value>) {
  return (
    <ChipRow role="radiogroup" label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
