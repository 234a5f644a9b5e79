// A speech engine with a native-style queue that a test advances by hand.
const MAX_INPUT_LENGTH = 4000;
let pendingUtterances = [];
let allUtterances = [];

export function speak(text, options) {
  // Android drops longer text and fires no callback.
  if (text.length > MAX_INPUT_LENGTH) return;
  allUtterances.push({ text, ...options });
  pendingUtterances.push({ text, ...options });
  if (pendingUtterances.length === 1) options.onStart();
}

export async function stop() {
  pendingUtterances.splice(0).forEach((utterance) => utterance.onStopped());
}

function finishUtterance() {
  pendingUtterances.shift().onDone();
  pendingUtterances[0]?.onStart();
}

export const mockControls = {
  /** Every text that the engine was given. */
  getSpokenTexts: () => allUtterances.map((utterance) => utterance.text),
  getPendingUtterances: () => pendingUtterances,
  finishUtterance,
  finishAllUtterances() {
    while (pendingUtterances.length > 0) finishUtterance();
  },
  reset() {
    pendingUtterances = [];
    allUtterances = [];
  },
};
