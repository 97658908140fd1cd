import {
  defineRecordSchema,
  idSchema,
  instantSchema,
  nameSchema,
  withNullDefault,
} from '../fields';

export const projectInfoSchema = defineRecordSchema({
  name: nameSchema,
  updatedAt: instantSchema,
  originProjectId: withNullDefault(idSchema),
  dueAt: withNullDefault(instantSchema),
  lastExportedAt: withNullDefault(instantSchema),
});
