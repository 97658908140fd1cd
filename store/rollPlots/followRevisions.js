import { transformPoint } from '../../lib/geometry/affine';
import { computeJoin } from '../../lib/rollPlot/computeJoin';
import { getSlotMatrix, normalizeDegrees } from '../../lib/rollPlot/layout';
import { getRecord } from '../records';
import { readLayout, saveItemsAtOrigins } from './commands';
import { getRollPlotLayout } from './selectors';

/** Returns the slot's item for the revision move.sheet, with the same crop and bearing. */
function moveItem({ item, sheet }, move) {
  const moveCorner = ([x, y]) => {
    const [movedX, movedY] = transformPoint(move.matrix, [x * sheet.widthPx, y * sheet.heightPx]);
    return [movedX / move.sheet.widthPx, movedY / move.sheet.heightPx];
  };
  const matrixDegrees = (Math.atan2(move.matrix[1], move.matrix[0]) * 180) / Math.PI;
  return {
    ...item,
    sheetId: move.sheet.id,
    needsJoin: item.needsJoin || !move.isAligned,
    crop: item.crop?.map(moveCorner) ?? null,
    rotationDegrees: normalizeDegrees(item.rotationDegrees - matrixDegrees),
  };
}

function followInRollPlot(draft, rollPlotId, previousLayout, movesBySheetId) {
  const moves = previousLayout.slots.map(({ sheet }) => movesBySheetId.get(sheet?.id));
  if (!moves.some(Boolean)) return;
  getRecord(draft, 'rollPlots', rollPlotId).items = previousLayout.slots.map((slot, index) =>
    moves[index] ? moveItem(slot, moves[index]) : slot.item,
  );
  const { slots, scaleFtPerPx } = readLayout(draft, rollPlotId);
  // Roll plot pixels are those of the first calibrated sheet, which may have been resized.
  const unitRatio =
    scaleFtPerPx && previousLayout.scaleFtPerPx ? previousLayout.scaleFtPerPx / scaleFtPerPx : 1;
  const placedSlots = slots.map((slot, index) => {
    const anchor = moves[index] ? transformPoint(moves[index].matrix, [0, 0]) : [0, 0];
    const target = transformPoint(getSlotMatrix(previousLayout.slots[index]), [0, 0]).map(
      (value) => value * unitRatio,
    );
    return { ...slot, origin: computeJoin(slot, [anchor], [target]).origin };
  });
  saveItemsAtOrigins(draft, rollPlotId, placedSlots);
}

/**
 * Keeps each drawing at its position in every roll plot after draft changed the current revisions
 * of previousProject. movesBySheetId maps the id of a sheet that was current to
 * { sheet, matrix, isAligned }: the sheet that is current now, the matrix from the former's pixels
 * to the latter's, and whether that matrix aligns the two drawings.
 */
export function followRevisions(draft, previousProject, movesBySheetId) {
  for (const rollPlot of Object.values(previousProject.rollPlots))
    followInRollPlot(
      draft,
      rollPlot.id,
      getRollPlotLayout(previousProject, rollPlot),
      movesBySheetId,
    );
}
