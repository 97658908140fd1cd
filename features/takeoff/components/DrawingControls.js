import { PromptDialog } from '../../../components/PromptDialog';
import { DrawingBar } from '../../../components/takeoff/DrawingBar';
import { useCommands } from '../../../components/useCommands';
import { useSetting } from '../../../contexts/useSettings';
import { describeDrawing } from '../../../lib/takeoff/describeDrawing';
import { hasEnoughPoints, hasNewPoints, isNoteTool } from '../../../lib/takeoff/drawing';
import { getEffectiveQuantity } from '../../../lib/takeoff/quantities';
import { formatQuantity } from '../../../lib/units/formatQuantity';
import { addCallout } from '../../../store/measurements/calloutCommands';
import { DrawingOptions } from './DrawingOptions';

function NoteTextDialog({ sheetId, drawing: { tool, points }, onClose }) {
  const { runCommand } = useCommands();
  const leaderPoint = tool === 'callout' ? points[0] : null;
  return (
    <PromptDialog
      title={`New ${tool}`}
      label="Text"
      confirmLabel="Add"
      onSubmit={(text) =>
        runCommand(addCallout, { sheetId, point: points.at(-1), leaderPoint, text })
      }
      onClose={onClose}
    />
  );
}

/** The bar of the active tool. Between shapes, Undo and Redo apply to the saved takeoffs. */
export function DrawingControls({ sheet, drawingState, history }) {
  const units = useSetting('units');
  const { drawing, previewDrawing, target, savedMeasurement, canRedoPoint } = drawingState;
  const isNote = isNoteTool(drawing.tool);
  const isStarted = hasNewPoints(drawing);
  const usesHistory = !isStarted && !target;
  const description =
    savedMeasurement && previewDrawing.points.length === 0
      ? {
          caption: 'Saved. Tap to start another',
          quantityText: formatQuantity(
            getEffectiveQuantity(savedMeasurement),
            savedMeasurement.unit,
            units,
          ),
        }
      : describeDrawing(previewDrawing, target, sheet, units);
  return (
    <>
      <DrawingBar
        {...description}
        canUndo={isStarted || (usesHistory && history.canUndo)}
        canRedo={canRedoPoint || (usesHistory && history.canRedo)}
        canFinish={!isStarted || hasEnoughPoints(drawing)}
        onUndo={isStarted ? drawingState.undoPoint : history.undo}
        onRedo={canRedoPoint ? drawingState.redoPoint : history.redo}
        onDone={drawingState.finishDrawing}
      >
        {!isNote && <DrawingOptions drawingState={drawingState} />}
      </DrawingBar>
      {isNote && hasEnoughPoints(drawing) && (
        <NoteTextDialog
          sheetId={sheet.id}
          drawing={drawing}
          onClose={() => drawingState.replaceDrawing(null)}
        />
      )}
    </>
  );
}
