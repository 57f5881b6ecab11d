import { COLOR_SCHEMES, FIXED_COLORS, SOLID_COLORS } from './colors';

const MIN_CONTRAST_RATIO = 4.5;
const TONES = Object.keys(SOLID_COLORS);
const PAGE_FILLS = ['background', 'surface', 'header'];

/** Each text colour, and the fills that it is drawn on. */
const FILLS_BY_TEXT_COLOR = {
  text: [...PAGE_FILLS, 'neutralFill', 'infoFill'],
  secondaryText: [...PAGE_FILLS, 'neutralFill', 'primaryTint'],
  primaryText: [...PAGE_FILLS, 'neutralFill', 'primaryTint', 'infoFill'],
  placeholderText: ['surface'],
  onSolid: ['primary'],
  ...Object.fromEntries(
    TONES.map((tone) => [tone, [...new Set([...PAGE_FILLS, 'neutralFill', `${tone}Fill`])]]),
  ),
};

const THEMED_PAIRS = Object.entries(FILLS_BY_TEXT_COLOR).flatMap(([text, fills]) =>
  fills.map((fill) => [text, fill]),
);

const FIXED_PAIRS = [
  ['white', 'brand'],
  ['white', 'brandDark'],
  ['white', 'viewerBackground'],
  ['white', 'toast'],
  ['viewerAccent', 'toast'],
];

/** As defined by WCAG 2, for `#RRGGBB`. */
function getRelativeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('measures black on white as 21:1', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(Object.entries(COLOR_SCHEMES))('the %s theme', (_scheme, colors) => {
  it.each(THEMED_PAIRS)('gives %s on %s a contrast of at least 4.5:1', (text, fill) => {
    expect(getContrastRatio(colors[text], colors[fill])).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  it.each(TONES)('gives onSolid on solid %s a contrast of at least 4.5:1', (tone) => {
    expect(getContrastRatio(colors.onSolid, SOLID_COLORS[tone])).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});

it.each(FIXED_PAIRS)('gives the fixed %s on %s a contrast of at least 4.5:1', (text, fill) => {
  expect(getContrastRatio(FIXED_COLORS[text], FIXED_COLORS[fill])).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});
