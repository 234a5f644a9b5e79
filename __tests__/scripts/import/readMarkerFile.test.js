import iconv from 'iconv-lite';
import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { MAX_FILE_BYTES, readMarkerFile } from '../../../scripts/import/readMarkerFile.js';
import { buildMarker } from '../../support/markerFactories.js';

const HEADER = 'title,lat,lng,text';
const ROW = 'Café Río,30.2747,-97.7404,"Austin’s first café, built in 1854."';
const TEXT = 'Austin’s first café, built in 1854.';
const RECORD = { title: 'Café Río', lat: 30.2747, lng: -97.7404, text: TEXT };
const FEATURE = {
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [-97.7404, 30.2747] },
  properties: { Name: 'Café Río', Description: TEXT },
};
const directory = mkdtempSync(path.join(tmpdir(), 'wayside-import-'));

afterAll(() => rmSync(directory, { recursive: true }));

async function readContent(fileName, content, options) {
  const filePath = path.join(directory, fileName);
  writeFileSync(filePath, content);
  const rejectedRows = [];
  const markers = await readMarkerFile(filePath, {
    ...options,
    onRejectedRow: (row) => rejectedRows.push(row),
  });
  return { markers, rejectedRows };
}

function readCsv(...lines) {
  return readContent('markers.csv', lines.join('\n'));
}

function readRecords(...changes) {
  return readContent(
    'markers.ndjson',
    changes.map((fields) => JSON.stringify({ ...RECORD, ...fields })).join('\n'),
  );
}

describe('spellings of one file', () => {
  it.each([
    ['a byte order mark', 'a.csv', `\ufeff${HEADER}\n${ROW}`],
    ['CRLF line endings', 'a.csv', `${HEADER}\r\n${ROW}\r\n`],
    ['an upper-case extension and header', 'A.CSV', `${HEADER.toUpperCase()}\n${ROW}`],
    ['other column names', 'a.csv', `Name,Latitude,Lon,Description\n${ROW}`],
    ['blank rows', 'a.csv', `\n${HEADER}\n\n,,,\n${ROW}\n  \n`],
    ['a title row', 'a.csv', `Markers of "Travis County\n,,,\n${HEADER}\n${ROW}`],
    [
      'semicolons and decimal commas',
      'a.csv',
      `Survey, 2026\ntitle;lat;lng;text\nCafé Río;30,2747;-97,7404;${TEXT}`,
    ],
    ['tabs', 'a.tsv', `title\tlat\tlng\ttext\nCafé Río\t30.2747\t-97.7404\t${TEXT}`],
    ['spaces and a minus sign', 'a.csv', `${HEADER}\nCafé\u00a0Río , 30.2747, −97.7404, "${TEXT}"`],
    ['decomposed accents', 'a.csv', `${HEADER}\n${ROW.normalize('NFD')}`],
    ['NDJSON', 'a.ndjson', `${JSON.stringify(RECORD)}\n\n`],
    ['GeoJSON', 'a.geojson', JSON.stringify({ type: 'FeatureCollection', features: [FEATURE] })],
    ['a JSON array', 'a.json', JSON.stringify([RECORD])],
  ])('reads %s like a clean CSV file', async (_description, fileName, content) => {
    expect(await readContent(fileName, content)).toEqual(await readCsv(HEADER, ROW));
  });

  it('reads Windows-1252 when the encoding is given', async () => {
    const bytes = iconv.encode(`${HEADER}\n${ROW}`, 'windows-1252');

    expect(await readContent('a.csv', bytes, { encoding: 'windows-1252' })).toEqual(
      await readCsv(HEADER, ROW),
    );
  });
});

