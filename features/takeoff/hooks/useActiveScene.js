import { useProject } from '../../../contexts/useProject';
import { useSetting } from '../../../contexts/useSettings';
import { useTheme } from '../../../contexts/useTheme';
import {
  buildDragScene,
  buildDrawingScene,
  buildSelectionScene,
} from '../../../lib/takeoff/activeScenes';
import { buildCalloutScene, EMPTY_SCENE, getGroupColor } from '../../../lib/takeoff/markupScene';

/** Returns the scene of the shape that is being drawn, dragged or shown as selected. */
export function useActiveScene(sheet, { previewDrawing, target, options }, selection) {
  const units = useSetting('units');
  const { accentFill } = useTheme().colors;
  const { measurement, callout, draggedRecord, handles, activeHandle } = selection;
  const editedMeasurement = target ?? measurement;
  const color = useProject((project) =>
    getGroupColor(editedMeasurement ? project.groups[editedMeasurement.groupId] : options.group),
  );

  if (previewDrawing)
    return buildDrawingScene(previewDrawing, {
      sheet,
      color,
      units,
      stamp: target?.stamp ?? options.stamp,
    });
  if (callout) return buildCalloutScene(draggedRecord ?? callout, accentFill);
  if (draggedRecord) return buildDragScene(draggedRecord, { sheet, color, units });
  return measurement
    ? buildSelectionScene(measurement, { handles, activeHandle, color })
    : EMPTY_SCENE;
}
