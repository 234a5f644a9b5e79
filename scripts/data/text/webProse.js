// Extracts the prose from an agency's web page, without the headings, links and visitor logistics around it.
import { cleanText, convertHtmlToText, restoreUtf8 } from './cleanText.js';
import { hasSentenceEnd, removeSentences } from './sentences.js';

// Nothing after one of these headings is part of the story.
const APPENDIX_PATTERN =
  /\n\n(site information|sources?|references?|notes?|footnotes|endnotes|bibliography|works cited|citations|further reading|additional resources):?(\n\n[^]*)?$/i;
const WEB_REFERENCE_PATTERN =
  /https?:|www\.|\w\.(gov|org|com)\b|\S@\w|\d{3}\)?[ .-]\d{3}[.-]\d{4}|\b(click|web ?site|web ?page|this page|this link|download|nps app|recreation\.gov)\b|\b(for more|find out more|learn more|read more|more information)\b/i;
// A sign's page can describe its layout for blind visitors, and label each piece of its wording.
const LAYOUT_PATTERN =
  /^((\w+ )?(description|layout)s?\b[^:.]{0,25}|view from wayside|directions[^:.]{0,25}|map|(\w+ )?credits?):/i;
const LABEL_PATTERN = /^[-•·] ?|\b(MAIN |RELATED )?(TEXT|CAPTION|QUOTE)( #?\d)?: ?/g;
const FOOTNOTE_MARK_PATTERN = / ?\[(\d+|[ivx]+)\]|(?<=([a-z]{3}|\d{4})[.,]["”]?)\d{1,2}(?= [A-Z]|\n|$)/g;
// A paragraph this long is prose even when its last full stop is missing.
const MAX_HEADING_LENGTH = 120;

export function extractProse(html) {
  const text = cleanText(restoreUtf8(convertHtmlToText(html ?? '')))
    .replace(APPENDIX_PATTERN, '')
    .replace(FOOTNOTE_MARK_PATTERN, '');
  return removeSentences(text, WEB_REFERENCE_PATTERN)
    .split('\n\n')
    .filter((paragraph) => hasSentenceEnd(paragraph) || paragraph.length > MAX_HEADING_LENGTH)
    .filter((paragraph) => !LAYOUT_PATTERN.test(paragraph))
    .map((paragraph) => paragraph.replace(LABEL_PATTERN, '').replace(/~(?=\d)/g, 'about '))
    .join('\n\n');
}
