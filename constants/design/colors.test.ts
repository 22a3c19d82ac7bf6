import { DARK_COLORS, LIGHT_COLORS, type ColorName, type Tone } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const TONES: Tone[] = ['primary', 'success', 'manual', 'warning', 'danger', 'neutral'];
const SURFACES: ColorName[] = ['background', 'card', 'raised', 'inset'];

const TEXT_AND_FILL_PAIRS: [ColorName, ColorName][] = [
  ['onHeader', 'header'],
  ['onHeaderSecondary', 'header'],
  ...SURFACES.flatMap((surface) =>
    (['text', 'textSecondary', ...TONES] as const).map((text): [ColorName, ColorName] => [
      text,
      surface,
    ]),
  ),
  ...TONES.flatMap((tone): [ColorName, ColorName][] => [
    [tone, `${tone}Soft`],
    ['textSecondary', `${tone}Soft`],
    ['onTone', tone],
  ]),
];

/** WCAG 2 relative luminance of "#RRGGBB". */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrast(color: string, otherColor: string): number {
  const ratio = (getLuminance(color) + 0.05) / (getLuminance(otherColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

it.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('gives every text colour of the %s scheme a contrast of 4.5 on its fills', (_name, colors) => {
  const weakPairs = TEXT_AND_FILL_PAIRS.filter(
    ([text, fill]) => getContrast(colors[text], colors[fill]) < MIN_TEXT_CONTRAST,
  );
  expect(weakPairs).toEqual([]);
});
