import {
  buildCalloutScene,
  buildMeasurementScene,
  listVisibleMeasurements,
  mergeScenes,
} from '../../lib/takeoff/markupScene';
import { memoizeByReference } from '../../store/memoizeByReference';

const getMeasurementScene = memoizeByReference(buildMeasurementScene);

/**
 * Returns the canvas scene of stored records, in sheet pixels. Each measurement's part is cached,
 * so an edit rebuilds only its own. groups is an array or { [id]: group }, and overlapIds is the
 * Set that findOverlaps returns.
 */
export function buildTakeoffScene({ measurements, callouts = [], groups, units, overlapIds }) {
  return mergeScenes([
    // Where labels collide the canvas keeps the earlier one, so notes come first.
    ...callouts.map((callout) => buildCalloutScene(callout)),
    ...listVisibleMeasurements(measurements, groups).map(({ measurement, color }) =>
      getMeasurementScene(measurement, color, units, overlapIds?.has(measurement.id)),
    ),
  ]);
}
