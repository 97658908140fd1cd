import { z } from 'zod';
import { FORMULA_PRESETS } from '../../lib/estimate/formulaPresets';
import { RATE_FIELDS } from '../../lib/pricing/priceLine';
import {
  defineRecordSchema,
  idSchema,
  instantSchema,
  nameSchema,
  textSchema,
  withNullDefault,
} from '../fields';

const MAX_QUANTITY = 1e10;
const MAX_AMOUNT = 1e11;

const quantitySchema = z.number().min(-MAX_QUANTITY).max(MAX_QUANTITY);
/** Negative for a credit or a deduct alternate. */
const amountSchema = z.number().min(-MAX_AMOUNT).max(MAX_AMOUNT);
const percentSchema = z.number().min(0).max(1000).default(0);

const estimateSchema = defineRecordSchema({
  projectId: idSchema,
  source: z.enum(['takeoff', 'schedule']),
  updatedAt: instantSchema,
  salesTaxPct: percentSchema,
  indirectCosts: z
    .array(z.strictObject({ id: idSchema, name: nameSchema, amount: amountSchema }))
    .default([]),
  indirectPct: percentSchema,
  profitPct: percentSchema,
  bondPct: percentSchema,
  hoursPerDay: z.number().positive().max(24).default(8),
  unitPriceDecimals: z.int().min(2).max(5).default(2),
  /** The lump-sum line that absorbs the difference between the bid form and the estimate. */
  balancingLineId: withNullDefault(idSchema),
  inclusions: textSchema.default(''),
  exclusions: textSchema.default(''),
  externalDocRefs: z.array(textSchema.min(1)).default([]),
});

/** Where a rate came from. Editing the line's rate never changes this copy. */
const rateSourceSchema = z.strictObject({
  kind: z.enum(['codebook', 'quote']),
  /** Completes "Material from …", as in "Valley Pipe, quote Q-2291, Jan 6". */
  label: textSchema.min(1),
  referenceId: withNullDefault(idSchema),
  originalRate: amountSchema,
  originalUnit: textSchema,
  /** originalRate in the line's unit. */
  appliedRate: amountSchema,
  appliedAt: instantSchema,
});

export const lineItemSchema = defineRecordSchema({
  estimateId: idSchema,
  order: z.number(),
  scopeCode: withNullDefault(nameSchema),
  /** The owner's item number and pay item code. */
  itemNumber: textSchema.default(''),
  code: textSchema.default(''),
  description: textSchema.min(1),
  unit: textSchema.default('EA'),

  takeoffQty: withNullDefault(quantitySchema),
  ownerQty: withNullDefault(quantitySchema),
  quantityBasis: z.enum(['takeoff', 'owner']).default('takeoff'),
  /** Where takeoffQty comes from. quantitySources applies only in the mode 'takeoff'. */
  quantityMode: z.enum(['takeoff', 'typed', 'lumpSum']).default('typed'),
  quantitySources: z.array(z.strictObject({ kind: nameSchema, id: idSchema })).default([]),
  /** At most one of formula (text, in the line's unit) and formulaPreset is set. */
  formula: withNullDefault(textSchema.min(1)),
  formulaPreset: withNullDefault(
    z.strictObject({
      name: z.enum(Object.keys(FORMULA_PRESETS)),
      parameters: z.record(z.string(), z.number().nonnegative()),
    }),
  ),
  needsReview: z.boolean().default(false),
  /** takeoffQty before the refresh that set needsReview. */
  previousQty: withNullDefault(quantitySchema),
  /** The takeoffQty − ownerQty that the user accepted. Another difference is an issue again. */
  acceptedDifference: withNullDefault(z.number()),

  laborRate: amountSchema.default(0),
  materialRate: amountSchema.default(0),
  equipmentRate: amountSchema.default(0),
  subcontractRate: amountSchema.default(0),
  wastePct: percentSchema,
  productionPerHour: withNullDefault(z.number().positive()),
  /** Set when laborRate changed between "per unit" and "per hour" and kept its value. */
  needsLaborConfirmation: z.boolean().default(false),
  rateSources: z.partialRecord(z.enum(RATE_FIELDS), rateSourceSchema).default({}),

  paymentBasis: z.enum(['measured', 'plan']).default('measured'),
  unitPriceOverride: withNullDefault(amountSchema),

  crewHours: withNullDefault(z.number()),
  costCents: z
    .strictObject({ labor: z.int(), material: z.int(), equipment: z.int(), subcontract: z.int() })
    .prefault({ labor: 0, material: 0, equipment: 0, subcontract: 0 }),
  total: z.number().default(0),
});

const snapshotSchema = defineRecordSchema({
  estimateId: idSchema,
  reason: z.enum(['refresh', 'export', 'import', 'restore', 'named']),
  name: withNullDefault(nameSchema),
  bidTotal: z.string(),
  lineCount: z.int().nonnegative(),
  /** See snapshotContent.js. It is parsed only to compare or restore. */
  json: z.string(),
  referencedIds: z.array(idSchema),
});

const IN_ESTIMATE = { field: 'estimateId', collectionName: 'estimates' };

export const estimateCollections = [
  { name: 'estimates', schema: estimateSchema, exportCategory: 'estimates' },
  {
    name: 'lineItems',
    schema: lineItemSchema,
    exportCategory: 'estimates',
    parent: IN_ESTIMATE,
    trash: { label: 'Estimate line', getName: (line) => line.description },
  },
  {
    name: 'estimateSnapshots',
    schema: snapshotSchema,
    exportCategory: 'history',
    parent: IN_ESTIMATE,
  },
];
