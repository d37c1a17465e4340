import { ScrollView, StyleSheet, type ViewProps } from 'react-native';
import { SPACE } from '@theme/metrics';
import type { Accent } from '@theme/palette';
import { Chip } from './Chip';

interface FilterChipsProps<Value> extends Pick<ViewProps, 'style'> {
  /** The accessible name of the group. */
  label: string;
  values: readonly Value[];
  /** Undefined selects every value, and has the first chip. */
  value: Value | undefined;
  getChip(value: Value | undefined): { label: string; accent?: Accent };
  onChange(value: Value | undefined): void;
}

/** One row of radio chips that scrolls to the screen's edges. */
export function FilterChips<Value extends string>({
  label,
  values,
  value,
  getChip,
  onChange,
  style,
}: FilterChipsProps<Value>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      role="radiogroup"
      aria-label={label}
      style={[styles.scrollView, style]}
      contentContainerStyle={styles.content}>
      {[undefined, ...values].map((option) => (
        <Chip
          key={option ?? 'all'}
          {...getChip(option)}
          role="radio"
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.gutter },
  content: { gap: SPACE.small, paddingHorizontal: SPACE.gutter },
});
