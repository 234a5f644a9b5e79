import { randomUUID } from 'node:crypto';

import { act, screen, waitFor } from '@testing-library/react-native';
import { subYears } from 'date-fns/subYears';
import { mockControls as imagePicker } from 'expo-image-picker';
import { mockControls as notifications } from 'expo-notifications';
import sharp from 'sharp';

import { buildMarkerLink } from '../../domain/links.js';
import { importCollection } from '../../scripts/import/importCollection.js';
import { fillField, pressControl } from '../support/controls.js';
import { buildJpegBytes, buildSubmissionFields, PNG_HEADER } from '../support/contributionFactories.js';
import { setAirplaneMode, setForeground, setServerFault } from '../support/device.js';
import { buildMarker } from '../support/markerFactories.js';
import { callFunctionAs } from '../support/remoteCaller.js';
import { navigateTo, renderApp } from '../support/renderApp.js';
import { backend, createAccount } from '../support/testBackend.js';
import { createTestServices } from '../support/testServices.js';

// The first test also loads every screen and starts a process for each function that it calls.
jest.setTimeout(120_000);

let member;
let position;
let fields;

beforeEach(async () => {
  member = await createAccount('member');
  // Tests share the collection, so each has its own title and its own spot in North Dakota.
  position = { lat: 46.5 + Math.random() * 2, lng: -103 + Math.random() * 4 };
  fields = buildSubmissionFields({ ...position, title: `Stage Crossing ${randomUUID().slice(0, 8)}` });
});

// They also share the moderation queue.
afterEach(async () => {
  await Promise.all((await listQueueDocuments()).map((snapshot) => snapshot.ref.delete()));
});

async function listQueueDocuments() {
  return [...(await listOwnDocuments('submissions')), ...(await listOwnDocuments('reports'))];
}

async function listOwnDocuments(collectionPath) {
  return (await backend.firestore.collection(collectionPath).where('userId', '==', member.uid).get()).docs;
}

async function addNearbyMarker(overrides) {
  const marker = buildMarker({
    lat: position.lat + 0.008,
    lng: position.lng,
    title: 'Homestead Well',
    region: 'North Dakota',
    ...overrides,
  });
  await importCollection({ ...backend, markers: [marker] });
  return marker;
}

async function addSubmission(overrides) {
  const id = randomUUID();
  await callFunctionAs(member, 'createSubmission', { ...fields, id, photoUrls: [], ...overrides });
  return id;
}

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

async function fillDetailsAndLocation() {
  navigateTo('SubmitMarker');
  await fillField('Title', fields.title);
  await pressControl('Historical marker', 'radio');
  await fillField('Text on the marker', fields.text);
  await pressControl('Continue to location');
  await pressControl('Use my position');
  await screen.findByDisplayValue(position.lat.toFixed(6));
}

async function fillUntilPhotos() {
  await fillDetailsAndLocation();
  await pressControl('Continue to photos');
}

async function returnToAppAndReadPush() {
  act(() => [false, true].forEach((isForeground) => setForeground(isForeground)));
  await waitFor(() => expect(notifications.getDelivered()).toHaveLength(1));
  return notifications.getDelivered()[0];
}

/** Backdates the member's items, so that they come before any that other test files have queued. */
async function openModeration() {
  for (const snapshot of await listQueueDocuments()) {
    await snapshot.ref.update({ createdAt: subYears(snapshot.get('createdAt').toDate(), 1) });
  }
  await renderApp({ account: await createAccount('moderator') });
  navigateTo('Moderation');
}

