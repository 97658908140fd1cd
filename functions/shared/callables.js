const { HttpsError } = require('firebase-functions/https');

/** The app maps reason to the user's words (constants/errorMessages/cloud.js). */
function createRefusal(status, reason, message) {
  return new HttpsError(status, message, { reason });
}

/** The error names the field and never its value, which may be a password. */
function parseInput(schema, data) {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  const [{ path, code }] = result.error.issues;
  throw createRefusal(
    'invalid-argument',
    'invalidCloudInput',
    `field "${path.join('.')}": ${code}`,
  );
}

function getSignedInUid(request) {
  if (!request.auth)
    throw createRefusal('unauthenticated', 'signInRequired', 'request has no ID token');
  return request.auth.uid;
}

module.exports = { createRefusal, getSignedInUid, parseInput };
