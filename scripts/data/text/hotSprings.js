// Keeps a hot spring's text from reading as an invitation to bathe: no source says which ones are safe.
import { MAX_TEXT_LENGTH } from '../../../domain/marker.js';
import { removeSentences, truncateAtSentence } from './sentences.js';

const WARNING =
  'Thermal water can scald or cause illness, so stay out of it unless the site’s operator says otherwise.';
const INVITATION_PATTERN =
  /\b(soak|soaks|soaking|swim|swimming|swimsuits?|bathe|bathing|a dip|clothing.optional)\b/i;

export function addHotSpringWarning(entry) {
  if (entry.category !== 'hot_spring') return entry;
  const separator = entry.textType === 'listing' ? ' ' : '\n\n';
  const maxLength = MAX_TEXT_LENGTH - separator.length - WARNING.length;
  const text = truncateAtSentence(removeSentences(entry.text, INVITATION_PATTERN), maxLength);
  return { ...entry, text: (text + separator + WARNING).trim() };
}

/** Whether a site that its agency files as a point of interest is a hot spring. */
export function isThermalFeature(title, prose = '') {
  if (/\b(hot springs?|geyser)\s*$/i.test(title)) return true;
  return (
    /\b(springs?|pools?)\s*$/i.test(title) &&
    /\b((hydro|geo)?thermal|hot springs?|sinter|erupt\w*)\b/i.test(prose)
  );
}
