import { useMemo } from 'react';
import { buildTakeoffScene } from '../../../components/takeoff/buildTakeoffScene';
import { useProject } from '../../../contexts/useProject';
import { useSetting } from '../../../contexts/useSettings';
import { getBoxCorners } from '../../../lib/geometry/points';
import { buildRegionScene } from '../../../lib/scale/buildRegionScene';
import {
  EMPTY_SCENE,
  listVisibleMeasurements,
  mergeScenes,
  NOTE_COLOR,
} from '../../../lib/takeoff/markupScene';
import { createMeasurementIndex } from '../../../lib/takeoff/measurementIndex';
import { listGroups } from '../../../store/groups/selectors';
import { findOverlaps } from '../../../store/measurements/findOverlaps';
import { listSheetCallouts, listSheetMeasurements } from '../../../store/measurements/selectors';

const HIGHLIGHT_STYLE = { color: '#EA580C', isClosed: true, isFilled: true };

function buildRouteScene(previewShapes = [], highlightBox) {
  const shapes = previewShapes.map((shape) => ({ color: NOTE_COLOR, ...shape, isDashed: true }));
  if (highlightBox) shapes.push({ points: getBoxCorners(highlightBox), ...HIGHLIGHT_STYLE });
  return { ...EMPTY_SCENE, shapes };
}

/** Returns what the sheet shows, and findNear(point, radiusPx) over its visible measurements. */
export function useSheetContent(sheet, { previewShapes, highlightBox }) {
  const units = useSetting('units');
  const groups = useProject(listGroups);
  const measurements = useProject((project) => listSheetMeasurements(project, sheet.id));
  const callouts = useProject((project) => listSheetCallouts(project, sheet.id));
  const overlapIds = useProject(findOverlaps);

  const layers = useMemo(() => [{ sheet }], [sheet]);
  const scene = useMemo(
    () =>
      mergeScenes([
        buildTakeoffScene({ measurements, callouts, groups, units, overlapIds }),
        { ...EMPTY_SCENE, ...buildRegionScene(sheet, units) },
        buildRouteScene(previewShapes, highlightBox),
      ]),
    [measurements, callouts, groups, units, overlapIds, sheet, previewShapes, highlightBox],
  );
  const findNear = useMemo(
    () =>
      createMeasurementIndex(
        listVisibleMeasurements(measurements, groups).map(({ measurement }) => measurement),
      ),
    [measurements, groups],
  );
  return { layers, scene, callouts, findNear };
}
