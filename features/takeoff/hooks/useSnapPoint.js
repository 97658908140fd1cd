import { useDrawingSnap } from '../../../components/useDrawingSnap';
import { computeDistance } from '../../../lib/geometry/points';
import { isClosedTool, isNoteTool } from '../../../lib/takeoff/drawing';
import { constrainToAngle, findSnapTarget } from '../../../lib/takeoff/resolveSnap';
import { getRing } from '../../../lib/takeoff/shapeEdits';

/** Stamps and notes go exactly where the finger is. */
function isFreehand(tool) {
  return tool === 'count' || isNoteTool(tool);
}

function findDrawingAnchor({ mode, points }) {
  return mode === 'line' ? points.at(-1) : undefined;
}

function findHandleAnchor(measurement, { role, cutoutIndex, index, point }) {
  if (role === 'move') return point;
  const ring = getRing(measurement, cutoutIndex);
  return ring[index - 1] ?? ring[1];
}

/** Returns the canvas's snapPoint for the active drawing, or for the selection's handles. */
export function useSnapPoint(sheet, { drawingState, selection, findNear }) {
  const { drawing, options } = drawingState;
  const snapToDrawing = useDrawingSnap(sheet);

  return (point, tolerancePx, handleId) => {
    const handle = selection.findHandle(handleId);
    const tool = handle ? selection.measurement?.type : drawing?.tool;
    if (!tool || isFreehand(tool)) return null;

    const canClose = !handle && isClosedTool(tool) && drawing.points.length >= 3;
    if (canClose && computeDistance(point, drawing.points[0]) <= tolerancePx)
      return { point: drawing.points[0], kind: 'measurement' };

    const target = options.isSnapEnabled
      ? findSnapTarget({
          point,
          tolerancePx,
          drawingSnap: snapToDrawing(point, tolerancePx),
          measurements: findNear(point, tolerancePx).filter(
            (other) => other !== selection.measurement && other.type !== 'count',
          ),
        })
      : null;
    const anchor = handle
      ? findHandleAnchor(selection.measurement, handle)
      : findDrawingAnchor(drawing);
    return options.isAngleLocked && anchor ? constrainToAngle(anchor, point, target) : target;
  };
}
