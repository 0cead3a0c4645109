import Color from 'color';
import { PALETTES } from './palettes';

const TEXT_CONTRAST = 4.5;
const GRAPHIC_CONTRAST = 3;
const WAVE_COUNT = 3;

function combineColors(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background]));
}

/** Returns a card's darkest background and its lightest, where all waves overlap the gradient's end. */
function listCardBackgrounds({ gradient, accent, waveOpacity }) {
  const waveCoverage = 1 - (1 - waveOpacity) ** WAVE_COUNT;
  return [gradient[0], Color(gradient[1]).mix(Color(accent), waveCoverage).hex()];
}

function listTextPairs(palette) {
  const tones = Object.values(palette.tones);
  const surfaces = [palette.background, palette.surface, palette.surfaceVariant];
  return [
    ...combineColors([palette.text, palette.textSecondary, palette.primary, palette.error], surfaces),
    ...combineColors(
      tones.map(({ text }) => text),
      surfaces,
    ),
    ...combineColors(
      [palette.text, palette.textSecondary],
      tones.map(({ container }) => container),
    ),
    ...tones.map(({ text, container }) => [text, container]),
    [palette.onPrimary, palette.primary],
    ...Object.values(palette.zoneCards).flatMap((card) => [
      ...combineColors([card.text], listCardBackgrounds(card)),
      [card.onAccent, card.accent],
      [card.onButton, card.button],
    ]),
  ];
}

function listGraphicPairs(palette) {
  return [
    ...combineColors([palette.outline], [palette.background, palette.surface]),
    ...Object.values(palette.tones).map(({ fill }) => [palette.text, fill]),
  ];
}

function listPairsBelow(pairs, minContrast) {
  return pairs.filter(
    ([foreground, background]) => Color(foreground).contrast(Color(background)) < minContrast,
  );
}

describe.each(Object.entries(PALETTES))('the %s palette', (_name, palette) => {
  test('text has a contrast of 4.5 on every background', () => {
    expect(listPairsBelow(listTextPairs(palette), TEXT_CONTRAST)).toEqual([]);
  });

  test('outlines and icons have a contrast of 3', () => {
    expect(listPairsBelow(listGraphicPairs(palette), GRAPHIC_CONTRAST)).toEqual([]);
  });
});
