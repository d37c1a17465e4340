import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getEmphasisColors } from '@theme/emphasis';
import { CORNER, SIZE, SPACE } from '@theme/metrics';
import type { Accent } from '@theme/palette';
import { usePalette } from '@theme/PaletteContext';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  /** Makes the chip a checkbox, unless `role` is `radio`. */
  isSelected?: boolean;
  accent?: Accent;
  leading?: ReactNode;
}

export function Chip({ label, isSelected, accent = 'brand', leading, ...props }: ChipProps) {
  const palette = usePalette();
  const { tone, backgroundColor } = getEmphasisColors(
    palette,
    accent,
    isSelected ? 'tinted' : 'neutral',
  );
  const borderColor = isSelected ? palette.accents[accent].color : backgroundColor;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      repeatable
      {...props}
      style={styles.target}>
      <View style={[styles.pill, { backgroundColor, borderColor }]}>
        {leading}
        <Typography variant="label" tone={tone}>
          {label}
        </Typography>
      </View>
    </Touchable>
  );
}

/** Wraps chips, whose touch targets already provide the vertical gap. */
export function ChipRow({
  children,
  label,
  role = 'group',
}: {
  children: ReactNode;
  label?: string;
  role?: 'group' | 'radiogroup';
}) {
  return (
    <View role={role} aria-label={label} style={styles.row}>
      {children}
    </View>
  );
}

/** A tinted label that is not a control. */
export function Tag({ label, accent = 'brand' }: { label: string; accent?: Accent }) {
  const backgroundColor = usePalette().accents[accent].tint;
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      <Typography variant="smallLabel" tone={accent}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: SIZE.target,
    minWidth: SIZE.target,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: SPACE.tiny,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.small,
    minHeight: SIZE.chip,
    paddingHorizontal: SPACE.medium,
    paddingVertical: SPACE.tiny,
    borderRadius: CORNER.sheet,
    borderWidth: SIZE.outline,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.small },
  tag: {
    flexShrink: 1,
    paddingHorizontal: SPACE.medium,
    paddingVertical: SPACE.small,
    borderRadius: CORNER.sheet,
  },
});
