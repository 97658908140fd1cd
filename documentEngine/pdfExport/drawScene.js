import {
  LineCapStyle,
  LineJoinStyle,
  PDFOperator,
  PDFOperatorNames,
  popGraphicsState,
  pushGraphicsState,
  rgb,
  setDashPattern,
  setFillingColor,
  setGraphicsState,
  setLineCap,
  setLineJoin,
  setLineWidth,
  setStrokingColor,
  stroke,
} from 'pdf-lib';
import { computeDistance, doBoxesIntersect } from '../../lib/geometry/points';
import { listLabelOffsets } from '../../lib/takeoff/listLabelOffsets';
import { LINE_HEIGHT } from '../../lib/takeoff/wrapText';
import { parseHexColor, tracePath } from './paths';

// Sizes are those of the canvas in screen points. sizeFactor converts them to PDF points.
const STROKE_WIDTH = 2;
const DASH_PATTERN = [8, 6];
const FILL_OPACITY = 0.22;
const MARKER_RADIUS = 7;
const LABEL_FONT_SIZE = 13;
const LABEL_PADDING = 6;
const LABEL_ROW_HEIGHT = LINE_HEIGHT + 2;
/** The distance from the middle of a label down to its baseline, in font sizes. */
const BASELINE_DROP = 0.35;
const WHITE = rgb(1, 1, 1);

function createRegularPolygon(sideCount, radius, startTurns = 0) {
  return Array.from({ length: sideCount }, (_, index) => {
    const radians = (startTurns + index / sideCount) * 2 * Math.PI;
    return [radius * Math.sin(radians), radius * Math.cos(radians)];
  });
}

/** Each marker's filled polygon or stroked lines, in units of MARKER_RADIUS with y up. */
const MARKERS = {
  dot: { polygon: createRegularPolygon(16, 0.5) },
  circle: { polygon: createRegularPolygon(24, 1) },
  square: { polygon: createRegularPolygon(4, 1.25, 1 / 8) },
  triangle: { polygon: createRegularPolygon(3, 1.25) },
  diamond: { polygon: createRegularPolygon(4, 1.15) },
  // prettier-ignore
  cross: { lines: [[[-1, -1], [1, 1]], [[-1, 1], [1, -1]]] },
  // prettier-ignore
  check: { lines: [[[-1, 0], [-0.3, -0.7], [1, 0.8]]] },
};

function drawShape({ page, toPage, sizeFactor, translucentState }, shape) {
  const color = parseHexColor(shape.color);
  const rings = [shape.points, ...(shape.holes ?? [])];
  page.pushOperators(
    pushGraphicsState(),
    setGraphicsState(translucentState),
    setStrokingColor(color),
    setFillingColor(color),
    setLineWidth((shape.width ?? STROKE_WIDTH) * sizeFactor),
  );
  if (shape.isDashed)
    page.pushOperators(
      setDashPattern(
        DASH_PATTERN.map((length) => length * sizeFactor),
        0,
      ),
    );
  for (const ring of rings) page.pushOperators(...tracePath(ring.map(toPage), shape.isClosed));
  page.pushOperators(
    shape.isFilled ? PDFOperator.of(PDFOperatorNames.FillEvenOddAndStroke) : stroke(),
    popGraphicsState(),
  );
}

function drawMarker({ page, toPage, sizeFactor }, marker) {
  const { polygon, lines } = MARKERS[marker.kind];
  const color = parseHexColor(marker.color);
  const [x, y] = toPage(marker.point);
  const radius = MARKER_RADIUS * sizeFactor;
  const traceAtMarker = (points, isClosed) =>
    tracePath(
      points.map(([unitX, unitY]) => [x + unitX * radius, y + unitY * radius]),
      isClosed,
    );
  if (polygon) {
    page.pushOperators(
      setFillingColor(color),
      setStrokingColor(WHITE),
      setLineWidth(sizeFactor),
      ...traceAtMarker(polygon, true),
      PDFOperator.of(PDFOperatorNames.FillNonZeroAndStroke),
    );
  } else {
    page.pushOperators(
      setStrokingColor(color),
      setLineWidth(3 * sizeFactor),
      ...lines.flatMap((line) => traceAtMarker(line, false)),
      stroke(),
    );
  }
}

/** Returns the start of a span of length around center, moved as needed to lie in minimum..maximum. */
function fitSpan(center, length, minimum, maximum) {
  return Math.max(minimum, Math.min(center - length / 2, maximum - length));
}

/** Returns the page box of label: the first that is clear of drawnBoxes, or else its own. */
function findLabelBox({ page, toPage, sizeFactor, bottom, drawnBoxes }, label, width, height) {
  const [centerX, centerY] = toPage(label.point);
  const scale = computeDistance(toPage([0, 0]), toPage([1, 0])) / sizeFactor;
  const x = fitSpan(centerX, width, 0, page.getWidth());
  const boxes = listLabelOffsets(label, scale, LABEL_ROW_HEIGHT).map((offsetY) => {
    const y = fitSpan(centerY - offsetY * sizeFactor, height, bottom, page.getHeight());
    return [x, y, x + width, y + height];
  });
  return (
    boxes.find((box) => !drawnBoxes.some((drawnBox) => doBoxesIntersect(drawnBox, box))) ?? boxes[0]
  );
}

/** A label is one line. The scene has already wrapped a note into one label for each line. */
function drawLabel(context, label) {
  const { page, sizeFactor, typesetter, drawnBoxes } = context;
  const text = label.text.replace(/\s+/g, ' ');
  const [size, padding, height] = [LABEL_FONT_SIZE, LABEL_PADDING, LINE_HEIGHT].map(
    (value) => value * sizeFactor,
  );
  const width = typesetter.measureText(text, size) + 2 * padding;
  const box = findLabelBox(context, label, width, height);
  drawnBoxes.push(box);
  const [x, y] = box;
  page.drawRectangle({ x, y, width, height, color: parseHexColor(label.color) });
  return typesetter.drawText(page, text, {
    x: x + padding,
    y: y + height / 2 - BASELINE_DROP * size,
    size,
    color: WHITE,
  });
}

/**
 * Draws a SheetCanvas scene. context is { page, toPage(point), sizeFactor, typesetter, bottom },
 * where bottom is the y of the drawing's lower edge on the page.
 */
export async function drawScene(context, { shapes, markers, labels }) {
  const { page } = context;
  const translucentState = page.node.newExtGState(
    'Markup',
    page.doc.context.obj({ Type: 'ExtGState', ca: FILL_OPACITY }),
  );
  page.pushOperators(setLineCap(LineCapStyle.Round), setLineJoin(LineJoinStyle.Round));
  for (const shape of shapes) drawShape({ ...context, translucentState }, shape);
  for (const marker of markers) drawMarker(context, marker);
  const labelContext = { ...context, drawnBoxes: [] };
  for (const label of labels) await drawLabel(labelContext, label);
}
