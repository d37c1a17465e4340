import { StyleSheet, View } from 'react-native';
import { Row, Typography } from '@components/ui';
import { SPACE } from '@theme/metrics';
import type { Accent } from '@theme/palette';
import { usePalette } from '@theme/PaletteContext';

export interface SeriesStyle {
  label: string;
  accent: Accent;
  /** Draws the accent at reduced opacity, to tell two series of one accent apart. */
  isLight?: boolean;
}

const LIGHT_SERIES_OPACITY = 0.4;
const NIGHT_OPACITY_FACTOR = 0.8;

export function getSeriesOpacity({ isLight }: SeriesStyle, isNight: boolean): number {
  return (isLight ? LIGHT_SERIES_OPACITY : 1) * (isNight ? NIGHT_OPACITY_FACTOR : 1);
}

export function ChartLegend({ series }: { series: readonly SeriesStyle[] }) {
  const { accents, isNight } = usePalette();
  return (
    <Row gap="medium" wrap>
      {series.map((item) => (
        <Row key={item.label} gap="tiny">
          <View
            style={[
              styles.swatch,
              {
                backgroundColor: accents[item.accent].color,
                opacity: getSeriesOpacity(item, isNight),
              },
            ]}
          />
          <Typography variant="small" tone="textSoft">
            {item.label}
          </Typography>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  swatch: { width: SPACE.medium, height: SPACE.medium, borderRadius: SPACE.tiny },
});
