import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { CORNER, SIZE } from '@theme/metrics';
import type { Accent } from '@theme/palette';
import { usePalette } from '@theme/PaletteContext';
import { Glyph } from './Glyph';
import { Touchable, type TouchableProps } from './Touchable';

interface GlyphButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  /** Adds a tinted background. */
  accent?: Accent;
}

export function GlyphButton({ icon, label, accent, style, ...props }: GlyphButtonProps) {
  const { accents } = usePalette();
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.button, accent && { backgroundColor: accents[accent].tint }, style]}>
      <Glyph icon={icon} tone={accent} size={SIZE.largeIcon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.target,
    height: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.control,
  },
});
