import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Path } from 'react-native-svg';
import { ChartCanvas, getRectanglePath } from '@components/charts';
import { Row, Typography } from '@components/ui';
import { SIZE, SPACE } from '@theme/metrics';
import { createThemedStyles, usePalette } from '@theme/PaletteContext';

const CELL_HEIGHT = 20;
const CELL_INSET = 1;
const CELL_RADIUS = 3;
/** Keeps the first few weeks' cells from stretching across the card. */
const MIN_COLUMN_COUNT = 8;

/** A cell takes the first shade whose `maxIntensity` it does not exceed. */
const SHADES = [
  { maxIntensity: 0.35, opacity: 0.25 },
  { maxIntensity: 0.8, opacity: 0.45 },
  { maxIntensity: 1.4, opacity: 0.7 },
  { maxIntensity: Infinity, opacity: 0.95 },
];

export function getColumnWidth(chartWidth: number, columnCount: number): number {
  return chartWidth / Math.max(columnCount, MIN_COLUMN_COUNT);
}

function findShade(intensity: number | undefined) {
  return intensity ? SHADES.find(({ maxIntensity }) => intensity <= maxIntensity) : undefined;
}

interface HeatMapCellsProps {
  summary: string;
  /** One per week; `undefined` for a week without logs. */
  intensities: readonly (number | undefined)[];
}

export function HeatMapCells({ summary, intensities }: HeatMapCellsProps) {
  const { accents, fill, outline } = usePalette();

  function renderCells(chartWidth: number) {
    const columnWidth = getColumnWidth(chartWidth, intensities.length);
    const cell = {
      y: CELL_INSET,
      width: columnWidth - 2 * CELL_INSET,
      height: CELL_HEIGHT - 2 * CELL_INSET,
    };
    const getCellsPath = (isIncluded: (intensity: number | undefined) => boolean) =>
      intensities
        .map((intensity, index) =>
          isIncluded(intensity)
            ? getRectanglePath({ ...cell, x: index * columnWidth + CELL_INSET }, CELL_RADIUS)
            : '',
        )
        .join('');
    return (
      <>
        <Path
          d={getCellsPath((intensity) => intensity === undefined)}
          fill="none"
          stroke={outline}
        />
        <Path d={getCellsPath((intensity) => intensity === 0)} fill={fill} />
        {SHADES.map((shade) => (
          <Path
            key={shade.opacity}
            d={getCellsPath((intensity) => findShade(intensity) === shade)}
            fill={accents.brand.color}
            fillOpacity={shade.opacity}
          />
        ))}
      </>
    );
  }

  return (
    <ChartCanvas summary={summary} height={CELL_HEIGHT}>
      {renderCells}
    </ChartCanvas>
  );
}

export function HeatMapLegend({ hasGaps }: { hasGaps: boolean }) {
  const { t } = useTranslation('symptoms');
  const styles = useStyles();
  return (
    <Row justify="space-between" wrap>
      <Row gap="tiny" wrap={false} style={styles.scale}>
        <Typography variant="small" tone="textSoft" style={styles.minLabel}>
          {t('heatMap.less')}
        </Typography>
        <View style={[styles.swatch, styles.zeroSwatch]} />
        {SHADES.map(({ opacity }) => (
          <View key={opacity} style={[styles.swatch, styles.shadeSwatch, { opacity }]} />
        ))}
        <Typography variant="small" tone="textSoft">
          {t('heatMap.more')}
        </Typography>
      </Row>
      {hasGaps && (
        <Row gap="tiny">
          <View style={[styles.swatch, styles.gapSwatch]} />
          <Typography variant="small" tone="textSoft">
            {t('heatMap.notLogged')}
          </Typography>
        </Row>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((palette) => ({
  scale: { maxWidth: '100%' },
  swatch: { width: SPACE.medium, height: SPACE.medium, borderRadius: CELL_RADIUS },
  minLabel: { flexShrink: 0 },
  zeroSwatch: { backgroundColor: palette.fill },
  shadeSwatch: { backgroundColor: palette.accents.brand.color },
  gapSwatch: { borderWidth: SIZE.outline, borderColor: palette.outline },
}));
