import { z } from 'zod';
import { DRAWING_MODES, DRAWING_TOOLS } from '../../lib/takeoff/drawing';
import { idSchema, pointSchema } from '../fields';
import { createDocumentStore } from '../persistence/createDocumentStore';
import { stampSchema } from './schema';

/** Bounds the document, since a draft outlives its sheet's deletion. */
const MAX_DRAFT_COUNT = 20;

const drawingSchema = z.object({
  tool: z.enum(DRAWING_TOOLS),
  mode: z.enum(DRAWING_MODES),
  points: z.array(pointSchema),
  arcIndexes: z.array(z.int().positive()),
  targetId: idSchema.nullable(),
  fixedPointCount: z.int().nonnegative(),
});

const documentSchema = z.object({
  /** The unfinished shape of each sheet, most recently edited last. */
  drafts: z.array(z.object({ sheetId: idSchema, drawing: drawingSchema })).default([]),
  groupIdsByTool: z.record(z.string(), idSchema.nullable()).default({}),
  stamp: stampSchema,
  isSnapEnabled: z.boolean().default(true),
  isAngleLocked: z.boolean().default(false),
});

/** Holds the shapes being drawn and the drawing options, so that both survive a restart. */
export function createDrawingStore({ keyValueStore }) {
  return createDocumentStore(keyValueStore, 'drawing', documentSchema);
}

export function findDraft({ drafts }, sheetId) {
  return drafts.find((draft) => draft.sheetId === sheetId)?.drawing ?? null;
}

/** Stores drawing as the sheet's draft, or removes the draft when drawing is null. */
export function putDraft(store, sheetId, drawing) {
  const { value, update } = store.getState();
  const otherDrafts = value.drafts.filter((draft) => draft.sheetId !== sheetId);
  update({
    drafts: drawing ? [...otherDrafts, { sheetId, drawing }].slice(-MAX_DRAFT_COUNT) : otherDrafts,
  });
}
