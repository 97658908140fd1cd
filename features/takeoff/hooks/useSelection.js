import { useMemo, useState } from 'react';
import { useCommands } from '../../../components/useCommands';
import {
  applyHandleDrag,
  getVertexHandleId,
  listMoveHandles,
  listShapeHandles,
} from '../../../lib/takeoff/shapeEdits';
import { updateCallout } from '../../../store/measurements/calloutCommands';
import {
  deleteMeasurementVertex,
  reshapeMeasurement,
} from '../../../store/measurements/shapeCommands';
import { useSheetRecord } from './useSheetRecord';

function listHandles(measurement, callout, mode) {
  if (callout)
    return ['point', 'leaderPoint']
      .filter((field) => callout[field])
      .map((field) => ({ id: field, point: callout[field] }));
  if (!measurement) return [];
  if (mode === 'move') return listMoveHandles(measurement);
  return listShapeHandles(measurement).filter(({ role }) => mode === 'points' || role === 'vertex');
}

/**
 * Holds the selected measurement or callout and its handles. mode is 'details' (the editor shows),
 * 'points' (vertices can be added and deleted) or 'move'.
 */
export function useSelection(sheet, { initialId = null, isSuspended }) {
  const [{ id, mode, activeHandleId }, setSelection] = useState({ id: initialId, mode: 'details' });
  const [drag, setDrag] = useState(null);
  const selectedId = isSuspended ? null : id;
  const measurement = useSheetRecord('measurements', sheet.id, selectedId);
  const callout = useSheetRecord('callouts', sheet.id, selectedId);
  const handles = useMemo(
    () => listHandles(measurement, callout, mode),
    [measurement, callout, mode],
  );
  const { tryCommand } = useCommands();

  const findHandle = (handleId) => handles.find((handle) => handle.id === handleId) ?? null;
  const activeHandle = findHandle(activeHandleId);
  const draggedHandle = findHandle(drag?.handleId);
  const getDragChanges = (handle, point) =>
    callout ? { [handle.id]: point } : applyHandleDrag(measurement, handle, point);

  function activateHandle(handle) {
    const isVertex = mode === 'points' && handle;
    setSelection({ id, mode, activeHandleId: isVertex ? getVertexHandleId(handle) : null });
  }

  function dropHandle(handleId, point) {
    const handle = findHandle(handleId);
    setDrag(null);
    if (!handle) return;
    const changes = getDragChanges(handle, point);
    if (callout) {
      tryCommand(updateCallout, { calloutId: id, changes });
      return;
    }
    // The shape bar has its own Undo. Behind the editor, a drag may have been meant as a pan.
    const undoMessage = mode === 'details' ? 'Point moved' : undefined;
    if (tryCommand(reshapeMeasurement, { measurementId: id, changes }, undoMessage).isApplied)
      activateHandle(handle);
  }

  function deleteActiveVertex() {
    if (tryCommand(deleteMeasurementVertex, { measurementId: id, vertex: activeHandle }).isApplied)
      activateHandle(null);
  }

  return {
    measurement,
    callout,
    mode,
    handles,
    activeHandle,
    /** The selected record as the current drag would leave it, or null. */
    draggedRecord: draggedHandle && {
      ...(measurement ?? callout),
      ...getDragChanges(draggedHandle, drag.point),
    },
    selectRecord: (nextId, nextMode = 'details') => setSelection({ id: nextId, mode: nextMode }),
    moveHandle: (handleId, point) => setDrag(point && { handleId, point }),
    findHandle,
    activateHandle,
    dropHandle,
    deleteActiveVertex,
  };
}
