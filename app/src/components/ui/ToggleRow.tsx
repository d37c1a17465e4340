import { StyleSheet, View } from 'react-native';
import { CORNER, SIZE, SPACE } from '@theme/metrics';
import type { Accent } from '@theme/palette';
import { usePalette } from '@theme/PaletteContext';
import { Column } from './Layout';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ToggleRowProps {
  label: string;
  summary?: string;
  value: boolean;
  onChange(value: boolean): unknown;
  accent?: Accent;
}

/** A switch whose whole row is the touch target. */
export function ToggleRow({ label, summary, value, onChange, accent = 'brand' }: ToggleRowProps) {
  const palette = usePalette();
  const { color } = palette.accents[accent];
  const trackColors = value
    ? { backgroundColor: color, borderColor: color }
    : { backgroundColor: palette.fill, borderColor: palette.textMuted };
  const thumbColor = value ? palette.onAccent : palette.textMuted;
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={label}
      accessibilityHint={summary}
      repeatable
      onPress={() => onChange(!value)}
      style={styles.row}>
      <Column gap="none" fill>
        <Typography variant="strong">{label}</Typography>
        {summary ? (
          <Typography variant="detail" tone="textSoft">
            {summary}
          </Typography>
        ) : null}
      </Column>
      <View style={[styles.track, value && styles.trackOn, trackColors]}>
        <View style={[styles.thumb, { backgroundColor: thumbColor }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.medium,
    minHeight: SIZE.mainButton,
    paddingVertical: SPACE.small,
  },
  track: {
    width: SIZE.target,
    padding: SPACE.tiny,
    borderRadius: CORNER.round,
    borderWidth: SIZE.outline,
  },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: SIZE.icon, height: SIZE.icon, borderRadius: CORNER.round },
});
