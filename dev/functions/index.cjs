// The functions entry point for the emulator: the production functions over a fake receipt verifier.
// It is CommonJS because Firebase names each function after its export, and these names are computed.
const { initializeApp } = require('firebase-admin/app');
const { getAuth } = require('firebase-admin/auth');
const { getFirestore } = require('firebase-admin/firestore');

const { createFunctions } = require('../../functions/src/createFunctions.js');
const { createFakeReceiptVerifiers } = require('./fakeReceiptVerifier.js');

initializeApp();

module.exports = createFunctions({
  firestore: getFirestore(),
  auth: getAuth(),
  receiptVerifiers: createFakeReceiptVerifiers(),
  functionsBaseUrl: process.env.FUNCTIONS_BASE_URL,
});
