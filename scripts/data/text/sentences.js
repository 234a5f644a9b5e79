// Edits text by whole sentences, with the sentence boundaries that read-aloud uses.
import dropRightWhile from 'lodash/dropRightWhile.js';
import truncate from 'lodash/truncate.js';

import { SENTENCE_END_PATTERN } from '../../../domain/speech/words.js';
import { buildUtterances } from '../../../domain/speechText.js';

const PARAGRAPH_SEPARATOR = '\n\n';
const listFormat = new Intl.ListFormat('en-GB');

export function hasSentenceEnd(text) {
  return SENTENCE_END_PATTERN.test(text);
}

export function endSentence(text) {
  return hasSentenceEnd(text) ? text : `${text.replace(/[,;:]$/, '')}.`;
}

/** "art, commerce and law". */
export function formatList(items) {
  return listFormat.format(items);
}

/** Read-aloud divides a long sentence into clauses, which are joined again here. */
export function splitSentences(paragraph) {
  const sentences = [];
  for (const { displayText } of buildUtterances(paragraph)) {
    const isContinuation = sentences.length > 0 && !hasSentenceEnd(sentences.at(-1));
    sentences.push(isContinuation ? `${sentences.pop()} ${displayText.trim()}` : displayText.trim());
  }
  return sentences;
}

export function removeSentences(text, pattern) {
  const filterParagraph = (paragraph) =>
    splitSentences(paragraph)
      .filter((sentence) => !pattern.test(sentence))
      .join(' ');
  return text
    .split(PARAGRAPH_SEPARATOR)
    .map((paragraph) => (pattern.test(paragraph) ? filterParagraph(paragraph) : paragraph))
    .filter(Boolean)
    .join(PARAGRAPH_SEPARATOR);
}

/** Falls back to a word boundary when the first sentence alone is too long. */
export function truncateAtSentence(text, maxLength) {
  if (text.length <= maxLength) return text;
  let result = '';
  for (const paragraph of text.split(PARAGRAPH_SEPARATOR)) {
    for (const [index, sentence] of splitSentences(paragraph).entries()) {
      const extended = (result + (index === 0 ? PARAGRAPH_SEPARATOR : ' ') + sentence).trimStart();
      if (extended.length > maxLength) return dropTrailingHeading(result) || truncateAtWord(text, maxLength);
      result = extended;
    }
  }
  return result;
}

function dropTrailingHeading(text) {
  return dropRightWhile(text.split(PARAGRAPH_SEPARATOR), (paragraph) => !hasSentenceEnd(paragraph)).join(
    PARAGRAPH_SEPARATOR,
  );
}

export function truncateAtWord(text, maxLength) {
  return truncate(text, { length: maxLength, separator: /[,;:]? /, omission: '…' });
}
