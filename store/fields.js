import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '../constants/limits';

export const idSchema = z.string().min(1).max(64);
export const instantSchema = z.iso.datetime();
export const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);
export const textSchema = z.string().max(MAX_TEXT_LENGTH);
export const pointSchema = z.tuple([z.number(), z.number()]);
export const boxSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);

/** Makes schema nullable, with null as the default. */
export function withNullDefault(schema) {
  return schema.nullable().default(null);
}

/** Defines a record. It is strict, so that a field outside shape is an error and never dropped. */
export function defineRecordSchema(shape) {
  return z.strictObject({
    id: idSchema,
    createdAt: instantSchema,
    deletedAt: withNullDefault(instantSchema),
    ...shape,
  });
}
