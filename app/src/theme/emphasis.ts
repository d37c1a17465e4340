import type { Accent, Palette, Tone } from './palette';

export type Emphasis = 'filled' | 'tinted' | 'neutral' | 'plain';

interface EmphasisColors {
  backgroundColor: string;
  borderColor: string;
  tone: Tone;
}

/** At night a filled control is an outlined tint, so that no large area is bright. */
export function getEmphasisColors(
  palette: Palette,
  accent: Accent,
  emphasis: Emphasis,
): EmphasisColors {
  const { color, tint } = palette.accents[accent];
  const colorsByEmphasis: Record<Emphasis, EmphasisColors> = {
    filled: palette.isNight
      ? { backgroundColor: tint, borderColor: color, tone: accent }
      : { backgroundColor: color, borderColor: color, tone: 'onAccent' },
    tinted: { backgroundColor: tint, borderColor: tint, tone: accent },
    neutral: { backgroundColor: palette.fill, borderColor: palette.fill, tone: 'textSoft' },
    plain: { backgroundColor: 'transparent', borderColor: 'transparent', tone: accent },
  };
  return colorsByEmphasis[emphasis];
}
