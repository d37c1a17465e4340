import { PERCENTILE_LINES, type PercentileLine } from '@moonwren/core';
import { mean, range, uniq } from 'es-toolkit';
import { Fragment } from 'react';
import {
  AxisLabel,
  LABEL_BASELINE_OFFSET,
  PlotBand,
  PlotLine,
  type PlotArea,
} from '@components/charts';
import { SPACE } from '@theme/metrics';
import { MIN_FONT_SIZE } from '@theme/textStyles';
import { formatPercentileRank } from '../formatGrowth';

interface PercentileLinesProps {
  area: PlotArea;
  endAgeDays: number;
  /** Returns the value on `line`, in the unit of the axis. */
  getLineValue(ageDays: number, line: PercentileLine): number;
}

const SAMPLE_COUNT = 40;
const BANDS = [
  [3, 97],
  [15, 85],
] as const;

export function PercentileLines({ area, endAgeDays, getLineValue }: PercentileLinesProps) {
  // Quadratic spacing puts most samples in the first weeks, where the curves bend most.
  const ages = uniq(
    range(SAMPLE_COUNT + 1).map((index) => Math.round(endAgeDays * (index / SAMPLE_COUNT) ** 2)),
  );
  // The lines are almost evenly spaced, so the labels are too, and at least a text line apart.
  const endPositions = PERCENTILE_LINES.map((line) => area.scaleY(getLineValue(endAgeDays, line)));
  const gapCount = PERCENTILE_LINES.length - 1;
  const labelGap = Math.max(
    MIN_FONT_SIZE,
    (Math.max(...endPositions) - Math.min(...endPositions)) / gapCount,
  );
  const getLabelY = (lineIndex: number) =>
    mean(endPositions) + (gapCount / 2 - lineIndex) * labelGap + LABEL_BASELINE_OFFSET;

  return (
    <>
      {BANDS.map(([low, high]) => (
        <PlotBand
          key={low}
          area={area}
          accent="growth"
          points={ages.map((x) => ({ x, low: getLineValue(x, low), high: getLineValue(x, high) }))}
        />
      ))}
      {PERCENTILE_LINES.map((line, lineIndex) => (
        <Fragment key={line}>
          <PlotLine
            area={area}
            accent="growth"
            isReference
            points={ages.map((x) => ({ x, y: getLineValue(x, line) }))}
          />
          <AxisLabel x={area.right + SPACE.small} y={getLabelY(lineIndex)}>
            {formatPercentileRank(line)}
          </AxisLabel>
        </Fragment>
      ))}
    </>
  );
}
