// The account's unsent submissions. Every change is stored at once, so a draft survives a restart.
import { z } from 'zod';

import { MAX_PHOTO_COUNT } from '../../../domain/marker.js';
import { assertValidPhoto } from '../../../domain/photos.js';
import { toMarkerFormValues } from '../../../domain/submission.js';
import { createAccountStore } from '../../store/createAccountStore.js';
import { getPhotoDirectory, getPhotoPath, photosSchema } from '../uploads/uploadItems.js';

const BLANK_VALUES = { title: '', category: '', text: '', lat: '', lng: '', sourceNote: '' };

/** `id` becomes the submission's id. `values` is the form's text, valid or not. */
const draftSchema = z.object({
  id: z.string(),
  stepIndex: z.number(),
  values: z.record(z.enum(Object.keys(BLANK_VALUES)), z.string()),
  photos: photosSchema,
  updatedAt: z.number(),
});

function buildBlankDraft(id) {
  return { id, stepIndex: 0, values: BLANK_VALUES, photos: [], updatedAt: Date.now() };
}

function toDraftValues(fields) {
  return { ...toMarkerFormValues(fields), sourceNote: fields.sourceNote ?? '' };
}

function isBlank({ values, photos }) {
  return photos.length === 0 && Object.values(values).every((text) => text === '');
}

export function createDrafts({ account, storage, storageMonitor, files, photoPicker, uploads, createId }) {
  const { store, load, getUserId, readState, updateState } = createAccountStore({
    account,
    storage,
    storageMonitor,
    name: 'submissionDrafts',
    version: 1,
    schema: z.object({ drafts: z.array(draftSchema) }),
    initialState: { drafts: [] },
  });

  /** Creates the draft if needed and moves it to the end. A blank draft is not kept. */
  function updateDraft(ownerId, id, getChanges) {
    return updateState(ownerId, ({ drafts }) => {
      const previous = drafts.find((draft) => draft.id === id) ?? buildBlankDraft(id);
      const updated = { ...previous, ...getChanges(previous), updatedAt: Date.now() };
      return {
        drafts: [...drafts.filter((draft) => draft.id !== id), updated].filter((draft) => !isBlank(draft)),
      };
    });
  }

  function removeDrafts(ownerId, ids) {
    return updateState(ownerId, ({ drafts }) => ({ drafts: drafts.filter(({ id }) => !ids.includes(id)) }));
  }

  /** Moving between the drafts and the queue takes two writes. After a crash between them, the queue wins. */
  async function removeEnqueuedDrafts(ownerId) {
    const [{ items, sentItems }, { drafts }] = await Promise.all([
      uploads.readState(ownerId),
      readState(ownerId),
    ]);
    const enqueuedIds = [...items, ...sentItems].map(({ id }) => id);
    if (drafts.some(({ id }) => enqueuedIds.includes(id))) await removeDrafts(ownerId, enqueuedIds);
  }

  /** A camera's original can exceed the size limit through no choice of the user, so it is only converted. */
  async function importPhoto({ ownerId, draftId, uri, source }) {
    if (source === 'library') assertValidPhoto(await photoPicker.inspectPhoto(uri));
    const photo = { id: createId(), url: null, hasFile: true };
    await files.importFile(getPhotoPath(ownerId, draftId, photo.id), await photoPicker.convertToJpeg(uri));
    await updateDraft(ownerId, draftId, ({ photos }) => ({ photos: [...photos, photo] }));
  }

  /**
   * Adds every acceptable photo, and then throws the first refusal, if there was one.
   *
   * @param source `camera`, `library`, or `recovered` for a result that the system kept across a restart.
   */
  async function addPhotos(draftId, source) {
    const ownerId = getUserId();
    const draft = store.getState().drafts.find(({ id }) => id === draftId);
    const freeCount = MAX_PHOTO_COUNT - (draft?.photos.length ?? 0);
    const pickers = {
      camera: photoPicker.takePhoto,
      library: photoPicker.choosePhotos,
      recovered: photoPicker.recoverPhotos,
    };
    const errors = [];
    for (const uri of (await pickers[source](freeCount)).slice(0, freeCount)) {
      await importPhoto({ ownerId, draftId, uri, source }).catch((error) => errors.push(error));
    }
    if (errors.length > 0) throw errors[0];
  }

  async function removePhoto(draftId, photoId) {
    const ownerId = getUserId();
    await updateDraft(ownerId, draftId, ({ photos }) => ({
      photos: photos.filter(({ id }) => id !== photoId),
    }));
    await files.removeFile(getPhotoPath(ownerId, draftId, photoId));
  }

  async function discardDraft(id) {
    const ownerId = getUserId();
    await removeDrafts(ownerId, [id]);
    await files.removeDirectory(getPhotoDirectory(ownerId, id));
  }

  /** @param fields The output of `submissionFormSchema`. */
  async function submitDraft(id, fields) {
    const { ownerId, drafts } = store.getState();
    await uploads.enqueueSubmission({ id, fields, photos: drafts.find((draft) => draft.id === id)?.photos });
    await removeDrafts(ownerId, [id]).catch(storageMonitor.reportWriteError);
  }

  /** Turns a failed submission back into a draft with the same id. */
  async function restoreDraft({ id, fields, photos }) {
    const ownerId = getUserId();
    await updateDraft(ownerId, id, () => ({ values: toDraftValues(fields), photos }));
    await uploads.removeItem(ownerId, id);
  }

  /** Copies a rejected submission into a new draft, and resolves to the draft's id. */
  async function createRevisionDraft(submission) {
    const id = createId();
    const photos = submission.photoUrls.map((url) => ({ id: createId(), url, hasFile: false }));
    await updateDraft(getUserId(), id, () => ({ values: toDraftValues(submission), photos }));
    return id;
  }

  store.subscribe(({ ownerId }, previous) => {
    if (ownerId && ownerId !== previous.ownerId)
      removeEnqueuedDrafts(ownerId).catch(storageMonitor.reportWriteError);
  });

  return {
    /** `{ ownerId, drafts }`, least recently changed first. */
    store,
    load,
    createDraft: () => buildBlankDraft(createId()),
    saveDraft: (id, changes) =>
      updateDraft(getUserId(), id, () => changes).catch(storageMonitor.reportWriteError),
    getPhotoUri: (submissionId, { id, url, hasFile }) =>
      hasFile ? files.getUri(getPhotoPath(getUserId(), submissionId, id)) : url,
    addPhotos,
    removePhoto,
    discardDraft,
    submitDraft,
    restoreDraft,
    createRevisionDraft,
  };
}
