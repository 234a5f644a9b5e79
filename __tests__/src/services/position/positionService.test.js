import { mockControls as location } from 'expo-location';

import { createLocation } from '../../../../src/adapters/location.js';
import { createPositionService } from '../../../../src/services/position/positionService.js';
import { createMemoryAdapters } from '../../../support/memoryAdapters.js';
import { offsetPosition, ROAD_ORIGIN } from '../../../support/travelFactories.js';

function createService() {
  const { appState } = createMemoryAdapters();
  return { ...createPositionService({ location: createLocation(), appState }), appState };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each(['undetermined', 'denied', 'blocked'])(
  'reports the permission %s without a prompt',
  async (permission) => {
    location.setPermission(permission);
    const service = createService();

    await service.refreshPosition();

    expect(service.store.getState()).toMatchObject({ permission, position: null });
  },
);

it('finds the position once the user allows it', async () => {
  location.setPermission('undetermined');
  location.setPosition(ROAD_ORIGIN);
  const service = createService();

  await service.requestPermission();
  await jest.runAllTimersAsync();

  expect(service.store.getState()).toMatchObject({ permission: 'granted', position: ROAD_ORIGIN });
});

it('stops locating when there is no fix', async () => {
  const service = createService();

  await service.refreshPosition();

  expect(service.store.getState()).toMatchObject({ position: null, isLocating: false });
});

it('falls back to an old fix when the receiver never answers', async () => {
  location.setPosition({ ...ROAD_ORIGIN, timestampMs: 0 });
  location.setReceiverSilent(true);

  const pendingPosition = createService().refreshPosition();
  await jest.runAllTimersAsync();

  expect(await pendingPosition).toEqual(ROAD_ORIGIN);
});

it('forgets the position when the permission was revoked in the background', async () => {
  location.setPosition(ROAD_ORIGIN);
  const service = createService();
  service.start();
  await jest.runAllTimersAsync();

  service.appState.setForeground(false);
  location.setPermission('blocked');
  service.appState.setForeground(true);
  await jest.runAllTimersAsync();

  expect(service.store.getState()).toMatchObject({ permission: 'blocked', position: null });
});

it('ignores a change of a few metres', () => {
  const service = createService();
  service.setPosition(ROAD_ORIGIN);

  service.setPosition(offsetPosition(4));

  expect(service.store.getState().position).toEqual(ROAD_ORIGIN);
});
