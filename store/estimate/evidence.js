import { computeLineQuantity, getQuantityRule } from '../../lib/estimate/lineQuantity';
import { memoizeByReference } from '../memoizeByReference';
import { listLineItems } from './selectors';
import { SOURCE_KINDS } from './sources/sourceKinds';

const NO_EVIDENCE = Object.freeze([]);

function indexSources(sources) {
  const sourcesById = new Map();
  for (const source of sources)
    for (const id of source.aliasIds ?? [source.id]) sourcesById.set(id, source);
  return sourcesById;
}

const buildSourceIndex = memoizeByReference((...sourceLists) =>
  Object.fromEntries(
    Object.keys(SOURCE_KINDS).map((kind, index) => [kind, indexSources(sourceLists[index])]),
  ),
);

/** Returns { [kind]: Map of id to source }. The reference changes only when a takeoff does. */
export function getSourceIndex(project) {
  return buildSourceIndex(...Object.values(SOURCE_KINDS).map((kind) => kind.listSources(project)));
}

/** Returns the sources of quantitySources that still exist. */
export function resolveSources(sourceIndex, quantitySources) {
  return quantitySources.map(({ kind, id }) => sourceIndex[kind]?.get(id)).filter(Boolean);
}

/** Returns the evidence of sources. Evidence that several of them include appears once. */
export function listDistinctEvidence(sources) {
  return [...new Set(sources.flatMap((source) => source.evidence))];
}

/** Returns the quantity that link ({ unit, quantitySources, formula, formulaPreset }) gives, or throws why it cannot. */
export function computeLinkedQuantity(sourceIndex, link) {
  const sources = resolveSources(sourceIndex, link.quantitySources);
  getQuantityRule(link).assertCompatible(sources);
  return computeLineQuantity(link, listDistinctEvidence(sources));
}

const measureLine = memoizeByReference((line, sourceIndex) => {
  const evidence = listDistinctEvidence(resolveSources(sourceIndex, line.quantitySources));
  const countedEvidence = evidence.filter(getQuantityRule(line).isCounted);
  try {
    return {
      evidence,
      countedEvidence,
      quantity: computeLineQuantity(line, evidence),
      error: null,
    };
  } catch (error) {
    if (error.name !== 'AppError') throw error;
    return { evidence, countedEvidence, quantity: line.takeoffQty, error };
  }
});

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

const measureLinkedLines = memoizeByReference((lines, sourceIndex) => {
  const quantityChanges = [];
  const addendumLineIds = new Set();
  const usedEvidence = new Set();
  for (const line of lines) {
    if (line.quantityMode !== 'takeoff') continue;
    const { countedEvidence, quantity, error } = measureLine(line, sourceIndex);
    if (error || quantity !== line.takeoffQty)
      quantityChanges.push({ line, quantity, error, isEvidenceGone: countedEvidence.length === 0 });
    for (const evidence of countedEvidence) {
      usedEvidence.add(evidence);
      if (evidence.isChangedByAddendum) addendumLineIds.add(line.id);
    }
  }
  const unusedEvidence = Object.keys(SOURCE_KINDS)
    .filter((kind) => SOURCE_KINDS[kind].isOfferedAsLine)
    .flatMap((kind) => listDistinctEvidence([...sourceIndex[kind].values()]))
    .filter((evidence) => !usedEvidence.has(evidence));
  return { quantityChanges, addendumLineIds, unusedEvidence };
});

/**
 * Compares the estimate with the current takeoffs. Returns
 * - quantityChanges: [{ line, quantity, error, isEvidenceGone }], what a refresh would do. With an
 *   error, the formula no longer evaluates and quantity is the line's own;
 * - addendumLineIds: the Set of lines with evidence that an addendum changed;
 * - unusedEvidence: the takeoffs that no line counts.
 */
export function getTakeoffStatus(project) {
  return measureLinkedLines(listLineItems(project), getSourceIndex(project));
}
