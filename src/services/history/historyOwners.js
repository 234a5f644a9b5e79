// Follows the signed-in account: opens its repository, merges the visitor's into it, and serializes all access.
import pLimit from 'p-limit';

import { createHistoryRepository } from './historyRepository.js';
import { createHistoryStore } from './historyStore.js';
import { copyVisitorHistory, removeVisitorHistory } from './visitorMerge.js';

export const VISITOR_ID = 'visitor';

export function createHistoryOwners({ account, files, storageMonitor }) {
  const { store, publishRepository } = createHistoryStore(VISITOR_ID);
  const runExclusive = pLimit(1);
  const getOwnerId = () => account.store.getState().user?.uid ?? VISITOR_ID;
  const visitorRepository = createRepository(VISITOR_ID);
  // These outlive a sign-out, because a trip or a sync can still write to them.
  const accountRepositories = new Map();
  let visibleRepository = visitorRepository;

  function createRepository(ownerId) {
    const onChange = () => publishRepository(visibleRepository);
    return createHistoryRepository({ files, storageMonitor, ownerId, onChange });
  }

  function showRepository(repository) {
    visibleRepository = repository;
    publishRepository(repository);
  }

  async function openRepository(ownerId) {
    if (ownerId === VISITOR_ID) return visitorRepository;
    if (!accountRepositories.has(ownerId)) {
      const repository = createRepository(ownerId);
      await repository.load();
      accountRepositories.set(ownerId, repository);
    }
    return accountRepositories.get(ownerId);
  }

  /** Runs `operation(repository)`. The default `ownerId` is the owner at the time of this call. */
  function runWithRepository(operation, ownerId = getOwnerId()) {
    return runExclusive(async () => operation(await openRepository(ownerId)));
  }

  /** Prefers the account that holds `sessionId`, so that a trip's last writes stay with it after sign-out. */
  function runWithSessionRepository(sessionId, operation) {
    const hasSession = (repository) => repository.collections.sessions.getRecord(sessionId);
    return runWithRepository((repository) =>
      operation([...accountRepositories.values()].find(hasSession) ?? repository),
    );
  }

  function completeSwitch(repository) {
    if (repository.ownerId !== getOwnerId()) return;
    showRepository(repository);
    store.setState({ isLoading: false });
  }

  /** A merge that fails leaves the visitor's files, and is repeated at the next launch. */
  async function switchToAccount(repository) {
    try {
      await copyVisitorHistory(visitorRepository, repository).finally(() => completeSwitch(repository));
      await removeVisitorHistory(visitorRepository);
    } catch (error) {
      storageMonitor.reportWriteError(error);
    }
  }

  function switchOwner() {
    // The previous account's data leaves the screen at once. A visitor's stays until it is merged.
    store.setState({ isLoading: true, syncStatus: 'idle', hasSynced: false });
    showRepository(visitorRepository);
    return runWithRepository(getOwnerId() === VISITOR_ID ? completeSwitch : switchToAccount);
  }

  async function load() {
    await runExclusive(visitorRepository.load);
    account.onAccountDeleted((uid) => runWithRepository((repository) => repository.erase(), uid));
    account.store.subscribe(({ user }, { user: previousUser }) => {
      if (user?.uid !== previousUser?.uid) switchOwner();
    });
    await switchOwner();
  }

  return {
    store,
    load,
    getOwnerId,
    getVisibleRepository: () => visibleRepository,
    runWithRepository,
    runWithSessionRepository,
  };
}
