import { mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { selectDatasets } from '../../scripts/data/datasets/index.js';
import { importFile } from '../../scripts/import/importFile.js';
import { listExcludedSources, parseIncludedIds } from '../../scripts/unconfirmedSources.js';

function listStateDatasetIds(includedIds) {
  return selectDatasets(listExcludedSources(includedIds))
    .map(({ id }) => id)
    .filter((id) => id.endsWith('-markers'));
}

test('a production build leaves out every state set', () => {
  expect(listStateDatasetIds([])).toEqual([]);
});

test('a production build adds the state sets that the operator names', () => {
  expect(listStateDatasetIds(parseIncludedIds('texas,michigan'))).toEqual([
    'texas-markers',
    'michigan-markers',
  ]);
});

test('a misspelled source id is refused', () => {
  expect(() => parseIncludedIds('texsa')).toThrow('received "texsa"');
});

test('an import is refused, before it connects, when the file has an excluded source', async () => {
  const filePath = path.join(await mkdtemp(path.join(tmpdir(), 'wayside-')), 'markers.csv');
  await writeFile(filePath, 'title,lat,lng,source\nOld Mill,30.1,-97.1,Texas Historical Commission\n');

  const excludedSources = listExcludedSources(['virginia']);

  await expect(importFile({ filePath, excludedSources })).rejects.toThrow('It has markers from texas,');
});
