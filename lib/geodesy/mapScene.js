import { GROUP_COLORS } from '../../constants/groupColors';
import { computeBoundingBox, interpolatePoint } from '../geometry/points';
import { formatMapValue } from './formatMapValue';
import { fromLocalFeet } from './geodesics';

// A map scene is a canvas scene, { shapes, markers, labels }, whose points are [lng, lat].

const [BLUE, ORANGE, , VIOLET] = GROUP_COLORS.map(({ value }) => value);
export const MAP_COLORS = { active: BLUE, saved: VIOLET, pin: ORANGE, checkPoint: VIOLET };
const CIRCLE_POINT_COUNT = 48;

export function buildOutline({ kind, coords }, color) {
  return { points: coords, color, isClosed: kind === 'polygon', isFilled: kind === 'polygon' };
}

function getLabelPoint({ kind, coords }) {
  const middleIndex = Math.floor(coords.length / 2);
  if (kind === 'line') return interpolatePoint(coords[middleIndex - 1], coords[middleIndex], 0.5);
  const [west, south, east, north] = computeBoundingBox(coords);
  return interpolatePoint([west, south], [east, north], 0.5);
}

export function buildMeasuresScene(measures, units) {
  const color = MAP_COLORS.saved;
  return {
    shapes: measures.map((measure) => buildOutline(measure, color)),
    markers: measures
      .filter(({ kind }) => kind === 'line')
      .flatMap(({ coords }) => [coords[0], coords.at(-1)].map((point) => ({ point, color }))),
    labels: measures.map((measure) => ({
      point: getLabelPoint(measure),
      text: formatMapValue(measure, units),
      color,
    })),
  };
}

/** Draws a position and its accuracy circle. toPoint converts [lng, lat] to the scene's space. */
export function buildPositionScene({ coord, accuracyFt }, toPoint = (point) => point) {
  const color = MAP_COLORS.active;
  const getCirclePoint = (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_POINT_COUNT;
    return toPoint(
      fromLocalFeet(coord, [accuracyFt * Math.cos(angle), accuracyFt * Math.sin(angle)]),
    );
  };
  return {
    shapes: accuracyFt
      ? [
          {
            points: Array.from({ length: CIRCLE_POINT_COUNT }, getCirclePoint),
            color,
            isClosed: true,
            isFilled: true,
            width: 1,
          },
        ]
      : [],
    markers: [{ point: toPoint(coord), color, kind: 'circle' }],
    labels: [],
  };
}

/** Returns a handle for each vertex, and one on each edge that inserts a vertex at index. */
export function listShapeHandles({ kind, coords }, hasMidpoints) {
  const vertices = coords.map((coord, index) => ({
    id: `vertex-${index}`,
    index,
    coord,
    isMidpoint: false,
  }));
  if (!hasMidpoints) return vertices;
  const midpoints = (kind === 'polygon' ? coords : coords.slice(0, -1)).map((coord, index) => ({
    id: `midpoint-${index}`,
    index: index + 1,
    coord: interpolatePoint(coord, coords[(index + 1) % coords.length], 0.5),
    isMidpoint: true,
  }));
  return [...midpoints, ...vertices];
}

export function moveShapeHandle(coords, { index, isMidpoint }, coord) {
  return [...coords.slice(0, index), coord, ...coords.slice(isMidpoint ? index : index + 1)];
}
