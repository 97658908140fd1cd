import { UNGROUPED_COLOR } from '../../constants/groupColors';
import { getMeasurementName } from '../../lib/takeoff/getMeasurementName';
import { findGroup } from '../groups/selectors';
import { listCurrentMeasurements, listSpanParts } from '../measurements/selectors';
import { memoizeByReference } from '../memoizeByReference';
import { findScopeByCode } from '../scopes/selectors';

// A takeoff is what the user drew once: one measurement, or the parts of a span.

function toTakeoff(project, parts) {
  const [measurement] = parts;
  const group = findGroup(project, measurement.groupId);
  return {
    id: measurement.id,
    measurement,
    parts,
    group,
    name: getMeasurementName(measurement, group),
    color: group?.color ?? UNGROUPED_COLOR,
    scope: findScopeByCode(project, measurement.scopeCode),
    sheetName: [...new Set(parts.map((part) => project.sheets[part.sheetId].name))].join(', '),
    isReviewed: parts.every((part) => part.reviewedAt),
  };
}

export const listTakeoffs = memoizeByReference((project) =>
  listCurrentMeasurements(project).flatMap((measurement) => {
    const parts = listSpanParts(project, measurement);
    return parts[0] === measurement ? toTakeoff(project, parts) : [];
  }),
);

const countDistinct = memoizeByReference((measurements) => {
  const spanParts = measurements.filter(({ spanId }) => spanId !== null);
  const spanCount = new Set(spanParts.map(({ spanId }) => spanId)).size;
  return measurements.length - spanParts.length + spanCount;
});

/** Returns the length of listTakeoffs without building it. */
export function countTakeoffs(project) {
  return countDistinct(listCurrentMeasurements(project));
}

const SECTION_GETTERS = {
  group: ({ group }) => ({ key: group?.id ?? 'none', title: group?.name ?? 'No group' }),
  scope: ({ scope }) => ({ key: scope?.id ?? 'none', title: scope?.name ?? 'No scope' }),
  sheet: ({ parts, sheetName }) => ({
    key: parts.map((part) => part.sheetId).join(),
    title: sheetName,
  }),
};

/** Returns [{ key, title, takeoffs }]. sectionKind is 'group', 'scope' or 'sheet'. */
export function groupTakeoffs(takeoffs, sectionKind) {
  const sectionsByKey = new Map();
  for (const takeoff of takeoffs) {
    const section = SECTION_GETTERS[sectionKind](takeoff);
    if (!sectionsByKey.has(section.key))
      sectionsByKey.set(section.key, { ...section, takeoffs: [] });
    sectionsByKey.get(section.key).takeoffs.push(takeoff);
  }
  return [...sectionsByKey.values()].sort(
    (first, second) => (first.key === 'none') - (second.key === 'none'),
  );
}
