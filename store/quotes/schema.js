import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { MAX_EMAIL_BODY_LENGTH } from '../../lib/quotes/buildQuoteEmail';
import { emailSchema } from '../../lib/quotes/parseEmail';
import { REQUEST_STATUSES } from '../../lib/quotes/requestStatus';
import { idSchema, nameSchema, textSchema, withNullDefault } from '../fields';

// These records live outside projects and sync to Firestore. firestore.rules repeats their limits.

export const MAX_LINE_RATE_COUNT = 500;

const shortTextSchema = z.string().max(MAX_NAME_LENGTH);
const amountSchema = z.number().min(0).max(1e12);
/** Server time in epoch milliseconds. */
const updatedAtSchema = z.int().nonnegative();

const tombstoneSchema = z.strictObject({
  id: idSchema,
  updatedAt: updatedAtSchema,
  isDeleted: z.literal(true),
});

function defineSyncedSchema(shape) {
  const liveSchema = z.strictObject({
    id: idSchema,
    updatedAt: updatedAtSchema,
    isDeleted: z.literal(false),
    ...shape,
  });
  return z.discriminatedUnion('isDeleted', [liveSchema, tombstoneSchema]);
}

/** A rate of null means that the vendor excluded the line. */
const lineRateSchema = z.strictObject({
  lineItemId: idSchema,
  description: textSchema,
  unit: textSchema,
  rate: amountSchema.nullable(),
});

export const QUOTE_SCHEMAS = {
  vendors: defineSyncedSchema({
    name: nameSchema,
    trade: shortTextSchema.default(''),
    contactEmail: withNullDefault(emailSchema),
  }),
  quoteRequests: defineSyncedSchema({
    projectId: idSchema,
    /** projectName and scopeName are copies, for a device that lacks the project. */
    projectName: nameSchema,
    /** Imported copies of the project that also show this request. */
    linkedProjectIds: z.array(idSchema).max(50).default([]),
    vendorId: idSchema,
    scopeCode: nameSchema,
    scopeName: nameSchema,
    sentAt: withNullDefault(z.iso.date()),
    followUpAt: withNullDefault(z.iso.date()),
    status: z.enum(REQUEST_STATUSES).default('draft'),
    /** Null until the email is edited or sent: the draft then follows the estimate's quantities. */
    emailSubject: withNullDefault(shortTextSchema),
    emailBody: withNullDefault(z.string().max(MAX_EMAIL_BODY_LENGTH)),
  }),
  quoteReplies: defineSyncedSchema({
    requestId: idSchema,
    /** Orders a request's replies that share a date. */
    revision: z.int().positive(),
    receivedAt: z.iso.date(),
    price: amountSchema,
    unitRate: withNullDefault(amountSchema),
    lineRates: z.array(lineRateSchema).max(MAX_LINE_RATE_COUNT).default([]),
    sourceRef: shortTextSchema.default(''),
    note: textSchema.default(''),
  }),
};

export const QUOTE_COLLECTION_NAMES = Object.keys(QUOTE_SCHEMAS);

/**
 * A record of the offline copy, with its state in the write queue. syncState is one of:
 * - edited: changed at editedAt on the device's clock; record.updatedAt is not yet set.
 * - queued: record.updatedAt is set, to at least minUpdatedAt, and the server has not acknowledged it.
 * - synced, or refused by the rules.
 */
export const cacheEntrySchema = z.discriminatedUnion(
  'collectionName',
  QUOTE_COLLECTION_NAMES.map((collectionName) =>
    z.object({
      collectionName: z.literal(collectionName),
      record: QUOTE_SCHEMAS[collectionName],
      syncState: z.enum(['edited', 'queued', 'synced', 'refused']),
      editedAt: z.number().optional(),
      minUpdatedAt: updatedAtSchema.optional(),
    }),
  ),
);
