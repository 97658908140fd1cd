import { z } from 'zod';
import {
  defineRecordSchema,
  idSchema,
  nameSchema,
  pointSchema,
  textSchema,
  withNullDefault,
} from '../fields';

const sizeSchema = withNullDefault(z.number().positive());

/** In feet. A pipe with no diameter of its own takes that of its pipe run. */
const elementFields = {
  measurementId: idSchema,
  kind: z.enum(['wall', 'slab', 'pipe']),
  height: sizeSchema,
  thickness: sizeSchema,
  diameter: sizeSchema,
  baseElevationFt: z.number().default(0),
};

/** A solid (see lib/model3d/solid.js), and the measurement's fields that a restore puts back. */
const savedSolidSchema = z.strictObject({
  ...elementFields,
  id: idSchema,
  name: textSchema,
  groupId: idSchema.nullable(),
  groupName: nameSchema.nullable(),
  color: z.string().regex(/^#[0-9A-F]{6}$/i),
  sheetId: idSchema,
  sheetName: nameSchema,
  path: z.array(pointSchema).min(2),
  polygons: z.array(z.array(z.array(pointSchema))),
  inverts: z.array(z.number()).nullable(),
  takeoffQty: z.number().nonnegative(),
  shapeJson: z.string(),
});

const modelVersionSchema = defineRecordSchema({
  projectId: idSchema,
  name: nameSchema,
  elements: z.array(savedSolidSchema),
});

export const modelCollections = [
  {
    name: 'modelElements',
    schema: defineRecordSchema(elementFields),
    parent: { field: 'measurementId', collectionName: 'measurements' },
    trash: { label: '3D element', getName: (element) => element.kind },
  },
  {
    name: 'modelVersions',
    schema: modelVersionSchema,
    trash: { label: '3D model version', getName: (version) => version.name },
  },
];
