const { createHash } = require('node:crypto');
const { createRefusal } = require('./callables');

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

/** The document's id is a hash of keyParts, so it stores no address or message. */
function getHashedReference(firestore, collectionName, keyParts) {
  return firestore
    .collection(collectionName)
    .doc(createHash('sha256').update(JSON.stringify(keyParts)).digest('hex'));
}

/** Resolves to the document's data, or to null. Firestore's TTL policy deletes up to a day late. */
async function readUnexpired(transaction, reference) {
  const data = (await transaction.get(reference)).data();
  return data && data.expiresAt.toMillis() > Date.now() ? data : null;
}

/** Counts one call for keyParts, and throws when that exceeds maxCount in the current hour-long window. */
function consumeHourlyQuota(firestore, keyParts, maxCount) {
  const reference = getHashedReference(firestore, 'rateLimits', keyParts);
  return firestore.runTransaction(async (transaction) => {
    const { count, expiresAt } = (await readUnexpired(transaction, reference)) ?? {
      count: 0,
      expiresAt: new Date(Date.now() + HOUR_MS),
    };
    if (count >= maxCount)
      throw createRefusal(
        'resource-exhausted',
        'rateLimited',
        `more than ${maxCount} calls in an hour`,
      );
    transaction.set(reference, { count: count + 1, expiresAt });
  });
}

module.exports = { HOUR_MS, MINUTE_MS, consumeHourlyQuota, getHashedReference, readUnexpired };
