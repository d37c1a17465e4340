import { View } from 'react-native';
import { CORNER, SIZE, SPACE } from '@theme/metrics';
import { createThemedStyles } from '@theme/PaletteContext';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | undefined;
  onChange(value: Value): unknown;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            repeatable
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Typography variant="label" tone={isSelected ? 'text' : 'textSoft'} align="center">
                {option.label}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: CORNER.control,
    backgroundColor: palette.fill,
  },
  target: {
    flexGrow: 1,
    minHeight: SIZE.target,
    minWidth: SIZE.target,
    maxWidth: '100%',
    padding: SPACE.tiny,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.tiny,
    borderRadius: CORNER.control - SPACE.tiny,
    borderWidth: SIZE.outline,
    borderColor: palette.fill,
  },
  selectedSegment: {
    backgroundColor: palette.card,
    borderColor: palette.isNight ? palette.textMuted : palette.outline,
  },
}));
