import { HOURS_PER_DAY, type DayPattern } from '@moonwren/core';
import { clamp, range } from 'es-toolkit';
import { Path } from 'react-native-svg';
import {
  AXIS_LABEL_HEIGHT,
  BottomAxis,
  ChartCanvas,
  getCirclePath,
  getRectanglePath,
} from '@components/charts';
import { usePalette } from '@theme/PaletteContext';
import { PATTERN_TICK_HOURS, PatternMarks } from './PatternMarks';
import { formatHour } from '@i18n/formatTime';

const TRACK_HEIGHT = 24;
const CORNER_RADIUS = 4;
const MIN_SLEEP_WIDTH = 2;
const FEED_WIDTH = 4;
const DIAPER_RADIUS = 3;
/** Diapers sit below the track, since most are changed within minutes of a feed. */
const DIAPER_Y = 30;
const STRIP_HEIGHT = DIAPER_Y + AXIS_LABEL_HEIGHT;

/** One day from midnight to midnight: sleeps as blocks, feeds as bars and diapers as dots. */
export function DayStrip({ pattern, summary }: { pattern: DayPattern; summary: string }) {
  const palette = usePalette();

  function renderStrip(width: number) {
    const scaleX = (hour: number, inset = 0) =>
      clamp((hour / HOURS_PER_DAY) * width, inset, width - inset);
    const getBlockPath = (x: number, blockWidth: number) =>
      getRectanglePath({ x, y: 0, width: blockWidth, height: TRACK_HEIGHT }, CORNER_RADIUS);
    return (
      <>
        <Path d={getBlockPath(0, width)} fill={palette.fill} />
        <PatternMarks
          sleepPaths={pattern.sleeps.map(({ startHour, endHour }) =>
            getBlockPath(scaleX(startHour), Math.max(MIN_SLEEP_WIDTH, scaleX(endHour - startHour))),
          )}
          feedPaths={pattern.feedHours.map((hour) =>
            getBlockPath(scaleX(hour, FEED_WIDTH / 2) - FEED_WIDTH / 2, FEED_WIDTH),
          )}
          diaperPaths={pattern.diaperHours.map((hour) =>
            getCirclePath(scaleX(hour, DIAPER_RADIUS), DIAPER_Y, DIAPER_RADIUS),
          )}
        />
        <BottomAxis
          ticks={range(0, HOURS_PER_DAY, PATTERN_TICK_HOURS).map((hour) => ({
            position: scaleX(hour),
            label: formatHour(hour),
          }))}
          width={width}
          height={STRIP_HEIGHT}
        />
      </>
    );
  }

  return (
    <ChartCanvas summary={summary} height={STRIP_HEIGHT}>
      {renderStrip}
    </ChartCanvas>
  );
}
