import { randomUUID } from 'node:crypto';

import { parsePositionText, submissionSchema } from '../../domain/submission.js';
import { buildSubmissionFields } from '../support/contributionFactories.js';

function parseSubmission(overrides) {
  return submissionSchema.safeParse(buildSubmissionFields({ id: randomUUID(), photoUrls: [], ...overrides }));
}

describe('submissionSchema', () => {
  it.each([
    ['the lower limits', { title: 'abc', text: 'a'.repeat(20), lat: -90, lng: -180 }],
    [
      'the upper limits',
      { title: 'a'.repeat(120), text: 'a'.repeat(5000), lat: 90, lng: 180, photoUrls: [...'abcd'] },
    ],
  ])('accepts %s', (_name, fields) => {
    expect(parseSubmission(fields).success).toBe(true);
  });

  it.each([
    ['a title of 2 characters and spaces', { title: ' ab  ' }],
    ['a title of 121 characters', { title: 'a'.repeat(121) }],
    ['a text of 19 characters', { text: 'a'.repeat(19) }],
    ['a text of 5,001 characters', { text: 'a'.repeat(5001) }],
    ['an unknown category', { category: 'cafe' }],
    ['a latitude above 90', { lat: 90.01 }],
    ['a longitude below -180', { lng: -180.01 }],
    ['5 photos', { photoUrls: [...'abcde'] }],
    ['one photo twice', { photoUrls: ['a', 'a'] }],
  ])('refuses %s', (_name, fields) => {
    expect(parseSubmission(fields).error.issues[0].path).toEqual(Object.keys(fields));
  });

  it('stores a blank source note as null', () => {
    expect(parseSubmission({ sourceNote: '  ' }).data.sourceNote).toBeNull();
  });
});

describe('parsePositionText', () => {
  it('reads a decimal comma and a typographic minus', () => {
    expect(parsePositionText({ lat: ' 30,25 ', lng: '−97.5' })).toEqual({ lat: 30.25, lng: -97.5 });
  });

  it.each(['', '-', '30 N', '0x10', '91'])('returns null for the latitude "%s"', (lat) => {
    expect(parsePositionText({ lat, lng: '0' })).toBeNull();
  });
});
