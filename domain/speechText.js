// Turns a marker's text into sentences for the speech engine, with abbreviations and year ranges in words.
import { interpretWord, parseWord } from './speech/words.js';

// Android drops an utterance over 4,000 characters without a callback, and a pause restarts the current one.
export const MAX_UTTERANCE_LENGTH = 400;
// From this length, a sentence is also divided at its next comma or semicolon.
const CLAUSE_BREAK_LENGTH = 280;
const WORDS_PER_MINUTE = 160;
const WORD_PATTERN = new RegExp(`\\S{1,${MAX_UTTERANCE_LENGTH}}`, 'g');
const YEAR_RANGE_PATTERN = /(^|[^\d-])(1\d{3}|20\d{2}) ?[-–] ?(\d{4}|\d{1,2})(?![\w-])/g;

/** "1861-65" becomes "1861 to 1865", and "1898-02" becomes "1898 to 1902". */
function expandYearRange(_match, precedingText, startText, endText) {
  const endYear = Number(startText.slice(0, -endText.length) + endText);
  const hasRolledOver = endText.length < 4 && endYear < Number(startText);
  return `${precedingText}${startText} to ${hasRolledOver ? endYear + 10 ** endText.length : endYear}`;
}

function buildParagraphUtterances(paragraph) {
  const words = (paragraph.match(WORD_PATTERN) ?? []).map(parseWord);
  const utterances = [];
  let isUtteranceOpen = false;
  words.forEach((word, index) => {
    const { spokenText, endsSentence } = interpretWord(words[index - 1], word, words[index + 1]);
    const utterance = utterances[utterances.length - 1];
    if (isUtteranceOpen && utterance.displayText.length + word.text.length < MAX_UTTERANCE_LENGTH) {
      utterance.displayText += ` ${word.text}`;
      utterance.spokenText += ` ${spokenText}`;
      const endsLongClause = utterance.displayText.length >= CLAUSE_BREAK_LENGTH && /[,;]$/.test(word.text);
      isUtteranceOpen = !endsSentence && !endsLongClause;
    } else {
      utterances.push({ displayText: word.text, spokenText });
      isUtteranceOpen = !endsSentence;
    }
  });
  return utterances.map(({ displayText, spokenText }) => ({
    displayText,
    spokenText: spokenText.replace(YEAR_RANGE_PATTERN, expandYearRange).replace(/ ?& ?/g, ' and '),
  }));
}

/** The utterances of `text`, as one array per paragraph. */
export function buildParagraphs(text) {
  return text
    .split('\n')
    .map(buildParagraphUtterances)
    .filter((utterances) => utterances.length > 0);
}

/** Returns `[{ displayText, spokenText }]`. The display texts hold every word of `text`, in order. */
export function buildUtterances(text) {
  return buildParagraphs(text).flat();
}

/** A whole reading. Utterance 0 is the title, and tells the listener when a model wrote the text. */
export function buildMarkerUtterances({ title, text, textType }) {
  const spokenTitle = buildUtterances(title)
    .map((utterance) => utterance.spokenText)
    .join(' ');
  const spokenText = textType === 'ai_summary' ? `${spokenTitle}. An A.I. summary.` : spokenTitle;
  return [{ displayText: title, spokenText }, ...buildUtterances(text)];
}

export function estimateListeningMinutes(text, speechRate) {
  return Math.max(1, Math.round(text.split(/\s+/).length / (WORDS_PER_MINUTE * speechRate)));
}
