// Plays one list of texts at a time on the speech engine, and holds the audio session while it does.
import pLimit from 'p-limit';

// No utterance lasts this long. iOS reports no errors, so silence past it means that the engine failed.
const STALL_TIMEOUT_MS = 120_000;

export function createUtterancePlayer({ textToSpeech, audioSession }) {
  const runExclusive = pLimit(1);
  let activeRequest = null;
  let lastProgressAt = 0;

  function enqueueUtterances(request) {
    const { texts, rate, onProgress, onDone, onInterrupt, onError } = request;
    // The engine still reports on utterances that an earlier request queued.
    const ignoreWhenStale = (callback) => (event) => {
      if (request !== activeRequest) return;
      lastProgressAt = Date.now();
      callback?.(event);
    };
    texts.forEach((text, index) =>
      textToSpeech.enqueueUtterance(text, {
        rate,
        onStart: ignoreWhenStale(() => onProgress?.(index)),
        onDone: ignoreWhenStale(index === texts.length - 1 ? onDone : undefined),
        onStopped: ignoreWhenStale(onInterrupt),
        onError: ignoreWhenStale(onError),
      }),
    );
  }

  /** Replaces what is playing. Resolves once the engine has every text. Failures go to `onError`. */
  function playTexts(request) {
    activeRequest = request;
    lastProgressAt = Date.now();
    return runExclusive(async () => {
      await textToSpeech.stopUtterances();
      await audioSession.activateSession();
      if (request === activeRequest) enqueueUtterances(request);
    }).catch((error) => {
      if (request === activeRequest) request.onError(error);
    });
  }

  /** Between two readings the session is kept: iOS suspends a background app that releases it. */
  function stopTexts({ shouldKeepSession = false } = {}) {
    activeRequest = null;
    return runExclusive(async () => {
      await textToSpeech.stopUtterances();
      if (!shouldKeepSession) await audioSession.releaseSession();
    });
  }

  const isStalled = () => activeRequest !== null && Date.now() - lastProgressAt > STALL_TIMEOUT_MS;

  return { playTexts, stopTexts, isStalled };
}
