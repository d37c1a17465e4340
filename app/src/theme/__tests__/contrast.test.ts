import { getEmphasisColors } from '../emphasis';
import { DAY_PALETTE, getToneColor, NIGHT_PALETTE } from '../palette';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['day', DAY_PALETTE],
  ['night', NIGHT_PALETTE],
])('all %s text has a contrast of 4.5 or more', (_name, palette) => {
  const accents = Object.keys(palette.accents);
  const textPairs = ['text', 'textSoft', 'textMuted', ...accents].flatMap((tone) =>
    [palette.background, palette.card, palette.fill].map((surface) => [
      getToneColor(palette, tone),
      surface,
    ]),
  );
  const controlPairs = accents.flatMap((accent) =>
    ['filled', 'tinted', 'neutral'].map((emphasis) => {
      const { tone, backgroundColor } = getEmphasisColors(palette, accent, emphasis);
      return [getToneColor(palette, tone), backgroundColor];
    }),
  );
  expect([...textPairs, ...controlPairs].filter((pair) => getContrast(pair) < 4.5)).toEqual([]);
});
