// Draws the map pins and clusters. They are images because custom marker views are unreliable on Android.
import { readFileSync } from 'node:fs';

import { CATEGORY_STYLES, INACTIVE_STYLE } from '../../src/theme/categories.js';
import { PALETTES } from '../../src/theme/colors.js';
import { CLUSTER_STEPS, PIN_SIZE } from '../../src/theme/pins.js';
import { buildCenteredText, loadFont } from './svg.js';

const ICON_PACKAGE_PATH = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const PIN_OUTLINE = 'M16 38.5 L5.75 25.5 A14 14 0 1 1 26.25 25.5 Z';
const { accent, onAccent, onImage } = PALETTES.dark;

const iconFont = loadFont(`${ICON_PACKAGE_PATH}/Fonts/Ionicons.ttf`);
const iconCodePoints = JSON.parse(readFileSync(`node_modules/${ICON_PACKAGE_PATH}/glyphmaps/Ionicons.json`));
const labelFont = loadFont('@expo-google-fonts/geist/600SemiBold/Geist_600SemiBold.ttf');

function buildPin(color, iconName) {
  const text = String.fromCodePoint(iconCodePoints[iconName]);
  const icon = buildCenteredText({ font: iconFont, text, fontSize: 15, x: 16, y: 16, color: onAccent });
  const shape = `<path d="${PIN_OUTLINE}" fill="${color}" stroke="${onImage}" stroke-width="1.5" stroke-linejoin="round"/>`;
  return { ...PIN_SIZE, content: shape + icon };
}

function formatClusterStep(step) {
  if (step < 10) return String(step);
  return step < 1000 ? `${step}+` : `${step / 1000}k+`;
}

function buildCluster(step) {
  const radius = 20 + 2 * Math.floor(Math.log10(step));
  const text = formatClusterStep(step);
  const content = `<circle cx="${radius}" cy="${radius}" r="${radius}" fill="${accent}" fill-opacity="0.45"/>
    <circle cx="${radius}" cy="${radius}" r="${radius - 4}" fill="${onImage}"/>
    ${buildCenteredText({ font: labelFont, text, fontSize: 13, x: radius, y: radius, color: onAccent })}`;
  return { width: radius * 2, height: radius * 2, content };
}

/** Returns `[name, image]` pairs. */
export function buildPinImages() {
  return [
    ...Object.entries(CATEGORY_STYLES).flatMap(([category, { color, icon }]) => [
      [category, buildPin(color, icon)],
      [`${category}_visited`, buildPin(color, 'checkmark-sharp')],
      [`${category}_inactive`, buildPin(INACTIVE_STYLE.color, icon)],
    ]),
    ['new_marker', buildPin(accent, 'add-sharp')],
    ...CLUSTER_STEPS.map((step) => [`cluster_${step}`, buildCluster(step)]),
  ];
}
