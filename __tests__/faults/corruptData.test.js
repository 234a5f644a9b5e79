// A corrupt or truncated value costs only itself, and a copy of it outlasts any later write.
import { createSettingsService } from '../../src/services/settings/settingsService.js';
import { buildVisit, recordSession } from '../support/historyFactories.js';
import { launchLocalHistory } from '../support/localHistory.js';
import { buildMarkerSummary } from '../support/markerFactories.js';
import { createMemoryAdapters } from '../support/memoryAdapters.js';

const CHUNK_PATH = 'history/visitor/visits/0.ndjson';

async function storeVisits(count) {
  const { adapters, history } = await launchLocalHistory();
  const visits = Array.from({ length: count }, buildVisit);
  await history.addVisits(visits);
  return { adapters, visits };
}

function damageFile({ files }, path, transformText) {
  files.contents.set(path, transformText(files.contents.get(path)));
  return files.contents.get(path);
}

// Of 150 visits, the first file holds 100.
describe.each([
  ['is cut inside its last record', (text) => text.slice(0, -10), 149],
  ['is cut between two records', (text) => text.slice(0, text.lastIndexOf('\n')), 149],
  ['has one garbled record', (text) => text.replace('"revision"', '\u0000'), 149],
  ['has a garbled header', (text) => text.slice(3), 150],
  ['is empty', () => '', 50],
  ['holds other JSON', () => '[1,2]', 50],
  ['has a later format version', (text) => text.replace('"version":1', '"version":2'), 50],
])('a file of visits that %s', (_description, transformText, expectedVisitCount) => {
  async function launchWithDamage() {
    const { adapters } = await storeVisits(150);
    const damagedText = damageFile(adapters, CHUNK_PATH, transformText);
    return { ...(await launchLocalHistory({ adapters })), damagedText };
  }

  test('costs only what cannot be read', async () => {
    const { getState } = await launchWithDamage();
    expect(getState().visits).toHaveLength(expectedVisitCount);
  });

  test('is kept as a copy', async () => {
    const { adapters, damagedText } = await launchWithDamage();
    const [backupName] = await adapters.files.listNames('history/visitor/corrupt/visits');
    expect(await adapters.files.readText(`history/visitor/corrupt/visits/${backupName}`)).toBe(damagedText);
  });

  test('is reported once', async () => {
    const { adapters, getFault } = await launchWithDamage();
    const nextLaunch = await launchLocalHistory({ adapters });
    expect([getFault(), nextLaunch.getFault()]).toEqual(['corrupt-data', null]);
  });
});

test('recovers a file that was unreadable for one launch, with no visit twice', async () => {
  const { adapters, visits } = await storeVisits(2);
  const readText = (path) =>
    path === CHUNK_PATH ? Promise.reject(new Error('EIO')) : adapters.files.readText(path);
  const { history } = await launchLocalHistory({
    adapters: { ...adapters, files: { ...adapters.files, readText } },
  });
  await history.addVisits([visits[0], buildVisit()]);

  const { getState } = await launchLocalHistory({ adapters });

  expect(getState().visits).toHaveLength(3);
});

test('rebuilds a truncated trip from its visits', async () => {
  const { adapters, history } = await launchLocalHistory();
  const session = await recordSession(history, { markers: [buildMarkerSummary()] });
  damageFile(adapters, `history/visitor/sessions/details/${session.id}.ndjson`, (text) => text.slice(0, 80));
  expect(await history.readSession(session.id)).toEqual({ ...session, routeSegments: [] });
});

test('copies truncated settings before it replaces them', async () => {
  const adapters = createMemoryAdapters();
  const truncatedText = '{"state":{"alertRadiusM":30';
  await adapters.storage.setItem('device/settings', truncatedText);
  const settings = createSettingsService(adapters);
  await settings.load();

  await settings.updateSettings({ alertRadiusM: 200 });

  expect([...adapters.storage.values.values()]).toContain(truncatedText);
});
