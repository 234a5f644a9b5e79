import { buildMarkerLink, buildTripLink } from '../../../domain/links.js';
import { getRouteForLink } from '../../../src/navigation/deepLinks.js';

const ID = '3f2b8c1e-5d4a-4b6f-9c7e-1a2b3c4d5e6f';

test.each([
  [buildMarkerLink(ID), { name: 'MarkerDetail', params: { markerId: ID, autoplay: false } }],
  [
    buildMarkerLink(ID, { autoplay: true }),
    { name: 'MarkerDetail', params: { markerId: ID, autoplay: true } },
  ],
  [
    `wayside://marker/${ID.toUpperCase()}/`,
    { name: 'MarkerDetail', params: { markerId: ID, autoplay: false } },
  ],
  [buildTripLink(ID), { name: 'TripDetail', params: { sessionId: ID } }],
  [`wayside://submissions/${ID}`, { name: 'MySubmissions', params: { submissionId: ID } }],
  ['wayside://', null],
])('routes %s', (url, expectedRoute) => {
  expect(getRouteForLink(url)).toEqual(expectedRoute);
});

test.each([
  'wayside://marker/',
  'wayside://marker/%E0%A4%A',
  `wayside://marker/../users/${ID}`,
  `wayside://marker/${ID}/extra`,
  `wayside://unknown/${ID}`,
  'https://example.com/',
  42,
])('routes the malformed link %s to NotFound', (url) => {
  expect(getRouteForLink(url)).toEqual({ name: 'NotFound' });
});
