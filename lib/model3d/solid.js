import { UNGROUPED_COLOR } from '../../constants/groupColors';
import { computeDistance } from '../geometry/points';
import { normalizeRing, subtractCutouts } from '../geometry/polygon';
import { getScaleAtPoint } from '../scale/getScaleAtPoint';
import { getMeasurementName } from '../takeoff/getMeasurementName';
import { getEffectiveQuantity, getOutlinePoints } from '../takeoff/quantities';

// A solid is a model element resolved against its measurement, so that it stands on its own in a
// saved version. Its lengths are feet, and its plan coordinates are feet from the sheet's corner.

export const KIND_BY_MEASUREMENT_TYPE = { length: 'wall', area: 'slab', pipe: 'pipe' };
export const KIND_LABELS = { wall: 'Wall', slab: 'Slab', pipe: 'Pipe' };
export const DIMENSIONS_BY_KIND = {
  wall: ['height', 'thickness'],
  slab: ['thickness'],
  pipe: ['diameter'],
};

/** Returns the invert at each point, continuing the nearest known slope, or null with none known. */
function interpolateInverts(points, vertices) {
  const stations = [0];
  for (let index = 1; index < points.length; index += 1)
    stations.push(stations[index - 1] + computeDistance(points[index - 1], points[index]));
  const knownPoints = vertices.flatMap(({ invertFt }, index) =>
    invertFt === null ? [] : { station: stations[index], invertFt },
  );
  if (knownPoints.length === 0) return null;
  return stations.map((station) => {
    const nextIndex = knownPoints.findIndex(
      (known, index) => index > 0 && known.station >= station,
    );
    const endIndex = nextIndex === -1 ? knownPoints.length - 1 : nextIndex;
    const [start, end] = [knownPoints[Math.max(0, endIndex - 1)], knownPoints[endIndex]];
    const fraction =
      end.station === start.station ? 0 : (station - start.station) / (end.station - start.station);
    return start.invertFt + (end.invertFt - start.invertFt) * fraction;
  });
}

export function createSolid(element, measurement, sheet, group) {
  const { id, measurementId, kind, height, thickness, baseElevationFt } = element;
  const scaleFtPerPx = getScaleAtPoint(sheet, measurement.points[0]);
  const toFeet = (points) => points.map(([x, y]) => [x * scaleFtPerPx, y * scaleFtPerPx]);
  const outline = getOutlinePoints(measurement);
  return {
    id,
    measurementId,
    kind,
    height,
    thickness,
    baseElevationFt,
    diameter: element.diameter ?? measurement.pipe?.diameterFt ?? null,
    name: getMeasurementName(measurement, group ?? { name: KIND_LABELS[kind] }),
    groupId: group?.id ?? null,
    groupName: group?.name ?? null,
    color: group?.color ?? UNGROUPED_COLOR,
    sheetId: sheet.id,
    sheetName: sheet.name,
    path: toFeet(outline),
    polygons:
      kind === 'slab'
        ? subtractCutouts(outline, measurement.cutouts).map((rings) =>
            rings.map((ring) => toFeet(normalizeRing(ring))),
          )
        : [],
    inverts: measurement.pipe
      ? interpolateInverts(measurement.points, measurement.pipe.vertices)
      : null,
    takeoffQty: getEffectiveQuantity(measurement),
  };
}

/**
 * Returns { length?, area, volume } in feet, main dimension first, with the takeoff's override and
 * multiplier. A wall's area is one face, and a pipe's is its outer surface.
 */
export function getSolidQuantities({ kind, takeoffQty, height, thickness, diameter }) {
  if (kind === 'slab') return { volume: takeoffQty * thickness, area: takeoffQty };
  if (kind === 'wall')
    return {
      area: takeoffQty * height,
      volume: takeoffQty * height * thickness,
      length: takeoffQty,
    };
  return {
    length: takeoffQty,
    area: takeoffQty * Math.PI * diameter,
    volume: takeoffQty * Math.PI * (diameter / 2) ** 2,
  };
}

/** Returns the main dimension of solid: 'length', 'area' or 'volume'. */
export function getSolidDimension(solid) {
  return Object.keys(getSolidQuantities(solid))[0];
}

/** Returns the lowest invert of solids. The view draws it at elevation zero. */
export function getInvertDatum(solids) {
  const lowestInvert = solids.reduce(
    (lowest, { inverts }) => Math.min(lowest, ...(inverts ?? [])),
    Infinity,
  );
  return Number.isFinite(lowestInvert) ? lowestInvert : 0;
}
