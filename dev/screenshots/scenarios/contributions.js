// Submitting a marker, reporting a problem, and the member's two lists.
import { randomUUID } from 'node:crypto';

import { toMarkerSummary } from '../../../domain/marker.js';
import { buildSampleData } from '../../sample-data/index.js';

const HOUR_MS = 3_600_000;
const SCHOLZ_GARTEN = toMarkerSummary(
  buildSampleData().markers.find(({ title }) => title === 'Scholz Garten'),
);
const FIELDS = {
  title: 'Old Stage Crossing',
  category: 'historical_marker',
  text: 'Coaches forded the creek here until the county built a bridge in 1887.',
  lat: 30.2702,
  lng: -97.7511,
};
const REPORT = {
  markerId: SCHOLZ_GARTEN.id,
  markerTitle: SCHOLZ_GARTEN.title,
  reason: 'missing',
  comment: 'Only the post is left.',
};

const submit = { screen: 'submit-marker', login: 'member', route: 'SubmitMarker' };
const report = {
  screen: 'report-problem',
  login: 'member',
  route: ['ReportProblem', { marker: SCHOLZ_GARTEN }],
};
const mySubmissions = { screen: 'my-submissions', login: 'member', route: 'MySubmissions' };
const myReports = { screen: 'my-reports', login: 'member', route: 'MyReports' };

async function fillDetails(app, { title, text } = FIELDS) {
  await app.fill('Title', title);
  await app.tap('radio', 'Historical marker');
  await app.fill('Text on the marker', text);
  await app.tap('button', 'Continue to location');
}

async function fillCoordinates(app, { lat, lng } = FIELDS) {
  await app.fill('Latitude', lat.toFixed(5));
  await app.fill('Longitude', lng.toFixed(5));
}

async function openPhotosStep(app) {
  await fillDetails(app);
  await fillCoordinates(app);
  await app.tap('button', 'Continue to photos');
}

function createSendRun(expectedText) {
  return async (app) => {
    await openPhotosStep(app);
    await app.tap('button', 'Take photo');
    await app.tap('button', 'Send for review');
    await app.waitForText(expectedText);
  };
}

function createReportRun(expectedText) {
  return async (app) => {
    await app.tap('radio', 'Missing');
    await app.tap('button', 'Send report');
    await app.waitForText(expectedText);
  };
}

function blockContributor({ backend, account }) {
  return backend.firestore.doc(`contributors/${account.uid}`).set({ isBlocked: true });
}

function addRecords({ backend, account }, collectionPath, records) {
  return Promise.all(
    records.map((record, index) =>
      backend.firestore.doc(`${collectionPath}/${randomUUID()}`).set({
        ...record,
        userId: account.uid,
        createdAt: new Date(Date.now() - (2 + index * 50) * HOUR_MS),
      }),
    ),
  );
}

