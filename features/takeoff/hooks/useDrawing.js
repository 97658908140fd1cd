import { useState } from 'react';
import { useCommands } from '../../../components/useCommands';
import { useToast } from '../../../components/useToast';
import { useAppState, useAppStore } from '../../../contexts/useAppStore';
import {
  appendPoint,
  createDrawing,
  hasEnoughPoints,
  hasNewPoints,
  isNoteTool,
  placePoint,
  removeLastPoint,
} from '../../../lib/takeoff/drawing';
import {
  createDrawingStore,
  findDraft,
  putDraft,
} from '../../../store/measurements/createDrawingStore';
import { saveDrawing } from '../../../store/measurements/shapeCommands';
import { useDrawingOptions } from './useDrawingOptions';
import { useSheetRecord } from './useSheetRecord';

/** Returns [drawing, setDrawing, target]. A drawing with points of its own is stored as a draft. */
function useDraft(sheet, isReadOnly) {
  const drawingStore = useAppStore(createDrawingStore);
  const draft = useAppState(createDrawingStore, ({ value }) => findDraft(value, sheet.id));
  const [emptyDrawing, setEmptyDrawing] = useState(null);
  const drawing = draft ?? emptyDrawing;
  const target = useSheetRecord('measurements', sheet.id, drawing?.targetId);

  function setDrawing(nextDrawing) {
    const isDraft = nextDrawing !== null && hasNewPoints(nextDrawing);
    putDraft(drawingStore, sheet.id, isDraft ? nextDrawing : null);
    setEmptyDrawing(isDraft ? null : nextDrawing);
  }

  const hasLostTarget = Boolean(drawing?.targetId) && !target;
  const canDraw =
    !isReadOnly && !hasLostTarget && (sheet.scaleFtPerPx !== null || isNoteTool(drawing?.tool));
  return canDraw ? [drawing, setDrawing, target] : [null, setDrawing, null];
}

/**
 * Holds the active tool's drawing, which is null when no tool is active. onSaved(measurementId)
 * runs after each save, and onReturnToTarget(measurementId) when a cutout or continuation ends.
 */
export function useDrawing(sheet, { isReadOnly, onSaved, onReturnToTarget }) {
  const [drawing, setDrawing, target] = useDraft(sheet, isReadOnly);
  const options = useDrawingOptions(drawing?.tool);
  const [previewPoint, setPreviewPoint] = useState(null);
  const [undoneDrawings, setUndoneDrawings] = useState([]);
  const [savedId, setSavedId] = useState(null);
  const savedMeasurement = useSheetRecord('measurements', sheet.id, savedId);
  const { tryCommand } = useCommands();
  const { showToast, showError } = useToast();

  function replaceDrawing(nextDrawing) {
    setDrawing(nextDrawing);
    setUndoneDrawings([]);
    setSavedId(null);
  }

  function leaveTool() {
    replaceDrawing(null);
    if (target) onReturnToTarget(target.id);
  }

  /** The tool stays active for the next shape. Returns false when the shape is refused. */
  function saveShape(finishedDrawing) {
    const { isApplied, result } = tryCommand(saveDrawing, {
      sheetId: sheet.id,
      drawing: finishedDrawing,
      groupId: options.group?.id,
      stamp: options.stamp,
    });
    if (!isApplied) return false;
    const mode = finishedDrawing.mode === 'rectangle' ? 'rectangle' : 'line';
    if (target) leaveTool();
    else replaceDrawing(createDrawing(finishedDrawing.tool, { mode }));
    setSavedId(result);
    onSaved(result);
    return true;
  }

  function addPoint(point) {
    try {
      const placed = placePoint(drawing, point, sheet);
      if (placed.isComplete && !isNoteTool(drawing.tool)) saveShape(placed.drawing);
      else replaceDrawing(placed.drawing);
    } catch (error) {
      showError(error);
    }
  }

  /** Saves a complete shape and activates tool, or none for null. False when the shape is refused. */
  function switchTool(tool) {
    if (drawing && hasEnoughPoints(drawing) && !saveShape(drawing)) return false;
    replaceDrawing(tool && createDrawing(tool));
    return true;
  }

  function discardDrawing() {
    leaveTool();
    if (hasNewPoints(drawing))
      showToast('Shape discarded', {
        actionLabel: 'Undo',
        onAction: () => replaceDrawing(drawing),
      });
  }

  function undoPoint() {
    setUndoneDrawings([...undoneDrawings, drawing]);
    setDrawing(removeLastPoint(drawing));
  }

  function redoPoint() {
    setDrawing(undoneDrawings.at(-1));
    setUndoneDrawings(undoneDrawings.slice(0, -1));
  }

  return {
    drawing,
    previewDrawing: drawing && previewPoint ? appendPoint(drawing, previewPoint) : drawing,
    target,
    options,
    // Under another group's name, the saved quantity would read as that group's.
    savedMeasurement:
      savedMeasurement?.groupId === (options.group?.id ?? null) ? savedMeasurement : null,
    canRedoPoint: undoneDrawings.length > 0,
    finishDrawing: () => (hasNewPoints(drawing) ? saveShape(drawing) : leaveTool()),
    replaceDrawing,
    switchTool,
    discardDrawing,
    addPoint,
    undoPoint,
    redoPoint,
    setPreviewPoint,
  };
}
