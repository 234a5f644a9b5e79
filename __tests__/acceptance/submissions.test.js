import { act, screen, waitFor } from '@testing-library/react-native';
import { mockControls as imagePicker } from 'expo-image-picker';
import { mockControls as notifications } from 'expo-notifications';
import sharp from 'sharp';

import { buildMarkerLink } from '../../domain/links.js';
import { buildJpegBytes, PNG_HEADER } from '../support/contributionFactories.js';
import { fillField, pressControl } from '../support/controls.js';
import { setAirplaneMode, setForeground, setServerFault } from '../support/device.js';
import { callFunctionAs } from '../support/remoteCaller.js';
import { navigateTo, renderApp } from '../support/renderApp.js';
import { createAccount } from '../support/testBackend.js';
import { createTestContributor } from '../support/testContributor.js';
import { createTestServices } from '../support/testServices.js';

// The first test also loads every screen and starts a process for each function that it calls.
jest.setTimeout(120_000);

let contributor;
let member;
let position;
let fields;

beforeEach(async () => {
  contributor = await createTestContributor();
  ({ member, position, fields } = contributor);
});

afterEach(() => contributor.deleteQueueDocuments());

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

describe('submitting a marker', () => {
  test('check 8: is queued offline, Pending on reconnect, and after approval a push and a pin on a cached map', async () => {
    const nearbyMarker = await contributor.addNearbyMarker();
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

    const [{ id: submissionId }] = await contributor.listOwnDocuments('submissions');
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
      submissionId: await contributor.addSubmission(),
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
    expect(await contributor.listOwnDocuments('submissions')).toHaveLength(1);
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

    const [submission] = await contributor.listOwnDocuments('submissions');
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
    const [submission] = await contributor.listOwnDocuments('submissions');
    expect(submission.data()).toMatchObject({ title: fields.title, text: fields.text, photoUrls: [] });
  });

  test('a similar marker close by is shown before sending', async () => {
    await contributor.addNearbyMarker({ title: `The ${fields.title}`, lat: position.lat + 0.0005 });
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
    expect(
      (await contributor.listOwnDocuments('submissions')).map((submission) => submission.get('text')),
    ).toEqual([fields.text]);
  });

  test('a tap on the rejection push opens the reason', async () => {
    const request = { submissionId: await contributor.addSubmission(), reason: 'The pin is in a lake.' };
    await renderApp({ account: member });
    await callFunctionAs(await createAccount('moderator'), 'rejectSubmission', request);
    const push = await returnToAppAndReadPush();
    act(() => notifications.tapNotification(push.id));
    expect(await screen.findByText(request.reason)).toBeOnTheScreen();
  });
});