export const scenarios = [
  { ...submit, state: 'details', hasNarrowVariant: true },
  { ...submit, state: 'invalid', run: (app) => fillDetails(app, { ...FIELDS, text: 'Coaches forded' }) },
  { ...submit, state: 'signed-out', login: undefined },
  {
    ...submit,
    state: 'resumed-draft',
    async run(app) {
      await app.fill('Title', FIELDS.title);
      await app.tap('button', 'Close');
      await app.navigate('SubmitMarker');
      await app.waitForText('Continuing your draft');
    },
  },
  {
    ...submit,
    state: 'location',
    position: FIELDS,
    hasNarrowVariant: true,
    async run(app) {
      await fillDetails(app);
      await app.tap('button', 'Use my position');
      await app.waitForText('Already close by');
    },
  },
  {
    ...submit,
    state: 'location-denied',
    permission: 'blocked',
    async run(app) {
      await fillDetails(app);
      await app.tap('button', 'Use my position');
      await app.tap('button', 'Continue to photos');
    },
  },
  {
    ...submit,
    state: 'similar-marker',
    async run(app) {
      await fillDetails(app, { ...FIELDS, title: 'Scholz Garden' });
      await fillCoordinates(app, { lat: SCHOLZ_GARTEN.lat + 0.0003, lng: SCHOLZ_GARTEN.lng - 0.0004 });
      await app.scrollToText('may be the same marker');
    },
  },
  { ...submit, state: 'no-photos', run: openPhotosStep },
  {
    ...submit,
    state: 'photos',
    hasNarrowVariant: true,
    async run(app) {
      await openPhotosStep(app);
      await app.tap('button', 'Take photo');
      await app.waitForText('1 / 4');
      await app.tap('button', 'Take photo');
      await app.waitForText('2 / 4');
    },
  },
  {
    ...submit,
    state: 'photo-refused',
    standIns: { photoPicker: { libraryUris: ['data:image/jpeg;base64,iVBORw0KGgo='] } },
    async run(app) {
      await openPhotosStep(app);
      await app.tap('button', 'From library');
      await app.waitForText('isn’t a JPEG or HEIC');
    },
  },
  { ...submit, state: 'received', run: createSendRun('Submission received') },
  { ...submit, state: 'sending', serverFault: ['hanging', 'uploadPhoto'], run: createSendRun('on its way') },
  { ...submit, state: 'offline', isOffline: true, run: createSendRun('Submission queued') },
  {
    ...submit,
    state: 'refused',
    prepare: blockContributor,
    expectedError: /403/,
    run: createSendRun('Submission not sent'),
  },

  { ...report, state: 'form', hasNarrowVariant: true, run: (app) => app.tap('radio', 'Missing') },
  { ...report, state: 'invalid', run: (app) => app.tap('button', 'Send report') },
  { ...report, state: 'received', hasNarrowVariant: true, run: createReportRun('Report received') },
  { ...report, state: 'offline', isOffline: true, run: createReportRun('Report queued') },

  {
    ...mySubmissions,
    state: 'list',
    hasNarrowVariant: true,
    async prepare(app) {
      await blockContributor(app);
      await app.callServices(({ uploads }, fields) => uploads.enqueueSubmission({ fields }), {
        ...FIELDS,
        title: 'Mill Race Overlook',
      });
      await addRecords(app, 'submissions', [
        { ...FIELDS, photoUrls: [], state: 'pending' },
        { title: 'Cypress Spring', category: 'hot_spring', state: 'approved', markerId: SCHOLZ_GARTEN.id },
        {
          title: 'Scholz Garden',
          category: 'interpretive_sign',
          state: 'rejected',
          rejectReason: 'This marker is already in Wayside.',
        },
      ]);
    },
    expectedError: /403/,
    run: (app) => app.waitForText('Failed'),
  },
  {
    ...mySubmissions,
    state: 'offline',
    route: 'SubmitMarker',
    isOffline: true,
    async run(app) {
      await createSendRun('Submission queued')(app);
      await app.tap('button', 'My submissions');
      await app.tap('button', 'New submission');
      await app.fill('Title', 'Mill Race Overlook');
      await app.tap('button', 'Close');
    },
  },
  { ...mySubmissions, state: 'empty' },
  { ...mySubmissions, state: 'loading', serverFault: ['hanging', 'submissions'] },
  { ...mySubmissions, state: 'error', serverFault: ['failing', 'submissions'] },

  {
    ...myReports,
    state: 'list',
    prepare: (app) =>
      addRecords(app, 'reports', [
        { ...REPORT, state: 'open' },
        {
          ...REPORT,
          markerTitle: 'Fort Davis',
          reason: 'wrong_text',
          comment: 'The plaque says 1854.',
          state: 'resolved',
        },
        { ...REPORT, markerTitle: 'Bremond Block', reason: 'duplicate', comment: null, state: 'dismissed' },
      ]),
  },
  {
    ...myReports,
    state: 'offline',
    isOffline: true,
    run: (app) => app.callServices(({ uploads }, fields) => uploads.enqueueReport({ fields }), REPORT),
  },
  { ...myReports, state: 'empty' },
  { ...myReports, state: 'loading', serverFault: ['hanging', 'reports'] },
  { ...myReports, state: 'error', serverFault: ['failing', 'reports'] },
];
