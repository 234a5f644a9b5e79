// Composes the app icons and the splash image from assets/brand/mark.svg.
import { readFileSync } from 'node:fs';

import { PALETTES } from '../../src/theme/colors.js';
import { buildContours, getContourSeed } from '../../src/theme/contours.js';

const ICON_SIZE = 1024;
const NOTIFICATION_ICON_SIZE = 96;
// Android masks an adaptive icon to a circle of 66/108 of its size.
const ADAPTIVE_MARK_FRACTION = 0.5;
const { accent, background, onImage } = PALETTES.dark;

function buildBackground() {
  const rings = buildContours(getContourSeed('wayside'), 12).map(
    ({ path, opacity }) => `<path d="${path}" stroke-opacity="${opacity / 2}"/>`,
  );
  return `<rect width="100" height="100" fill="${background}"/>
    <g fill="none" stroke="${onImage}" stroke-width="0.5">${rings.join('')}</g>`;
}

function buildMark(color, sizeFraction) {
  const offset = 50 * (1 - sizeFraction);
  const mark = readFileSync('assets/brand/mark.svg', 'utf8');
  const size = 100 * sizeFraction;
  return `<svg x="${offset}" y="${offset}" width="${size}" height="${size}" color="${color}">${mark}</svg>`;
}

function buildImage(size, content) {
  return { width: size, height: size, content: `<g transform="scale(${size / 100})">${content}</g>` };
}

/** Returns `[name, image]` pairs. */
export function buildBrandImages() {
  return [
    ['icon', buildImage(ICON_SIZE, buildBackground() + buildMark(accent, 0.68))],
    ['adaptive-foreground', buildImage(ICON_SIZE, buildMark(accent, ADAPTIVE_MARK_FRACTION))],
    ['adaptive-background', buildImage(ICON_SIZE, buildBackground())],
    ['splash', buildImage(ICON_SIZE, buildMark(accent, 0.9))],
    ['notification', buildImage(NOTIFICATION_ICON_SIZE, buildMark('#FFFFFF', 0.9))],
  ];
}
