import { findLayerOverlaps } from '../../lib/rollPlot/findLayerOverlaps';
import { computeLayout } from '../../lib/rollPlot/layout';
import { memoizeByReference } from '../memoizeByReference';
import { listActiveRecords } from '../records';
import { listRevisionsUpTo } from '../revisions/revisionChain';
import { listCurrentSheets } from '../sheets/selectors';

export function listRollPlots(project) {
  return listActiveRecords(project.rollPlots);
}

/** Returns the roll plot, or null when it is deleted. */
export function findRollPlot(project, rollPlotId) {
  return listRollPlots(project).find(({ id }) => id === rollPlotId) ?? null;
}

function getFirstRevisionId(sheetsById, sheetId) {
  return listRevisionsUpTo(sheetsById, sheetId).at(-1)?.id;
}

const getLayout = memoizeByReference((items, sheetsById, currentSheets) => {
  const sheetsByFirstRevisionId = new Map(
    currentSheets.map((sheet) => [getFirstRevisionId(sheetsById, sheet.id), sheet]),
  );
  return computeLayout(
    items,
    (sheetId) => sheetsByFirstRevisionId.get(getFirstRevisionId(sheetsById, sheetId)) ?? null,
  );
});

/** Returns the layout (see computeLayout) with the current revision of each sheet. */
export function getRollPlotLayout(project, rollPlot) {
  return getLayout(rollPlot.items, project.sheets, listCurrentSheets(project));
}

const findLayoutOverlaps = memoizeByReference((layout, measurements) =>
  findLayerOverlaps(layout.layers, (sheetId) => listActiveRecords(measurements[sheetId])),
);

/** Returns the ids of the possible double counts between the sheets of one roll plot. */
export function findRollPlotOverlaps(project, rollPlot) {
  return findLayoutOverlaps(getRollPlotLayout(project, rollPlot), project.measurements);
}

/** Returns the ids of the possible double counts between sheets, over all roll plots. */
export const findCrossSheetOverlaps = memoizeByReference(
  (project) =>
    new Set(
      listRollPlots(project).flatMap((rollPlot) => [...findRollPlotOverlaps(project, rollPlot)]),
    ),
);
