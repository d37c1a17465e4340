import { noop } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { getEmphasisColors, type Emphasis } from '@theme/emphasis';
import { CORNER, SIZE, SPACE } from '@theme/metrics';
import { getToneColor, type Accent } from '@theme/palette';
import { usePalette } from '@theme/PaletteContext';
import { useHasLargeText } from '@theme/WindowWidthContext';
import { Glyph } from './Glyph';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';

interface ActionButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  accent?: Accent;
  /** Default: `filled` for a main button, otherwise `tinted`. */
  emphasis?: Emphasis;
  /** The taller size for a screen's footer. */
  main?: boolean;
  /** Shares its row's width with its siblings. */
  fill?: boolean;
  isBusy?: boolean;
}

export function ActionButton({
  label,
  icon,
  accent = 'brand',
  main,
  emphasis = main ? 'filled' : 'tinted',
  fill,
  isBusy,
  style,
  ...props
}: ActionButtonProps) {
  const palette = usePalette();
  const fillStyle = useHasLargeText() ? styles.largeTextFill : styles.fill;
  const { tone, ...colors } = getEmphasisColors(palette, accent, emphasis);
  return (
    <Touchable
      aria-busy={isBusy}
      {...props}
      onPress={isBusy ? noop : props.onPress}
      style={[styles.button, main && styles.main, fill && fillStyle, colors, style]}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={getToneColor(palette, tone)} />
      ) : (
        icon && <Glyph icon={icon} tone={tone} />
      )}
      <Typography variant={main ? 'strong' : 'label'} tone={tone} align="center">
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.small,
    minHeight: SIZE.target,
    minWidth: SIZE.target,
    maxWidth: '100%',
    paddingHorizontal: SPACE.medium,
    paddingVertical: SPACE.tiny,
    borderRadius: CORNER.control,
    borderWidth: SIZE.outline,
  },
  main: { minHeight: SIZE.mainButton },
  fill: { flex: 1, paddingHorizontal: SPACE.tiny },
  largeTextFill: { flexGrow: 1, paddingHorizontal: SPACE.small },
});
