// Wraps fetch so that the dev menu, screenshots and tests can cut the network or break the server.
import { PROJECT_ID } from '../addresses.js';

// Auth, Firestore and Functions. Other requests are for Metro's assets, which a release has on the phone.
const SERVER_URL_PATTERN = new RegExp(`/(identitytoolkit|securetoken)\\.|/${PROJECT_ID}/`);

const createNetworkError = () => new TypeError('Network request failed');

const FAULT_HANDLERS = {
  failing: () => Promise.reject(createNetworkError()),
  hanging: () => new Promise(() => {}),
  losingResponses: (sendRequest) => sendRequest().then(() => Promise.reject(createNetworkError())),
};

export function createFaultyFetch({ baseFetch, isOnline }) {
  let fault = null;

  function fetch(resource, options) {
    const sendRequest = () => baseFetch(resource, options);
    if (!SERVER_URL_PATTERN.test(resource)) return sendRequest();
    if (!isOnline()) return FAULT_HANDLERS.failing();
    // Firestore names its documents in the body.
    const isAffected = fault && `${resource} ${options?.body}`.includes(fault.requestText);
    return isAffected ? FAULT_HANDLERS[fault.mode](sendRequest) : sendRequest();
  }

  /**
   * @param mode `failing`, `hanging`, `losingResponses`, or null for a working server.
   * @param requestText Limits the fault to requests whose URL or body contains it.
   */
  function setServerFault(mode, requestText = '') {
    fault = mode ? { mode, requestText } : null;
  }

  return { fetch, setServerFault };
}
