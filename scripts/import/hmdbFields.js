// An HMdb.org export names no source and has HTML in its cells. Its rows are recognized by their link.
import { compile } from 'html-to-text';
import mapValues from 'lodash/mapValues.js';

const HMDB_LINK = /^https?:\/\/(www\.)?hmdb\.org\/m\.asp\?m=\d+$/i;
const convertHtml = compile({ wordwrap: false, selectors: [{ selector: 'a', format: 'inline' }] });

export function isHmdbRow(fields) {
  return !fields.source && HMDB_LINK.test(fields.sourceUrl);
}

export function convertHmdbFields({ title, locality, erectedBy, ...otherFields }) {
  return {
    ...otherFields,
    ...mapValues({ title, locality, erectedBy }, (html) => html && convertHtml(String(html))),
    source: 'HMdb.org',
  };
}
