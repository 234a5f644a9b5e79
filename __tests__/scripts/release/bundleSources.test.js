import { assertProductionSources } from '../../../scripts/release/bundleSources.js';

test.each(['/dev/testLogins.js', 'dev/fakes/billing.js'])('refuses a bundle that holds %s', (sourcePath) => {
  expect(() => assertProductionSources('ios', ['/index.js', sourcePath])).toThrow(sourcePath);
});

test('accepts a dev directory inside a package', () => {
  expect(() => assertProductionSources('ios', ['/node_modules/expo/dev/index.js'])).not.toThrow();
});
