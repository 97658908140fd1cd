import { modelElementSourceKind, modelGroupSourceKind } from '../../model3d/quantitySources';
import { mapMeasureSourceKind } from './mapMeasureSources';
import { groupSourceKind, measurementSourceKind, scopeSourceKind } from './measurementSources';

/**
 * Everything that can feed a line's quantity, by the kind in its quantitySources. A kind has
 * - title: its heading in the source picker;
 * - listSources(project): a memoized [{ id, aliasIds?, name, evidence: Evidence[] }].
 *
 * Evidence is one measured thing, and is the same object in every source that includes it:
 * - kind, id: the source that holds only this evidence;
 * - name, locationNames, and route: { name, params } of the screen that shows it;
 * - quantities: any of { length, area, volume, count } in feet, main dimension first;
 * - getVariables(): its formula variables, in feet;
 * - optional: listDepthSegments() for a pipe run, measurementIds, groupId, scopeCode, isReviewed
 *   and isChangedByAddendum.
 */
export const SOURCE_KINDS = {
  group: groupSourceKind,
  scope: scopeSourceKind,
  measurement: measurementSourceKind,
  mapMeasure: mapMeasureSourceKind,
  modelGroup: modelGroupSourceKind,
  modelElement: modelElementSourceKind,
};
