import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { MAX_RATE } from '../../lib/codebook/computeLineRates';
import { COST_TYPES } from '../../lib/pricing/priceLine';
import { defineRecordSchema, idSchema, textSchema, withNullDefault } from '../fields';

export const MAX_COMPONENT_COUNT = 30;

const shortTextSchema = z.string().max(MAX_NAME_LENGTH).default('');
const labelShape = { code: shortTextSchema, description: textSchema.min(1), unit: shortTextSchema };
const rateShape = {
  ...labelShape,
  costType: z.enum(COST_TYPES),
  /** Null while the item is unpriced. */
  rate: withNullDefault(z.number().min(-MAX_RATE).max(MAX_RATE)),
};
const rateItemSchema = z.strictObject({ id: idSchema, kind: z.literal('rate'), ...rateShape });

function defineAssemblySchema(componentShape) {
  const componentSchema = z.strictObject({
    rateItemId: idSchema,
    quantity: z.number().positive().max(1e9),
    ...componentShape,
  });
  return z.strictObject({
    id: idSchema,
    kind: z.literal('assembly'),
    ...labelShape,
    productionPerHour: withNullDefault(z.number().positive().max(1e9)),
    components: z.array(componentSchema).max(MAX_COMPONENT_COUNT).default([]),
  });
}

/** A record of the company codebook, which belongs to no project. */
export const codebookRecordSchema = z.discriminatedUnion('kind', [
  rateItemSchema,
  defineAssemblySchema({}),
]);

/** A self-contained copy of a codebook record, as it was when a line used it. */
export const resourceSchema = z.discriminatedUnion('kind', [
  rateItemSchema,
  defineAssemblySchema(rateShape),
]);

const libraryEntrySchema = defineRecordSchema({ resource: resourceSchema });

export const resourceLibraryCollections = [
  { name: 'libraryEntries', schema: libraryEntrySchema, exportCategory: 'resourceLibrary' },
];