describe('submitting a marker', () => {
  test('check 8: is queued offline, Pending on reconnect, and after approval a push and a pin on a cached map', async () => {
    const nearbyMarker = await addNearbyMarker();
    await renderApp({ account: member, position });
    navigateTo('Map');
    await screen.findByLabelText(nearbyMarker.title);

    act(() => setAirplaneMode(true));
    await fillUntilPhotos();
    await pressControl('Send for review');
    await pressControl('My submissions');
    expect(await screen.findByText('Queued')).toBeOnTheScreen();

    act(() => setAirplaneMode(false));
    expect(await screen.findByText('Pending')).toBeOnTheScreen();

    const [{ id: submissionId }] = await listOwnDocuments('submissions');
    const { markerId } = await callFunctionAs(await createAccount('moderator'), 'approveSubmission', {
      submissionId,
    });
    expect(await returnToAppAndReadPush()).toMatchObject({ url: buildMarkerLink(markerId) });
    expect(await screen.findByText('Approved')).toBeOnTheScreen();
    navigateTo('Map');
    expect(await screen.findByLabelText(fields.title)).toHaveProp('identifier', markerId);
  });

  test('an approved marker is found by a search whose index was already loaded', async () => {
    const searchMarkers = () =>
      callFunctionAs(member, 'searchMarkers', { query: fields.title, origin: position });
    expect((await searchMarkers()).markers).toEqual([]);
    await callFunctionAs(await createAccount('moderator'), 'approveSubmission', {
      submissionId: await addSubmission(),
    });
    expect((await searchMarkers()).markers).toMatchObject([{ title: fields.title, region: 'North Dakota' }]);
  });

  test('a lost response followed by a retry leaves one submission', async () => {
    const { uploads } = await createTestServices({ account: member });
    setServerFault('losingResponses', 'createSubmission');
    await uploads.enqueueSubmission({ fields });
    await uploads.processQueue();
    expect(uploads.store.getState().items).toMatchObject([{ state: 'queued' }]);

    setServerFault(null);
    await uploads.processQueue();
    expect(uploads.store.getState().items).toEqual([]);
    expect(await listOwnDocuments('submissions')).toHaveLength(1);
  });

  test('a photo is served from its URL without its metadata', async () => {
    const image = sharp({ create: { width: 40, height: 30, channels: 3, background: '#8b4423' } });
    imagePicker.setPickedPhotos([
      await image
        .withExif({ IFD0: { Artist: 'A member' } })
        .jpeg()
        .toBuffer(),
    ]);
    const { contributions, uploads } = await createTestServices({ account: member });
    const { id } = contributions.createDraft();
    await contributions.addPhotos(id, 'library');
    await contributions.submitDraft(id, fields);
    await uploads.processQueue();

    const [submission] = await listOwnDocuments('submissions');
    const response = await fetch(submission.get('photoUrls')[0]);
    const { format, width, exif } = await sharp(Buffer.from(await response.arrayBuffer())).metadata();
    expect({ format, width, exif }).toEqual({ format: 'jpeg', width: 40, exif: undefined });
  });

  test.each([
    ['a PNG renamed .jpg', PNG_HEADER, /isn’t a JPEG or HEIC/],
    ['a 9 MB photo', buildJpegBytes(9_000_000), /larger than 8 MB/],
  ])('%s is refused with the form kept', async (_name, content, message) => {
    imagePicker.setPickedPhotos([content]);
    await renderApp({ account: member, position });
    await fillUntilPhotos();
    await pressControl('From library');
    expect(await screen.findByText(message)).toBeOnTheScreen();

    await pressControl('Send for review');
    await screen.findByText('Submission received');
    const [submission] = await listOwnDocuments('submissions');
    expect(submission.data()).toMatchObject({ title: fields.title, text: fields.text, photoUrls: [] });
  });

  test('a similar marker close by is shown before sending', async () => {
    await addNearbyMarker({ title: `The ${fields.title}`, lat: position.lat + 0.0005 });
    await renderApp({ account: member, position });
    await fillDetailsAndLocation();
    expect(await screen.findByText(/may be the same marker/)).toBeOnTheScreen();
  });

  test('after a restart, the form opens at the step and with the input that it had', async () => {
    await renderApp({ account: member, position });
    await fillDetailsAndLocation();
    await renderApp();
    navigateTo('SubmitMarker');
    expect(await screen.findByDisplayValue(position.lat.toFixed(6))).toBeOnTheScreen();
    await pressControl('Back');
    expect(await screen.findByDisplayValue(fields.text)).toBeOnTheScreen();
  });

  test('a failed submission can be edited and sent again', async () => {
    const { uploads } = await renderApp({ account: member });
    await uploads.enqueueSubmission({ fields: { ...fields, text: 'Too short' } });
    navigateTo('MySubmissions');
    await pressControl('Edit');
    await fillField('Text on the marker', fields.text);
    for (const label of ['Continue to location', 'Continue to photos', 'Send for review'])
      await pressControl(label);
    await screen.findByText('Submission received');
    expect((await listOwnDocuments('submissions')).map((submission) => submission.get('text'))).toEqual([
      fields.text,
    ]);
  });

  test('a tap on the rejection push opens the reason', async () => {
    const request = { submissionId: await addSubmission(), reason: 'The pin is in a lake.' };
    await renderApp({ account: member });
    await callFunctionAs(await createAccount('moderator'), 'rejectSubmission', request);
    const push = await returnToAppAndReadPush();
    act(() => notifications.tapNotification(push.id));
    expect(await screen.findByText(request.reason)).toBeOnTheScreen();
  });
});

describe('reporting a problem', () => {
  test('check 11: shows "Report received", and the report is Open in the moderation queue', async () => {
    const marker = await addNearbyMarker();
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
    const id = await addSubmission();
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
    const id = await addSubmission();
    await addSubmission({ title: 'Mill Race Overlook' });
    await openModeration();
    await pressControl('Reject');
    await pressControl('Duplicate', 'radio');
    await pressControl('Reject submission');
    expect(await screen.findByRole('heading', { name: 'Mill Race Overlook' })).toBeOnTheScreen();
    expect(await readSubmission(id)).toMatchObject({ rejectReason: 'This marker is already in Wayside.' });
  });

  test('the queue loads the next page when one marker’s reports fill the first', async () => {
    await addReports(await addNearbyMarker(), 21);
    await addReports(buildMarker({ title: 'Second Page Well' }), 1);
    await openModeration();
    await pressControl(/^Reports/, 'radio');
    expect(await screen.findByText('Second Page Well')).toBeOnTheScreen();
  });

  test('Resolve, after Set status, closes every report on the marker', async () => {
    const marker = await addNearbyMarker();
    await addReports(marker, 2);
    await openModeration();
    await pressControl(/^Reports/, 'radio');
    await pressControl('Set status');
    await pressControl('Missing', 'radio');
    await pressControl('Save status');
    await screen.findByText('2 reports · Status: Missing');
    await pressControl('Resolve');
    await screen.findByText('2 reports resolved.');
    expect((await listOwnDocuments('reports')).map((report) => report.get('state'))).toEqual([
      'resolved',
      'resolved',
    ]);
  });
});
