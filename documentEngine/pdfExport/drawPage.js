import {
  clip,
  concatTransformationMatrix,
  drawObject,
  endPath,
  fill,
  popGraphicsState,
  pushGraphicsState,
  setFillingGrayscaleColor,
} from 'pdf-lib';
import { multiplyMatrices, transformPoint } from '../../lib/geometry/affine';
import { drawLegend, measureLegendHeight } from './drawLegend';
import { drawScene } from './drawScene';
import { tracePath } from './paths';

/** PDF readers refuse pages over 200 inches (14,400 points). This leaves room for a legend. */
const MAX_DRAWING_SIZE = [14_400, 12_000];
/** Markups have their nominal size on a sheet whose shorter side is this many points. */
const NOMINAL_SHEET_SIZE = 1500;
/** Keeps labels legible on small pages, and markups modest on a roll plot as tall as many sheets. */
const SIZE_FACTOR_RANGE = [0.6, 2.5];

/** Paints opaque paper first, so that an upper sheet hides a lower one as it does on the canvas. */
function drawLayer(page, pageMatrix, layer, { formRef, sheetMatrix }) {
  const outline = tracePath(layer.clip, true);
  page.pushOperators(
    pushGraphicsState(),
    concatTransformationMatrix(...multiplyMatrices(pageMatrix, layer.matrix)),
    ...outline,
    clip(),
    endPath(),
    pushGraphicsState(),
    setFillingGrayscaleColor(1),
    ...outline,
    fill(),
    popGraphicsState(),
    concatTransformationMatrix(...sheetMatrix),
    drawObject(page.node.newXObject('Sheet', formRef)),
    popGraphicsState(),
  );
}

/** Appends one page to output: the layers, then the scene, and the legend in a strip below them. */
export async function drawPage(
  output,
  { box, layers, scene, legend },
  { drawingsByLayer, typesetter },
) {
  const [minX, minY, maxX, maxY] = box;
  const reduction = Math.min(
    1,
    MAX_DRAWING_SIZE[0] / (maxX - minX),
    MAX_DRAWING_SIZE[1] / (maxY - minY),
  );
  const [width, height] = [(maxX - minX) * reduction, (maxY - minY) * reduction];
  const sizeFactor = Math.max(
    SIZE_FACTOR_RANGE[0],
    Math.min(SIZE_FACTOR_RANGE[1], Math.min(width, height) / NOMINAL_SHEET_SIZE),
  );
  const bottom = legend ? measureLegendHeight(legend, width, sizeFactor) : 0;
  const pageMatrix = [reduction, 0, 0, -reduction, -minX * reduction, bottom + maxY * reduction];

  const page = output.addPage([width, bottom + height]);
  for (const layer of layers) drawLayer(page, pageMatrix, layer, drawingsByLayer.get(layer));
  const context = {
    page,
    sizeFactor,
    typesetter,
    bottom,
    toPage: (point) => transformPoint(pageMatrix, point),
  };
  await drawScene(context, scene);
  if (legend) await drawLegend(context, legend);
}
