import { cleanText, restoreUtf8, unwrapLines } from '../../../../scripts/data/text/cleanText.js';
import { addHotSpringWarning } from '../../../../scripts/data/text/hotSprings.js';
import { createCaseRestorer } from '../../../../scripts/data/text/sentenceCase.js';
import { truncateAtSentence } from '../../../../scripts/data/text/sentences.js';
import { extractProse } from '../../../../scripts/data/text/webProse.js';

test.each([
  ['decodes entities', 'Mill &amp; dam', 'Mill & dam'],
  ['keeps paragraphs', 'One.\r\n\r\n\r\nTwo.', 'One.\n\nTwo.'],
  ['separates joined sentences', 'It burned.The town moved.', 'It burned. The town moved.'],
  ['separates an opening quotation mark', 'It printed the"Echo."', 'It printed the "Echo."'],
  ['joins a range with one dash', 'Ada (1816--1888)', 'Ada (1816–1888)'],
  ['drops decorative asterisks', 'It burned.***', 'It burned.'],
])('cleanText %s', (_, text, expected) => {
  expect(cleanText(text)).toBe(expected);
});

test('unwrapLines joins the lines within a paragraph', () => {
  expect(unwrapLines('Built\nin 1850.\n\nBurned\nin 1900.')).toBe('Built in 1850.\n\nBurned in 1900.');
});

describe('restoreUtf8', () => {
  test('restores mis-decoded characters', () => {
    expect(restoreUtf8('RenÃ©â€™s â€œmillâ€\u009d')).toBe('René’s “mill”');
  });

  test('leaves correct characters as they are', () => {
    expect(restoreUtf8('Château de SÃO Łukasz’s')).toBe('Château de SÃO Łukasz’s');
  });
});

test.each([
  ['headings', '<h2>History</h2><p>It burned.</p>'],
  ['references to the web', '<p>It burned. <a href="/x">Click here</a> for hours.</p>'],
  ['footnote marks', '<p>It burned.<sup>2</sup></p>'],
  ['the list of sources', '<p>It burned.</p><h3>Sources</h3><p>Alder, A History.</p>'],
  ['a description of the layout', '<p>WAYSIDE LAYOUT: A wide panel.</p><p>TEXT: It burned.</p>'],
])('extractProse drops %s', (_, html) => {
  expect(extractProse(html)).toBe('It burned.');
});

describe('truncateAtSentence', () => {
  test('does not end at an abbreviation', () => {
    expect(truncateAtSentence('It burned. Then Dr. Alder rebuilt it.', 25)).toBe('It burned.');
  });

  test('keeps the paragraphs that fit', () => {
    expect(truncateAtSentence('It rose.\n\nIt fell. It rose again.', 25)).toBe('It rose.\n\nIt fell.');
  });

  test('ends at a word when no sentence fits', () => {
    expect(truncateAtSentence('one two three four five', 15)).toBe('one two three…');
  });
});

test('text in capitals takes the case that its words have elsewhere', () => {
  const restoreCase = createCaseRestorer([
    'Later the mill was sold by a son of Alder and it burned in winter.',
  ]);
  expect(restoreCase('THE MILL WAS SOLD BY J. ALDER IN 1850. IT BURNED IN WINTER.')).toBe(
    'The mill was sold by J. Alder in 1850. It burned in winter.',
  );
});

test('a hot spring has a warning in place of an invitation to bathe', () => {
  const { text } = addHotSpringWarning({
    category: 'hot_spring',
    textType: 'description',
    text: 'A resort stood here. Enjoy a long soak.',
  });
  expect(text).toMatch(/^A resort stood here\.\n\nThermal water can scald/);
});
