// A silent speech engine that takes as long as a voice would. Headless Chromium has no voices.
const MS_PER_CHARACTER = 65;

export function createTextToSpeechStandIn() {
  const pendingUtterances = [];
  let timer;

  function startUtterance() {
    const { text, rate, onStart } = pendingUtterances[0];
    timer = setTimeout(finishUtterance, (text.length * MS_PER_CHARACTER) / rate);
    onStart();
  }

  function finishUtterance() {
    pendingUtterances.shift().onDone();
    if (pendingUtterances.length > 0) startUtterance();
  }

  return {
    enqueueUtterance(text, options) {
      if (pendingUtterances.push({ text, ...options }) === 1) startUtterance();
    },
    async stopUtterances() {
      clearTimeout(timer);
      pendingUtterances.length = 0;
    },
  };
}
