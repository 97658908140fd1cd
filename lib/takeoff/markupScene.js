import { UNGROUPED_COLOR } from '../../constants/groupColors';
import { subtractCutouts } from '../geometry/polygon';
import { formatCount } from '../units/formatNumber';
import { formatQuantity } from '../units/formatQuantity';
import { computeMaxLabelRise, getLabelPoint } from './getLabelPoint';
import { getFittingCount, listFittings } from './pipe';
import { getEffectiveQuantity, getOutlinePoints } from './quantities';
import { LINE_HEIGHT, wrapText } from './wrapText';

// A scene is { shapes, markers, labels } in sheet pixels. The canvas and the PDF export draw it.

export const NOTE_COLOR = '#0F1B2D';
export const EMPTY_SCENE = { shapes: [], markers: [], labels: [] };

const PIPE_WIDTH = 4;
const COUNT_LABEL_OFFSET_Y = -24;
const MAX_LABEL_LENGTH = 24;

export function mergeScenes(scenes) {
  return {
    shapes: scenes.flatMap((scene) => scene.shapes),
    markers: scenes.flatMap((scene) => scene.markers),
    labels: scenes.flatMap((scene) => scene.labels),
  };
}

export function getGroupColor(group) {
  return group && !group.deletedAt ? group.color : UNGROUPED_COLOR;
}

export function isGroupHidden(group) {
  return Boolean(group?.isHidden && !group.deletedAt);
}

function formatLabelText(measurement, units) {
  const { label, type, multiplier, manualQty } = measurement;
  const quantity = formatQuantity(getEffectiveQuantity(measurement), measurement.unit, units);
  const fittingCount = type === 'pipe' ? getFittingCount(measurement) : 0;
  const note = manualQty !== null ? ' (override)' : multiplier !== 1 ? ` (×${multiplier})` : '';
  return [
    label?.length > MAX_LABEL_LENGTH ? `${label.slice(0, MAX_LABEL_LENGTH - 1)}…` : label,
    quantity + note,
    fittingCount > 0 && formatCount(fittingCount, 'fitting'),
  ]
    .filter(Boolean)
    .join(' · ');
}

function listMarkers(measurement, color) {
  const { type, points, stamp, pipe } = measurement;
  if (type === 'count') return points.map((point) => ({ point, color, kind: stamp }));
  if (type === 'area') return [];
  const endMarkers = [points[0], points.at(-1)].map((point) => ({ point, color, kind: 'dot' }));
  if (type === 'length') return endMarkers;
  const structurePoints = points.filter((_, index) => pipe?.vertices[index]?.isStructure);
  return [
    ...endMarkers,
    ...listFittings(measurement).map(({ index }) => ({
      point: points[index],
      color,
      kind: 'diamond',
    })),
    ...structurePoints.map((point) => ({ point, color, kind: 'circle' })),
  ];
}

function listShapes(measurement, color) {
  const { type, cutouts } = measurement;
  const outline = getOutlinePoints(measurement);
  if (type === 'count') return [];
  if (type === 'length') return [{ points: outline, color }];
  if (type === 'pipe') return [{ points: outline, color, width: PIPE_WIDTH }];
  return subtractCutouts(outline, cutouts).map(([points, ...holes]) => ({
    points,
    holes,
    color,
    isClosed: true,
    isFilled: true,
  }));
}

/** isOverlapping marks an area as a possible double count. */
export function buildMeasurementScene(measurement, color, units, isOverlapping = false) {
  const shapes = listShapes(measurement, color);
  const rings = shapes[0] ? [shapes[0].points, ...(shapes[0].holes ?? [])] : [measurement.points];
  const text = formatLabelText(measurement, units);
  return {
    shapes: isOverlapping ? shapes.map((shape) => ({ ...shape, isDashed: true })) : shapes,
    markers: listMarkers(measurement, color),
    labels: [
      {
        point: getLabelPoint(measurement.type, rings),
        text: isOverlapping ? `${text} · overlaps` : text,
        color,
        offsetY: measurement.type === 'count' ? COUNT_LABEL_OFFSET_Y : 0,
        maxRisePx: measurement.type === 'area' ? computeMaxLabelRise(rings[0]) : 0,
      },
    ],
  };
}

export function buildCalloutScene({ point, leaderPoint, text }, color = NOTE_COLOR) {
  return {
    shapes: leaderPoint ? [{ points: [point, leaderPoint], color, width: 1.5 }] : [],
    markers: leaderPoint ? [{ point: leaderPoint, color, kind: 'dot' }] : [],
    labels: wrapText(text).map((line, index, lines) => ({
      point,
      text: line,
      color,
      offsetY: (index - (lines.length - 1) / 2) * LINE_HEIGHT,
    })),
  };
}

/** Returns [{ measurement, color }] for the measurements whose group is not hidden. */
export function listVisibleMeasurements(measurements, groups) {
  const groupsById = new Map(Object.values(groups).map((group) => [group.id, group]));
  return measurements
    .filter((measurement) => !isGroupHidden(groupsById.get(measurement.groupId)))
    .map((measurement) => ({
      measurement,
      color: getGroupColor(groupsById.get(measurement.groupId)),
    }));
}

/** groups is an array or { [id]: group }. Hidden groups are left out. */
export function buildMarkupScene({ measurements, callouts = [], groups, units }) {
  return mergeScenes([
    ...listVisibleMeasurements(measurements, groups).map(({ measurement, color }) =>
      buildMeasurementScene(measurement, color, units),
    ),
    ...callouts.map((callout) => buildCalloutScene(callout)),
  ]);
}
