// Reads markers aloud, on request and hands-free. It uses no timers, which Android pauses in the background.
import { createStore } from 'zustand/vanilla';

import { FEATURES } from '../../../domain/access.js';
import { AppError } from '../../../domain/errors.js';
import { INITIAL_SPEECH_STATE, reduceSpeechQueue } from '../../../domain/speech/speechQueue.js';
import { buildMarkerUtterances } from '../../../domain/speechText.js';
import { createUtterancePlayer } from './utterancePlayer.js';

const SAMPLE_TEXT = 'This is how Wayside will read the markers along your way.';
const ENGINE_ERROR_MESSAGE =
  'Your phone’s voice isn’t available right now. Check its text-to-speech settings.';

export function createSpeechService({ textToSpeech, audioSession, settings, entitlement, markers }) {
  const store = createStore(() => ({ ...INITIAL_SPEECH_STATE, error: null }));
  const player = createUtterancePlayer({ textToSpeech, audioSession });
  const playedListeners = new Set();
  const getCurrent = () => store.getState().current;
  const canReadAloud = () => entitlement.canUse(FEATURES.readAloud);
  const isHandsFreeActive = () => settings.store.getState().isHandsFreeEnabled && canReadAloud();

  function updateQueue(action) {
    store.setState(reduceSpeechQueue(store.getState(), { ...action, nowMs: Date.now() }));
  }

  /** Applies `action`, then makes the engine match the new state. */
  async function dispatchAction(action) {
    updateQueue(canReadAloud() ? action : { type: 'stopRequested' });
    const current = getCurrent();
    if (!current || current.isPaused) await player.stopTexts();
    else if (current.utterances) await speakReading(current);
    else await loadText(current.marker);
  }

  function failReading(error) {
    // A hands-free failure stays silent: the marker remains on the trip as unplayed.
    if (getCurrent().passedAt === undefined) store.setState({ error });
    return dispatchAction({ type: 'readingFailed' });
  }

  async function loadText(summary) {
    const isStillCurrent = () => getCurrent()?.marker === summary;
    try {
      await player.stopTexts({ shouldKeepSession: true });
      const marker = summary.text
        ? summary
        : (await markers.getMarker(summary.id, { summary, isCachePreferred: true })).marker;
      if (isStillCurrent())
        await dispatchAction({ type: 'textLoaded', utterances: buildMarkerUtterances(marker) });
    } catch (error) {
      if (isStillCurrent()) await failReading(error);
    }
  }

  function speakReading({ utterances, utteranceIndex }) {
    return player.playTexts({
      texts: utterances.slice(utteranceIndex).map((utterance) => utterance.spokenText),
      rate: settings.store.getState().speechRate,
      onProgress: (offset) =>
        updateQueue({ type: 'utteranceSelected', utteranceIndex: utteranceIndex + offset }),
      onDone: finishReading,
      onInterrupt: pausePlayback,
      onError: (cause) =>
        failReading(
          new AppError('internal', `Speech failed: ${cause.message}`, {
            userMessage: ENGINE_ERROR_MESSAGE,
            cause,
          }),
        ),
    });
  }

  function finishReading() {
    const markerId = getCurrent()?.marker.id;
    if (markerId) playedListeners.forEach((listener) => listener(markerId));
    return dispatchAction({ type: 'readingEnded' });
  }

  function pausePlayback() {
    return dispatchAction({ type: 'pauseChanged', isPaused: true });
  }

  /** Resolves once the engine has the first reading, so that a background task can await it. */
  async function queuePassedMarkers(summaries) {
    if (summaries.length === 0 || !isHandsFreeActive()) return;
    const action = { type: 'markersPassed', markers: summaries };
    if (getCurrent()) updateQueue(action);
    else await dispatchAction(action);
    if (player.isStalled()) await dispatchAction({ type: 'readingFailed' });
  }

  /** Lets the user hear the current rate: in the reading that is playing, or else in a sample. */
  function previewRate() {
    if (getCurrent()) return dispatchAction({ type: 'pauseChanged', isPaused: false });
    const onEnd = () => player.stopTexts();
    const rate = settings.store.getState().speechRate;
    return player.playTexts({
      texts: [SAMPLE_TEXT],
      rate,
      onDone: onEnd,
      onInterrupt: onEnd,
      onError: onEnd,
    });
  }

  const playMarkers = (summaries) => dispatchAction({ type: 'playRequested', markers: summaries });
  const stopPlayback = () => dispatchAction({ type: 'stopRequested' });

  return {
    store,
    start: () =>
      entitlement.store.subscribe(() => {
        if (getCurrent() && !canReadAloud()) stopPlayback();
      }),
    isHandsFreeActive,
    queuePassedMarkers,
    playMarkers,
    playMarker: (marker) => playMarkers([marker]),
    pausePlayback,
    resumePlayback: () => dispatchAction({ type: 'pauseChanged', isPaused: false }),
    rewindSentence: () =>
      dispatchAction({
        type: 'utteranceSelected',
        utteranceIndex: Math.max(0, (getCurrent()?.utteranceIndex ?? 0) - 1),
      }),
    skipReading: finishReading,
    stopPlayback,
    previewRate,
    /** Calls `listener(markerId)` when a reading ends or is skipped. Returns the unsubscribe function. */
    subscribeToPlayed(listener) {
      playedListeners.add(listener);
      return () => playedListeners.delete(listener);
    },
  };
}
