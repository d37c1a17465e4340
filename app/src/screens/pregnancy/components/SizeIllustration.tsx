import Svg, { Circle, G, Path } from 'react-native-svg';
import { PRODUCE_SHAPES, PRODUCE_VIEW_SIZE, type ProducePaths } from '@assets/produceShapes';
import { usePalette } from '@theme/PaletteContext';
import type { WeekContent } from '../weekContent';

const ILLUSTRATION_SIZE = 104;
const STROKE_WIDTH = 2.2;
const CENTER = PRODUCE_VIEW_SIZE / 2;

/** A decorative drawing of the week's size comparison. */
export function SizeIllustration({ shape, accent }: Pick<WeekContent, 'shape' | 'accent'>) {
  const { accents, card } = usePalette();
  const { color, tint } = accents[accent];
  const { leaves, body, lines, cap }: ProducePaths = PRODUCE_SHAPES[shape];
  const leafColors = { stroke: accents.growth.color, fill: accents.growth.tint };
  return (
    <Svg
      aria-hidden
      width={ILLUSTRATION_SIZE}
      height={ILLUSTRATION_SIZE}
      viewBox={`0 0 ${PRODUCE_VIEW_SIZE} ${PRODUCE_VIEW_SIZE}`}>
      <Circle cx={CENTER} cy={CENTER} r={CENTER} fill={tint} />
      <G strokeWidth={STROKE_WIDTH} strokeLinecap="round" strokeLinejoin="round">
        {leaves !== undefined && <Path d={leaves} {...leafColors} />}
        <Path d={body} stroke={color} fill={card} />
        <Path d={lines} stroke={color} fill="none" />
        {cap !== undefined && <Path d={cap} {...leafColors} />}
      </G>
    </Svg>
  );
}
