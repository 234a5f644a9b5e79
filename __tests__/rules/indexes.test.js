// The emulator does not enforce indexes, so these tests run the code that sorts or filters by range against
// a recording database, and compare its queries with firestore.indexes.json.
import { readdirSync, readFileSync } from 'node:fs';

import { createStore } from 'zustand/vanilla';

import { SYNCED_COLLECTION_NAMES } from '../../domain/history/records.js';
import indexFile from '../../firestore.indexes.json';
import { recheckStaleSubscriptions } from '../../functions/src/entitlements/recheckSubscriptions.js';
import { createOwnRecords } from '../../src/services/contributions/ownRecords.js';
import { pullCollection } from '../../src/services/history/sync/pullCollection.js';
import { createModerationService } from '../../src/services/moderation/moderationService.js';
import { createAbortScope } from '../../src/services/regions/abortScope.js';
import { transferRegion } from '../../src/services/regions/regionTransfer.js';
import { createMemoryAdapters } from '../support/memoryAdapters.js';

// Equality filters alone need no composite index.
const SORT_OR_RANGE_PATTERN = /orderBy: \[\['|\.orderBy\(|, '([<>]=?|!=|not-in)', /;
const CONTRIBUTION_COLLECTIONS = ['submissions', 'reports'];

/** The part of the Admin SDK's query builder that functions use, over the recording database. */
function createAdminQuery(database, collectionName, options = { where: [], orderBy: [] }) {
  const extendQuery = (changes) => createAdminQuery(database, collectionName, { ...options, ...changes });
  return {
    where: (...condition) => extendQuery({ where: [...options.where, condition] }),
    orderBy: (...order) => extendQuery({ orderBy: [...options.orderBy, order] }),
    limit: (limit) => extendQuery({ limit }),
    get: () => database.queryDocuments(collectionName, options).then(() => ({ empty: true })),
  };
}

const QUERY_RUNNERS_BY_FILE = {
  'functions/src/entitlements/recheckSubscriptions.js': (database) =>
    recheckStaleSubscriptions({ firestore: { collection: (name) => createAdminQuery(database, name) } }),
  'src/services/contributions/ownRecords.js': (database) => {
    const account = { store: createStore(() => ({ user: { uid: 'user' } })), onAccountDeleted: () => {} };
    const { getOwnPage } = createOwnRecords({ ...createMemoryAdapters(), account, database });
    return Promise.all(CONTRIBUTION_COLLECTIONS.map((collection) => getOwnPage({ collection })));
  },
  'src/services/history/sync/pullCollection.js': (database) => {
    const context = { database, userId: 'user', runWithRepository: async () => null };
    return Promise.all(SYNCED_COLLECTION_NAMES.map((name) => pullCollection(context, name)));
  },
  'src/services/moderation/moderationService.js': (database) => {
    const { getQueuePage } = createModerationService({ database });
    return Promise.all(CONTRIBUTION_COLLECTIONS.map((collection) => getQueuePage({ collection })));
  },
  'src/services/regions/regionTransfer.js': (database) => {
    const changedRegion = { name: 'Texas', chunks: [], builtAt: 1, updatedAt: 2 };
    const manifests = {
      updateManifests: async () => {},
      getEntries: async (name) => (name === 'regions' ? [changedRegion] : []),
    };
    return transferRegion({ database, manifests }, { regionName: 'Texas', scope: createAbortScope() });
  },
};

async function recordQueries(runQueries) {
  const queries = [];
  await runQueries({
    async queryDocuments(collectionName, options) {
      queries.push({ collectionName, ...options });
      return { documents: [], nextCursor: null };
    },
  });
  return queries;
}

/** The filtered fields first, then the sorted ones. */
function getRequiredIndex({ collectionName, where, orderBy = [] }) {
  const filterFields = where
    .filter(([fieldPath]) => !orderBy.some(([sortedPath]) => sortedPath === fieldPath))
    .map(([fieldPath, operator]) =>
      operator === 'array-contains'
        ? { fieldPath, arrayConfig: 'CONTAINS' }
        : { fieldPath, order: 'ASCENDING' },
    );
  const sortFields = orderBy.map(([fieldPath, direction]) => ({
    fieldPath,
    order: direction === 'desc' ? 'DESCENDING' : 'ASCENDING',
  }));
  return {
    collectionGroup: collectionName,
    queryScope: 'COLLECTION',
    fields: [...filterFields, ...sortFields],
  };
}

it('has a query runner for every file that sorts or filters by range', () => {
  const filePaths = ['src', 'functions/src', 'scripts']
    .flatMap((directory) => readdirSync(directory, { recursive: true }).map((path) => `${directory}/${path}`))
    .filter((path) => path.endsWith('.js') && SORT_OR_RANGE_PATTERN.test(readFileSync(path, 'utf8')));
  expect(new Set(filePaths)).toEqual(new Set(Object.keys(QUERY_RUNNERS_BY_FILE)));
});

it('declares exactly the composite indexes that the queries need', async () => {
  const queries = (await Promise.all(Object.values(QUERY_RUNNERS_BY_FILE).map(recordQueries))).flat();
  expect(new Set(indexFile.indexes)).toEqual(new Set(queries.map(getRequiredIndex)));
});
