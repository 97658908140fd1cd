import { z } from 'zod';
import { defineRecordSchema, idSchema, nameSchema, textSchema, withNullDefault } from '../fields';
import { sheetScaleFields } from '../scale/schema';

const sheetSchema = defineRecordSchema({
  projectId: idSchema,
  /** FileStore key of the source file. It is relative, because iOS moves the app's directory. */
  fileUri: z.string().regex(/^sources\/[\w-]+\.\w+$/),
  fileName: textSchema,
  kind: z.enum(['pdf', 'image']),
  pageIndex: z.int().nonnegative(),
  widthPx: z.number().positive(),
  heightPx: z.number().positive(),
  /** The sheet number, such as "A-101". */
  name: nameSchema,
  title: textSchema.default(''),
  /** 'pending' until the title block has been read; 'file' when it gave no sheet number. */
  nameSource: z.enum(['pending', 'titleBlock', 'file', 'user']).default('pending'),
  order: z.number(),
  supersedesSheetId: withNullDefault(idSchema),
  addendumId: withNullDefault(idSchema),
  ...sheetScaleFields,
});

export const sheetCollections = [
  {
    name: 'sheets',
    schema: sheetSchema,
    fileKeyField: 'fileUri',
    trash: { label: 'Sheet', getName: (sheet) => sheet.name },
  },
];
