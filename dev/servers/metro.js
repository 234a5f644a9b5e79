// Starts Metro for the browser preview and for the phone entry point.
import { copyFile, mkdir, writeFile } from 'node:fs/promises';

import sharp from 'sharp';

import { getPorts, LOOPBACK_HOST } from '../addresses.js';
import { buildBaseMap } from './baseMap.js';
import { assertPortsFree } from './prerequisites.js';
import { startServer } from './processes.js';

const GENERATED_DIRECTORY = 'dev/browser/public/generated';

async function startMetro({ name, portOffset, args, env }) {
  const port = getPorts(portOffset)[name];
  await assertPortsFree({ [name]: port });
  return startServer({
    name: `Metro (${name})`,
    command: process.execPath,
    // `--localhost` binds to the first address of that name, and the emulators use IPv4.
    args: ['--dns-result-order=ipv4first', 'node_modules/expo/bin/cli', 'start', ...args, `--port=${port}`],
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_UNSTABLE_BONJOUR: '0',
      ...env,
    },
    logPath: `build/servers/${portOffset}/${name}.log`,
    isReady: (logText) => logText.includes('Waiting on'),
  });
}

export async function startPreview({ portOffset }) {
  await mkdir(GENERATED_DIRECTORY, { recursive: true });
  await writeFile(`${GENERATED_DIRECTORY}/base-map.json`, JSON.stringify(buildBaseMap()));
  // Linked from index.html, because Metro warns about the images that this style sheet refers to.
  await copyFile('node_modules/leaflet/dist/leaflet.css', `${GENERATED_DIRECTORY}/leaflet.css`);
  await sharp('dev/browser/test-photo.svg').toFile(`${GENERATED_DIRECTORY}/test-photo.jpg`);
  return startMetro({
    name: 'preview',
    portOffset,
    args: ['dev/browser', '--web', '--localhost'],
    env: { BROWSER: 'none' },
  });
}

export function startPhoneServer({ portOffset, lanHost }) {
  return startMetro({
    name: 'phone',
    portOffset,
    args: ['dev/phone', '--dev-client', lanHost ? '--lan' : '--localhost'],
    env: { REACT_NATIVE_PACKAGER_HOSTNAME: lanHost ?? LOOPBACK_HOST },
  });
}
