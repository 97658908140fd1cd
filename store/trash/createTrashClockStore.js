import { z } from 'zod';
import { createDocumentStore } from '../persistence/createDocumentStore';

const trashClockSchema = z.object({
  spans: z.array(z.tuple([z.number(), z.number()])).default([]),
});

/** Persists the spans of retention.js. */
export function createTrashClockStore({ keyValueStore }) {
  return createDocumentStore(keyValueStore, 'trashClock', trashClockSchema);
}
