export const SPACE = { none: 0, tiny: 4, small: 8, medium: 12, gutter: 16, large: 24, huge: 32 };
export type Space = keyof typeof SPACE;

export const CORNER = { control: 12, card: 16, sheet: 24, round: 999 };

export const SIZE = {
  outline: 1,
  target: 48,
  mainButton: 56,
  chip: 38,
  badge: 44,
  smallIcon: 16,
  icon: 20,
  largeIcon: 24,
  maxContentWidth: 600,
};

export const OPACITY = { pressed: 0.65, disabled: 0.4 };

export const TRANSITION_MS = 200;
