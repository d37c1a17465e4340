import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, SIZE } from '@theme/metrics';
import { getToneColor, type Accent, type Tone } from '@theme/palette';
import { usePalette } from '@theme/PaletteContext';

interface GlyphProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

/** A decorative Lucide icon in a palette color. */
export const Glyph = memo(function GlyphView({
  icon: Icon,
  tone = 'text',
  size = SIZE.icon,
}: GlyphProps) {
  return (
    <Icon aria-hidden color={getToneColor(usePalette(), tone)} size={size} style={styles.glyph} />
  );
});

/** An icon on a tinted circle. */
export function GlyphBadge({
  icon,
  accent,
  size = SIZE.badge,
}: {
  icon: LucideIcon;
  accent: Accent;
  size?: number;
}) {
  const backgroundColor = usePalette().accents[accent].tint;
  return (
    <View style={[styles.badge, { backgroundColor, width: size, height: size }]}>
      <Glyph icon={icon} tone={accent} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  glyph: { flexShrink: 0 },
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER.round },
});
