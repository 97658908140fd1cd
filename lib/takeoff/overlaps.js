import { intersectPolygons } from '../geometry/clipPolygons';
import { computeBoundingBox } from '../geometry/points';
import { computeMultiPolygonArea, subtractCutouts } from '../geometry/polygon';
import { getOutlinePoints } from './quantities';

/** An overlap below this share of the smaller area is an imprecise shared edge. */
const MIN_OVERLAP_RATIO = 0.005;

/** Returns { polygons, area, box } of an area measurement without its cutouts, in sheet pixels. */
export function describeNetArea(measurement) {
  const outline = getOutlinePoints(measurement);
  const polygons = subtractCutouts(outline, measurement.cutouts);
  return { polygons, area: computeMultiPolygonArea(polygons), box: computeBoundingBox(outline) };
}

/** Takes two results of describeNetArea. */
export function doAreasOverlap(first, second) {
  const minOverlap = MIN_OVERLAP_RATIO * Math.min(first.area, second.area);
  const sharedWidth = Math.min(first.box[2], second.box[2]) - Math.max(first.box[0], second.box[0]);
  const sharedHeight =
    Math.min(first.box[3], second.box[3]) - Math.max(first.box[1], second.box[1]);
  if (minOverlap === 0 || sharedWidth <= 0 || sharedWidth * sharedHeight <= minOverlap)
    return false;
  return computeMultiPolygonArea(intersectPolygons(first.polygons, second.polygons)) > minOverlap;
}
