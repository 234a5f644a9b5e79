import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';
import { subYears } from 'date-fns/subYears';

import { buildMarkerLink } from '../../domain/links.js';
import { fillField, pressControl } from '../support/controls.js';
import { buildMarker } from '../support/markerFactories.js';
import { navigateTo, renderApp } from '../support/renderApp.js';
import { backend, createAccount } from '../support/testBackend.js';
import { createTestContributor } from '../support/testContributor.js';

// The first test also loads every screen and starts a process for each function that it calls.
jest.setTimeout(120_000);

let contributor;
let member;
let position;

beforeEach(async () => {
  contributor = await createTestContributor();
  ({ member, position } = contributor);
});

afterEach(() => contributor.deleteQueueDocuments());

function addReports(marker, count) {
  const report = {
    userId: member.uid,
    markerId: marker.id,
    markerTitle: marker.title,
    reason: 'missing',
    state: 'open',
    createdAt: new Date(),
  };
  return Promise.all(
    Array.from({ length: count }, () => backend.firestore.doc(`reports/${randomUUID()}`).set(report)),
  );
}

/** Backdates the member's items, so that they come before any that other test files have queued. */
async function openModeration() {
  for (const snapshot of await contributor.listQueueDocuments()) {
    await snapshot.ref.update({ createdAt: subYears(snapshot.get('createdAt').toDate(), 1) });
  }
  await renderApp({ account: await createAccount('moderator') });
  navigateTo('Moderation');
}

describe('reporting a problem', () => {
  test('check 11: shows "Report received", and the report is Open in the moderation queue', async () => {
    const marker = await contributor.addNearbyMarker();
    await renderApp({ account: member, initialUrl: buildMarkerLink(marker.id) });
    await pressControl('Report a problem');
    await pressControl('Missing', 'radio');
    await fillField('Comment (optional)', 'Only the post is left.');
    await pressControl('Send report');
    expect(await screen.findByText('Report received')).toBeOnTheScreen();

    await openModeration();
    await pressControl(/^Reports/, 'radio');
    expect(await screen.findByText('Only the post is left.')).toBeOnTheScreen();
    expect(screen.getByText('Open')).toBeOnTheScreen();
  });
});

describe('moderating', () => {
  const readSubmission = async (id) => (await backend.firestore.doc(`submissions/${id}`).get()).data();

  test('Approve publishes the edited submission', async () => {
    const id = await contributor.addSubmission();
    await openModeration();
    await pressControl('Edit');
    await fillField('Title', 'Corrected Crossing');
    await pressControl('Save changes');
    await pressControl('Approve');
    await screen.findByText('Published “Corrected Crossing”.');
    expect(await readSubmission(id)).toMatchObject({
      state: 'approved',
      title: 'Corrected Crossing',
      ...position,
    });
  });

  test('Reject with a preset reason moves on to the next submission', async () => {
    const id = await contributor.addSubmission();
    await contributor.addSubmission({ title: 'Mill Race Overlook' });
    await openModeration();
    await pressControl('Reject');
    await pressControl('Duplicate', 'radio');
    await pressControl('Reject submission');
    expect(await screen.findByRole('heading', { name: 'Mill Race Overlook' })).toBeOnTheScreen();
    expect(await readSubmission(id)).toMatchObject({ rejectReason: 'This marker is already in Wayside.' });
  });

  test('the queue loads the next page when one marker’s reports fill the first', async () => {
    await addReports(await contributor.addNearbyMarker(), 21);
    await addReports(buildMarker({ title: 'Second Page Well' }), 1);
    await openModeration();
    await pressControl(/^Reports/, 'radio');
    expect(await screen.findByText('Second Page Well')).toBeOnTheScreen();
  });

  test('Resolve, after Set status, closes every report on the marker', async () => {
    const marker = await contributor.addNearbyMarker();
    await addReports(marker, 2);
    await openModeration();
    await pressControl(/^Reports/, 'radio');
    await pressControl('Set status');
    await pressControl('Missing', 'radio');
    await pressControl('Save status');
    await screen.findByText('2 reports · Status: Missing');
    await pressControl('Resolve');
    await screen.findByText('2 reports resolved.');
    expect((await contributor.listOwnDocuments('reports')).map((report) => report.get('state'))).toEqual([
      'resolved',
      'resolved',
    ]);
  });
});
