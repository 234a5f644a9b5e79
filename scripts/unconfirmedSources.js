// Keeps the sources whose licence is unconfirmed out of a real project, unless the operator names them.
import { InvalidArgumentError, Option } from 'commander';

import { DATA_SOURCES } from '../domain/dataSources.js';

const UNCONFIRMED_SOURCES = DATA_SOURCES.filter((source) => source.isLicenseUnconfirmed);

const joinIds = (sources) => sources.map(({ id }) => id).join(',');

export function parseIncludedIds(text) {
  const includedIds = text.split(',');
  const unknownId = includedIds.find((id) => !UNCONFIRMED_SOURCES.some((source) => source.id === id));
  if (unknownId === undefined) return includedIds;
  throw new InvalidArgumentError(
    `It must name some of ${joinIds(UNCONFIRMED_SOURCES)}, received "${unknownId}".`,
  );
}

export function createIncludeOption() {
  const description = `comma-separated sources whose licence you have confirmed: ${joinIds(UNCONFIRMED_SOURCES)}`;
  return new Option('--include <ids>', description).argParser(parseIncludedIds).default([], 'none');
}

export function listExcludedSources(includedIds) {
  return UNCONFIRMED_SOURCES.filter(({ id }) => !includedIds.includes(id));
}

export function assertNoExcludedSource(markers, excludedSources) {
  const sourceNames = new Set(markers.map(({ source }) => source));
  const foundSources = excludedSources.filter(({ name }) => sourceNames.has(name));
  if (foundSources.length === 0) return;
  throw new Error(
    `It has markers from ${joinIds(foundSources)}, whose licence is unconfirmed. ` +
      'Run "npm run data:build -- --production", or name each source with --include',
  );
}
