// Draws the category pictures that lists show for markers with no photo.
import { CATEGORY_STYLES, INACTIVE_STYLE } from '../../src/theme/categories.js';
import { PALETTES } from '../../src/theme/colors.js';
import { buildContours, getContourSeed, THUMBNAIL_VARIANT_COUNT } from '../../src/theme/contours.js';

const RING_COUNT = 11;

function buildThumbnail(gradient, seed) {
  const stops = gradient.map((color, index) => `<stop offset="${index / 2}" stop-color="${color}"/>`);
  const rings = buildContours(seed, RING_COUNT).map(
    ({ path, opacity }) => `<path d="${path}" stroke-opacity="${opacity}"/>`,
  );
  const content = `<linearGradient id="fill" x1="0" y1="1" x2="1" y2="0">${stops.join('')}</linearGradient>
    <rect width="100" height="100" fill="url(#fill)"/>
    <g fill="none" stroke="${PALETTES.dark.onImage}" stroke-width="1.2">${rings.join('')}</g>`;
  return { width: 100, height: 100, content };
}

/** Returns `[name, image]` pairs. */
export function buildThumbnailImages() {
  return Object.entries({ ...CATEGORY_STYLES, inactive: INACTIVE_STYLE }).flatMap(
    ([styleName, { gradient }]) =>
      Array.from({ length: THUMBNAIL_VARIANT_COUNT }, (_, index) => [
        `${styleName}_${index}`,
        buildThumbnail(gradient, getContourSeed(`${index}${styleName}`)),
      ]),
  );
}
