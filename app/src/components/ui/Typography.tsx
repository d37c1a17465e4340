import { useContext } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { MaxFontScaleContext } from '@theme/MaxFontScaleContext';
import { getToneColor, type Tone } from '@theme/palette';
import { usePalette } from '@theme/PaletteContext';
import { TEXT_STYLES, type TextVariant } from '@theme/textStyles';
import { LiveText } from './LiveText';

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: TextStyle['textAlign'];
}

/** Large styles scale less, as the systems' own do, so that they fit at 200% text size. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  timer: 1,
  hero: 1.3,
  title: 1.4,
  figure: 1.6,
  heading: 1.7,
};

export function Typography({
  variant = 'body',
  tone = 'text',
  align,
  style,
  ...props
}: TypographyProps) {
  const color = getToneColor(usePalette(), tone);
  const maxFontScale = useContext(MaxFontScaleContext);
  const TextComponent = props['aria-live'] || props.role === 'alert' ? LiveText : Text;
  return (
    <TextComponent
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALES[variant] ?? Infinity, maxFontScale)}
      {...props}
      style={[styles.text, TEXT_STYLES[variant], { color, textAlign: align }, style]}
    />
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
