import type { WellnessTimerType } from '@moonwren/core';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Touchable, Typography } from '@components/ui';
import { getEmphasisColors } from '@theme/emphasis';
import { CORNER, SIZE, SPACE } from '@theme/metrics';
import type { Tone } from '@theme/palette';
import { usePalette } from '@theme/PaletteContext';
import { MAX_BAR_FONT_SCALE } from '@theme/textStyles';
import { WELLNESS_STYLES } from '../presentations';

interface TimerButtonProps {
  type: WellnessTimerType;
  label: string;
  hint?: string;
  /** The count or clock of a running timer. With it, the button is filled. */
  renderValue?(tone: Tone): ReactNode;
  onPress(): unknown;
}

const WINDOW_HEIGHT_FRACTION = 0.22;

/** A target large enough to press without looking. */
export function TimerButton({ type, label, hint, renderValue, onPress }: TimerButtonProps) {
  const minHeight = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  const palette = usePalette();
  const { accent } = WELLNESS_STYLES[type];
  const { tone, backgroundColor } = getEmphasisColors(
    palette,
    accent,
    renderValue ? 'filled' : 'tinted',
  );
  const borderColor = palette.accents[accent].color;
  return (
    <Touchable
      onPress={onPress}
      style={[styles.button, { minHeight, backgroundColor, borderColor }]}>
      {renderValue?.(tone)}
      <Typography
        variant={renderValue ? 'heading' : 'title'}
        tone={tone}
        align="center"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </Typography>
      {hint ? (
        <Typography
          variant="detail"
          tone={tone}
          align="center"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {hint}
        </Typography>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.tiny,
    padding: SPACE.medium,
    borderRadius: CORNER.sheet,
    borderWidth: SIZE.outline,
  },
});
