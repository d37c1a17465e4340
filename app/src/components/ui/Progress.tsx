import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { CORNER, SPACE } from '@theme/metrics';
import type { Accent } from '@theme/palette';
import { usePalette } from '@theme/PaletteContext';

interface ProgressProps {
  /** Clamped to 0–1. */
  fraction: number;
  accent?: Accent;
}

export const RING_STROKE_WIDTH = 13;
const NIGHT_RING_OPACITY = 0.8;

function clampFraction(fraction: number): number {
  return Math.min(1, Math.max(0, fraction));
}

export function ProgressMeter({
  fraction,
  accent = 'brand',
  label,
}: ProgressProps & { label: string }) {
  const palette = usePalette();
  const percent = Math.round(clampFraction(fraction) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: palette.fill }]}>
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: palette.accents[accent].color },
        ]}
      />
    </View>
  );
}

/** A decorative ring around `children`, which state the same figure as text. */
export function RingMeter({
  fraction,
  accent = 'brand',
  size,
  children,
}: ProgressProps & { size: number; children: ReactNode }) {
  const palette = usePalette();
  const center = size / 2;
  const radius = center - RING_STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeWidth: RING_STROKE_WIDTH,
  };
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={palette.fill} />
        {fraction > 0 && (
          <Circle
            {...circle}
            stroke={palette.accents[accent].color}
            strokeOpacity={palette.isNight ? NIGHT_RING_OPACITY : 1}
            strokeLinecap="round"
            strokeDasharray={`${circumference * clampFraction(fraction)} ${circumference}`}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: SPACE.small, borderRadius: CORNER.round },
  ring: { alignItems: 'center', justifyContent: 'center' },
});
