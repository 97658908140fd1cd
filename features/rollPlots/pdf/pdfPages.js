import { IDENTITY_MATRIX } from '../../../lib/geometry/affine';
import { buildLegendRows } from '../../../lib/rollPlot/buildLegendRows';
import { getPageCorners } from '../../../lib/rollPlot/layout';
import { buildMarkupScene } from '../../../lib/takeoff/markupScene';
import { listSheetCallouts, listSheetMeasurements } from '../../../store/measurements/selectors';
import { getRollPlotScene, listRollPlotMarkups } from '../../../store/rollPlots/markupSelectors';
import { getRollPlotLayout } from '../../../store/rollPlots/selectors';

// A page is what the engine's exportPdf takes, with each layer's sheet in place of its source.

export function buildSheetPage(project, sheet, { units, hasLegend }) {
  const { groups } = project;
  const measurements = listSheetMeasurements(project, sheet.id);
  const legend = {
    title: [sheet.name, sheet.title].filter(Boolean).join(' · '),
    subtitle: `${project.info.name} · Takeoffs on this sheet`,
    rows: buildLegendRows(measurements, groups, units),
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
      rows: buildLegendRows(measurements, project.groups, units),
    },
  };
}
