// Rewrites text typed in capitals. Each word takes the form that it most often has in the dataset's other
// texts, which keeps the capitals of names.
import capitalize from 'lodash/capitalize.js';
import once from 'lodash/once.js';

import { isAcronym } from './titles.js';

const UPPER_CASE_RUN_PATTERN = /(?<!\p{L})\p{Lu}[^\p{Ll}\n]{40,}(?!\p{L})/gu;
const WORD_PATTERN = /\p{L}+(?:['’]\p{L}+)?/gu;
// A word after a lower-case letter and a space cannot owe its capital to the start of a sentence.
const MID_SENTENCE_WORD_PATTERN = /(?<=\p{Ll},? )\p{L}+(?:['’]\p{L}+)?/gu;
const MIN_RUN_WORD_COUNT = 6;

/** Returns the function that gives an upper-case word's usual form. A word never seen is taken for a name. */
function learnWordForms(texts) {
  const counts = new Map();
  for (const text of texts) {
    for (const word of text.match(MID_SENTENCE_WORD_PATTERN) ?? [])
      counts.set(word, (counts.get(word) ?? 0) + 1);
  }
  const getCount = (form) => counts.get(form) ?? 0;
  return (word) =>
    getCount(word.toLowerCase()) > getCount(capitalize(word)) ? word.toLowerCase() : capitalize(word);
}

function convertRun(run, getUsualForm) {
  const converted = run.replace(WORD_PATTERN, (word, index) => {
    const isInitial = word.length === 1 && run[index + 1] === '.';
    return isInitial || isAcronym(word) ? word : getUsualForm(word);
  });
  return converted.replace(/(?<=^|[.!?]["”]? )\p{Ll}/gu, (letter) => letter.toUpperCase());
}

/** @param referenceTexts Read only if some text needs converting. */
export function createCaseRestorer(referenceTexts) {
  const getWordForms = once(() => learnWordForms(referenceTexts));
  return (text) =>
    text.replace(UPPER_CASE_RUN_PATTERN, (run) =>
      run.match(/\p{Lu}{3,}/gu)?.length >= MIN_RUN_WORD_COUNT ? convertRun(run, getWordForms()) : run,
    );
}
