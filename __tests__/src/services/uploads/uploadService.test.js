import { mockControls as fileSystem } from 'expo-file-system';
import { mockControls as imagePicker } from 'expo-image-picker';

import { createFakeMediaStore } from '../../../../dev/fakes/mediaStore.js';
import { AppError } from '../../../../domain/errors.js';
import { createFiles } from '../../../../src/adapters/files.js';
import {
  FIRST_USER_ID,
  flushPromises,
  launchContributionDevice,
  SECOND_USER_ID,
} from '../../../support/contributionDevice.js';
import {
  buildJpegBytes,
  buildReportFields,
  buildSubmissionFields,
} from '../../../support/contributionFactories.js';

const TIMEOUT_ERROR = new AppError('unavailable', 'Timed out');
const LIMIT_ERROR = new AppError('resource-exhausted', 'Limit reached', { userMessage: 'Retry tomorrow.' });
let device;
let stopUploads;

async function launchApp(overrides) {
  stopUploads?.();
  device = await launchContributionDevice(overrides);
  stopUploads = device.uploads.start();
  await flushPromises();
}

beforeEach(() => launchApp());
afterEach(() => jest.useRealTimers());

const getItems = () => device.uploads.store.getState().items;
const listStoredFiles = () =>
  [...fileSystem.fileContents.keys()].filter((uri) => uri.includes('/contributions/'));

async function enqueueSubmission({ photoCount = 0 } = {}) {
  const { id } = device.contributions.createDraft();
  imagePicker.setPickedPhotos(Array.from({ length: photoCount }, (_, index) => buildJpegBytes(100 + index)));
  await device.contributions.addPhotos(id, 'library');
  await device.contributions.submitDraft(id, buildSubmissionFields());
  await flushPromises();
  return id;
}

describe('sending', () => {
  it('sends a submission with the URLs of its photos, in order', async () => {
    const id = await enqueueSubmission({ photoCount: 2 });
    const photoUrls = device
      .listRequests('uploadPhoto')
      .map((photo) => `https://photos.example.com/${photo.id}`);
    expect(photoUrls).toHaveLength(2);
    expect(device.listRequests('createSubmission')).toEqual([
      { ...buildSubmissionFields(), id, ownerId: FIRST_USER_ID, photoUrls },
    ]);
  });

  it('deletes the photo files once the submission is received', async () => {
    await enqueueSubmission({ photoCount: 1 });
    expect(listStoredFiles()).toEqual([]);
  });

  it('works with any MediaStore', async () => {
    await launchApp({ mediaStore: createFakeMediaStore({ files: createFiles('document') }) });
    await enqueueSubmission({ photoCount: 1 });
    const [{ photoUrls }] = device.listRequests('createSubmission');
    expect(fileSystem.fileContents.get(photoUrls[0])).toEqual(buildJpegBytes(100));
  });

  it('loses nothing when the app is terminated between two photo uploads', async () => {
    device.callFunction
      .mockResolvedValueOnce({ url: 'first-url' })
      .mockReturnValueOnce(new Promise(() => {}));
    const id = await enqueueSubmission({ photoCount: 2 });
    for (const uri of fileSystem.fileContents.keys())
      if (uri.startsWith('file:///cache')) fileSystem.fileContents.delete(uri);

    await launchApp({ storage: device.storage });

    expect(device.listRequests('uploadPhoto')).toMatchObject([
      { base64: buildJpegBytes(101).toString('base64') },
    ]);
    expect(device.listRequests('createSubmission')).toMatchObject([
      { ...buildSubmissionFields(), id, photoUrls: ['first-url', expect.any(String)] },
    ]);
  });
});

