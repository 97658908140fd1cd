import { mapInSteps } from '../../lib/steps';
import { listScopes } from '../scopes/selectors';
import { lineItemSchema } from './schema';
import { getEstimate, listLineItems } from './selectors';

// A snapshot's json holds indexes into its referencedIds in place of ids, because importing a
// project remaps only ids that are whole values. Line fields that have their default are omitted.

const ID_FIELDS = new Set(['id', 'referenceId', 'balancingLineId']);
const OWNERSHIP_FIELDS = new Set(['estimateId', 'createdAt']);

const LINE_DEFAULTS = Object.fromEntries(
  Object.entries(lineItemSchema.shape)
    .map(([field, schema]) => [field, schema.safeParse(undefined).data])
    .filter(([, defaultValue]) => defaultValue !== undefined),
);

function isDefaultValue(field, value) {
  const defaultValue = LINE_DEFAULTS[field];
  if (value === null || typeof value !== 'object') return value === defaultValue;
  return JSON.stringify(value) === JSON.stringify(defaultValue);
}

function omitDefaults(line) {
  const fields = {};
  for (const field in line) {
    if (!OWNERSHIP_FIELDS.has(field) && !isDefaultValue(field, line[field]))
      fields[field] = line[field];
  }
  return fields;
}

/** Returns the { estimate, lineItems, scopes } that a snapshot of project would hold. */
export function getCurrentContent(project) {
  const { id, projectId, createdAt, updatedAt, deletedAt, externalDocRefs, ...estimate } =
    getEstimate(project);
  const scopes = listScopes(project).map(({ code, name, isAlternate }) => ({
    code,
    name,
    isAlternate,
  }));
  return { estimate, lineItems: listLineItems(project), scopes };
}

/** Returns the { json, referencedIds } of a snapshot of project. */
export function* encodeSnapshotInSteps(project) {
  const { estimate, lineItems, scopes } = getCurrentContent(project);
  const indexesById = new Map();
  const encodeContent = (content) =>
    JSON.stringify(content, (key, value) => {
      if (!ID_FIELDS.has(key) || value === null) return value;
      if (!indexesById.has(value)) indexesById.set(value, indexesById.size);
      return indexesById.get(value);
    });
  const estimateJson = encodeContent(estimate);
  const lineJsons = yield* mapInSteps(lineItems, (line) => encodeContent(omitDefaults(line)));
  const json = `{"estimate":${estimateJson},"lineItems":[${lineJsons.join()}],"scopes":${encodeContent(scopes)}}`;
  return { json, referencedIds: [...indexesById.keys()] };
}

/** Returns the { estimate, lineItems, scopes } that snapshot holds. */
export function decodeSnapshot({ json, referencedIds, estimateId, createdAt }) {
  const content = JSON.parse(json, (key, value) =>
    ID_FIELDS.has(key) && value !== null ? referencedIds[value] : value,
  );
  const lineItems = content.lineItems.map((fields) => ({
    ...LINE_DEFAULTS,
    estimateId,
    createdAt,
    ...fields,
  }));
  return { ...content, lineItems };
}
