import { fitPlacement, MIN_CONTROL_COUNT } from './fitPlacement';
import { computeResidual } from './placementGeometry';

// An alignment in progress is { pairs, activeId }. A pair is { id, isCheck, sheetPoint, coord },
// and each side is null until it is placed. Taps go to the active pair.

export function isComplete({ sheetPoint, coord }) {
  return sheetPoint !== null && coord !== null;
}

function listControls(pairs) {
  return pairs.filter((pair) => !pair.isCheck && isComplete(pair));
}

function toControlPair({ sheetPoint: [sx, sy], coord: [lng, lat] }) {
  return { sx, sy, lat, lng };
}

/** Appends an empty pair and activates it. Other unfinished pairs are dropped. */
export function addPair({ pairs }, isCheck) {
  const id = Math.max(0, ...pairs.map((pair) => pair.id)) + 1;
  return {
    pairs: [...pairs.filter(isComplete), { id, isCheck, sheetPoint: null, coord: null }],
    activeId: id,
  };
}

/** Continues an unfinished pair, or starts the next control while there are too few. */
function activateNextPair(pairs) {
  const unfinishedPair = pairs.find((pair) => !isComplete(pair));
  if (unfinishedPair) return { pairs, activeId: unfinishedPair.id };
  return listControls(pairs).length < MIN_CONTROL_COUNT
    ? addPair({ pairs }, false)
    : { pairs, activeId: null };
}

/** Starts from a saved placement, or from nothing when it is null. */
export function startAlignment(placement) {
  const savedPairs = placement ? [...placement.controls, placement.checkPoint].filter(Boolean) : [];
  return activateNextPair(
    savedPairs.map(({ sx, sy, lat, lng }, index) => ({
      id: index + 1,
      isCheck: index === placement.controls.length,
      sheetPoint: [sx, sy],
      coord: [lng, lat],
    })),
  );
}

/** changes holds sheetPoint or coord. */
export function updatePair({ pairs }, id, changes) {
  return activateNextPair(pairs.map((pair) => (pair.id === id ? { ...pair, ...changes } : pair)));
}

export function deletePair({ pairs }, id) {
  return activateNextPair(pairs.filter((pair) => pair.id !== id));
}

/** Activates the pair, or leaves it when it is already active and finished. */
export function togglePair({ pairs, activeId }, id) {
  if (id === activeId) return activateNextPair(pairs);
  return {
    pairs: pairs.filter((pair) => pair.id === id || pair.sheetPoint || pair.coord),
    activeId: id,
  };
}

function tryFit(controls) {
  if (controls.length < MIN_CONTROL_COUNT) return { placement: null, error: null };
  try {
    return { placement: fitPlacement(controls), error: null };
  } catch (error) {
    return { placement: null, error };
  }
}

/**
 * Returns { placement, error, checkPoint, pairs }. placement is null until the controls fit. Each
 * pair gains its number (null for the check point) and its residualFt; the check point comes last.
 */
export function evaluateAlignment(pairs) {
  const { placement, error } = tryFit(listControls(pairs).map(toControlPair));
  const checkPair = pairs.find((pair) => pair.isCheck && isComplete(pair));
  const orderedPairs = [
    ...pairs.filter(({ isCheck }) => !isCheck),
    ...pairs.filter(({ isCheck }) => isCheck),
  ];
  return {
    placement,
    error,
    checkPoint: checkPair ? toControlPair(checkPair) : null,
    pairs: orderedPairs.map((pair, index) => ({
      ...pair,
      number: pair.isCheck ? null : index + 1,
      residualFt:
        placement && isComplete(pair) ? computeResidual(placement, toControlPair(pair)) : null,
    })),
  };
}

export function getPairName({ isCheck, number }) {
  return isCheck ? 'Check point' : `Control ${number}`;
}
