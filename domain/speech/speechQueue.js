// The read-aloud queue as a pure reducer. A reading is `{ marker, passedAt? }`; only a hands-free one has
// `passedAt`. The current reading adds `utterances` (null while its text loads), `utteranceIndex` and `isPaused`.
import { hasNarrativeText } from '../marker.js';

const MAX_WAIT_MS = 90_000;
// The most hands-free readings for markers passed within MAX_WAIT_MS of each other.
const MAX_BURST_READING_COUNT = 3;

export const INITIAL_SPEECH_STATE = { current: null, queue: [], recentPassTimes: [] };

function isPlayable({ passedAt }, recentPassTimes, nowMs) {
  if (passedAt === undefined) return true;
  const burstReadingCount = recentPassTimes.filter((time) => Math.abs(passedAt - time) < MAX_WAIT_MS).length;
  return nowMs - passedAt < MAX_WAIT_MS && burstReadingCount < MAX_BURST_READING_COUNT;
}

/** Hands-free readings expire, so they go first; among them, stories precede listings. */
function getPriority({ marker, passedAt }) {
  if (passedAt === undefined) return 0;
  return hasNarrativeText(marker) ? 2 : 1;
}

function dropExpiredReadings(state, nowMs) {
  return {
    ...state,
    queue: state.queue.filter((reading) => isPlayable(reading, state.recentPassTimes, nowMs)),
  };
}

function startNextReading(state, nowMs) {
  const [next, ...queue] = dropExpiredReadings(state, nowMs).queue;
  if (!next) return { ...state, current: null, queue };
  const passTimes =
    next.passedAt === undefined ? state.recentPassTimes : [...state.recentPassTimes, next.passedAt];
  return {
    current: { ...next, utterances: null, utteranceIndex: 0, isPaused: false },
    queue,
    recentPassTimes: passTimes.slice(-MAX_BURST_READING_COUNT),
  };
}

function enqueuePassedMarkers(state, markers, nowMs) {
  const knownIds = new Set([state.current, ...state.queue].map((reading) => reading?.marker.id));
  const readings = markers
    .filter(({ id }) => !knownIds.has(id))
    .map((marker) => ({ marker, passedAt: nowMs }));
  const queue = [...state.queue, ...readings].sort(
    (first, second) => getPriority(second) - getPriority(first),
  );
  return state.current
    ? dropExpiredReadings({ ...state, queue }, nowMs)
    : startNextReading({ ...state, queue }, nowMs);
}

function updateCurrent(state, changes) {
  return state.current ? { ...state, current: { ...state.current, ...changes } } : state;
}

/** A reading whose text never loaded does not count toward the burst limit. */
function discardCurrent(state) {
  return state.current?.passedAt === undefined
    ? state
    : { ...state, recentPassTimes: state.recentPassTimes.slice(0, -1) };
}

/** Every action carries `nowMs`. */
export function reduceSpeechQueue(state, action) {
  const { nowMs } = action;
  switch (action.type) {
    case 'playRequested': {
      const requestedIds = new Set(action.markers.map(({ id }) => id));
      const handsFreeReadings = state.queue.filter(
        ({ marker, passedAt }) => passedAt !== undefined && !requestedIds.has(marker.id),
      );
      return startNextReading(
        { ...state, queue: [...action.markers.map((marker) => ({ marker })), ...handsFreeReadings] },
        nowMs,
      );
    }
    case 'markersPassed':
      return enqueuePassedMarkers(state, action.markers, nowMs);
    case 'textLoaded':
      return updateCurrent(state, { utterances: action.utterances });
    case 'utteranceSelected':
      return dropExpiredReadings(updateCurrent(state, { utteranceIndex: action.utteranceIndex }), nowMs);
    case 'pauseChanged':
      return updateCurrent(state, { isPaused: action.isPaused });
    case 'readingEnded':
      return startNextReading(state, nowMs);
    case 'readingFailed':
      return startNextReading(discardCurrent(state), nowMs);
    case 'stopRequested':
      return { ...state, current: null, queue: [] };
    default:
      throw new Error(`Unknown speech action type: ${action.type}`);
  }
}

/** The share of the current reading that has been spoken, in 0..1. */
export function getReadingProgress({ utterances, utteranceIndex }) {
  return utterances ? utteranceIndex / utterances.length : 0;
}
