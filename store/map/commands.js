import { MAX_NAME_LENGTH } from '../../constants/limits';
import { measureMapShape } from '../../lib/geodesy/mapMeasure';
import { parseName } from '../../lib/parseName';
import { fitPlacement } from '../../lib/placement/fitPlacement';
import { computeResidual } from '../../lib/placement/placementGeometry';
import { deleteRecord, getRecord, insertRecord } from '../records';

const DEFAULT_NAMES = { line: 'Line', polygon: 'Area' };

function createMeasureName(draft, kind) {
  const names = new Set(Object.values(draft.mapMeasures).map(({ name }) => name));
  let number = 1;
  while (names.has(`${DEFAULT_NAMES[kind]} ${number}`)) number += 1;
  return `${DEFAULT_NAMES[kind]} ${number}`;
}

/** Returns the new measurement's id. */
export function addMapMeasure(draft, { kind, coords }) {
  return insertRecord(draft, 'mapMeasures', {
    projectId: draft.info.id,
    name: createMeasureName(draft, kind),
    kind,
    ...measureMapShape(kind, coords),
  });
}

export function reshapeMapMeasure(draft, { mapMeasureId, coords }) {
  const measure = getRecord(draft, 'mapMeasures', mapMeasureId);
  Object.assign(measure, measureMapShape(measure.kind, coords));
}

export function renameMapMeasure(draft, { mapMeasureId, name }) {
  getRecord(draft, 'mapMeasures', mapMeasureId).name = parseName(name);
}

export function deleteMapMeasure(draft, { mapMeasureId }) {
  deleteRecord(draft, 'mapMeasures', mapMeasureId);
}

/** Returns the new pin's id. */
export function addLocationPin(draft, { coord: [lng, lat], label, sourcePage = null }) {
  return insertRecord(draft, 'locationPins', {
    projectId: draft.info.id,
    lat,
    lng,
    label: parseName(label.slice(0, MAX_NAME_LENGTH)),
    sourcePage,
  });
}

export function moveLocationPin(draft, { pinId, coord: [lng, lat] }) {
  Object.assign(getRecord(draft, 'locationPins', pinId), { lat, lng });
}

export function renameLocationPin(draft, { pinId, label }) {
  getRecord(draft, 'locationPins', pinId).label = parseName(label);
}

export function deleteLocationPin(draft, { pinId }) {
  deleteRecord(draft, 'locationPins', pinId);
}

/** Placements are ordered by savedAt, so it increases even when the clock does not. */
function getNextSavedAt(draft) {
  const savedTimes = Object.values(draft.mapPlacements).map(
    ({ savedAt }) => Date.parse(savedAt) + 1,
  );
  return new Date(Math.max(Date.now(), ...savedTimes)).toISOString();
}

/** Fits controls and returns the new placement's id. checkPoint is never part of the fit. */
export function savePlacement(draft, { sheetId, controls, checkPoint = null, opacity }) {
  const placement = fitPlacement(controls);
  return insertRecord(draft, 'mapPlacements', {
    projectId: draft.info.id,
    sheetId: getRecord(draft, 'sheets', sheetId).id,
    ...placement,
    checkPoint,
    residualFt: checkPoint && computeResidual(placement, checkPoint),
    opacity,
    savedAt: getNextSavedAt(draft),
  });
}

/** Marks a placement undone. The sheet's previous active placement then shows again. */
export function undoPlacement(draft, { placementId }) {
  getRecord(draft, 'mapPlacements', placementId).status = 'undone';
}

export function setPlacementOpacity(draft, { placementId, opacity }) {
  getRecord(draft, 'mapPlacements', placementId).opacity = opacity;
}
