import { StyleSheet } from 'react-native';

export const FONT = {
  regular: 'Figtree-Regular',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
};

export const BODY_FONT_SIZE = 17;
export const MIN_FONT_SIZE = 13;
/** Text in a bar that does not scroll scales less, so that the content keeps its room. */
export const MAX_BAR_FONT_SCALE = 1.15;

export const TEXT_STYLES = StyleSheet.create({
  timer: { fontFamily: FONT.bold, fontSize: 56, lineHeight: 64, fontVariant: ['tabular-nums'] },
  hero: { fontFamily: FONT.bold, fontSize: 34, lineHeight: 40 },
  title: { fontFamily: FONT.bold, fontSize: 26, lineHeight: 32 },
  figure: { fontFamily: FONT.bold, fontSize: 22, lineHeight: 28, fontVariant: ['tabular-nums'] },
  heading: { fontFamily: FONT.semiBold, fontSize: 20, lineHeight: 26 },
  strong: { fontFamily: FONT.semiBold, fontSize: BODY_FONT_SIZE, lineHeight: 22 },
  body: { fontFamily: FONT.regular, fontSize: BODY_FONT_SIZE, lineHeight: 24 },
  label: { fontFamily: FONT.semiBold, fontSize: 15, lineHeight: 20 },
  detail: { fontFamily: FONT.regular, fontSize: 15, lineHeight: 20 },
  smallLabel: { fontFamily: FONT.semiBold, fontSize: MIN_FONT_SIZE, lineHeight: 18 },
  small: { fontFamily: FONT.regular, fontSize: MIN_FONT_SIZE, lineHeight: 18 },
});

export type TextVariant = keyof typeof TEXT_STYLES;
