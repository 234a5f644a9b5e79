// The lists that screens read, derived from the current owner's repository.
import { createStore } from 'zustand/vanilla';

// Visits stay unsorted: there can be tens of thousands, and a pass must not sort them again.
const SORT_FIELDS = {
  sessions: 'startedAt',
  savedMarkers: 'savedAt',
  manualVisits: 'visitedAt',
  routePlans: 'createdAt',
};

export function createHistoryStore(initialOwnerId) {
  const store = createStore(() => ({
    ownerId: initialOwnerId,
    isLoading: true,
    // `idle`, `syncing` or `failed`.
    syncStatus: 'idle',
    hasSynced: false,
    sessions: [],
    visits: [],
    savedMarkers: [],
    manualVisits: [],
    routePlans: [],
  }));
  const sortedValuesCache = new WeakMap();

  function sortNewestFirst(values, field) {
    if (!sortedValuesCache.has(values)) {
      const sortedValues = [...values].sort((first, second) => second[field] - first[field]);
      sortedValuesCache.set(values, sortedValues);
    }
    return sortedValuesCache.get(values);
  }

  /** A list keeps its identity until its collection changes. */
  function publishRepository({ ownerId, collections }) {
    const sortedLists = Object.entries(SORT_FIELDS).map(([name, field]) => [
      name,
      sortNewestFirst(collections[name].getValues(), field),
    ]);
    store.setState({ ownerId, visits: collections.visits.getValues(), ...Object.fromEntries(sortedLists) });
  }

  return { store, publishRepository };
}