describe('after a timeout', () => {
  let id;
  beforeEach(async () => {
    device.callFunction.mockRejectedValueOnce(TIMEOUT_ERROR);
    id = await enqueueSubmission();
  });

  it('keeps the item queued', () => {
    expect(getItems()).toMatchObject([{ id, state: 'queued' }]);
  });

  it.each([
    ['reconnect', (value) => device.network.setOnline(value)],
    ['foreground', (value) => device.appState.setForeground(value)],
  ])('retries with the same id on %s', async (_name, setValue) => {
    setValue(false);
    setValue(true);
    await flushPromises();
    expect(device.listRequests('createSubmission')).toMatchObject([{ id }, { id }]);
  });

  it('retries after a minute with no event', async () => {
    stopUploads();
    jest.useFakeTimers();
    device.callFunction.mockRejectedValueOnce(TIMEOUT_ERROR);
    device.uploads.start();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(getItems()).toEqual([]);
  });

  it('sends once when several triggers arrive together', async () => {
    await Promise.all([
      device.uploads.processQueue(),
      device.uploads.processQueue(),
      device.uploads.processQueue(),
    ]);
    expect(device.listRequests('createSubmission')).toHaveLength(2);
  });
});

describe('after a refusal', () => {
  async function enqueueRefusedSubmission(error = LIMIT_ERROR) {
    device.callFunction.mockResolvedValueOnce({ url: 'photo-url' }).mockRejectedValueOnce(error);
    return enqueueSubmission({ photoCount: 1 });
  }

  it('marks the item failed with the server’s message', async () => {
    await enqueueRefusedSubmission();
    expect(getItems()).toMatchObject([{ state: 'failed', errorMessage: 'Retry tomorrow.' }]);
  });

  it('still sends the items behind it', async () => {
    device.network.setOnline(false);
    await enqueueRefusedSubmission();
    const reportId = await device.uploads.enqueueReport({ fields: buildReportFields() });
    device.network.setOnline(true);
    await flushPromises();
    expect(device.uploads.store.getState()).toMatchObject({
      items: [{ state: 'failed' }],
      sentItems: [{ id: reportId }],
    });
  });

  it('sends the item on Retry without uploading its photo again', async () => {
    await device.uploads.retryItem(await enqueueRefusedSubmission());
    await flushPromises();
    expect(device.callFunction.mock.calls.map(([name]) => name)).toEqual([
      'uploadPhoto',
      'createSubmission',
      'createSubmission',
    ]);
  });

  it('uploads the photo again when the server no longer has it', async () => {
    const error = new AppError('invalid-argument', 'Unknown photo', { reason: 'photo-not-found' });
    await device.uploads.retryItem(await enqueueRefusedSubmission(error));
    await flushPromises();
    expect(device.listRequests('uploadPhoto')).toHaveLength(2);
  });

  it('removes the local and the uploaded photo on Discard', async () => {
    await device.uploads.discardItem(await enqueueRefusedSubmission());
    expect(listStoredFiles()).toEqual([]);
    expect(device.listRequests('removePhoto')).toEqual([{ url: 'photo-url' }]);
  });
});

describe('accounts', () => {
  async function enqueueOfflineAndSwitchUser() {
    device.network.setOnline(false);
    await enqueueSubmission({ photoCount: 1 });
    await device.account.switchUser(SECOND_USER_ID);
    device.network.setOnline(true);
    await flushPromises();
  }

  it('neither shows nor sends an item under another account', async () => {
    await enqueueOfflineAndSwitchUser();
    expect(getItems()).toEqual([]);
    expect(device.callFunction).not.toHaveBeenCalled();
  });

  it('sends the item when its owner signs in again', async () => {
    await enqueueOfflineAndSwitchUser();
    await device.account.switchUser(FIRST_USER_ID);
    expect(device.listRequests('createSubmission')).toMatchObject([{ ownerId: FIRST_USER_ID }]);
  });

  it('does not mark an item failed for a refusal that followed a change of account', async () => {
    device.callFunction.mockImplementationOnce(async () => {
      await device.account.switchUser(SECOND_USER_ID);
      throw new AppError('permission-denied', 'The caller has no user document');
    });
    await enqueueSubmission();
    await device.uploads.processQueue();
    expect((await device.uploads.readState(FIRST_USER_ID)).items).toMatchObject([{ state: 'queued' }]);
  });

  it('refuses an item from a visitor', async () => {
    await device.account.switchUser(null);
    await expect(device.uploads.enqueueReport({ fields: buildReportFields() })).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  it('leaves nothing on the phone when the account is deleted', async () => {
    device.network.setOnline(false);
    await enqueueSubmission({ photoCount: 1 });
    await device.account.deleteAccount();
    expect([...device.storage.values.keys(), ...listStoredFiles()]).toEqual([]);
  });
});
