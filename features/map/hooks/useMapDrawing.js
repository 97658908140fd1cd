import { useState } from 'react';
import { useCommands } from '../../../components/useCommands';
import { MIN_POINT_COUNTS } from '../../../lib/geodesy/mapMeasure';
import { listShapeHandles, moveShapeHandle } from '../../../lib/geodesy/mapScene';
import { addMapMeasure, reshapeMapMeasure } from '../../../store/map/commands';

/**
 * Edits one shape: a new one after startDraft(kind), and otherwise selectedMeasure. shape is its
 * { kind, coords } with any drag in progress applied, or null.
 */
export function useMapDrawing(selectedMeasure) {
  const { tryCommand } = useCommands();
  // steps holds the coords after each edit, for Undo.
  const [draft, setDraft] = useState(null);
  const [draggedCoords, setDraggedCoords] = useState(null);
  const [tappedVertex, setTappedVertex] = useState(null);

  const baseShape = draft
    ? { kind: draft.kind, coords: draft.steps.at(-1) ?? [] }
    : selectedMeasure;
  const handles = baseShape ? listShapeHandles(baseShape, !draft) : [];
  const findHandle = (id) => handles.find((handle) => handle.id === id);
  const selectedIndex =
    tappedVertex && tappedVertex.coords === baseShape?.coords ? tappedVertex.index : null;
  const canFinish = Boolean(draft) && baseShape.coords.length >= MIN_POINT_COUNTS[draft.kind];

  function commitCoords(coords, undoMessage) {
    setDraggedCoords(null);
    if (draft) setDraft({ ...draft, steps: [...draft.steps, coords] });
    else tryCommand(reshapeMapMeasure, { mapMeasureId: selectedMeasure.id, coords }, undoMessage);
  }

  return {
    draftKind: draft?.kind ?? null,
    shape: baseShape && { kind: baseShape.kind, coords: draggedCoords ?? baseShape.coords },
    handles,
    selectedIndex,
    canUndo: Boolean(draft?.steps.length),
    canFinish,
    startDraft: (kind) => setDraft({ kind, steps: [] }),
    addPoint: (coord) => commitCoords([...baseShape.coords, coord]),
    undo: () => setDraft({ ...draft, steps: draft.steps.slice(0, -1) }),
    moveHandle: (id, coord) =>
      setDraggedCoords(moveShapeHandle(baseShape.coords, findHandle(id), coord)),
    dropHandle: (id, coord) =>
      commitCoords(moveShapeHandle(baseShape.coords, findHandle(id), coord), 'Shape changed'),
    removeSelectedPoint: () =>
      commitCoords(
        baseShape.coords.filter((_, index) => index !== selectedIndex),
        'Point removed',
      ),

    tapHandle(id) {
      const { index, isMidpoint } = findHandle(id);
      setTappedVertex(
        isMidpoint || index === selectedIndex ? null : { index, coords: baseShape.coords },
      );
    },

    /** Saves a draft that has enough points. An invalid one stays open, and isClosed is false. */
    closeDraft() {
      const { isApplied, result } = canFinish
        ? tryCommand(addMapMeasure, baseShape)
        : { isApplied: true };
      if (isApplied) setDraft(null);
      return { isClosed: isApplied, mapMeasureId: result };
    },
  };
}
