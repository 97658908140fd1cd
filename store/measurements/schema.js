import { z } from 'zod';
import { getMeasurementName } from '../../lib/takeoff/getMeasurementName';
import { DEFAULT_STAMP, STAMPS } from '../../lib/takeoff/stamps';
import {
  defineRecordSchema,
  idSchema,
  instantSchema,
  nameSchema,
  pointSchema,
  textSchema,
  withNullDefault,
} from '../fields';

const pipeVertexSchema = z.strictObject({
  isStructure: z.boolean().default(false),
  depthFt: withNullDefault(z.number().nonnegative()),
  rimFt: withNullDefault(z.number()),
  invertFt: withNullDefault(z.number()),
});

const pipeSchema = z.strictObject({
  diameterFt: withNullDefault(z.number().positive()),
  fittingCountOverride: withNullDefault(z.int().nonnegative()),
  /** One entry for each of the measurement's points. */
  vertices: z.array(pipeVertexSchema),
});

export const stampSchema = z.enum(STAMPS.map((stamp) => stamp.value)).default(DEFAULT_STAMP);

const measurementSchema = defineRecordSchema({
  sheetId: idSchema,
  type: z.enum(['length', 'area', 'count', 'pipe']),
  points: z.array(pointSchema).min(1),
  /** Indexes of the points that are the middle of a three-point arc. */
  arcIndexes: z.array(z.int().positive()).default([]),
  cutouts: z.array(z.array(pointSchema).min(3)).default([]),
  multiplier: z.number().positive().default(1),
  pipe: withNullDefault(pipeSchema),
  stamp: stampSchema,
  groupId: withNullDefault(idSchema),
  label: withNullDefault(textSchema),
  scopeCode: withNullDefault(nameSchema),
  manualQty: withNullDefault(z.number().nonnegative()),
  computedQty: z.number().nonnegative(),
  unit: z.enum(['ft', 'sq ft', 'ea']),
  source: z.enum(['user', 'ai']).default('user'),
  reviewedAt: withNullDefault(instantSchema),
  /** Shared by the parts of one measurement drawn across a roll plot's join. */
  spanId: withNullDefault(idSchema),
  /** Length of the edges where a split area was cut at a join. They are not perimeter. */
  joinLengthPx: z.number().nonnegative().default(0),
  /** Set when an addendum changed the ink under this measurement. */
  changedByAddendumId: withNullDefault(idSchema),
});

const calloutSchema = defineRecordSchema({
  sheetId: idSchema,
  /** Position of the text. */
  point: pointSchema,
  /** End of the leader. Null for a label, which has none. */
  leaderPoint: withNullDefault(pointSchema),
  text: textSchema.min(1),
});

const ON_SHEET = {
  partitionField: 'sheetId',
  parent: { field: 'sheetId', collectionName: 'sheets' },
};

export const measurementCollections = [
  {
    name: 'measurements',
    schema: measurementSchema,
    ...ON_SHEET,
    trash: { label: 'Takeoff', getName: (measurement) => getMeasurementName(measurement) },
  },
  {
    name: 'callouts',
    schema: calloutSchema,
    ...ON_SHEET,
    trash: { label: 'Note', getName: (callout) => callout.text },
  },
];
