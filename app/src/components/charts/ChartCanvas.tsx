import { sumBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Text, type TextProps } from 'react-native-svg';
import { SIZE, SPACE } from '@theme/metrics';
import { usePalette } from '@theme/PaletteContext';
import { FONT, MIN_FONT_SIZE } from '@theme/textStyles';

interface ChartCanvasProps {
  /** What the chart shows, in words, for screen readers. */
  summary: string;
  height: number;
  children(width: number): ReactNode;
}

/** The screen's gutter plus a card's padding and outline, on both sides. */
const CARD_CONTENT_INSET = 2 * (2 * SPACE.gutter + SIZE.outline);
const CHARACTER_WIDTH = { narrow: 4.5, regular: 7.8, wide: 11.5 };

export const AXIS_LABEL_HEIGHT = 22;
/** Added to a y coordinate, it centers a label on that coordinate. */
export const LABEL_BASELINE_OFFSET = 4;

function estimateCharacterWidth(character: string): number {
  if ('mwMW%'.includes(character)) {
    return CHARACTER_WIDTH.wide;
  }
  return 'filrt .:'.includes(character) ? CHARACTER_WIDTH.narrow : CHARACTER_WIDTH.regular;
}

export function estimateLabelWidth(labels: readonly string[]): number {
  return Math.max(0, ...labels.map((label) => sumBy([...label], estimateCharacterWidth)));
}

/** An SVG as wide as its parent. Until it is measured it assumes a card, so it draws in the first frame. */
export function ChartCanvas({ summary, height, children }: ChartCanvasProps) {
  const windowWidth = useWindowDimensions().width;
  const [measuredWidth, setMeasuredWidth] = useState<number>();
  const width = measuredWidth ?? Math.min(windowWidth, SIZE.maxContentWidth) - CARD_CONTENT_INSET;
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0 && Math.abs(layout.width - width) >= 1) {
          setMeasuredWidth(layout.width);
        }
      }}>
      <Svg width={width} height={height}>
        {children(width)}
      </Svg>
    </View>
  );
}

export function AxisLabel(props: TextProps) {
  return (
    <Text
      fill={usePalette().textMuted}
      fontFamily={FONT.regular}
      fontSize={MIN_FONT_SIZE}
      {...props}
    />
  );
}
