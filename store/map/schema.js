import { z } from 'zod';
import {
  defineRecordSchema,
  idSchema,
  instantSchema,
  nameSchema,
  withNullDefault,
} from '../fields';

const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);

const controlPairSchema = z.strictObject({
  sx: z.number(),
  sy: z.number(),
  lat: latitudeSchema,
  lng: longitudeSchema,
});

const mapMeasureSchema = defineRecordSchema({
  projectId: idSchema,
  name: nameSchema,
  kind: z.enum(['line', 'polygon']),
  coords: z.array(z.tuple([longitudeSchema, latitudeSchema])).min(2),
  /** Feet for a line, square feet for a polygon. */
  valueFt: z.number().nonnegative(),
});

const mapPlacementSchema = defineRecordSchema({
  projectId: idSchema,
  sheetId: idSchema,
  controls: z.array(controlPairSchema).min(2),
  checkPoint: withNullDefault(controlPairSchema),
  residualFt: withNullDefault(z.number().nonnegative()),
  opacity: z.number().min(0).max(1),
  /** Affine matrix from sheet pixels to feet east and north of the first control. */
  transform: z.array(z.number()).length(6),
  /** A sheet shows its newest active placement; older active ones return when that is undone. */
  status: z.enum(['active', 'undone']).default('active'),
  savedAt: instantSchema,
});

const locationPinSchema = defineRecordSchema({
  projectId: idSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  label: nameSchema,
  /** Null for a pin placed from a search. */
  sourcePage: withNullDefault(z.int().min(1).max(3)),
});

export const mapCollections = [
  {
    name: 'mapMeasures',
    schema: mapMeasureSchema,
    trash: { label: 'Map measurement', getName: (measure) => measure.name },
  },
  {
    name: 'mapPlacements',
    schema: mapPlacementSchema,
    parent: { field: 'sheetId', collectionName: 'sheets' },
  },
  {
    name: 'locationPins',
    schema: locationPinSchema,
    trash: { label: 'Site pin', getName: (pin) => pin.label },
  },
];
