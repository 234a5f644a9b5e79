import fc from 'fast-check';

import { buildMarkerUtterances, buildUtterances, MAX_UTTERANCE_LENGTH } from '../../domain/speechText.js';
import { buildMarker } from '../support/markerFactories.js';

const getSpokenTexts = (text) => buildUtterances(text).map((utterance) => utterance.spokenText);
const getDisplayTexts = (text) => buildUtterances(text).map((utterance) => utterance.displayText);

test.each([
  ["Dr. Smith built St. Mary's on Main St.", "Doctor Smith built Saint Mary's on Main Street."],
  ['Gen. Lee sent Col. Gray to Ft. Davis.', 'General Lee sent Colonel Gray to Fort Davis.'],
  ['Built ca. 1850.', 'Built circa 1850.'],
  ['He served 1861-65.', 'He served 1861 to 1865.'],
  ['Mayor (1898–02).', 'Mayor (1898 to 1902).'],
  ['Grave is 1 mi. N.W.', 'Grave is 1 mile northwest.'],
  ['It stood 300 ft. from Oak Dr. until 1900.', 'It stood 300 feet from Oak Drive until 1900.'],
  ['Old St. Paul Church', 'Old Saint Paul Church'],
  ['Gen. Barry St. Leger', 'General Barry Saint Leger'],
  ['The Lamar St. Bridge', 'The Lamar Street Bridge'],
  ['The Gulf Oil Co. built it.', 'The Gulf Oil Company built it.'],
  ['GEN. SAM HOUSTON', 'General SAM HOUSTON'],
  ['The Atchison & Topeka line', 'The Atchison and Topeka line'],
  ['Listed on 1976-05-11.', 'Listed on 1976-05-11.'],
])('speaks "%s" as one sentence, "%s"', (text, expected) => {
  expect(getSpokenTexts(text)).toEqual([expected]);
});

test.each([
  [['J. E. B. Stuart met John A. Smith of the U.S. Army.']],
  [['He lived on Main St.', 'The house burned.']],
  [['She served in World War I.', 'Her son did not.']],
  [['He said, "We stay."', 'Nobody left.']],
  [['They said no.', 'Work went on.']],
])('divides the text into %j', (sentences) => {
  expect(getDisplayTexts(sentences.join(' '))).toEqual(sentences);
});

test('ends a sentence at a paragraph break', () => {
  expect(getDisplayTexts('Front side\n\nBuilt in 1850.')).toEqual(['Front side', 'Built in 1850.']);
});

test.each([
  ['words', 'stone '.repeat(834)],
  ['letters', 'a'.repeat(5000)],
])('divides 5,000 characters of %s without a full stop into short utterances', (_description, text) => {
  const lengths = getSpokenTexts(text).map((spokenText) => spokenText.length);
  expect(Math.max(...lengths)).toBeLessThanOrEqual(MAX_UTTERANCE_LENGTH);
});

test('keeps every character of the text, in order', () => {
  const token = fc.oneof(
    fc.constantFrom('St.', 'Dr.', 'The', 'A.', '1861-65', '\n', '.', 'x'.repeat(500)),
    fc.string({ unit: 'binary' }),
  );
  const removeWhitespace = (text) => text.replace(/\s/g, '');
  fc.assert(
    fc.property(fc.array(token, { size: 'medium' }), (tokens) => {
      const text = tokens.join(' ');
      expect(removeWhitespace(getDisplayTexts(text).join(''))).toBe(removeWhitespace(text));
    }),
  );
});

test('tells the listener that a model wrote the text', () => {
  const [title] = buildMarkerUtterances(buildMarker({ title: 'Ft. Davis', textType: 'ai_summary' }));
  expect(title.spokenText).toBe('Fort Davis. An A.I. summary.');
});
