import { PALETTES } from '../../src/theme/palettes';

const TEXT = 4.5;
const OUTLINE = 3;

function luminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const levels = colors.map((color) => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const pairsUnder = (least, inks, grounds) =>
  inks.flatMap((ink) =>
    grounds.filter((ground) => !(contrast(ink, ground) >= least)).map((ground) => `${ink} on ${ground}`),
  );

test('the formula gives the ratios that WCAG publishes', () => {
  expect(contrast('#000000', '#ffffff')).toBeCloseTo(21);
  expect(pairsUnder(TEXT, ['#767676', '#777777'], ['#ffffff'])).toEqual(['#777777 on #ffffff']);
});

describe.each(Object.entries(PALETTES))('the %s palette', (name, palette) => {
  const least = name === 'highContrast' ? 7 : TEXT;
  const tones = Object.values(palette.tones);
  const grounds = [palette.page, palette.card, ...tones.map((tone) => tone.fill)];

  test('every ink reads on every ground', () => {
    const inks = [palette.ink, palette.softInk, palette.accent, ...tones.map((tone) => tone.ink)];
    expect(pairsUnder(least, inks, grounds)).toEqual([]);
    expect(pairsUnder(least, [palette.onAccent], [palette.accent])).toEqual([]);
  });

  test('input borders and brass stand out from every ground', () => {
    expect(pairsUnder(OUTLINE, [palette.controlLine, palette.brass], grounds)).toEqual([]);
  });
});
