import { IDENTITY_MATRIX } from '../../../lib/geometry/affine';
import { getPageCorners } from '../../../lib/rollPlot/layout';
import { formatTotals, listLegendEntries } from '../../../lib/takeoff/legend';
import { buildMarkupScene, getGroupColor, isGroupHidden } from '../../../lib/takeoff/markupScene';
import { listGroups } from '../../../store/groups/selectors';
import { listSheetCallouts, listSheetMeasurements } from '../../../store/measurements/selectors';
import { getRollPlotScene, listRollPlotMarkups } from '../../../store/rollPlots/markupSelectors';
import { getRollPlotLayout } from '../../../store/rollPlots/selectors';

// A page is what the engine's exportPdf takes, with each layer's sheet in place of its source.

function buildLegendRows(project, measurements, units) {
  return listLegendEntries(measurements, listGroups(project))
    .filter((entry) => entry.measurements.length > 0 && !isGroupHidden(entry.group))
    .map((entry) => ({
      color: getGroupColor(entry.group),
      name: entry.group?.name ?? 'No group',
      quantity: formatTotals(entry.measurements, units).join(' · '),
    }));
}

export function buildSheetPage(project, sheet, { units, hasLegend }) {
  const { groups } = project;
  const measurements = listSheetMeasurements(project, sheet.id);
  const legend = {
    title: [sheet.name, sheet.title].filter(Boolean).join(' · '),
    subtitle: `${project.info.name} · Takeoffs on this sheet`,
    rows: buildLegendRows(project, measurements, units),
  };
  return {
    box: [0, 0, sheet.widthPx, sheet.heightPx],
    layers: [{ sheet, matrix: IDENTITY_MATRIX, clip: getPageCorners(sheet) }],
    scene: buildMarkupScene({
      measurements,
      callouts: listSheetCallouts(project, sheet.id),
      groups,
      units,
    }),
    legend: hasLegend ? legend : null,
  };
}

export function buildRollPlotPage(project, rollPlot, units) {
  const { box, layers } = getRollPlotLayout(project, rollPlot);
  const measurements = listRollPlotMarkups(project, rollPlot).flatMap(
    (markup) => markup.measurements,
  );
  return {
    box,
    layers: layers.map(({ sheet, matrix, clip }) => ({
      sheet,
      matrix,
      clip: clip ?? getPageCorners(sheet),
    })),
    scene: getRollPlotScene(project, rollPlot, units),
    legend: {
      title: rollPlot.name,
      subtitle: `${project.info.name} · ${layers.map(({ sheet }) => sheet.name).join(', ')}`,
      rows: buildLegendRows(project, measurements, units),
    },
  };
}
