import { buildRollPlotScene, listShownMarkups } from '../../lib/rollPlot/rollPlotScene';
import { memoizeByReference } from '../memoizeByReference';
import { listActiveRecords } from '../records';
import { findRollPlotOverlaps, getRollPlotLayout } from './selectors';

const listMarkups = memoizeByReference((layout, measurements, callouts, overlapIds) =>
  layout.layers.map((layer) => {
    const sheetMarkups = {
      measurements: listActiveRecords(measurements[layer.sheet.id]),
      callouts: listActiveRecords(callouts[layer.sheet.id]),
    };
    return { layer, ...listShownMarkups(layer, sheetMarkups, overlapIds) };
  }),
);

/** Returns [{ layer, measurements, callouts }] with what the roll plot shows of each sheet. */
export function listRollPlotMarkups(project, rollPlot) {
  return listMarkups(
    getRollPlotLayout(project, rollPlot),
    project.measurements,
    project.callouts,
    findRollPlotOverlaps(project, rollPlot),
  );
}

const getScene = memoizeByReference((markups, groups, units, overlapIds) =>
  buildRollPlotScene(markups, { groups, units, overlapIds }),
);

export function getRollPlotScene(project, rollPlot, units) {
  return getScene(
    listRollPlotMarkups(project, rollPlot),
    project.groups,
    units,
    findRollPlotOverlaps(project, rollPlot),
  );
}
