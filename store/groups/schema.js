import { z } from 'zod';
import { defineRecordSchema, idSchema, nameSchema } from '../fields';

const groupSchema = defineRecordSchema({
  projectId: idSchema,
  name: nameSchema,
  color: z.string().regex(/^#[0-9A-F]{6}$/i),
  isHidden: z.boolean().default(false),
});

export const groupCollections = [
  {
    name: 'groups',
    schema: groupSchema,
    trash: { label: 'Group', getName: (group) => group.name },
  },
];
