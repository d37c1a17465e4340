import {
  listNextTeeth,
  PRIMARY_TEETH,
  toLocalDate,
  type Eruption,
  type Tooth,
} from '@moonwren/core';
import { sortBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Column, Row, Typography } from '@components/ui';
import { formatCalendarDate } from '@i18n/formatTime';
import { joinDetails } from '@i18n/joinDetails';
import { SPACE } from '@theme/metrics';
import { usePalette } from '@theme/PaletteContext';
import { CHART_HEIGHT, CHART_WIDTH, getToothPosition, GUM_PATH, GUM_WIDTH } from '../archGeometry';
import { formatToothName, formatUsualAge } from '../formatTeething';
import { ToothButton } from './ToothButton';
import type { ToothState } from './ToothShape';

const MAX_SCALE = 1.1;
const LABEL_MAX_FONT_SCALE = 1.2;

/** Screen reader order: each jaw from the chart's left to its right. */
const ORDERED_TEETH = sortBy(PRIMARY_TEETH, [
  ({ jaw }) => jaw === 'lower',
  (tooth) => getToothPosition(tooth).x,
]);

interface ToothChartProps {
  eruptions: readonly Eruption[];
  isDisabled?(eruption: Eruption): boolean;
  onPress(tooth: Tooth, eruption?: Eruption): void;
}

function ChartLabels({ eruptedCount }: { eruptedCount: number }) {
  const { t } = useTranslation('teething');
  const labelProps = {
    variant: 'smallLabel',
    tone: 'textSoft',
    align: 'center',
    maxFontSizeMultiplier: LABEL_MAX_FONT_SCALE,
  } as const;
  return (
    <Column justify="space-evenly" style={StyleSheet.absoluteFill}>
      <Typography {...labelProps}>{t('jaw.upper')}</Typography>
      <Row gap="none">
        <Typography {...labelProps} align="left" style={styles.sideLabel}>
          {t('chart.side.right')}
        </Typography>
        <Typography {...labelProps} variant="figure" tone="text">
          {t('chart.count', { erupted: eruptedCount, total: PRIMARY_TEETH.length })}
        </Typography>
        <Typography {...labelProps} align="right" style={styles.sideLabel}>
          {t('chart.side.left')}
        </Typography>
      </Row>
      <Typography {...labelProps}>{t('jaw.lower')}</Typography>
    </Column>
  );
}

export function ToothChart({ eruptions, isDisabled, onPress }: ToothChartProps) {
  const { t } = useTranslation('teething');
  const gumColor = usePalette().accents.pump.tint;
  const scale = Math.min(MAX_SCALE, (useWindowDimensions().width - 2 * SPACE.large) / CHART_WIDTH);
  const size = { width: CHART_WIDTH * scale, height: CHART_HEIGHT * scale };
  const nextTeeth = listNextTeeth(eruptions);

  function renderTooth(tooth: Tooth) {
    const eruption = eruptions.find((candidate) => candidate.tooth === tooth);
    const uneruptedState: ToothState = nextTeeth.includes(tooth) ? 'next' : 'unerupted';
    const state = eruption ? 'erupted' : uneruptedState;
    const label = joinDetails(
      formatToothName(tooth),
      t(`chart.state.${state}`),
      eruption && formatCalendarDate(toLocalDate(eruption.event.start), 'withYear'),
      eruption && t('chart.ordinal', { number: eruption.ordinal }),
      formatUsualAge(tooth),
    );
    return (
      <ToothButton
        key={tooth.code}
        tooth={tooth}
        state={state}
        ordinal={eruption?.ordinal}
        scale={scale}
        label={label}
        disabled={eruption && isDisabled?.(eruption)}
        onPress={() => onPress(tooth, eruption)}
      />
    );
  }

  return (
    <View role="group" aria-label={t('chart.label')} style={[styles.chart, size]}>
      <Svg aria-hidden {...size} viewBox={`0 0 ${CHART_WIDTH} ${CHART_HEIGHT}`}>
        <Path
          d={GUM_PATH}
          fill="none"
          stroke={gumColor}
          strokeWidth={GUM_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
      <ChartLabels eruptedCount={eruptions.length} />
      {ORDERED_TEETH.map(renderTooth)}
    </View>
  );
}

const styles = StyleSheet.create({
  // Anatomical sides must not be mirrored in a right-to-left locale.
  chart: { alignSelf: 'center', direction: 'ltr' },
  sideLabel: { flex: 1 },
});
