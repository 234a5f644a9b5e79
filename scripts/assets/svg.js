// SVG helpers for the asset export. Text becomes outlines, so the result does not depend on system fonts.
import opentype from 'opentype.js';
import sharp from 'sharp';

const BASE_DENSITY = 72;

export function loadFont(packagePath) {
  return opentype.loadSync(`node_modules/${packagePath}`);
}

export function buildCenteredText({ font, text, fontSize, x, y, color }) {
  const path = font.getPath(text, 0, 0, fontSize);
  const { x1, y1, x2, y2 } = path.getBoundingBox();
  const translation = `${x - (x1 + x2) / 2} ${y - (y1 + y2) / 2}`;
  return `<path d="${path.toPathData(2)}" fill="${color}" transform="translate(${translation})"/>`;
}

export function renderSvg({ width, height, content }, scale = 1) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`;
  return sharp(Buffer.from(svg), { density: BASE_DENSITY * scale });
}
