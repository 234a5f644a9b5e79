// A simulated phone: the real account, entitlement, history and upload services over memory and server.js.
import { createAccountService } from '../../../src/services/account/accountService.js';
import { createEntitlementService } from '../../../src/services/entitlement/entitlementService.js';
import { createHistoryService } from '../../../src/services/history/historyService.js';
import { createUploadService } from '../../../src/services/uploads/uploadService.js';
import { waitForOwner } from '../localHistory.js';
import { createMemoryAdapters } from '../memoryAdapters.js';
import { runWithClockOffset } from './clock.js';
import { dropRequest } from './faults.js';
import { getDatabase, runFunction } from './server.js';

const SERVICE_FACTORIES = {
  account: createAccountService,
  entitlement: createEntitlementService,
  history: createHistoryService,
  uploads: createUploadService,
};

function createBackendAdapters(device, sendRequest) {
  const createDatabaseMethod =
    (name) =>
    (...parameters) =>
      sendRequest(name, (userId) => getDatabase(userId)[name](...parameters));
  return {
    auth: {
      getUserId: () => device.userId,
      signIn: async ({ userId }) => void (device.userId = userId),
      signOut: async () => void (device.userId = null),
      syncRoleClaim: async () => {},
    },
    database: {
      getDocument: createDatabaseMethod('getDocument'),
      queryDocuments: createDatabaseMethod('queryDocuments'),
      commitWrites: createDatabaseMethod('commitWrites'),
      createServerTimestamp: getDatabase(null).createServerTimestamp,
    },
    callFunction: (name, data) =>
      sendRequest(name, (userId) => {
        device.onFunctionCall?.({ userId, name, data });
        return runFunction(userId, name, data);
      }),
  };
}

/** The services are not started, so the device makes a request only when a test asks for one. */
export async function createDevice({ userId, clockOffsetMs = 0, onFunctionCall } = {}) {
  const adapters = createMemoryAdapters();
  const device = { adapters, userId: null, responses: [], onFunctionCall };
  let launchCount = 0;
  let injectedFault = null;

  function takeFault(requestName) {
    const isMatch = injectedFault && (injectedFault.requestName ?? requestName) === requestName;
    if (!isMatch || injectedFault.skipCount-- > 0) return null;
    const { fault } = injectedFault;
    injectedFault = null;
    return fault;
  }

  async function sendRequest(requestName, execute) {
    if (!adapters.network.isOnline()) return dropRequest();
    const { userId: tokenUserId } = device;
    const fault = takeFault(requestName);
    const response = await (fault ? fault(() => execute(tokenUserId)) : execute(tokenUserId));
    device.responses.push({ requestName, response });
    return response;
  }

  async function restart() {
    const launchNumber = ++launchCount;
    // A terminated process receives no response.
    const sendWhileRunning = (...parameters) =>
      sendRequest(...parameters).finally(() => launchNumber !== launchCount && dropRequest());
    const services = { ...adapters, ...createBackendAdapters(device, sendWhileRunning) };
    for (const [name, createService] of Object.entries(SERVICE_FACTORIES)) {
      services[name] = createService(services);
      device[name] = services[name];
      await services[name].load();
    }
  }

  async function signIn(nextUserId) {
    await device.account.signIn({ userId: nextUserId });
    await device.entitlement.refreshEntitlement();
    await waitForOwner(device.history);
  }

  Object.assign(device, {
    restart,
    signIn,
    /** Runs `operation` with this device's clock. */
    run: (operation) => runWithClockOffset(clockOffsetMs, operation),
    sync: () => device.run(() => device.history.syncHistory()),
    getState: () => device.history.store.getState(),
    /** Applies `fault` to one request: the first after `skipCount` that has `requestName`, or any name. */
    injectFault(fault, { requestName, skipCount = 0 } = {}) {
      injectedFault = fault && { fault, requestName, skipCount };
    },
  });
  await device.run(restart);
  if (userId) await device.run(() => signIn(userId));
  return device;
}
