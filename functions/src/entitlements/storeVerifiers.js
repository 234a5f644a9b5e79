// The production receipt verifiers by platform, configured from environment variables.
import { AppError } from '../../../domain/errors.js';

export const STORE_SECRETS = ['APPLE_SIGNING_KEY'];

/** Loads the verifier, and its store's library, at the first call, so that other functions start fast. */
function createLazyVerifier(loadVerifier) {
  let verifierPromise;
  const getVerifier = () => (verifierPromise ??= loadVerifier());
  return {
    verifyReceipt: async (token) => (await getVerifier()).verifyReceipt(token),
    fetchSubscription: async (subscription) => (await getVerifier()).fetchSubscription(subscription),
    acknowledgeSubscription: async (subscription) =>
      (await getVerifier()).acknowledgeSubscription(subscription),
  };
}

export function createStoreVerifiers(environment) {
  function getVariable(name) {
    if (environment[name]) return environment[name];
    throw new AppError('unavailable', `The environment variable ${name} must be set to verify receipts`);
  }

  async function loadAppleVerifier() {
    const { createAppleVerifier } = await import('./appleVerifier.js');
    return createAppleVerifier({
      bundleId: getVariable('APP_IDENTIFIER'),
      appAppleId: Number(getVariable('APPLE_APP_ID')),
      issuerId: getVariable('APPLE_ISSUER_ID'),
      keyId: getVariable('APPLE_KEY_ID'),
      signingKey: getVariable('APPLE_SIGNING_KEY'),
      rootCertificates: getVariable('APPLE_ROOT_CERTIFICATES')
        .split(',')
        .map((certificate) => Buffer.from(certificate, 'base64')),
      enableOnlineChecks: true,
    });
  }

  async function loadGoogleVerifier() {
    const { createGoogleVerifier, createServiceAccountAuth } = await import('./googleVerifier.js');
    return createGoogleVerifier({
      packageName: getVariable('APP_IDENTIFIER'),
      clientOptions: { auth: createServiceAccountAuth() },
    });
  }

  return { ios: createLazyVerifier(loadAppleVerifier), android: createLazyVerifier(loadGoogleVerifier) };
}
