const { HttpsError, onCall } = require('firebase-functions/https');
const { z } = require('zod');
const { createGazetteer } = require('./createGazetteer');

const MAX_QUERY_LENGTH = 200;

const requestSchema = z.object({
  query: z.string().trim().min(2).max(MAX_QUERY_LENGTH),
  near: z
    .object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) })
    .nullish(),
});

let gazetteer = null;

/** Takes { query, near? } and returns { places }. It needs no account, so instances are capped. */
const searchPlaces = onCall({ maxInstances: 3, memory: '1GiB', timeoutSeconds: 30 }, ({ data }) => {
  const request = requestSchema.safeParse(data);
  if (!request.success) throw new HttpsError('invalid-argument', z.prettifyError(request.error));
  // Indexed on first use, so that the other functions start without it.
  gazetteer ??= createGazetteer(require('./generated/gazetteer.json'));
  return { places: gazetteer.findPlaces(request.data.query, request.data.near) };
});

module.exports = { searchPlaces };
