import { INITIAL_SPEECH_STATE, reduceSpeechQueue } from '../../../domain/speech/speechQueue.js';
import { buildMarkerSummary } from '../../support/markerFactories.js';

const buildStory = (id) => buildMarkerSummary({ id });
const buildListing = (id) => buildMarkerSummary({ id, textType: 'listing' });
const passAt = (seconds, ...markers) => ({ type: 'markersPassed', markers, nowMs: seconds * 1000 });
const playAt = (seconds, ...markers) => ({ type: 'playRequested', markers, nowMs: seconds * 1000 });
const endAt = (seconds) => ({ type: 'readingEnded', nowMs: seconds * 1000 });
const failAt = (seconds) => ({ type: 'readingFailed', nowMs: seconds * 1000 });

function getStartedIds(actions) {
  const startedIds = [];
  let state = INITIAL_SPEECH_STATE;
  for (const action of actions) {
    const previousReading = state.current;
    state = reduceSpeechQueue(state, action);
    if (state.current && state.current !== previousReading) startedIds.push(state.current.marker.id);
  }
  return startedIds;
}

test('does not start a passed marker while another is being read', () => {
  expect(getStartedIds([passAt(0, buildStory('a')), passAt(5, buildStory('b'))])).toEqual(['a']);
});

test('reads a story before a listing that was passed earlier', () => {
  const actions = [
    passAt(0, buildStory('a')),
    passAt(1, buildListing('b')),
    passAt(2, buildStory('c')),
    endAt(10),
    endAt(20),
  ];
  expect(getStartedIds(actions)).toEqual(['a', 'c', 'b']);
});

test.each([
  [89, ['a', 'b']],
  [90, ['a']],
])('after a wait of %d seconds, starts %j', (seconds, expectedIds) => {
  expect(getStartedIds([passAt(0, buildStory('a'), buildStory('b')), endAt(seconds)])).toEqual(expectedIds);
});

test('reads three of 23 short listings in one square', () => {
  const actions = Array.from({ length: 23 }, (_, index) => [
    passAt(index * 2, buildListing(`${index}`)),
    endAt(index * 2 + 1),
  ]);
  expect(getStartedIds(actions.flat())).toHaveLength(3);
});

test('reads again after leaving a crowded square', () => {
  const square = [passAt(0, ...['a', 'b', 'c', 'd'].map(buildStory)), endAt(5), endAt(10), endAt(15)];
  expect(getStartedIds([...square, passAt(120, buildStory('e'))])).toEqual(['a', 'b', 'c', 'e']);
});

test('does not count failed readings toward the three', () => {
  const actions = [passAt(0, ...['a', 'b', 'c', 'd'].map(buildStory)), failAt(1), failAt(2), failAt(3)];
  expect(getStartedIds(actions)).toContain('d');
});

test('never drops a marker that the user asked to hear', () => {
  expect(getStartedIds([playAt(0, buildStory('a'), buildStory('b')), endAt(600)])).toEqual(['a', 'b']);
});

test('does not repeat a queued marker that the user has played', () => {
  const actions = [passAt(0, buildStory('a'), buildStory('b')), playAt(1, buildStory('b')), endAt(10)];
  expect(getStartedIds(actions)).toEqual(['a', 'b']);
});
