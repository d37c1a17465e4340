import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { getToneColor, type Tone } from '@theme/palette';
import { usePalette } from '@theme/PaletteContext';
import { TEXT_STYLES, type TextVariant } from '@theme/textStyles';
import { LiveText } from './LiveText';

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: TextStyle['textAlign'];
}

const DEFAULT_MAX_FONT_SCALE = 2;
/** Large styles scale less, as the systems' own do, so that they fit at 200% text size. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  timer: 1,
  hero: 1.3,
  title: 1.4,
  figure: 1.6,
};

export function Typography({
  variant = 'body',
  tone = 'text',
  align,
  style,
  ...props
}: TypographyProps) {
  const color = getToneColor(usePalette(), tone);
  const TextComponent = props['aria-live'] || props.role === 'alert' ? LiveText : Text;
  return (
    <TextComponent
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      {...props}
      style={[styles.text, TEXT_STYLES[variant], { color, textAlign: align }, style]}
    />
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
