import { randomUUID } from 'node:crypto';

import { waitFor } from '@testing-library/react-native';

import { deleteAccount } from '../../../../functions/src/accounts/deleteAccount.js';
import { setUserRole } from '../../../../functions/src/accounts/users.js';
import { setAirplaneMode, setServerFault } from '../../../support/device.js';
import { backend, createAccount } from '../../../support/testBackend.js';
import { createTestServices } from '../../../support/testServices.js';

const WAIT_OPTIONS = { timeout: 25_000 };
let stopAccount;

const buildCredentials = () => ({ email: `${randomUUID()}@example.com`, password: 'correct horse' });
const getUser = ({ account }) => account.store.getState().user;

async function launchAsMember() {
  const login = await createAccount('member');
  const services = await createTestServices({ account: login });
  const deletionListener = jest.fn();
  services.account.onAccountDeleted(deletionListener);
  return { ...services, login, deletionListener };
}

afterEach(() => stopAccount?.());

describe('sign-up', () => {
  it('signs the new member in', async () => {
    const services = await createTestServices();
    const credentials = buildCredentials();
    await services.account.signUp(credentials);
    expect(getUser(services)).toMatchObject({ email: credentials.email, role: 'member' });
  });

  it('succeeds on a retry after a lost response', async () => {
    const services = await createTestServices();
    const credentials = buildCredentials();
    setServerFault('losingResponses', 'signUp');
    await expect(services.account.signUp(credentials)).rejects.toMatchObject({ code: 'unavailable' });
    setServerFault(null);
    await services.account.signUp(credentials);
    expect(getUser(services)).toMatchObject({ email: credentials.email });
  });

  it('says that an email is taken', async () => {
    const { email } = await createAccount('member');
    const { account } = await createTestServices();
    await expect(account.signUp({ email, password: 'another password' })).rejects.toMatchObject({
      userMessage: expect.stringContaining('already has an account'),
    });
  });
});

describe('sign-in', () => {
  it('gives one message for a wrong password and an unknown email', async () => {
    const { email } = await createAccount('member');
    const { account } = await createTestServices();
    const expectedError = { userMessage: 'That email and password don’t match.' };
    await expect(account.signIn({ email, password: 'wrong' })).rejects.toMatchObject(expectedError);
    await expect(account.signIn(buildCredentials())).rejects.toMatchObject(expectedError);
  });

  it('stays signed out when the user document cannot be created', async () => {
    const services = await createTestServices();
    setServerFault('failing', 'ensureUser');
    await expect(services.account.signIn(await createAccount('member'))).rejects.toMatchObject({
      code: 'unavailable',
    });
    expect([getUser(services), services.auth.getUserId()]).toEqual([null, null]);
  });

  it('survives an offline restart', async () => {
    const { login } = await launchAsMember();
    setAirplaneMode(true);
    const services = await createTestServices();
    stopAccount = services.account.start();
    await new Promise((resolve) => services.auth.subscribe(resolve));
    expect(getUser(services)).toMatchObject({ uid: login.uid });
  });

  it('does not return after a sign-out and a restart', async () => {
    await (await launchAsMember()).account.signOut();
    expect(getUser(await createTestServices())).toBeNull();
  });

  it('picks up the moderator role at launch, with a token that the rules accept', async () => {
    const services = await launchAsMember();
    await setUserRole(backend, { userId: services.login.uid, role: 'moderator' });
    stopAccount = services.account.start();
    await waitFor(() => expect(getUser(services).role).toBe('moderator'), WAIT_OPTIONS);
    await expect(services.database.getDocument('contributors/nobody')).resolves.toBeNull();
  });
});

it('does not reveal that a password reset names an unknown email', async () => {
  const { account } = await createTestServices();
  await expect(account.resetPassword(buildCredentials())).resolves.toBeUndefined();
});

describe('deletion', () => {
  it('keeps the account when the password is wrong', async () => {
    const services = await launchAsMember();
    await expect(services.account.deleteAccount({ password: 'wrong' })).rejects.toMatchObject({
      code: 'unauthenticated',
    });
    expect(getUser(services)).not.toBeNull();
  });

  it('removes the account from the device when the response is lost', async () => {
    const { account, login, deletionListener } = await launchAsMember();
    setServerFault('losingResponses', 'deleteAccount');
    await account.deleteAccount(login);
    expect(deletionListener).toHaveBeenCalledWith(login.uid);
  });

  it('removes an account from the device that was deleted on another one', async () => {
    const { account, login, deletionListener } = await launchAsMember();
    await deleteAccount(backend, login.uid);
    stopAccount = account.start();
    await waitFor(() => expect(deletionListener).toHaveBeenCalledWith(login.uid), WAIT_OPTIONS);
  });

  it('leaves the still-valid token unable to write', async () => {
    const { database, login } = await launchAsMember();
    function writeTombstone(markerId) {
      const data = {
        markerId,
        userId: login.uid,
        revision: 1,
        isDeleted: true,
        lastClearedAt: null,
        updatedAt: database.createServerTimestamp(),
      };
      return database.commitWrites([{ type: 'set', path: `savedMarkers/${login.uid}_${markerId}`, data }]);
    }
    await writeTombstone(randomUUID());
    await deleteAccount(backend, login.uid);
    await expect(writeTombstone(randomUUID())).rejects.toMatchObject({ code: 'permission-denied' });
  });
});
