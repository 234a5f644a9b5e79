import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { mockControls as audio } from 'expo-audio';
import { mockControls as engine, stop as interruptEngine } from 'expo-speech';

import { createAudioSession } from '../../../../src/adapters/audioSession.js';
import { createTextToSpeech } from '../../../../src/adapters/textToSpeech.js';
import { createSettingsService } from '../../../../src/services/settings/settingsService.js';
import { createSpeechService } from '../../../../src/services/speech/speechService.js';
import { buildMarker, buildMarkerSummary } from '../../../support/markerFactories.js';
import { createMarkerServices } from '../../../support/markerServices.js';
import { createMemoryBackend } from '../../../support/memoryBackend.js';

const MILL = buildMarker({ title: 'Old Mill', text: 'It ground corn. It burned in 1900.' });
const FERRY = buildMarker({ title: 'River Ferry', text: 'It carried wagons across.' });
const getPendingTexts = () => engine.getPendingUtterances().map((utterance) => utterance.text);

async function createSpeech({ isPro = true, ...settingChanges } = {}) {
  const services = await createMarkerServices(await createMemoryBackend([MILL, FERRY]), { isPro });
  const settings = createSettingsService(services);
  await settings.updateSettings({ isHandsFreeEnabled: true, ...settingChanges });
  const adapters = { textToSpeech: createTextToSpeech(), audioSession: createAudioSession() };
  return { ...services, speech: createSpeechService({ ...services, ...adapters, settings }) };
}

async function finishReading() {
  engine.finishAllUtterances();
  await yieldToEventLoop();
}

afterEach(() => jest.restoreAllMocks());

test('hands the title and every sentence to the native queue at once', async () => {
  const { speech } = await createSpeech();
  await speech.queuePassedMarkers([buildMarkerSummary(MILL)]);
  expect(getPendingTexts()).toEqual(['Old Mill', 'It ground corn.', 'It burned in 1900.']);
});

test('speaks at the rate in the settings', async () => {
  const { speech } = await createSpeech({ speechRate: 1.3 });
  await speech.playMarker(MILL);
  expect(engine.getPendingUtterances()[0].rate).toBe(1.3);
});

test('plays with the silent switch on, in the background and over lowered audio', async () => {
  const { speech } = await createSpeech();
  await speech.playMarker(MILL);
  expect(audio.getSession()).toEqual({
    isActive: true,
    mode: { playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'duckOthers' },
  });
});

test('releases the audio session after the last sentence', async () => {
  const { speech } = await createSpeech();
  await speech.playMarker(MILL);
  await finishReading();
  expect(audio.getSession().isActive).toBe(false);
});

test('silences the engine on pause', async () => {
  const { speech } = await createSpeech();
  await speech.playMarker(MILL);
  await speech.pausePlayback();
  expect(getPendingTexts()).toEqual([]);
});

test('resumes at the sentence that was paused', async () => {
  const { speech } = await createSpeech();
  await speech.playMarker(MILL);
  engine.finishUtterance();
  await speech.pausePlayback();
  await speech.resumePlayback();
  expect(getPendingTexts()).toEqual(['It ground corn.', 'It burned in 1900.']);
});

test('pauses when the system stops the engine', async () => {
  const { speech } = await createSpeech();
  await speech.playMarker(MILL);
  await interruptEngine();
  expect(speech.store.getState().current.isPaused).toBe(true);
});

test('skips to the next queued marker', async () => {
  const { speech } = await createSpeech();
  await speech.playMarkers([MILL, FERRY]);
  await speech.skipReading();
  expect(getPendingTexts()[0]).toBe('River Ferry');
});

test('stays silent when stopped while the text is loading', async () => {
  const { speech } = await createSpeech();
  await Promise.all([speech.playMarker(buildMarkerSummary(MILL)), speech.stopPlayback()]);
  expect(engine.getSpokenTexts()).toEqual([]);
});

test('reads two passed markers one after the other', async () => {
  const { speech } = await createSpeech();
  await Promise.all([speech.queuePassedMarkers([FERRY]), speech.queuePassedMarkers([MILL])]);
  await finishReading();
  expect(engine.getSpokenTexts().slice(0, 3)).toEqual([
    'River Ferry',
    'It carried wagons across.',
    'Old Mill',
  ]);
});

test('reports as played only the markers whose text could be read', async () => {
  const { speech } = await createSpeech();
  const playedIds = [];
  speech.subscribeToPlayed((markerId) => playedIds.push(markerId));
  await speech.queuePassedMarkers([buildMarkerSummary({ title: 'Not on the server' }), MILL]);
  await finishReading();
  expect(playedIds).toEqual([MILL.id]);
});

test('recovers at the next pass when the engine has stopped reporting', async () => {
  const { speech } = await createSpeech();
  await speech.queuePassedMarkers([MILL]);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 300_000);
  await speech.queuePassedMarkers([FERRY]);
  expect(getPendingTexts()[0]).toBe('River Ferry');
});

test.each([{ isPro: false }, { isHandsFreeEnabled: false }])(
  'reads no passed marker with %j',
  async (options) => {
    const { speech } = await createSpeech(options);
    await speech.queuePassedMarkers([MILL]);
    expect(engine.getSpokenTexts()).toEqual([]);
  },
);

test('stops reading when Pro ends', async () => {
  const { speech, entitlement } = await createSpeech();
  speech.start();
  await speech.playMarker(MILL);
  entitlement.store.setState({ isPro: false });
  await yieldToEventLoop();
  expect(getPendingTexts()).toEqual([]);
});
