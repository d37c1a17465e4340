import { groupDosesByMedicine, type Dose } from '@moonwren/core';
import { upperFirst } from 'es-toolkit';
import { Path } from 'react-native-svg';
import type { PlotArea } from '@components/charts';
import { formatIngredients } from '@screens/medications/formatMedicine';
import { SPACE } from '@theme/metrics';
import type { Accent } from '@theme/palette';
import { usePalette } from '@theme/PaletteContext';

interface DoseLane {
  label: string;
  accent: Accent;
  doses: readonly Dose[];
}

export const DOSE_LANE_HEIGHT = 18;

const LANE_ACCENTS = ['warning', 'diaper', 'ovulatory', 'pump', 'growth'] as const;
const MARKER_STROKE_WIDTH = 1.5;

export function groupDoseLanes(doses: readonly Dose[]): DoseLane[] {
  return groupDosesByMedicine(doses).map((group, index) => ({
    label: upperFirst(formatIngredients(group.medicine)),
    accent: LANE_ACCENTS[index] ?? 'health',
    doses: group.doses,
  }));
}

/** A diagonal capsule centered on `x`, `y`. */
function getCapsulePath(x: number, y: number): string {
  return `M${x - 5.5} ${y + 0.5}l6-6a3.5 3.5 0 0 1 5 5l-6 6a3.5 3.5 0 0 1-5-5zm3-3l5 5`;
}

/** One row of capsules per medicine, below the plotting area. */
export function DoseMarkers({ area, lanes }: { area: PlotArea; lanes: readonly DoseLane[] }) {
  const { accents } = usePalette();
  return lanes.map(({ label, accent, doses }, index) => {
    const y = area.bottom + SPACE.small + (index + 0.5) * DOSE_LANE_HEIGHT;
    return (
      <Path
        key={label}
        d={doses.map(({ start }) => getCapsulePath(area.scaleX(Date.parse(start)), y)).join('')}
        fill={accents[accent].tint}
        stroke={accents[accent].color}
        strokeWidth={MARKER_STROKE_WIDTH}
      />
    );
  });
}
