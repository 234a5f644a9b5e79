import { mockControls as backgroundTask } from 'expo-background-task';
import { mockControls as notificationCenter } from 'expo-notifications';
import { mockControls as taskManager } from 'expo-task-manager';

import { createFakePushChannel } from '../../../../dev/fakes/pushChannel.js';
import { AppError } from '../../../../domain/errors.js';
import { createNotifications } from '../../../../src/adapters/notifications.js';
import { createPushChannel, PUSH_TASK_NAME } from '../../../../src/adapters/pushChannel.js';
import { definePushTask } from '../../../../src/adapters/pushTask.js';
import { createPushService } from '../../../../src/services/push/pushService.js';
import {
  FIRST_USER_ID,
  flushPromises,
  launchContributionDevice,
  SECOND_USER_ID,
} from '../../../support/contributionDevice.js';
import { buildReportFields } from '../../../support/contributionFactories.js';

const MESSAGE = {
  id: 'message-id',
  userId: FIRST_USER_ID,
  title: 'Approved',
  body: 'Thank you',
  url: 'wayside://submissions',
};
let server;
let services;

function createTestDatabase() {
  return {
    countDocuments: async () => server.pendingCount,
    queryDocuments: jest.fn(async (_collectionPath, { where: [[, , userId]] }) => ({
      documents: server.messages.filter((message) => message.userId === userId),
      nextCursor: null,
    })),
    commitWrites: jest.fn(async ([{ path }]) => {
      server.messages = server.messages.filter(({ id }) => path !== `pushMessages/${id}`);
    }),
  };
}

async function launchServices(overrides) {
  const database = createTestDatabase();
  services = await launchContributionDevice({
    database,
    pushChannel: createPushChannel({ database }),
    notifications: createNotifications(),
    markers: { refreshManifest: jest.fn() },
    ...overrides,
  });
  services.push = createPushService(services);
  services.load = services.push.load;
  jest.spyOn(services.notifications, 'showNotification');
}

beforeEach(() => {
  server = { messages: [MESSAGE], pendingCount: 0 };
  return launchServices();
});

describe('delivery', () => {
  it('shows a message at launch as a notification with its link', async () => {
    services.push.start();
    await flushPromises();
    expect(notificationCenter.getDelivered()).toMatchObject([
      { title: 'Approved', url: MESSAGE.url, channel: 'contributions' },
    ]);
  });

  it.each([
    ['reconnect', (value) => services.network.setOnline(value)],
    ['foreground', (value) => services.appState.setForeground(value)],
  ])('shows a new message on %s', async (_name, setValue) => {
    server.messages = [];
    services.push.start();
    setValue(false);
    await flushPromises();
    server.messages = [MESSAGE];
    setValue(true);
    await flushPromises();
    expect(notificationCenter.getDelivered()).toHaveLength(1);
  });

  it('refreshes the manifest, so that the approved marker is on the map', async () => {
    await services.push.checkMessages();
    expect(services.markers.refreshManifest).toHaveBeenCalledTimes(1);
  });

  it('does not show a message again after a failed acknowledgement and a restart', async () => {
    services.database.commitWrites.mockRejectedValue(new AppError('unavailable', 'Timed out'));
    await services.push.checkMessages();
    await launchServices({ storage: services.storage });
    await services.push.checkMessages();
    expect(services.notifications.showNotification).not.toHaveBeenCalled();
    expect(server.messages).toEqual([]);
  });

  it('does not show a message that arrives after the account changed', async () => {
    services.database.queryDocuments.mockImplementationOnce(async () => {
      await services.account.switchUser(SECOND_USER_ID);
      return { documents: [MESSAGE], nextCursor: null };
    });
    services.push.start();
    await services.push.checkMessages();
    expect(notificationCenter.getDelivered()).toEqual([]);
  });

  it('acknowledges a message without a notification when they are denied', async () => {
    notificationCenter.setPermission('denied');
    await services.push.checkMessages();
    expect(services.notifications.showNotification).not.toHaveBeenCalled();
    expect(server.messages).toEqual([]);
  });

  it('works with any PushChannel', async () => {
    await launchServices({ pushChannel: createFakePushChannel() });
    await services.push.checkMessages();
    await services.pushChannel.emitTestMessage();
    expect(notificationCenter.getDelivered()).toMatchObject([{ title: 'Test push' }]);
  });
});

describe('the background task', () => {
  it('shows a message with no service started', async () => {
    definePushTask(services);
    await taskManager.executeTask(PUSH_TASK_NAME, {});
    expect(notificationCenter.getDelivered()).toHaveLength(1);
  });

  it('sends what is queued', async () => {
    services.network.setOnline(false);
    const id = await services.uploads.enqueueReport({ fields: buildReportFields() });
    await flushPromises();
    services.network.setOnline(true);
    definePushTask(services);
    await taskManager.executeTask(PUSH_TASK_NAME, {});
    expect(services.listRequests('createReport')).toMatchObject([{ id }]);
  });

  it('is registered only while a submission is pending', async () => {
    const registrations = [];
    for (const pendingCount of [0, 1, 0]) {
      server.pendingCount = pendingCount;
      await services.push.checkMessages();
      registrations.push(backgroundTask.isRegistered(PUSH_TASK_NAME));
    }
    expect(registrations).toEqual([false, true, false]);
  });

  it('stays registered when the last decision could not be fetched', async () => {
    server.pendingCount = 1;
    await services.push.checkMessages();
    server.pendingCount = 0;
    services.database.queryDocuments.mockRejectedValue(new AppError('unavailable', 'Timed out'));
    await services.push.checkMessages();
    expect(backgroundTask.isRegistered(PUSH_TASK_NAME)).toBe(true);
  });
});
