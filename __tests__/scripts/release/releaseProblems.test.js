import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { listReleaseProblems, PRODUCTION_VARIABLE_NAMES } from '../../../scripts/release/releaseProblems.js';

function listProblems({ nativeLandAssetStatus = 'real', ...overrides } = {}) {
  const variables = Object.fromEntries(PRODUCTION_VARIABLE_NAMES.map((name) => [name, 'value']));
  return listReleaseProblems({ variables: { ...variables, ...overrides }, nativeLandAssetStatus });
}

test('accepts a complete configuration', () => {
  expect(listProblems()).toEqual([]);
});

test.each([undefined, '', ' '])('names a variable whose value is %p', (value) => {
  expect(listProblems({ GOOGLE_MAPS_IOS_API_KEY: value })).toEqual([
    expect.stringContaining('GOOGLE_MAPS_IOS_API_KEY'),
  ]);
});

test('refuses an emulator project', () => {
  expect(listProblems({ EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-wayside' })).toEqual([
    expect.stringContaining('demo-wayside'),
  ]);
});

test.each(['missing', 'sample'])('refuses %s native land outlines', (nativeLandAssetStatus) => {
  expect(listProblems({ nativeLandAssetStatus })).toEqual([expect.stringContaining('data:build')]);
});

test('.env.example lists exactly the production variables', () => {
  const exampleNames = Object.keys(parseEnv(readFileSync('.env.example', 'utf8')));

  expect(new Set(exampleNames)).toEqual(new Set(PRODUCTION_VARIABLE_NAMES));
});
