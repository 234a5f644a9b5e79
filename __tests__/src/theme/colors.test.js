import Color from 'color';

import { CATEGORY_STYLES } from '../../../src/theme/categories.js';
import { PALETTES } from '../../../src/theme/colors.js';

const WCAG_AA_RATIO = 4.5;
const TEXT_TOKENS = [
  'textPrimary',
  'textSecondary',
  'textMuted',
  'accentText',
  'headlineEmphasis',
  'success',
  'warning',
  'error',
];

/** Paints `layers` over each other, the first on top. */
function flattenLayers(layers) {
  return layers
    .map((layer) => Color(layer))
    .reduceRight((below, above) => below.mix(above.alpha(1), above.alpha()));
}

function getContrast(textColor, ...backgroundLayers) {
  return flattenLayers([textColor, ...backgroundLayers]).contrast(flattenLayers(backgroundLayers));
}

describe.each(Object.entries(PALETTES))('the %s theme', (_name, colors) => {
  test.each([
    ...TEXT_TOKENS.flatMap((token) => [
      [token, 'background'],
      [token, 'surface'],
      [token, 'accentSurface'],
    ]),
    ['onAccent', 'accent'],
    ['background', 'textPrimary'],
    ['textPrimary', 'highlight'],
  ])('%s on %s meets WCAG AA', (textToken, backgroundToken) => {
    expect(getContrast(colors[textToken], colors[backgroundToken], colors.background)).toBeGreaterThanOrEqual(
      WCAG_AA_RATIO,
    );
  });

  test('text on an image overlay meets WCAG AA over a white photo', () => {
    expect(getContrast(colors.onImage, colors.imageOverlay, 'white')).toBeGreaterThanOrEqual(WCAG_AA_RATIO);
  });
});

test.each(Object.entries(CATEGORY_STYLES))(
  'text on the middle of the %s gradient meets WCAG AA',
  (_category, { gradient }) => {
    expect(getContrast(PALETTES.dark.onImage, gradient[1])).toBeGreaterThanOrEqual(WCAG_AA_RATIO);
  },
);
