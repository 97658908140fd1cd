import { z } from 'zod';
import { boxSchema, defineRecordSchema, idSchema, nameSchema, withNullDefault } from '../fields';
import { sheetCollections } from '../sheets/schema';

/** The fields that a pending page and the sheet made from it have in common. */
const PAGE_FIELDS = [
  'fileUri',
  'fileName',
  'kind',
  'pageIndex',
  'widthPx',
  'heightPx',
  'name',
  'title',
  'nameSource',
];

const sheetFields = sheetCollections[0].schema.shape;

/** An imported page that awaits confirmation. It becomes a sheet with the same id. */
const pendingPageSchema = defineRecordSchema({
  ...Object.fromEntries(PAGE_FIELDS.map((field) => [field, sheetFields[field]])),
  order: z.number(),
  /** The sheet that the page replaces. Null adds the page as a new sheet. */
  targetSheetId: withNullDefault(idSchema),
  isSkipped: z.boolean().default(false),
});

const comparisonSchema = defineRecordSchema({
  /** A sheet or a pending page. */
  sheetId: idSchema,
  previousSheetId: idSchema,
  /** From the previous sheet's pixels to this one's. */
  matrix: z.array(z.number()).length(6),
  alignment: z.enum(['automatic', 'manual', 'failed']),
  regions: z.array(
    z.strictObject({
      box: boxSchema,
      kind: z.enum(['added', 'removed', 'changed']),
      isViewed: z.boolean().default(false),
    }),
  ),
});

/** Ties a carried measurement to its original, so that an addendum can be undone at any time. */
const measurementLinkSchema = defineRecordSchema({
  sheetId: idSchema,
  measurementId: idSchema,
  previousMeasurementId: idSchema,
});

export const revisionCollections = [
  { name: 'addenda', schema: defineRecordSchema({ name: nameSchema }) },
  { name: 'pendingPages', schema: pendingPageSchema, fileKeyField: 'fileUri' },
  { name: 'comparisons', schema: comparisonSchema },
  {
    name: 'measurementLinks',
    schema: measurementLinkSchema,
    partitionField: 'sheetId',
    parent: { field: 'sheetId', collectionName: 'sheets' },
  },
];

export function pickPageFields(page) {
  return Object.fromEntries(PAGE_FIELDS.map((field) => [field, page[field]]));
}
