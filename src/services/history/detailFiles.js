// Whole TravelSessions or RoutePlans, one file each, because a route can be hundreds of kilobytes.

const isDetail = (candidate) => Array.isArray(candidate?.routeSegments);

export function createDetailFiles({ directory, name }) {
  const getPath = (id) => `${name}/details/${id}.ndjson`;
  const unwrittenDetails = new Map();

  async function writeDetail(detail) {
    await directory.writeValues(getPath(detail.id), [detail]);
    unwrittenDetails.delete(detail.id);
  }

  async function flushDetails() {
    for (const detail of [...unwrittenDetails.values()]) await writeDetail(detail);
  }

  return {
    writeDetail,
    flushDetails,
    /** Like `writeDetail`, but a detail whose write fails stays in memory until a flush succeeds. */
    putDetail(detail) {
      unwrittenDetails.set(detail.id, detail);
      return flushDetails();
    },
    /** Resolves to undefined when the file is missing or damaged. */
    async readDetail(id) {
      return unwrittenDetails.get(id) ?? (await directory.readValues(getPath(id), isDetail)).values[0];
    },
    removeDetail(id) {
      unwrittenDetails.delete(id);
      return directory.removeFile(getPath(id));
    },
  };
}
