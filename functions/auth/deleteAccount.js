const { createRefusal, getSignedInUid } = require('../shared/callables');

const MAX_SIGN_IN_AGE_SECONDS = 300;

/** Deletes the data before the user, so that the user can repeat a call that failed partway. */
async function deleteAccount({ auth, firestore }, request) {
  const uid = getSignedInUid(request);
  if (Date.now() / 1000 - request.auth.token.auth_time > MAX_SIGN_IN_AGE_SECONDS) {
    throw createRefusal(
      'unauthenticated',
      'signInRequired',
      `auth_time is more than ${MAX_SIGN_IN_AGE_SECONDS} s old`,
    );
  }
  await firestore.recursiveDelete(firestore.doc(`users/${uid}`));
  await auth.deleteUser(uid);
  return {};
}

module.exports = { deleteAccount };
