import { getSideMs, type SidedTimer, type TimerSide } from '@moonwren/core';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Stopwatch } from '@components/Stopwatch';
import { Glyph, Row, Touchable, Typography } from '@components/ui';
import { formatStopwatch } from '@i18n/formatDuration';
import { CORNER, SIZE, SPACE } from '@theme/metrics';
import type { Accent } from '@theme/palette';
import { usePalette } from '@theme/PaletteContext';
import { getSideAction } from '../describeTimer';

interface SideButtonsProps<Side extends TimerSide> {
  sides: readonly Side[];
  /** Absent before the timer starts. */
  timer: SidedTimer | undefined;
  accent: Accent;
  /** Highlighted until the timer starts. */
  suggestedSide?: Side;
  onPress(side: Side): unknown;
}

/** One large button per side with its time. It starts, switches to, pauses or resumes that side. */
export function SideButtons<Side extends TimerSide>({
  sides,
  timer,
  accent,
  suggestedSide,
  onPress,
}: SideButtonsProps<Side>) {
  const { t } = useTranslation('timers');
  const { accents, card, outline } = usePalette();
  return (
    <Row gap="medium" align="stretch" style={styles.row}>
      {sides.map((side) => {
        const action = getSideAction(timer, side);
        const isSuggested = action === 'start' && side === suggestedSide;
        const isHighlighted = action === 'pause' || isSuggested;
        const tone = isHighlighted ? accent : 'textSoft';
        const colors = isHighlighted
          ? { backgroundColor: accents[accent].tint, borderColor: accents[accent].color }
          : { backgroundColor: card, borderColor: outline };
        const label = t(`side.${side as TimerSide}`);
        return (
          <Touchable
            key={side}
            aria-label={t(`sideAction.${isSuggested ? 'startSuggested' : action}`, { side: label })}
            onPress={() => onPress(side)}
            style={[styles.button, colors]}>
            <Glyph icon={action === 'pause' ? Pause : Play} tone={tone} size={SIZE.largeIcon} />
            <Typography variant="figure" tone={tone}>
              {label}
            </Typography>
            {timer ? (
              <Stopwatch
                variant="label"
                tone={tone}
                getDurationMs={(now) => getSideMs(timer, side, now)}
              />
            ) : (
              <Typography variant="label" tone={tone}>
                {isSuggested ? t('next') : formatStopwatch(0)}
              </Typography>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: SPACE.tiny },
  button: {
    flex: 1,
    alignItems: 'center',
    gap: SPACE.tiny,
    paddingVertical: SPACE.gutter,
    borderRadius: CORNER.card,
    borderWidth: SIZE.outline,
  },
});