describe('fields', () => {
  it('fills in what a row leaves out', async () => {
    const { markers } = await readCsv(HEADER, ROW);

    expect(markers).toMatchObject([
      { ...RECORD, category: 'historical_marker', status: 'active', region: 'Texas', locality: 'Austin' },
    ]);
  });

  it('keeps every field of a built marker', async () => {
    const { updatedAt, ...marker } = buildMarker({
      title: '🎵 A&M <Hall>',
      text: 'First paragraph.\n\nSecond paragraph.',
      photoUrls: ['https://example.com/1.jpg', 'https://example.com/2.jpg'],
      photoCredits: ['', 'A. Photographer'],
      isPrivateProperty: true,
    });

    expect((await readRecords(marker)).markers).toEqual([marker]);
  });

  it.each([
    [{ category: 'Hot Spring' }, { category: 'hot_spring' }],
    [{ state: 'nm' }, { region: 'New Mexico' }],
    [{ text: null, inscription: TEXT }, { textType: 'inscription' }],
    [{ text: '' }, { text: 'Historical marker in or near Austin, Texas.', textType: 'listing' }],
  ])('reads %j as %j', async (fields, expected) => {
    expect((await readRecords(fields)).markers).toMatchObject([expected]);
  });

  it('keeps the id of a retitled row that has a source and an id of its own', async () => {
    const original = await readRecords({ id: 7, source: 'County survey' });
    const retitled = await readRecords({ id: 7, source: 'County survey', title: 'River Café' });

    expect(retitled.markers[0].id).toBe(original.markers[0].id);
  });

  it('keeps the id of a row whose title changed only in case and punctuation', async () => {
    const original = await readRecords({ title: "St. Mary's Well" });
    const retyped = await readRecords({ title: 'ST MARY’S WELL' });

    expect(retyped.markers[0].id).toBe(original.markers[0].id);
  });

  it('gives different ids to unrelated rows that are both numbered 1', async () => {
    expect((await readRecords({ id: 1 }, { id: 1, title: 'Old Mill' })).markers).toHaveLength(2);
  });

  it('reads an HMdb.org export', async () => {
    const lines = [
      "\ufeffMarkerID,Marker No.,Title,Subtitle,Add'l Subtitle,Year Erected,Erected By,Latitude (minus=S),Longitude (minus=W),Street Address,City or Town,Section or Quarter,County or Parish,State or Prov.,Location,Missing,Link,First Published,Last Update",
      '1,,"The <i>Comet</i> &amp; Her Crew",,,1936,"Mill Society",30.1,-97.3,,Bastrop,,Bastrop County,Texas,"By the river",Reported Missing,https://www.hmdb.org/m.asp?m=1,1/2/2010,3/4/2020',
      ',Source: Hmdb.org,,',
    ];

    expect(await readContent('HMdb.csv', lines.join('\r\n'))).toMatchObject({
      markers: [
        {
          title: 'The Comet & Her Crew',
          text: 'Historical marker in or near Bastrop, Texas. Erected in 1936 by Mill Society.',
          status: 'missing',
          source: 'HMdb.org',
          lat: 30.1,
          lng: -97.3,
        },
      ],
      rejectedRows: [],
    });
  });
});

describe('rejected rows', () => {
  it.each([
    [{ title: ' ' }, 'title is missing'],
    [{ lat: '' }, 'lat is missing'],
    [{ lat: 91 }, 'lat must be decimal degrees in -90..90, received 91'],
    [{ lng: '97.74 W' }, 'lng must be decimal degrees in -180..180, received "97.74 W"'],
    [{ lat: 0, lng: 0 }, 'position 0, 0'],
    [{ lng: 97.7404, region: 'Texas' }, 'lng must be negative in Texas'],
    [{ category: 'museum' }, 'category must be one of'],
    [{ text: 'a'.repeat(5001) }, 'text must be text of 1 to 5000 characters'],
    [{ url: 'see the archive' }, 'sourceUrl must be an http or https URL'],
    [{ title: 'Caf\ufffd' }, '--encoding'],
    [{}, 'repeats the marker of row 1'],
  ])('rejects %j', async (fields, reason) => {
    const { rejectedRows } = await readRecords({}, fields);

    expect(rejectedRows).toEqual([{ rowNumber: 2, reason: expect.stringContaining(reason) }]);
  });

  it('numbers CSV rows as a spreadsheet does', async () => {
    const { rejectedRows } = await readCsv(
      'Survey',
      HEADER,
      'Old Mill,30,-97,"Two\nlines"',
      '',
      'Depot,,-97',
    );

    expect(rejectedRows).toMatchObject([{ rowNumber: 5 }]);
  });

  it('rejects a row whose decimal commas shift its cells', async () => {
    const { rejectedRows } = await readCsv(HEADER, ROW, 'Old Mill,30,27,-97,74,A mill.');

    expect(rejectedRows).toMatchObject([{ reason: expect.stringContaining('6 cells for 4 columns') }]);
  });

  it('rejects a truncated NDJSON line', async () => {
    const { rejectedRows } = await readContent('a.ndjson', `${JSON.stringify(RECORD)}\n{"title":"Ol`);

    expect(rejectedRows).toMatchObject([{ rowNumber: 2, reason: expect.stringContaining('not valid JSON') }]);
  });

  it('rejects a feature that is not a point', async () => {
    const features = [FEATURE, { ...FEATURE, geometry: { type: 'LineString', coordinates: [] } }];
    const { rejectedRows } = await readContent('a.geojson', JSON.stringify({ features }));

    expect(rejectedRows).toMatchObject([{ rowNumber: 2, reason: expect.stringContaining('LineString') }]);
  });
});

describe('refused files', () => {
  it.each([
    ['a missing column', 'a.csv', 'title,lng\nOld Mill,-97', 'Missing columns: lat or latitude'],
    ['no rows', 'a.csv', HEADER, 'no valid row'],
    ['an unknown extension', 'a.xlsx', HEADER, 'extension must be one of'],
  ])('refuses a file with %s', async (_description, fileName, content, message) => {
    await expect(readContent(fileName, content)).rejects.toThrow(message);
  });

  it('refuses a file past the size limit', async () => {
    const filePath = path.join(directory, 'large.csv');
    writeFileSync(filePath, HEADER);
    truncateSync(filePath, MAX_FILE_BYTES + 1);

    await expect(readMarkerFile(filePath)).rejects.toThrow(`at most ${MAX_FILE_BYTES} bytes`);
  });
});
