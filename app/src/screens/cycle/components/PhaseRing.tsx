import { CYCLE_PHASES, getCyclePhase, type CyclePrediction } from '@moonwren/core';
import { arc, pointRadial } from 'd3-shape';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { RING_STROKE_WIDTH } from '@components/ui/Progress';
import { usePalette } from '@theme/PaletteContext';

const MARKER_RADIUS = 8;
const MARKER_STROKE_WIDTH = 4;
const PHASE_GAP_RADIANS = 0.04;
const OTHER_PHASE_OPACITY = 0.4;

interface PhaseRingProps {
  prediction: CyclePrediction;
  size: number;
  children: ReactNode;
}

/** A decorative ring of the four phases with a marker on today. `children` state the same as text. */
export function PhaseRing({ prediction, size, children }: PhaseRingProps) {
  const { accents, card } = usePalette();
  const dayCount = Math.max(prediction.cycleLength, prediction.periodLength);
  const radiansPerDay = (2 * Math.PI) / dayCount;
  const dayPhases = range(1, dayCount + 1).map((cycleDay) => getCyclePhase(cycleDay, prediction));
  const radius = size / 2 - MARKER_RADIUS - MARKER_STROKE_WIDTH / 2;
  const getArcPath = arc().cornerRadius(RING_STROKE_WIDTH / 2);
  // The marker of a late period stays on the last day.
  const markerAngle = (Math.min(prediction.cycleDay, dayCount) - 0.5) * radiansPerDay;
  const [markerX, markerY] = pointRadial(markerAngle, radius);
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg
        aria-hidden
        width={size}
        height={size}
        viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}
        style={StyleSheet.absoluteFill}>
        {CYCLE_PHASES.filter((phase) => dayPhases.includes(phase)).map((phase) => (
          <Path
            key={phase}
            d={
              getArcPath({
                innerRadius: radius - RING_STROKE_WIDTH / 2,
                outerRadius: radius + RING_STROKE_WIDTH / 2,
                startAngle: dayPhases.indexOf(phase) * radiansPerDay,
                endAngle: (dayPhases.lastIndexOf(phase) + 1) * radiansPerDay,
                padAngle: PHASE_GAP_RADIANS,
              }) ?? ''
            }
            fill={accents[phase].color}
            fillOpacity={phase === prediction.phase ? 1 : OTHER_PHASE_OPACITY}
          />
        ))}
        <Circle
          cx={markerX}
          cy={markerY}
          r={MARKER_RADIUS}
          fill={card}
          stroke={accents[prediction.phase].color}
          strokeWidth={MARKER_STROKE_WIDTH}
        />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: 'center', justifyContent: 'center' } });
