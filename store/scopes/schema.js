import { z } from 'zod';
import { defineRecordSchema, nameSchema } from '../fields';

const scopeSchema = defineRecordSchema({
  /** Stable key that measurements, line items and quote requests refer to. */
  code: nameSchema,
  name: nameSchema,
  order: z.number(),
  isAlternate: z.boolean().default(false),
});

export const scopeCollections = [{ name: 'scopes', schema: scopeSchema }];
