// Turns source text into plain paragraphs separated by one blank line.
import { decodeHTMLStrict } from 'entities';
import { compile } from 'html-to-text';
import iconv from 'iconv-lite';

const BLOCK_TAGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'ul', 'ol', 'li', 'blockquote', 'tr', 'td', 'th'];
const SKIPPED_TAGS = ['img', 'hr', 'figure', 'iframe', 'style', 'script'];

export const convertHtmlToText = compile({
  wordwrap: false,
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    ...BLOCK_TAGS.map((selector) => ({ selector, format: 'block' })),
    ...SKIPPED_TAGS.map((selector) => ({ selector, format: 'skip' })),
  ],
});

/**
 * Restores the characters that were encoded as UTF-8 and decoded as Windows-1252. The last byte of a closing
 * quotation mark has no character in that encoding, so the mark is put in directly.
 */
export function restoreUtf8(text) {
  return text
    .replace(/â€[\u009dﾝ]/g, '”')
    .replace(/â€.|[ÂÃÊ]\P{ASCII}/gu, (characters) =>
      iconv.encode(characters, 'windows-1252').toString('utf8'),
    )
    .replace(/Â(?=\s|$)/g, '');
}

/** Collapses white space, drops invisible and decorative characters, and repairs the spacing of punctuation. */
export function cleanLine(text) {
  return decodeHTMLStrict(text ?? '')
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .replace(/[\p{Cc}\p{Cf}\p{Co}\ufffc]/gu, '')
    .replace(/ ?([*.] ){2,}[*.]+ ?/g, ' … ')
    .replace(/\*+|_{2,}/g, ' ')
    .replace(/(?<=\p{Ll}{3}[.!?]|\d{4}\.)(?=\p{Lu}\p{Ll})/gu, ' ')
    .replace(/(?<=\p{L}\.)\.(?= \p{Lu}|$)/gu, '')
    .replace(/(?<=\p{L})[´`]/gu, '’')
    .replace(/(?<=\p{Ll})["“](?=\p{Lu})/gu, ' $&')
    .replace(/(?<=\d)--(?=\d)/g, '–')
    .replace(/ +(?=[,;]|\.(?: |$)(?!\.))/g, '')
    .replace(/ {2,}/g, ' ')
    .trim();
}

/** Every line break starts a paragraph. */
export function cleanText(text) {
  return (text ?? '')
    .split(/[\r\n]+/)
    .map(cleanLine)
    .filter(Boolean)
    .join('\n\n');
}

/** For text that is wrapped like the lines of a sign: only a blank line starts a paragraph. */
export function unwrapLines(text) {
  return text
    .split(/\n\s*\n/)
    .map(cleanLine)
    .filter(Boolean)
    .join('\n\n');
}
