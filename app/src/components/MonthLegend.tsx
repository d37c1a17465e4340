import { StyleSheet, View } from 'react-native';
import { getEmphasisColors } from '@theme/emphasis';
import { CORNER, SIZE, SPACE } from '@theme/metrics';
import { getToneColor } from '@theme/palette';
import { usePalette } from '@theme/PaletteContext';
import type { DayAppearance } from './MonthGrid';
import { Row, Typography } from './ui';

type LegendMark = Pick<DayAppearance, 'marker' | 'bar' | 'hasDot' | 'caption'>;

function Swatch({ marker, bar, hasDot, caption }: LegendMark) {
  const palette = usePalette();
  if (caption) {
    return (
      <Typography variant="smallLabel" tone="textMuted">
        {caption}
      </Typography>
    );
  }
  if (bar) {
    return <View style={[styles.bar, { backgroundColor: palette.accents[bar].color }]} />;
  }
  const { tone, ...colors } = getEmphasisColors(
    palette,
    marker?.accent ?? 'brand',
    marker && marker.style !== 'outlined' ? marker.style : 'plain',
  );
  const color = getToneColor(palette, tone);
  const dot = hasDot && <View style={[styles.dot, { backgroundColor: color }]} />;
  const outline = marker?.style === 'outlined' && [styles.outlined, { borderColor: color }];
  return marker ? <View style={[styles.swatch, colors, outline]}>{dot}</View> : dot;
}

/** Names the marks of a `MonthGrid`. */
export function MonthLegend({ items }: { items: readonly (LegendMark & { label: string })[] }) {
  return (
    <Row gap="medium" justify="center" wrap style={styles.legend}>
      {items.map(({ label, ...mark }) => (
        <Row key={label} gap="tiny">
          <Swatch {...mark} />
          <Typography variant="small" tone="textSoft">
            {label}
          </Typography>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { rowGap: SPACE.tiny },
  swatch: {
    alignItems: 'flex-end',
    width: SIZE.smallIcon,
    height: SIZE.smallIcon,
    padding: SIZE.outline,
    borderRadius: SPACE.tiny,
    borderWidth: SIZE.outline,
  },
  outlined: { borderStyle: 'dashed' },
  dot: { width: SPACE.tiny + 1, height: SPACE.tiny + 1, borderRadius: CORNER.round },
  bar: { width: SPACE.medium, height: SPACE.tiny - 1, borderRadius: CORNER.round },
});
