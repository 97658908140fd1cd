const { randomBytes, randomInt, scrypt, timingSafeEqual } = require('node:crypto');
const { setTimeout: delay } = require('node:timers/promises');
const { promisify } = require('node:util');
const logger = require('firebase-functions/logger');
const { z } = require('zod');
const { createRefusal, parseInput } = require('../shared/callables');
const {
  MINUTE_MS,
  consumeHourlyQuota,
  getHashedReference,
  readUnexpired,
} = require('../shared/expiringDocuments');

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
const MAX_CODES_PER_HOUR = 5;
/** Longer than a usual SMTP exchange, so that the response time does not reveal an account. */
const MIN_RESPONSE_MS = 2000;

const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
const requestSchema = z.object({ email: emailSchema });
const verifySchema = z.object({ email: emailSchema, code: z.string().regex(/^\d{6}$/) });

const hashCode = (code, salt) => promisify(scrypt)(code, salt, 32);
const getCodeReference = (firestore, email) =>
  getHashedReference(firestore, 'signInCodes', [email]);

async function findEnabledUser(auth, email) {
  const { users } = await auth.getUsers([{ email }]);
  return users.find((user) => !user.disabled) ?? null;
}

/** Stores a code for an unknown address too, unmailed and with no uid, so both cases do the same work. */
async function issueCode({ auth, firestore, sendOperatorMail }, email) {
  const user = await findEnabledUser(auth, email);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const salt = randomBytes(16);
  await getCodeReference(firestore, email).set({
    uid: user?.uid ?? null,
    salt,
    hash: await hashCode(code, salt),
    attemptCount: 0,
    expiresAt: new Date(Date.now() + CODE_LIFETIME_MINUTES * MINUTE_MS),
  });
  if (!user) return;
  try {
    await sendOperatorMail({
      to: email,
      subject: 'Your Tallyrod sign-in code',
      text: `Your sign-in code is ${code}.\n\nIt works once, for ${CODE_LIFETIME_MINUTES} minutes. If you didn’t ask for it, ignore this email.`,
    });
  } catch (error) {
    // An error response would reveal that the account exists.
    logger.error('sign-in code mail failed', {
      code: error.code,
      responseCode: error.responseCode,
    });
  }
}

async function requestSignInCode(dependencies, request) {
  const { email } = parseInput(requestSchema, request.data);
  await consumeHourlyQuota(dependencies.firestore, ['signInCode', email], MAX_CODES_PER_HOUR);
  await Promise.all([issueCode(dependencies, email), delay(MIN_RESPONSE_MS)]);
  return {};
}

/** Resolves to the uid that code signs in, or to null. The transaction serializes concurrent attempts. */
function consumeCode(firestore, email, code) {
  const reference = getCodeReference(firestore, email);
  return firestore.runTransaction(async (transaction) => {
    const stored = await readUnexpired(transaction, reference);
    if (!stored || stored.attemptCount >= MAX_ATTEMPT_COUNT) return null;
    if (!timingSafeEqual(await hashCode(code, stored.salt), stored.hash)) {
      transaction.update(reference, { attemptCount: stored.attemptCount + 1 });
      return null;
    }
    transaction.delete(reference);
    return stored.uid;
  });
}

async function verifySignInCode({ auth, firestore }, request) {
  const { email, code } = parseInput(verifySchema, request.data);
  const uid = await consumeCode(firestore, email, code);
  // A custom token for a deleted uid would create that user again.
  if (!uid || (await findEnabledUser(auth, email))?.uid !== uid) {
    throw createRefusal('permission-denied', 'signInCodeInvalid', 'code is wrong, used or expired');
  }
  return { token: await auth.createCustomToken(uid) };
}

module.exports = { getCodeReference, requestSignInCode, verifySignInCode };
