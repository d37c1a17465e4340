const DAY_COLORS = {
  background: '#FBF7F2',
  card: '#FFFFFF',
  fill: '#F3EDE5',
  outline: '#E9E1D7',
  text: '#26212E',
  textSoft: '#5B5566',
  textMuted: '#6B6576',
  onAccent: '#FFFFFF',
  accents: {
    brand: { color: '#33507E', tint: '#E2E9F4' },
    feed: { color: '#A3461A', tint: '#FCEBDF' },
    sleep: { color: '#4F4BA8', tint: '#EAE9FA' },
    diaper: { color: '#1B6F66', tint: '#DDF2EE' },
    growth: { color: '#44701F', tint: '#E8F2DC' },
    pump: { color: '#A23A6B', tint: '#FBE6EF' },
    health: { color: '#1F649B', tint: '#E1EFFA' },
    menstrual: { color: '#BE2547', tint: '#FDE9ED' },
    follicular: { color: '#1A7086', tint: '#E2F3F7' },
    ovulatory: { color: '#7447AE', tint: '#F1E9FA' },
    luteal: { color: '#8A5B0C', tint: '#FBF1DC' },
    warning: { color: '#8A5B0C', tint: '#FBF1DC' },
    danger: { color: '#B92626', tint: '#FBE9E9' },
  },
  scrim: 'rgba(38, 33, 46, 0.45)',
};

export type Palette = typeof DAY_COLORS & { isNight: boolean };
export type Accent = keyof Palette['accents'];
export type Tone = Accent | 'text' | 'textSoft' | 'textMuted' | 'onAccent';

export const DAY_PALETTE: Palette = { ...DAY_COLORS, isNight: false };

export const NIGHT_PALETTE: Palette = {
  isNight: true,
  background: '#0E0B0A',
  card: '#1A1513',
  fill: '#241D1A',
  outline: '#2E2622',
  text: '#D2BDA8',
  textSoft: '#AD9884',
  textMuted: '#9A8775',
  onAccent: '#0E0B0A',
  accents: {
    brand: { color: '#CF9A66', tint: '#33251A' },
    feed: { color: '#CE8F68', tint: '#2E1F16' },
    sleep: { color: '#A599C4', tint: '#221E2B' },
    diaper: { color: '#7FAE9F', tint: '#182421' },
    growth: { color: '#9BAE78', tint: '#1F2416' },
    pump: { color: '#C88BA0', tint: '#2C1C22' },
    health: { color: '#8BA6B8', tint: '#1A2228' },
    menstrual: { color: '#D4838F', tint: '#2F1B1E' },
    follicular: { color: '#7FAAB3', tint: '#172427' },
    ovulatory: { color: '#AF94C6', tint: '#251D2C' },
    luteal: { color: '#C4A163', tint: '#2B2314' },
    warning: { color: '#C4A163', tint: '#2B2314' },
    danger: { color: '#DB8479', tint: '#331B18' },
  },
  scrim: 'rgba(0, 0, 0, 0.7)',
};

function isAccent(tone: Tone): tone is Accent {
  return tone in DAY_COLORS.accents;
}

export function getToneColor(palette: Palette, tone: Tone): string {
  return isAccent(tone) ? palette.accents[tone].color : palette[tone];
}
