import { AppError } from '../AppError';
import { computeBoundingBox } from '../geometry/points';
import { getOutlinePoints } from '../takeoff/quantities';
import { findCrossedRegion } from './getScaleForShape';

const MIN_REGION_SIZE_PX = 10;

/** Returns the box between two opposite corners. Throws when it is too small to measure in. */
export function computeRegionBox(firstCorner, secondCorner) {
  const box = computeBoundingBox([firstCorner, secondCorner]);
  const sizePx = Math.min(box[2] - box[0], box[3] - box[1]);
  if (sizePx < MIN_REGION_SIZE_PX)
    throw new AppError('scaleRegionTooSmall', `region size ${sizePx} px < ${MIN_REGION_SIZE_PX}`);
  return box;
}

/** Returns the measurements that the edge of one of scaleRegions passes through. */
export function listCutMeasurements(measurements, scaleRegions) {
  return measurements.filter((measurement) =>
    findCrossedRegion(
      { scaleRegions },
      { type: measurement.type, points: getOutlinePoints(measurement) },
    ),
  );
}
