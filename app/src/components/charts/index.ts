export { BottomAxis, ValueAxis } from './Axes';
export {
  AXIS_LABEL_HEIGHT,
  AxisLabel,
  ChartCanvas,
  estimateLabelWidth,
  LABEL_BASELINE_OFFSET,
} from './ChartCanvas';
export { ChartLegend, type SeriesStyle } from './ChartLegend';
export { ColumnChart, type ChartColumn } from './ColumnChart';
export { getCirclePath, getRectanglePath } from './paths';
export { Plot, type PlotArea } from './Plot';
export { PlotBand, PlotLine, PlotThreshold, type BandPoint, type PlotPoint } from './PlotMarks';
