// The two steps that move the visitor's history into an account. Each is safe to interrupt and repeat.
import chunk from 'lodash/chunk.js';

import { mergeVisitorValue } from '../../../domain/history/merge.js';

// Bounds the work between two file operations.
const BATCH_SIZE = 500;

async function copyRecords(name, records, visitorRepository, accountRepository) {
  const changes = [];
  for (const { id, value } of records) {
    if (value === null) continue;
    const accountRecord = accountRepository.collections[name].getRecord(id);
    const mergedValue = mergeVisitorValue(name, accountRecord, value);
    if (mergedValue !== accountRecord?.value) changes.push({ id, value: mergedValue });
  }
  if (name in visitorRepository.details) {
    for (const { id } of changes) {
      const detail = await visitorRepository.details[name].readDetail(id);
      if (detail) await accountRepository.details[name].putDetail(detail);
    }
  }
  await accountRepository.changeValues(name, changes);
}

export async function copyVisitorHistory(visitorRepository, accountRepository) {
  for (const [name, collection] of Object.entries(visitorRepository.collections)) {
    for (const records of chunk(collection.getRecords(), BATCH_SIZE)) {
      await copyRecords(name, records, visitorRepository, accountRepository);
    }
  }
}

export async function removeVisitorHistory(visitorRepository) {
  for (const [name, collection] of Object.entries(visitorRepository.collections)) {
    const ids = collection.getRecords().map(({ id }) => id);
    for (const batchIds of chunk(ids, BATCH_SIZE)) await visitorRepository.purgeRecords(name, batchIds);
  }
}
