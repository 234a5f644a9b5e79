import { mockControls } from 'expo-notifications';
import { Platform } from 'react-native';

import { NOT_FOUND_LINK, SUBMISSIONS_LINK } from '../../../domain/links.js';
import { createNotifications } from '../../../src/adapters/notifications.js';

const NOTIFICATION = {
  id: 'first',
  title: 'Approved',
  body: '',
  url: SUBMISSIONS_LINK,
  channel: 'contributions',
};

afterEach(() => jest.restoreAllMocks());

it('shows a banner with sound while the app is on screen', async () => {
  createNotifications();

  expect(await mockControls.getHandler().handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

it('creates the Android channels when it asks for the permission', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await createNotifications().requestPermission();

  expect(mockControls.getChannelIds()).toEqual(['travel', 'contributions']);
});

it.each([undefined, null, 'text', {}, { url: 7 }, { url: 'tel:911' }])(
  'opens "not found" for the payload %j',
  (data) => {
    const listener = jest.fn();
    createNotifications().subscribeToTaps(listener);

    mockControls.tapPayload(data);

    expect(listener).toHaveBeenCalledWith(NOT_FOUND_LINK);
  },
);

it('reports the tap that launched the app to one launch only', async () => {
  await createNotifications().showNotification(NOTIFICATION);
  mockControls.tapNotification(NOTIFICATION.id);

  expect(createNotifications().getInitialUrl()).toBe(SUBMISSIONS_LINK);
  expect(createNotifications().getInitialUrl()).toBeNull();
});

it('ignores the event that repeats the tap that launched the app', async () => {
  const notifications = createNotifications();
  const listener = jest.fn();
  await notifications.showNotification(NOTIFICATION);
  mockControls.tapNotification(NOTIFICATION.id);
  notifications.getInitialUrl();
  notifications.subscribeToTaps(listener);

  mockControls.tapNotification(NOTIFICATION.id);

  expect(listener).not.toHaveBeenCalled();
});
