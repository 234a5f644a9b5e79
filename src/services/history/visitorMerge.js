// The two steps that move the visitor's history into an account. Each is safe to interrupt and repeat.
import { mergeVisitorValue } from '../../../domain/history/merge.js';

async function copyCollection(name, visitorRepository, accountRepository) {
  const changes = [];
  for (const { id, value } of visitorRepository.collections[name].getRecords()) {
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
  for (const name of Object.keys(visitorRepository.collections)) {
    await copyCollection(name, visitorRepository, accountRepository);
  }
}

export async function removeVisitorHistory(visitorRepository) {
  for (const [name, collection] of Object.entries(visitorRepository.collections)) {
    const ids = collection.getRecords().map(({ id }) => id);
    await visitorRepository.purgeRecords(name, ids);
  }
}
