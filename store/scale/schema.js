import { z } from 'zod';
import { boxSchema, idSchema, instantSchema, textSchema, withNullDefault } from '../fields';

const scaleRegionSchema = z.strictObject({
  id: idSchema,
  name: textSchema.default(''),
  box: boxSchema,
  scaleFtPerPx: z.number().positive(),
});

/** The fields of a Sheet that describe its scale. */
export const sheetScaleFields = {
  scaleFtPerPx: withNullDefault(z.number().positive()),
  calibratedAt: withNullDefault(instantSchema),
  /** When the scale was confirmed against a known distance. Null shows as "Not checked". */
  scaleCheckedAt: withNullDefault(instantSchema),
  scaleRegions: z.array(scaleRegionSchema).default([]),
};
