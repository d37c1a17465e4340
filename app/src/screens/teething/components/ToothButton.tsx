import type { Tooth } from '@moonwren/core';
import { StyleSheet } from 'react-native';
import { Touchable, Typography } from '@components/ui';
import { getEmphasisColors } from '@theme/emphasis';
import { CORNER } from '@theme/metrics';
import { usePalette } from '@theme/PaletteContext';
import { getToothPosition, TOOTH_TARGET } from '../archGeometry';
import { ToothShape, type ToothState } from './ToothShape';

const ORDINAL_MAX_FONT_SCALE = 1.3;

interface ToothButtonProps {
  tooth: Tooth;
  state: ToothState;
  ordinal?: number;
  /** Points per chart unit. */
  scale: number;
  label: string;
  disabled?: boolean;
  onPress(): void;
}

/** The target rotates with the tooth, so that neighbors along the arch barely overlap. */
export function ToothButton({ tooth, state, ordinal, scale, label, ...props }: ToothButtonProps) {
  const { tone } = getEmphasisColors(usePalette(), 'health', 'filled');
  const { x, y, angle } = getToothPosition(tooth);
  const width = TOOTH_TARGET.width * scale;
  const height = TOOTH_TARGET.height * scale;
  const frame = { width, height, left: x * scale - width / 2, top: y * scale - height / 2 };
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[styles.button, frame, { transform: [{ rotate: `${angle}deg` }] }]}>
      <ToothShape kind={tooth.kind} state={state} size={width} />
      {ordinal !== undefined && (
        <Typography
          variant="label"
          tone={tone}
          maxFontSizeMultiplier={ORDINAL_MAX_FONT_SCALE}
          style={[styles.ordinal, { transform: [{ rotate: `${-angle}deg` }] }]}>
          {ordinal}
        </Typography>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.control,
  },
  ordinal: { position: 'absolute' },
});
