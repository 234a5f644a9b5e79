import { createFakeReceipt } from '../../../dev/fakes/billing.js';
import { createStoreVerifiers } from '../../../functions/src/entitlements/storeVerifiers.js';
import { createKeyPair, createSigningChain } from '../../support/appStore.js';

const ENVIRONMENT = {
  APP_IDENTIFIER: 'app.wayside.test',
  APPLE_APP_ID: '1',
  APPLE_ISSUER_ID: 'issuer',
  APPLE_KEY_ID: 'key',
  APPLE_SIGNING_KEY: createKeyPair().privateKey,
  APPLE_ROOT_CERTIFICATES: createSigningChain().rootCertificate.toString('base64'),
};

it('refuses a receipt of the fake store', async () => {
  const { platform, token } = createFakeReceipt({ userId: 'user' });
  await expect(createStoreVerifiers(ENVIRONMENT)[platform].verifyReceipt(token)).rejects.toMatchObject({
    reason: 'invalid-receipt',
  });
});

it.each([
  ['ios', 'APPLE_KEY_ID'],
  ['android', 'APP_IDENTIFIER'],
])('names the variable that the %s verifier lacks', async (platform, name) => {
  const verifiers = createStoreVerifiers({ ...ENVIRONMENT, [name]: '' });
  await expect(verifiers[platform].verifyReceipt('token')).rejects.toThrow(name);
});
