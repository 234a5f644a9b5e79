import { createSettingsService } from '../../../../src/services/settings/settingsService.js';
import { createMemoryAdapters } from '../../../support/memoryAdapters.js';

test('takes the default units from the locale', () => {
  const settings = createSettingsService({ ...createMemoryAdapters(), locale: { getUnits: () => 'metric' } });
  expect(settings.store.getState().units).toBe('metric');
});

test.each([
  [{ alertRadiusM: 20 }, 'alertRadiusM must be in 50..500, received 20'],
  [{ speechRate: 2 }, 'speechRate must be in 0.5..1.5, received 2'],
])('refuses %j', (changes, expectedMessage) => {
  expect(() => createSettingsService(createMemoryAdapters()).updateSettings(changes)).toThrow(
    expectedMessage,
  );
});
