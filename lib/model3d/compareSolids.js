import { groupByKey } from '../groupByKey';
import { getSolidQuantities, KIND_LABELS } from './solid';

const COMPARED_FIELDS = [
  'height',
  'thickness',
  'diameter',
  'baseElevationFt',
  'takeoffQty',
  'path',
  'polygons',
  'inverts',
];
const DIMENSIONS = ['length', 'area', 'volume'];

export function isSameSolid(before, after) {
  return COMPARED_FIELDS.every(
    (field) =>
      before[field] === after[field] ||
      JSON.stringify(before[field]) === JSON.stringify(after[field]),
  );
}

function getStatus(before, after) {
  if (!before) return 'added';
  if (!after) return 'removed';
  return isSameSolid(before, after) ? 'unchanged' : 'changed';
}

function sumDimension(solids, dimension) {
  return solids.reduce(
    (sum, solid) => sum + (solid ? (getSolidQuantities(solid)[dimension] ?? 0) : 0),
    0,
  );
}

function computeDifference(beforeSolids, afterSolids) {
  return Object.fromEntries(
    DIMENSIONS.map((dimension) => [
      dimension,
      sumDimension(afterSolids, dimension) - sumDimension(beforeSolids, dimension),
    ]),
  );
}

/** Walls, slabs and pipes of one group are totalled apart, since their areas mean different things. */
function compareGroups(beforeSolids, afterSolids) {
  const getKey = ({ groupId, kind }) => `${groupId}/${kind}`;
  const [beforeGroups, afterGroups] = [
    groupByKey(beforeSolids, getKey),
    groupByKey(afterSolids, getKey),
  ];
  return [...new Map([...beforeGroups, ...afterGroups])].map(([key, [{ groupName, kind }]]) => ({
    key,
    name: `${groupName ?? 'No group'} · ${KIND_LABELS[kind]}s`,
    difference: computeDifference(beforeGroups.get(key) ?? [], afterGroups.get(key) ?? []),
  }));
}

/**
 * Returns { elements: [{ solid, before, status, difference }], groups: [{ key, name, difference }] }.
 * status is 'added', 'removed', 'changed' or 'unchanged', and solid is the later of the two.
 */
export function compareSolids(beforeSolids, afterSolids) {
  const [beforeById, afterById] = [beforeSolids, afterSolids].map(
    (solids) => new Map(solids.map((solid) => [solid.id, solid])),
  );
  const elements = [...new Map([...beforeById, ...afterById])].map(([id, solid]) => {
    const [before, after] = [beforeById.get(id), afterById.get(id)];
    return {
      solid,
      before,
      status: getStatus(before, after),
      difference: computeDifference([before], [after]),
    };
  });
  return { elements, groups: compareGroups(beforeSolids, afterSolids) };
}
