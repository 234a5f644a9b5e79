// The moderation queues and the edit forms.
import { randomUUID } from 'node:crypto';

import { buildSampleData } from '../../sample-data/index.js';

const HOUR_MS = 3_600_000;
const { markers } = buildSampleData();
const findMarker = (title) => markers.find((marker) => marker.title === title);
const SCHOLZ_GARTEN = findMarker('Scholz Garten');

function buildQueue(defaults, items) {
  return items.map((item, index) => ({
    id: randomUUID(),
    userId: 'contributor',
    createdAt: Date.now() - (items.length - index) * 3 * HOUR_MS,
    ...defaults,
    ...item,
  }));
}

const SUBMISSIONS = buildQueue(
  {
    category: 'historical_marker',
    text: 'A German beer garden opened by August Scholz in 1866, long a meeting spot for singers and legislators.',
    lat: SCHOLZ_GARTEN.lat + 0.00005,
    lng: SCHOLZ_GARTEN.lng - 0.0002,
    photoUrls: [],
  },
  [
    { title: 'Scholz Garden', duplicateMarkerId: SCHOLZ_GARTEN.id },
    { title: 'Old Stage Crossing' },
    { title: 'Mill Race Overlook', category: 'interpretive_sign' },
  ],
);
const LONG_SUBMISSION = {
  ...SUBMISSIONS[1],
  title:
    'Site of the First Permanent Meeting House of the United Singing, Bowling and Benevolent Societies of Travis County, 1879',
  text: `${SUBMISSIONS[1].text} `.repeat(48),
  sourceNote: 'Put up by the county historical commission in 1967.',
  photoUrls: [
    '/generated/test-photo.jpg?1',
    '/generated/test-photo.jpg?2',
    '/generated/test-photo.jpg?3',
    'data:image/jpeg;base64,',
  ],
};
const REPORTS = buildQueue(
  { state: 'open' },
  [
    ['Scholz Garten', 'missing', 'Only the post is left.'],
    ['Fort Davis', 'wrong_text', 'The plaque says 1854.'],
    ['Scholz Garten', 'moved', null],
  ].map(([markerTitle, reason, comment]) => ({
    markerId: findMarker(markerTitle).id,
    markerTitle,
    reason,
    comment,
  })),
);

/** Every scenario shares the server's queues, so each gets its own from the service instead. */
function createQueueStub(submissions, reports = []) {
  return (app) =>
    app.callServices(
      ({ moderation }, queues) => {
        moderation.getQueuePage = async ({ collection }) => ({
          documents: queues[collection],
          nextCursor: null,
        });
        moderation.getQueueCounts = async () => ({
          submissions: queues.submissions.length,
          reports: queues.reports.length,
        });
        moderation.getOpenReports = async (markerId) =>
          queues.reports.filter((report) => report.markerId === markerId);
      },
      { submissions, reports },
    );
}

const moderation = { screen: 'moderation', login: 'moderator', route: 'Moderation' };
const withQueues = { ...moderation, prepare: createQueueStub(SUBMISSIONS, REPORTS) };
const editMarker = {
  screen: 'edit-marker',
  login: 'moderator',
  route: ['EditMarker', { markerId: SCHOLZ_GARTEN.id }],
};

export const scenarios = [
  { ...withQueues, state: 'submissions', hasNarrowVariant: true, run: (app) => app.waitForText('ft away') },
  { ...moderation, state: 'long-submission', prepare: createQueueStub([LONG_SUBMISSION]) },
  {
    ...withQueues,
    state: 'duplicate',
    async run(app) {
      await app.tap('button', /ft away/);
      await app.waitForText('Are these the same marker?');
    },
  },
  {
    ...withQueues,
    state: 'reject',
    async run(app) {
      await app.tap('button', 'Reject');
      await app.tap('radio', 'Duplicate');
    },
  },
  { ...withQueues, state: 'reports', hasNarrowVariant: true, run: (app) => app.tap('radio', 'Reports 3') },
  {
    ...withQueues,
    state: 'set-status',
    async run(app) {
      await app.tap('radio', 'Reports 3');
      await app.tap('button', 'Set status');
      await app.tap('radio', 'Missing');
    },
  },
  { ...withQueues, state: 'block', run: (app) => app.tap('button', 'Block contributor') },
  { ...moderation, state: 'empty', prepare: createQueueStub([]) },
  { ...moderation, state: 'loading', serverFault: ['hanging', 'submissions'] },
  { ...moderation, state: 'offline', isOffline: true },
  { ...moderation, state: 'locked', login: 'member' },

  {
    ...moderation,
    screen: 'edit-submission',
    state: 'form',
    prepare: createQueueStub([LONG_SUBMISSION]),
    run: (app) => app.tap('button', 'Edit'),
  },
  { ...editMarker, state: 'form', run: (app) => app.waitForText('Save changes') },
  { ...editMarker, state: 'status', run: (app) => app.tap('radio', 'Removed') },
  { ...editMarker, state: 'loading', serverFault: ['hanging', SCHOLZ_GARTEN.id] },
  { ...editMarker, state: 'offline', isOffline: true },
];
