import { randomUUID } from 'node:crypto';

import { closeReports } from '../../../functions/src/contributions/reports.js';
import { createContributionServer, MODERATOR_ID } from '../../support/contributionServer.js';

let server;
let marker;
let reportId;

beforeEach(async () => {
  server = await createContributionServer();
  marker = await server.addMarker();
  reportId = await server.addReport({ markerId: marker.id });
});

const closeReport = (state) =>
  closeReports(server, { moderatorId: MODERATOR_ID, reportIds: [reportId], state });

it('opens a report under the marker’s title', async () => {
  expect(await server.listDocuments('reports')).toMatchObject([{ state: 'open', markerTitle: marker.title }]);
});

it('refuses a report on a marker that does not exist', async () => {
  await expect(server.addReport({ markerId: randomUUID() })).rejects.toMatchObject({ code: 'not-found' });
});

it('does not reopen a closed report when its request is repeated', async () => {
  await closeReport('resolved');
  await server.addReport({ id: reportId, markerId: marker.id });
  expect(await server.listDocuments('reports')).toMatchObject([{ state: 'resolved' }]);
});

it('records only the first of two decisions', async () => {
  await closeReport('dismissed');
  await closeReport('resolved');
  expect(await server.listDocuments('moderationLog')).toMatchObject([
    { action: 'dismiss_report', moderatorId: MODERATOR_ID },
  ]);
});
