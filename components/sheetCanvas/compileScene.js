import { computeBoundingBox, doBoxesIntersect } from '../../lib/geometry/points';
import { computeSignedArea, isSimplePolygon, subtractCutouts } from '../../lib/geometry/polygon';
import { listLabelOffsets } from '../../lib/takeoff/listLabelOffsets';
import { toSvgPath } from './skiaResources';

export const LABEL_HEIGHT = 24;
export const LABEL_PADDING = 8;
const DEFAULT_STROKE_WIDTH = 2.5;
const LABEL_ROW_HEIGHT = LABEL_HEIGHT + 6;
const MAX_LABEL_COUNT = 60;
const MAX_LABEL_CANDIDATE_COUNT = 600;
const MAX_LABEL_LENGTH = 80;
/** Beyond this count, markers are batched as plain dots. */
const MAX_MARKER_COUNT = 300;
const DOT_WIDTH = 7;

const geometryByShape = new WeakMap();

/** Outer rings wind one way and holes the other, so shapes that share a path do not cancel. */
function toFillPath({ points, holes = [] }) {
  const polygons = subtractCutouts(
    points,
    holes.length > 0 && isSimplePolygon(points) ? holes.filter(isSimplePolygon) : [],
  );
  const orientRing = (ring, index) =>
    computeSignedArea(ring) > 0 === (index === 0) ? ring : [...ring].reverse();
  return polygons
    .flatMap((rings) => rings.map(orientRing))
    .map((ring) => toSvgPath(ring, true))
    .join('');
}

function getGeometry(shape) {
  if (!geometryByShape.has(shape)) {
    const holePaths = (shape.holes ?? []).map((hole) => toSvgPath(hole, true));
    geometryByShape.set(shape, {
      box: computeBoundingBox(shape.points),
      strokePath: toSvgPath(shape.points, shape.isClosed) + holePaths.join(''),
      fillPath: shape.isFilled && shape.points.length > 2 ? toFillPath(shape) : '',
    });
  }
  return geometryByShape.get(shape);
}

function batchShapes(shapes, box) {
  const batchesByStyle = new Map();
  for (const shape of shapes) {
    if (shape.points.length < 2) continue;
    const geometry = getGeometry(shape);
    if (!doBoxesIntersect(geometry.box, box)) continue;
    const { color, isDashed = false, width = DEFAULT_STROKE_WIDTH } = shape;
    const styleKey = `${color}/${isDashed}/${width}`;
    if (!batchesByStyle.has(styleKey))
      batchesByStyle.set(styleKey, { color, isDashed, width, strokePath: '', fillPath: '' });
    const batch = batchesByStyle.get(styleKey);
    batch.strokePath += geometry.strokePath;
    batch.fillPath += geometry.fillPath;
  }
  return [...batchesByStyle.values()];
}

function truncateText(text) {
  const line = text.replace(/\s+/g, ' ');
  return line.length > MAX_LABEL_LENGTH ? `${line.slice(0, MAX_LABEL_LENGTH)}…` : line;
}

/** Keeps, in order, the labels that have a position clear of the earlier ones at scale. */
function layOutLabels(labels, scale, measureText) {
  const keptLabels = [];
  const keptBoxes = [];
  for (const label of labels.slice(0, MAX_LABEL_CANDIDATE_COUNT)) {
    const text = truncateText(label.text);
    const width = measureText(text) + 2 * LABEL_PADDING;
    const getBox = (offsetY) => {
      const [x, y] = [label.point[0] * scale, label.point[1] * scale + offsetY];
      return [x - width / 2, y - LABEL_HEIGHT / 2, x + width / 2, y + LABEL_HEIGHT / 2];
    };
    const isClear = (box) => !keptBoxes.some((keptBox) => doBoxesIntersect(keptBox, box));
    const offsetY = listLabelOffsets(label, scale, LABEL_ROW_HEIGHT).find((offset) =>
      isClear(getBox(offset)),
    );
    if (offsetY === undefined) continue;
    keptBoxes.push(getBox(offsetY));
    keptLabels.push({ point: [...label.point], color: label.color, offsetY, text, width });
    if (keptLabels.length === MAX_LABEL_COUNT) break;
  }
  return keptLabels;
}

/**
 * Reduces scene to what the UI thread can draw in one frame inside view ({ box, scale }):
 * one batch of SVG paths for each style, and a bounded number of markers and labels.
 */
export function compileScene({ shapes = [], markers = [], labels = [] }, view, measureText) {
  const { box } = view;
  const isInView = ({ point }) =>
    point[0] >= box[0] && point[0] <= box[2] && point[1] >= box[1] && point[1] <= box[3];
  const visibleMarkers = markers.filter(isInView);
  const areMarkersBatched = visibleMarkers.length > MAX_MARKER_COUNT;
  const dots = areMarkersBatched
    ? visibleMarkers.map(({ point, color }) => ({
        points: [point, point],
        color,
        width: DOT_WIDTH,
      }))
    : [];
  return {
    batches: batchShapes([...shapes, ...dots], box),
    markers: areMarkersBatched
      ? []
      : visibleMarkers.map(({ point, color, kind }) => ({ point: [...point], color, kind })),
    labels: layOutLabels(labels.filter(isInView), view.scale, measureText),
  };
}
