import { mockControls as fileSystem } from 'expo-file-system';
import { mockControls as imageManipulator } from 'expo-image-manipulator';
import { mockControls as imagePicker } from 'expo-image-picker';

import { AppError } from '../../../../domain/errors.js';
import {
  flushPromises,
  launchContributionDevice,
  SECOND_USER_ID,
} from '../../../support/contributionDevice.js';
import {
  buildJpegBytes,
  buildSubmissionFields,
  HEIC_HEADER,
  JPEG_HEADER,
  PNG_HEADER,
} from '../../../support/contributionFactories.js';

let device;
let id;

beforeEach(async () => {
  device = await launchContributionDevice();
  const draft = device.contributions.createDraft();
  id = draft.id;
  await device.contributions.saveDraft(id, { values: { ...draft.values, title: 'Old St' } });
});

const getDrafts = () => device.contributions.store.getState().drafts;
const readPhotos = () =>
  getDrafts()[0].photos.map((photo) =>
    fileSystem.fileContents.get(device.contributions.getPhotoUri(id, photo)),
  );

function addPhotos(contents, source = 'library') {
  imagePicker.setPickedPhotos(contents);
  return device.contributions.addPhotos(id, source);
}

describe('a draft', () => {
  it('survives a restart with its photos', async () => {
    await addPhotos([JPEG_HEADER]);
    device = await launchContributionDevice({ storage: device.storage });
    expect(getDrafts()).toMatchObject([{ id, values: { title: 'Old St' } }]);
    expect(readPhotos()).toEqual([JPEG_HEADER]);
  });

  it('is hidden from another account', async () => {
    await device.account.switchUser(SECOND_USER_ID);
    expect(getDrafts()).toEqual([]);
  });

  it('is dropped when everything in it is erased', async () => {
    await device.contributions.saveDraft(id, { values: device.contributions.createDraft().values });
    expect(getDrafts()).toEqual([]);
  });

  it('is kept when the queue cannot be stored', async () => {
    jest.spyOn(device.storage, 'setItem').mockRejectedValue(new AppError('storage-full', 'No space left'));
    await expect(device.contributions.submitDraft(id, buildSubmissionFields())).rejects.toMatchObject({
      code: 'storage-full',
    });
    expect(getDrafts()).toHaveLength(1);
    expect(device.uploads.store.getState().items).toEqual([]);
  });

  it('is dropped at launch when the app was terminated just after queueing it', async () => {
    await device.uploads.enqueueSubmission({ id, fields: buildSubmissionFields() });
    device = await launchContributionDevice({ storage: device.storage });
    expect(getDrafts()).toEqual([]);
  });

  it('stays when a failed submission is opened for editing', async () => {
    device.callFunction.mockRejectedValueOnce(new AppError('invalid-argument', 'Refused'));
    const failedId = await device.uploads.enqueueSubmission({ fields: buildSubmissionFields() });
    await flushPromises();
    await device.contributions.restoreDraft(device.uploads.store.getState().items[0]);
    expect(getDrafts()).toMatchObject([
      { id },
      { id: failedId, values: { title: 'Old Stage Crossing', lat: '30.274700' } },
    ]);
  });
});

it('sends a revision of a rejected submission with the photos that the server already has', async () => {
  const photoUrls = ['https://photos.example.com/first'];
  const draftId = await device.contributions.createRevisionDraft(buildSubmissionFields({ photoUrls }));
  await device.contributions.submitDraft(draftId, buildSubmissionFields());
  await flushPromises();
  expect(device.listRequests('createSubmission')).toMatchObject([{ id: draftId, photoUrls }]);
});

describe('addPhotos', () => {
  it('keeps the valid photos of a selection that holds a PNG', async () => {
    await expect(addPhotos([JPEG_HEADER, PNG_HEADER, HEIC_HEADER])).rejects.toMatchObject({
      reason: 'photo-format',
    });
    expect(readPhotos()).toHaveLength(2);
  });

  it('stops at 4 photos', async () => {
    await addPhotos(Array(3).fill(JPEG_HEADER));
    await addPhotos(Array(3).fill(JPEG_HEADER));
    expect(readPhotos()).toHaveLength(4);
  });

  it('keeps a camera photo whose original is over 8 MB', async () => {
    await addPhotos([buildJpegBytes(9_000_000)], 'camera');
    expect(getDrafts()[0].photos).toHaveLength(1);
  });

  it('recovers a photo that was taken while Android destroyed the activity', async () => {
    imagePicker.setPendingPhotos([JPEG_HEADER]);
    await device.contributions.addPhotos(id, 'recovered');
    expect(readPhotos()).toEqual([JPEG_HEADER]);
  });

  it('reports a denied camera permission', async () => {
    imagePicker.setCameraAllowed(false);
    await expect(addPhotos([JPEG_HEADER], 'camera')).rejects.toMatchObject({ reason: 'camera-permission' });
  });

  it.each([
    [
      { width: 3000, height: 4000 },
      { width: 1200, height: 1600 },
    ],
    [
      { width: 800, height: 600 },
      { width: 800, height: 600 },
    ],
  ])('saves a photo of %j as %j', async (sourceSize, expectedSize) => {
    imageManipulator.setSourceSize(sourceSize);
    await addPhotos([JPEG_HEADER]);
    expect(imageManipulator.getSavedSize()).toEqual(expectedSize);
  });
});
