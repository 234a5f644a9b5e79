// Search and the catalog, answered from memory. A request's position is neither stored nor logged.
import { FEATURES, getAccessLevel } from '../../../domain/access.js';
import { getCatalogPage } from '../../../domain/catalog.js';
import { searchIndexes } from '../../../domain/search.js';
import { authorizeCaller } from '../authorizeCaller.js';
import { defineCallable } from '../defineCallable.js';
import { createCollectionIndex, INDEX_RUNTIME_OPTIONS } from './collectionIndex.js';
import { catalogRequestSchema, MAX_REQUEST_BYTES, searchRequestSchema } from './requestSchemas.js';

export function createCollectionFunctions({ firestore }) {
  const { getIndexes } = createCollectionIndex(firestore);
  const sharedOptions = {
    firestore,
    maxRequestBytes: MAX_REQUEST_BYTES,
    runtimeOptions: INDEX_RUNTIME_OPTIONS,
  };

  async function authorizeFilter({ categories, includeInactive }, auth) {
    const authorizeFeature = (feature) =>
      authorizeCaller({ firestore, auth, access: getAccessLevel(feature) });
    await Promise.all([
      categories.length > 0 && authorizeFeature(FEATURES.categoryFilter),
      includeInactive && authorizeFeature(FEATURES.inactiveMarkers),
    ]);
  }

  return {
    searchMarkers: defineCallable({
      ...sharedOptions,
      access: 'public',
      schema: searchRequestSchema,
      handler: async (request, { auth }) => {
        await authorizeFilter(request.filter, auth);
        return { markers: searchIndexes(await getIndexes(), request) };
      },
    }),
    getCatalogPage: defineCallable({
      ...sharedOptions,
      access: getAccessLevel(FEATURES.catalog),
      schema: catalogRequestSchema,
      handler: async (request) => getCatalogPage(await getIndexes(), request),
    }),
  };
}
