import { Path } from 'react-native-svg';
import { usePalette } from '@theme/PaletteContext';

/** The interval between the labels of a 24-hour axis. */
export const PATTERN_TICK_HOURS = 6;

const SLEEP_OPACITY = { day: 0.7, night: 0.55 };

type PatternMarksProps = Record<'sleepPaths' | 'feedPaths' | 'diaperPaths', readonly string[]>;

/** Draws each kind of mark as one path, in the colors that every 24-hour chart shares. */
export function PatternMarks({ sleepPaths, feedPaths, diaperPaths }: PatternMarksProps) {
  const { accents, isNight } = usePalette();
  return (
    <>
      <Path
        d={sleepPaths.join('')}
        fill={accents.sleep.color}
        fillOpacity={isNight ? SLEEP_OPACITY.night : SLEEP_OPACITY.day}
      />
      <Path d={feedPaths.join('')} fill={accents.feed.color} />
      <Path d={diaperPaths.join('')} fill={accents.diaper.color} />
    </>
  );
}
