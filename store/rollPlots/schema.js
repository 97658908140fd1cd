import { z } from 'zod';
import { defineRecordSchema, idSchema, nameSchema, pointSchema, withNullDefault } from '../fields';

const MAX_OFFSET_PX = 1e7;
const offsetSchema = z.number().min(-MAX_OFFSET_PX).max(MAX_OFFSET_PX).default(0);

const itemSchema = z.strictObject({
  sheetId: idSchema,
  order: z.int().nonnegative(),
  /** From the top right corner of the previous item, before rotation, in roll plot pixels. */
  offsetX: offsetSchema,
  offsetY: offsetSchema,
  /** Clockwise, about the center of the sheet. */
  rotationDegrees: z.number().min(-180).max(180).default(0),
  /** Polygon in fractions of the sheet's width and height, so it fits a reissue at another size. */
  crop: withNullDefault(z.array(pointSchema).min(3)),
  /** Set when a revision without an alignment replaced the sheet, until it is joined again. */
  needsJoin: z.boolean().default(false),
  /** The sheet's size and scale at the last edit. It keeps the layout when the sheet is deleted. */
  savedFrame: z.strictObject({
    widthPx: z.number().positive(),
    heightPx: z.number().positive(),
    scaleFtPerPx: withNullDefault(z.number().positive()),
  }),
});

/** items is sorted by order. */
const rollPlotSchema = defineRecordSchema({
  projectId: idSchema,
  name: nameSchema,
  items: z.array(itemSchema),
});

export const rollPlotCollections = [
  {
    name: 'rollPlots',
    schema: rollPlotSchema,
    trash: { label: 'Roll plot', getName: (rollPlot) => rollPlot.name },
  },
];
