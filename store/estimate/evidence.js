import { computeLineQuantity, getQuantityRule } from '../../lib/estimate/lineQuantity';
import { memoizeByReference } from '../memoizeByReference';
import { listLineItems } from './selectors';
import { listMeasurementEvidence } from './sources/measurementSources';
import { SOURCE_KINDS } from './sources/sourceKinds';

const NO_EVIDENCE = Object.freeze([]);

const indexSources = memoizeByReference((sources) => {
  const sourcesById = new Map();
  for (const source of sources)
    for (const id of source.aliasIds ?? [source.id]) sourcesById.set(id, source);
  return sourcesById;
});

/** Returns { [kind]: Map of id to source }. A kind's Map is built when it is first read. */
export const getSourceIndex = memoizeByReference((project) => {
  const sourceIndex = {};
  for (const [kind, { listSources }] of Object.entries(SOURCE_KINDS)) {
    let sourcesById = null;
    const get = () => (sourcesById ??= indexSources(listSources(project)));
    Object.defineProperty(sourceIndex, kind, { enumerable: true, get });
  }
  return sourceIndex;
});

/** Returns the sources of quantitySources that still exist. */
export function resolveSources(sourceIndex, quantitySources) {
  return quantitySources.map(({ kind, id }) => sourceIndex[kind]?.get(id)).filter(Boolean);
}

/** Returns the evidence of sources. Evidence that several of them include appears once. */
export function listDistinctEvidence(sources) {
  if (sources.length === 1) return sources[0].evidence;
  return [...new Set(sources.flatMap((source) => source.evidence))];
}

/** Returns the quantity that link ({ unit, quantitySources, formula, formulaPreset }) gives, or throws why it cannot. */
export function computeLinkedQuantity(sourceIndex, link) {
  const sources = resolveSources(sourceIndex, link.quantitySources);
  getQuantityRule(link).assertCompatible(sources);
  return computeLineQuantity(link, listDistinctEvidence(sources));
}

function tryComputeQuantity(line, evidence) {
  try {
    return { quantity: computeLineQuantity(line, evidence), error: null };
  } catch (error) {
    if (error.name !== 'AppError') throw error;
    return { quantity: line.takeoffQty, error };
  }
}

/** A source keeps its identity until its evidence changes, so an edit measures only its own lines. */
const measureSources = memoizeByReference((line, ...sources) => {
  const evidence = listDistinctEvidence(sources);
  const { isCounted } = getQuantityRule(line);
  const countedEvidence = evidence.every(isCounted) ? evidence : evidence.filter(isCounted);
  const { quantity, error } = tryComputeQuantity(line, evidence);
  const isChanged = error !== null || quantity !== line.takeoffQty;
  return {
    evidence,
    countedEvidence,
    quantity,
    error,
    change: isChanged
      ? { line, quantity, error, isEvidenceGone: countedEvidence.length === 0 }
      : null,
    isChangedByAddendum: countedEvidence.some((item) => item.isChangedByAddendum),
  };
});

function measureLine(line, sourceIndex) {
  return measureSources(line, ...resolveSources(sourceIndex, line.quantitySources));
}

/** Returns the current { evidence, countedEvidence, quantity, error } of a linked line, else null. */
export function getLineMeasurement(project, line) {
  return line.quantityMode === 'takeoff' ? measureLine(line, getSourceIndex(project)) : null;
}

const describeLineEvidence = memoizeByReference(({ evidence, countedEvidence }) => {
  const counted = new Set(countedEvidence);
  return evidence.map((item) => ({
    ...item,
    locationName: item.locationNames.join(', '),
    isCounted: counted.has(item),
  }));
});

/** Returns all evidence in a line's sources, each with isCounted and its joined locationName. */
export function listLineEvidence(project, line) {
  const measurement = getLineMeasurement(project, line);
  return measurement ? describeLineEvidence(measurement) : NO_EVIDENCE;
}

/** Returns the measurements that none of countedLists holds. */
function listUnusedEvidence(project, countedLists) {
  // Most lines count a whole group, whose measurements then need no lookup of their own.
  const partialLists = new Set(countedLists);
  const countedGroupIds = new Set();
  for (const { id, evidence } of SOURCE_KINDS.group.listSources(project)) {
    if (partialLists.delete(evidence)) countedGroupIds.add(id);
  }
  const countedEvidence = new Set([...partialLists].flat());
  return listMeasurementEvidence(project).filter(
    (item) => !countedGroupIds.has(item.groupId) && !countedEvidence.has(item),
  );
}

/**
 * Compares the estimate with the current takeoffs. Returns
 * - quantityChanges: [{ line, quantity, error, isEvidenceGone }], what a refresh would do. With an
 *   error, the formula no longer evaluates and quantity is the line's own;
 * - addendumLineIds: the Set of lines with evidence that an addendum changed;
 * - unusedEvidence: the measurements that no line counts.
 */
export const getTakeoffStatus = memoizeByReference((project) => {
  const sourceIndex = getSourceIndex(project);
  const quantityChanges = [];
  const addendumLineIds = new Set();
  const countedLists = [];
  for (const line of listLineItems(project)) {
    if (line.quantityMode !== 'takeoff') continue;
    const { countedEvidence, change, isChangedByAddendum } = measureLine(line, sourceIndex);
    if (change) quantityChanges.push(change);
    if (isChangedByAddendum) addendumLineIds.add(line.id);
    countedLists.push(countedEvidence);
  }
  const unusedEvidence = listUnusedEvidence(project, countedLists);
  return { quantityChanges, addendumLineIds, unusedEvidence };
});
