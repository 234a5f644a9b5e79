// Writes an export of the current owner's history and opens the share sheet for it.
import { AppError } from '../../../domain/errors.js';
import { EXPORT_FORMATS } from '../../../domain/exports/exportFormats.js';
import { formatDate } from '../../../domain/format.js';
import { createTimeSlicer } from '../timeSlicer.js';
import { readRoutePlan, readSession } from './historyOperations.js';

const EXPORT_DIRECTORY = 'exports';

async function joinTextParts(textParts) {
  const collectedParts = [];
  const yieldIfDue = createTimeSlicer();
  for (const textPart of textParts) {
    collectedParts.push(textPart);
    await yieldIfDue();
  }
  return collectedParts.join('');
}

export function createHistoryExporter({ owners, cacheFiles, sharing, storageMonitor }) {
  /** One operation per file, so that a running trip's writes do not wait for the whole export. */
  async function readDetails(ownerId, summaries, readDetail) {
    const details = [];
    for (const summary of summaries) {
      const detail = await owners.runWithRepository(
        (repository) => readDetail(repository, summary.id),
        ownerId,
      );
      if (detail) details.push(detail);
    }
    return details;
  }

  async function addRoutes(history) {
    return {
      ...history,
      sessions: await readDetails(history.ownerId, history.sessions, readSession),
      routePlans: await readDetails(history.ownerId, history.routePlans, readRoutePlan),
    };
  }

  function removeExports() {
    return cacheFiles.removeDirectory(EXPORT_DIRECTORY).catch(storageMonitor.reportWriteError);
  }

  /** @param formatName A key of `EXPORT_FORMATS`. */
  async function exportHistory(formatName) {
    const { baseName, extension, mimeType, typeIdentifier, hasRoutes, generateText } =
      EXPORT_FORMATS[formatName];
    const history = owners.store.getState();
    const text = await joinTextParts(generateText(hasRoutes ? await addRoutes(history) : history));
    const fileName = `${baseName}-${formatDate(Date.now(), 'yyyy-MM-dd')}.${extension}`;
    const path = `${EXPORT_DIRECTORY}/${fileName}`;
    await cacheFiles.writeText(path, text);
    if (history.ownerId !== owners.getOwnerId()) {
      await removeExports();
      throw new AppError('unauthenticated', `Owner ${history.ownerId} signed out during the export`);
    }
    await sharing.shareFile({ uri: cacheFiles.getUri(path), title: fileName, mimeType, typeIdentifier });
  }

  /**
   * On Android the receiving app can read the file after the share sheet closes, so an export stays until the
   * next launch or change of owner.
   */
  function load() {
    owners.store.subscribe(({ ownerId }, previous) => ownerId !== previous.ownerId && removeExports());
    return removeExports();
  }

  return { load, exportHistory };
}
