import { PERCENTILE_LINES, type PercentileLine } from '@moonwren/core';
import { range, uniq } from 'es-toolkit';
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
const MEDIAN_LINE = 50;
const BANDS = [
  [3, 97],
  [15, 85],
] as const;

export function PercentileLines({ area, endAgeDays, getLineValue }: PercentileLinesProps) {
  // Quadratic spacing puts most samples in the first weeks, where the curves bend most.
  const ages = uniq(
    range(SAMPLE_COUNT + 1).map((index) => Math.round(endAgeDays * (index / SAMPLE_COUNT) ** 2)),
  );
  const getEndY = (line: PercentileLine) => area.scaleY(getLineValue(endAgeDays, line));

  /** Moves labels away from the median's until they are a text line apart. */
  function getLabelY(line: PercentileLine): number {
    const lineOffset = PERCENTILE_LINES.indexOf(MEDIAN_LINE) - PERCENTILE_LINES.indexOf(line);
    const nearestY = getEndY(MEDIAN_LINE) + lineOffset * MIN_FONT_SIZE;
    return lineOffset < 0 ? Math.min(getEndY(line), nearestY) : Math.max(getEndY(line), nearestY);
  }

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
      {PERCENTILE_LINES.map((line) => (
        <Fragment key={line}>
          <PlotLine
            area={area}
            accent="growth"
            isReference
            points={ages.map((x) => ({ x, y: getLineValue(x, line) }))}
          />
          <AxisLabel x={area.right + SPACE.small} y={getLabelY(line) + LABEL_BASELINE_OFFSET}>
            {formatPercentileRank(line)}
          </AxisLabel>
        </Fragment>
      ))}
    </>
  );
}
