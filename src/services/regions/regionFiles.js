// A region on disk: `regions/<id>/index.json` names its chunks, and each chunk has a file of summaries and a
// file of whole markers. A border tile has only summaries. These files never change, so replacing the index
// switches copies in one step.
import { toMarkerSummary } from '../../../domain/marker.js';
import { decodeChunk, getMarkerChecksum } from '../../../domain/regionChunks/chunkCodec.js';
import { getRegionId, getRegionName } from '../../../domain/regionChunks/regionManifest.js';
import { FORMAT_VERSION } from '../../../domain/tiles/documents.js';
import { describeMarkers } from '../../../domain/tiles/manifestCodec.js';
import { decodeSummaries, encodeSummaries } from '../../../domain/tiles/tileCodec.js';

const ROOT_DIRECTORY = 'regions';
const INDEX_FILE_NAME = 'index.json';
const DAMAGE_FLAG_FILE_NAME = 'damaged';

const getDirectory = (regionName) => `${ROOT_DIRECTORY}/${getRegionId(regionName)}`;
const getPath = (regionName, fileName) => `${getDirectory(regionName)}/${fileName}`;
const getSummariesFileName = (chunk) => `${chunk.name}.summaries.json`;
const getMarkersFileName = (chunk) => `${chunk.name}.markers.json`;

function listFileNames({ chunks, borderTiles }) {
  return [
    INDEX_FILE_NAME,
    ...chunks.map(getMarkersFileName),
    ...chunks.concat(borderTiles).map(getSummariesFileName),
  ];
}

export function createRegionFiles({ files }) {
  /** Resolves to null when the file is missing, truncated or corrupt. */
  async function readFile(regionName, fileName, decodeText) {
    try {
      return decodeText(await files.readText(getPath(regionName, fileName)));
    } catch {
      return null;
    }
  }

  /** Includes regions whose first download has not finished. */
  async function listRegionNames() {
    return (await files.listNames(ROOT_DIRECTORY)).map(getRegionName);
  }

  /** Resolves to null when the region has no whole copy. */
  async function readIndex(regionName) {
    const index = await readFile(regionName, INDEX_FILE_NAME, JSON.parse);
    if (index?.formatVersion !== FORMAT_VERSION || !Array.isArray(index.region?.chunks)) return null;
    const fileNames = new Set(await files.listNames(getDirectory(regionName)));
    const hasEveryFile = listFileNames(index.region).every((name) => fileNames.has(name));
    return { ...index.region, isDamaged: !hasEveryFile || fileNames.has(DAMAGE_FLAG_FILE_NAME) };
  }

  /** A `region` of null records a download that has not finished. */
  function writeIndex(regionName, region) {
    return files.writeText(
      getPath(regionName, INDEX_FILE_NAME),
      JSON.stringify({ formatVersion: FORMAT_VERSION, region }),
    );
  }

  function writeSummaries(chunk, payload) {
    return files.writeText(getPath(chunk.regionName, getSummariesFileName(chunk)), payload);
  }

  /** Writes the summaries of a chunk whose markers are stored. Resolves to the chunk's index entry. */
  async function indexChunk({ regionName, name }, markers) {
    const chunk = { regionName, name, checksum: getMarkerChecksum(markers), ...describeMarkers(markers) };
    await writeSummaries(chunk, encodeSummaries(markers.map(toMarkerSummary)));
    return chunk;
  }

  async function writeChunk(chunk, payload) {
    await files.writeText(getPath(chunk.regionName, getMarkersFileName(chunk)), payload);
    return indexChunk(chunk, decodeChunk(payload));
  }

  /** Keeps only the files of `region`, or none when it is undefined. */
  async function removeUnusedFiles(regionName, region) {
    if (!region) return files.removeDirectory(getDirectory(regionName));
    const usedNames = new Set(listFileNames(region));
    if (region.isDamaged) usedNames.add(DAMAGE_FLAG_FILE_NAME);
    for (const fileName of await files.listNames(getDirectory(regionName))) {
      if (!usedNames.has(fileName)) await files.removeFile(getPath(regionName, fileName));
    }
  }

  return {
    listRegionNames,
    readIndex,
    writeIndex,
    indexChunk,
    writeChunk,
    writeSummaries,
    removeUnusedFiles,
    readSummaries: (chunk) => readFile(chunk.regionName, getSummariesFileName(chunk), decodeSummaries),
    readMarkers: (chunk) => readFile(chunk.regionName, getMarkersFileName(chunk), decodeChunk),
    /** Whether the summaries are whole and lack the id. Searches the text without parsing it. */
    lacksMarker: (chunk, markerId) =>
      readFile(
        chunk.regionName,
        getSummariesFileName(chunk),
        (text) => text.endsWith(']]}') && !text.includes(markerId),
      ),
    /** The flag lasts until a repair removes the unused files. */
    markDamaged: (regionName) => files.writeText(getPath(regionName, DAMAGE_FLAG_FILE_NAME), ''),
  };
}
