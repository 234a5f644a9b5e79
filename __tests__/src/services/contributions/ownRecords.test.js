import { AppError } from '../../../../domain/errors.js';
import { launchContributionDevice, SECOND_USER_ID } from '../../../support/contributionDevice.js';

const RECORD = { id: 'submission-id', title: 'Old Stage Crossing', state: 'pending', createdAt: 1 };
let device;

beforeEach(async () => {
  const queryDocuments = jest
    .fn()
    .mockResolvedValueOnce({ documents: [RECORD], nextCursor: null })
    .mockRejectedValue(new AppError('unavailable', 'Offline'));
  const { contributions, storage } = await launchContributionDevice({ database: { queryDocuments } });
  await contributions.getOwnPage({ collection: 'submissions' });
  device = await launchContributionDevice({ database: { queryDocuments }, storage });
});

it('answers offline with the page that was fetched before a restart', async () => {
  expect(await device.contributions.getOwnPage({ collection: 'submissions' })).toEqual({
    records: [RECORD],
    nextCursor: null,
    isOffline: true,
  });
});

it('does not answer with another account’s page', async () => {
  await device.account.switchUser(SECOND_USER_ID);
  await expect(device.contributions.getOwnPage({ collection: 'submissions' })).rejects.toMatchObject({
    code: 'unavailable',
  });
});
