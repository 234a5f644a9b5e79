import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { writeSampleNativeLandAssets } from '../../../dev/sample-data/writeAssets.js';
import { buildCollection } from '../../../scripts/data/buildCollection.js';
import { createDataFiles } from '../../../scripts/data/dataFiles.js';
import {
  getNativeLandAssetStatus,
  writeNativeLandAssets,
} from '../../../scripts/data/nativeLands/assetFiles.js';
import { languageAreas } from '../../../scripts/data/nativeLands/layers/languageAreas.js';
import { writeCollection } from '../../../scripts/data/writeCollection.js';
import { buildLand, buildSquareRing, createMemoryDataFiles } from '../../support/dataFactories.js';
import { buildMarker } from '../../support/markerFactories.js';

const RECORD = {
  key: 'mill',
  title: 'Alder Mill',
  category: 'park_site',
  text: 'The mill ground corn for the valley.',
  textType: 'description',
  lat: 30.27,
  lng: -97.74,
};

function buildTestCollection(fieldSets, features = []) {
  const dataset = {
    id: 'test',
    sourceId: 'nps',
    readRecords: async () => fieldSets.map((fields) => ({ ...RECORD, ...fields })),
  };
  return buildCollection({
    files: createMemoryDataFiles({ geojson: features }),
    datasets: [dataset],
    layers: [languageAreas],
    onProgress: () => {},
  });
}

async function buildOneMarker(fields) {
  return (await buildTestCollection([fields])).markers[0];
}

describe('buildCollection', () => {
  test('gives a marker exactly the fields of a Marker', async () => {
    expect(Object.keys(await buildOneMarker()).sort()).toEqual(Object.keys(buildMarker()).sort());
  });

  test('keeps an id when the title, text and position change', async () => {
    const edited = await buildOneMarker({
      title: 'Birch Mill',
      text: 'The mill sawed timber for the valley.',
      lat: 30.3,
    });
    expect(edited.id).toBe((await buildOneMarker()).id);
  });

  test.each([
    [{}, 'Austin', 'Texas'],
    [{ lat: 39, lng: -117 }, 'Nye County', 'Nevada'],
    [{ lat: 39, lng: -117, areaName: 'Alder Park' }, 'Alder Park', 'Nevada'],
  ])('locates %j in %s, %s', async (fields, locality, region) => {
    expect(await buildOneMarker(fields)).toMatchObject({ locality, region });
  });

  test('keeps the stated region of a point just across its border', async () => {
    expect((await buildOneMarker({ lat: 36.52, lng: -101.5, region: 'Texas' })).region).toBe('Texas');
  });

  test('ends a text over 5,000 characters at a sentence', async () => {
    const { text } = await buildOneMarker({ text: 'The mill ground the corn. '.repeat(300) });
    expect(text).toBe('The mill ground the corn. '.repeat(192).trim());
  });

  test('links to the publisher when a record has no valid link', async () => {
    expect((await buildOneMarker({ sourceUrl: 'javascript:void(0)' })).sourceUrl).toMatch(
      /^https:\/\/www\.nps\.gov/,
    );
  });

  test.each([
    [{ region: 'Ohio' }, 'far outside its stated region'],
    [{ lat: 48.85, lng: 2.35 }, 'outside the covered regions'],
    [{ lat: 0, lng: 0 }, 'no position'],
    [{ lat: NaN }, 'no position'],
    [{ title: ' ' }, 'no title'],
    [{ text: '?' }, 'no text'],
    [{ key: 'other' }, 'repeated key'],
  ])('rejects %j as "%s"', async (fields, reason) => {
    const { report } = await buildTestCollection([{ key: 'other' }, fields]);
    expect(report.datasets.test.rejectedCountsByReason).toEqual({ [reason]: 1 });
  });

  test('accounts for every row in the report', async () => {
    const { report } = await buildTestCollection([{}, { key: 'copy' }, { key: 'untitled', title: '' }]);
    expect(report.datasets.test).toMatchObject({
      readCount: 3,
      rejectedCount: 1,
      mergedCount: 1,
      entryCount: 1,
    });
  });

  test('gives the parts of one territory one marker that links to it', async () => {
    const features = [-100, -98].map((west) => ({
      properties: { name: 'Alder' },
      geometry: { type: 'Polygon', coordinates: [buildSquareRing(west, 40, 1)] },
    }));
    const { markers, lands } = await buildTestCollection([], features);
    expect(markers).toMatchObject([
      { title: 'Alder Language Area', category: 'native_land', nativeLandId: lands[0].id },
    ]);
  });
});

describe('files', () => {
  let directory;
  beforeEach(async () => {
    directory = await mkdtemp(path.join(tmpdir(), 'wayside-data-'));
  });
  afterEach(() => rm(directory, { recursive: true }));

  test('reads a compressed CSV file with a byte order mark', async () => {
    await writeFile(path.join(directory, 'rows.csv.gz'), gzipSync('\ufeffid,name\n1,"Alder, Birch"\n'));
    expect(await createDataFiles(directory).readCsv('rows.csv.gz')).toEqual([
      { id: '1', name: 'Alder, Birch' },
    ]);
  });

  test('names the file that it cannot parse', async () => {
    await writeFile(path.join(directory, 'rows.ndjson'), '{"id":');
    await expect(createDataFiles(directory).readNdjson('rows.ndjson')).rejects.toThrow(
      'Cannot read rows.ndjson',
    );
  });

  test('writes one marker per line', async () => {
    const collection = await buildTestCollection([{}, { key: 'ford', title: 'Birch Ford' }]);
    await writeCollection({ projectDirectory: directory, ...collection });
    const text = await readFile(path.join(directory, 'build/collection/markers.ndjson'), 'utf8');
    expect(
      text
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line)),
    ).toEqual(collection.markers);
  });

  test.each([
    ['missing', async () => {}],
    ['sample', writeSampleNativeLandAssets],
    [
      'real',
      async (projectDirectory) => writeCollection({ projectDirectory, ...(await buildTestCollection([])) }),
    ],
  ])('recognizes %s native land assets', async (expected, writeAssets) => {
    await writeAssets(directory);
    expect(await getNativeLandAssetStatus(directory)).toBe(expected);
  });

  test('refuses native land assets over 3 MB', async () => {
    const lands = [buildLand({ summary: 'x'.repeat(3_000_000) })];
    await expect(
      writeNativeLandAssets({ projectDirectory: directory, lands, isSample: false }),
    ).rejects.toThrow('at most 3000000 bytes');
  });
});
