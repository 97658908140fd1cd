const { initializeApp } = require('firebase-admin/app');
const { getAuth } = require('firebase-admin/auth');
const { getFirestore } = require('firebase-admin/firestore');
const { onCall } = require('firebase-functions/https');
const { deleteAccount } = require('./auth/deleteAccount');
const { requestSignInCode, verifySignInCode } = require('./auth/signInCodes');
const { sendQuoteEmail, testEmailProvider } = require('./email/quoteEmails');
const { searchPlaces } = require('./places/searchPlaces');

const CALLABLE_OPTIONS = { maxInstances: 10, timeoutSeconds: 60 };

/**
 * Returns the callables by name. mail is { sendOperatorMail(message), resolveHost(name),
 * createTransport(options) }, and operatorSecrets lists the secrets that sendOperatorMail reads.
 */
function createFunctions(mail, operatorSecrets) {
  const app = initializeApp();
  const dependencies = { ...mail, auth: getAuth(app), firestore: getFirestore(app) };
  const createCallable = (handler, options) =>
    onCall({ ...CALLABLE_OPTIONS, ...options }, (request) => handler(dependencies, request));
  return {
    requestSignInCode: createCallable(requestSignInCode, { secrets: operatorSecrets }),
    verifySignInCode: createCallable(verifySignInCode),
    deleteAccount: createCallable(deleteAccount),
    testEmailProvider: createCallable(testEmailProvider),
    sendQuoteEmail: createCallable(sendQuoteEmail),
    searchPlaces,
  };
}

module.exports = { createFunctions };
