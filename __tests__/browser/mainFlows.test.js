// One session in Chromium through the main flows, to catch what only a real renderer shows.
import { launchChromium } from '../../dev/screenshots/chromium.js';
import { runPreviewSession } from '../../dev/screenshots/previewSession.js';
import { connectBackend } from '../../dev/servers/sampleBackend.js';

// Includes Metro's first bundle.
const TEST_TIMEOUT_MS = 600_000;
const SUBMISSION_TITLE = 'Waller Creek Stage Crossing';

let environment;

beforeAll(async () => {
  const portOffset = Number(process.env.PREVIEW_PORT_OFFSET ?? 0);
  environment = { portOffset, backend: connectBackend(portOffset), browser: await launchChromium() };
});

afterAll(() => Promise.all([environment.browser.close(), environment.backend.firestore.terminate()]));

async function openSearchResult(app, { query, title }) {
  await app.navigate('Map');
  await app.fill('Search markers by title', query);
  await app.tap('button', new RegExp(`^${title}.+`));
}

async function driveToFirstAlert(app) {
  await app.openDevMenu();
  await app.tap('button', /^Sample route/);
  await app.tap('button', /^Notification: /);
  await app.tap('button', 'Back');
  await app.tap('button', 'End trip');
  await app.waitForText('Tejano Monument');
  await app.openDevMenu();
  await app.tap('button', /^Stop the replay/);
  await app.tap('button', 'Back to the app');
}

async function subscribeToListen(app) {
  await app.tap('tab', 'Map');
  await app.tap('button', 'Listen');
  await app.tap('button', /^Subscribe for/);
  await app.tap('button', 'Create an account');
  await app.fill('Email', `traveler-${Date.now()}@example.com`);
  await app.fill('Password', 'correct horse');
  await app.tap('button', 'Create account');
  await app.tap('button', 'Stop reading');
}

async function submitMarker(app) {
  await app.tap('tab', 'Profile');
  await app.tap('button', /^Submit a marker/);
  await app.fill('Title', SUBMISSION_TITLE);
  await app.tap('radio', 'Historical marker');
  await app.fill('Text on the marker', 'Coaches forded the creek here until a bridge was built.');
  await app.tap('button', 'Continue to location');
  await app.tap('button', 'Use my position');
  await app.tap('button', 'Continue to photos');
  await app.tap('button', 'Take photo');
  await app.page.getByRole('button', { name: 'Remove photo 1' }).waitFor();
  await app.tap('button', 'Send for review');
  await app.tap('button', 'My submissions');
  await app.waitForText('Pending');
}

async function approveAsModerator(app) {
  await app.openDevMenu();
  await app.tap('radio', 'Moderator');
  await app.waitForText('For moderator@example.com');
  await app.tap('button', 'Back to the app');
  await app.navigate('Profile');
  await app.tap('button', /^Moderation/);
  await app.tap('button', 'Approve');
  await app.waitForText(`Published “${SUBMISSION_TITLE}”.`);
}

test(
  'search, read, drive, purchase, submit and approve log no console error',
  async () => {
    const consoleErrors = await runPreviewSession(environment, { name: 'main-flows' }, async (app) => {
      await openSearchResult(app, { query: 'scholz', title: 'Scholz Garten' });
      await app.waitForText('August Scholz');
      await driveToFirstAlert(app);
      await subscribeToListen(app);
      await submitMarker(app);
      await approveAsModerator(app);
      await openSearchResult(app, { query: 'waller creek stage', title: SUBMISSION_TITLE });
      await app.waitForText('Coaches forded the creek');
      return app.consoleErrors;
    });

    expect(consoleErrors).toEqual([]);
  },
  TEST_TIMEOUT_MS,
);
