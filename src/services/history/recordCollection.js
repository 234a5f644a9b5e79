// One collection's records, held in memory and stored in numbered chunk files. A change rewrites only its chunk.
import { isRecord } from '../../../domain/history/records.js';

const MAX_CHUNK_RECORD_COUNT = 100;
const CHUNK_NAME_PATTERN = /^\d+\.ndjson$/;

export function createRecordCollection({ directory, name, onChange }) {
  const chunks = [];
  const chunksByRecordId = new Map();
  const dirtyChunks = new Set();
  let nextChunkNumber = 0;
  let cachedValues = null;

  function addChunk(chunkNumber) {
    chunks.push({ path: `${name}/${chunkNumber}.ndjson`, records: new Map(), cachedValues: null });
    nextChunkNumber = chunkNumber + 1;
    return chunks.at(-1);
  }

  function getChunkWithCapacity() {
    const lastChunk = chunks.at(-1);
    return lastChunk?.records.size < MAX_CHUNK_RECORD_COUNT ? lastChunk : addChunk(nextChunkNumber);
  }

  function insertRecord(chunk, record) {
    chunk.records.set(record.id, record);
    chunksByRecordId.set(record.id, chunk);
  }

  function markDirty(chunk) {
    dirtyChunks.add(chunk);
    chunk.cachedValues = null;
    cachedValues = null;
  }

  /** A chunk whose write fails stays dirty, so the next change retries it. */
  async function writeDirtyChunks() {
    for (const chunk of [...dirtyChunks]) {
      await directory.writeValues(chunk.path, [...chunk.records.values()]);
      dirtyChunks.delete(chunk);
    }
  }

  /** An id is in two chunks when it was written while its first chunk was unreadable. */
  function loadRecord(chunk, record) {
    const otherChunk = chunksByRecordId.get(record.id);
    if (otherChunk?.records.get(record.id).revision > record.revision) return markDirty(chunk);
    if (otherChunk?.records.delete(record.id)) markDirty(otherChunk);
    insertRecord(chunk, record);
  }

  async function loadChunk(chunkNumber) {
    const chunk = addChunk(chunkNumber);
    const { values: records, status } = await directory.readValues(chunk.path, isRecord);
    records.forEach((record) => loadRecord(chunk, record));
    if (status === 'damaged') markDirty(chunk);
    // The file may be readable at the next launch, so nothing is written to it.
    if (status === 'unreadable') chunks.pop();
    return status;
  }

  /** Resolves to whether every chunk was intact. The next write replaces a damaged chunk. */
  async function load() {
    const chunkNumbers = (await directory.listNames(name))
      .filter((fileName) => CHUNK_NAME_PATTERN.test(fileName))
      .map((fileName) => Number.parseInt(fileName, 10))
      .sort((first, second) => first - second);
    const statuses = [];
    for (const chunkNumber of chunkNumbers) statuses.push(await loadChunk(chunkNumber));
    cachedValues = null;
    return statuses.every((status) => status === 'intact');
  }

  function putRecords(records) {
    for (const record of records) {
      const chunk = chunksByRecordId.get(record.id) ?? getChunkWithCapacity();
      insertRecord(chunk, record);
      markDirty(chunk);
    }
    onChange();
    return writeDirtyChunks();
  }

  function removeRecords(ids) {
    for (const id of ids) {
      const chunk = chunksByRecordId.get(id);
      chunk.records.delete(id);
      chunksByRecordId.delete(id);
      markDirty(chunk);
    }
    onChange();
    return writeDirtyChunks();
  }

  function getChunkValues(chunk) {
    chunk.cachedValues ??= [...chunk.records.values()].map(({ value }) => value).filter(Boolean);
    return chunk.cachedValues;
  }

  /** The values without tombstones. Returns the same array until the collection changes. */
  function getValues() {
    cachedValues ??= [].concat(...chunks.map(getChunkValues));
    return cachedValues;
  }

  return {
    load,
    putRecords,
    removeRecords,
    writeDirtyChunks,
    getValues,
    getRecord: (id) => chunksByRecordId.get(id)?.records.get(id),
    getRecords: () => [].concat(...chunks.map((chunk) => [...chunk.records.values()])),
  };
}
