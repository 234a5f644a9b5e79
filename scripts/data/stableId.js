// Derives an entry's uuid from its source's own key, so that every build gives it the same id.
import { v5 as createNameBasedUuid } from 'uuid';

// Changing this changes every id, which orphans users' visits and saved markers.
const ID_NAMESPACE = '6f1d3c52-8a47-4e0b-9d15-72c4b0e9a3f8';

export function createStableId(datasetId, key) {
  return createNameBasedUuid(`${datasetId}:${key}`, ID_NAMESPACE);
}
