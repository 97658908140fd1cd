import { z } from 'zod';
import { TOOLS } from '../../lib/assistant/tools';
import { defineRecordSchema, idSchema, instantSchema, withNullDefault } from '../fields';

const EDIT_TOOL_NAMES = Object.keys(TOOLS).filter((name) => TOOLS[name].kind === 'edit');
const objectSchema = z.record(z.string(), z.unknown());

const summarySchema = z.strictObject({
  title: z.string(),
  location: z.string(),
  rows: z.array(
    z.strictObject({ label: z.string(), before: z.string().nullable(), after: z.string() }),
  ),
});

const aiChangeSchema = defineRecordSchema({
  projectId: idSchema,
  /** Identifies the tool call, so that a second delivery is not applied again. */
  callId: idSchema,
  /** The id of the record that the edit changes or adds to. */
  target: idSchema,
  patch: z.strictObject({ toolName: z.enum(EDIT_TOOL_NAMES), input: objectSchema }),
  status: z.enum(['pending', 'applied', 'rejected', 'undone']).default('pending'),
  decidedAt: withNullDefault(instantSchema),
  /** The target as proposed while pending, and as it was just before the edit once applied. */
  stateBefore: objectSchema,
  stateAfter: withNullDefault(objectSchema),
  createdIds: z.array(idSchema).default([]),
  summary: summarySchema,
  /** FileStore key of the plan that a pending import holds. */
  fileUri: withNullDefault(z.string().regex(/^sources\/[\w-]+\.\w+$/)),
});

export const assistantCollections = [
  // A summary can hold prices, so an export without the estimate omits these records.
  {
    name: 'aiChanges',
    schema: aiChangeSchema,
    fileKeyField: 'fileUri',
    exportCategory: 'estimates',
  },
];
